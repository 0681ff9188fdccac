import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** A person, and the records that stand for the same human in other tables. */
export interface DataSubject {
  personId: string;
  leadIds: string[];
  userIds: string[];
}

/** The leads that became the person, or that have both the person's name and phone. */
export async function findDataSubject(
  { database, unit }: UnitContext,
  personId: string,
): Promise<DataSubject> {
  const leads = await database
    .selectFrom('leads')
    .innerJoin('people', (join) => join.on('people.id', '=', personId))
    .select('leads.id')
    .where('leads.unitId', '=', unit.id)
    .where(
      sql<boolean>`(leads.student_id = people.id or
        (leads.phone = people.phone and to_search_text(leads.name) = people.search_name))`,
    )
    .execute();
  const users = await database.selectFrom('users').select('id').where('personId', '=', personId).execute();
  return { personId, leadIds: leads.map(({ id }) => id), userIds: users.map(({ id }) => id) };
}

/** The guardian's accounts, or null when the guardian has another student and so must be kept. */
export async function findSoleGuardianUserIds(
  { database }: UnitContext,
  guardianId: string,
  personId: string,
) {
  const sibling = await database
    .selectFrom('studentGuardians')
    .select('studentId')
    .where('guardianId', '=', guardianId)
    .where('studentId', '<>', personId)
    .executeTakeFirst();
  if (sibling) return null;
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('guardianId', '=', guardianId)
    .execute();
  return users.map(({ id }) => id);
}

/** The leads that have both the guardian's name and phone, and did not become a student. */
export async function findGuardianLeadIds({ database, unit }: UnitContext, guardianId: string) {
  const leads = await database
    .selectFrom('leads')
    .innerJoin('guardians', 'guardians.phone', 'leads.phone')
    .select('leads.id')
    .where('leads.unitId', '=', unit.id)
    .where('leads.studentId', 'is', null)
    .where('guardians.id', '=', guardianId)
    .where(sql<boolean>`to_search_text(leads.name) = guardians.search_name`)
    .execute();
  return leads.map(({ id }) => id);
}
