import { assertSessionActive } from '../../access/authentication.js';
import { runInTransaction, type RequestContext } from '../../context.js';
import { ConflictError, ForbiddenError } from '../../errors/httpErrors.js';
import { replacePasswordLink, revokeAccess, verifyCurrentPassword } from '../auth/index.js';
import type { ChangeEmailInput, ResetLink, User } from './schemas.js';
import { getUser, recordUserActivity, setUserEmail } from './service.js';

/** Whoever holds an account's reset link or chooses its email can sign in to it. */
function assertLowerRank({ actor }: RequestContext, user: User): void {
  if (!user.isLowerRank) {
    throw new ForbiddenError(`role ${actor.role} cannot restore access to an account of role ${user.role}`);
  }
}

/** A link for staff to hand over when the user cannot get one by email. It ends the user's earlier links. */
export function createResetLink(requestContext: RequestContext, id: string): Promise<ResetLink> {
  return runInTransaction(requestContext, async (context) => {
    const user = await getUser(context, id);
    assertLowerRank(context, user);
    if (!user.active) throw new ConflictError('account_disabled', `user ${id} is disabled`);
    await recordUserActivity(context, 'user_reset_link_created', user);
    return { url: await replacePasswordLink(context, id, 'reset') };
  });
}

/** Ends the links and sessions of the account, except the caller's session. */
export async function changeEmail(
  context: RequestContext,
  id: string,
  input: ChangeEmailInput,
): Promise<void> {
  const isOwnAccount = (await getUser(context, id)).id === context.actor.userId;
  if (isOwnAccount) await verifyCurrentPassword(context, input.currentPassword);

  await runInTransaction(context, async (transaction) => {
    await assertSessionActive(transaction, context.actor.sessionId);
    const user = await getUser(transaction, id);
    if (!isOwnAccount) assertLowerRank(transaction, user);
    if (input.email === user.email) return;
    await setUserEmail(transaction, id, input.email);
    await revokeAccess(transaction, id, context.actor.sessionId);
    await recordUserActivity(transaction, 'user_email_changed', user);
  });
}
