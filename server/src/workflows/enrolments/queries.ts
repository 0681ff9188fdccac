import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { matchOverlap } from '../../modules/classes/index.js';

interface Seat {
  classId: string;
  studentId: string;
  startDate: string;
}

/** The class's uncancelled lessons in the period, and those of them from `startDate` on. */
export function countLessonShare(
  { database }: UnitContext,
  { classId, startDate }: Omit<Seat, 'studentId'>,
  { from, to }: { from: string; to: string },
) {
  return database
    .selectFrom('lessons')
    .select([
      sql<number>`count(*)::int`.as('lessonCount'),
      sql<number>`(count(*) filter (where date >= ${startDate}))::int`.as('remainingLessonCount'),
    ])
    .where('classId', '=', classId)
    .where('status', '<>', 'cancelled')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .executeTakeFirstOrThrow();
}

/** The student's other classes that meet during a lesson of this one, from `startDate` and today on. */
export function findClashingClasses(
  { database, today }: UnitContext,
  { classId, studentId, startDate }: Seat,
) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('lessons', 'lessons.classId', 'classes.id')
    .innerJoin('lessons as newLessons', (join) =>
      join.on('newLessons.classId', '=', classId).on(matchOverlap('newLessons', 'lessons')),
    )
    .select([
      'classes.id as classId',
      'classes.name as className',
      sql<string>`min(lessons.date)`.as('firstDate'),
    ])
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.status', '=', 'active')
    .where('classes.id', '<>', classId)
    .where(sql<boolean>`is_in_class(enrolments, lessons.date)`)
    .where('lessons.status', '<>', 'cancelled')
    .where('newLessons.status', '<>', 'cancelled')
    .where('newLessons.date', '>=', startDate)
    .where('newLessons.date', '>=', today)
    .groupBy('classes.id')
    .orderBy('firstDate')
    .execute();
}

/** The unpaid tuition invoices of the student's earlier enrolments in the class. */
export function findOpenClassInvoices({ database }: UnitContext, { classId, studentId }: Seat) {
  return database
    .selectFrom('enrolments')
    .innerJoin('invoices', 'invoices.enrolmentId', 'enrolments.id')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .select([
      'invoices.id',
      'invoices.number',
      sql<string>`sum(installments.amount - installments.paid_amount)`.as('unpaidAmount'),
    ])
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.classId', '=', classId)
    .where('invoices.kind', '=', 'tuition')
    .where('installments.outstanding', '=', true)
    .groupBy('invoices.id')
    .orderBy('invoices.number')
    .execute();
}
