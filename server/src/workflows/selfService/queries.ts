import { sql } from 'kysely';
import { matchFinanceScope, matchInvoiceScope, matchPayerScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { selectVisiblePeople } from '../../modules/people/index.js';

// WhatsApp's limit for the rows of a list.
const MAX_LESSON_COUNT = 10;
const MAX_RECEIPT_COUNT = 20;

export interface FamilyStudent {
  id: string;
  fullName: string;
}

function selectVisibleStudents(context: UnitContext) {
  return selectVisiblePeople(context).select(['people.id', 'people.fullName']).orderBy('people.searchName');
}

export function findVisibleStudents(context: UnitContext) {
  return selectVisibleStudents(context).execute();
}

export function findStudentsWithFinanceAccess(context: UnitContext) {
  return selectVisibleStudents(context).where(matchFinanceScope(context, 'people.id')).execute();
}

export async function haveCommonGuardian({ database, unit }: UnitContext, studentIds: string[]) {
  const guardian = await database
    .selectFrom('studentGuardians')
    .select('guardianId')
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`student_id = any(${studentIds})`)
    .groupBy('guardianId')
    .having(sql<boolean>`count(*) = ${studentIds.length}`)
    .executeTakeFirst();
  return guardian !== undefined;
}

interface Seat {
  lessonId: string;
  studentId: string;
}

const enrolledSeats = sql<Seat>`lesson_enrolments`;
const enrolledAndMakeUpSeats = sql<Seat>`(
  select lesson_id, student_id from lesson_enrolments union all select lesson_id, student_id from current_make_ups)`;

/** One row per student and lesson that has not ended, cancelled lessons included. */
function selectUpcomingLessons(
  { database, unit, today, now }: UnitContext,
  students: FamilyStudent[],
  seats = enrolledSeats,
) {
  const endsAt = sql`(lessons.date + lessons.start::time) at time zone ${unit.timeZone} + make_interval(mins => lessons.minutes)`;
  return database
    .selectFrom(seats.as('seats'))
    .innerJoin('lessons', 'lessons.id', 'seats.lessonId')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .innerJoin('people', 'people.id', 'seats.studentId')
    .innerJoin('settings', 'settings.unitId', 'lessons.unitId')
    .select(['classes.isPrivate', 'settings.cancellationNoticeHours as noticeHours'])
    .select(['lessons.id as lessonId', 'lessons.date', 'lessons.start', 'lessons.status'])
    .select(['classes.name as className', 'people.id as studentId', 'people.fullName as studentName'])
    .select(
      sql<boolean>`exists (
        select from reported_absences where lesson_id = lessons.id and student_id = people.id)`.as(
        'isAbsenceReported',
      ),
    )
    .where('lessons.unitId', '=', unit.id)
    .where(sql<boolean>`people.id = any(${students.map(({ id }) => id)})`)
    .where('lessons.date', '>=', today)
    .where(sql<boolean>`${endsAt} > ${now}`)
    .where('classes.closedAt', 'is', null)
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .orderBy('people.searchName')
    .limit(MAX_LESSON_COUNT);
}

export function findUpcomingLessons(context: UnitContext, students: FamilyStudent[]) {
  return selectUpcomingLessons(context, students, enrolledAndMakeUpSeats).execute();
}
export type UpcomingLesson = Awaited<ReturnType<typeof findUpcomingLessons>>[number];

export function findScheduledLessons(context: UnitContext, students: FamilyStudent[]) {
  return selectUpcomingLessons(context, students).where('lessons.status', '=', 'scheduled').execute();
}

export function findUpcomingLesson(context: UnitContext, student: FamilyStudent, lessonId: string) {
  return selectUpcomingLessons(context, [student]).where('lessons.id', '=', lessonId).executeTakeFirst();
}

/** The latest receipts that still stand, and that are the actor's own or paid an installment which the actor may see. */
export function findRecentReceipts(context: UnitContext, students: FamilyStudent[]) {
  const { guardianId, personId } = context.actor;
  const receiptIds = sql`array(
    select id from receipts where payer_id = ${guardianId ?? personId}
    union
    select receipt_id from payments join installments on installments.id = installment_id
    where installments.student_id = any(${students.map(({ id }) => id)})
      and ${matchInvoiceScope(context, 'installments')})`;
  return context.database
    .selectFrom('receipts')
    .innerJoin('receiptBalances', 'receiptBalances.receiptId', 'receipts.id')
    .select(['receipts.id', 'receipts.number', 'receipts.receivedOn', 'receipts.method', 'remainingAmount'])
    .select(matchPayerScope(context, 'receipts.payerId').$castTo<boolean>().as('isOwn'))
    .where('receipts.unitId', '=', context.unit.id)
    .where(sql<boolean>`receipts.id = any(${receiptIds})`)
    .where('remainingAmount', '>', '0')
    .orderBy('receipts.receivedOn', 'desc')
    .orderBy('receipts.number', 'desc')
    .limit(MAX_RECEIPT_COUNT)
    .execute();
}
