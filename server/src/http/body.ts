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

/** Replaces the parser's errors, which hold the whole body. */
export const readJsonBody: RequestHandler = (request, response, next) => {
  jsonParser(request, response, (error?: { status?: number }) => {
    if (error === undefined) next();
    else if (error.status === 413) next(new ApiError('payload_too_large'));
    else next(createInvalidBodyError());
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
