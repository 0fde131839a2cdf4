import { archiveGoal, restoreGoal } from '@starwend/core';

import { useGoalMutation } from './useGoals';
import { showToast } from '../lib/toast-store';

export function useGoalArchive(goalId: string) {
  const archiveMutation = useGoalMutation(archiveGoal);
  const restoreMutation = useGoalMutation(restoreGoal);

  return {
    moveToArchive: () =>
      archiveMutation.mutate(goalId, { onSuccess: () => showToast({ message: 'Goal archived' }) }),
    restoreFromArchive: () =>
      restoreMutation.mutate(goalId, { onSuccess: () => showToast({ message: 'Goal restored' }) }),
  };
}
