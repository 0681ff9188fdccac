import { z } from 'zod';
import { dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { classSummarySchema } from '../../modules/classes/index.js';
import { enrolmentSchema } from '../../modules/enrolments/index.js';
import { invoicePlanSchema, tuitionPreviewSchema } from '../../modules/finance/index.js';
import { expectedMaterialAmountsSchema } from '../../modules/inventory/index.js';

export const createEnrolmentSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  startDate: dateSchema.optional(),
  discountPct: z.number().min(0).max(100).multipleOf(0.01).nullish(),
  /** One of the unit's named discounts, in place of `discountPct`. */
  discountId: idSchema.nullish(),
  /** Charges only the lessons from `startDate` on, in installments that end with the class. */
  prorate: z.boolean().optional(),
  waiveEnrolmentFee: z.boolean().optional(),
  /** Takes a seat that is held for the waiting list. Its holder waits again, first in line. */
  overridesWaitingList: z.boolean().optional(),
  /** Pays this enrolment's invoices. Defaults to the student's payer. */
  payerId: idSchema.nullish(),
  /** Copies to hand over with the enrolment. */
  materialIds: z.array(idSchema).max(20).optional(),
  expectedMaterialAmounts: expectedMaterialAmountsSchema,
  /** Compared with the tuition invoice's total, or with 0 when none is issued. */
  expectedAmount: expectedAmountSchema,
  /** Compared with the total of the preview's `agreedPlan`, or with 0 when it has none. */
  expectedAgreedTotal: expectedAmountSchema,
  expectedEnrolmentFee: expectedAmountSchema,
});
export type CreateEnrolmentInput = z.infer<typeof createEnrolmentSchema>;

export const createdEnrolmentSchema = z.object({
  ...enrolmentSchema.shape,
  tuitionOutcome: tuitionPreviewSchema.shape.outcome,
  tuitionInvoiceId: z.string().nullable(),
  contractOutcome: z.enum(['generated', 'blocked', 'no_template']),
});
export type CreatedEnrolment = z.infer<typeof createdEnrolmentSchema>;

export const enrolmentPreviewInputSchema = createEnrolmentSchema
  .pick({
    classId: true,
    startDate: true,
    discountPct: true,
    discountId: true,
    prorate: true,
    waiveEnrolmentFee: true,
  })
  .extend({ studentId: idSchema.optional() });
export type EnrolmentPreviewInput = z.infer<typeof enrolmentPreviewInputSchema>;

export const enrolmentPreviewSchema = z
  .object({
    startDate: z.string(),
    terms: z.object({
      billingMode: classSummarySchema.shape.billingMode,
      discountName: z.string().nullable(),
      enrolmentFee: z.string().nullable(),
    }),
    /** Every payment of tuition, invoiced now or not. Null when the class has no price. */
    agreedPlan: z.union([invoicePlanSchema, z.null()]),
    /** The tuition invoice that enrolling issues. */
    tuition: tuitionPreviewSchema,
    /** What `prorate` charges, before any discount. Null unless the student joins late. */
    proration: z
      .object({
        lessonCount: z.number(),
        remainingLessonCount: z.number(),
        fullPrice: z.string(),
        price: z.string(),
      })
      .nullable(),
    /** What `waiveEnrolmentFee` waives. */
    unitEnrolmentFee: z.string().nullable(),
    /** The student's other classes at the same time. */
    clashes: z.array(z.object({ classId: z.string(), className: z.string(), firstDate: z.string() })),
    /** The student's unpaid tuition invoices for this class. */
    openInvoices: z.array(z.object({ id: z.string(), number: z.number(), unpaidAmount: z.string() })),
  })
  .meta({ id: 'EnrolmentPreview' });
export type EnrolmentPreview = z.infer<typeof enrolmentPreviewSchema>;
