import { hasPermission } from '../../access/roles.js';
import type { RequestContext } from '../../context.js';
import { formatAmount } from '../../values/money.js';
import { WAITING_STATUSES, type OrderRow } from './queries.js';
import { orderActionSchema, type Order, type OrderAction } from './schemas.js';
import { canTransition } from './statusService.js';

const ADVANCING_ACTIONS: OrderAction[] = ['submit', 'price', 'confirm', 'receive'];

export function isRefundable(order: OrderRow): boolean {
  return order.status === 'confirmed';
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
): Pick<Order, 'allowedActions' | 'nextAction' | 'cancellationRefund'> {
  const isSupplier = hasPermission(context.actor, 'orders.supply');
  const canSetPrices = isSupplier && canTransition(order, 'priced');
  const isAllowedByAction: Record<OrderAction, boolean> = {
    submit: canTransition(order, 'submitted'),
    price: canSetPrices && order.status !== 'priced',
    confirm: isSupplier && canTransition(order, 'confirmed'),
    receive: canTransition(order, 'received'),
    edit: canTransition(order, 'draft'),
    reprice: canSetPrices && order.status === 'priced',
    ungroup: isSupplier && canUngroup(order),
    cancel: canTransition(order, 'cancelled') && hasCancelPermission(context, order),
  };
  const allowedActions = orderActionSchema.options.filter((action) => isAllowedByAction[action]);
  return {
    allowedActions,
    nextAction: allowedActions.find((action) => ADVANCING_ACTIONS.includes(action)) ?? null,
    cancellationRefund: isRefundable(order) ? formatAmount(order.total, order.currency) : null,
  };
}
