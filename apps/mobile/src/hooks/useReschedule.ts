import {
  applyReschedule,
  revertReschedule,
  type Goal,
  type RescheduleStrategy,
} from '@starwend/core';

import { useGoalMutation } from './useGoals';
import { showToast } from '../lib/toast-store';
import { useToday } from '../providers/CalendarProvider';

/** Reschedules `goal`, then calls `onRescheduled` and offers Undo. */
export function useReschedule(goal: Goal, onRescheduled: () => void) {
  const today = useToday();
  const rescheduleMutation = useGoalMutation(applyReschedule);
  const revertMutation = useGoalMutation(revertReschedule);

  function offerUndo() {
    onRescheduled();
    showToast({
      message: 'Plan updated',
      actions: [{ label: 'Undo', onPress: () => revertMutation.mutate(goal) }],
    });
  }

  return {
    isSaving: rescheduleMutation.isPending,
    applyStrategy: (strategy: RescheduleStrategy) =>
      rescheduleMutation.mutate({ goalId: goal.id, strategy, today }, { onSuccess: offerUndo }),
  };
}
