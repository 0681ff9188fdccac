import { runInTransaction, type RequestContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { findLoginByEmail } from './loginQueries.js';
import { lockActorLogin } from './loginService.js';
import { findInvitations, findMemberships } from './membershipQueries.js';
import type { MembershipList } from './membershipSchemas.js';
import type { Session } from './schemas.js';
import { copySession } from './sessionService.js';

export async function listMemberships(context: RequestContext): Promise<MembershipList> {
  const { loginId, email } = context.actor;
  const items = await findMemberships(context, loginId);
  const invitations = await findInvitations(context, email);
  const isEmailVerified = (await findLoginByEmail(context, email))?.isEmailVerified === true;
  return {
    items,
    isEmailVerified,
    invitations: isEmailVerified ? invitations : [],
    invitationCount: invitations.length,
  };
}

/** Starts a session of another membership on the caller's device. The caller's session stays valid. */
export function switchMembership(requestContext: RequestContext, userId: string): Promise<Session> {
  return runInTransaction(requestContext, async (context) => {
    const login = await lockActorLogin(context, context.actor);
    const memberships = await findMemberships(context, login.id);
    if (!memberships.some((membership) => membership.userId === userId)) {
      throw new NotFoundError('membership', userId);
    }
    return copySession(context, context.actor.sessionId, userId);
  });
}
