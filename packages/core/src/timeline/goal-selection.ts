import { compareDates, type CalendarDate, type Timestamp } from '../dates';
import type { Goal, GoalStatus } from '../goals';

/** Sorts before every timestamp. */
const NO_COMPLETION = '';

/** Sorts after every date. */
const NO_UPCOMING_DATE = '~';

function getLatestCompletion({ checkpoints }: Goal): Timestamp {
  return checkpoints.reduce(
    (latest, { completedAt }) => (completedAt && completedAt > latest ? completedAt : latest),
    NO_COMPLETION,
  );
}

function getUpcomingDate({ checkpoints }: Goal, today: CalendarDate): CalendarDate {
  return checkpoints
    .filter(({ status, dueDate }) => status === 'pending' && dueDate >= today)
    .reduce((nearest, { dueDate }) => (dueDate < nearest ? dueDate : nearest), NO_UPCOMING_DATE);
}

/**
 * Returns the active goal with the latest `completedAt`. Ties go to the nearest pending `dueDate`
 * that is `today` or later, and then to the lowest `sortOrder`.
 */
export function selectFocusedGoal(goals: readonly Goal[], today: CalendarDate): Goal | undefined {
  const [first] = goals
    .filter(({ status }) => status === 'active')
    .map((goal) => ({
      goal,
      latestCompletion: getLatestCompletion(goal),
      upcomingDate: getUpcomingDate(goal, today),
    }))
    .sort(
      (left, right) =>
        compareDates(right.latestCompletion, left.latestCompletion) ||
        compareDates(left.upcomingDate, right.upcomingDate) ||
        left.goal.sortOrder - right.goal.sortOrder,
    );
  return first?.goal;
}

/** Completed goals are ordered by their latest `completedAt`, newest first. Others keep their order. */
export function groupGoalsByStatus(goals: readonly Goal[]): Record<GoalStatus, Goal[]> {
  const filterGoals = (status: GoalStatus) => goals.filter((goal) => goal.status === status);

  return {
    active: filterGoals('active'),
    completed: filterGoals('completed').sort((left, right) =>
      compareDates(getLatestCompletion(right), getLatestCompletion(left)),
    ),
    archived: filterGoals('archived'),
  };
}
