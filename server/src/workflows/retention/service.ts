import type { Context } from '../../context.js';
import { deleteExpiredIdempotencyKeys } from '../../http/idempotency.js';
import {
  deleteExpiredEmailChanges,
  deleteExpiredPasswordTokens,
  deleteExpiredSessions,
} from '../../modules/auth/index.js';
import { deleteExpiredPrivateLinks } from '../../modules/links/index.js';
import { deleteExpiredInboundMessages } from '../../modules/messaging/index.js';
import { deleteExpiredNotifications } from '../../modules/notifications/index.js';
import { deleteExpiredRateLimits } from '../../rateLimits.js';
import { deleteExpiredDataExports } from '../dataExport/index.js';
import { deleteExpiredImports } from '../imports/index.js';

export async function deleteExpiredRows(context: Context): Promise<void> {
  await deleteExpiredSessions(context);
  await deleteExpiredPasswordTokens(context);
  await deleteExpiredEmailChanges(context);
  await deleteExpiredPrivateLinks(context);
  await deleteExpiredRateLimits(context.database, context.now);
  await deleteExpiredNotifications(context);
  await deleteExpiredImports(context);
  await deleteExpiredDataExports(context);
  await deleteExpiredIdempotencyKeys(context);
  await deleteExpiredInboundMessages(context);
}
