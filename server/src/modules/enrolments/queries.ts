import { sql, type Updateable } from 'kysely';
import { matchFinanceScope, matchStudentScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { Enrolments } from '../../database/schema.generated.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import { selectEnrolmentStatus, selectVisibleClasses } from '../classes/index.js';
import { selectPauses } from './pauses/pauseQueries.js';
import type { Enrolment, EnrolmentQuery } from './schemas.js';
import type { AgreedTerms } from './terms/agreedTerms.js';
import { termsSummary } from './terms/termsQueries.js';

export interface NewEnrolment extends AgreedTerms {
  classId: string;
  studentId: string;
  startDate: string;
}

export interface EnrolmentOutcome extends Pick<Enrolment, 'finalGrade' | 'attendancePct' | 'result'> {
  enrolmentId: string;
}

/** Omits the seat of an hour package, which changes only through the package. */
export function selectVisibleEnrolments(context: UnitContext) {
  return selectVisibleClasses(context)
    .innerJoin('enrolments', 'enrolments.classId', 'classes.id')
    .where('classes.isPrivate', '=', false)
    .where('enrolments.voidedAt', 'is', null)
    .where(matchStudentScope(context, 'enrolments.studentId'));
}

export function selectEnrolmentDetails(context: UnitContext) {
  return selectVisibleEnrolments(context)
    .innerJoin('people as students', 'students.id', 'enrolments.studentId')
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .leftJoin('classes as targetClasses', 'targetClasses.id', 'enrolments.transferredToClassId')
    .select([
      'enrolments.id',
      'enrolments.classId',
      'enrolments.studentId',
      'enrolments.payerId',
      selectEnrolmentStatus(context.today).as('status'),
      'enrolments.startDate',
      'enrolments.endDate',
      'enrolments.cancellationReason',
      'enrolments.leavingReason',
      'enrolments.settlementMode',
      sql<
        Enrolment['scheduledChange']
      >`case when enrolments.status = 'active' and enrolments.end_date >= ${context.today}
        then case when target_classes.id is null then 'leaving' else 'transfer' end end`.as(
        'scheduledChange',
      ),
      sql<string | null>`(
        select source_class.name from enrolments as source join classes as source_class on source_class.id = source.class_id
        where source.id = enrolments.transferred_from_enrolment_id)`.as('transferredFromClassName'),
      'enrolments.result',
      sql<number | null>`case when ${matchFinanceScope(context, 'enrolments.studentId')}
        then enrolments.discount_pct::float8 end`.as('discountPct'),
      sql<number | null>`enrolments.final_grade::float8`.as('finalGrade'),
      sql<number | null>`enrolments.attendance_pct::float8`.as('attendancePct'),
      termsSummary.as('terms'),
      'classes.name as className',
      'classes.level',
      'classes.slots',
      selectPauses(context).as('pauses'),
      'teachers.fullName as teacherName',
      'students.fullName as studentName',
      'students.searchName',
      'targetClasses.name as transferredToClassName',
      sql<boolean>`students.status = 'left' or students.archived_at is not null`.as('hasStudentLeft'),
      sql<boolean>`classes.end_date < ${context.today}`.as('hasClassEnded'),
    ]);
}

export function findEnrolment(context: UnitContext, id: string) {
  return selectEnrolmentDetails(context).where('enrolments.id', '=', id).executeTakeFirst();
}

export function findEnrolments(context: UnitContext, filter: EnrolmentQuery) {
  let query = selectEnrolmentDetails(context);
  if (filter.classId) query = query.where('enrolments.classId', '=', filter.classId);
  if (filter.studentId) query = query.where('enrolments.studentId', '=', filter.studentId);
  if (filter.status) query = query.where(selectEnrolmentStatus(context.today), '=', filter.status);
  if (filter.cursor) {
    const [searchName, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(students.search_name, enrolments.id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('students.searchName')
    .orderBy('enrolments.id')
    .limit(filter.limit + 1)
    .execute();
}

export function findActiveStudentEnrolments(context: UnitContext, studentId: string) {
  return selectEnrolmentDetails(context)
    .where('enrolments.studentId', '=', studentId)
    .where(selectEnrolmentStatus(context.today), '=', 'active')
    .orderBy('enrolments.classId')
    .execute();
}

export function findActiveEnrolments({ database, unit }: UnitContext, classIds: string[]) {
  return database
    .selectFrom('enrolments')
    .select(['id', 'classId', 'studentId'])
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`class_id = any(${classIds}::uuid[])`)
    .where('status', '=', 'active')
    .execute();
}

export async function insertEnrolments({ database, unit, now }: UnitContext, enrolments: NewEnrolment[]) {
  const { rows } = await sql<{ id: string; classId: string; studentId: string }>`
    insert into enrolments (unit_id, created_at, is_fee_pending, class_id, student_id, start_date, billing_mode,
      price, first_month_price, discount_pct, discount_amount, discount_name, installment_count, first_due_date,
      payer_id, enrolment_fee, next_billing_month)
    select ${unit.id}, ${now}, "enrolmentFee" is not null, input.*
    from jsonb_to_recordset(${JSON.stringify(enrolments)}) as input(
      "classId" uuid, "studentId" uuid, "startDate" date, "billingMode" billing_mode, price numeric,
      "firstMonthPrice" numeric, "discountPct" numeric, "discountAmount" numeric, "discountName" text,
      "installmentCount" int, "firstDueDate" date, "payerId" uuid, "enrolmentFee" numeric, "nextBillingMonth" date)
    returning id, class_id, student_id`.execute(database);
  return rows;
}

export async function updateEnrolmentRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<Enrolments>,
) {
  await database
    .updateTable('enrolments')
    .set(values)
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/** Moves the active enrolments that start on the class's previous first day, or before its new one. */
export async function moveStartDates(
  { database }: UnitContext,
  classId: string,
  previousDate: string,
  startDate: string,
) {
  await database
    .updateTable('enrolments')
    .set({ startDate })
    .where('classId', '=', classId)
    .where('status', '=', 'active')
    .where((row) => row('startDate', '=', previousDate).or('startDate', '<', startDate))
    .execute();
}

export async function updateFinishedEnrolments(
  { database }: UnitContext,
  outcomes: EnrolmentOutcome[],
  endDate: string,
) {
  const { rows } = await sql<{ studentId: string }>`
    update enrolments
    set status = 'finished', end_date = coalesce(end_date, ${endDate}), final_grade = outcomes."finalGrade",
      attendance_pct = outcomes."attendancePct", result = outcomes.result
    from jsonb_to_recordset(${JSON.stringify(outcomes)})
      as outcomes("enrolmentId" uuid, "finalGrade" numeric, "attendancePct" numeric, result enrolment_result)
    where enrolments.id = outcomes."enrolmentId"
    returning student_id`.execute(database);
  return rows;
}

/** Skips an archived student, and one who has left unless the class has ended, as a departure does. */
export function updateReactivatedEnrolments({ database, today }: UnitContext, classId: string) {
  const scheduledEndDate = sql<string | null>`case
    when settlement_mode is not null or transferred_to_class_id is not null then end_date end`;
  const canReturn = sql<boolean>`exists (
    select from people, classes
    where people.id = enrolments.student_id and classes.id = enrolments.class_id
      and people.archived_at is null and (people.status <> 'left' or classes.end_date < ${today}))`;
  return database
    .updateTable('enrolments')
    .set({ status: 'active', endDate: scheduledEndDate, finalGrade: null, attendancePct: null, result: null })
    .where('classId', '=', classId)
    .where('status', '=', 'finished')
    .where(canReturn)
    .returning(['id', 'studentId'])
    .execute();
}

/** Makes the student's enrolments and offers that name `payerId` follow the student's default payer. */
export async function resetEnrolmentPayers(
  { database, unit }: UnitContext,
  studentId: string,
  payerId: string,
) {
  await database
    .updateTable('enrolments')
    .set({ payerId: null })
    .where('unitId', '=', unit.id)
    .where('studentId', '=', studentId)
    .where('payerId', '=', payerId)
    .execute();
  await database
    .updateTable('seatHolds')
    .set({ payerId: null })
    .where('unitId', '=', unit.id)
    .where('studentId', '=', studentId)
    .where('payerId', '=', payerId)
    .execute();
}
