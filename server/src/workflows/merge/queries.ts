import { sql, type Selectable, type Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { Leads, People } from '../../database/schema.generated.js';
import type { MergePair } from './referenceQueries.js';

export type PersonRow = Selectable<People>;

export function getPersonRow({ database }: UnitContext, id: string): Promise<PersonRow> {
  return database.selectFrom('people').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** The account to keep is first: one that can sign in, then one that is enabled, then the kept person's. */
export function findAccounts({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  return database
    .selectFrom('users')
    .select(['id', 'role', 'email'])
    .where('personId', 'in', [keptId, duplicateId])
    .orderBy('active', 'desc')
    .orderBy(sql`login_id is null`)
    .orderBy(sql`person_id = ${duplicateId}`)
    .execute();
}

/** A trigger deletes the login too, unless it has another membership. */
export async function deleteUserRow({ database }: UnitContext, id: string) {
  await database.deleteFrom('users').where('id', '=', id).execute();
}

/** The update comes first, because deleting a person deletes a photo that nobody else has. */
export async function combinePersonRows(
  { database }: UnitContext,
  { keptId, duplicateId }: MergePair,
  values: Updateable<People>,
) {
  await database.updateTable('people').set(values).where('id', '=', keptId).execute();
  await database.deleteFrom('people').where('id', '=', duplicateId).execute();
}

export async function combineLeadRows(
  { database }: UnitContext,
  { keptId, duplicateId }: MergePair,
  values: Updateable<Leads>,
) {
  await database.deleteFrom('leads').where('id', '=', duplicateId).execute();
  await database.updateTable('leads').set(values).where('id', '=', keptId).execute();
}

/** A teacher whose class passed to their other record was not replaced. */
export async function deleteOwnReplacements({ database }: UnitContext, teacherId: string) {
  await sql`
    delete from replaced_teachers using lessons, classes
    where replaced_teachers.teacher_id = ${teacherId} and lessons.id = lesson_id
      and classes.id = lessons.class_id and classes.teacher_id = ${teacherId}`.execute(database);
}

export async function sumUnpaidAmount({ database }: UnitContext, studentId: string): Promise<string> {
  const { unpaidAmount } = await database
    .selectFrom('installments')
    .select(sql<string>`coalesce(sum(amount - paid_amount), 0)`.as('unpaidAmount'))
    .where('studentId', '=', studentId)
    .where('outstanding', '=', true)
    .executeTakeFirstOrThrow();
  return unpaidAmount;
}
