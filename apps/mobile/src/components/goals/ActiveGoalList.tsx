import type { Goal } from '@starwend/core';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { DraggableGoalCard } from './DraggableGoalCard';
import { GoalCard } from './GoalCard';
import { useListPadding } from './useListPadding';
import { useReorderGoals } from '../../hooks/useGoals';
import { announceMessage } from '../../lib/announce';

export interface ActiveGoalListProps {
  goals: Goal[];
}

/** The library's default makes a dragged card translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

export function ActiveGoalList({ goals }: ActiveGoalListProps) {
  const [listGesture] = useState(() => Gesture.Pan().withTestId('goal-list-drag'));
  const { mutate: reorderGoals } = useReorderGoals();

  function moveGoal(fromIndex: number, toIndex: number) {
    const goal = goals[fromIndex];
    const targetGoal = goals[toIndex];
    if (!goal || !targetGoal) return;

    const message = `${goal.title} moved to position ${toIndex + 1} of ${goals.length}`;
    reorderGoals(
      { goalId: goal.id, targetGoalId: targetGoal.id },
      { onSuccess: () => announceMessage(message) },
    );
  }

  return (
    <ReorderableList
      data={goals}
      keyExtractor={({ id }) => id}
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
      panGesture={listGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      onReorder={({ from, to }) => moveGoal(from, to)}
      initialNumToRender={5}
      windowSize={5}
      indicatorStyle="white"
      contentContainerStyle={useListPadding()}
    />
  );
}
