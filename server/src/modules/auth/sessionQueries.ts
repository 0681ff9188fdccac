import type { Context } from '../../context.js';

export function findCredentials({ database }: Context, email: string) {
  return database
    .selectFrom('users')
    .select(['id', 'passwordHash', 'active'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Finds no row when the password has changed. Otherwise a change waits for the context's transaction. */
export function lockCredentials({ database }: Context, userId: string, passwordHash: string | null) {
  return database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirst();
}

export function insertSession(
  { database }: Context,
  userId: string,
  refreshTokenHash: string,
  expiresAt: Date,
) {
  return database
    .insertInto('sessions')
    .values({ userId, refreshTokenHash, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function rotateRefreshToken(
  context: Context,
  presentedHash: string,
  nextHash: string,
  expiresAt: Date,
) {
  return context.database
    .updateTable('sessions')
    .set({ refreshTokenHash: nextHash, previousRefreshTokenHash: presentedHash, expiresAt })
    .where((session) =>
      session.or({ refreshTokenHash: presentedHash, previousRefreshTokenHash: presentedHash }),
    )
    .where('expiresAt', '>', context.now)
    .returning('id')
    .executeTakeFirst();
}

export function deleteSession({ database }: Context, tokenHash: string) {
  return database
    .deleteFrom('sessions')
    .where((session) => session.or({ refreshTokenHash: tokenHash, previousRefreshTokenHash: tokenHash }))
    .returning('userId')
    .executeTakeFirst();
}

export async function deleteExpiredSessions({ database, now }: Context) {
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
}
