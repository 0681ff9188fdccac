import type { Insertable } from 'kysely';
import type { Context } from '../../context.js';
import type { Sessions } from '../../database/schema.generated.js';

export function insertSession({ database, now }: Context, values: Insertable<Sessions>) {
  return database
    .insertInto('sessions')
    .values({ ...values, signedInAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Inserts a session that has the device, and every other column outside `values`, of `sourceSessionId`. */
export async function insertSessionCopy(
  { database }: Context,
  sourceSessionId: string,
  values: { userId: string; refreshTokenHash: string; expiresAt: Date },
) {
  const source = await database
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sourceSessionId)
    .executeTakeFirstOrThrow();
  return database
    .insertInto('sessions')
    .values({ ...source, ...values, id: undefined, previousRefreshTokenHash: null })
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

export function findSessionByRefreshToken({ database }: Context, tokenHash: string) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.deviceId', 'users.loginId'])
    .where((session) => session.or({ refreshTokenHash: tokenHash, previousRefreshTokenHash: tokenHash }))
    .executeTakeFirst();
}

export function deleteDeviceSessions({ database }: Context, deviceId: string) {
  return database.deleteFrom('sessions').where('deviceId', '=', deviceId).returning('userId').execute();
}

export function deleteUserSessions({ database }: Context, userId: string) {
  return database.deleteFrom('sessions').where('userId', '=', userId).returning('userId').execute();
}

export function deleteLoginSessions({ database }: Context, loginId: string, keptSessionId?: string) {
  const userIds = database.selectFrom('users').select('id').where('loginId', '=', loginId);
  let query = database.deleteFrom('sessions').where('userId', 'in', userIds);
  if (keptSessionId) {
    const keptDeviceIds = database.selectFrom('sessions').select('deviceId').where('id', '=', keptSessionId);
    query = query.where('deviceId', 'not in', keptDeviceIds);
  }
  return query.returning('userId').execute();
}

export async function deleteExpiredSessions({ database, now }: Context) {
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
}
