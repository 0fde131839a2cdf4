import { updateGoal, type Goal, type GoalServices } from '../goals';
import type { Settings } from '../settings/schema';

export function setGoalReminders(
  services: GoalServices,
  { goalId, isOn }: { goalId: string; isOn: boolean },
): Promise<Goal> {
  return updateGoal(services, goalId, (goal) => ({ ...goal, remindersEnabled: isOn }));
}

export function hasActiveReminders(goal: Goal): boolean {
  return goal.status === 'active' && goal.remindersEnabled;
}

/** Reminders are offered on the first goal, until the user answers or adds a second goal. */
export function isReminderOfferDue(goal: Goal, goalCount: number, settings: Settings): boolean {
  return (
    goalCount === 1 &&
    goal.status === 'active' &&
    !goal.remindersEnabled &&
    !settings.reminderOfferDismissed
  );
}
