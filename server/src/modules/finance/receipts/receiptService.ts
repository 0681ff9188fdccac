import type Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { groupBy } from '../../../values/groupBy.js';
import { assertExpectedAmount, formatAmount } from '../../../values/money.js';
import { lockPayer, lockPayers } from '../payers/payerQueries.js';
import { getPayer, toPayerInstallment } from '../payers/payerService.js';
import {
  findAllPayerDebts,
  findDebts,
  findDebtsWhenReceived,
  type DebtRow,
} from '../payments/debtQueries.js';
import { isAdminRequired } from './receiptApproval.js';
import { buildReceiptPlan, resolveReceivedOn, type ReceiptPlan } from './receiptPlan.js';
import type { PreviewReceiptInput, Receipt, ReceiptPreview, RecordReceiptInput } from './receiptSchemas.js';
import { writeReceipt, writeReceipts, type PlannedReceipt } from './receiptWriteService.js';

async function assertPayerInstallments(context: UnitContext, payerId: string, ids: string[]): Promise<void> {
  const installments = await findDebts(context, ids, context.today);
  if (installments.length < ids.length) throw new NotFoundError('installment', ids.join(' or '));
  if (installments.some((installment) => installment.payerId !== payerId)) {
    throw new InvalidFieldError(
      'installmentIds',
      'invalid',
      `installmentIds must belong to payerId ${payerId}`,
    );
  }
}

/** A selected installment that is paid or cancelled owes nothing, so its money becomes excess. */
async function planFromDebts(
  context: UnitContext,
  { payerId, amount, installmentIds, reportedOn, ...input }: PreviewReceiptInput,
  debts: DebtRow[],
): Promise<ReceiptPlan> {
  const receivedOn = resolveReceivedOn(context, input.receivedOn);
  const outstandingIds = new Set(debts.map(({ installmentId }) => installmentId));
  const dueIds = debts.filter(({ dueDate }) => dueDate <= receivedOn).map((debt) => debt.installmentId);
  const selectedIds = new Set(installmentIds ?? dueIds);
  const unmatchedIds = [...selectedIds].filter((id) => !outstandingIds.has(id));
  if (unmatchedIds.length > 0) await assertPayerInstallments(context, payerId, unmatchedIds);

  const selectedDebts = debts.filter(({ installmentId }) => selectedIds.has(installmentId));
  const otherDebts = debts.filter(({ installmentId }) => !selectedIds.has(installmentId));
  const terms = { receivedOn, reportedOn, amount, selectedDebts, otherDebts };
  return buildReceiptPlan(terms, context.unit.currency);
}

async function planReceipt(
  context: UnitContext,
  input: PreviewReceiptInput,
): Promise<{ debts: DebtRow[]; plan: ReceiptPlan }> {
  const debts = await findAllPayerDebts(
    context,
    [input.payerId],
    resolveReceivedOn(context, input.receivedOn),
  );
  return { debts, plan: await planFromDebts(context, input, debts) };
}

/** What `recordReceipt` would do. Throws 404 unless the actor is staff or the payer. */
export async function previewReceipt(
  context: UnitContext,
  input: PreviewReceiptInput,
): Promise<ReceiptPreview> {
  const { currency } = context.unit;
  const format = (amount: Big | string): string => formatAmount(amount, currency);
  const payer = await getPayer(context, input.payerId);
  const { debts, plan } = await planReceipt(context, input);
  const appliedAmountByDebt = new Map(
    plan.allocations.map(({ installment, principal, lateFee }) => [installment, principal.plus(lateFee)]),
  );
  return {
    payerName: payer.name,
    currency,
    today: context.today,
    amount: format(plan.amount),
    installments: debts.map((debt) => ({
      ...toPayerInstallment(debt, plan.receivedOn, currency),
      isSelected: plan.selectedDebts.includes(debt),
      appliedAmount: format(appliedAmountByDebt.get(debt) ?? '0'),
    })),
    unpaidAmount: format(plan.amountDue.minus(plan.lateFee)),
    lateFee: format(plan.lateFee),
    amountDue: format(plan.amountDue),
    remainingAmount: format(plan.remainingAmount),
    waivedLateFee: format(plan.waivedLateFee),
    excessAmount: format(plan.excessAmount),
    creditAmount: format(plan.creditAmount),
    requiresAdmin: await isAdminRequired(context, plan),
  };
}

/**
 * Records one amount from one payer. It must run in a transaction. The result is the whole receipt, whoever
 * the actor is, so a caller shows it only to staff or the payer.
 */
export async function recordReceipt(
  context: UnitContext,
  input: RecordReceiptInput & Pick<PreviewReceiptInput, 'reportedOn'>,
): Promise<Receipt> {
  // The amounts due are read after the lock, so a concurrent receipt is either seen or waits.
  const payer = await lockPayer(context, input.payerId);
  if (!payer) throw new NotFoundError('payer', input.payerId);
  const { plan } = await planReceipt(context, input);
  assertExpectedAmount(plan.amountDue, input.expectedAmount, context.unit.currency);
  return writeReceipt(context, { payer, plan, details: input });
}

export type BatchReceiptInput = Omit<RecordReceiptInput, 'expectedAmount'> & { receivedOn: string };

/** `inputs` have distinct payers, so no plan depends on another. */
async function recordReceiptRound(context: UnitContext, inputs: BatchReceiptInput[]): Promise<Receipt[]> {
  const payers = await lockPayers(
    context,
    inputs.map(({ payerId }) => payerId),
  );
  const payerById = new Map(payers.map((payer) => [payer.id, payer]));
  const debtsByPayerId = groupBy(await findDebtsWhenReceived(context, inputs), ({ payerId }) => payerId);
  const plannedReceipts: PlannedReceipt[] = [];
  for (const input of inputs) {
    const payer = payerById.get(input.payerId);
    if (!payer) throw new NotFoundError('payer', input.payerId);
    const plan = await planFromDebts(context, input, debtsByPayerId.get(payer.id) ?? []);
    plannedReceipts.push({ payer, plan, details: input });
  }
  return writeReceipts(context, plannedReceipts);
}

/**
 * `recordReceipt` for many inputs, with the receipt's id by input. Each round records the next input of every
 * payer, in a fixed number of statements.
 */
export async function recordReceipts<TInput extends BatchReceiptInput>(
  context: UnitContext,
  inputs: TInput[],
): Promise<{ input: TInput; receiptId: string }[]> {
  if (inputs.length === 0) return [];
  const payerInputs = [...groupBy(inputs, ({ payerId }) => payerId).values()];
  const roundInputs = payerInputs.flatMap((group) => group.slice(0, 1));
  const receipts = await recordReceiptRound(context, roundInputs);
  const inputByPayerId = new Map(roundInputs.map((input) => [input.payerId, input]));
  const results = receipts.flatMap(({ id: receiptId, payerId }) => {
    const input = inputByPayerId.get(payerId);
    return input ? { input, receiptId } : [];
  });
  const laterInputs = payerInputs.flatMap((group) => group.slice(1));
  return [...results, ...(await recordReceipts(context, laterInputs))];
}
