import type { SystemSettings } from '@starwend/core';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../providers/services';

/** Opens a page of the system's settings, and shows an error if the phone has no such page. */
export function useOpenSystemSettings(method: keyof SystemSettings = 'openAppSettings') {
  const { systemSettings } = useServices();

  return useMutation({
    mutationFn: () => systemSettings[method](),
    meta: { errorMessage: "Couldn't open your phone's settings." },
  });
}
