import { sql } from 'kysely';
import type { RequestContext } from '../../../context.js';

/** The devices with an unexpired session of the caller's login: the caller's own, then the most recently active. */
export function findDevices({ database, actor, now }: RequestContext) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['deviceId as id', 'deviceName as name', 'signedInAt'])
    .select(sql<Date>`max(expires_at)`.as('latestExpiry'))
    .select(sql<boolean>`bool_or(sessions.id = ${actor.sessionId})`.as('isCurrent'))
    .where('loginId', '=', actor.loginId)
    .where('expiresAt', '>', now)
    .groupBy(['deviceId', 'deviceName', 'signedInAt'])
    .orderBy('isCurrent', 'desc')
    .orderBy('latestExpiry', 'desc')
    .orderBy('deviceId')
    .execute();
}
