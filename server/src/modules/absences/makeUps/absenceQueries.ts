import { sql } from 'kysely';
import { matchStudentScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { isCurrentGuest } from '../../guests/index.js';
import { matchStudentLessonsAfter, studentLessonColumns } from '../queries.js';
import type { AbsenceQuery, MakeUp, MakeUpStatus } from '../schemas.js';

/** For rows of `lesson_guests` and `hosts`. A cancelled or deleted host lesson gives the make-up back. */
const isBooked = sql<boolean>`coalesce(hosts.status <> 'cancelled' and ${isCurrentGuest}, false)`;

/** When the school cancels the host lesson, the family's time to book starts again from its date. */
function selectExpiryDate({ unit }: UnitContext) {
  return sql<string | null>`case
    when reports.make_up_expires_on is not null and coalesce(hosts.status, 'cancelled') = 'cancelled' then greatest(
      reports.make_up_expires_on,
      (lesson_guests.known_starts_at at time zone ${unit.timeZone})::date + settings.make_up_valid_days)
    else reports.make_up_expires_on end`;
}

function selectMakeUpStatus(context: UnitContext) {
  return sql<MakeUpStatus>`case
    when ${isBooked} then case
      when lesson_guests.mark is null then 'booked' when lesson_guests.mark = 'absent' then 'missed' else 'attended' end
    when ${selectExpiryDate(context)} >= ${context.today} then 'available'
    when reports.make_up_expires_on is not null then 'expired'
    else 'not_earned' end`;
}

const makeUp = sql<MakeUp | null>`case when ${isBooked} then (
  select json_build_object('id', lesson_guests.id, 'studentId', people.id, 'missedLessonId', lessons.id,
    'lessonId', hosts.id, 'classId', hosts.class_id, 'className', host_classes.name,
    'teacherName', teachers.full_name, 'date', hosts.date, 'start', hosts.start)
  from classes as host_classes, people as teachers
  where host_classes.id = hosts.class_id and teachers.id = hosts.teacher_id) end`;

/** For a row of `people`: the lessons with a report or a make-up, and optionally every other missed one. */
function selectMissedLessonIds(includesUnreported: boolean) {
  const unreported = sql`
    union select lesson_id from attendance where student_id = people.id and coalesce(mark, 'absent') = 'absent'`;
  return sql<{ lessonId: string }>`(
    select lesson_id from absence_reports where student_id = people.id
    union select missed_lesson_id from lesson_guests where student_id = people.id
    ${includesUnreported ? unreported : sql``})`;
}

/** The absences that can be made up or have a make-up, latest first. */
export function findAbsences(context: UnitContext, filter: AbsenceQuery, includesUnreported: boolean) {
  const { database, unit, today, now } = context;
  const canMakeUp = sql<boolean>`can_make_up(people.id, lessons.id, ${today})`;
  const status = selectMakeUpStatus(context);
  let query = database
    .selectFrom('people')
    .crossJoinLateral(selectMissedLessonIds(includesUnreported).as('missed'))
    .innerJoin('lessons', 'lessons.id', 'missed.lessonId')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .innerJoin('settings', 'settings.unitId', 'people.unitId')
    .leftJoin('reportedAbsences as reports', (join) =>
      join.onRef('reports.lessonId', '=', 'lessons.id').onRef('reports.studentId', '=', 'people.id'),
    )
    .leftJoin('lessonGuests', (join) =>
      join
        .onRef('lessonGuests.missedLessonId', '=', 'lessons.id')
        .onRef('lessonGuests.studentId', '=', 'people.id'),
    )
    .leftJoin('lessons as hosts', 'hosts.id', 'lessonGuests.lessonId')
    .select(studentLessonColumns)
    .select([
      status.as('makeUpStatus'),
      selectExpiryDate(context).as('makeUpExpiresOn'),
      makeUp.as('makeUp'),
      canMakeUp.as('canMakeUp'),
      sql<boolean>`(hosts.date + hosts.start::time) at time zone ${unit.timeZone} > ${now}`.as(
        'isMakeUpUpcoming',
      ),
    ])
    .where('people.unitId', '=', unit.id)
    .where(matchStudentScope(context, 'people.id'))
    .where(sql<boolean>`(${isBooked} or ${canMakeUp})`)
    .where(matchStudentLessonsAfter('<', filter.cursor));
  if (filter.studentId) query = query.where('people.id', '=', filter.studentId);
  if (filter.lessonId) query = query.where('lessons.id', '=', filter.lessonId);
  if (filter.open) {
    query = query.where(
      sql<boolean>`case ${status} when 'available' then true when 'booked' then hosts.date >= ${today} end`,
    );
  }
  return query
    .orderBy('lessons.date', 'desc')
    .orderBy('lessons.start', 'desc')
    .orderBy('lessons.id', 'desc')
    .orderBy('people.id', 'desc')
    .limit(filter.limit + 1)
    .execute();
}

export type AbsenceRow = Awaited<ReturnType<typeof findAbsences>>[number];
