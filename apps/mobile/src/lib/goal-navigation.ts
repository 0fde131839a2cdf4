import { router } from 'expo-router';

export function navigateToGoalSummary(goalId: string): void {
  router.navigate({ pathname: '/goals/[goalId]/summary', params: { goalId } });
}

/** Opens the New Goal form with a copy of the goal's plan that starts today. */
export function navigateToGoalDuplicate(sourceGoalId: string): void {
  router.navigate({ pathname: '/goals/new', params: { sourceGoalId } });
}
