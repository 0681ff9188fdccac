import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, idSchema, searchSchema } from '../../http/schemas.js';

const moveActionSchema = z.enum(['accept', 'decline', 'withdraw']);
export type MoveAction = z.infer<typeof moveActionSchema>;

export const studentMoveSchema = z
  .object({
    id: z.string(),
    status: z.enum(['pending', 'accepted', 'declined', 'withdrawn']),
    unitId: z.string(),
    unitName: z.string(),
    toUnitId: z.string(),
    toUnitName: z.string(),
    /** The student's record in the caller's unit. The receiving unit has one only after accepting. */
    studentId: z.string().nullable(),
    studentName: z.string(),
    note: z.string().nullable(),
    declineReason: z.string().nullable(),
    /** The time of the latest status change. */
    updatedAt: z.date(),
    allowedActions: z.array(moveActionSchema),
  })
  .meta({ id: 'StudentMove' });
export type StudentMove = z.infer<typeof studentMoveSchema>;

export const studentMoveDetailSchema = studentMoveSchema
  .extend({
    /** What the receiving unit needs in order to decide. Null unless the caller may accept. */
    review: z
      .object({
        birthDate: z.string().nullable(),
        guardianNames: z.array(z.string()),
        latestLevel: z.string().nullable(),
        /** A student of the receiving unit who is probably the same person. */
        existingStudent: z.object({ id: z.string(), fullName: z.string() }).nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'StudentMoveDetail' });
export type StudentMoveDetail = z.infer<typeof studentMoveDetailSchema>;

export const moveStateSchema = z.object({
  /** The latest request to move the student out, or the move that brought them. */
  latestMove: z.union([studentMoveSchema, z.null()]),
  canRequest: z.boolean(),
});
export type MoveState = z.infer<typeof moveStateSchema>;

export const destinationSchema = z
  .object({ id: z.string(), name: z.string() })
  .meta({ id: 'MoveDestination' });
export type Destination = z.infer<typeof destinationSchema>;

export const destinationQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type DestinationQuery = z.infer<typeof destinationQuerySchema>;

export const requestMoveSchema = z.object({ toUnitId: idSchema, note: createOptionalTextSchema(500) });
export type RequestMoveInput = z.infer<typeof requestMoveSchema>;

export const acceptMoveSchema = z.object({
  /** Continues this record of the receiving unit, and creates none. */
  existingStudentId: idSchema.optional(),
});

export const declineMoveSchema = z.object({ reason: createOptionalTextSchema(500) });
