import { addDays, countDaysBetween, createSeededRandom, type DateRange } from '../../src';

export type Random = ReturnType<typeof createRandom>;

const WORDS = ['Run', 'Écrire', '日本語', '🌟', "'); DROP TABLE goals; --", '100% "done"'];

/** Every value depends only on `seed` and on the order of the calls. */
export function createRandom(seed: string) {
  const getFraction = createSeededRandom(seed);

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<const Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  return {
    getInteger,
    pickItem,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    getText: () => `${pickItem(WORDS)} ${getInteger(0, 99_999)}`,
    getId: () => `00000000-0000-4000-8000-${getInteger(1e11, 1e12 - 1)}`,
    getDate: ({ startDate, targetDate }: DateRange) =>
      addDays(startDate, getInteger(0, countDaysBetween(startDate, targetDate))),
  };
}
