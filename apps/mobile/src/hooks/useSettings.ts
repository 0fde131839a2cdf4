import { loadSettings, updateSettings, type Settings, type SettingsServices } from '@starwend/core';
import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { useServices } from '../providers/services';

const settingsKeys = { all: ['settings'] as const };

export function getSettingsQueryOptions(services: SettingsServices) {
  return queryOptions({ queryKey: settingsKeys.all, queryFn: () => loadSettings(services) });
}

/** Startup has loaded the settings, so this never suspends. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQueryOptions(useServices())).data;
}

export function useUpdateSettings() {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(services, changes),
    onSuccess: (settings) => queryClient.setQueryData(settingsKeys.all, settings),
  });
}
