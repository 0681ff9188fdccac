import Big from 'big.js';
import type { RequestContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { AMOUNT_LIMIT, formatAmount, normalizeAmount } from '../../values/money.js';
import { listMaterialTransactions, type MaterialTransaction } from '../inventory/index.js';
import { reserveNumbers } from '../units/index.js';
import { getOrderActions } from './actions.js';
import { getCatalogueItems } from './catalogue/catalogueService.js';
import { findCreditTransactions } from './credit/creditQueries.js';
import {
  findOrderEvents,
  findOrderLines,
  findOrderRows,
  findOrders,
  insertOrder,
  replaceOrderLines,
  updateOrderPrices,
  updateOrderRows,
  type OrderRow,
} from './queries.js';
import {
  MAX_LINE_COUNT,
  type Order,
  type OrderInput,
  type OrderQuery,
  type OrderSummary,
  type PatchOrderInput,
  type PriceOrderInput,
} from './schemas.js';
import { lockOrderFor, setOrderStatus } from './statusService.js';

export function toOrderSummary(order: OrderRow): OrderSummary {
  const { total, creditBalance, currency } = order;
  return {
    ...order,
    total: formatAmount(total, currency),
    creditBalance: formatAmount(creditBalance, currency),
  };
}

export async function listOrders(context: RequestContext, query: OrderQuery): Promise<Page<OrderSummary>> {
  const page = toPage(await findOrders(context, query), query.limit, (order) => [order.sequence]);
  return { ...page, items: page.items.map(toOrderSummary) };
}

async function getOrderRow(context: RequestContext, id: string): Promise<OrderRow> {
  const [order] = await findOrderRows(context, { ids: [id] });
  if (!order) throw new NotFoundError('order', id);
  return order;
}

export async function getOrder(context: RequestContext, id: string): Promise<Order> {
  const order = await getOrderRow(context, id);
  return {
    ...toOrderSummary(order),
    ...getOrderActions(context, order),
    note: order.note,
    lines: await findOrderLines(context, order),
    timeline: await findOrderEvents(context, id),
    // An order has at most a debit and a refund.
    creditTransactions: await findCreditTransactions(context, order.unitId, { orderId: id, limit: 2 }),
  };
}

export async function listOrderMaterialHistory(
  context: RequestContext,
  orderId: string,
  query: PageQuery,
): Promise<Page<MaterialTransaction>> {
  await getOrderRow(context, orderId);
  return listMaterialTransactions(context, { orderId }, query);
}

async function saveLines(
  context: RequestContext,
  orderId: string,
  lines: OrderInput['lines'],
): Promise<void> {
  const itemIds = lines.map((line) => line.catalogueItemId);
  const items = await getCatalogueItems(context, itemIds);
  const inactiveItem = items.find((item) => !item.active);
  if (inactiveItem) {
    throw new ConflictError('catalogue_item_inactive', `catalogueItemId ${inactiveItem.id} is not active`, {
      title: inactiveItem.title,
    });
  }
  const titledLines = lines.flatMap((line) =>
    items.filter((item) => item.id === line.catalogueItemId).map(({ title }) => ({ ...line, title })),
  );
  await replaceOrderLines(context, orderId, titledLines);
}

export async function createOrder(context: RequestContext, { lines, note }: OrderInput): Promise<Order> {
  const { id } = await insertOrder(context, await reserveNumbers(context, 'order'), note);
  await saveLines(context, id, lines);
  await setOrderStatus(context, [await getOrderRow(context, id)], 'draft');
  return getOrder(context, id);
}

export async function updateOrder(context: RequestContext, id: string, input: OrderInput): Promise<Order> {
  await lockOrderFor(context, id, 'draft');
  await saveLines(context, id, input.lines);
  await updateOrderRows(context, [id], { note: input.note });
  return getOrder(context, id);
}

function mergeLines(
  storedLines: OrderInput['lines'],
  changedLines: OrderInput['lines'],
): OrderInput['lines'] {
  const qtyByItemId = new Map(
    [...storedLines, ...changedLines].map((line) => [line.catalogueItemId, line.qty]),
  );
  const lines = [...qtyByItemId].flatMap(([catalogueItemId, qty]) =>
    qty > 0 ? { catalogueItemId, qty } : [],
  );
  if (lines.length === 0 || lines.length > MAX_LINE_COUNT) {
    const message = `an order must have 1 to ${MAX_LINE_COUNT} lines, and the changes leave ${lines.length}`;
    throw new InvalidFieldError('lines', lines.length === 0 ? 'too_small' : 'too_big', message);
  }
  return lines;
}

export async function patchOrder(
  context: RequestContext,
  id: string,
  { lines, note }: PatchOrderInput,
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'draft');
  if (lines) await saveLines(context, id, mergeLines(await findOrderLines(context, order), lines));
  await updateOrderRows(context, [id], { note });
  return getOrder(context, id);
}

export async function submitOrder(context: RequestContext, id: string): Promise<Order> {
  await setOrderStatus(context, [await lockOrderFor(context, id, 'submitted')], 'submitted');
  return getOrder(context, id);
}

/** The price of the request's line at `index`, ready to store. It refuses one whose `qty` copies cost too much. */
export function normalizeLinePrice(unitPrice: string, qty: number, currency: string, index: number): string {
  const field = `lines.${index}.unitPrice`;
  if (new Big(unitPrice).times(qty).gte(AMOUNT_LIMIT)) {
    const message = `${field} ${unitPrice} times qty ${qty} must be below ${AMOUNT_LIMIT.toFixed()}`;
    throw new InvalidFieldError(field, 'too_big', message);
  }
  return normalizeAmount(unitPrice, currency, field);
}

/** A line that `input` omits keeps its price, and must have one. */
export async function priceOrder(
  context: RequestContext,
  id: string,
  input: PriceOrderInput,
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'priced');
  const lines = await findOrderLines(context, order);
  const prices = input.lines.map(({ id: lineId, unitPrice }, index) => {
    const line = lines.find((candidate) => candidate.id === lineId);
    if (!line) throw new InvalidFieldError(`lines.${index}.id`, 'invalid', `order has no line ${lineId}`);
    return {
      catalogueItemId: line.catalogueItemId,
      unitPrice: normalizeLinePrice(unitPrice, line.qty, order.currency, index),
    };
  });
  await updateOrderPrices(context, [id], prices);
  await markPriced(context, [id]);
  return getOrder(context, id);
}

/** Moves locked orders to `priced`. Throws 400, which rolls the prices back, while a line has none. */
export async function markPriced(context: RequestContext, ids: string[]): Promise<void> {
  const orders = await findOrderRows(context, { ids });
  const unpricedOrder = orders.find((order) => !order.isPriced);
  if (unpricedOrder) {
    throw new InvalidFieldError(
      'lines',
      'too_small',
      `order ${unpricedOrder.id} has a line without unitPrice`,
    );
  }
  await setOrderStatus(context, orders, 'priced');
}
