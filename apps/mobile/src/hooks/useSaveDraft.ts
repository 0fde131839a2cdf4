import { saveGoalDraft } from '@starwend/core';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useGoalMutation } from './useGoals';
import { navigateHome, navigateToGoal } from '../lib/navigation';

/** Saves a draft and then shows its goal. */
export function useSaveDraft() {
  const mutation = useGoalMutation(saveGoalDraft);
  const savedDraft = mutation.isSuccess ? mutation.variables : undefined;

  // An effect runs after the render that turns the form's discard guard off. `onSuccess` does not.
  useEffect(() => {
    if (!savedDraft) return;
    const isNewGoal = savedDraft.savedGoal === null;
    if (isNewGoal) {
      // Back from a new goal leads home, not to the templates or to the goal that it copies.
      navigateHome();
      navigateToGoal(savedDraft.id);
    } else {
      router.dismissTo({ pathname: '/goals/[goalId]', params: { goalId: savedDraft.id } });
    }
  }, [savedDraft]);

  return mutation;
}
