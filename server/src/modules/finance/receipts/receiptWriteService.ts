import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { toInstant } from '../../../values/dates.js';
import { formatAmount } from '../../../values/money.js';
import { recordActivities, type NewActivity } from '../../activity/index.js';
import { createNotifications, type NotificationEvent } from '../../notifications/index.js';
import { assertCanLowerDebt, getStaffUser } from '../financeAccess.js';
import { getReceiptEventKey, toInstallmentEvents, toInvoiceActivity } from '../notifications.js';
import type { Payer } from '../payers/payerSchemas.js';
import type { DebtRow } from '../payments/debtQueries.js';
import { toPayment } from '../payments/paymentReadService.js';
import {
  updateInstallments,
  type InstallmentChange,
  type NewPayment,
} from '../payments/paymentWriteQueries.js';
import { applyPeriodLock, findPeriodLock } from '../periodLock.js';
import { isAdminRequired } from './receiptApproval.js';
import type { ReceiptPlan } from './receiptPlan.js';
import { insertReceipts, type InsertedReceiptRow, type NewReceipt } from './receiptQueries.js';
import { toReceipt } from './receiptReadService.js';
import type { Receipt, RecordReceiptInput } from './receiptSchemas.js';

/** The plan was made under the payer's lock. */
export interface PlannedReceipt {
  payer: Pick<Payer, 'id' | 'name'>;
  plan: ReceiptPlan;
  details: Pick<RecordReceiptInput, 'method' | 'externalRef' | 'deferIfLocked'>;
}

interface ReceiptDraft extends PlannedReceipt {
  values: NewReceipt & { id: string };
  lines: {
    installment: DebtRow;
    payment: NewPayment & Pick<Receipt['payments'][number], 'id' | 'source' | 'amount' | 'lateFeeAmount'>;
  }[];
}

/** `receivedOn` differs from the plan's when that date is locked. */
function buildDraft(context: UnitContext, plannedReceipt: PlannedReceipt, receivedOn: string): ReceiptDraft {
  const { payer, plan, details } = plannedReceipt;
  const { currency } = context.unit;
  const values = {
    id: randomUUID(),
    payerId: payer.id,
    amount: formatAmount(plan.amount, currency),
    method: details.method,
    externalRef: details.externalRef,
    receivedOn,
    paidOn: receivedOn === plan.receivedOn ? null : plan.receivedOn,
    recordedByUserId: getStaffUser(context)?.userId,
  };
  const lines = plan.allocations.map(({ installment, principal, lateFee, source }) => ({
    installment,
    payment: {
      id: randomUUID(),
      receiptId: values.id,
      installmentId: installment.installmentId,
      source,
      amount: formatAmount(principal.plus(lateFee), currency),
      lateFeeAmount: formatAmount(lateFee, currency),
      receivedOn,
    },
  }));
  return { ...plannedReceipt, values, lines };
}

function listActivities(context: UnitContext, { plan, details, values }: ReceiptDraft): NewActivity[] {
  const { currency } = context.unit;
  const parameters = { amount: formatAmount(plan.amount, currency), currency, method: details.method };
  const [firstAllocation] = plan.allocations;
  if (!firstAllocation)
    return [{ type: 'credit_received', parameters, entity: 'receipt', entityId: values.id }];
  const paymentActivity = toInvoiceActivity(
    context,
    'payment_recorded',
    firstAllocation.installment,
    parameters,
  );
  const waiver = plan.allocations.find(({ waivedLateFee }) => waivedLateFee.gt(0));
  if (!waiver) return [paymentActivity];
  const amount = formatAmount(plan.waivedLateFee, currency);
  return [toInvoiceActivity(context, 'late_fee_waived', waiver.installment, { amount }), paymentActivity];
}

function listInstallmentChanges(context: UnitContext, { plan, details }: ReceiptDraft): InstallmentChange[] {
  const { currency, timeZone } = context.unit;
  const paidAt =
    plan.receivedOn === context.today ? context.now : toInstant(plan.receivedOn, '12:00', timeZone);
  return plan.allocations.map(({ installment, principal }) => ({
    installmentId: installment.installmentId,
    paidAmountChange: formatAmount(principal, currency),
    paidAt,
    method: details.method,
  }));
}

function buildReceipt(
  context: UnitContext,
  { payer, plan, lines }: ReceiptDraft,
  row: InsertedReceiptRow,
): Receipt {
  const recordedByName = getStaffUser(context)?.displayName ?? null;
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
  const creditAmount = formatAmount(plan.creditAmount, context.unit.currency);
  const receipt = {
    ...row,
    payerName: payer.name,
    recordedByName,
    remainingAmount: row.amount,
    creditAmount,
  };
  return toReceipt(context, receipt, payments, []);
}

function toNotificationEvent({ id, payerId, amount, number }: Receipt): NotificationEvent {
  return {
    kind: 'receipt',
    eventKey: getReceiptEventKey(id),
    audience: { payerIds: [payerId] },
    parameters: { amount, number },
    record: { type: 'receipt', id },
  };
}

/** Stores receipts of distinct payers in a fixed number of statements. They are built without reading them back. */
export async function writeReceipts(
  context: UnitContext,
  plannedReceipts: PlannedReceipt[],
): Promise<Receipt[]> {
  for (const { plan } of plannedReceipts) {
    // Money that arrives online is always recorded.
    if (getStaffUser(context) && (await isAdminRequired(context, plan)))
      assertCanLowerDebt(context, 'lowering a late fee');
  }
  const lock = await findPeriodLock(context);
  const drafts = plannedReceipts.map((receipt) =>
    buildDraft(
      context,
      receipt,
      applyPeriodLock(lock, receipt.plan.receivedOn, receipt.details.deferIfLocked),
    ),
  );
  const lines = drafts.flatMap((draft) => draft.lines);
  const activities = drafts.flatMap((draft) => listActivities(context, draft));

  await recordActivities(
    context,
    activities.map((activity) => ({ ...activity, unitId: context.unit.id })),
    toInstallmentEvents(
      context,
      lines.map(({ installment }) => installment),
    ),
  );
  await updateInstallments(
    context,
    drafts.flatMap((draft) => listInstallmentChanges(context, draft)),
  );
  const rows = await insertReceipts(
    context,
    drafts.map(({ values }) => values),
    lines.map(({ payment }) => payment),
  );
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const receipts = drafts.flatMap((draft) => {
    const row = rowById.get(draft.values.id);
    return row ? buildReceipt(context, draft, row) : [];
  });
  await createNotifications(context, receipts.map(toNotificationEvent));
  return receipts;
}

export async function writeReceipt(context: UnitContext, plannedReceipt: PlannedReceipt): Promise<Receipt> {
  const [receipt] = await writeReceipts(context, [plannedReceipt]);
  if (!receipt) throw new Error(`no receipt was stored for payer ${plannedReceipt.payer.id}`);
  return receipt;
}
