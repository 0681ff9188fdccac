import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { formatMonth, getLaterDate } from '../../../values/dates.js';
import { buildInvoicePlan } from '../invoices/invoicePlan.js';
import type { NewInvoice } from '../invoices/invoiceWriteQueries.js';
import type { PendingFee } from './pendingChargeQueries.js';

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
