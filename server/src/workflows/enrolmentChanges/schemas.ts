import { z } from 'zod';
import { createOptionalTextSchema, dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { leavingReasonSchema, settlementModeSchema } from '../../modules/enrolments/index.js';

export const previewLeavingSchema = z.object({
  /** The student's last day. Defaults to today. */
  endDate: dateSchema.optional(),
  /** Defaults to `prorated`. */
  settlementMode: settlementModeSchema.optional(),
  /** Issues an invoice for the settlement's `uninvoicedAmount`. */
  issuesInvoice: z.boolean().optional(),
});

export const cancelEnrolmentSchema = previewLeavingSchema.extend({
  leavingReason: leavingReasonSchema.nullish(),
  /** A note in the staff's own words. */
  reason: createOptionalTextSchema(300),
  /** Compared with the settlement's `unpaidAmount`. */
  expectedAmount: expectedAmountSchema,
});
export type LeavingInput = z.infer<typeof cancelEnrolmentSchema>;

export const settlementSchema = z
  .object({
    enrolmentId: z.string(),
    className: z.string(),
    currency: z.string(),
    endDate: z.string(),
    /** The first day on which another student can take the seat. */
    seatFreeOn: z.string(),
    settlementMode: settlementModeSchema,
    /** The uncancelled lessons of the billed period, less any that a pause waived. */
    lessonCount: z.number(),
    takenLessonCount: z.number(),
    takenLessonsAmount: z.string(),
    cancellationFeePct: z.number(),
    /** Zero unless `settlementMode` is `prorated`. */
    cancellationFee: z.string(),
    /** What the enrolment's tuition comes to. */
    chargeAmount: z.string(),
    /** The part of `chargeAmount` that no invoice has. It is owed only with `issuesInvoice`. */
    uninvoicedAmount: z.string(),
    issuesInvoice: z.boolean(),
    paidAmount: z.string(),
    /** Taken off the enrolment's installments. */
    reducedAmount: z.string(),
    /** What was paid above the charge. It settles other installments of whoever paid it, or stays as credit. */
    creditAmount: z.string(),
    // What the enrolment's tuition invoices owe afterwards.
    unpaidAmount: z.string(),
    lateFee: z.string(),
  })
  .meta({ id: 'Settlement' });
export type Settlement = z.infer<typeof settlementSchema>;

export const departurePreviewSchema = z.object({ settlements: z.array(settlementSchema) });
export type DeparturePreview = z.infer<typeof departurePreviewSchema>;

export const transferEnrolmentSchema = z.object({
  classId: idSchema,
  /** Defaults to today, or to the new class's first day when that is later. */
  startDate: dateSchema.optional(),
  /** Adds or gives back the preview's `priceDifference`. */
  appliesPriceDifference: z.boolean().optional(),
  /** Whether the result counts the attendance and scores of both classes. Defaults to `isSameCourse`. */
  combinesResults: z.boolean().optional(),
});
export type TransferInput = z.infer<typeof transferEnrolmentSchema>;

export const transferPreviewSchema = z
  .object({
    currency: z.string(),
    startDate: z.string(),
    isSameCourse: z.boolean(),
    remainingLessonCount: z.number(),
    /** Negative when the new class is cheaper. Null when the two prices cannot be compared. */
    priceDifference: z.string().nullable(),
    /** True when `priceDifference` is for each month still to be invoiced, and not for the remaining lessons. */
    isMonthly: z.boolean(),
  })
  .meta({ id: 'TransferPreview' });
export type TransferPreview = z.infer<typeof transferPreviewSchema>;

export const undoEffectSchema = z
  .object({
    currency: z.string(),
    /** Added to what the student is charged. Negative when a charge is taken off. */
    chargeChange: z.string(),
    deletedMarkCount: z.number(),
    deletedScoreCount: z.number(),
  })
  .meta({ id: 'EnrolmentUndoEffect' });
export type UndoEffect = z.infer<typeof undoEffectSchema>;
