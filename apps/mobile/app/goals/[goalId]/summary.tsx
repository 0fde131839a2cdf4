import { getGoalCompletion } from '@starwend/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { AnimatedBackground } from '../../../src/components/background/AnimatedBackground';
import { GoalSummary } from '../../../src/components/goal-detail/GoalSummary';
import { QueryFallbackScreen } from '../../../src/components/ui/QueryFallbackScreen';
import { Screen } from '../../../src/components/ui/Screen';
import { useGoal } from '../../../src/hooks/useGoals';
import { useDeviceCalendar } from '../../../src/providers/CalendarProvider';

export default function GoalSummaryScreen() {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const { timeZone } = useDeviceCalendar();
  const query = useGoal(goalId);
  const goal = query.data;
  const completion = goal && getGoalCompletion(goal, timeZone);

  // Undo makes the goal active again, which leaves nothing to summarize.
  const shouldClose = useIsFocused() && Boolean(goal) && !completion;
  useEffect(() => {
    if (shouldClose) router.dismissTo({ pathname: '/goals/[goalId]', params: { goalId } });
  }, [shouldClose, goalId]);

  if (!goal) return <QueryFallbackScreen query={query} subject="goal" />;

  return (
    <Screen background={<AnimatedBackground />}>
      {completion && <GoalSummary goal={goal} completion={completion} />}
    </Screen>
  );
}
