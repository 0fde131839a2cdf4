import type { Response } from 'express';

export function createDisconnectSignal(response: Response): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();

  const controller = new AbortController();
  // The request's `close` event fires once its body is read, so only the response's is usable.
  response.once('close', () => {
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}
