import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { matchOverlap, matchSameCourse } from '../../classes/index.js';
import { isCurrentGuest } from '../../guests/index.js';
import type { AbsenceRow } from './absenceQueries.js';

// The conditions below read the host lesson as the row `lessons`.

function matchOnRoster({ studentId }: AbsenceRow) {
  return sql<boolean>`(
    exists (select from lesson_enrolments where lesson_id = lessons.id and student_id = ${studentId})
    or exists (select from lesson_guests where lesson_id = lessons.id and student_id = ${studentId} and ${isCurrentGuest}))`;
}

function matchBeforeLeaving({ studentId, lessonId }: AbsenceRow) {
  return sql<boolean>`can_make_up(${studentId}, ${lessonId}, lessons.date)`;
}

/** Of the same course or an equivalent class, before the expiry, and when the student has no other lesson or make-up. */
function matchOpenToFamily({ unit }: UnitContext, { studentId, classId, makeUpExpiresOn }: AbsenceRow) {
  return sql<boolean>`(lessons.date <= coalesce(${makeUpExpiresOn}::date, 'infinity')
    and lessons.class_id = any(array(
      select host_classes.id from classes as host_classes, classes as missed_classes
      where missed_classes.id = ${classId} and host_classes.unit_id = ${unit.id} and host_classes.closed_at is null
        and ${matchSameCourse('hostClasses', 'missedClasses')}
      union select other_class_id from equivalent_classes where class_id = ${classId}))
    and not exists (
      select from enrolments join lessons as own using (class_id)
      where student_id = ${studentId} and own.status <> 'cancelled'
        and ${matchOverlap('own', 'lessons')} and is_in_class(enrolments, own.date))
    and not exists (
      select from current_make_ups join lessons as booked on booked.id = current_make_ups.lesson_id
      where student_id = ${studentId} and booked.status <> 'cancelled' and ${matchOverlap('booked', 'lessons')}))`;
}

export function matchHostLesson(context: UnitContext, absence: AbsenceRow, isAnyClass: boolean) {
  const isInOffer = isAnyClass ? sql`true` : matchOpenToFamily(context, absence);
  return sql<boolean>`(${isInOffer} and not ${matchOnRoster(absence)} and ${matchBeforeLeaving(absence)})`;
}

/** Applies no access scope, because the host lesson is not one of the family's own. */
export function findHostLesson(context: UnitContext, id: string, absence: AbsenceRow) {
  const { database, unit } = context;
  return database
    .selectFrom('lessons')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .innerJoin('people as teachers', 'teachers.id', 'lessons.teacherId')
    .select(['lessons.id', 'lessons.classId', 'lessons.date', 'lessons.start', 'lessons.status'])
    .select([
      'classes.name as className',
      'classes.closedAt',
      'classes.isPrivate',
      'teachers.fullName as teacherName',
      sql<Date>`(lessons.date + lessons.start::time) at time zone ${unit.timeZone}`.as('startsAt'),
      matchOnRoster(absence).as('hasStudent'),
      matchBeforeLeaving(absence).as('isBeforeLeaving'),
      matchOpenToFamily(context, absence).as('isOpenToFamily'),
    ])
    .where('lessons.unitId', '=', unit.id)
    .where('lessons.id', '=', id)
    .executeTakeFirst();
}

export type HostLesson = NonNullable<Awaited<ReturnType<typeof findHostLesson>>>;
