import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { lessonRoomId, selectLessonDetails } from '../classes/index.js';
import { guestCount } from '../guests/index.js';

/** By name, with "Room 2" before "Room 10". */
export function findActiveRooms({ database, unit }: UnitContext) {
  return database
    .selectFrom('rooms')
    .select(['id', 'name'])
    .where('unitId', '=', unit.id)
    .where('isArchived', '=', false)
    .orderBy(sql`regexp_replace(search_name, '[0-9]', '', 'g')`)
    .orderBy(sql`length(search_name)`)
    .orderBy('searchName')
    .execute();
}

export function findAssignableTeachers({ database, unit }: UnitContext) {
  return database
    .selectFrom('people')
    .select(['id', 'fullName as name'])
    .where('unitId', '=', unit.id)
    .where('kind', '=', 'teacher')
    .where('archivedAt', 'is', null)
    .where('status', '<>', 'left')
    .orderBy('searchName')
    .execute();
}

export function findDayLessons(context: UnitContext, date: string) {
  return selectLessonDetails(context)
    .select([
      lessonRoomId.as('occupiedRoomId'),
      sql<number>`(
        select count(distinct student_id)::int from enrolments
        where class_id = lessons.class_id and is_in_class(enrolments, lessons.date))`.as('studentCount'),
      guestCount.as('guestCount'),
    ])
    .where('lessons.date', '=', date)
    .where('lessons.status', '<>', 'cancelled')
    .orderBy('lessons.start')
    .orderBy('lessons.id')
    .execute();
}
