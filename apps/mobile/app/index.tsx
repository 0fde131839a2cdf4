import { AnimatedBackground } from '../src/components/background/AnimatedBackground';
import { FirstGoalPrompt } from '../src/components/goals/FirstGoalPrompt';
import { GoalCard } from '../src/components/goals/GoalCard';
import { NewGoalButton } from '../src/components/goals/NewGoalButton';
import { TimelineHeader } from '../src/components/timeline/TimelineHeader';
import { ErrorState } from '../src/components/ui/ErrorState';
import { Screen } from '../src/components/ui/Screen';
import { ScreenScrollView } from '../src/components/ui/ScreenScrollView';
import { Skeleton } from '../src/components/ui/Skeleton';
import { useGoals } from '../src/hooks/useGoals';
import { sizes } from '../src/theme';

const SKELETON_BLOCKS = [{ height: 240 }, { height: 44 }, { height: 82 }, { height: 82 }];

export default function TimelineScreen() {
  const { data: goals, status, refetch } = useGoals();
  const hasGoals = goals !== undefined && goals.length > 0;

  return (
    <Screen
      background={<AnimatedBackground />}
      toastClearance={hasGoals ? sizes.floatingButton : 0}
    >
      <TimelineHeader />
      {status === 'pending' && <Skeleton blocks={SKELETON_BLOCKS} />}
      {status === 'error' && (
        <ErrorState title="Couldn't load your goals" onRetry={() => void refetch()} />
      )}
      {status === 'success' && !hasGoals && <FirstGoalPrompt />}
      {status === 'success' && hasGoals && (
        <>
          <ScreenScrollView>
            {goals.slice(0, 10).map((goal) => (
              <GoalCard key={goal.id} goal={goal} />
            ))}
          </ScreenScrollView>
          <NewGoalButton />
        </>
      )}
    </Screen>
  );
}
