import type { Actor, Context } from '../context.js';
import type { ActiveUnit } from '../database/activeUnit.js';
import { UnauthenticatedError } from '../errors/httpErrors.js';
import { verifyAccessToken } from './tokens.js';
import { needsTwoFactorSetup } from './twoFactorRequirement.js';

export interface Principal {
  actor: Actor;
  unit: ActiveUnit;
}

/** The user and unit behind a session, unless the session has ended or the account is disabled. */
async function findPrincipal({ database }: Context, sessionId: string): Promise<Principal | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['userId', 'role', 'unitId', 'personId', 'guardianId', 'email', 'displayName', 'users.language'])
    .select(['name', 'parentUnitId', 'currency', 'timeZone', 'countryCode', 'units.language as unitLanguage'])
    .select(['loginId', needsTwoFactorSetup.as('needsTwoFactorSetup')])
    .where('sessions.id', '=', sessionId)
    .where('users.active', '=', true)
    .executeTakeFirst();
  if (!row?.loginId) return undefined;
  const { name, parentUnitId, currency, timeZone, countryCode, unitLanguage, ...user } = row;
  return {
    actor: { ...user, loginId: row.loginId, sessionId },
    unit: { id: user.unitId, name, parentUnitId, currency, timeZone, countryCode, language: unitLanguage },
  };
}

export async function getPrincipal(context: Context, sessionId: string): Promise<Principal> {
  const principal = await findPrincipal(context, sessionId);
  if (!principal) throw new UnauthenticatedError('the session has ended');
  return principal;
}

/** Throws 401 when the session has ended since the request was authenticated. */
export async function assertSessionActive(context: Context, sessionId: string): Promise<void> {
  await getPrincipal(context, sessionId);
}

export async function authenticateAccessToken(context: Context, accessToken: string): Promise<Principal> {
  return getPrincipal(context, verifyAccessToken(context, accessToken));
}
