import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { addCalendarDays, formatMonth, getLaterDate, getNextDueDate } from '../../../values/dates.js';
import { calculatePercentage } from '../../../values/money.js';
import { proratePrice } from '../../enrolments/index.js';
import { buildInvoicePlan } from '../invoices/invoicePlan.js';
import type { NewInvoice } from '../invoices/invoiceWriteQueries.js';
import { getMonthPrice } from './agreedPlan.js';
import type { PendingFee, PendingMonth } from './pendingChargeQueries.js';

export function describeTuition(
  { unit }: UnitContext,
  className: string,
  billedMonth: string | null,
): string {
  return billedMonth ? `${className} · ${formatMonth(billedMonth, unit.language)}` : className;
}

export function buildFeeInvoice(
  { unit, today }: UnitContext,
  { enrolmentId, studentId, className, enrolmentFee, firstDueDate }: Omit<PendingFee, 'studentName'>,
): NewInvoice {
  const description = getTranslator(unit.language, 'finance')('invoiceItems.enrolmentFee', { className });
  const items = [{ description, quantity: 1, unitPrice: enrolmentFee }];
  const plan = buildInvoicePlan({ items, firstDueDate: getLaterDate(firstDueDate, today) }, unit.currency);
  return { ...plan, id: randomUUID(), kind: 'other', enrolmentId, studentId, items };
}

/** Null when the month has nothing to charge. An invoice is never issued overdue. */
export function buildMonthInvoice(context: UnitContext, pending: PendingMonth): NewInvoice | null {
  const { enrolmentId, studentId, className, month, lessonCount, chargedLessonCount } = pending;
  const { currency } = context.unit;
  if (chargedLessonCount === 0) return null;
  const share = { lessonCount, remainingLessonCount: chargedLessonCount };
  const unitPrice = proratePrice(getMonthPrice(pending, month), share, currency);
  const discountPct = pending.discountPct ?? 0;
  if (calculatePercentage(unitPrice, discountPct, currency).gte(unitPrice)) return null;

  const agreedDueDate = getLaterDate(getNextDueDate(month, pending.defaultDueDay), pending.firstDueDate);
  const firstDueDate = getLaterDate(addCalendarDays(agreedDueDate, pending.postponedDayCount), context.today);
  const items = [{ description: describeTuition(context, className, month), quantity: 1, unitPrice }];
  const plan = buildInvoicePlan({ items, discountPct, firstDueDate }, currency);
  return { ...plan, id: randomUUID(), kind: 'tuition', enrolmentId, studentId, billedMonth: month, items };
}
