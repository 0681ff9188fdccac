import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { amountSchema, dateSchema } from '../../../http/schemas.js';
import { deferIfLockedSchema } from '../../finance/index.js';

const paymentNoticeStatusSchema = z
  .enum(['open', 'confirmed', 'declined'])
  .meta({ id: 'PaymentNoticeStatus' });

/** A payer's report of a transfer. It is never money. */
export const paymentNoticeSchema = z
  .object({
    id: z.string(),
    status: paymentNoticeStatusSchema,
    payerId: z.string(),
    payerName: z.string(),
    studentNames: z.array(z.string()),
    /** The reported installments, except those that have moved to another payer since. */
    installmentIds: z.array(z.string()),
    amount: z.string(),
    reportedOn: z.string(),
    /** Changes when the photo of the proof is replaced. */
    proofKey: z.string().nullable(),
  })
  .meta({ id: 'PaymentNotice' });
export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;

/** Of several installments: `pending` when all have an open notice, `declined` when one's last notice was declined. */
export const noticeStatusSchema = z.enum(['pending', 'declined']).nullable();
export type NoticeStatus = z.infer<typeof noticeStatusSchema>;

export const noticeQuerySchema = pageQuerySchema.extend({ status: paymentNoticeStatusSchema.optional() });
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;

/** `amount` and `receivedOn` default to the reported ones. */
export const confirmNoticeSchema = z.object({
  amount: amountSchema.optional(),
  receivedOn: dateSchema.optional(),
  deferIfLocked: deferIfLockedSchema,
  method: z.enum(['pix', 'transfer']).default('transfer'),
});
export type ConfirmNoticeInput = z.infer<typeof confirmNoticeSchema>;
