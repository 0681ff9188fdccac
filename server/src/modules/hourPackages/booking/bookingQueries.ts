import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor } from '../../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../../http/schemas.js';
import { isChargedAbsence, lessonUsesHours, selectLessonDetails } from '../../classes/index.js';
import { matchPendingRequest } from '../requests/requestQueries.js';
import type { PackageLessonQuery } from './bookingSchemas.js';

const sortKeySchema = z.tuple([dateSchema, timeSchema, idSchema]);

function selectPrivateLessons(context: UnitContext) {
  return selectLessonDetails(context)
    .innerJoin('settings', 'settings.unitId', 'lessons.unitId')
    .select([
      'settings.cancellationNoticeHours',
      lessonUsesHours.as('usesHours'),
      isChargedAbsence.as('isChargedAbsence'),
      sql<boolean>`exists (
        select from lesson_requests where lesson_id = lessons.id and ${matchPendingRequest(context)}
      )`.as('hasPendingRequest'),
    ])
    .where('classes.isPrivate', '=', true);
}

export function findPrivateLesson(context: UnitContext, id: string) {
  return selectPrivateLessons(context).where('lessons.id', '=', id).executeTakeFirst();
}
export type PrivateLessonRow = NonNullable<Awaited<ReturnType<typeof findPrivateLesson>>>;

export function findPackageLessons(
  context: UnitContext,
  packageId: string,
  { group, cursor, limit }: PackageLessonQuery,
) {
  const isBooked = group === 'booked';
  const order = isBooked ? 'asc' : 'desc';
  let query = selectPrivateLessons(context)
    .where('lessons.classId', '=', packageId)
    .where('lessons.status', isBooked ? '=' : '<>', 'scheduled');
  if (cursor) {
    const sortKey = sql`(${sql.join(decodeCursor(cursor, sortKeySchema))})`;
    query = query.where(sql`(lessons.date, lessons.start, lessons.id)`, isBooked ? '>' : '<', sortKey);
  }
  return query
    .orderBy('lessons.date', order)
    .orderBy('lessons.start', order)
    .orderBy('lessons.id', order)
    .limit(limit + 1)
    .execute();
}

export function findUncancelledLessons({ database }: UnitContext, packageId: string) {
  return database
    .selectFrom('lessons')
    .select(['date', 'start', 'minutes'])
    .where('classId', '=', packageId)
    .where('status', '<>', 'cancelled')
    .execute();
}
