import { sql } from 'kysely';
import type { Context } from '../../context.js';
import type { Login } from './loginQueries.js';

function selectActiveUsers({ database }: Context) {
  return database
    .selectFrom('users')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select([
      'users.id as userId',
      'users.unitId',
      'units.name as unitName',
      'role',
      'displayName',
      'personId',
    ])
    .where('users.active', '=', true)
    .orderBy('users.createdAt')
    .orderBy('users.id');
}

/** The enabled memberships of a login, oldest first. */
export function findMemberships(context: Context, loginId: string) {
  return selectActiveUsers(context).where('loginId', '=', loginId).execute();
}

/** The unexpired invitations to `email`; with `tokenHash`, only the one that has that link. */
export function findInvitations(context: Context, email: string, tokenHash?: string) {
  const matchesToken = tokenHash === undefined ? sql`true` : sql`token_hash = ${tokenHash}`;
  return selectActiveUsers(context)
    .where('users.email', '=', email)
    .where('loginId', 'is', null)
    .where(
      sql<boolean>`exists (
        select from password_tokens where user_id = users.id and expires_at > ${context.now} and ${matchesToken})`,
    )
    .execute();
}

export type InvitationRow = Awaited<ReturnType<typeof findInvitations>>[number];

/** Turns the invitation `userId` into a membership of `login`. */
export async function attachUserToLogin(
  { database }: Context,
  userId: string,
  login: Pick<Login, 'id' | 'language'>,
) {
  await database
    .updateTable('users')
    .set({
      loginId: login.id,
      language: login.language,
      hasInvitationMailFailed: false,
      isInvitationDeclined: false,
    })
    .where('id', '=', userId)
    .execute();
}

/** Returns undefined when nothing changed, or when the invitation to `email` is no longer open. */
export function updateInvitationMailResult(
  { database }: Context,
  invitation: { id: string; email: string },
  hasInvitationMailFailed: boolean,
) {
  return database
    .updateTable('users')
    .set({ hasInvitationMailFailed })
    .where('id', '=', invitation.id)
    .where('email', '=', invitation.email)
    .where('loginId', 'is', null)
    .where('hasInvitationMailFailed', '!=', hasInvitationMailFailed)
    .returning('id')
    .executeTakeFirst();
}

export function disableMemberships({ database }: Context, loginId: string) {
  return database
    .updateTable('users')
    .set({ active: false, isDisabledByDeparture: false })
    .where('loginId', '=', loginId)
    .returning(['id', 'unitId', 'role', 'displayName', 'personId'])
    .execute();
}
