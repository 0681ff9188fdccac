import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { capAmount, sumAmounts } from '../../../values/money.js';
import { getInvoice } from '../invoices/invoiceReadService.js';
import { issueInvoice, previewInvoice } from '../invoices/invoiceService.js';
import { publishInstallmentEvents } from '../notifications.js';
import { findDebts, type DebtRow } from '../payments/debtQueries.js';
import { findChangeAdjustments, insertAdjustments, type AdjustmentRow } from './adjustmentQueries.js';
import {
  reduceInstallments,
  restoreInstallments,
  toUndoAdjustment,
  type Reduction,
} from './reductionService.js';
import {
  findEnrolmentFeeInstallments,
  findTuitionInstallments,
  type TuitionInstallmentRow,
} from './tuitionChangeQueries.js';

export interface TuitionChange {
  enrolmentId: string;
  /** The id of the enrolment or pause that makes the change. `undoTuitionChange` takes it. */
  changeId: string;
  /** At the currency's scale. */
  amount: Big;
}

function allocateReduction(amount: Big, installments: TuitionInstallmentRow[]): Reduction[] {
  const reductions: Reduction[] = [];
  let remainingAmount = amount;
  for (const debt of installments) {
    const reducedAmount = capAmount(remainingAmount, debt.chargedAmount);
    if (reducedAmount.gt(0)) reductions.push({ debt, amount: reducedAmount });
    remainingAmount = remainingAmount.minus(reducedAmount);
  }
  return reductions;
}

interface ReductionResult {
  reducedAmount: Big;
  /** What had been paid above the new amounts. */
  creditAmount: Big;
}

async function applyReductions(
  context: UnitContext,
  changeId: string,
  reductions: Reduction[],
): Promise<ReductionResult> {
  if (reductions.length === 0) return { reducedAmount: new Big(0), creditAmount: new Big(0) };
  const creditAmount = await reduceInstallments(context, reductions, { kind: 'settlement', changeId });
  await publishInstallmentEvents(
    context,
    reductions.map(({ debt }) => debt),
  );
  return { reducedAmount: sumAmounts(reductions.map(({ amount }) => amount)), creditAmount };
}

/**
 * Takes up to `amount` off the enrolment's tuition installments, from the last one back. The caller decides whether
 * the actor may lower a debt.
 */
export async function reduceTuition(
  context: UnitContext,
  { enrolmentId, changeId, amount }: TuitionChange,
): Promise<ReductionResult> {
  const installments = await findTuitionInstallments(context, enrolmentId);
  return applyReductions(context, changeId, allocateReduction(amount, installments));
}

export async function waiveEnrolmentFee(
  context: UnitContext,
  { enrolmentId, changeId }: Omit<TuitionChange, 'amount'>,
): Promise<ReductionResult> {
  const installments = await findEnrolmentFeeInstallments(context, enrolmentId);
  const amount = sumAmounts(installments.map(({ chargedAmount }) => chargedAmount));
  return applyReductions(context, changeId, allocateReduction(amount, installments));
}

function filterByDebts(adjustments: AdjustmentRow[], debts: DebtRow[]): AdjustmentRow[] {
  const installmentIds = new Set(debts.map(({ installmentId }) => installmentId));
  return adjustments.filter(({ installmentId }) => installmentIds.has(installmentId));
}

/** A cancelled or renegotiated invoice cannot reopen, so what was taken off it is owed on a new invoice. */
async function invoiceRestoredCharge(
  context: UnitContext,
  invoiceId: string,
  adjustments: AdjustmentRow[],
): Promise<void> {
  const {
    number: invoiceNumber,
    studentId,
    payerId,
    kind,
    enrolmentId,
  } = await getInvoice(context, invoiceId);
  const t = getTranslator(context.unit.language, 'finance');
  const unitPrice = sumAmounts(adjustments.map(({ amount }) => amount)).toFixed();
  const items = [
    { description: t('invoiceItems.restoredCharge', { invoiceNumber }), quantity: 1, unitPrice },
  ];
  const plan = await previewInvoice(context, { items });
  await issueInvoice(context, { ...plan, items, studentId, payerId, kind, enrolmentId });
}

/** Reverses what the change did to the tuition. A second call changes nothing. */
export async function undoTuitionChange(context: UnitContext, changeId: string): Promise<void> {
  const adjustments = await findChangeAdjustments(context, changeId);
  if (adjustments.length === 0) return;
  const installmentIds = adjustments.map(({ installmentId }) => installmentId);
  const debts = await findDebts(context, installmentIds, context.today);
  const openDebts = debts.filter(({ cancelled }) => !cancelled);
  await insertAdjustments(context, adjustments.map(toUndoAdjustment));
  await restoreInstallments(context, filterByDebts(adjustments, openDebts), openDebts);
  await publishInstallmentEvents(context, openDebts);

  const cancelledDebts = debts.filter(({ cancelled }) => cancelled);
  for (const invoiceId of new Set(cancelledDebts.map((debt) => debt.invoiceId))) {
    const invoiceDebts = cancelledDebts.filter((debt) => debt.invoiceId === invoiceId);
    await invoiceRestoredCharge(context, invoiceId, filterByDebts(adjustments, invoiceDebts));
  }
}
