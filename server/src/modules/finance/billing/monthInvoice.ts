import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { addCalendarDays, getLaterDate, getNextDueDate } from '../../../values/dates.js';
import { calculatePercentage, formatAmount, sumAmounts } from '../../../values/money.js';
import { proratePrice } from '../../enrolments/index.js';
import { buildInvoicePlan } from '../invoices/invoicePlan.js';
import type { NewInvoice } from '../invoices/invoiceWriteQueries.js';
import { getMonthPrice } from './agreedPlan.js';
import { describeTuition } from './chargeInvoices.js';
import type { PendingMonth } from './pendingChargeQueries.js';

interface ChangeReduction {
  /** The id of the pause, or of the enrolment for its leaving. */
  changeId: string;
  amount: string;
}

/** An invoice at its agreed price, with the effects of earlier pauses and leavings kept apart so that they can be undone. */
export interface PendingInvoice extends NewInvoice {
  reductions?: ChangeReduction[];
  postponingPauseIds?: string[];
}

export function getReducedTotal({ total, reductions = [] }: PendingInvoice): Big {
  return new Big(total).minus(sumAmounts(reductions.map(({ amount }) => amount)));
}

/** Discounts what the invoice would charge. Its reductions stay, so that undoing one of them charges that share. */
export function discountReducedTotal(invoice: PendingInvoice, currency: string): PendingInvoice {
  const reducedTotal = getReducedTotal(invoice);
  const total = formatAmount(new Big(invoice.total).minus(reducedTotal), currency);
  return {
    ...invoice,
    total,
    discount: formatAmount(reducedTotal.plus(invoice.discount), currency),
    installments: invoice.installments.map((installment) => ({ ...installment, amount: total })),
  };
}

function calculateReductions(pending: PendingMonth, total: string, currency: string): ChangeReduction[] {
  const { enrolmentId, lessons, leavingDate, settlementMode, cancellationFeePct } = pending;
  const priceShare = (share: PendingMonth['lessons']): string =>
    proratePrice(total, { lessonCount: lessons.length, remainingLessonCount: share.length }, currency);
  const pauseIds = new Set(lessons.flatMap(({ waivingPauseId }) => waivingPauseId ?? []));
  const waivers = [...pauseIds].map((changeId) => ({
    changeId,
    amount: priceShare(lessons.filter(({ waivingPauseId }) => waivingPauseId === changeId)),
  }));
  if (leavingDate === null || settlementMode === 'full_amount' || settlementMode === 'due_to_date')
    return waivers;

  const untakenAmount = priceShare(
    lessons.filter(({ date, waivingPauseId }) => date > leavingDate && !waivingPauseId),
  );
  // An import ends an enrolment with no settlement, and so with no fee.
  const hasFee =
    settlementMode !== null &&
    lessons.some(({ date, waivingPauseId }) => date <= leavingDate && !waivingPauseId);
  const fee = calculatePercentage(untakenAmount, hasFee ? Number(cancellationFeePct) : 0, currency);
  return [
    ...waivers,
    { changeId: enrolmentId, amount: formatAmount(new Big(untakenAmount).minus(fee), currency) },
  ];
}

function calculateDueDate(pending: PendingMonth): { dueDate: string; postponingPauseIds: string[] } {
  let dueDate = getLaterDate(getNextDueDate(pending.month, pending.defaultDueDay), pending.firstDueDate);
  const postponingPauseIds: string[] = [];
  for (const { id, startDate, dayCount } of pending.postponingPauses) {
    if (dueDate < startDate) break;
    dueDate = addCalendarDays(dueDate, dayCount);
    postponingPauseIds.push(id);
  }
  return { dueDate, postponingPauseIds };
}

/**
 * Null when the month has nothing to charge, unless a pause waived it: undoing that pause needs an invoice to restore.
 * An invoice is never issued overdue.
 */
export function buildMonthInvoice(context: UnitContext, pending: PendingMonth): PendingInvoice | null {
  const { enrolmentId, studentId, className, month, lessons, leavingDate, settlementMode } = pending;
  const { currency } = context.unit;
  const unitPrice = formatAmount(new Big(getMonthPrice(pending, month)), currency);
  const discountPct = pending.discountPct ?? 0;
  if (lessons.length === 0 || calculatePercentage(unitPrice, discountPct, currency).gte(unitPrice))
    return null;
  const { dueDate, postponingPauseIds } = calculateDueDate(pending);
  if (settlementMode === 'due_to_date' && leavingDate !== null && dueDate > leavingDate) return null;

  const items = [{ description: describeTuition(context, className, month), quantity: 1, unitPrice }];
  const plan = buildInvoicePlan(
    { items, discountPct, firstDueDate: getLaterDate(dueDate, context.today) },
    currency,
  );
  const invoice: PendingInvoice = {
    ...plan,
    id: randomUUID(),
    kind: 'tuition',
    enrolmentId,
    studentId,
    billedMonth: month,
    items,
    reductions: calculateReductions(pending, plan.total, currency).filter(({ amount }) =>
      new Big(amount).gt(0),
    ),
    postponingPauseIds,
  };
  const hasWaiver = lessons.some(({ waivingPauseId }) => waivingPauseId !== null);
  return hasWaiver || getReducedTotal(invoice).gt(0) ? invoice : null;
}
