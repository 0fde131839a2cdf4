import type { Checkpoint } from '../goals';

const DEGREE_COUNT = 7;

export interface CompletionTones {
  /** The three scale degrees below `finalDegree`, in rising order. */
  leadingDegrees: number[];
  finalDegree: number;
}

/** The scale is a Shepard scale, so degree 0 sounds higher than the degree 6 before it. */
export function getCompletionTones({ index }: Pick<Checkpoint, 'index'>): CompletionTones {
  return {
    leadingDegrees: [3, 2, 1].map((interval) => (index - interval + DEGREE_COUNT) % DEGREE_COUNT),
    finalDegree: index % DEGREE_COUNT,
  };
}
