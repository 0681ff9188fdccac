import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { GuardianRelationship } from '../../database/schema.generated.js';
import { guardianAccountExpression, selectGuardians } from './guardianQueries.js';

export interface GuardianLink {
  studentId: string;
  guardianId: string;
  relationship: GuardianRelationship | null;
  pays: boolean;
}

const linkColumns = [
  'relationship',
  'pays',
  sql<boolean>`people.guardian_id is not distinct from student_guardians.guardian_id`.as('isDefaultPayer'),
] as const;

/** The default payer comes first, then the others who pay. */
export function findStudentGuardians(context: UnitContext, studentId: string) {
  return selectGuardians(context)
    .innerJoin('studentGuardians', 'studentGuardians.guardianId', 'guardians.id')
    .innerJoin('people', 'people.id', 'studentGuardians.studentId')
    .select([...linkColumns, guardianAccountExpression.as('account')])
    .where('studentId', '=', studentId)
    .orderBy('isDefaultPayer', 'desc')
    .orderBy('pays', 'desc')
    .orderBy('guardians.searchName')
    .execute();
}

function selectChildren({ database, unit }: UnitContext) {
  return database
    .selectFrom('people')
    .select(['people.id', 'people.fullName', sql<boolean>`people.archived_at is not null`.as('isArchived')])
    .select(
      sql<string[]>`array(
        select name from enrolments join classes on classes.id = class_id and not classes.is_private
        where enrolments.student_id = people.id and enrolments.status = 'active' order by name)`.as(
        'classNames',
      ),
    )
    .where('people.unitId', '=', unit.id)
    .orderBy('isArchived')
    .orderBy('people.searchName');
}

export function findGuardianStudents(context: UnitContext, guardianId: string) {
  return selectChildren(context)
    .innerJoin('studentGuardians', 'studentGuardians.studentId', 'people.id')
    .select(linkColumns)
    .where('studentGuardians.guardianId', '=', guardianId)
    .execute();
}

export function findSiblings(context: UnitContext, studentId: string) {
  return selectChildren(context)
    .where(
      sql<boolean>`people.id in (
        select sibling.student_id from student_guardians as own join student_guardians as sibling using (guardian_id)
        where own.student_id = ${studentId} and sibling.student_id <> own.student_id)`,
    )
    .execute();
}

export async function upsertGuardianLink({ database, unit }: UnitContext, link: GuardianLink) {
  const { relationship, pays } = link;
  await database
    .insertInto('studentGuardians')
    .values({ ...link, unitId: unit.id })
    .onConflict((conflict) =>
      conflict.columns(['studentId', 'guardianId']).doUpdateSet({ relationship, pays }),
    )
    .execute();
}

export async function deleteGuardianLink(
  { database, unit }: UnitContext,
  studentId: string,
  guardianId: string,
) {
  await database
    .deleteFrom('studentGuardians')
    .where('unitId', '=', unit.id)
    .where('studentId', '=', studentId)
    .where('guardianId', '=', guardianId)
    .execute();
}

/** Marks and returns the unreviewed students with a guardian who reached `age` in the last `dayCount` days. */
export function markNewAdults({ database, unit, today }: UnitContext, age: number, dayCount: number) {
  const latestBirthDate = sql`(${today}::date - make_interval(years => ${age}))::date`;
  return database
    .updateTable('people')
    .set({ adultReviewOn: today })
    .where('unitId', '=', unit.id)
    .where('adultReviewOn', 'is', null)
    .where(sql<boolean>`birth_date between ${latestBirthDate} - ${dayCount}::int and ${latestBirthDate}`)
    .where('archivedAt', 'is', null)
    .where(sql<boolean>`exists (select from student_guardians where student_id = people.id)`)
    .returning(['id', 'fullName'])
    .execute();
}
