import { GoalReminderList } from '../../src/components/reminders/GoalReminderList';
import { QueryFallbackScreen } from '../../src/components/ui/QueryFallbackScreen';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useGoals } from '../../src/hooks/useGoals';

export default function CheckpointRemindersScreen() {
  const goalsQuery = useGoals();

  if (!goalsQuery.data) return <QueryFallbackScreen query={goalsQuery} subject="list" />;

  return (
    <Screen>
      <ScreenHeader title="Checkpoint reminders" />
      <GoalReminderList goals={goalsQuery.data} />
    </Screen>
  );
}
