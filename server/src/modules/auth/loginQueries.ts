import type { Insertable, Updateable } from 'kysely';
import type { Context } from '../../context.js';
import type { Logins } from '../../database/schema.generated.js';

function selectLogins({ database }: Context) {
  return database.selectFrom('logins').select(['id', 'email', 'passwordHash', 'language', 'isEmailVerified']);
}

export function findLoginByEmail(context: Context, email: string) {
  return selectLogins(context).where('email', '=', email).executeTakeFirst();
}

/** A login spans units, so its credentials, sessions and memberships change under this lock. Take it after the unit's. */
export function lockLogin(context: Context, loginId: string) {
  return selectLogins(context).where('id', '=', loginId).forUpdate().executeTakeFirst();
}

export type Login = NonNullable<Awaited<ReturnType<typeof lockLogin>>>;

/** Returns undefined when the email already has a login. */
export function insertLogin({ database, now }: Context, values: Insertable<Logins>) {
  return database
    .insertInto('logins')
    .values({ ...values, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'email', 'language'])
    .executeTakeFirst();
}

export async function updateLogin({ database }: Context, loginId: string, values: Updateable<Logins>) {
  await database.updateTable('logins').set(values).where('id', '=', loginId).execute();
}
