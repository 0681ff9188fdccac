import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import type { Page } from '../../../http/pagination.js';
import { getNextMonthStart } from '../../../values/dates.js';
import { calculatePercentage } from '../../../values/money.js';
import { markEnrolmentsBilled, type AgreedTerms } from '../../enrolments/index.js';
import { getPerson } from '../../people/index.js';
import { getUnitSettings } from '../../units/index.js';
import { buildInvoicePlan } from '../invoices/invoicePlan.js';
import { getInvoice } from '../invoices/invoiceReadService.js';
import type { TuitionPreview, UninvoicedEnrolment } from '../invoices/invoiceSchemas.js';
import { issueInvoices, recordInvoiceChange } from '../invoices/invoiceService.js';
import type { NewInvoice } from '../invoices/invoiceWriteQueries.js';
import { buildFeeInvoice, describeTuition } from './chargeInvoices.js';
import { updatePendingChargesTask } from './pendingChargeService.js';
import { findUninvoicedEnrolments } from './tuitionQueries.js';

interface NewEnrolment {
  enrolmentId: string;
  studentId: string;
  className: string;
  terms: AgreedTerms;
}

/** The tuition invoice that enrolling issues, for the course or its first month, or why it issues none. */
export function planFirstInvoice(
  { unit }: UnitContext,
  autoCollect: boolean,
  terms: AgreedTerms,
): TuitionPreview {
  if (!autoCollect) return { outcome: 'auto_collect_off', plan: null };
  if (terms.price === null) return { outcome: 'no_price', plan: null };

  const price = terms.firstMonthPrice ?? terms.price;
  const discountPct = terms.discountPct ?? 0;
  if (calculatePercentage(price, discountPct, unit.currency).gte(price)) {
    return { outcome: 'zero_total', plan: null };
  }
  const input = {
    items: [{ quantity: 1, unitPrice: price }],
    discountPct,
    installmentCount: terms.billingMode === 'monthly' ? 1 : terms.installmentCount,
    firstDueDate: terms.firstDueDate,
  };
  return { outcome: 'invoice', plan: buildInvoicePlan(input, unit.currency) };
}

function buildFirstInvoices(context: UnitContext, { terms, ...enrolment }: NewEnrolment): NewInvoice[] {
  const { enrolmentId, studentId, className } = enrolment;
  const { enrolmentFee, firstDueDate, nextBillingMonth: billedMonth } = terms;
  const invoices: NewInvoice[] = [];
  const { plan } = planFirstInvoice(context, true, terms);
  if (plan) {
    const description = describeTuition(context, className, billedMonth);
    const items = [{ description, quantity: 1, unitPrice: plan.subtotal }];
    invoices.push({ ...plan, id: randomUUID(), kind: 'tuition', enrolmentId, studentId, billedMonth, items });
  }
  if (enrolmentFee) invoices.push(buildFeeInvoice(context, { ...enrolment, enrolmentFee, firstDueDate }));
  return invoices;
}

/**
 * Issues the first invoices of enrolments that start together, with no activity or event. With auto-collect off
 * it issues nothing, and a task asks staff to confirm the months and fees.
 */
export async function billNewEnrolments(
  context: UnitContext,
  enrolments: NewEnrolment[],
): Promise<NewInvoice[]> {
  if (!(await getUnitSettings(context)).autoCollect) {
    await updatePendingChargesTask(context);
    return [];
  }
  const invoices = enrolments.flatMap((enrolment) => buildFirstInvoices(context, enrolment));
  if (invoices.length > 0) await issueInvoices(context, invoices);
  const firstMonth = enrolments[0]?.terms.nextBillingMonth ?? context.today;
  await markEnrolmentsBilled(
    context,
    enrolments.map(({ enrolmentId }) => enrolmentId),
    getNextMonthStart(firstMonth),
  );
  return invoices;
}

/** Like `billNewEnrolments`, with each invoice's activity. Returns the tuition invoice's id. */
export async function billNewEnrolment(
  context: UnitContext,
  enrolment: NewEnrolment,
): Promise<string | null> {
  const invoices = await billNewEnrolments(context, [enrolment]);
  for (const { id, total } of invoices) {
    await recordInvoiceChange(context, 'invoice_created', await getInvoice(context, id), { amount: total });
  }
  return invoices.find(({ kind }) => kind === 'tuition')?.id ?? null;
}

/** The student's active enrolments whose course has no tuition invoice, with their agreed terms. */
export async function listUninvoicedEnrolments(
  context: UnitContext,
  studentId: string,
): Promise<Page<UninvoicedEnrolment>> {
  await getPerson(context, studentId, 'student');
  return { items: await findUninvoicedEnrolments(context, studentId), nextCursor: null };
}
