import { z } from 'zod';
import { createPageSchema } from '../../../http/pagination.js';

const unsettledInvoiceSchema = z
  .object({
    enrolmentId: z.string(),
    studentName: z.string(),
    className: z.string(),
    endDate: z.string(),
    invoiceId: z.string(),
    invoiceNumber: z.number(),
    /** The unpaid installments that are due after `endDate`. */
    installmentCount: z.number(),
    unpaidAmount: z.string(),
  })
  .meta({ id: 'UnsettledInvoice' });

export const unsettledInvoicesSchema = createPageSchema(unsettledInvoiceSchema).extend({
  /** Of every page. */
  invoiceCount: z.number(),
});
export type UnsettledInvoices = z.infer<typeof unsettledInvoicesSchema>;
