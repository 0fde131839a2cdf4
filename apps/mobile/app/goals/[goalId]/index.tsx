import { useLocalSearchParams } from 'expo-router';

import { GoalHeading } from '../../../src/components/goal-detail/GoalHeading';
import { QueryFallbackScreen } from '../../../src/components/ui/QueryFallbackScreen';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { useGoal } from '../../../src/hooks/useGoals';

export default function GoalDetailScreen() {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const goalQuery = useGoal(goalId);
  if (!goalQuery.data) return <QueryFallbackScreen query={goalQuery} subject="goal" />;

  return (
    <Screen>
      <ScreenHeader />
      <GoalHeading goal={goalQuery.data} />
    </Screen>
  );
}
