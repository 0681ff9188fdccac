import Big from 'big.js';
import type { RequestContext } from '../../context.js';
import { ConflictError, ForbiddenError } from '../../errors/httpErrors.js';
import { assertExpectedAmount, formatAmount } from '../../values/money.js';
import { hasCancelPermission, isRefundable } from './actions.js';
import { insertCreditTransactions, lockCreditAccounts } from './credit/creditQueries.js';
import { getCreditAccount } from './credit/creditService.js';
import type { OrderRow } from './queries.js';
import type { ConfirmationResult, ConfirmOrderInput, CreditRefusal, Order } from './schemas.js';
import { getOrder } from './service.js';
import { lockOrderFor, setOrderStatus } from './statusService.js';

function hasCost(order: OrderRow): boolean {
  return new Big(order.total).gt(0);
}

function createRefusal(order: OrderRow, creditBalance: string): CreditRefusal {
  const { id, number, unitId, unitName, currency, total } = order;
  return {
    orderId: id,
    orderNumber: number,
    unitId,
    unitName,
    currency,
    total,
    creditBalance: formatAmount(creditBalance, currency),
    shortfallAmount: formatAmount(new Big(total).minus(creditBalance), currency),
  };
}

/**
 * Debits locked, priced orders one after another. Without `overrideReason`, an order that would take its
 * unit's credit below 0 is refused and stays priced.
 */
export async function confirmLockedOrders(
  context: RequestContext,
  orders: OrderRow[],
  overrideReason?: string | null,
): Promise<ConfirmationResult> {
  const unitIds = orders.map((order) => order.unitId);
  const accounts = await lockCreditAccounts(context, unitIds);
  const confirmedOrders: OrderRow[] = [];
  const refusals: CreditRefusal[] = [];
  for (const order of orders) {
    const account = getCreditAccount(accounts, order.unitId);
    const remainingCredit = new Big(account.creditBalance).minus(order.total);
    if (hasCost(order) && remainingCredit.lt(0) && !overrideReason) {
      refusals.push(createRefusal(order, account.creditBalance));
    } else {
      account.creditBalance = remainingCredit.toFixed();
      confirmedOrders.push(order);
    }
  }
  await insertCreditTransactions(
    context,
    confirmedOrders.filter(hasCost).map(({ id, unitId, total }) => ({
      kind: 'order',
      unitId,
      orderId: id,
      amount: `-${total}`,
      note: overrideReason,
    })),
  );
  await setOrderStatus(context, confirmedOrders, 'confirmed', overrideReason);
  return { confirmedOrderIds: confirmedOrders.map((order) => order.id), refusals };
}

export async function confirmOrder(
  context: RequestContext,
  id: string,
  { overrideReason, expectedAmount }: ConfirmOrderInput = {},
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'confirmed');
  assertExpectedAmount(order.total, expectedAmount, order.currency);
  const [refusal] = (await confirmLockedOrders(context, [order], overrideReason)).refusals;
  if (refusal) {
    const message = `total ${refusal.total} exceeds creditBalance ${refusal.creditBalance}`;
    throw new ConflictError('insufficient_credit', message, refusal);
  }
  return getOrder(context, id);
}

/** Returns `amount` of a locked order's debit to its unit. An order has at most one refund. */
export async function refundOrder(
  context: RequestContext,
  { id: orderId, unitId }: OrderRow,
  amount: string,
  note?: string | null,
): Promise<void> {
  if (new Big(amount).eq(0)) return;
  await lockCreditAccounts(context, [unitId]);
  await insertCreditTransactions(context, [{ kind: 'refund', unitId, orderId, amount, note }]);
}

/** Cancelling a confirmed order refunds its credit. */
export async function cancelOrder(
  context: RequestContext,
  id: string,
  reason?: string | null,
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'cancelled');
  if (!hasCancelPermission(context, order)) {
    throw new ForbiddenError(`role ${context.actor.role} cannot cancel a confirmed order`);
  }
  if (isRefundable(order)) await refundOrder(context, order, order.total, reason);
  await setOrderStatus(context, [order], 'cancelled', reason);
  return getOrder(context, id);
}
