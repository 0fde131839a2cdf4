import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();

    response.once('close', () => {
      const fields = {
        method: request.method,
        // A path that matches no route is arbitrary text from the client.
        path: request.route ? request.path : undefined,
        durationMs: Math.round(performance.now() - startTime),
      };
      if (response.writableEnded) {
        logger.info({ ...fields, status: response.statusCode }, 'Request completed');
      } else {
        logger.info(fields, 'Request aborted');
      }
    });
    next();
  };
}
