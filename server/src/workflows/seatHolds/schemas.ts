import { z } from 'zod';
import { dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { classSummarySchema } from '../../modules/classes/index.js';
import { seatHoldSchema } from '../../modules/enrolments/index.js';
import { invoicePlanSchema, tuitionPreviewSchema } from '../../modules/finance/index.js';

export const joinWaitingListSchema = z.object({ studentId: idSchema });

export const extendHoldSchema = z.object({ endDate: dateSchema });

export const acceptOfferSchema = z.object({
  /** Compared with the total of the offer's `agreedPlan`, or with 0 when it has none. */
  expectedAmount: expectedAmountSchema,
  expectedEnrolmentFee: expectedAmountSchema,
});
export type AcceptOfferInput = z.infer<typeof acceptOfferSchema>;

export const seatOfferSchema = z
  .object({
    ...seatHoldSchema.shape,
    teacherName: z.string(),
    classStartDate: z.string(),
    classEndDate: z.string(),
    /** What acceptance stores and invoices. Null unless the caller can accept. */
    offer: z
      .object({
        terms: z.object({
          billingMode: classSummarySchema.shape.billingMode,
          discountName: z.string().nullable(),
          enrolmentFee: z.string().nullable(),
        }),
        /** Null when the class has no price. */
        agreedPlan: z.union([invoicePlanSchema, z.null()]),
        tuition: tuitionPreviewSchema,
      })
      .nullable(),
  })
  .meta({ id: 'SeatOffer' });
export type SeatOffer = z.infer<typeof seatOfferSchema>;
