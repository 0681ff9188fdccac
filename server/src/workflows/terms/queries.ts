import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { selectResultAttendance } from '../../modules/attendance/index.js';
import { matchUpcomingLesson } from '../../modules/classes/index.js';
import { selectEnrolmentDetails, selectVisibleEnrolments } from '../../modules/enrolments/index.js';
import { selectBlankScores, selectResultGrade } from '../../modules/grades/index.js';
import { isCurrentGuest } from '../../modules/guests/index.js';
import { selectTerms } from '../../modules/progress/index.js';

export function findBlankScores(context: UnitContext, classId: string) {
  return selectBlankScores(context, classId)
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .select([
      'people.id as studentId',
      'people.fullName as studentName',
      'assessments.id as assessmentId',
      'assessments.title as assessmentTitle',
    ])
    .orderBy('people.searchName')
    .orderBy('assessments.date')
    .execute();
}

/** The current grade and attendance of each active student. */
export function findStudentMetrics(context: UnitContext, classId: string) {
  return selectVisibleEnrolments(context)
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .crossJoinLateral(selectResultGrade(context).as('finalGrades'))
    .crossJoinLateral(selectResultAttendance(context).as('attendanceCounts'))
    .select([
      'enrolments.id as enrolmentId',
      'enrolments.studentId',
      'people.fullName as studentName',
      'finalGrades.finalGrade',
      'attendanceCounts.attendancePct',
    ])
    .where('enrolments.classId', '=', classId)
    .where('enrolments.status', '=', 'active')
    .orderBy('people.searchName')
    .execute();
}

/** The class's passed enrolments that have no certificate. An anonymized student gets none. */
export function findUncertifiedEnrolments(context: UnitContext, classId: string) {
  return selectEnrolmentDetails(context)
    .where('enrolments.classId', '=', classId)
    .where('enrolments.result', '=', 'passed')
    .where('students.anonymizedAt', 'is', null)
    .where(
      sql<boolean>`not exists (select from documents where enrolment_id = enrolments.id and kind = 'certificate')`,
    )
    .execute();
}

/** The skill records of those who finished the class and have no report. An anonymized student gets none. */
export function findUnreportedTerms(context: UnitContext, classId: string) {
  return selectTerms(context)
    .where('classes.id', '=', classId)
    .where('enrolments.status', '=', 'finished')
    .where('people.anonymizedAt', 'is', null)
    .where(
      sql<boolean>`not exists (select from documents where enrolment_id = enrolments.id and kind = 'progress_report')`,
    )
    .execute();
}

export async function countBookedMakeUps({ database }: UnitContext, classId: string) {
  const { makeUpCount } = await database
    .selectFrom('lessonGuests')
    .innerJoin('lessons as missed', 'missed.id', 'lessonGuests.missedLessonId')
    .innerJoin('lessons as hosts', 'hosts.id', 'lessonGuests.lessonId')
    .select(sql<number>`count(*)::int`.as('makeUpCount'))
    .where('missed.classId', '=', classId)
    .where('hosts.status', '<>', 'cancelled')
    .where('lessonGuests.mark', 'is', null)
    .where(isCurrentGuest)
    .executeTakeFirstOrThrow();
  return makeUpCount;
}

export function getLessonTotals(context: UnitContext, classId: string) {
  const isUpcoming = matchUpcomingLesson(context);
  const isTaught = sql`(status = 'held' or (status = 'scheduled' and not ${isUpcoming}))`;
  const countScheduled = (condition: ReturnType<typeof sql>) =>
    sql<number>`(count(*) filter (where status = 'scheduled' and ${condition}))::int`;
  return context.database
    .selectFrom('lessons')
    .select([
      countScheduled(sql`not ${isUpcoming}`).as('unmarkedLessonCount'),
      countScheduled(isUpcoming).as('remainingLessonCount'),
      sql<string | null>`max(date) filter (where ${isTaught})`.as('lastTaughtDate'),
    ])
    .where('classId', '=', classId)
    .executeTakeFirstOrThrow();
}

/** The class's active and finished enrolments, without those of students who have left the school. */
export function findRenewableEnrolments(context: UnitContext, classId: string) {
  return selectEnrolmentDetails(context)
    .where('enrolments.classId', '=', classId)
    .where('enrolments.status', '<>', 'cancelled')
    .where('students.status', '<>', 'left')
    .where('students.archivedAt', 'is', null)
    .orderBy('students.searchName')
    .execute();
}

/** Each student's latest enrolment in the class. */
export function findLatestEnrolments(context: UnitContext, classId: string) {
  return selectVisibleEnrolments(context)
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .distinctOn('enrolments.studentId')
    .select([
      'enrolments.studentId',
      'enrolments.payerId',
      'enrolments.discountName',
      'people.fullName',
      'people.archivedAt',
      sql<number | null>`enrolments.discount_pct::float8`.as('discountPct'),
    ])
    .where('enrolments.classId', '=', classId)
    .orderBy('enrolments.studentId')
    .orderBy('enrolments.createdAt', 'desc')
    .execute();
}
