import { sql, type SqlBool } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, nameSortKeySchema } from '../../../http/pagination.js';
import type { RoomQuery, UpdateRoomInput } from './roomSchemas.js';

/** For a row of `classes`. */
export const classRoomName = sql<string | null>`(select name from rooms where id = classes.room_id)`;

/** For rows of `lessons` and `classes`: the lesson's own room, or else its class's. */
export const lessonRoomId = sql<string | null>`coalesce(lessons.room_id, classes.room_id)`;
export const lessonRoomName = sql<string | null>`(select name from rooms where id = ${lessonRoomId})`;

export function selectRoomIdByName({ unit }: UnitContext, name: string | null) {
  return sql<string | null>`(
    select id from rooms where unit_id = ${unit.id} and search_name = to_search_text(${name}))`;
}

function selectRooms({ database, unit, today }: UnitContext) {
  const isUpcoming = sql`lessons.date >= ${today} and lessons.status = 'scheduled'`;
  return database
    .selectFrom('rooms')
    .selectAll()
    .select(
      sql<number>`((select count(*) from lessons where room_id = rooms.id and ${isUpcoming}) + (
        select count(*) from classes join lessons on lessons.class_id = classes.id
        where classes.room_id = rooms.id and classes.end_date >= ${today}
          and lessons.room_id is null and ${isUpcoming}))::int`.as('upcomingLessonCount'),
    )
    .where('unitId', '=', unit.id);
}

export function findRoom(context: UnitContext, id: string) {
  return selectRooms(context).where('id', '=', id).executeTakeFirst();
}

export function findRoomByName(context: UnitContext, name: string) {
  return selectRooms(context).where('id', '=', selectRoomIdByName(context, name)).executeTakeFirst();
}

export function findRooms(context: UnitContext, { isArchived, cursor, limit }: RoomQuery) {
  let query = selectRooms(context);
  if (isArchived !== undefined) query = query.where('isArchived', '=', isArchived);
  if (cursor) {
    const [searchName, id] = decodeCursor(cursor, nameSortKeySchema);
    query = query.where(sql<SqlBool>`(search_name, id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

/** Restores the room that already has `name`, and keeps its spelling. */
export function upsertRoom({ database, unit }: UnitContext, name: string) {
  return database
    .insertInto('rooms')
    .values({ name, unitId: unit.id })
    .onConflict((conflict) => conflict.columns(['unitId', 'searchName']).doUpdateSet({ isArchived: false }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateRoomRow({ database, unit }: UnitContext, id: string, values: UpdateRoomInput) {
  await database
    .updateTable('rooms')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/** Moves the classes and lessons of `duplicateId` to `roomId`, and deletes the duplicate. */
export async function mergeRoomRows({ database, unit }: UnitContext, roomId: string, duplicateId: string) {
  await database.updateTable('classes').set({ roomId }).where('roomId', '=', duplicateId).execute();
  await database.updateTable('lessons').set({ roomId }).where('roomId', '=', duplicateId).execute();
  await database.deleteFrom('rooms').where('unitId', '=', unit.id).where('id', '=', duplicateId).execute();
}
