import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../context.js';
import type { Translations } from '../../values/language.js';
import { buildInvoicePlan } from './invoicePlan.js';
import { findOpeningBalances, insertInvoices, type NewInvoice } from './invoiceWriteQueries.js';

const descriptions: Translations<string> = {
  en: 'Opening balance',
  'pt-BR': 'Saldo inicial',
  es: 'Saldo inicial',
};

export interface OpeningBalance {
  studentId: string;
  /** Above zero, with no more decimals than the unit's currency. */
  amount: string;
  dueDate: string;
}

/** Leaves out each balance whose student already has an opening balance imported with that dueDate. */
export async function filterNewOpeningBalances<TBalance extends Omit<OpeningBalance, 'amount'>>(
  context: UnitContext,
  balances: TBalance[],
): Promise<TBalance[]> {
  const getKey = ({ studentId, dueDate }: Omit<OpeningBalance, 'amount'>): string =>
    `${studentId} ${dueDate}`;
  const existingKeys = new Set((await findOpeningBalances(context)).map(getKey));
  return balances.filter((balance) => !existingKeys.has(getKey(balance)));
}

/**
 * Issues a one-installment invoice for each new balance and returns their count. It records no activity
 * and publishes no event. The caller serializes concurrent imports of a unit.
 */
export async function createOpeningBalanceInvoices(
  context: UnitContext,
  balances: OpeningBalance[],
): Promise<number> {
  const { currency, language } = context.unit;
  const newBalances = await filterNewOpeningBalances(context, balances);
  const invoices = newBalances.map(({ studentId, amount, dueDate }): NewInvoice => {
    const items = [{ description: descriptions[language], quantity: 1, unitPrice: amount }];
    const plan = buildInvoicePlan({ items, firstDueDate: dueDate }, currency);
    return { ...plan, id: randomUUID(), studentId, kind: 'other', items, openingBalanceDueDate: dueDate };
  });
  if (invoices.length > 0) await insertInvoices(context, invoices);
  return invoices.length;
}
