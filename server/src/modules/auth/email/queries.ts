import { sql, type Insertable } from 'kysely';
import type { Context } from '../../../context.js';
import type { EmailChanges } from '../../../database/schema.generated.js';

export function insertEmailChange({ database }: Context, values: Insertable<EmailChanges>) {
  return database.insertInto('emailChanges').values(values).returning('id').executeTakeFirstOrThrow();
}

/** A change lapses when its requester is disabled, its membership leaves the login, or another login takes its email. */
function selectOpenEmailChanges({ database, now }: Context) {
  return database
    .selectFrom('emailChanges')
    .innerJoin('users', 'users.id', 'emailChanges.userId')
    .innerJoin('users as requesters', 'requesters.id', 'emailChanges.requestedBy')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['emailChanges.loginId', 'emailChanges.email', 'userId', 'requestingSessionId'])
    .select(['users.email as previousEmail', 'users.language', 'users.displayName', 'users.role'])
    .select(['users.personId', 'users.unitId', 'units.name as unitName'])
    .whereRef('users.loginId', '=', 'emailChanges.loginId')
    .where('requesters.active', '=', true)
    .where(sql<boolean>`not exists (select from logins where logins.email = email_changes.email)`)
    .where('expiresAt', '>', now);
}

export function findEmailChange(context: Context, id: string) {
  return selectOpenEmailChanges(context).where('emailChanges.id', '=', id).executeTakeFirst();
}

export type EmailChange = NonNullable<Awaited<ReturnType<typeof findEmailChange>>>;

export function findEmailChangeByToken(context: Context, tokenHash: string) {
  return selectOpenEmailChanges(context).where('tokenHash', '=', tokenHash).executeTakeFirst();
}

export async function storeEmailChangeToken({ database }: Context, id: string, tokenHash: string) {
  await database.updateTable('emailChanges').set({ tokenHash }).where('id', '=', id).execute();
}

export async function deleteEmailChange({ database }: Context, loginId: string) {
  await database.deleteFrom('emailChanges').where('loginId', '=', loginId).execute();
}

export async function deleteExpiredEmailChanges({ database, now }: Context) {
  await database.deleteFrom('emailChanges').where('expiresAt', '<', now).execute();
}
