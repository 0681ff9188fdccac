import type { UnitContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../http/errors.js';
import type { Activity } from '../activity/schemas.js';
import { recordActivity } from '../activity/service.js';
import { lockInstallmentInvoices } from '../finance/invoiceWriteQueries.js';
import { publishInstallmentEvents, recordInvoiceActivity } from '../finance/notifications.js';
import { findDebts } from '../finance/paymentQueries.js';
import { previewPayment } from '../finance/paymentService.js';
import { encodePixCode, normalizePixKey } from './pix.js';
import {
  findNoticeStatus,
  findPaymentDetails,
  findUnresolvedAttempt,
  insertNotice,
  markNoticeDeclined,
  upsertPaymentDetails,
} from './queries.js';
import type { Checkout, PaymentDetails, PaymentDetailsInput } from './schemas.js';

const PIX_CURRENCY = 'BRL';

/** Serializes everything that may settle the installment. Throws 404 when it is outside the actor's scope. */
export async function lockInstallment(context: UnitContext, installmentId: string): Promise<void> {
  const invoices = await lockInstallmentInvoices(context, [installmentId]);
  if (invoices.length === 0) throw new NotFoundError('installment', installmentId);
}

export async function savePaymentDetails(
  context: UnitContext,
  input: PaymentDetailsInput,
): Promise<PaymentDetails> {
  const { transferInstructions = null, pixCity = null } = input;
  const pixKey = input.pixKey ? normalizePixKey(input.pixKey) : null;
  if (input.pixKey && !pixKey) {
    throw new InvalidFieldError(
      'pixKey',
      'invalid_pix_key',
      'pixKey must be a CPF, CNPJ, mobile number, email or UUID',
    );
  }
  if (pixKey && !pixCity)
    throw new InvalidFieldError('pixCity', 'required', 'pixCity is required with pixKey');
  const details = { transferInstructions, pixKey, pixCity };
  await upsertPaymentDetails(context, details);
  const { id, name } = context.unit;
  await recordActivity(context, {
    type: 'payment_details_updated',
    parameters: { name },
    entity: 'unit',
    entityId: id,
  });
  return details;
}

/** What an installment owes today, and the ways to pay it. */
export async function getCheckout(context: UnitContext, installmentId: string): Promise<Checkout> {
  const preview = await previewPayment(context, installmentId);
  const installment = preview.installments.find(({ id }) => id === installmentId);
  if (!installment) throw new NotFoundError('installment', installmentId);
  const [{ transferInstructions, pixKey, pixCity, legalName }, unresolvedAttempt, noticeStatus] =
    await Promise.all([
      findPaymentDetails(context),
      findUnresolvedAttempt(context, installmentId),
      findNoticeStatus(context, installmentId),
    ]);
  const recipientName = legalName ?? context.unit.name;
  const pixCode =
    pixKey && pixCity && preview.currency === PIX_CURRENCY
      ? encodePixCode({ key: pixKey, recipientName, city: pixCity, amount: preview.amountDue })
      : null;
  return {
    ...installment,
    ...preview,
    canPayOnline: context.adapters.paymentGateway !== null,
    unconfirmedAmount: unresolvedAttempt?.amount ?? null,
    transferInstructions,
    pixCode,
    noticeStatus,
  };
}

async function announceNotice(
  context: UnitContext,
  type: Activity['type'],
  installmentId: string,
  amount: string,
): Promise<void> {
  for (const debt of await findDebts(context, [installmentId], context.today)) {
    await recordInvoiceActivity(context, type, debt, { amount });
    await publishInstallmentEvents(context, [debt]);
  }
}

/** Asks staff to confirm a transfer of the amount due. A pending notice is not repeated. */
export async function reportPayment(context: UnitContext, installmentId: string): Promise<void> {
  await lockInstallment(context, installmentId);
  const { amountDue } = await previewPayment(context, installmentId);
  if ((await findNoticeStatus(context, installmentId)) === 'pending') return;
  await insertNotice(context, installmentId, amountDue);
  await announceNotice(context, 'payment_reported', installmentId, amountDue);
}

export async function declinePaymentNotice(context: UnitContext, id: string): Promise<void> {
  const notice = await markNoticeDeclined(context, id);
  if (!notice) throw new NotFoundError('paymentNotice', id);
  await announceNotice(context, 'payment_notice_declined', notice.installmentId, notice.amount);
}
