import type { UnitContext } from '../../context.js';
import type { PaymentNoticeStatus } from '../../database/schema.generated.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { formatAmount } from '../../values/money.js';
import { assertPayable, findDebts, sumAmountsDue, type DebtRow } from '../finance/index.js';
import { findNoticeStates } from './notices/installmentNoticeQueries.js';
import type { NoticeStatus } from './notices/noticeSchemas.js';
import type { PricedInstallments } from './schemas.js';

interface Selection extends PricedInstallments {
  debts: DebtRow[];
  oldestDebt: DebtRow;
  noticeStatus: NoticeStatus;
}

function toNoticeStatus(statuses: (PaymentNoticeStatus | undefined)[]): NoticeStatus {
  if (statuses.every((status) => status === 'open')) return 'pending';
  return statuses.includes('declined') ? 'declined' : null;
}

/** `debts` are one payer's, oldest first. */
export function toSelection(
  debts: DebtRow[],
  noticeStates: Map<string, PaymentNoticeStatus>,
  currency: string,
): Selection {
  const [oldestDebt] = debts;
  if (!oldestDebt) throw new Error('debts must not be empty');
  const installmentIds = debts.map(({ installmentId }) => installmentId);
  return {
    debts,
    oldestDebt,
    installmentIds,
    payerId: oldestDebt.payerId,
    amount: formatAmount(sumAmountsDue(debts), currency),
    noticeStatus: toNoticeStatus(installmentIds.map((id) => noticeStates.get(id))),
  };
}

/**
 * What the installments owe today. Those with an open notice are left out, unless all have one. Throws unless
 * every installment is visible, payable and of one payer.
 */
export async function priceSelection(context: UnitContext, installmentIds: string[]): Promise<Selection> {
  const debts = await findDebts(context, installmentIds, context.today);
  if (debts.length < new Set(installmentIds).size) {
    throw new NotFoundError('installment', installmentIds.join(' or '));
  }
  if (new Set(debts.map(({ payerId }) => payerId)).size > 1) {
    const field = 'additionalInstallmentIds';
    throw new InvalidFieldError(field, 'invalid', `${field} must have the payer of ${installmentIds[0]}`);
  }
  debts.forEach(assertPayable);
  const noticeStates = await findNoticeStates(context, installmentIds);
  const unreportedDebts = debts.filter(({ installmentId }) => noticeStates.get(installmentId) !== 'open');
  return toSelection(
    unreportedDebts.length > 0 ? unreportedDebts : debts,
    noticeStates,
    context.unit.currency,
  );
}
