import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import {
  amountSchema,
  booleanQuerySchema,
  createTextSchema,
  dateSchema,
  expectedAmountSchema,
  idSchema,
  searchSchema,
} from '../../../http/schemas.js';
import { adjustmentSchema } from '../adjustments/adjustmentSchemas.js';
import { payerKindSchema } from '../payers/payerSchemas.js';
import { paymentMethodSchema, paymentSchema } from '../payments/paymentSchemas.js';

const invoiceKindSchema = z.enum(['tuition', 'material', 'other']).meta({ id: 'InvoiceKind' });
export const invoiceStatusSchema = z
  .enum(['open', 'partial', 'paid', 'cancelled'])
  .meta({ id: 'InvoiceStatus' });

const installmentSchema = z
  .object({
    id: z.string(),
    invoiceId: z.string(),
    number: z.number(),
    dueDate: z.string(),
    amount: z.string(),
    paidAmount: z.string(),
    status: z.enum(['pending', 'overdue', 'paid']).meta({ id: 'InstallmentStatus' }),
    /** False once the installment is paid or its invoice is cancelled. */
    outstanding: z.boolean(),
    daysOverdue: z.number(),
    lateFee: z.string(),
    /** The unpaid principal and the late fee. Zero unless the installment is outstanding. */
    amountDue: z.string(),
    paidAt: z.date().nullable(),
    paidOn: z.string().nullable(),
    method: z.union([paymentMethodSchema, z.null()]),
    /** The latest payment that has not been reversed, for its receipt. */
    lastPaymentId: z.string().nullable(),
    /** What the caller may do to the installment now. */
    allowedActions: z.array(
      z.enum(['record_payment', 'change_due_date', 'adjust']).meta({ id: 'InstallmentAction' }),
    ),
  })
  .meta({ id: 'Installment' });
export type Installment = z.infer<typeof installmentSchema>;

const invoiceItemSchema = z.object({
  description: z.string(),
  quantity: z.number(),
  unitPrice: z.string(),
  amount: z.string(),
  materialId: z.string().nullable(),
});

export const invoiceSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    number: z.number(),
    studentId: z.string(),
    studentName: z.string(),
    payerId: z.string(),
    payerName: z.string(),
    payerKind: payerKindSchema,
    enrolmentId: z.string().nullable(),
    /** The first day of the month that a monthly invoice covers. */
    billedMonth: z.string().nullable(),
    kind: invoiceKindSchema,
    status: invoiceStatusSchema,
    currency: z.string(),
    discount: z.string(),
    /** What adjustments and forgiving refunds have taken off the total. */
    adjustedAmount: z.string(),
    total: z.string(),
    paidAmount: z.string(),
    /** The unpaid principal of the overdue installments. */
    overdueAmount: z.string(),
    lateFee: z.string(),
    /** The sum of the installments' amountDue, future ones included. */
    amountDue: z.string(),
    createdAt: z.date(),
    issuedOn: z.string(),
    renegotiatedFromInvoiceId: z.string().nullable(),
    renegotiatedToInvoiceId: z.string().nullable(),
    /** What the caller may do to the invoice now. */
    allowedActions: z.array(z.enum(['renegotiate', 'cancel']).meta({ id: 'InvoiceAction' })),
    items: z.array(invoiceItemSchema),
    installments: z.array(installmentSchema),
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceDetailSchema = z
  .object({
    ...invoiceSchema.shape,
    payments: z.array(paymentSchema),
    adjustments: z.array(adjustmentSchema),
  })
  .meta({ id: 'InvoiceDetail' });
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

const invoiceTermsSchema = z.object({
  discount: amountSchema.optional(),
  /** A percentage of the subtotal, in place of `discount`. */
  discountPct: z.number().min(0).max(100).multipleOf(0.01).optional(),
  /** Defaults to 1. */
  installmentCount: z.number().int().min(1).max(60).optional(),
  /** Defaults to the unit's next default due day. */
  firstDueDate: dateSchema.optional(),
});
export type InvoiceTerms = z.infer<typeof invoiceTermsSchema>;

const invoiceItemInputSchema = z.object({
  description: createTextSchema(200),
  quantity: z.number().int().min(1).max(9999),
  unitPrice: amountSchema,
});
export type InvoiceItemInput = z.infer<typeof invoiceItemInputSchema> & { materialId?: string | null };

