import { isReminderOfferDue, setGoalReminders, type Goal } from '@starwend/core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { NOTIFICATIONS_OFF_MESSAGE } from './NotificationsOffRow';
import { useGoalMutation, useGoals } from '../../hooks/useGoals';
import {
  useReminderPermission,
  useRequestReminderPermission,
} from '../../hooks/useReminderPermission';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useOpenSystemSettings } from '../../hooks/useSystemSettings';
import { showToast } from '../../lib/toast-store';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { RowContent } from '../ui/RowContent';

export interface ReminderOfferCardProps {
  goal: Goal;
  style?: StyleProp<ViewStyle>;
}

/** Offers checkpoint reminders for the first goal. It renders nothing if no offer is due. */
export function ReminderOfferCard({ goal, style }: ReminderOfferCardProps) {
  const settings = useSettings();
  const { data: goals = [] } = useGoals();
  const { formatTime } = useDateFormatters();
  const isDenied = useReminderPermission() === 'denied';
  const requestPermission = useRequestReminderPermission();
  const openSettings = useOpenSystemSettings();
  const setReminders = useGoalMutation(setGoalReminders);
  const updateSettings = useUpdateSettings();

  function dismissOffer() {
    updateSettings.mutate({ reminderOfferDismissed: true });
  }

  function confirmReminders() {
    dismissOffer();
    const time = formatTime(settings.checkpointReminderTime);
    showToast({ message: `Reminders will arrive at ${time}`, icon: 'bell-ring' });
  }

  function acceptOffer() {
    requestPermission.mutate(undefined, {
      onSuccess(status) {
        if (status !== 'granted') return;
        setReminders.mutate({ goalId: goal.id, isOn: true }, { onSuccess: confirmReminders });
      },
    });
  }

  if (!isReminderOfferDue(goal, goals.length, settings)) return null;

  return (
    <Card style={[styles.card, style]}>
      <RowContent
        title="Want a gentle nudge?"
        titleVariant="heading"
        subtitle={
          isDenied
            ? NOTIFICATIONS_OFF_MESSAGE
            : 'A reminder the day before each checkpoint, and on the day.'
        }
        icon="bell-ring"
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button label="No thanks" variant="muted" size="compact" onPress={dismissOffer} />
          <Button
            label={isDenied ? 'Open settings' : 'Remind me'}
            variant="secondary"
            size="compact"
            isBusy={requestPermission.isPending || setReminders.isPending}
            onPress={isDenied ? openSettings.mutate : acceptOffer}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  buttons: { paddingHorizontal: spacing.md },
});
