import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { PayerKind } from '../../../database/schema.generated.js';
import { classRoomName } from '../../classes/index.js';
import { agreedTermsColumns, enrolmentPayerId } from '../../enrolments/index.js';

interface MergePayer {
  id: string;
  kind: PayerKind;
  name: string;
  taxId: string | null;
  phone: string | null;
  email: string | null;
}

export function getUnitProfile({ database, unit }: UnitContext) {
  return database
    .selectFrom('units')
    .select(['name', 'legalName', 'taxId', 'address', 'phone'])
    .where('id', '=', unit.id)
    .executeTakeFirstOrThrow();
}

export function findMergeStudents({ database, unit }: UnitContext, studentIds: string[]) {
  return database
    .selectFrom('people')
    .leftJoin('guardians', 'guardians.id', 'people.guardianId')
    .selectAll('people')
    .select(['guardians.fullName as guardianName', selectPayer(sql`people.payer_id`).as('payer')])
    .where('people.unitId', '=', unit.id)
    .where('people.kind', '=', 'student')
    .where('people.id', 'in', studentIds)
    .execute();
}

/** The contact of the payer with `payerId`, or NULL. */
function selectPayer(payerId: RawBuilder<unknown>) {
  return sql<MergePayer | null>`(
    select json_build_object('id', id, 'kind', kind, 'name', name, 'taxId', tax_id, 'phone', phone, 'email', email)
    from payer_profiles where id = ${payerId})`;
}

function selectMergeEnrolments({ database, unit }: UnitContext) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .innerJoin('settings', 'settings.unitId', 'enrolments.unitId')
    .select([
      'enrolments.id',
      'enrolments.studentId',
      'enrolments.classId',
      'enrolments.startDate',
      'enrolments.endDate',
      ...agreedTermsColumns,
      'enrolments.priceDifference',
      'settings.defaultDueDay',
      'classes.name as className',
      'classes.level',
      classRoomName.as('room'),
      'classes.startDate as classStartDate',
      'classes.endDate as classEndDate',
      'teachers.fullName as teacherName',
      sql<{ weekday: number; start: string }[]>`classes.slots`.as('slots'),
      selectPayer(enrolmentPayerId).as('payer'),
    ])
    .where('enrolments.unitId', '=', unit.id);
}

export function findMergeEnrolments(context: UnitContext, enrolmentIds: string[]) {
  return selectMergeEnrolments(context).where('enrolments.id', 'in', enrolmentIds).execute();
}

export function findActiveMergeEnrolments(context: UnitContext, studentId: string) {
  return selectMergeEnrolments(context)
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.status', '=', 'active')
    .orderBy('classes.name')
    .execute();
}

export type UnitProfile = Awaited<ReturnType<typeof getUnitProfile>>;
export type MergeStudent = Awaited<ReturnType<typeof findMergeStudents>>[number];
export type MergeEnrolment = Awaited<ReturnType<typeof findMergeEnrolments>>[number];
