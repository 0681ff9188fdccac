import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { formatAmount } from '../../../values/money.js';
import { recordActivities } from '../../activity/index.js';
import { assertCanLowerDebt } from '../financeAccess.js';
import { publishInstallmentEvents } from '../notifications.js';
import { buildInvoicePlan } from './invoicePlan.js';
import { issueInvoices } from './invoiceService.js';
import type { NewInvoice } from './invoiceWriteQueries.js';
import { markInvoicesCancelled } from './openingBalanceQueries.js';

// An invoice takes several kilobytes of memory until it is inserted.
const BATCH_SIZE = 1_000;

export interface OpeningBalance {
  studentId: string;
  /** Above zero, with no more decimals than the unit's currency. */
  amount: string;
  dueDate: string;
  /** Defaults to the student's payer. */
  payerId?: string;
}

function buildInvoice(
  { unit }: UnitContext,
  { studentId, payerId, amount, dueDate }: OpeningBalance,
): NewInvoice {
  const description = getTranslator(unit.language, 'finance')('invoiceItems.openingBalance');
  const items = [{ description, quantity: 1, unitPrice: amount }];
  const plan = buildInvoicePlan({ items, firstDueDate: dueDate }, unit.currency);
  return {
    ...plan,
    id: randomUUID(),
    studentId,
    payerId,
    kind: 'other',
    items,
    openingBalanceDueDate: dueDate,
  };
}

/** Issues a one-installment invoice for each balance. It records no activity. */
export async function createOpeningBalanceInvoices(
  context: UnitContext,
  balances: OpeningBalance[],
): Promise<void> {
  for (let index = 0; index < balances.length; index += BATCH_SIZE) {
    const batch = balances.slice(index, index + BATCH_SIZE);
    await issueInvoices(
      context,
      batch.map((balance) => buildInvoice(context, balance)),
    );
  }
}

/** Cancels any number of invoices in a fixed number of statements. The caller has checked that they hold no money. */
export async function cancelOpeningBalanceInvoices(
  context: UnitContext,
  invoiceIds: string[],
): Promise<void> {
  if (invoiceIds.length === 0) return;
  assertCanLowerDebt(context, 'cancelling an opening balance');
  const { id: unitId, currency } = context.unit;
  const installments = await markInvoicesCancelled(context, invoiceIds);
  await recordActivities(
    context,
    installments.map(({ invoiceId, number, amount, studentId, fullName }) => ({
      type: 'invoice_cancelled',
      parameters: { name: fullName, number, currency, amount: formatAmount(amount, currency) },
      unitId,
      entity: 'invoice',
      entityId: invoiceId,
      personId: studentId,
    })),
  );
  await publishInstallmentEvents(context, installments);
}
