import { useRef } from 'react';

import { useOnForeground } from '../../hooks/useAppState';
import { useReconcileReminders } from '../../hooks/useReminderSync';
import { useOpenSystemSettings } from '../../hooks/useSystemSettings';
import { ListRow } from '../ui/ListRow';

/** Opens Android's exact-alarm page. The app cannot read whether the user has allowed it there. */
export function ExactAlarmRow() {
  const openSettings = useOpenSystemSettings('openExactAlarmSettings');
  const startReconciliation = useReconcileReminders();
  const isAwaitingReturnRef = useRef(false);

  function openExactAlarmSettings() {
    isAwaitingReturnRef.current = true;
    openSettings.mutate();
  }

  // An alarm that was set before the permission stays inexact until it is set again.
  useOnForeground(() => {
    if (isAwaitingReturnRef.current) startReconciliation({ shouldReschedule: true });
    isAwaitingReturnRef.current = false;
  });

  return (
    <ListRow
      title="On-time delivery"
      subtitle="Reminders can be up to an hour late unless Starwend is allowed under Alarms & reminders."
      icon="alarm-clock"
      trailingIcon="arrow-up-right"
      onPress={openExactAlarmSettings}
    />
  );
}
