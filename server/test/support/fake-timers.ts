import { onTestFinished, vi } from 'vitest';

function useFakeTimersInTest(config: Parameters<typeof vi.useFakeTimers>[0]) {
  vi.useFakeTimers(config);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

/** Freezes `Date` for the current test. Timers stay real. */
export function useFakeDate(timestamp: string) {
  useFakeTimersInTest({ toFake: ['Date'], now: new Date(timestamp) });
}

/** Fakes `setTimeout` for the current test. Network I/O stays real. */
export function useFakeTimeouts() {
  useFakeTimersInTest({ toFake: ['setTimeout', 'clearTimeout'] });
}
