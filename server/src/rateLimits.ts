import { createHash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database/connection.js';
import { RateLimitedError } from './errors/httpErrors.js';

// A whole school can share one address, so the strict limit is per account and address.
const policies = {
  /** `/auth` POSTs, per client address. */
  auth: { points: 600, duration: 60 },
  /** Password attempts, per email and client address. */
  password: { points: 10, duration: 15 * 60 },
  /** Two-factor codes, per login from any address. Only a caller who knows the password can use them up. */
  secondFactor: { points: 5, duration: 15 * 60 },
  /** Changes of one's own email, per login. */
  emailChange: { points: 5, duration: 60 * 60 },
  /** Reset emails, per email. */
  resetEmail: { points: 5, duration: 60 * 60 },
  /** Requests for a public page, per client address. */
  page: { points: 300, duration: 60 },
  /** Accepted submissions of the enrolment page, per unit and client address. */
  enrolmentRequest: { points: 10, duration: 60 * 60 },
  /** Per user. */
  upload: { points: 60, duration: 60 },
  /** Per user. */
  export: { points: 120, duration: 60 },
};

type PolicyName = keyof typeof policies;

export interface RateLimits {
  /** Counts one use of `key`, and throws 429 past the policy's limit. */
  consume(policyName: PolicyName, key: string): Promise<void>;
  reset(policyName: PolicyName, key: string): Promise<void>;
}

export function createRateLimits(pool: pg.Pool): RateLimits {
  const createLimiter = (policyName: PolicyName): RateLimiterPostgres =>
    new RateLimiterPostgres({
      ...policies[policyName],
      storeClient: pool,
      storeType: 'pool',
      keyPrefix: policyName,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  const hashKey = (key: string): string => createHash('sha256').update(key).digest('base64');

  return {
    async consume(policyName, key) {
      try {
        await createLimiter(policyName).consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitedError(Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
    async reset(policyName, key) {
      await createLimiter(policyName).delete(hashKey(key));
    },
  };
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}
