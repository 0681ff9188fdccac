import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { classSummarySchema } from '../classes/schemas.js';

const enrolmentStatusSchema = z.enum(['active', 'finished', 'cancelled']).meta({ id: 'EnrolmentStatus' });
export const enrolmentResultSchema = z.enum(['passed', 'failed']).meta({ id: 'EnrolmentResult' });

export const enrolmentSchema = z
  .object({
    id: z.string(),
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    slots: classSummarySchema.shape.slots,
    teacherName: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    status: enrolmentStatusSchema,
    startDate: z.string(),
    endDate: z.string().nullable(),
    /** Null for teachers, as is `cancellationReason`. */
    discountPct: z.number().nullable(),
    cancellationReason: z.string().nullable(),
    transferredToClassName: z.string().nullable(),
    /** Fixed when the class closes, with `attendancePct` and `result`. */
    finalGrade: z.number().nullable(),
    attendancePct: z.number().nullable(),
    result: z.union([enrolmentResultSchema, z.null()]),
  })
  .meta({ id: 'Enrolment' });
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const discountPctSchema = z.number().min(0).max(100).multipleOf(0.01);

export const createEnrolmentSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  startDate: dateSchema.optional(),
  discountPct: discountPctSchema.nullish(),
});
export type CreateEnrolmentInput = z.infer<typeof createEnrolmentSchema>;

export const enrolmentQuerySchema = pageQuerySchema.extend({
  classId: idSchema.optional(),
  studentId: idSchema.optional(),
  status: enrolmentStatusSchema.optional(),
});
export type EnrolmentQuery = z.infer<typeof enrolmentQuerySchema>;

export const updateEnrolmentSchema = z.object({ startDate: dateSchema });

export const cancelEnrolmentSchema = z.object({
  /** The student's last day. Defaults to today. */
  endDate: dateSchema.optional(),
  reason: createOptionalTextSchema(300),
});
export type CancelEnrolmentInput = z.infer<typeof cancelEnrolmentSchema>;

export const transferEnrolmentSchema = createEnrolmentSchema.pick({ classId: true, startDate: true });
export type TransferEnrolmentInput = z.infer<typeof transferEnrolmentSchema>;
