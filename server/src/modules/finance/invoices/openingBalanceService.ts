import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { buildInvoicePlan } from './invoicePlan.js';
import { issueInvoices } from './invoiceService.js';
import { findOpeningBalances, type NewInvoice } from './invoiceWriteQueries.js';

// An invoice takes several kilobytes of memory until it is inserted.
const BATCH_SIZE = 1_000;

export interface OpeningBalance {
  studentId: string;
  /** Above zero, with no more decimals than the unit's currency. */
  amount: string;
  dueDate: string;
}

/** Leaves out each balance whose student already has an opening balance imported with that dueDate. */
async function filterNewOpeningBalances<TBalance extends Omit<OpeningBalance, 'amount'>>(
  context: UnitContext,
  balances: TBalance[],
): Promise<TBalance[]> {
  const getKey = ({ studentId, dueDate }: Omit<OpeningBalance, 'amount'>): string =>
    `${studentId} ${dueDate}`;
  const existingKeys = new Set((await findOpeningBalances(context)).map(getKey));
  return balances.filter((balance) => !existingKeys.has(getKey(balance)));
}

function buildInvoice({ unit }: UnitContext, { studentId, amount, dueDate }: OpeningBalance): NewInvoice {
  const description = getTranslator(unit.language, 'finance')('invoiceItems.openingBalance');
  const items = [{ description, quantity: 1, unitPrice: amount }];
  const plan = buildInvoicePlan({ items, firstDueDate: dueDate }, unit.currency);
  return { ...plan, id: randomUUID(), studentId, kind: 'other', items, openingBalanceDueDate: dueDate };
}

/**
 * Issues a one-installment invoice for each new balance and returns their count. It records no activity
 * and publishes no event. The caller serializes concurrent imports of a unit.
 */
export async function createOpeningBalanceInvoices(
  context: UnitContext,
  balances: OpeningBalance[],
): Promise<number> {
  const newBalances = await filterNewOpeningBalances(context, balances);
  for (let index = 0; index < newBalances.length; index += BATCH_SIZE) {
    const batch = newBalances.slice(index, index + BATCH_SIZE);
    await issueInvoices(
      context,
      batch.map((balance) => buildInvoice(context, balance)),
    );
  }
  return newBalances.length;
}
