import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { classSummarySchema } from '../classes/index.js';
import { pauseSchema } from './pauses/pauseSchemas.js';

const enrolmentStatusSchema = z.enum(['active', 'finished', 'cancelled']).meta({ id: 'EnrolmentStatus' });
export const enrolmentResultSchema = z.enum(['passed', 'failed']).meta({ id: 'EnrolmentResult' });
export const leavingReasonSchema = z
  .enum(['moving_away', 'price', 'timetable', 'teaching', 'other'])
  .meta({ id: 'LeavingReason' });
export const settlementModeSchema = z
  .enum(['prorated', 'due_to_date', 'full_amount'])
  .meta({ id: 'SettlementMode' });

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
    pauses: z.array(pauseSchema),
    startDate: z.string(),
    /** The last day. On an active enrolment, a leaving or a transfer has set it. */
    endDate: z.string().nullable(),
    /** A change that has not taken effect, and can be undone. */
    scheduledChange: z.enum(['leaving', 'transfer']).nullable(),
    /** Null for teachers. */
    discountPct: z.number().nullable(),
    /** Null when no price was agreed, and for everyone but staff. */
    terms: z
      .object({
        billingMode: classSummarySchema.shape.billingMode,
        price: z.string(),
        discountAmount: z.string(),
        /** What transfers added, or gave back when it is negative. */
        priceDifference: z.string().nullable(),
        /** After the discount and the difference: of the course, or of one month. */
        amount: z.string(),
        discountName: z.string().nullable(),
        installmentCount: z.number(),
        firstDueDate: z.string(),
        enrolmentFee: z.string().nullable(),
        payerName: z.string(),
      })
      .nullable(),
    /** The payer chosen for this enrolment. Null when it follows the student's, and for teachers. */
    payerId: z.string().nullable(),
    /** Null for everyone but staff, like `leavingReason` and `settlementMode`. */
    cancellationReason: z.string().nullable(),
    leavingReason: z.union([leavingReasonSchema, z.null()]),
    settlementMode: z.union([settlementModeSchema, z.null()]),
    transferredFromClassName: z.string().nullable(),
    transferredToClassName: z.string().nullable(),
    /** Fixed when the class closes, with `attendancePct` and `result`. */
    finalGrade: z.number().nullable(),
    attendancePct: z.number().nullable(),
    result: z.union([enrolmentResultSchema, z.null()]),
  })
  .meta({ id: 'Enrolment' });
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const enrolmentQuerySchema = pageQuerySchema.extend({
  classId: idSchema.optional(),
  studentId: idSchema.optional(),
  status: enrolmentStatusSchema.optional(),
});
export type EnrolmentQuery = z.infer<typeof enrolmentQuerySchema>;

export const updateEnrolmentSchema = z.object({ startDate: dateSchema });
