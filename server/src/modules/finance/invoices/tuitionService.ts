import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import type { Page } from '../../../http/pagination.js';
import { getNextDueDate } from '../../../values/dates.js';
import { getPerson } from '../../people/index.js';
import { getUnitSettings } from '../../units/index.js';
import { buildInvoicePlan, calculateDiscount } from './invoicePlan.js';
import type { InvoiceDetail, TuitionPreview, UninvoicedEnrolment } from './invoiceSchemas.js';
import { createInvoice, issueInvoices } from './invoiceService.js';
import type { NewInvoice } from './invoiceWriteQueries.js';
import { findUninvoicedEnrolments } from './tuitionQueries.js';

export interface TuitionTerms {
  /** The class's price for the whole course. */
  tuitionAmount: string | null;
  /** Defaults to 1. */
  installmentCount?: number | null;
  discountPct?: number | null;
  /** The enrolment's first day. */
  startDate: string;
  /** Defaults to the unit's first default due day that is not before startDate or today. */
  firstDueDate?: string;
}

export interface TuitionInvoiceInput extends TuitionTerms {
  enrolmentId: string;
  studentId: string;
  className: string;
}

function planTuition(
  context: UnitContext,
  { autoCollect, defaultDueDay }: { autoCollect: boolean; defaultDueDay: number },
  terms: TuitionTerms,
): TuitionPreview {
  if (!autoCollect) return { outcome: 'auto_collect_off', plan: null };
  if (terms.tuitionAmount === null) return { outcome: 'no_price', plan: null };

  const { currency } = context.unit;
  const price = new Big(terms.tuitionAmount);
  const discountPct = terms.discountPct ?? 0;
  if (calculateDiscount(price, { discountPct }, currency).gte(price)) {
    return { outcome: 'zero_total', plan: null };
  }
  const earliestDueDate = terms.startDate > context.today ? terms.startDate : context.today;
  const input = {
    items: [{ quantity: 1, unitPrice: terms.tuitionAmount }],
    discountPct,
    installmentCount: terms.installmentCount ?? 1,
    firstDueDate: terms.firstDueDate ?? getNextDueDate(earliestDueDate, defaultDueDay),
  };
  return { outcome: 'invoice', plan: buildInvoicePlan(input, currency) };
}

/** What `createTuitionInvoice` would issue for an enrolment, or why it would issue nothing. */
export async function previewTuitionInvoice(
  context: UnitContext,
  terms: TuitionTerms,
): Promise<TuitionPreview> {
  return planTuition(context, await getUnitSettings(context), terms);
}

/** Issues an enrolment's tuition invoice when auto-collect is on and there is something to charge. */
export async function createTuitionInvoice(
  context: UnitContext,
  input: TuitionInvoiceInput,
): Promise<TuitionPreview & { invoice: InvoiceDetail | null }> {
  const { outcome, plan } = await previewTuitionInvoice(context, input);
  if (!plan) return { outcome, plan, invoice: null };
  const invoice = await createInvoice(context, {
    studentId: input.studentId,
    enrolmentId: input.enrolmentId,
    kind: 'tuition',
    items: [{ description: input.className, quantity: 1, unitPrice: plan.subtotal }],
    discount: plan.discount,
    installmentCount: plan.installments.length,
    firstDueDate: plan.installments[0]?.dueDate,
  });
  return { outcome, plan, invoice };
}

/** Like `createTuitionInvoice` for many enrolments, with no activity or event. Returns the invoice count. */
export async function createTuitionInvoices(
  context: UnitContext,
  inputs: TuitionInvoiceInput[],
): Promise<number> {
  const settings = await getUnitSettings(context);
  const invoices = inputs.flatMap(({ enrolmentId, studentId, className, ...terms }): NewInvoice[] => {
    const { plan } = planTuition(context, settings, terms);
    if (!plan) return [];
    const items = [{ description: className, quantity: 1, unitPrice: plan.subtotal }];
    return [{ ...plan, id: randomUUID(), kind: 'tuition', enrolmentId, studentId, items }];
  });
  if (invoices.length > 0) await issueInvoices(context, invoices);
  return invoices.length;
}

/** The student's active enrolments that have no tuition invoice, with the terms that one would take. */
export async function listUninvoicedEnrolments(
  context: UnitContext,
  studentId: string,
): Promise<Page<UninvoicedEnrolment>> {
  await getPerson(context, studentId, 'student');
  return { items: await findUninvoicedEnrolments(context, studentId), nextCursor: null };
}
