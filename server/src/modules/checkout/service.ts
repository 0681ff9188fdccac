import type { UnitContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { assertExpectedAmount } from '../../values/money.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { findDebts, previewPayment, recordInvoiceActivity } from '../finance/index.js';
import { encodePixCode, normalizePixKey } from './pix.js';
import {
  findNoticeStatus,
  findPaymentDetails,
  findUnresolvedAttempt,
  insertNotice,
  markNoticeDeclined,
  upsertPaymentDetails,
} from './queries.js';
import type {
  Checkout,
  InstallmentSelection,
  PaymentDetails,
  PaymentDetailsInput,
  PaymentRequest,
} from './schemas.js';
import { getInstallmentIds, priceSelection } from './selectionService.js';

const PIX_CURRENCY = 'BRL';

/** Clears the fields that the input omits. */
export function savePaymentDetails(
  context: UnitContext,
  { transferInstructions = null, pixKey = null, pixCity = null }: PaymentDetailsInput,
): Promise<PaymentDetails> {
  return patchPaymentDetails(context, { transferInstructions, pixKey, pixCity });
}

export async function patchPaymentDetails(
  context: UnitContext,
  input: PaymentDetailsInput,
): Promise<PaymentDetails> {
  const pixKey = input.pixKey && normalizePixKey(input.pixKey);
  if (input.pixKey && !pixKey) {
    throw new InvalidFieldError(
      'pixKey',
      'invalid_pix_key',
      'pixKey must be a CPF, CNPJ, mobile number, email or UUID',
    );
  }
  const details = await upsertPaymentDetails(context, { ...input, pixKey });
  if (details.pixKey && !details.pixCity) {
    throw new InvalidFieldError('pixCity', 'required', 'pixCity is required with pixKey');
  }
  const { id, name } = context.unit;
  await recordActivity(context, {
    type: 'payment_details_updated',
    parameters: { name },
    entity: 'unit',
    entityId: id,
  });
  return details;
}

/** What the installments owe today, and the ways to pay it. */
export async function getCheckout(context: UnitContext, selection: InstallmentSelection): Promise<Checkout> {
  const preview = await previewPayment(context, selection.installmentId, selection);
  const installmentIds = getInstallmentIds(selection);
  const [{ transferInstructions, pixKey, pixCity, legalName }, unresolvedAttempt, noticeStatus] =
    await Promise.all([
      findPaymentDetails(context),
      findUnresolvedAttempt(context, installmentIds),
      findNoticeStatus(context, installmentIds),
    ]);
  const recipientName = legalName ?? context.unit.name;
  const pixCode =
    pixKey && pixCity && preview.currency === PIX_CURRENCY
      ? encodePixCode({ key: pixKey, recipientName, city: pixCity, amount: preview.amountDue })
      : null;
  return {
    ...preview,
    canPayOnline: context.adapters.paymentGateway !== null,
    unconfirmedAmount: unresolvedAttempt?.amount ?? null,
    transferInstructions,
    pixCode,
    noticeStatus,
  };
}

async function recordNoticeActivity(
  context: UnitContext,
  type: Activity['type'],
  installmentId: string,
  amount: string,
): Promise<void> {
  for (const debt of await findDebts(context, [installmentId], context.today)) {
    await recordInvoiceActivity(context, type, debt, { amount }, [debt]);
  }
}

/** Asks staff to confirm one transfer of the amount due. A pending notice is not repeated. */
export async function reportPayment(
  context: UnitContext,
  { expectedAmount, ...selection }: PaymentRequest,
): Promise<void> {
  const notice = await priceSelection(context, selection);
  if ((await findNoticeStatus(context, getInstallmentIds(selection))) === 'pending') return;
  assertExpectedAmount(notice.amount, expectedAmount, context.unit.currency);
  await insertNotice(context, notice);
  await recordNoticeActivity(context, 'payment_reported', notice.installmentId, notice.amount);
}

export async function declinePaymentNotice(context: UnitContext, id: string): Promise<void> {
  const notice = await markNoticeDeclined(context, id);
  if (!notice) throw new NotFoundError('paymentNotice', id);
  await recordNoticeActivity(context, 'payment_notice_declined', notice.installmentId, notice.amount);
}
