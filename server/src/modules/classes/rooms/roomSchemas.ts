import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../../../http/schemas.js';

const MAX_NAME_LENGTH = 60;

/** A room's name, whatever its accents and letter case. A new name creates the room, and an archived one restores it. */
export const roomNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);

export const roomSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    isArchived: z.boolean(),
    /** Scheduled lessons from today on. */
    upcomingLessonCount: z.number(),
  })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof roomSchema>;

export const roomQuerySchema = pageQuerySchema.extend({ isArchived: booleanQuerySchema.optional() });
export type RoomQuery = z.infer<typeof roomQuerySchema>;

export const createRoomSchema = z.object({ name: createTextSchema(MAX_NAME_LENGTH) });

export const updateRoomSchema = createRoomSchema.extend({ isArchived: z.boolean() }).partial();
export type UpdateRoomInput = z.infer<typeof updateRoomSchema>;

export const mergeRoomSchema = z.object({
  /** The room that disappears. */
  duplicateId: idSchema,
});
