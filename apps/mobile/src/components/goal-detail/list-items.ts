import type { CalendarDate, Checkpoint, Goal } from '@starwend/core';

export type ListItem =
  | { kind: 'start' | 'today' | 'spacer'; key: string }
  | { kind: 'checkpoint'; key: string; checkpoint: Checkpoint };

/** Returns the start and the checkpoints, with the Today line after the dates that have passed. */
export function buildListItems(goal: Goal, today: CalendarDate): ListItem[] {
  const items: ListItem[] = [
    { kind: 'start', key: 'start' },
    ...goal.checkpoints.map((checkpoint): ListItem => ({
      kind: 'checkpoint',
      key: checkpoint.id,
      checkpoint,
    })),
    // FlashList's scrollToIndex stops at the last item, so it could not scroll into padding.
    { kind: 'spacer', key: 'spacer' },
  ];
  const pastCount = goal.checkpoints.filter(({ dueDate }) => dueDate < today).length;
  const todayIndex = goal.startDate > today ? 0 : 1 + pastCount;

  items.splice(todayIndex, 0, { kind: 'today', key: 'today' });
  return items;
}
