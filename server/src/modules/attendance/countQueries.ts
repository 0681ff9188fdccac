import { sql, type Expression } from 'kysely';
import type { Context } from '../../context.js';
import { matchPeriod } from '../../database/period.js';
import type { Period } from '../../values/dates.js';
import { resultClassIds } from '../enrolments/index.js';

/** Aggregate over `selectCountedAttendance`: the lessons that count, summed over students. */
export const heldCount = sql<number>`count(*)::int`;

/** For a row of `attendance` named `table`: present, late or made up. An unmarked student did not attend. */
export function matchAttended(table: string) {
  const row = sql.table(table);
  return sql<boolean>`(${row}.mark <> 'absent' or ${row}.is_made_up)`;
}

/** For a row of `attendance`: the student missed the lesson and attended its make-up. */
export const isMadeUp = sql<boolean>`(attendance.is_made_up and coalesce(attendance.mark, 'absent') = 'absent')`;

/** Aggregate over `selectCountedAttendance`: the attended lessons, summed over students. */
export const attendedCount = sql<number>`(count(*) filter (where ${matchAttended('attendance')}))::int`;

/** A percentage with one decimal, rounded half up. NULL when no lesson was held. */
export function calculateAttendancePct(attended: Expression<unknown>, held: Expression<unknown>) {
  return sql<number | null>`round(100.0 * ${attended} / nullif(${held}, 0), 1)::float8`;
}

/** Aggregate over `selectCountedAttendance`: the pooled percentage of the group. */
export const attendancePct = calculateAttendancePct(attendedCount, heldCount);

/** A lesson that is not held yet counts only for the students marked in it. This is the predicate of an index. */
export function matchCounted(table: string) {
  const row = sql.table(table);
  return sql<boolean>`${row}.lesson_status <> 'cancelled' and not ${row}.is_excluded`;
}

/**
 * One row per student and lesson that counts for that student. It applies no access scope: the caller
 * filters by `attendance.unitId`, `classId` or `studentId`, and groups as it needs.
 */
export function selectCountedAttendance({ database }: Context, period?: Period) {
  const query = database.selectFrom('attendance').where(matchCounted('attendance'));
  return period ? query.where(matchPeriod(sql.ref('attendance.lessonDate'), period)) : query;
}

/** `selectCountedAttendance` counted per lesson, as triggers store it. It applies no access scope either. */
export function selectLessonCounts({ database }: Context, period?: Period) {
  const query = database.selectFrom('attendanceCounts');
  return period ? query.where(matchPeriod(sql.ref('attendanceCounts.lessonDate'), period)) : query;
}

/** Aggregates over rows with the columns `attended_count` and `held_count`. */
export const attendedSum = sql<number>`coalesce(sum(attended_count), 0)::int`;
export const heldSum = sql<number>`coalesce(sum(held_count), 0)::int`;

/** The counts and percentage per student and class. A pair with no held lesson has no row. */
export function selectAttendanceCounts(context: Context, period?: Period) {
  return selectCountedAttendance(context, period)
    .select([
      'attendance.studentId',
      'attendance.classId',
      attendedCount.as('attendedCount'),
      heldCount.as('heldCount'),
      attendancePct.as('attendancePct'),
    ])
    .groupBy(['attendance.studentId', 'attendance.classId']);
}

/** The student's consecutive missed lessons in the class, counted back from the day before `beforeDate`. */
export function countConsecutiveAbsences(
  studentIdColumn: string,
  classIdColumn: string,
  beforeDate: Expression<unknown> = sql`'infinity'`,
) {
  const earlierLessons = sql`attendance as earlier
    where earlier.student_id = ${sql.ref(studentIdColumn)} and earlier.class_id = ${sql.ref(classIdColumn)}
      and ${matchCounted('earlier')} and earlier.lesson_date < ${beforeDate}`;
  return sql<number>`(
    select count(*)::int from ${earlierLessons} and earlier.lesson_date > coalesce(
      (select max(earlier.lesson_date) from ${earlierLessons} and ${matchAttended('earlier')}),
      '-infinity'))`;
}

/** For a row of `enrolments`: one row of counts over every class that its result counts. */
export function selectResultAttendance(context: Context) {
  return selectCountedAttendance(context)
    .select([attendedCount.as('attendedCount'), heldCount.as('heldCount'), attendancePct.as('attendancePct')])
    .where(
      sql<boolean>`attendance.student_id = enrolments.student_id and attendance.class_id = any(${resultClassIds})`,
    );
}
