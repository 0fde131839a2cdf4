import {
  countRhythmCheckpoints,
  findRhythmWithinLimit,
  isRhythmWithinLimit,
  MAX_CHECKPOINT_COUNT,
  type CalendarDate,
  type GoalDraft,
  type Rhythm,
} from '@starwend/core';

import { formatRhythm } from '../../lib/formatters';

interface RhythmLimitError {
  message: string;
  /** `undefined` if the kept checkpoints leave room for no rhythm. */
  nearestRhythm: Rhythm | undefined;
}

export function getRhythmLimitError(
  draft: GoalDraft,
  today: CalendarDate,
): RhythmLimitError | undefined {
  if (isRhythmWithinLimit(draft, today)) return undefined;

  return {
    message: `This rhythm makes ${countRhythmCheckpoints(draft, today)} checkpoints, and a goal holds up to ${MAX_CHECKPOINT_COUNT}.`,
    nearestRhythm: findRhythmWithinLimit(draft, today),
  };
}

/** Returns "Use every 3 weeks". */
export function formatRhythmOffer(rhythm: Rhythm): string {
  return `Use ${formatRhythm(rhythm).toLowerCase()}`;
}
