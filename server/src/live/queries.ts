import { sql } from 'kysely';
import { needsTwoFactorSetup } from '../access/twoFactorRequirement.js';
import type { Database } from '../database/connection.js';

export function findValidSessions(database: Database, sessionIds: string[]) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where('sessions.id', '=', sql<string>`any(${sessionIds}::uuid[])`)
    .where('users.active', '=', true)
    .where(sql<boolean>`not ${needsTwoFactorSetup}`)
    .execute();
}
