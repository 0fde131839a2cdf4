import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from '../errors.js';

const jsonParser: RequestHandler = express.json({ limit: '16kb' });

function createInvalidBodyError(): ApiError {
  return new ApiError('invalid_request', {
    field: 'body',
    message: 'body: Expected a JSON object with Content-Type application/json',
  });
}

/** Does not keep `error` as the cause, because it holds the whole body. */
function convertParserError(error: unknown): ApiError {
  const isTooLarge = error instanceof Error && 'status' in error && error.status === 413;
  return isTooLarge ? new ApiError('payload_too_large') : createInvalidBodyError();
}

export const readJsonBody: RequestHandler = (request, response, next) => {
  jsonParser(request, response, (error?: unknown) => {
    next(error === undefined ? undefined : convertParserError(error));
  });
};

export function validateBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  if (issue?.code === 'unrecognized_keys') {
    throw new ApiError('invalid_request', { field: issue.keys[0], message: 'Unknown field' });
  }
  if (!issue?.path.length) throw createInvalidBodyError();

  const field = issue.path.join('.');
  throw new ApiError('invalid_request', { field, message: `${field}: ${issue.message}` });
}
