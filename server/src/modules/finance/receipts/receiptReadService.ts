import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import type { CorrectionKind } from '../../../database/schema.generated.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors/httpErrors.js';
import { getUnitDate } from '../../../values/dates.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { canCorrectAnyReceipt, getStaffUser, isStaffActor } from '../financeAccess.js';
import { findReceiptPayments } from '../payments/paymentQueries.js';
import { toPayment } from '../payments/paymentReadService.js';
import { correctionKindSchema, type Payment } from '../payments/paymentSchemas.js';
import { findCorrections, findReceipt, type CorrectionRow, type ReceiptRow } from './receiptQueries.js';
import type { Receipt } from './receiptSchemas.js';

/** Why the actor cannot make this correction now, or null when they can. */
export function findCorrectionRefusal(
  context: UnitContext,
  receipt: ReceiptRow,
  kind: CorrectionKind,
): Error | null {
  const { id, amount, remainingAmount } = receipt;
  if (!canCorrectAnyReceipt(context)) {
    const isOwnReceipt = receipt.recordedByUserId === getStaffUser(context)?.userId;
    if (kind !== 'void' || !isOwnReceipt || receipt.isTillClosed) {
      return new ForbiddenError(`a ${kind} of receipt ${id} requires an admin`, 'admin_required');
    }
  }
  if (new Big(remainingAmount).eq(0)) {
    return new ConflictError('receipt_fully_corrected', `receipt ${id} has a remainingAmount of 0`);
  }
  if (kind === 'void' && new Big(remainingAmount).lt(amount)) {
    const message = `receipt ${id} cannot be voided: remainingAmount ${remainingAmount} is below ${amount}`;
    return new ConflictError('receipt_partly_refunded', message);
  }
  return null;
}

function getReceiptStatus(row: ReceiptRow, corrections: CorrectionRow[]): Receipt['status'] {
  const isPartial = new Big(row.remainingAmount).gt(0);
  switch (corrections.at(-1)?.kind) {
    case 'void':
      return 'voided';
    case 'refund':
      return isPartial ? 'partly_refunded' : 'refunded';
    case 'reversal':
      // Release 0.1.0 reversed one payment of a receipt at a time.
      return isPartial ? 'partly_reversed' : 'reversed';
    case undefined:
      return 'valid';
  }
}

export function toReceipt(
  context: UnitContext,
  row: ReceiptRow,
  payments: Payment[],
  corrections: CorrectionRow[],
): Receipt {
  const { currency, timeZone } = context.unit;
  const redactedFields = isStaffActor(context)
    ? {}
    : { externalRef: null, recordedByName: null, reason: null };
  const excessPayments = payments.filter(({ source }) => source !== 'selected');
  return {
    ...row,
    ...redactedFields,
    currency,
    status: getReceiptStatus(row, corrections),
    excessAmount: formatAmount(
      sumAmounts(excessPayments.map((payment) => payment.remainingAmount)),
      currency,
    ),
    payments,
    corrections: corrections.map((correction) => ({
      ...correction,
      ...redactedFields,
      recordedOn: getUnitDate(correction.at, timeZone),
    })),
    allowedCorrections: correctionKindSchema.options.filter(
      (kind) => !findCorrectionRefusal(context, row, kind),
    ),
  };
}

/** Throws 404 unless the actor is staff or the receipt's payer. */
export async function getReceiptRow(context: UnitContext, id: string): Promise<ReceiptRow> {
  const row = await findReceipt(context, id);
  if (!row) throw new NotFoundError('receipt', id);
  return row;
}

export async function getReceipt(context: UnitContext, id: string): Promise<Receipt> {
  const row = await getReceiptRow(context, id);
  const payments = (await findReceiptPayments(context, id)).map((payment) => toPayment(context, payment));
  return toReceipt(context, row, payments, await findCorrections(context, id));
}
