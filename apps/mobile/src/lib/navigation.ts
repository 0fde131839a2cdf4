import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** With `checkpointId`, the screen opens with that checkpoint's sheet up. */
export function navigateToGoal(goalId: string, checkpointId?: string): void {
  router.navigate({ pathname: '/goals/[goalId]', params: { goalId, checkpointId } });
}

/** Without `entryId`, the editor starts a new entry. */
export function navigateToEntryEditor(checkpointId: string, entryId?: string): void {
  router.navigate({ pathname: '/journal/editor', params: { checkpointId, entryId } });
}

export function navigateToGoalSummary(goalId: string): void {
  router.navigate({ pathname: '/goals/[goalId]/summary', params: { goalId } });
}

/** Opens the New Goal form with a copy of the goal's plan that starts today. */
export function navigateToGoalDuplicate(sourceGoalId: string): void {
  router.navigate({ pathname: '/goals/new', params: { sourceGoalId } });
}
