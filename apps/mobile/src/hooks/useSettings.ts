import {
  loadSettings,
  setCloudConsent,
  updateSettings,
  type Services,
  type Settings,
  type SettingsServices,
} from '@starwend/core';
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

/** Runs a use case that returns the stored settings, and caches them. */
function useSettingsMutation<Input>(
  writeSettings: (services: Services, input: Input) => Promise<Settings>,
) {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => writeSettings(services, input),
    onSuccess: (settings) => queryClient.setQueryData(settingsKeys.all, settings),
  });
}

export function useUpdateSettings() {
  return useSettingsMutation(updateSettings);
}

export function useSetCloudConsent() {
  return useSettingsMutation(setCloudConsent);
}
