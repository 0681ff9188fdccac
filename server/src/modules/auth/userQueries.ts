import type { Insertable, Updateable } from 'kysely';
import type { Context } from '../../context.js';
import type { Users } from '../../database/schema.generated.js';

/** Returns undefined when the person or the guardian has an account, or the email has this staff role in the unit. */
export function insertUser({ database, now }: Context, values: Insertable<Users>) {
  return database
    .insertInto('users')
    .values({ ...values, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateUserRow({ database }: Context, id: string, values: Updateable<Users>) {
  await database
    .updateTable('users')
    .set({ ...values, id })
    .where('id', '=', id)
    .execute();
}

export async function updateDisplayName(
  { database }: Context,
  holder: { personId: string } | { guardianId: string },
  displayName: string,
) {
  await database
    .updateTable('users')
    .set({ displayName })
    .where((user) => user.and(holder))
    .execute();
}
