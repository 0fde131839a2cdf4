import { hasActiveReminders, type Goal } from '@starwend/core';
import { router } from 'expo-router';

import { useGoals } from '../../hooks/useGoals';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { formatCount } from '../../lib/formatters';
import { NotificationsOffRow } from '../reminders/NotificationsOffRow';
import { ReminderSwitch } from '../reminders/ReminderSwitch';
import { ReminderTimeRow } from '../reminders/ReminderTimeRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function formatReminderGoalCount(goals: Goal[]): string {
  const goalCount = goals.filter(hasActiveReminders).length;
  return goalCount === 0 ? 'Off' : formatCount(goalCount, 'goal');
}

export function ReminderSettings() {
  const { dailyReminderOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: goals } = useGoals();
  const isDenied = useReminderPermission() === 'denied';
  const isPaused = dailyReminderOn && goals?.every(({ status }) => status !== 'active');

  return (
    <ListGroup title="Reminders">
      <ReminderSwitch
        title="Daily reminder"
        subtitle={isPaused ? 'Paused until a goal is active' : undefined}
        icon="bell"
        isOn={dailyReminderOn}
        onChange={(isOn) => updateSettings.mutate({ dailyReminderOn: isOn })}
      />
      {!isDenied && <ReminderTimeRow setting="dailyTime" />}
      {isDenied ? (
        <NotificationsOffRow title="Checkpoint reminders" />
      ) : (
        <ListRow
          title="Checkpoint reminders"
          icon="calendar-clock"
          value={goals && formatReminderGoalCount(goals)}
          onPress={() => router.navigate('/settings/reminders')}
        />
      )}
    </ListGroup>
  );
}
