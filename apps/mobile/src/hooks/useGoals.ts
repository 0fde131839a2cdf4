import {
  applyGoalMove,
  listGoals,
  reorderGoals,
  type Goal,
  type GoalMove,
  type Services,
} from '@starwend/core';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { journalKeys } from './useJournal';
import { useServices } from '../providers/services';

export const goalKeys = { all: ['goals'] as const };

// One query holds every goal, so a screen that shows one of them opens without a read.
function getGoalsQueryOptions(services: Services) {
  return queryOptions({ queryKey: goalKeys.all, queryFn: () => listGoals(services) });
}

/** Every goal of every status, by `sortOrder`. */
export function useGoals() {
  return useQuery(getGoalsQueryOptions(useServices()));
}

/** `data` is `null` if no goal has `goalId`. */
export function useGoal(goalId: string) {
  return useQuery({
    ...getGoalsQueryOptions(useServices()),
    select: (goals) => goals.find(({ id }) => id === goalId) ?? null,
  });
}

function findCheckpoint(goals: Goal[], checkpointId: string) {
  for (const goal of goals) {
    const checkpoint = goal.checkpoints.find(({ id }) => id === checkpointId);
    if (checkpoint) return { goal, checkpoint };
  }
  return null;
}

/** `data` is the checkpoint with its goal, or `null` if no checkpoint has `checkpointId`. */
export function useCheckpoint(checkpointId: string) {
  return useQuery({
    ...getGoalsQueryOptions(useServices()),
    select: (goals) => findCheckpoint(goals, checkpointId),
  });
}

function mergeGoal(goals: Goal[], goal: Goal): Goal[] {
  return [...goals.filter(({ id }) => id !== goal.id), goal].sort(
    (left, right) => left.sortOrder - right.sortOrder,
  );
}

/** Runs a use case that returns the stored goal, and caches that goal without reading the rest. */
export function useGoalMutation<Input>(
  writeGoal: (services: Services, input: Input) => Promise<Goal>,
) {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => writeGoal(services, input),
    onSuccess(goal) {
      queryClient.setQueryData<Goal[]>(goalKeys.all, (goals) => goals && mergeGoal(goals, goal));
      // Journal rows carry goal and checkpoint titles.
      void queryClient.invalidateQueries({ queryKey: journalKeys.all });
    },
  });
}

/** Shows the new order at once, and reads the stored order again if the write fails. */
export function useReorderGoals() {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (move: GoalMove) => reorderGoals(services, move),
    onMutate(move) {
      queryClient.setQueryData<Goal[]>(
        goalKeys.all,
        (goals) => goals && applyGoalMove(goals, move),
      );
    },
    onError: () => queryClient.invalidateQueries({ queryKey: goalKeys.all }),
    meta: { errorMessage: "Couldn't save the new order. Please try again." },
  });
}
