import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { matchUpcomingLesson } from './lessonQueries.js';

// The first two fragments read the row `lessons` of the enclosing query, and apply to a class with `is_private`.

/** The lesson is charged to its hour package: it was held, missed, or cancelled inside the notice period. */
export const lessonUsesHours = sql<boolean>`(lessons.status = 'held' or lessons.is_late_cancellation)`;

/** The lesson uses hours although the student did not attend: a no-show or a late cancellation. */
export const isChargedAbsence = sql<boolean>`(lessons.is_late_cancellation or lessons.status = 'held' and not exists (
  select from attendance where lesson_id = lessons.id and mark in ('present', 'late')))`;

// The next three read the row `hour_packages`.

export const usedMinutes = sql<number>`(
  select coalesce(sum(minutes), 0)::int from lessons where class_id = hour_packages.id and ${lessonUsesHours})`;

/** Includes a past lesson whose attendance has not been taken. */
export const bookedMinutes = sql<number>`(
  select coalesce(sum(minutes), 0)::int from lessons where class_id = hour_packages.id and status = 'scheduled')`;

export const freeMinutes = sql<number>`(
  hour_packages.minutes - hour_packages.settled_minutes - ${usedMinutes} - ${bookedMinutes})`;

/** For a row of `lessons` that `holidayId` cancelled: false when its package can no longer take those lessons. */
export function matchRestorableLesson(holidayId: string) {
  return sql<boolean>`not exists (
    select from hour_packages join people on people.id = hour_packages.student_id
    where hour_packages.id = lessons.class_id and (
      lessons.date > expires_on or people.status = 'left' or people.archived_at is not null or ${freeMinutes} < (
        select sum(minutes) from lessons as cancelled
        where cancelled.class_id = hour_packages.id and cancelled.holiday_id = ${holidayId})))`;
}

export function getPackageLimits({ database }: UnitContext, classId: string) {
  return database
    .selectFrom('hourPackages')
    .innerJoin('people', 'people.id', 'hourPackages.studentId')
    .select(['expiresOn', 'studentId', freeMinutes.as('freeMinutes')])
    .select(sql<boolean>`people.status = 'left' or people.archived_at is not null`.as('hasStudentLeft'))
    .where('hourPackages.id', '=', classId)
    .executeTakeFirstOrThrow();
}

export function cancelUpcomingLessonRows(context: UnitContext, classIds: string[]) {
  return context.database
    .updateTable('lessons')
    .set({ status: 'cancelled' })
    .where('unitId', '=', context.unit.id)
    .where(sql<boolean>`class_id = any(${classIds}::uuid[])`)
    .where('status', '=', 'scheduled')
    .where(matchUpcomingLesson(context))
    .returning(['id', 'classId', 'teacherId', 'date', 'start'])
    .execute();
}
