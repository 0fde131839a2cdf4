import createClient from 'openapi-fetch';

import type { paths } from './schema';

export function createApiClient(apiUrl: string) {
  // A phone's fetch stores cookies by default, and one could link a plan request to an installId.
  return createClient<paths>({ baseUrl: apiUrl, credentials: 'omit' });
}
