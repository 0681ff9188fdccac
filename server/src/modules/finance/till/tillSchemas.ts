import { z } from 'zod';
import { dateSchema } from '../../../http/schemas.js';
import { paymentMethodSchema } from '../payments/paymentSchemas.js';

/** Amounts are net of corrections. paymentCount counts receipts, except voided and reversed ones. */
const subtotalSchema = z.object({ amount: z.string(), paymentCount: z.number() });
const methodSubtotalSchema = subtotalSchema.extend({ method: paymentMethodSchema });

export const paymentTotalsSchema = subtotalSchema
  .extend({
    date: z.string(),
    today: z.string(),
    currency: z.string(),
    /** When the caller closed their own till of this date. */
    closedAt: z.date().nullable(),
    byMethod: z.array(methodSubtotalSchema),
    /** A null userId groups the money that no staff member took. */
    byStaffMember: z.array(
      subtotalSchema.extend({
        userId: z.string().nullable(),
        name: z.string().nullable(),
        closedAt: z.date().nullable(),
        byMethod: z.array(methodSubtotalSchema),
      }),
    ),
  })
  .meta({ id: 'PaymentTotals' });
export type PaymentTotals = z.infer<typeof paymentTotalsSchema>;

export const tillEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['receipt', 'void', 'refund', 'reversal']).meta({ id: 'TillEntryKind' }),
    receiptId: z.string(),
    receiptNumber: z.number(),
    payerId: z.string(),
    payerName: z.string(),
    currency: z.string(),
    /** Negative for a correction. A day's entries sum to its revenue. */
    amount: z.string(),
    method: paymentMethodSchema,
    /** Whose till holds the entry. */
    staffName: z.string().nullable(),
  })
  .meta({ id: 'TillEntry' });
export type TillEntry = z.infer<typeof tillEntrySchema>;

export const closeTillSchema = z.object({
  /** Defaults to today. */
  date: dateSchema.optional(),
});

export const tillClosingSchema = z
  .object({ id: z.string(), userId: z.string(), date: z.string(), closedAt: z.date() })
  .meta({ id: 'TillClosing' });
export type TillClosing = z.infer<typeof tillClosingSchema>;
