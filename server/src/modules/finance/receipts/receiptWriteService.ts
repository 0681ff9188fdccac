import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { toInstant } from '../../../values/dates.js';
import { formatAmount } from '../../../values/money.js';
import { recordActivity } from '../../activity/index.js';
import { assertCanLowerDebt, getStaffUser } from '../financeAccess.js';
import { recordInvoiceActivity } from '../notifications.js';
import type { Payer } from '../payers/payerSchemas.js';
import { toPayment } from '../payments/paymentReadService.js';
import { updateInstallments } from '../payments/paymentWriteQueries.js';
import { assertPeriodOpen, resolveOpenDate } from '../periodLock.js';
import { isAdminRequired } from './receiptApproval.js';
import type { ReceiptPlan } from './receiptPlan.js';
import { insertReceipt } from './receiptQueries.js';
import { toReceipt } from './receiptReadService.js';
import type { Receipt, RecordReceiptInput } from './receiptSchemas.js';

type ReceiptDetails = Pick<RecordReceiptInput, 'method' | 'externalRef' | 'deferIfLocked'>;

async function recordReceiptActivity(
  context: UnitContext,
  receiptId: string,
  plan: ReceiptPlan,
  { method }: ReceiptDetails,
): Promise<void> {
  const { currency } = context.unit;
  const parameters = { amount: formatAmount(plan.amount, currency), currency, method };
  const installments = plan.allocations.map(({ installment }) => installment);
  const [firstInstallment] = installments;
  if (!firstInstallment) {
    return recordActivity(context, {
      type: 'credit_received',
      parameters,
      entity: 'receipt',
      entityId: receiptId,
    });
  }
  const waiver = plan.allocations.find(({ waivedLateFee }) => waivedLateFee.gt(0));
  if (waiver) {
    const amount = formatAmount(plan.waivedLateFee, currency);
    await recordInvoiceActivity(context, 'late_fee_waived', waiver.installment, { amount });
  }
  await recordInvoiceActivity(context, 'payment_recorded', firstInstallment, parameters, installments);
}

function settleInstallments(
  context: UnitContext,
  plan: ReceiptPlan,
  { method }: ReceiptDetails,
): Promise<void> {
  const { currency, timeZone } = context.unit;
  const paidAt =
    plan.receivedOn === context.today ? context.now : toInstant(plan.receivedOn, '12:00', timeZone);
  return updateInstallments(
    context,
    plan.allocations.map(({ installment, principal }) => ({
      installmentId: installment.installmentId,
      paidAmountChange: formatAmount(principal, currency),
      paidAt,
      method,
    })),
  );
}

/** Stores a plan that was made under the payer's lock. The result is built without reading it back. */
export async function writeReceipt(
  context: UnitContext,
  payer: Pick<Payer, 'id' | 'name'>,
  plan: ReceiptPlan,
  { method, externalRef, deferIfLocked }: ReceiptDetails,
): Promise<Receipt> {
  const staffUser = getStaffUser(context);
  // Money that arrives online is always recorded.
  if (staffUser && (await isAdminRequired(context, plan))) assertCanLowerDebt(context, 'lowering a late fee');

  if (!deferIfLocked) await assertPeriodOpen(context, plan.receivedOn);
  const receivedOn = deferIfLocked ? await resolveOpenDate(context, plan.receivedOn) : plan.receivedOn;

  const { currency } = context.unit;
  const receiptId = randomUUID();
  const amount = formatAmount(plan.amount, currency);
  const lines = plan.allocations.map(({ installment, principal, lateFee, source }) => ({
    installment,
    payment: {
      id: randomUUID(),
      receiptId,
      installmentId: installment.installmentId,
      source,
      amount: formatAmount(principal.plus(lateFee), currency),
      lateFeeAmount: formatAmount(lateFee, currency),
      receivedOn,
    },
  }));
  await recordReceiptActivity(context, receiptId, plan, { method });
  await settleInstallments(context, plan, { method });
  const row = await insertReceipt(
    context,
    {
      id: receiptId,
      payerId: payer.id,
      amount,
      method,
      externalRef,
      receivedOn,
      paidOn: receivedOn === plan.receivedOn ? null : plan.receivedOn,
      recordedByUserId: staffUser?.userId,
    },
    lines.map(({ payment }) => payment),
  );

  const recordedByName = staffUser?.displayName ?? null;
  const payments = lines.map(({ installment, payment }) =>
    toPayment(context, {
      ...row,
      ...installment,
      ...payment,
      receiptNumber: row.number,
      remainingAmount: payment.amount,
      recordedByName,
      reversesPaymentId: null,
      correctionKind: null,
      reversalReason: null,
    }),
  );
  const creditAmount = formatAmount(plan.creditAmount, currency);
  const receipt = { ...row, payerName: payer.name, recordedByName, remainingAmount: amount, creditAmount };
  return toReceipt(context, receipt, payments, []);
}
