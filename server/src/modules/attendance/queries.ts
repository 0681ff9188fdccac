import { sql } from 'kysely';
import { z } from 'zod';
import { matchClassScope, matchCourseworkScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import { decodeCursor, type PageQuery } from '../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../http/schemas.js';
import { selectReportedAbsence } from '../absences/index.js';
import {
  selectLessonDetails,
  selectMarkableLessons,
  selectReplacedAt,
  selectVisibleLessons,
} from '../classes/index.js';
import { rosterGuests } from '../guests/index.js';
import { earlierHomework, lessonHomework } from '../homework/index.js';
import { nextLessons, previousLesson } from './adjacentLessonQueries.js';
import { countConsecutiveAbsences, isMadeUp, selectCountedAttendance } from './countQueries.js';
import type { RosterStudent } from './schemas.js';

const MAX_OVERDUE_ROSTER_COUNT = 30;
const historySortKeySchema = z.tuple([dateSchema, timeSchema, idSchema]);

/**
 * The students whom the row of `lessons` may mark: those in the class on its date, those who joined later, and those
 * already marked. Those who joined later are hidden from a teacher who is not the class's.
 */
function selectRosterMembers(context: UnitContext) {
  const seesWholeClass = matchClassScope(context);
  return sql`(
    select student_id, min(start_date) as start_date from (
      select student_id, start_date from enrolments
      where class_id = lessons.class_id and coalesce(end_date, 'infinity') >= greatest(lessons.date, start_date)
        and (start_date > lessons.date or is_in_class(enrolments, lessons.date))
      union all
      select student_id, null from attendance where lesson_id = lessons.id and mark is not null and not is_excluded
    ) as candidates
    group by student_id
    having ${seesWholeClass} or coalesce(min(start_date) <= lessons.date, true))`;
}

function selectRosterStudents(context: UnitContext) {
  return sql<RosterStudent[]>`(
    select coalesce(json_agg(json_build_object(
      'studentId', people.id,
      'fullName', people.full_name,
      'careNote', people.care_note,
      'mark', attendance.mark,
      'updatedAt', to_char(attendance.updated_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'joinedOn', case when members.start_date > lessons.date then members.start_date end,
      'reportedAbsence', ${selectReportedAbsence('lessons.id', 'people.id')},
      'previousAbsenceCount', ${countConsecutiveAbsences('people.id', 'lessons.classId', sql`lessons.date`)}
    ) order by people.search_name, people.id), '[]')
    from ${selectRosterMembers(context)} as members
    join people on people.id = members.student_id
    left join attendance on attendance.lesson_id = lessons.id and attendance.student_id = people.id)`;
}

function selectRosters(context: UnitContext) {
  return selectLessonDetails(context).select([
    selectRosterStudents(context).as('students'),
    rosterGuests.as('guests'),
    previousLesson.as('previousLesson'),
    earlierHomework.as('earlierHomework'),
    lessonHomework.as('homework'),
    nextLessons.as('nextLessons'),
    matchCourseworkScope(context).as('readsCoursework'),
    matchClassScope(context).as('canOpenStudents'),
    sql<boolean>`${selectReplacedAt(context)} is not null`.as('isTeacherReplaced'),
  ]);
}

export function findRoster(context: UnitContext, lessonId: string) {
  return selectRosters(context).where('lessons.id', '=', lessonId).executeTakeFirst();
}

/** The lessons that the teacher gives from `from` to `to`, and the latest earlier ones without attendance. */
export function findTeacherRosters(context: RequestContext, from: string, to: string) {
  const teacherId = context.actor.personId;
  const overdueLessonIds = selectVisibleLessons(context)
    .select('lessons.id')
    .where('lessons.teacherId', '=', teacherId)
    .where(selectReplacedAt(context), 'is', null)
    .where('lessons.date', '<', from)
    .where('lessons.status', '=', 'scheduled')
    .where('classes.closedAt', 'is', null)
    .where(sql<boolean>`exists (select from lesson_enrolments where lesson_id = lessons.id)`)
    .orderBy('lessons.date', 'desc')
    .limit(MAX_OVERDUE_ROSTER_COUNT);
  return selectRosters(context)
    .where('lessons.teacherId', '=', teacherId)
    .where(selectReplacedAt(context), 'is', null)
    .where((row) =>
      row.or([row.between('lessons.date', from, to), row('lessons.id', 'in', overdueLessonIds)]),
    )
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .execute();
}

/** Locks the class before the lesson, in the same order as schedule and enrolment changes. */
export function lockLessonForAttendance(context: UnitContext, lessonId: string) {
  return selectMarkableLessons(context)
    .select([
      'lessons.id',
      'lessons.classId',
      'lessons.date',
      'lessons.status',
      'lessons.heldAt',
      'classes.name',
      'classes.closedAt',
      'classes.isPrivate',
      selectReplacedAt(context).as('replacedAt'),
    ])
    .select(
      sql<string[]>`array(select student_id::text from ${selectRosterMembers(context)} as members)`.as(
        'studentIds',
      ),
    )
    .where('lessons.id', '=', lessonId)
    .forNoKeyUpdate(['classes', 'lessons'])
    .executeTakeFirst();
}

export function findAttendanceRecords(
  context: UnitContext,
  studentId: string,
  { classId, limit, cursor }: PageQuery & { classId?: string },
) {
  let query = selectCountedAttendance(context)
    .innerJoin('lessons', 'lessons.id', 'attendance.lessonId')
    .innerJoin('classes', 'classes.id', 'attendance.classId')
    .select(['attendance.lessonId', 'attendance.classId', 'attendance.mark', 'classes.name as className'])
    .select(['lessons.date', 'lessons.start', 'lessons.topic'])
    .select(isMadeUp.as('isMadeUp'))
    .where('attendance.studentId', '=', studentId);
  if (classId) query = query.where('attendance.classId', '=', classId);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, historySortKeySchema));
    query = query.where(sql<boolean>`(lessons.date, lessons.start, lessons.id) < (${sortKey})`);
  }
  return query
    .orderBy('lessons.date', 'desc')
    .orderBy('lessons.start', 'desc')
    .orderBy('lessons.id', 'desc')
    .limit(limit + 1)
    .execute();
}