export const previewInvoiceSchema = invoiceTermsSchema.extend({
  items: z
    .array(invoiceItemInputSchema.omit({ description: true }))
    .min(1)
    .max(50),
});
export type PreviewInvoiceInput = z.infer<typeof previewInvoiceSchema>;

export const createInvoiceSchema = invoiceTermsSchema.extend({
  studentId: idSchema,
  enrolmentId: idSchema.nullish(),
  /** Defaults to the enrolment's payer, else the student's. */
  payerId: idSchema.nullish(),
  kind: invoiceKindSchema,
  items: z.array(invoiceItemInputSchema).min(1).max(50),
});

/** An item's link to a material is set by services, never by a request. */
export interface CreateInvoiceInput extends z.infer<typeof createInvoiceSchema> {
  items: InvoiceItemInput[];
}

export const invoicePlanSchema = z
  .object({
    currency: z.string(),
    subtotal: z.string(),
    discount: z.string(),
    /** What an enrolment's waived pauses and leaving take off. `total` and `installments` are net of it. */
    settledAmount: z.string().optional(),
    total: z.string(),
    installments: z.array(z.object({ number: z.number(), dueDate: z.string(), amount: z.string() })),
  })
  .meta({ id: 'InvoicePlan' });
export type InvoicePlan = z.infer<typeof invoicePlanSchema>;

export const tuitionPreviewSchema = z
  .object({
    /** `invoice` when the enrolment gets one; otherwise the reason that it does not. */
    outcome: z.enum(['invoice', 'auto_collect_off', 'no_price', 'zero_total']).meta({ id: 'TuitionOutcome' }),
    plan: z.union([invoicePlanSchema, z.null()]),
  })
  .meta({ id: 'TuitionPreview' });
export type TuitionPreview = z.infer<typeof tuitionPreviewSchema>;

export const uninvoicedEnrolmentSchema = z
  .object({
    id: z.string(),
    className: z.string(),
    tuitionAmount: z.string().nullable(),
    installmentCount: z.number().nullable(),
    /** Null once the agreed date has passed. */
    firstDueDate: z.string().nullable(),
    /** Null when only `discountAmount` describes the discount. */
    discountPct: z.number().nullable(),
    discountAmount: z.string(),
    /** Null unless the enrolment has a payer of its own. */
    payerName: z.string().nullable(),
  })
  .meta({ id: 'UninvoicedEnrolment' });
export type UninvoicedEnrolment = z.infer<typeof uninvoicedEnrolmentSchema>;

export const renegotiationSchema = invoiceTermsSchema.extend({ waiveLateFees: z.boolean().optional() });
export type RenegotiationInput = z.infer<typeof renegotiationSchema>;

/** `expectedAmount` is compared with the new invoice's total. */
export const renegotiateInvoiceSchema = renegotiationSchema.extend({ expectedAmount: expectedAmountSchema });
export type RenegotiateInvoiceInput = z.infer<typeof renegotiateInvoiceSchema>;

export const updateInstallmentSchema = z.object({ dueDate: dateSchema });

export const invoiceFilterSchema = z.object({
  studentId: idSchema.optional(),
  payerId: idSchema.optional(),
  enrolmentId: idSchema.optional(),
  status: invoiceStatusSchema.optional(),
  overdue: booleanQuerySchema.optional(),
  /** A renegotiated invoice has the status `cancelled`. */
  renegotiated: booleanQuerySchema.optional(),
  /** A student's name, phone or document id, or an invoice number. */
  search: searchSchema,
});
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

export const invoiceQuerySchema = pageQuerySchema.extend(invoiceFilterSchema.shape);
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;

export const invoiceTotalsSchema = z
  .object({
    /** The counts ignore the `status`, `overdue` and `renegotiated` filters. */
    counts: z.object({
      overdue: z.number(),
      open: z.number(),
      partial: z.number(),
      paid: z.number(),
      cancelled: z.number(),
      /** The part of `cancelled` that another invoice replaces. */
      renegotiated: z.number(),
    }),
    totals: z.array(
      z.object({
        currency: z.string(),
        paidAmount: z.string(),
        unpaidAmount: z.string(),
        overdueAmount: z.string(),
      }),
    ),
  })
  .meta({ id: 'InvoiceTotals' });
export type InvoiceTotals = z.infer<typeof invoiceTotalsSchema>;
