import { hasPermission } from '../../access/roles.js';
import type { RequestContext } from '../../context.js';
import { formatAmount } from '../../values/money.js';
import { WAITING_STATUSES, type OrderRow } from './queries.js';
import { orderActionSchema, type Order, type OrderAction } from './schemas.js';
import { canTransition } from './statusService.js';

const ADVANCING_ACTIONS: OrderAction[] = ['submit', 'price', 'confirm', 'receive'];
const SHORTFALL_ADVANCING_ACTIONS: OrderAction[] = ['credit_shortfall'];

export function getOutstandingCount(order: OrderRow): number {
  return order.copyCount - order.receivedCount;
}

export function isRefundable(order: OrderRow): boolean {
  return order.status === 'confirmed' && order.receivedCount === 0;
}

/** A refund changes the unit's credit, so only the franchisor may cause one. */
export function hasCancelPermission({ actor }: RequestContext, order: OrderRow): boolean {
  return !isRefundable(order) || hasPermission(actor, 'orders.supply');
}

export function canUngroup(order: OrderRow): boolean {
  return order.groupId !== null && WAITING_STATUSES.includes(order.status);
}

export function getOrderActions(
  context: RequestContext,
  order: OrderRow,
): Pick<Order, 'allowedActions' | 'nextAction' | 'cancellationRefund' | 'shortfallRefund'> {
  const isSupplier = hasPermission(context.actor, 'orders.supply');
  const canSetPrices = isSupplier && canTransition(order, 'priced');
  const isInDelivery = canTransition(order, 'received');
  const isAllowedByAction: Record<OrderAction, boolean> = {
    submit: canTransition(order, 'submitted'),
    price: canSetPrices && order.status !== 'priced',
    confirm: isSupplier && canTransition(order, 'confirmed'),
    receive: isInDelivery,
    edit: canTransition(order, 'draft'),
    reprice: canSetPrices && order.status === 'priced',
    ungroup: isSupplier && canUngroup(order),
    report_shortfall: isInDelivery && !isSupplier && !order.isShortfallReported,
    dismiss_shortfall: order.isShortfallReported,
    credit_shortfall: isInDelivery && isSupplier && (order.isShortfallReported || order.receivedCount > 0),
    cancel: canTransition(order, 'cancelled') && hasCancelPermission(context, order),
  };
  const allowedActions = orderActionSchema.options.filter((action) => isAllowedByAction[action]);
  const advancingActions = order.isShortfallReported ? SHORTFALL_ADVANCING_ACTIONS : ADVANCING_ACTIONS;
  return {
    allowedActions,
    nextAction: allowedActions.find((action) => advancingActions.includes(action)) ?? null,
    cancellationRefund: isRefundable(order) ? formatAmount(order.total, order.currency) : null,
    shortfallRefund: isInDelivery ? formatAmount(order.undeliveredAmount, order.currency) : null,
  };
}
