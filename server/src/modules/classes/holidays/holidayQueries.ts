import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor } from '../../../http/pagination.js';
import { dateSchema, idSchema } from '../../../http/schemas.js';
import { isLessonTimeFree, restoredLessonStatus } from '../lessons/lessonQueries.js';
import { matchRestorableLesson } from '../lessons/privateLessonQueries.js';
import type { DateRange } from '../schedule/schedule.js';
import type { HolidayQuery } from './holidaySchemas.js';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

function selectVisibleHolidays({ database, unit }: UnitContext) {
  return database
    .selectFrom('holidays')
    .select(['id', 'name', 'startDate', 'endDate'])
    .where('unitId', '=', unit.id);
}

export function findHoliday(context: UnitContext, id: string) {
  return selectVisibleHolidays(context).where('id', '=', id).executeTakeFirst();
}

export function findHolidaysInRange(context: UnitContext, { startDate, endDate }: DateRange) {
  return selectVisibleHolidays(context)
    .where('endDate', '>=', startDate)
    .where('startDate', '<=', endDate)
    .execute();
}

export function findHolidays(context: UnitContext, { from, to, cursor, limit }: HolidayQuery) {
  let query = selectVisibleHolidays(context).select(
    sql<number>`(select count(*)::int from lessons where holiday_id = holidays.id)`.as(
      'cancelledLessonCount',
    ),
  );
  if (from) query = query.where('endDate', '>=', from);
  if (to) query = query.where('startDate', '<=', to);
  if (cursor)
    query = query.where(sql<SqlBool>`(start_date, id) > (${sql.join(decodeCursor(cursor, sortKeySchema))})`);
  return query
    .orderBy('startDate')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

export function insertHoliday({ database, unit }: UnitContext, values: DateRange & { name: string }) {
  return database
    .insertInto('holidays')
    .values({ ...values, unitId: unit.id })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findOpenClassesInRange({ database, unit }: UnitContext, { startDate, endDate }: DateRange) {
  return database
    .selectFrom('classes')
    .selectAll()
    .where('unitId', '=', unit.id)
    .where('closedAt', 'is', null)
    .where('endDate', '>=', startDate)
    .where('startDate', '<=', endDate)
    .execute();
}

export function cancelHolidayLessons(
  { database }: UnitContext,
  holiday: DateRange & { id: string },
  classIds: string[],
) {
  return database
    .updateTable('lessons')
    .set({ status: 'cancelled', holidayId: holiday.id })
    .where(sql<SqlBool>`class_id = any(${classIds}::uuid[])`)
    .where('status', '=', 'scheduled')
    .where('date', '>=', holiday.startDate)
    .where('date', '<=', holiday.endDate)
    .returning(['id', 'date', 'start'])
    .execute();
}

/** For a row of `lessons`: a holiday on its date other than `excludedId`, or NULL. */
export function selectCoveringHolidayId(excludedId: string | null = null) {
  return sql<string | null>`(
    select id from holidays
    where unit_id = lessons.unit_id and id is distinct from ${excludedId}
      and lessons.date between start_date and end_date
    limit 1)`;
}

/**
 * Restores the lessons of `classIds` that the holiday cancelled, unless another holiday covers their date,
 * another lesson has their time or their hour package cannot take them.
 * Those of any other class, which is closed, are restored when it is reopened.
 */
export async function deleteHolidayRow({ database, unit }: UnitContext, id: string, classIds: string[]) {
  const otherHolidayId = selectCoveringHolidayId(id);
  const isClassOpen = sql<boolean>`class_id = any(${classIds}::uuid[])`;
  await database
    .updateTable('lessons')
    .set({
      holidayId: otherHolidayId,
      status: sql`case when ${otherHolidayId} is null and ${isClassOpen} and ${isLessonTimeFree}
        and ${matchRestorableLesson(id)} then ${restoredLessonStatus} else status end`,
      cancelledByClosing: sql`not ${isClassOpen}`,
    })
    .where('holidayId', '=', id)
    .execute();
  await database.deleteFrom('holidays').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
