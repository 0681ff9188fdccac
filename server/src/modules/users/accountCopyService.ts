import type { RequestContext } from '../../context.js';
import { deleteLoginTokens, insertUser, lockLogin } from '../auth/index.js';
import { resendInvitation } from './invitationService.js';
import { findActiveHolderAccount } from './queries.js';

type Holder = { personId: string } | { guardianId: string };

/**
 * Gives `holder`, a new record of the context's unit, the login of `sourceHolder` in another unit. Staff may know the
 * password of an unverified login, so it gets an invitation, as does an account that has no login yet.
 */
export async function copyAccount(
  context: RequestContext,
  sourceHolder: Holder,
  holder: Holder,
): Promise<void> {
  const account = await findActiveHolderAccount(context, sourceHolder);
  if (!account) return;
  const login = account.loginId ? await lockLogin(context, account.loginId) : undefined;
  const loginId = login?.isEmailVerified ? login.id : null;
  const { role, displayName } = account;
  const { email, language } = login ?? account;
  const user = await insertUser(context, {
    ...holder,
    unitId: context.unit.id,
    loginId,
    role,
    displayName,
    email,
    language,
  });
  // A reset link that the other unit's staff created must not open the new membership.
  if (loginId) await deleteLoginTokens(context, loginId);
  else if (user) await resendInvitation(context, user.id, {});
}
