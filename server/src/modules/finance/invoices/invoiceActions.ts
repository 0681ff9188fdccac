import Big from 'big.js';
import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import type { Adjustment } from '../adjustments/adjustmentSchemas.js';
import type { InstallmentRow, InvoiceRow } from './invoiceQueries.js';
import type { Installment, Invoice } from './invoiceSchemas.js';

export function listInvoiceActions(
  { actor }: UnitContext,
  { status }: InvoiceRow,
): Invoice['allowedActions'] {
  if (status === 'cancelled') return [];
  const actions: Invoice['allowedActions'] = [];
  if (status !== 'paid' && hasPermission(actor, 'invoices.manage')) actions.push('renegotiate');
  if (hasPermission(actor, 'debts.reduce')) actions.push('cancel');
  return actions;
}

export function listInstallmentActions(
  { actor }: UnitContext,
  { outstanding, amount }: InstallmentRow,
  { status }: InvoiceRow,
): Installment['allowedActions'] {
  if (status === 'cancelled') return [];
  const actions: Installment['allowedActions'] = [];
  if (outstanding && hasPermission(actor, 'payments.take')) actions.push('record_payment');
  if (outstanding && hasPermission(actor, 'invoices.manage')) actions.push('change_due_date');
  if (hasPermission(actor, 'debts.reduce') && new Big(amount).gt(0)) actions.push('adjust');
  return actions;
}

/** An adjustment that a refund or an enrolment's change made is not undone alone. */
export function listAdjustmentActions(
  { actor }: UnitContext,
  { kind, isUndone }: { kind: Adjustment['kind']; isUndone: boolean },
  { status }: Pick<InvoiceRow, 'status'>,
): Adjustment['allowedActions'] {
  const isUndoable = (kind === 'discount' || kind === 'write_off') && !isUndone && status !== 'cancelled';
  return isUndoable && hasPermission(actor, 'debts.reduce') ? ['undo'] : [];
}
