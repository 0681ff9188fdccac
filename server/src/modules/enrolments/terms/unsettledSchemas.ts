import { z } from 'zod';

export const unsettledInvoiceSchema = z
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
export type UnsettledInvoice = z.infer<typeof unsettledInvoiceSchema>;
