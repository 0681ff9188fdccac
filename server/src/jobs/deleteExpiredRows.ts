import { subDays } from 'date-fns';
import type { Context } from '../context.js';

// An attendance batch can wait on an offline phone, with its key, for weeks.
const IDEMPOTENCY_KEY_RETENTION_DAYS = 30;
const IMPORT_RETENTION_DAYS = 1;
// WhatsApp repeats a delivery for up to seven days.
const INBOUND_MESSAGE_ID_RETENTION_DAYS = 30;

export async function deleteExpiredRows({ database, now }: Context): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await database.deleteFrom('passwordTokens').where('expiresAt', '<', now).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
  await database.deleteFrom('imports').where('createdAt', '<', subDays(now, IMPORT_RETENTION_DAYS)).execute();
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS))
    .execute();
  await database
    .deleteFrom('inboundMessages')
    .where('receivedAt', '<', subDays(now, INBOUND_MESSAGE_ID_RETENTION_DAYS))
    .execute();
}
