import { useSharedValue } from 'react-native-reanimated';

import { AnimatedBackground } from '../src/components/background/AnimatedBackground';
import { GoalOverview } from '../src/components/goals/GoalOverview';
import { NewGoalPrompt } from '../src/components/goals/NewGoalPrompt';
import { TimelineHeader } from '../src/components/timeline/TimelineHeader';
import { ErrorState } from '../src/components/ui/ErrorState';
import { Screen } from '../src/components/ui/Screen';
import { Skeleton } from '../src/components/ui/Skeleton';
import { useGoals } from '../src/hooks/useGoals';
import { useValueWhileFocused } from '../src/hooks/useValueWhileFocused';
import { sizes, spacing } from '../src/theme';

const SKELETON_BLOCKS = [{ height: 240 }, { height: 44 }, { height: 82 }, { height: 82 }];

export default function TimelineScreen() {
  const { data, isError, refetch } = useGoals();
  const goals = useValueWhileFocused(data);
  const scrollX = useSharedValue(0);

  return (
    <Screen
      background={<AnimatedBackground scrollX={scrollX} />}
      toastClearance={goals?.length ? sizes.floatingButton + spacing.sm : 0}
    >
      <TimelineHeader />
      {!goals && !isError && <Skeleton blocks={SKELETON_BLOCKS} />}
      {!goals && isError && (
        <ErrorState title="Couldn't load your goals" onRetry={() => void refetch()} />
      )}
      {goals?.length === 0 && <NewGoalPrompt variant="noGoals" />}
      {goals && goals.length > 0 && <GoalOverview goals={goals} scrollX={scrollX} />}
    </Screen>
  );
}
