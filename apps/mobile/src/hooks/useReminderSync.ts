import { reconcileReminders, type ReconciliationOptions } from '@starwend/core';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useOnForeground } from './useAppState';
import { permissionKeys, useReminderPermission } from './useReminderPermission';
import { useDeviceCalendar } from '../providers/CalendarProvider';
import { useServices } from '../providers/services';

/** Returns a function that starts a reconciliation. A failed one is repaired by the next. */
export function useReconcileReminders() {
  const services = useServices();

  return useCallback(
    (options?: ReconciliationOptions) => {
      reconcileReminders(services, options).catch(() => undefined);
    },
    [services],
  );
}

/** Reconciles at launch, on foreground, after each mutation, and on a new day or time zone. */
export function useReminderSync(): void {
  const queryClient = useQueryClient();
  const startReconciliation = useReconcileReminders();
  const { today, timeZone } = useDeviceCalendar();

  // Read at launch, so that a reminder row opens in its final state.
  useReminderPermission();

  useEffect(() => startReconciliation(), [startReconciliation, today, timeZone]);

  useOnForeground(() => {
    void queryClient.invalidateQueries({ queryKey: permissionKeys.notifications });
    startReconciliation();
  });

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') startReconciliation();
      }),
    [queryClient, startReconciliation],
  );
}
