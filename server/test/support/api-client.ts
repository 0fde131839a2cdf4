import supertest from 'supertest';

import { INSTALL_ID, PLAN_REQUEST } from './fixtures.js';

/** `postPlan` and `postDiagnostics` send a valid body with `overrides` applied. */
export function createApiClient(port: number) {
  const http = supertest(`http://127.0.0.1:${port}`);
  return {
    http,
    postPlan: (overrides = {}) => http.post('/v1/plan').send({ ...PLAN_REQUEST, ...overrides }),
    postDiagnostics: (overrides = {}) =>
      http.post('/v1/diagnostics').send({ installId: INSTALL_ID, ...overrides }),
  };
}
