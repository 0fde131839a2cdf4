import { hasActiveReminders } from '@starwend/core';
import { Platform } from 'react-native';

import { ExactAlarmRow } from './ExactAlarmRow';
import { NOTIFICATIONS_OFF_MESSAGE } from './NotificationsOffRow';
import { useGoals } from '../../hooks/useGoals';
import {
  useReminderPermission,
  useRequestReminderPermission,
} from '../../hooks/useReminderPermission';
import { useSettings } from '../../hooks/useSettings';
import { colors } from '../../theme';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** While a reminder is on, shows what the system still needs in order to deliver it on time. */
export function ReminderDeliveryNotice() {
  const { dailyReminderOn } = useSettings();
  const { data: goals = [] } = useGoals();
  const permission = useReminderPermission();
  const requestPermission = useRequestReminderPermission();

  if (!dailyReminderOn && !goals.some(hasActiveReminders)) return null;

  // A restored backup can turn reminders on before the system has ever asked.
  if (permission === 'undetermined') {
    return (
      <Card>
        <ListRow
          title="Allow notifications"
          subtitle={NOTIFICATIONS_OFF_MESSAGE}
          icon="bell-off"
          iconColor={colors.overdue}
          onPress={requestPermission.mutate}
        />
      </Card>
    );
  }
  if (permission !== 'granted' || Platform.OS !== 'android') return null;

  return (
    <Card>
      <ExactAlarmRow />
    </Card>
  );
}
