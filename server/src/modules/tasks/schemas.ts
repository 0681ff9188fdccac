import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from '../../http/schemas.js';

export const taskSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    unitName: z.string(),
    title: z.string(),
    note: z.string().nullable(),
    dueAt: z.date(),
    /** `dueAt` in the unit's time zone. */
    dueDate: z.string(),
    dueTime: z.string(),
    isOverdue: z.boolean(),
    done: z.boolean(),
    assigneeId: z.string().nullable(),
    assigneeName: z.string().nullable(),
    leadId: z.string().nullable(),
    leadName: z.string().nullable(),
    studentId: z.string().nullable(),
    studentName: z.string().nullable(),
  })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;

export const createTaskSchema = z.object({
  title: createTextSchema(300),
  // A task raised for a WhatsApp message quotes up to 4,096 characters, and must stay editable.
  note: createOptionalTextSchema(5000),
  /** Defaults to now. */
  dueAt: instantSchema.optional(),
  /** Sets `dueAt` from a date and time in the unit's time zone. */
  localDueAt: z.object({ date: dateSchema, time: timeSchema }).optional(),
  assigneeId: idSchema.nullish(),
  leadId: idSchema.nullish(),
  studentId: idSchema.nullish(),
});
export type CreateTaskInput = z.infer<typeof createTaskSchema>;

export const updateTaskSchema = createTaskSchema.extend({ done: z.boolean() }).partial();
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;

export const taskQuerySchema = pageQuerySchema.extend({
  done: booleanQuerySchema.optional(),
  /** `today` is everything due until the end of the unit's day, overdue tasks included. */
  due: z.literal('today').optional(),
  assigneeId: idSchema.optional(),
  leadId: idSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const taskAssigneeSchema = z.object({ id: z.string(), displayName: z.string() });
