import { sql, type Expression, type Insertable } from 'kysely';
import { matchTillScope } from '../../../access/scope.js';
import type { RequestContext } from '../../../context.js';
import type { TillClosings } from '../../../database/schema.generated.js';

/** A void that a period lock moved to a later day takes no cash from that day's drawer. */
function selectCashTotals(
  { database, unit }: RequestContext,
  userId: string | Expression<string>,
  date: string | Expression<string>,
) {
  return database
    .selectFrom('revenueEntries as entries')
    .innerJoin('receipts', 'receipts.id', 'entries.receiptId')
    .select([
      sql<string>`coalesce(sum(entries.amount) filter (
        where kind in ('receipt', 'void') and receipts.received_on = entries.date), 0)`.as('cashIn'),
      sql<string>`coalesce(-sum(entries.amount) filter (where kind in ('refund', 'reversal')), 0)`.as(
        'cashRefunded',
      ),
    ])
    .where('entries.unitId', '=', unit.id)
    .where('entries.method', '=', 'cash')
    .where(sql<boolean>`entries.till_user_id = ${userId} and entries.date = ${date}`);
}

export function sumOwnCash(context: RequestContext, date: string) {
  return selectCashTotals(context, context.actor.userId, date).executeTakeFirstOrThrow();
}

function selectVisibleClosings(context: RequestContext) {
  const cashTotals = selectCashTotals(context, sql.ref('closings.userId'), sql.ref('closings.date'));
  return context.database
    .selectFrom('tillClosings as closings')
    .innerJoin('users', 'users.id', 'closings.userId')
    .crossJoinLateral(cashTotals.as('cash'))
    .selectAll('closings')
    .select([
      'users.displayName as staffName',
      sql<boolean>`(cash.cash_in, cash.cash_refunded) <> (closings.cash_in, closings.cash_refunded)`.as(
        'isOutdated',
      ),
    ])
    .where('closings.unitId', '=', context.unit.id)
    .where(matchTillScope(context, 'closings.userId'));
}

export function findClosing(context: RequestContext, id: string) {
  return selectVisibleClosings(context).where('closings.id', '=', id).executeTakeFirst();
}
export type ClosingRow = NonNullable<Awaited<ReturnType<typeof findClosing>>>;

export function findClosings(context: RequestContext, date: string) {
  return selectVisibleClosings(context).where('closings.date', '=', date).orderBy('staffName').execute();
}

/** The actor's closing of `date`, or else their last one before it. */
export function findLatestOwnClosing(context: RequestContext, date: string) {
  return selectVisibleClosings(context)
    .where('closings.userId', '=', context.actor.userId)
    .where('closings.date', '<=', date)
    .orderBy('closings.date', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function upsertClosing(
  { database, unit, actor, now }: RequestContext,
  values: Omit<Insertable<TillClosings>, 'unitId' | 'userId' | 'closedAt'>,
) {
  return database
    .insertInto('tillClosings')
    .values({ ...values, unitId: unit.id, userId: actor.userId, closedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['unitId', 'date', 'userId']).doUpdateSet({ ...values, closedAt: now }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function deleteClosing({ database }: RequestContext, id: string) {
  await database.deleteFrom('tillClosings').where('id', '=', id).execute();
}
