import { describe, expect, it } from 'vitest';

import { validateBody } from '../src/http/body.js';
import { planRequestSchema } from '../src/plan/schemas.js';
import { INSTALL_ID, PLAN_REQUEST } from './support/fixtures.js';
import { startTestServer } from './support/test-server.js';

function validatePlanRequest(overrides: object) {
  return validateBody(planRequestSchema, { ...PLAN_REQUEST, ...overrides });
}

describe('a plan request', () => {
  it.each([
    ['a title of 80 code points', { title: '🌟'.repeat(80) }],
    ['an empty destination', { destination: '' }],
    ['a destination of 500 code points', { destination: '🌟'.repeat(500) }],
    ['a leap day', { startDate: '2024-02-29' }],
    ['a span of 1 day', { targetDate: '2025-01-02' }],
    ['a span of 1,000 days', { targetDate: '2027-09-28' }],
    ['a locale with a script and an extension', { locale: 'zh-Hant-TW-u-fw-mon' }],
  ])('can have %s', (_, overrides) => {
    expect(validatePlanRequest(overrides)).toMatchObject(overrides);
  });

  it('is trimmed before its text is measured', () => {
    expect(validatePlanRequest({ title: ` ${'a'.repeat(80)}\n` }).title).toBe('a'.repeat(80));
  });

  it.each([
    ['title', 'missing', undefined],
    ['title', 'blank', ' \n '],
    ['title', '81 code points long', '🌟'.repeat(81)],
    ['destination', '501 code points long', 'a'.repeat(501)],
    ['startDate', 'not a calendar date', '2025-02-29'],
    ['startDate', 'a timestamp', '2025-01-01T00:00:00Z'],
    ['targetDate', 'equal to startDate', '2025-01-01'],
    ['targetDate', 'before startDate', '2024-12-31'],
    ['targetDate', '1,001 days after startDate', '2027-09-29'],
    ['rhythmUnit', 'unknown', 'day'],
    ['rhythmInterval', '0', 0],
    ['rhythmInterval', '5', 5],
    ['rhythmInterval', 'fractional', 1.5],
    ['locale', 'not a language tag', 'Reply in verse'],
    ['installId', 'present', INSTALL_ID],
  ])('is invalid when %s is %s', (field, _, value) => {
    expect(() => validatePlanRequest({ [field]: value })).toThrow(
      expect.objectContaining({ code: 'invalid_request', field }),
    );
  });
});

describe('an invalid HTTP request', () => {
  it('gets 400 with the field named', async () => {
    const server = await startTestServer();

    await server.postPlan({ targetDate: '2024-12-31' }).expect(400, {
      error: {
        code: 'invalid_request',
        message: 'targetDate: Expected a date 1 to 1000 days after startDate',
        field: 'targetDate',
      },
    });
  });

  it.each([
    ['malformed JSON', 'application/json', '{"title":'],
    ['a JSON array', 'application/json', '[]'],
    ['another content type', 'text/plain', JSON.stringify(PLAN_REQUEST)],
    ['an unsupported charset', 'application/json; charset=latin1', JSON.stringify(PLAN_REQUEST)],
  ])('gets 400 for %s', async (_, contentType, body) => {
    const { http } = await startTestServer();

    const response = await http.post('/v1/plan').type(contentType).send(body).expect(400);

    expect(response.body.error).toMatchObject({ code: 'invalid_request', field: 'body' });
  });

  it('gets 404 for an unknown path', async () => {
    const { http } = await startTestServer();

    const response = await http.get('/v1/goals').expect(404);

    expect(response.body.error.code).toBe('not_found');
  });
});

describe('the body size limit', () => {
  async function postPaddedPlan(byteCount: number) {
    const { http } = await startTestServer();
    return http.post('/v1/plan').type('json').send(JSON.stringify(PLAN_REQUEST).padEnd(byteCount));
  }

  it('admits 16 KB', async () => {
    expect((await postPaddedPlan(16_384)).status).toBe(200);
  });

  it('rejects one more byte with 413', async () => {
    const { status, body } = await postPaddedPlan(16_385);

    expect([status, body.error.code]).toEqual([413, 'payload_too_large']);
  });
});
