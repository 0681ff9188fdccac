import { z } from 'zod';

const id = z.string();

/** What happened in a unit. An event carries only a type and ids, which also decide who may receive it. */
export const unitEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('activity'), unitId: id, entity: z.string(), entityId: id }),
  z.object({ type: z.literal('task'), unitId: id, taskId: id }),
  z.object({ type: z.literal('lead'), unitId: id, leadId: id }),
  z.object({ type: z.literal('conversation'), unitId: id, contactId: id }),
  z.object({ type: z.literal('pay'), unitId: id, contactId: id }),
  z.object({ type: z.literal('message'), unitId: id, messageId: id }),
  z.object({ type: z.literal('account'), unitId: id, userId: id }),
  z.object({ type: z.literal('installment'), unitId: id, studentId: id, invoiceId: id, installmentId: id }),
  z.object({ type: z.literal('attendance'), unitId: id, studentId: id, classId: id, lessonId: id }),
  z.object({ type: z.literal('grade'), unitId: id, studentId: id, classId: id, assessmentId: id.optional() }),
  z.object({ type: z.literal('schedule'), unitId: id, classId: id }),
  z.object({ type: z.literal('coursework'), unitId: id, classId: id, studentId: id.optional() }),
  z.object({ type: z.literal('notification'), unitId: id, recipientId: id }),
  z.object({ type: z.literal('announcement'), unitId: id, classId: id.optional() }),
  z.object({ type: z.literal('guardian'), unitId: id, guardianId: id }),
  z.object({ type: z.literal('student'), unitId: id, studentId: id }),
]);
export type UnitEvent = z.infer<typeof unitEventSchema>;

/** Everything that the server sends on /live. */
export const liveMessageSchema = z
  .union([unitEventSchema, z.object({ type: z.enum(['ready', 'heartbeat', 'resync']) })])
  .meta({ id: 'LiveMessage' });
export type LiveMessage = z.infer<typeof liveMessageSchema>;

/** The only message that a client sends. */
export const authenticationMessageSchema = z.object({
  type: z.literal('authenticate'),
  accessToken: z.string(),
});
