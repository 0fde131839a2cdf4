/** Returns how far `elapsedMs` is through a phase, clamped to the range from 0 to 1. */
export function getPhaseProgress(elapsedMs: number, startMs: number, durationMs: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (elapsedMs - startMs) / durationMs));
}

export function applyEaseOut(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 3;
}

export function applyEaseInOut(progress: number): number {
  'worklet';
  return (1 - Math.cos(progress * Math.PI)) / 2;
}
