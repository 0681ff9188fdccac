import { z } from 'zod';
import { dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { enrolmentSchema } from '../../modules/enrolments/index.js';
import { tuitionPreviewSchema } from '../../modules/finance/index.js';
import { expectedMaterialAmountsSchema } from '../../modules/inventory/index.js';

export const createEnrolmentSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  startDate: dateSchema.optional(),
  discountPct: z.number().min(0).max(100).multipleOf(0.01).nullish(),
  /** Pays this enrolment's invoices. Defaults to the student's payer. */
  payerId: idSchema.nullish(),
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

/** Whether enrolling and renewing raise invoices, for staff who may not read the settings. */
export const enrolmentBillingSchema = z.object({ unitId: z.string(), autoCollect: z.boolean() });
