import { describe, expect, it } from 'vitest';

import committedDocument from '../openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../scripts/openapi-document.js';

describe('openapi.json', () => {
  it('matches the schemas', () => {
    expect(committedDocument, 'Run `npm run generate:openapi`').toEqual(buildOpenApiDocument());
  });
});
