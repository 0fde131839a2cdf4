import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerConfig } from '../config.js';
import { getSecondsUntilUtcMidnight, getUtcToday } from '../dates.js';
import { throwDatabaseUnavailable, type Database } from '../db/database.js';
import { rateLimitCounters } from '../db/schema.js';
import { ApiError } from '../errors.js';
import { computeClientKey } from './client-key.js';

/** Each method counts one request, and rejects with an `ApiError` unless it is admitted. */
export interface RateLimiter {
  consumePlanQuota(clientAddress: string | undefined): Promise<void>;
  consumeDiagnosticsQuota(clientAddress: string | undefined): Promise<void>;
}

/** `consume` rejects with a `RateLimiterRes` above the limit, or with the query's error. */
function throwQuotaError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throwDatabaseUnavailable(rejection);

  const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new ApiError('rate_limited', { retryAfterSeconds });
}

export function createRateLimiter(database: Database, config: ServerConfig): RateLimiter {
  function createQuota(keyPrefix: string, limit: number, windowSeconds: number) {
    return new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimitCounters),
      // Migrations create the table, and the retention job deletes its expired rows.
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points: limit,
      duration: windowSeconds,
    });
  }

  const planClientQuota = createQuota(
    'plan-client',
    config.PLAN_CLIENT_LIMIT_PER_HOUR,
    secondsInHour,
  );
  const planGlobalQuota = createQuota(
    'plan-global',
    config.PLAN_GLOBAL_LIMIT_PER_DAY,
    secondsInDay,
  );
  const diagnosticsClientQuota = createQuota(
    'diagnostics-client',
    config.DIAGNOSTICS_CLIENT_LIMIT_PER_HOUR,
    secondsInHour,
  );

  return {
    async consumePlanQuota(clientAddress) {
      const clientKey = computeClientKey(config.RATE_LIMIT_HMAC_SECRET, clientAddress);
      // Rejected requests are counted too, so in the other order one client could spend the
      // global quota.
      await planClientQuota.consume(clientKey).catch(throwQuotaError);
      await planGlobalQuota
        .consume(getUtcToday(), 1, { customDuration: getSecondsUntilUtcMidnight() })
        .catch(throwQuotaError);
    },

    async consumeDiagnosticsQuota(clientAddress) {
      const clientKey = computeClientKey(config.RATE_LIMIT_HMAC_SECRET, clientAddress);
      await diagnosticsClientQuota.consume(clientKey).catch(throwQuotaError);
    },
  };
}
