import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  searchSchema,
} from '../../../http/schemas.js';
import { paymentMethodSchema } from '../payments/paymentSchemas.js';

export const payerKindSchema = z.enum(['student', 'guardian', 'company']).meta({ id: 'PayerKind' });

export const payerSchema = z
  .object({
    /** A student's or guardian's payer has that record's id. */
    id: z.string(),
    unitId: z.string(),
    kind: payerKindSchema,
    name: z.string(),
    taxId: z.string().nullable(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    /** A company's billing contact. */
    contactName: z.string().nullable(),
    /** A company's purchase order. */
    orderNumber: z.string().nullable(),
    whatsappOptOut: z.boolean(),
  })
  .meta({ id: 'Payer' });
export type Payer = z.infer<typeof payerSchema>;

export const createCompanySchema = z.object({
  name: createTextSchema(200),
  taxId: createOptionalTextSchema(40),
  contactName: createOptionalTextSchema(200),
  email: emailSchema.nullish(),
  phone: createOptionalTextSchema(40),
  orderNumber: createOptionalTextSchema(60),
  whatsappOptOut: z.boolean().optional(),
});
export type CreateCompanyInput = z.infer<typeof createCompanySchema>;

export const updateCompanySchema = createCompanySchema.partial();
export type UpdateCompanyInput = z.infer<typeof updateCompanySchema>;

export const payerBalanceSchema = z
  .object({
    currency: z.string(),
    /** The principal of every outstanding installment, future ones included. */
    unpaidAmount: z.string(),
    overdueAmount: z.string(),
    lateFee: z.string(),
    creditAmount: z.string(),
  })
  .meta({ id: 'PayerBalance' });
export type PayerBalance = z.infer<typeof payerBalanceSchema>;

export const payerSummarySchema = z
  .object({
    ...payerSchema.shape,
    ...payerBalanceSchema.shape,
    /** The students whose default payer this is, or who have an unpaid invoice or an enrolment with it. */
    students: z.array(z.object({ id: z.string(), fullName: z.string() })),
  })
  .meta({ id: 'PayerSummary' });
export type PayerSummary = z.infer<typeof payerSummarySchema>;

export const payerQuerySchema = pageQuerySchema.extend({
  kind: payerKindSchema.optional(),
  /** A name, or a company's tax id. */
  search: searchSchema,
});
export type PayerQuery = z.infer<typeof payerQuerySchema>;

export const payerInstallmentSchema = z
  .object({
    id: z.string(),
    number: z.number(),
    installmentCount: z.number(),
    invoiceId: z.string(),
    invoiceNumber: z.number(),
    studentId: z.string(),
    studentName: z.string(),
    description: z.string(),
    dueDate: z.string(),
    daysOverdue: z.number(),
    /** True on and after the due date. */
    isDue: z.boolean(),
    unpaidAmount: z.string(),
    lateFee: z.string(),
    amountDue: z.string(),
  })
  .meta({ id: 'PayerInstallment' });
export type PayerInstallment = z.infer<typeof payerInstallmentSchema>;

export const payerAccountSchema = z
  .object({
    ...payerSummarySchema.shape,
    today: z.string(),
    /** The amountDue of the installments that are due. */
    dueNowAmount: z.string(),
    /** overdueAmount and lateFee together. */
    overdueAmountDue: z.string(),
    /** Every outstanding installment, oldest first. */
    installments: z.array(payerInstallmentSchema),
  })
  .meta({ id: 'PayerAccount' });
export type PayerAccount = z.infer<typeof payerAccountSchema>;

export const payerHistoryEntrySchema = z
  .object({
    id: z.string(),
    kind: z
      .enum(['receipt', 'void', 'refund', 'reversal', 'discount', 'write_off', 'settlement', 'undo'])
      .meta({ id: 'PayerHistoryKind' }),
    /** A receipt's receivedOn, or the day on which any other entry was made. */
    date: z.string(),
    currency: z.string(),
    /** Negative for every kind but `receipt`. */
    amount: z.string(),
    method: z.union([paymentMethodSchema, z.null()]),
    receiptId: z.string().nullable(),
    receiptNumber: z.number().nullable(),
    /** Set on a discount or write-off. */
    invoiceId: z.string().nullable(),
    studentNames: z.array(z.string()),
    /** Null for students and guardians. */
    reason: z.string().nullable(),
  })
  .meta({ id: 'PayerHistoryEntry' });
export type PayerHistoryEntry = z.infer<typeof payerHistoryEntrySchema>;

export const historySortKeySchema = z.tuple([dateSchema, z.string().regex(/^\d{1,18}$/)]);

export const changePayerSchema = z.object({
  /** The student, one of their guardians, or a company. */
  payerId: idSchema,
  /** Moves the previous payer's open invoices of this student. Receipts and credit never move. */
  moveOpenInvoices: z.boolean(),
});
export type ChangePayerInput = z.infer<typeof changePayerSchema>;

export const studentPayerSchema = z
  .object({
    payer: payerSchema,
    /** The student and their guardians. Any company can also be chosen. */
    options: z.array(payerSchema),
    // The current payer's open invoices of this student, which a change can move.
    openInvoiceCount: z.number(),
    currency: z.string(),
    unpaidAmount: z.string(),
  })
  .meta({ id: 'StudentPayer' });
export type StudentPayer = z.infer<typeof studentPayerSchema>;
