import type { PlanRequest } from '../../src/plan/schemas.js';

/** Spans 89 days. */
export const PLAN_REQUEST: PlanRequest = {
  title: 'Write a short story',
  destination: 'A finished story, submitted to a magazine',
  startDate: '2025-01-01',
  targetDate: '2025-03-31',
  rhythmUnit: 'week',
  rhythmInterval: 2,
  locale: 'en-US',
};

export const INSTALL_ID = '0b8f6a52-7c1e-4d3a-9f64-2a5c8e1d7b90';

export const HMAC_SECRET = 'a-test-secret-of-at-least-32-characters';
