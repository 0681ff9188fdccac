import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, type PageQuery } from '../../../http/pagination.js';
import { idSchema, instantSchema } from '../../../http/schemas.js';
import { selectOrderLines, WAITING_STATUSES } from '../queries.js';

const isWaiting = sql`orders.status in (${sql.join(WAITING_STATUSES)})`;

function selectOrderGroups({ database }: UnitContext) {
  return database
    .selectFrom('orderGroups')
    .leftJoin('orders', (join) =>
      join.onRef('orders.groupId', '=', 'orderGroups.id').on('orders.status', '<>', 'cancelled'),
    )
    .selectAll('orderGroups')
    .select([
      sql<number>`count(orders.id)::int`.as('orderCount'),
      sql<number>`(count(*) filter (where ${isWaiting}))::int`.as('waitingCount'),
      sql<string>`coalesce(sum(orders.total), 0)`.as('total'),
    ])
    .groupBy('orderGroups.id');
}

export function findOrderGroup(context: UnitContext, id: string) {
  return selectOrderGroups(context).where('orderGroups.id', '=', id).executeTakeFirst();
}

/** Newest first. A group whose orders were all removed or cancelled is left out. */
export function findOrderGroups(context: UnitContext, { cursor, limit }: PageQuery) {
  let query = selectOrderGroups(context).having(sql<boolean>`count(orders.id) > 0`);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, z.tuple([instantSchema, idSchema]));
    query = query.where(sql<boolean>`(order_groups.created_at, order_groups.id) < (${createdAt}, ${id})`);
  }
  return query
    .orderBy('orderGroups.createdAt', 'desc')
    .orderBy('orderGroups.id', 'desc')
    .limit(limit + 1)
    .execute();
}

/** The one price of the lines that match `condition`, or null when they differ or one has none. */
function selectSharedPrice(condition: typeof isWaiting) {
  return sql`case when count(distinct coalesce(order_lines.unit_price, -1)) filter (where ${condition}) = 1
    then min(order_lines.unit_price) filter (where ${condition}) end`;
}

export function findOrderGroupLines(context: UnitContext, group: { id: string; currency: string }) {
  return selectOrderLines(context, group.currency)
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select([
      'catalogueItems.id as catalogueItemId',
      'catalogueItems.title',
      'catalogueItems.format',
      'cataloguePrices.unitPrice as suggestedUnitPrice',
      sql<number>`sum(order_lines.qty)::int`.as('qty'),
      sql<boolean>`bool_or(${isWaiting})`.as('isWaiting'),
      sql<string | null>`case when bool_or(${isWaiting})
        then ${selectSharedPrice(isWaiting)} else ${selectSharedPrice(sql`true`)} end`.as('unitPrice'),
    ])
    .where('orders.groupId', '=', group.id)
    .where('orders.status', '<>', 'cancelled')
    .groupBy(['catalogueItems.id', 'cataloguePrices.unitPrice'])
    .orderBy('catalogueItems.searchTitle')
    .execute();
}

export function insertOrderGroup({ database, now }: UnitContext, name: string, currency: string) {
  return database
    .insertInto('orderGroups')
    .values({ name, currency, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}
