import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { assertExpectedAmount } from '../../../values/money.js';
import type { Activity } from '../../activity/index.js';
import { findDebts, recordInvoiceActivity, recordReceipt, type Receipt } from '../../finance/index.js';
import { createNotifications } from '../../notifications/index.js';
import { reportDoublePayment } from '../doublePaymentService.js';
import type { PaymentRequest, PricedInstallments } from '../schemas.js';
import { priceSelection } from '../selectionService.js';
import { findNotice, findNotices, insertNotice, updateNotice, type NoticeRow } from './noticeQueries.js';
import type { ConfirmNoticeInput, NoticeQuery, PaymentNotice } from './noticeSchemas.js';

async function recordNoticeActivity(
  context: UnitContext,
  type: Activity['type'],
  { installmentIds, amount }: PricedInstallments,
): Promise<void> {
  const debts = await findDebts(context, installmentIds, context.today);
  if (debts[0]) await recordInvoiceActivity(context, type, debts[0], { amount }, debts);
}

export async function listNotices(context: UnitContext, query: NoticeQuery): Promise<Page<PaymentNotice>> {
  return toPage(await findNotices(context, query), query.limit, (notice) => [notice.sequence]);
}

export async function getNotice(context: UnitContext, id: string): Promise<NoticeRow> {
  const notice = await findNotice(context, id);
  if (!notice) throw new NotFoundError('paymentNotice', id);
  return notice;
}

export async function getOpenNotice(context: UnitContext, id: string): Promise<NoticeRow> {
  const notice = await getNotice(context, id);
  if (notice.status === 'open') return notice;
  throw new ConflictError('notice_answered', `paymentNotice ${id} has status ${notice.status}`);
}

/** Asks staff to confirm one transfer of the amount due. An installment has at most one open notice. */
export async function reportPayment(context: UnitContext, request: PaymentRequest): Promise<void> {
  const selection = await priceSelection(context, request.installmentIds);
  if (selection.noticeStatus === 'pending') return;
  assertExpectedAmount(selection.amount, request.expectedAmount, context.unit.currency);
  await insertNotice(context, selection);
  await recordNoticeActivity(context, 'payment_reported', selection);
}

/** Records the transfer as a receipt from the notice's payer. */
export async function confirmNotice(
  context: UnitContext,
  id: string,
  input: ConfirmNoticeInput,
): Promise<Receipt> {
  const notice = await getOpenNotice(context, id);
  const { payerId, installmentIds, reportedOn } = notice;
  const { amount = notice.amount, receivedOn = reportedOn } = input;
  const debts = await findDebts(context, installmentIds, context.today);
  const hasPaidInstallment = debts.some(({ outstanding, cancelled }) => !outstanding && !cancelled);
  const transfer = { ...input, payerId, installmentIds, amount, receivedOn, reportedOn };
  const receipt = await recordReceipt(context, transfer);
  await updateNotice(context, id, { status: 'confirmed', answeredOn: context.today, receiptId: receipt.id });
  if (hasPaidInstallment) await reportDoublePayment(context, receipt, notice.oldestStudentId);
  return receipt;
}

/** Confirms a transfer that staff have already recorded, without a second receipt. */
export async function closeNotice(context: UnitContext, id: string): Promise<void> {
  const notice = await getOpenNotice(context, id);
  await updateNotice(context, id, { status: 'confirmed', answeredOn: context.today });
  await recordNoticeActivity(context, 'payment_notice_closed', notice);
}

export async function declineNotice(context: UnitContext, id: string): Promise<void> {
  const notice = await getOpenNotice(context, id);
  await updateNotice(context, id, { status: 'declined', answeredOn: context.today });
  await recordNoticeActivity(context, 'payment_notice_declined', notice);
  await createNotifications(context, [
    {
      kind: 'payment_declined',
      eventKey: `payment_declined:${id}`,
      audience: { payerIds: [notice.payerId] },
      parameters: { amount: notice.amount },
      record: { type: 'payment_notice', id },
    },
  ]);
}
