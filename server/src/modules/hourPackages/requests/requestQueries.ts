import { sql, type Insertable } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import type { LessonRequests } from '../../../database/schema.generated.js';
import { decodeCursor } from '../../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../../http/schemas.js';
import { isChargedAbsence } from '../../classes/index.js';
import { selectVisiblePackages } from '../queries.js';
import type { LessonRequest, RequestKind, RequestQuery } from './requestSchemas.js';

const sortKeySchema = z.tuple([dateSchema, timeSchema, idSchema]);

/**
 * For a row of `lesson_requests`: it still awaits an answer. A requested time lapses when it passes. A cancellation
 * outlasts the lesson and an absence, and lapses when the lesson is moved, attended or cancelled.
 */
export function matchPendingRequest({ now, unit }: UnitContext) {
  return sql<boolean>`(lesson_requests.status = 'open' and case lesson_requests.kind
    when 'cancel' then exists (
      select from lessons
      where id = lesson_requests.lesson_id and (date, start) = (lesson_requests.date, lesson_requests.start)
        and (status = 'scheduled' or status = 'held' and ${isChargedAbsence}))
    else lesson_requests.date + lesson_requests.start::time > ${now}::timestamptz at time zone ${unit.timeZone}
      and not exists (select from lessons where id = lesson_requests.lesson_id and status <> 'scheduled') end)`;
}

function selectVisibleRequests(context: UnitContext) {
  return selectVisiblePackages(context)
    .innerJoin('lessonRequests', 'lessonRequests.packageId', 'hourPackages.id')
    .select([
      'lessonRequests.id',
      'lessonRequests.packageId',
      'lessonRequests.date',
      'lessonRequests.start',
      'lessonRequests.minutes',
      'lessonRequests.isLate',
      'hourPackages.studentId',
      'classes.teacherId',
      'students.fullName as studentName',
      'teachers.fullName as teacherName',
      sql<RequestKind>`lesson_requests.kind`.as('kind'),
      sql<LessonRequest['lesson']>`(
        select json_build_object('id', id, 'date', date, 'start', start) from lessons where id = lesson_id
      )`.as('lesson'),
      matchPendingRequest(context).as('isPending'),
    ])
    .where('lessonRequests.unitId', '=', context.unit.id);
}

export function findRequest(context: UnitContext, id: string) {
  return selectVisibleRequests(context).where('lessonRequests.id', '=', id).executeTakeFirst();
}
export type RequestRow = NonNullable<Awaited<ReturnType<typeof findRequest>>>;

export function findPendingRequests(context: UnitContext, { packageId, cursor, limit }: RequestQuery) {
  let query = selectVisibleRequests(context).where(matchPendingRequest(context));
  if (packageId) query = query.where('lessonRequests.packageId', '=', packageId);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(
      sql<boolean>`(lesson_requests.date, lesson_requests.start, lesson_requests.id) > (${sortKey})`,
    );
  }
  return query
    .orderBy('lessonRequests.date')
    .orderBy('lessonRequests.start')
    .orderBy('lessonRequests.id')
    .limit(limit + 1)
    .execute();
}

function selectPendingRows(context: UnitContext) {
  return context.database
    .selectFrom('lessonRequests')
    .where('unitId', '=', context.unit.id)
    .where(matchPendingRequest(context));
}

export function findPendingLessonRequest(context: UnitContext, lessonId: string, kind: 'move' | 'cancel') {
  return selectPendingRows(context)
    .select(['id', 'createdAt as givenAt', 'isLate'])
    .where('lessonId', '=', lessonId)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

export async function sumRequestedMinutes(context: UnitContext, packageId: string) {
  const { minutes } = await selectPendingRows(context)
    .select(sql<number>`coalesce(sum(minutes), 0)::int`.as('minutes'))
    .where('packageId', '=', packageId)
    .where('kind', '=', 'book')
    .executeTakeFirstOrThrow();
  return minutes;
}

export function insertRequest(
  { database, unit, now }: UnitContext,
  values: Omit<Insertable<LessonRequests>, 'unitId' | 'createdAt'>,
) {
  return database
    .insertInto('lessonRequests')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateRequestStatus(
  { database }: UnitContext,
  id: string,
  status: 'confirmed' | 'declined' | 'withdrawn',
) {
  await database.updateTable('lessonRequests').set({ status }).where('id', '=', id).execute();
}

/** Declines the packages' requests for a new time. A request to cancel a past lesson still needs its answer. */
export async function closeOpenRequests({ database }: UnitContext, packageIds: string[]) {
  await database
    .updateTable('lessonRequests')
    .set({ status: 'declined' })
    .where(sql<boolean>`package_id = any(${packageIds}::uuid[])`)
    .where('status', '=', 'open')
    .where('kind', '<>', 'cancel')
    .execute();
}
