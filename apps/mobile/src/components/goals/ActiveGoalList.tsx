import type { Goal } from '@starwend/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { DraggableGoalCard } from './DraggableGoalCard';
import { GoalCard } from './GoalCard';
import { useDropHandlers } from './useDropHandlers';
import { useListPadding } from './useListPadding';
import { useReorderGoals } from '../../hooks/useGoals';
import { announceMessage } from '../../lib/announce';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';

export interface ActiveGoalListProps {
  goals: Goal[];
}

/** The library's default makes a dragged card translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

export function ActiveGoalList({ goals: cachedGoals }: ActiveGoalListProps) {
  const [listGesture] = useState(() => Gesture.Pan().withTestId('goal-list-drag'));
  const { mutate: reorderGoals } = useReorderGoals();
  // The list resets its cells in the first render after a drop, and the query cache notifies later.
  // Without this state, the cards would return to their previous order in between.
  const [lastMove, setLastMove] = useState<{ source: Goal[]; result: Goal[] }>();
  const goals = lastMove?.source === cachedGoals ? lastMove.result : cachedGoals;

  function moveGoal(fromIndex: number, toIndex: number) {
    const goal = goals[fromIndex];
    const targetGoal = goals[toIndex];
    if (!goal || !targetGoal) return;

    const message = `${goal.title} moved to position ${toIndex + 1} of ${goals.length}`;
    setLastMove({ source: cachedGoals, result: reorderItems(goals, fromIndex, toIndex) });
    reorderGoals(
      { goalId: goal.id, targetGoalId: targetGoal.id },
      { onSuccess: () => announceMessage(message) },
    );
  }

  const { keyVersion, ...dropHandlers } = useDropHandlers(moveGoal);

  return (
    <ReorderableList
      data={goals}
      keyExtractor={({ id }) => `${id}-${keyVersion}`}
      renderItem={({ item, index }) =>
        goals.length === 1 ? (
          <GoalCard goal={item} />
        ) : (
          <DraggableGoalCard
            goal={item}
            index={index}
            goalCount={goals.length}
            listGesture={listGesture}
            onMove={moveGoal}
          />
        )
      }
      ListFooterComponent={
        <Button
          label="Browse templates"
          icon="compass"
          variant="muted"
          size="compact"
          onPress={() => router.navigate('/templates')}
          style={styles.footer}
        />
      }
      panGesture={listGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      {...dropHandlers}
      initialNumToRender={5}
      windowSize={5}
      indicatorStyle="white"
      contentContainerStyle={useListPadding()}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', marginTop: spacing.md },
});
