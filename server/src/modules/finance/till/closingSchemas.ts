import { z } from 'zod';
import { amountSchema, createOptionalTextSchema, dateSchema } from '../../../http/schemas.js';

export const previewClosingSchema = z.object({
  /** Defaults to today. */
  date: dateSchema.optional(),
  /** Defaults to the float of the caller's latest closing. */
  openingFloat: amountSchema.optional(),
  /** Cash that left the drawer other than as a refund, such as a bank deposit. */
  cashRemoved: amountSchema.optional(),
  countedAmount: amountSchema.optional(),
});
export type PreviewClosingInput = z.infer<typeof previewClosingSchema>;

export const closeTillSchema = previewClosingSchema.extend({
  countedAmount: amountSchema,
  note: createOptionalTextSchema(300),
});
export type CloseTillInput = z.infer<typeof closeTillSchema>;

export const cashCountSchema = z
  .object({
    currency: z.string(),
    openingFloat: z.string(),
    /** Cash receipts, less those that were voided. */
    cashIn: z.string(),
    cashRefunded: z.string(),
    cashRemoved: z.string(),
    expectedAmount: z.string(),
    countedAmount: z.string(),
    /** countedAmount less expectedAmount. Negative when cash is missing. */
    difference: z.string(),
  })
  .meta({ id: 'CashCount' });
export type CashCount = z.infer<typeof cashCountSchema>;

export const tillClosingSchema = z
  .object({
    ...cashCountSchema.shape,
    id: z.string(),
    userId: z.string(),
    staffName: z.string(),
    date: z.string(),
    closedAt: z.date(),
    note: z.string().nullable(),
    /** True when cash moved after closedAt. The till can then be closed again. */
    isOutdated: z.boolean(),
  })
  .meta({ id: 'TillClosing' });
export type TillClosing = z.infer<typeof tillClosingSchema>;
