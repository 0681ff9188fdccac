import { hash } from '@node-rs/argon2';
import { getManagingPermission } from '../../access/accountRoles.js';
import { assertSessionActive } from '../../access/authentication.js';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type RequestContext } from '../../context.js';
import { findStoredResponse, runIdempotently, type IdempotencyKey } from '../../http/idempotency.js';
import { publishEvents } from '../../live/events.js';
import {
  consumePasswordLink,
  getLoginRateLimitKey,
  getPasswordLinkAccount,
  revokeAccess,
  verifyCurrentPassword,
  type ChangePasswordInput,
  type SetPasswordInput,
} from '../auth/index.js';
import { updatePasswordHash } from './queries.js';

export async function setPassword(
  context: Context,
  { token, password }: SetPasswordInput,
  clientAddress: string,
): Promise<void> {
  const account = await getPasswordLinkAccount(context, token);
  const passwordHash = await hash(password);
  await runInTransaction(await createUnitContext(context, account.unitId), async (transaction) => {
    await updatePasswordHash(transaction, account.id, passwordHash);
    await consumePasswordLink(transaction, account.id, token);
    // Those who manage the account see the invitation accepted.
    const permission = getManagingPermission(account.role);
    await publishEvents(transaction, [
      { type: 'account', unitId: account.unitId, userId: account.id, permission },
    ]);
  });
  // The wrong guesses that led to this reset must not block the new password.
  await context.rateLimits.reset('password', getLoginRateLimitKey(clientAddress, account.email));
}

/** Keeps the caller's session and ends the others. */
export async function changePassword(
  context: RequestContext,
  input: ChangePasswordInput,
  requestKey: IdempotencyKey | undefined,
): Promise<void> {
  const { userId, sessionId } = context.actor;
  // A fast hash of passwords must not be stored, so a repeat is recognized by its new password instead.
  const idempotencyKey = requestKey && { ...requestKey, requestHash: '' };
  if (idempotencyKey && (await findStoredResponse(context, idempotencyKey))) {
    return verifyCurrentPassword(context, input.password);
  }
  await verifyCurrentPassword(context, input.currentPassword);

  const passwordHash = await hash(input.password);
  await runIdempotently(context, idempotencyKey, async (transaction) => {
    await assertSessionActive(transaction, sessionId);
    await updatePasswordHash(transaction, userId, passwordHash);
    await revokeAccess(transaction, userId, sessionId);
    return null;
  });
}
