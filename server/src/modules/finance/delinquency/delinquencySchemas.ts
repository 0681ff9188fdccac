import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import { dateSchema, idSchema } from '../../../http/schemas.js';
import { payerKindSchema } from '../payers/payerSchemas.js';

/** `from` and `to` limit the due dates. The amounts are always as of today. */
const delinquencyFilterSchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  unitId: idSchema.optional(),
});
export type DelinquencyFilter = z.infer<typeof delinquencyFilterSchema>;

export const delinquencyQuerySchema = pageQuerySchema.extend(delinquencyFilterSchema.shape);
export type DelinquencyQuery = z.infer<typeof delinquencyQuerySchema>;

const overdueAmountsSchema = z.object({
  currency: z.string(),
  /** Unpaid principal. */
  overdueAmount: z.string(),
  lateFee: z.string(),
  amountDue: z.string(),
});
export type OverdueAmounts = z.infer<typeof overdueAmountsSchema>;

const delinquentStudentSchema = overdueAmountsSchema
  .extend({
    studentId: z.string(),
    studentName: z.string(),
    /** A student whose overdue invoices have several payers is listed once for each. */
    payerId: z.string(),
    payerName: z.string(),
    payerKind: payerKindSchema,
    unitId: z.string(),
    unitName: z.string(),
    oldestDueDate: z.string(),
    daysOverdue: z.number(),
    /** The overdue installments, oldest first. */
    installmentIds: z.array(z.string()),
    /** The payer has reported a transfer that staff have not answered. */
    hasOpenNotice: z.boolean(),
    /** An online charge of one of installmentIds has an unknown outcome. */
    hasUnconfirmedCharge: z.boolean(),
    guardianName: z.string().nullable(),
    /** The payer's. A guardian without one falls back to the student's. */
    contactPhone: z.string().nullable(),
    contactEmail: z.string().nullable(),
  })
  .meta({ id: 'DelinquentStudent' });
export type DelinquentStudent = z.infer<typeof delinquentStudentSchema>;

export const delinquencyReportSchema = createPageSchema(delinquentStudentSchema)
  .extend({ totals: z.array(overdueAmountsSchema.extend({ studentCount: z.number() })) })
  .meta({ id: 'DelinquencyReport' });
export type DelinquencyReport = z.infer<typeof delinquencyReportSchema>;

export const studentBalanceSchema = z
  .object({
    currency: z.string(),
    /** The principal of every outstanding installment, future ones included. */
    unpaidAmount: z.string(),
    overdueAmount: z.string(),
    lateFee: z.string(),
  })
  .meta({ id: 'StudentBalance' });
export type StudentBalance = z.infer<typeof studentBalanceSchema>;
