import { describe, expect, it } from 'vitest';

import { parseConfig, productionConfigSchema } from '../src/config.js';
import { HMAC_SECRET } from './support/fixtures.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/starwend',
  LLM_BASE_URL: 'http://localhost:8080/v1',
  LLM_MODEL: 'test-model',
  RATE_LIMIT_HMAC_SECRET: HMAC_SECRET,
};

function parseProductionConfig(overrides = {}) {
  return parseConfig(productionConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

describe('parseConfig', () => {
  it('applies the defaults', () => {
    expect(parseProductionConfig()).toEqual({
      ...REQUIRED_VARIABLES,
      PORT: 3000,
      TRUST_PROXY: 0,
      PLAN_CLIENT_LIMIT_PER_HOUR: 20,
      PLAN_GLOBAL_LIMIT_PER_DAY: 2000,
      DIAGNOSTICS_CLIENT_LIMIT_PER_HOUR: 60,
    });
  });

  it('treats a blank variable as unset', () => {
    expect(parseProductionConfig({ PORT: ' ' }).PORT).toBe(3000);
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
    expect(() => parseProductionConfig({ [name]: '' })).toThrow(`${name} is required`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:password@localhost', 'must be a postgres:// URL'],
    ['DATABASE_URL', 'postgres://user:pass/word@localhost', 'must be a postgres:// URL'],
    ['LLM_BASE_URL', 'localhost:8080', 'must be an http:// or https:// URL'],
    ['RATE_LIMIT_HMAC_SECRET', 'short', 'must have at least 32 characters'],
    ['PORT', '65536', 'must be an integer from 0 to 65535'],
    ['TRUST_PROXY', 'true', 'must be an integer from 0 to 10'],
    ['PLAN_CLIENT_LIMIT_PER_HOUR', '0', 'must be an integer from 1 to 1000000000'],
    ['PLAN_GLOBAL_LIMIT_PER_DAY', '1.5', 'must be an integer from 1 to 1000000000'],
  ])('rejects %s=%s without quoting the value', (name, value, expectedMessage) => {
    expect(() => parseProductionConfig({ [name]: value })).toThrow(
      new Error(`Invalid configuration: ${name} ${expectedMessage}`),
    );
  });
});
