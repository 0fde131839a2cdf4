import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { diagnosticsRequestSchema } from '../src/diagnostics/schemas.js';
import { ERROR_DEFINITIONS, errorResponseSchema, type ErrorCode } from '../src/errors.js';
import { healthResponseSchema } from '../src/health/schemas.js';
import { planRequestSchema, planResponseSchema } from '../src/plan/schemas.js';

const rateLimitHeadersSchema = z.object({
  'Retry-After': z.int().min(1).meta({ description: 'Seconds until the limit resets.' }),
});

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(...codes: ErrorCode[]): RouteConfig['responses'] {
  return Object.fromEntries(
    codes.map((code) => {
      const { status, message } = ERROR_DEFINITIONS[code];
      const headers = code === 'rate_limited' ? rateLimitHeadersSchema : undefined;
      return [status, { ...describeJson(message, errorResponseSchema), headers }];
    }),
  );
}

const postErrors = describeErrors(
  'invalid_request',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'database_unavailable',
);

const routes: RouteConfig[] = [
  {
    method: 'post',
    path: '/v1/plan',
    operationId: 'createPlan',
    summary: 'Propose dated checkpoints for a goal',
    request: { body: { required: true, ...describeJson('The goal', planRequestSchema) } },
    responses: {
      200: describeJson('Checkpoints within the date range, in date order', planResponseSchema),
      ...postErrors,
      ...describeErrors('upstream_failed', 'upstream_timeout'),
    },
  },
  {
    method: 'post',
    path: '/v1/diagnostics',
    operationId: 'recordDiagnostics',
    summary: 'Record that an anonymous install was active today',
    request: { body: { required: true, ...describeJson('The install', diagnosticsRequestSchema) } },
    responses: { 204: { description: 'The install is recorded' }, ...postErrors },
  },
  {
    method: 'get',
    path: '/healthz',
    operationId: 'checkLiveness',
    summary: 'Check that the process serves requests',
    responses: { 200: describeJson('The process is live', healthResponseSchema) },
  },
  {
    method: 'get',
    path: '/readyz',
    operationId: 'checkReadiness',
    summary: 'Check that the database is reachable',
    responses: {
      200: describeJson('The database is reachable', healthResponseSchema),
      ...describeErrors('database_unavailable'),
    },
  },
];

export function buildOpenApiDocument() {
  const generator = new OpenApiGeneratorV31(routes.map((route) => ({ type: 'route', route })));
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Starwend API',
      version: '1.0.0',
      description: 'String lengths count Unicode code points after trimming.',
    },
  });
}
