import { sendDiagnostics } from '@starwend/core';
import { useEffect } from 'react';

import { useOnForeground } from './useAppState';
import { useSettings } from './useSettings';
import { useServices } from '../providers/services';

/** Sends the day's diagnostics at launch, on foreground and when the user turns them on. */
export function useDiagnostics(): void {
  const services = useServices();
  const { diagnosticsOn } = useSettings();

  useEffect(() => {
    if (diagnosticsOn) void sendDiagnostics(services);
  }, [diagnosticsOn, services]);

  useOnForeground(() => {
    if (diagnosticsOn) void sendDiagnostics(services);
  });
}
