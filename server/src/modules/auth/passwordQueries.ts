import { sql, type Insertable } from 'kysely';
import type { Context } from '../../context.js';
import type { PasswordTokens } from '../../database/schema.generated.js';
import type { Language } from '../../values/language.js';

/** The users that a link can belong to. A disabled membership counts while its login is in use or invited elsewhere. */
function selectActiveAccounts({ database }: Context) {
  return database
    .selectFrom('users')
    .innerJoin('units', 'units.id', 'users.unitId')
    .leftJoin('logins', 'logins.email', 'users.email')
    .select(['users.id', 'users.loginId', 'users.email', 'displayName', 'role'])
    .select(['unitId', 'units.name as unitName', 'isInvitationDeclined'])
    .select(sql<Language>`coalesce(logins.language, users.language)`.as('language'))
    .select(sql<boolean>`users.login_id is null and logins.id is not null`.as('invitesExistingLogin'))
    .where(
      sql<boolean>`(users.active or users.login_id is not null and exists (
        select from users as other_users where other_users.email = users.email and other_users.active))`,
    );
}

/** The invitation `userId` to `email`; without `userId`, the user that a link to `email` belongs to. */
export function findActiveAccountByEmail(context: Context, email: string, userId?: string) {
  const query = selectActiveAccounts(context)
    .where('users.email', '=', email)
    .orderBy(sql`users.login_id is null`)
    .orderBy('users.active', 'desc')
    .orderBy('users.createdAt')
    .orderBy('users.id');
  return (userId ? query.where('users.id', '=', userId) : query).executeTakeFirst();
}

export type LinkAccount = NonNullable<Awaited<ReturnType<typeof findActiveAccountByEmail>>>;

/** The account that an unused, unexpired link belongs to. */
export function findActiveAccountByToken(context: Context, tokenHash: string) {
  return selectActiveAccounts(context)
    .innerJoin('passwordTokens', 'passwordTokens.userId', 'users.id')
    .select(['purpose', 'isMailed'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', context.now)
    .executeTakeFirst();
}

export async function insertPasswordToken({ database }: Context, values: Insertable<PasswordTokens>) {
  await database.insertInto('passwordTokens').values(values).execute();
}

export async function deletePasswordTokens({ database }: Context, userId: string) {
  await database.deleteFrom('passwordTokens').where('userId', '=', userId).execute();
}

/** Ends the login's password links and the link of a pending email change. */
export async function deleteLoginTokens({ database }: Context, loginId: string) {
  const userIds = database.selectFrom('users').select('id').where('loginId', '=', loginId);
  await database.deleteFrom('passwordTokens').where('userId', 'in', userIds).execute();
  await database.deleteFrom('emailChanges').where('loginId', '=', loginId).execute();
}

export async function deleteExpiredPasswordTokens({ database, now }: Context) {
  await database.deleteFrom('passwordTokens').where('expiresAt', '<', now).execute();
}
