import type { RequestContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../../http/pagination.js';
import { assertExpectedAmount, formatAmount, sumAmounts } from '../../../values/money.js';
import { canUngroup } from '../actions.js';
import { confirmLockedOrders } from '../confirmationService.js';
import {
  findOrderLines,
  findOrderRows,
  lockOrderRows,
  updateOrderPrices,
  updateOrderRows,
  WAITING_STATUSES,
  type OrderRow,
} from '../queries.js';
import type {
  ConfirmationResult,
  CreateOrderGroupInput,
  Order,
  OrderGroup,
  OrderGroupSummary,
  PriceOrderGroupInput,
} from '../schemas.js';
import { getOrder, markPriced, normalizeLinePrice, toOrderSummary } from '../service.js';
import { assertTransition, createStatusConflict, lockOrder, setOrderStatus } from '../statusService.js';
import { findOrderGroup, findOrderGroupLines, findOrderGroups, insertOrderGroup } from './groupQueries.js';

/** A group spans units, whichever unit the franchisor has selected. */
function toNetworkContext(context: RequestContext): RequestContext {
  return { ...context, isNetworkScope: true };
}

function formatGroupTotal(group: OrderGroupSummary): OrderGroupSummary {
  return { ...group, total: formatAmount(group.total, group.currency) };
}

function sumPricedOrders(orders: Pick<OrderRow, 'status' | 'total'>[], currency: string): string {
  const totals = orders.filter((order) => order.status === 'priced').map((order) => order.total);
  return formatAmount(sumAmounts(totals), currency);
}

async function getGroupSummary(context: RequestContext, id: string): Promise<OrderGroupSummary> {
  const group = await findOrderGroup(context, id);
  if (!group) throw new NotFoundError('orderGroup', id);
  return formatGroupTotal(group);
}

export async function listOrderGroups(
  context: RequestContext,
  query: PageQuery,
): Promise<Page<OrderGroupSummary>> {
  const groups = (await findOrderGroups(context, query)).map(formatGroupTotal);
  return toPage(groups, query.limit, (group) => [group.createdAt, group.id]);
}

export async function getOrderGroup(context: RequestContext, id: string): Promise<OrderGroup> {
  const group = await getGroupSummary(context, id);
  const orders = await findOrderRows(toNetworkContext(context), { groupId: id });
  return {
    ...group,
    pricedTotal: sumPricedOrders(orders, group.currency),
    orders: orders.map(toOrderSummary),
    lines: await findOrderGroupLines(context, group),
  };
}

export async function createOrderGroup(
  context: RequestContext,
  { name, orderIds }: CreateOrderGroupInput,
): Promise<OrderGroup> {
  const orders = await lockOrderRows(toNetworkContext(context), { ids: orderIds });
  const missingId = orderIds.find((id) => !orders.some((order) => order.id === id));
  if (missingId) throw new NotFoundError('order', missingId);
  for (const order of orders) assertTransition(order, 'grouped');

  const currencies = [...new Set(orders.map((order) => order.currency))];
  const [currency] = currencies;
  if (!currency || currencies.length > 1) {
    throw new ConflictError('credit_currency_mismatch', `orderIds mix currencies ${currencies.join(', ')}`);
  }
  const { id } = await insertOrderGroup(context, name, currency);
  await updateOrderRows(context, orderIds, { groupId: id });
  await setOrderStatus(context, orders, 'grouped');
  return getOrderGroup(context, id);
}

/** Returns a waiting order to `submitted`, without the group's prices. */
export async function ungroupOrder(context: RequestContext, id: string): Promise<Order> {
  const order = await lockOrder(context, id);
  if (!canUngroup(order)) throw createStatusConflict(order, 'submitted');
  const lines = await findOrderLines(context, order);
  const blankPrices = lines.map(({ catalogueItemId }) => ({ catalogueItemId, unitPrice: null }));
  await updateOrderPrices(context, [id], blankPrices);
  await updateOrderRows(context, [id], { groupId: null });
  await setOrderStatus(context, [order], 'submitted');
  return getOrder(context, id);
}

/** Prices the group's waiting orders. Confirmed ones keep the prices that they were debited at. */
export async function priceOrderGroup(
  context: RequestContext,
  id: string,
  input: PriceOrderGroupInput,
): Promise<OrderGroup> {
  const networkContext = toNetworkContext(context);
  const group = await getGroupSummary(context, id);
  const orders = await lockOrderRows(networkContext, { groupId: id });
  const waitingIds = orders.filter((order) => WAITING_STATUSES.includes(order.status)).map(({ id }) => id);
  if (waitingIds.length === 0) {
    throw new ConflictError('order_status_conflict', `orderGroup ${id} has no waiting order`);
  }
  const lines = await findOrderGroupLines(context, group);
  const prices = input.lines.map(({ catalogueItemId, unitPrice }, index) => {
    const qty = lines.find((line) => line.catalogueItemId === catalogueItemId)?.qty ?? 0;
    return { catalogueItemId, unitPrice: normalizeLinePrice(unitPrice, qty, group.currency, index) };
  });
  await updateOrderPrices(context, waitingIds, prices);
  await markPriced(networkContext, waitingIds);
  return getOrderGroup(context, id);
}

/** Confirms the group's priced orders, oldest first, and lists those refused for insufficient credit. */
export async function confirmOrderGroup(
  context: RequestContext,
  id: string,
  expectedAmount?: string,
): Promise<ConfirmationResult> {
  const { currency } = await getGroupSummary(context, id);
  const orders = await lockOrderRows(toNetworkContext(context), { groupId: id });
  const pricedOrders = orders.filter((order) => order.status === 'priced');
  if (pricedOrders.length === 0) {
    throw new ConflictError('order_status_conflict', `orderGroup ${id} has no priced order`);
  }
  assertExpectedAmount(sumPricedOrders(orders, currency), expectedAmount, currency);
  return confirmLockedOrders(context, pricedOrders);
}
