import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { recordActivity } from '../../activity/index.js';
import {
  findRoom,
  findRoomByName,
  findRooms,
  mergeRoomRows,
  updateRoomRow,
  upsertRoom,
} from './roomQueries.js';
import type { Room, RoomQuery, UpdateRoomInput } from './roomSchemas.js';

export async function listRooms(context: UnitContext, query: RoomQuery): Promise<Page<Room>> {
  return toPage(await findRooms(context, query), query.limit, (room) => [room.searchName, room.id]);
}

async function getRoom(context: UnitContext, id: string): Promise<Room> {
  const room = await findRoom(context, id);
  if (!room) throw new NotFoundError('room', id);
  return room;
}

/** The id of the room called `name`, which it creates or restores. null and undefined pass through. */
export async function resolveRoomId(
  context: UnitContext,
  name: string | null | undefined,
): Promise<string | null | undefined> {
  return name && (await upsertRoom(context, name)).id;
}

async function assertNameAvailable(context: UnitContext, name: string, roomId?: string): Promise<void> {
  const room = await findRoomByName(context, name);
  if (room && room.id !== roomId) {
    throw new ConflictError('room_name_taken', `roomId ${room.id} has that name`, { name: room.name });
  }
}

async function completeRoomChange(context: UnitContext, id: string): Promise<Room> {
  const room = await getRoom(context, id);
  await recordActivity(context, {
    type: 'room_saved',
    parameters: { name: room.name },
    entity: 'room',
    entityId: id,
  });
  return room;
}

export async function createRoom(context: UnitContext, name: string): Promise<Room> {
  await assertNameAvailable(context, name);
  const { id } = await upsertRoom(context, name);
  return completeRoomChange(context, id);
}

export async function updateRoom(context: UnitContext, id: string, input: UpdateRoomInput): Promise<Room> {
  const { upcomingLessonCount } = await getRoom(context, id);
  if (input.name) await assertNameAvailable(context, input.name, id);
  if (input.isArchived && upcomingLessonCount > 0) {
    throw new ConflictError('room_in_use', `roomId ${id} has ${upcomingLessonCount} upcoming lessons`);
  }
  await updateRoomRow(context, id, input);
  return completeRoomChange(context, id);
}

/** The room that remains is archived only if both were. */
export async function mergeRooms(context: UnitContext, id: string, duplicateId: string): Promise<Room> {
  const room = await getRoom(context, id);
  const duplicate = await getRoom(context, duplicateId);
  if (id === duplicateId) throw new InvalidFieldError('duplicateId', 'same_record', 'duplicateId equals id');
  await mergeRoomRows(context, id, duplicateId);
  await updateRoomRow(context, id, { isArchived: room.isArchived && duplicate.isArchived });
  const parameters = { name: room.name, duplicateName: duplicate.name };
  await recordActivity(context, { type: 'rooms_merged', parameters, entity: 'room', entityId: id });
  return getRoom(context, id);
}
