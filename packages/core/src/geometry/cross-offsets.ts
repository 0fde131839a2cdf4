import type { CalendarDate } from '../dates';
import { createSeededRandom } from './random';

const MIN_OFFSET = 0.25;

/**
 * Returns an offset in [-1, 1] across the time axis for each of the sorted `dates`. Offsets
 * alternate sides by amounts that depend on `seed`, and equal dates fan out over the whole range.
 */
export function computeCrossOffsets(seed: string, dates: readonly CalendarDate[]): number[] {
  const getRandom = createSeededRandom(seed);

  return dates.map((date, index) => {
    const magnitude = MIN_OFFSET + getRandom() * (1 - MIN_OFFSET);
    const firstIndex = dates.indexOf(date);
    const lastIndex = dates.lastIndexOf(date);
    const side = firstIndex % 2 === 0 ? 1 : -1;
    if (firstIndex === lastIndex) return side * magnitude;

    return side * (1 - (2 * (index - firstIndex)) / (lastIndex - firstIndex));
  });
}
