import { compareDates } from '../dates';
import type { Checkpoint } from './schema';

type OrderedFields = Pick<Checkpoint, 'dueDate' | 'index' | 'status'>;

/** Returns a copy in display order: by `dueDate`, then by `index`. */
export function sortCheckpoints<Item extends OrderedFields>(checkpoints: readonly Item[]): Item[] {
  return [...checkpoints].sort(
    (left, right) => compareDates(left.dueDate, right.dueDate) || left.index - right.index,
  );
}

/**
 * Done checkpoints keep their `index`. Pending ones take the lowest unused indexes, by `dueDate`
 * and then by array order. The result is in display order.
 */
export function assignCheckpointIndexes<Item extends OrderedFields>(
  checkpoints: readonly Item[],
): Item[] {
  const doneCheckpoints = checkpoints.filter(({ status }) => status === 'done');
  const reservedIndexes = new Set(doneCheckpoints.map(({ index }) => index));

  let nextIndex = 0;
  const pendingCheckpoints = checkpoints
    .filter(({ status }) => status === 'pending')
    .sort((left, right) => compareDates(left.dueDate, right.dueDate))
    .map((checkpoint) => {
      while (reservedIndexes.has(nextIndex)) nextIndex += 1;
      reservedIndexes.add(nextIndex);
      return { ...checkpoint, index: nextIndex };
    });

  return sortCheckpoints([...doneCheckpoints, ...pendingCheckpoints]);
}
