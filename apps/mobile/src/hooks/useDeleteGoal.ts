import { deleteGoal, type Goal } from '@starwend/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { goalKeys } from './useGoals';
import { journalKeys } from './useJournal';
import { useServices } from '../providers/services';

/** `onDeleted` runs before the cache drops the goal, so that its screen can close first. */
export function useDeleteGoal(onDeleted: () => void) {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (goalId: string) => deleteGoal(services, goalId),
    meta: { errorMessage: "Couldn't delete this goal. Please try again." },
    onSuccess(_result, goalId) {
      onDeleted();
      queryClient.setQueryData<Goal[]>(goalKeys.all, (goals) =>
        goals?.filter(({ id }) => id !== goalId),
      );
      void queryClient.invalidateQueries({ queryKey: journalKeys.all });
    },
  });
}
