import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum([
        'invalid_request',
        'not_found',
        'payload_too_large',
        'rate_limited',
        'internal_error',
        'upstream_failed',
        'database_unavailable',
        'upstream_timeout',
      ]),
      message: z.string(),
      field: z.string().optional().meta({
        description: 'With `invalid_request`: the invalid field, or `body` for the whole body.',
      }),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['error']['code'];

export const ERROR_DEFINITIONS: Record<ErrorCode, { status: number; message: string }> = {
  invalid_request: { status: 400, message: 'The request body is invalid' },
  not_found: { status: 404, message: 'No endpoint matches the method and path' },
  payload_too_large: { status: 413, message: 'The request body exceeds 16 KB' },
  rate_limited: { status: 429, message: 'The rate limit is exceeded' },
  internal_error: { status: 500, message: 'The server failed unexpectedly' },
  upstream_failed: { status: 502, message: 'The LLM request failed or its reply was malformed' },
  database_unavailable: { status: 503, message: 'The database is unavailable' },
  upstream_timeout: { status: 504, message: 'The LLM request timed out' },
};

interface ApiErrorOptions {
  message?: string;
  field?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected failure. `message` is sent and logged, so it must not quote a request or reply. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, { message, field, retryAfterSeconds, cause }: ApiErrorOptions = {}) {
    super(message ?? ERROR_DEFINITIONS[code].message, { cause });
    this.code = code;
    this.status = ERROR_DEFINITIONS[code].status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
