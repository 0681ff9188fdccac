import { sql, type Insertable, type Updateable } from 'kysely';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import type { OrderLines, Orders, OrderStatus } from '../../database/schema.generated.js';
import { decodeSequenceCursor } from '../../http/pagination.js';
import type { OrderQuery } from './schemas.js';

/** The statuses in which an order waits for the franchisor. */
export const WAITING_STATUSES: OrderStatus[] = ['submitted', 'grouped', 'priced'];

export type OrderFilter = { ids: string[] } | { groupId: string };

function selectVisibleOrders(context: RequestContext) {
  return context.database.selectFrom('orders').where(matchUnitScope(context, 'orders.unitId'));
}

const lineTotals = sql<{
  copyCount: number;
  receivedCount: number;
  undeliveredAmount: string;
  isPriced: boolean;
}>`lateral (
  select sum(qty)::int as copy_count, sum(received_qty)::int as received_count,
    coalesce(sum((qty - received_qty) * unit_price), 0) as undelivered_amount,
    bool_and(unit_price is not null) as is_priced
  from order_lines where order_id = orders.id)`;

/** Matches the rows of `orders` whose next step is the franchisor's. */
export const matchAwaitingFranchisor = sql<boolean>`(
  orders.status in (${sql.join([...WAITING_STATUSES, 'confirmed'].map((status) => sql.lit(status)))})
  and (orders.status <> 'confirmed' or orders.is_shortfall_reported))`;

function selectOrderSummaries(context: RequestContext) {
  return selectVisibleOrders(context)
    .innerJoin('units', 'units.id', 'orders.unitId')
    .leftJoin('orderGroups', 'orderGroups.id', 'orders.groupId')
    .crossJoin(lineTotals.as('lineTotals'))
    .selectAll(['orders', 'lineTotals'])
    .select([
      'units.name as unitName',
      'units.currency',
      'units.creditBalance',
      'orderGroups.name as groupName',
    ]);
}

function matchOrders(filter: OrderFilter) {
  return 'ids' in filter
    ? sql<boolean>`orders.id = any(${filter.ids})`
    : sql<boolean>`orders.group_id = ${filter.groupId}`;
}

/** Oldest first. */
export function findOrderRows(context: RequestContext, filter: OrderFilter) {
  return selectOrderSummaries(context).where(matchOrders(filter)).orderBy('orders.sequence').execute();
}

export type OrderRow = Awaited<ReturnType<typeof findOrderRows>>[number];

/** Serializes changes to the orders. Locks in one order, so that overlapping requests cannot deadlock. */
export async function lockOrderRows(context: RequestContext, filter: OrderFilter) {
  await selectVisibleOrders(context)
    .select('id')
    .where(matchOrders(filter))
    .orderBy('sequence')
    .forNoKeyUpdate()
    .execute();
  return findOrderRows(context, filter);
}

export function findOrders(context: RequestContext, { status, waiting, cursor, limit }: OrderQuery) {
  let query = selectOrderSummaries(context);
  if (status) query = query.where('orders.status', '=', status);
  if (waiting) query = query.where(matchAwaitingFranchisor);
  if (cursor) query = query.where('orders.sequence', '<', decodeSequenceCursor(cursor));
  return query
    .orderBy('orders.sequence', 'desc')
    .limit(limit + 1)
    .execute();
}

export function selectOrderLines({ database }: UnitContext, currency: string) {
  return database
    .selectFrom('orderLines')
    .innerJoin('catalogueItems', 'catalogueItems.id', 'orderLines.catalogueItemId')
    .leftJoin('cataloguePrices', (join) =>
      join
        .onRef('cataloguePrices.catalogueItemId', '=', 'catalogueItems.id')
        .on('cataloguePrices.currency', '=', currency),
    );
}

export function findOrderLines(context: UnitContext, { id, currency }: OrderRow) {
  return selectOrderLines(context, currency)
    .selectAll('orderLines')
    .select(['catalogueItems.format', 'cataloguePrices.unitPrice as suggestedUnitPrice'])
    .where('orderLines.orderId', '=', id)
    .orderBy('orderLines.position')
    .execute();
}

export function findOrderEvents({ database }: UnitContext, orderId: string) {
  return database
    .selectFrom('orderEvents')
    .leftJoin('users', 'users.id', 'orderEvents.byUserId')
    .selectAll('orderEvents')
    .select('users.displayName as byUserName')
    .where('orderId', '=', orderId)
    .orderBy('sequence')
    .execute();
}

export function insertOrder({ database, unit, now }: UnitContext, number: number, note?: string | null) {
  return database
    .insertInto('orders')
    .values({ unitId: unit.id, number, note, createdAt: now, updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateOrderRows(
  { database, now }: UnitContext,
  ids: string[],
  values: Updateable<Orders>,
) {
  await database
    .updateTable('orders')
    .set({ ...values, updatedAt: now })
    .where('id', 'in', ids)
    .execute();
}

export async function insertOrderEvents(
  { database, actor, now }: UnitContext,
  orders: OrderRow[],
  status: OrderStatus,
  note?: string | null,
) {
  const event = { status, note, byUserId: actor.userId, at: now };
  await database
    .insertInto('orderEvents')
    .values(orders.map(({ id, unitId }) => ({ ...event, orderId: id, unitId })))
    .execute();
}

export async function replaceOrderLines(
  { database, unit }: UnitContext,
  orderId: string,
  lines: Pick<Insertable<OrderLines>, 'catalogueItemId' | 'title' | 'qty'>[],
) {
  await database.deleteFrom('orderLines').where('orderId', '=', orderId).execute();
  await database
    .insertInto('orderLines')
    .values(lines.map((line, position) => ({ ...line, position, orderId, unitId: unit.id })))
    .execute();
}

export interface TitlePrice {
  catalogueItemId: string;
  unitPrice: string | null;
}

/** Sets the price of each title in the orders' lines, and recalculates the orders' totals. */
export async function updateOrderPrices({ database }: UnitContext, orderIds: string[], prices: TitlePrice[]) {
  await sql`
    update order_lines set unit_price = price."unitPrice"
    from jsonb_to_recordset(${JSON.stringify(prices)}) as price ("catalogueItemId" uuid, "unitPrice" numeric)
    where order_id = any(${orderIds}) and catalogue_item_id = price."catalogueItemId"`.execute(database);
  await database
    .updateTable('orders')
    .set({
      total: sql`(select coalesce(sum(qty * unit_price), 0) from order_lines where order_id = orders.id)`,
    })
    .where('id', 'in', orderIds)
    .execute();
}
