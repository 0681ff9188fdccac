import { z } from 'zod';
import { paymentMethodSchema } from '../payments/paymentSchemas.js';
import { tillClosingSchema } from './closingSchemas.js';

/** Amounts are net of corrections. paymentCount counts receipts, except voided and reversed ones. */
const subtotalSchema = z.object({ amount: z.string(), paymentCount: z.number() });
const methodSubtotalSchema = subtotalSchema.extend({ method: paymentMethodSchema });

export const paymentTotalsSchema = subtotalSchema
  .extend({
    /** The last day of the period. */
    date: z.string(),
    today: z.string(),
    currency: z.string(),
    /** The closed tills that the caller may see. Empty for a period of several days. */
    closings: z.array(tillClosingSchema),
    byMethod: z.array(methodSubtotalSchema),
    /** A null userId groups the money that no staff member took. */
    byStaffMember: z.array(
      subtotalSchema.extend({
        userId: z.string().nullable(),
        name: z.string().nullable(),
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
    date: z.string(),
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
