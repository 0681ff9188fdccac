import type { Insertable, Updateable } from 'kysely';
import { isTwoFactorRequired } from '../../../access/twoFactorRequirement.js';
import type { Context } from '../../../context.js';
import type { SecondFactors } from '../../../database/schema.generated.js';

export function findSecondFactor({ database }: Context, loginId: string) {
  return database.selectFrom('secondFactors').selectAll().where('loginId', '=', loginId).executeTakeFirst();
}

export async function upsertSecondFactor({ database }: Context, values: Insertable<SecondFactors>) {
  await database
    .insertInto('secondFactors')
    .values(values)
    .onConflict((conflict) => conflict.column('loginId').doUpdateSet(values))
    .execute();
}

export async function updateSecondFactor(
  { database }: Context,
  loginId: string,
  values: Updateable<SecondFactors>,
) {
  await database.updateTable('secondFactors').set(values).where('loginId', '=', loginId).execute();
}

/** Returns undefined when the login had none. */
export function deleteSecondFactor({ database }: Context, loginId: string) {
  return database
    .deleteFrom('secondFactors')
    .where('loginId', '=', loginId)
    .returning('loginId')
    .executeTakeFirst();
}

export async function findPendingSecret({ database }: Context, sessionId: string) {
  const session = await database
    .selectFrom('sessions')
    .select('pendingTwoFactorSecret')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session?.pendingTwoFactorSecret;
}

export async function storePendingSecret({ database }: Context, sessionId: string, secret: string) {
  await database
    .updateTable('sessions')
    .set({ pendingTwoFactorSecret: secret })
    .where('id', '=', sessionId)
    .execute();
}

export async function clearPendingSecrets({ database }: Context, loginId: string) {
  const userIds = database.selectFrom('users').select('id').where('loginId', '=', loginId);
  await database
    .updateTable('sessions')
    .set({ pendingTwoFactorSecret: null })
    .where('userId', 'in', userIds)
    .execute();
}

/** Whether any enabled membership of the login must have a second factor. */
export async function isRequiredOfLogin({ database }: Context, loginId: string) {
  const membership = await database
    .selectFrom('users')
    .select('id')
    .where((user) => user.and({ loginId, active: true }))
    .where(isTwoFactorRequired)
    .executeTakeFirst();
  return membership !== undefined;
}
