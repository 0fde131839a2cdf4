import type { Timestamp } from '../src/dates';
import type { Clock } from '../src/device';

export interface FakeClock extends Clock {
  setNow(now: Timestamp): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(now = '2025-01-01T12:00:00.000Z', timeZone = 'UTC'): FakeClock {
  const state = { now, timeZone };

  return {
    getNow: () => new Date(state.now),
    getTimeZone: () => state.timeZone,
    setNow(nextNow) {
      state.now = nextNow;
    },
    setTimeZone(nextTimeZone) {
      state.timeZone = nextTimeZone;
    },
  };
}
