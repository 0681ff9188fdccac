import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { classSummarySchema } from '../classes/schemas.js';
import { tuitionPreviewSchema } from '../finance/invoiceSchemas.js';
import { expectedMaterialAmountsSchema } from '../inventory/schemas.js';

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
    /** True when the student is archived or has the status `left`. */
    hasStudentLeft: z.boolean(),
    /** True after the class's last day. An active enrolment then only waits for its result. */
    hasClassEnded: z.boolean(),
    status: enrolmentStatusSchema,
    startDate: z.string(),
    endDate: z.string().nullable(),
    /** Null for teachers. */
    discountPct: z.number().nullable(),
    /** Null for everyone but staff. */
    cancellationReason: z.string().nullable(),
    transferredToClassName: z.string().nullable(),
    /** Fixed when the class closes, with `attendancePct` and `result`. */
    finalGrade: z.number().nullable(),
    attendancePct: z.number().nullable(),
    result: z.union([enrolmentResultSchema, z.null()]),
  })
  .meta({ id: 'Enrolment' });
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const createEnrolmentSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  startDate: dateSchema.optional(),
  discountPct: z.number().min(0).max(100).multipleOf(0.01).nullish(),
  /** Copies to hand over with the enrolment. */
  materialIds: z.array(idSchema).max(20).optional(),
  expectedMaterialAmounts: expectedMaterialAmountsSchema,
  /** Compared with the tuition invoice's total, or with 0 when none is issued. */
  expectedAmount: expectedAmountSchema,
});
export type CreateEnrolmentInput = z.infer<typeof createEnrolmentSchema>;

export const createdEnrolmentSchema = z
  .object({
    ...enrolmentSchema.shape,
    tuitionOutcome: tuitionPreviewSchema.shape.outcome,
    tuitionInvoiceId: z.string().nullable(),
    contractOutcome: z.enum(['generated', 'blocked', 'no_template']),
  })
  .meta({ id: 'CreatedEnrolment' });
export type CreatedEnrolment = z.infer<typeof createdEnrolmentSchema>;

export const enrolmentPreviewInputSchema = createEnrolmentSchema.pick({
  classId: true,
  startDate: true,
  discountPct: true,
});
export type EnrolmentPreviewInput = z.infer<typeof enrolmentPreviewInputSchema>;

export const enrolmentPreviewSchema = z.object({ startDate: z.string(), tuition: tuitionPreviewSchema });
export type EnrolmentPreview = z.infer<typeof enrolmentPreviewSchema>;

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
