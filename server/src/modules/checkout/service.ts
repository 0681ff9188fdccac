import type { UnitContext } from '../../context.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { findPayerDebts, toPayerInstallment } from '../finance/index.js';
import { getUnitSettings } from '../units/index.js';
import { findUnconfirmedAttempts } from './charges/attemptQueries.js';
import { findResumableAttempt } from './charges/chargeService.js';
import { getTransferOptions } from './details/detailsService.js';
import { findNoticeStates } from './notices/installmentNoticeQueries.js';
import { findCurrentNotices } from './notices/noticeQueries.js';
import type { Checkout, PendingPaymentFilter, PendingPayments } from './schemas.js';
import { priceSelection } from './selectionService.js';

async function listCheckoutInstallments(
  context: UnitContext,
  payerId: string,
  selectedIds: string[],
): Promise<Checkout['installments']> {
  const debts = await findPayerDebts(context, payerId, context.today);
  const installments = debts.map((debt) => toPayerInstallment(debt, context.today, context.unit.currency));
  const noticeStates = await findNoticeStates(
    context,
    installments.map(({ id }) => id),
  );
  return installments.map((installment) => ({
    ...installment,
    isSelected: selectedIds.includes(installment.id),
    isReported: noticeStates.get(installment.id) === 'open',
  }));
}

/** What the installments owe today, and the ways to pay it. */
export async function getCheckout(context: UnitContext, requestedIds: string[]): Promise<Checkout> {
  const { currency } = context.unit;
  const selection = await priceSelection(context, requestedIds);
  const { payerId, installmentIds, debts, amount } = selection;
  const [installments, transferOptions, unresolvedAttempt, notices, { lateFeePct }] = await Promise.all([
    listCheckoutInstallments(context, payerId, installmentIds),
    getTransferOptions(context, amount),
    findResumableAttempt(context, requestedIds),
    findCurrentNotices(context, { payerId }),
    getUnitSettings(context),
  ]);
  return {
    ...transferOptions,
    payerId,
    studentName: selection.oldestDebt.studentName,
    currency,
    installments,
    lateFeePct: lateFeePct === null ? null : Number(lateFeePct),
    unpaidAmount: formatAmount(sumAmounts(debts.map(({ unpaidAmount }) => unpaidAmount)), currency),
    lateFee: formatAmount(sumAmounts(debts.map(({ lateFee }) => lateFee)), currency),
    amountDue: amount,
    canPayOnline: context.adapters.paymentGateway !== null,
    unconfirmedAmount: unresolvedAttempt?.amount ?? null,
    noticeStatus: selection.noticeStatus,
    notices,
  };
}

export async function getPendingPayments(
  context: UnitContext,
  filter: PendingPaymentFilter,
): Promise<PendingPayments> {
  const [notices, unconfirmedCharges] = await Promise.all([
    findCurrentNotices(context, filter),
    findUnconfirmedAttempts(context, filter),
  ]);
  return { notices: notices.filter(({ status }) => status === 'open'), unconfirmedCharges };
}
