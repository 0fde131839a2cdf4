import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError, type ErrorResponse } from '../errors.js';

/** Never calls `next`: Express's default handler prints the error, which can quote the request. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    // The client disconnected, which the request log records.
    if (response.destroyed) return;

    const { status, code, message, field, retryAfterSeconds, cause } =
      error instanceof ApiError ? error : new ApiError('internal_error', { cause: error });

    if (status >= 500) logger.error({ code, err: cause }, message);
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message, field } } satisfies ErrorResponse);
  };
}
