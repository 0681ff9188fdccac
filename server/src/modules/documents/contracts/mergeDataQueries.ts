import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';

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
    .select([
      'guardians.fullName as guardianName',
      'guardians.docId as guardianDocId',
      'guardians.phone as guardianPhone',
      'guardians.email as guardianEmail',
    ])
    .where('people.unitId', '=', unit.id)
    .where('people.kind', '=', 'student')
    .where('people.id', 'in', studentIds)
    .execute();
}

// An invoice made by hand names no enrolment. It belongs to the student's only active one, if issued after it.
const isEnrolmentInvoice = sql`(
  invoices.enrolment_id = enrolments.id or (
    invoices.enrolment_id is null and invoices.renegotiated_from_invoice_id is null
    and enrolments.status = 'active' and invoices.created_at >= enrolments.created_at
    and not exists (
      select from enrolments as others
      where others.student_id = enrolments.student_id and others.id <> enrolments.id and others.status = 'active')))`;

const tuitionInstallments = sql<{ dueDate: string; amount: string }[]>`(
  select coalesce(
    json_agg(json_build_object('dueDate', due_date, 'amount', amount::text) order by due_date, installments.number),
    '[]')
  from invoices join installments on installments.invoice_id = invoices.id
  where invoices.student_id = enrolments.student_id and ${isEnrolmentInvoice}
    and invoices.kind = 'tuition' and invoices.status <> 'cancelled')`;

function selectMergeEnrolments({ database, unit }: UnitContext) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .select([
      'enrolments.id',
      'enrolments.studentId',
      'enrolments.classId',
      'enrolments.startDate',
      'enrolments.endDate',
      'enrolments.discountPct',
      'classes.name as className',
      'classes.level',
      'classes.room',
      'classes.startDate as classStartDate',
      'classes.endDate as classEndDate',
      'classes.tuitionAmount',
      'classes.installmentCount',
      'teachers.fullName as teacherName',
      sql<{ weekday: number; start: string }[]>`classes.slots`.as('slots'),
      tuitionInstallments.as('installments'),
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
