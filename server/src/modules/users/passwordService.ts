import { hash } from '@node-rs/argon2';
import type { RequestContext } from '../../context.js';
import { findStoredResponse, runIdempotently, type IdempotencyKey } from '../../http/idempotency.js';
import {
  lockActorLogin,
  revokeLoginAccess,
  updateLogin,
  verifyCurrentPassword,
  type ChangePasswordInput,
} from '../auth/index.js';

/** Keeps the sessions of the caller's device and ends the login's others. */
export async function changePassword(
  context: RequestContext,
  input: ChangePasswordInput,
  requestKey: IdempotencyKey | undefined,
): Promise<void> {
  const { loginId, sessionId } = context.actor;
  // A fast hash of passwords must not be stored, so a repeat is recognized by its new password instead.
  const idempotencyKey = requestKey && { ...requestKey, requestHash: '' };
  if (idempotencyKey && (await findStoredResponse(context, idempotencyKey))) {
    return verifyCurrentPassword(context, input.password);
  }
  await verifyCurrentPassword(context, input.currentPassword);

  const passwordHash = await hash(input.password);
  await runIdempotently(context, idempotencyKey, async (transaction) => {
    await lockActorLogin(transaction, context.actor);
    await updateLogin(transaction, loginId, { passwordHash });
    await revokeLoginAccess(transaction, loginId, sessionId);
    return null;
  });
}
