import type { Planner } from '../src/plan/planner.js';
import { computeRhythmDayOffsets } from '../src/plan/rhythm.js';

const PHASE_TITLES = [
  'Decide what done looks like',
  'Gather what you need',
  'Finish a small first attempt',
  'Settle into a routine',
  'Take on the hardest part',
  'Ask someone for feedback',
  'Work on the weak spots',
  'Do a full trial run',
];

/** Spreads the phases over `dayOffsets`, and numbers the parts of a phase that gets several. */
function buildPhaseSteps(dayOffsets: number[]) {
  const getStartIndex = (phaseIndex: number) =>
    Math.ceil((phaseIndex * dayOffsets.length) / PHASE_TITLES.length);

  return PHASE_TITLES.flatMap((title, phaseIndex) => {
    const phaseOffsets = dayOffsets.slice(getStartIndex(phaseIndex), getStartIndex(phaseIndex + 1));
    return phaseOffsets.map((dayOffset, partIndex) => ({
      title: phaseOffsets.length > 1 ? `${title}, part ${partIndex + 1}` : title,
      dayOffset,
    }));
  });
}

/** Answers at once with deterministic English steps. The last one has the goal's title. */
export function createFakePlanner(): Planner {
  return {
    proposeSteps(request) {
      const dayOffsets = computeRhythmDayOffsets(request);
      const finalStep = { title: request.title, dayOffset: Math.max(...dayOffsets) };
      return Promise.resolve([...buildPhaseSteps(dayOffsets.slice(0, -1)), finalStep]);
    },
  };
}
