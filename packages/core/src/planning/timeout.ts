/**
 * Aborts `task` when `signal` aborts or after `timeoutMs`, and rejects without waiting for it.
 * Expo's fetch on Android never settles an aborted body read, and Apple's model has no abort.
 */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<Result> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  const taskSignal = AbortSignal.any([signal, timeoutController.signal]);

  return new Promise<Result>((resolve, reject) => {
    taskSignal.addEventListener('abort', () => {
      reject(new Error(signal.aborted ? 'Task aborted' : `Task exceeded timeoutMs (${timeoutMs})`));
    });
    task(taskSignal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
