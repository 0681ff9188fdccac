import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor } from '../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../http/schemas.js';
import { addCalendarDays } from '../../values/dates.js';
import { matchUpcomingLesson, selectFreeSeatCount } from '../classes/index.js';
import { guestCount } from './queries.js';
import type { GuestLessonQuery } from './schemas.js';

const OFFERED_DAY_COUNT = 60;
const sortKeySchema = z.tuple([dateSchema, timeSchema, idSchema]);

const guestSeatCount = sql<number>`(class_seats.free_seat_count - ${guestCount})`;

/** The lessons of open classes. A class's free seats are counted once, and not for each of its lessons. */
function selectLessonSeats(context: UnitContext, classId?: string) {
  let classSeats = context.database
    .selectFrom('classes')
    .select(['id', 'name', 'searchName', 'level', 'capacity'])
    .select(selectFreeSeatCount(context).as('freeSeatCount'))
    .where('unitId', '=', context.unit.id)
    .where('closedAt', 'is', null);
  if (classId) classSeats = classSeats.where('id', '=', classId);
  return context.database
    .with(
      (expression) => expression('classSeats').materialized(),
      () => classSeats,
    )
    .selectFrom('classSeats')
    .innerJoin('lessons', 'lessons.classId', 'classSeats.id')
    .select(guestSeatCount.as('freeSeatCount'));
}

export function getLessonSeats(context: UnitContext, { id, classId }: { id: string; classId: string }) {
  return selectLessonSeats(context, classId)
    .select('classSeats.capacity')
    .where('lessons.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function findGuestLessons(
  context: UnitContext,
  { level, search, cursor, limit }: GuestLessonQuery,
  condition?: Expression<boolean>,
) {
  let query = selectLessonSeats(context)
    .innerJoin('people as teachers', 'teachers.id', 'lessons.teacherId')
    .select(['lessons.id', 'lessons.classId', 'lessons.date', 'lessons.start'])
    .select(['classSeats.name as className', 'classSeats.level', 'teachers.fullName as teacherName'])
    .where('lessons.unitId', '=', context.unit.id)
    .where('lessons.date', '>=', context.today)
    .where('lessons.date', '<=', addCalendarDays(context.today, OFFERED_DAY_COUNT))
    .where('lessons.status', '=', 'scheduled')
    .where(matchUpcomingLesson(context))
    .where(guestSeatCount, '>', 0);
  if (condition) query = query.where(condition);
  if (level) query = query.where(sql<boolean>`lower(class_seats.level) = lower(${level})`);
  if (search) query = query.where(matchSearch('classSeats.searchName', search));
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<boolean>`(lessons.date, lessons.start, lessons.id) > (${sortKey})`);
  }
  return query
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .orderBy('lessons.id')
    .limit(limit + 1)
    .execute();
}
