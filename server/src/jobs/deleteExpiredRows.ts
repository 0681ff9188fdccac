import { subDays } from 'date-fns';
import type { Context } from '../context.js';

// An attendance batch can wait on an offline phone, with its key, for weeks.
const IDEMPOTENCY_KEY_RETENTION_DAYS = 30;

export async function deleteExpiredRows({ database, now }: Context): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await database.deleteFrom('passwordTokens').where('expiresAt', '<', now).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS))
    .execute();
}
