import type { ActiveUnit, Actor, Context } from '../../context.js';

export interface Principal {
  actor: Actor;
  unit: ActiveUnit;
}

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

/** The user and unit behind a session, unless the session has ended or the account is disabled. */
export async function findPrincipal(
  { database }: Context,
  sessionId: string,
): Promise<Principal | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['userId', 'role', 'unitId', 'personId', 'guardianId', 'email', 'displayName', 'users.language'])
    .select(['name', 'parentUnitId', 'currency', 'timeZone', 'countryCode', 'units.language as unitLanguage'])
    .where('sessions.id', '=', sessionId)
    .where('users.active', '=', true)
    .executeTakeFirst();
  if (!row) return undefined;
  const { name, parentUnitId, currency, timeZone, countryCode, unitLanguage, ...user } = row;
  return {
    actor: { ...user, sessionId },
    unit: { id: user.unitId, name, parentUnitId, currency, timeZone, countryCode, language: unitLanguage },
  };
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
