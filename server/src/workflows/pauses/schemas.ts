import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { pauseBillingSchema } from '../../modules/enrolments/index.js';

export const createPauseSchema = z.object({
  startDate: dateSchema,
  /** The last day of the pause. Without one, `billing` waits until it is set. */
  endDate: dateSchema.nullish(),
  billing: pauseBillingSchema,
});
export type PauseInput = z.infer<typeof createPauseSchema>;

export const updatePauseSchema = createPauseSchema.partial();

export const previewPauseSchema = createPauseSchema.extend({
  /** The pause of the enrolment that the request would change. */
  pauseId: idSchema.optional(),
});
export type PreviewPauseInput = z.infer<typeof previewPauseSchema>;

export const pausePreviewSchema = z
  .object({
    currency: z.string(),
    /** The enrolment's uncancelled lessons, and those of them in the pause. */
    lessonCount: z.number(),
    pausedLessonCount: z.number(),
    /** The first lesson after the pause. */
    returnDate: z.string().nullable(),
    /** True when the course has no invoice yet. The figures are then those of an invoice at the agreed terms. */
    isInvoicePending: z.boolean(),
    waivedAmount: z.string(),
    /** The part of `waivedAmount` that had been paid. */
    creditAmount: z.string(),
    postponedInstallmentCount: z.number(),
    /** The earliest due date of an unpaid installment, from the pause's first day on. */
    nextDueDate: z.string().nullable(),
    unpaidAmount: z.string(),
  })
  .meta({ id: 'PausePreview' });
export type PausePreview = z.infer<typeof pausePreviewSchema>;
