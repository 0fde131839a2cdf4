import { getCheckpointState, setGoalReminders, type Goal } from '@starwend/core';
import { StyleSheet } from 'react-native';

import { GoalReminderSwitch } from './GoalReminderSwitch';
import { useGoalMutation } from '../../hooks/useGoals';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { goalColors, spacing } from '../../theme';
import { Card } from '../ui/Card';

export interface GoalReminderCardProps {
  goal: Goal;
}

export function GoalReminderCard({ goal }: GoalReminderCardProps) {
  const { today, formatters } = useDeviceCalendar();
  const setReminders = useGoalMutation(setGoalReminders);
  const nextDueDate = goal.checkpoints.find(
    (checkpoint) => getCheckpointState(checkpoint, today) === 'pending',
  )?.dueDate;

  return (
    <Card style={styles.card}>
      <GoalReminderSwitch
        // A recycled switch would animate from the previous goal's state.
        key={goal.id}
        title={goal.title}
        subtitle={
          nextDueDate ? `Next due ${formatters.formatShortDate(nextDueDate)}` : 'Nothing coming up'
        }
        icon="sparkle"
        iconColor={goalColors[goal.color]}
        isOn={goal.remindersEnabled}
        onChange={(isOn) => setReminders.mutate({ goalId: goal.id, isOn })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
