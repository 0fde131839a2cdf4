import { getGoalProgress, type Checkpoint, type Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CheckpointList } from './CheckpointList';
import { GoalToolbar } from './GoalToolbar';
import { getSuggestedActionClearance, SuggestedAction } from './SuggestedAction';
import { useCheckpointCompletion } from '../../hooks/useCheckpointCompletion';
import { useToday } from '../../providers/CalendarProvider';
import { AnimatedBackground } from '../background/AnimatedBackground';
import { CheckpointSheet } from '../checkpoints/CheckpointSheet';
import { Screen } from '../ui/Screen';

export interface GoalDetailProps {
  goal: Goal;
  /** The checkpoint whose sheet is open. */
  selectedCheckpointId: string | undefined;
  onSelectCheckpoint: (checkpointId: string | undefined) => void;
}

export function GoalDetail({ goal, selectedCheckpointId, onSelectCheckpoint }: GoalDetailProps) {
  const today = useToday();
  const scrollY = useSharedValue(0);
  const { completion, startCompletion } = useCheckpointCompletion(goal);

  const visibleGoal = completion && completion.phase !== 'arrived' ? completion.previousGoal : goal;
  const { status } = getGoalProgress(completion?.previousGoal ?? goal, today);
  const selectedCheckpoint = goal.checkpoints.find(({ id }) => id === selectedCheckpointId);
  const closeSheet = () => onSelectCheckpoint(undefined);

  function handleComplete(checkpoint: Checkpoint) {
    closeSheet();
    startCompletion(checkpoint);
  }

  return (
    <Screen
      background={<AnimatedBackground scrollY={scrollY} />}
      toastClearance={getSuggestedActionClearance(status)}
    >
      <GoalToolbar goal={goal} scrollY={scrollY} />
      {/* Without this, the second tap of a double tap would open the row behind the sheet. */}
      <View pointerEvents={completion ? 'none' : 'auto'} collapsable={false} style={styles.content}>
        <CheckpointList
          goal={visibleGoal}
          completion={completion}
          scrollY={scrollY}
          onSelect={onSelectCheckpoint}
        />
        <SuggestedAction goal={goal} status={status} />
      </View>
      {selectedCheckpoint && (
        <CheckpointSheet
          key={selectedCheckpoint.id}
          goal={goal}
          checkpoint={selectedCheckpoint}
          onComplete={() => handleComplete(selectedCheckpoint)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
