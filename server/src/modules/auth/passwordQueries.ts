import type { Insertable } from 'kysely';
import type { Context } from '../../context.js';
import type { PasswordTokens } from '../../database/schema.generated.js';

function selectActiveAccounts({ database }: Context) {
  return database
    .selectFrom('users')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['users.id', 'email', 'displayName', 'passwordHash', 'users.language'])
    .select(['unitId', 'units.name as unitName'])
    .where('users.active', '=', true);
}

export function findActiveAccountByEmail(context: Context, email: string) {
  return selectActiveAccounts(context).where('email', '=', email).executeTakeFirst();
}

/** The account that an unused, unexpired link belongs to. */
export function findActiveAccountByToken(context: Context, tokenHash: string) {
  return selectActiveAccounts(context)
    .innerJoin('passwordTokens', 'passwordTokens.userId', 'users.id')
    .select(['purpose', 'role'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', context.now)
    .executeTakeFirst();
}

export async function insertPasswordToken({ database }: Context, values: Insertable<PasswordTokens>) {
  await database.insertInto('passwordTokens').values(values).execute();
}

export function deletePasswordTokens({ database }: Context, userId: string) {
  return database.deleteFrom('passwordTokens').where('userId', '=', userId).returning('tokenHash').execute();
}

export async function deleteUserSessions({ database }: Context, userId: string, keptSessionId?: string) {
  let query = database.deleteFrom('sessions').where('userId', '=', userId);
  if (keptSessionId) query = query.where('id', '!=', keptSessionId);
  await query.execute();
}

export async function deleteExpiredPasswordTokens({ database, now }: Context) {
  await database.deleteFrom('passwordTokens').where('expiresAt', '<', now).execute();
}
