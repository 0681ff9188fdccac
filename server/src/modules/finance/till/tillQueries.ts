import { sql } from 'kysely';
import { getRolesWithPermission } from '../../../access/roles.js';
import { matchTillScope } from '../../../access/scope.js';
import type { RequestContext, UnitContext } from '../../../context.js';
import { decodeSequenceCursor, getPageLimit, type PageQuery } from '../../../http/pagination.js';

function selectVisibleEntries(context: RequestContext, date: string) {
  return context.database
    .selectFrom('revenueEntries as entries')
    .leftJoin('users', 'users.id', 'entries.tillUserId')
    .where('entries.unitId', '=', context.unit.id)
    .where('entries.date', '=', date)
    .where(matchTillScope(context, 'entries.tillUserId'));
}

export function findTillEntries(context: RequestContext, date: string, page: PageQuery) {
  let query = selectVisibleEntries(context, date)
    .innerJoin('receipts', 'receipts.id', 'entries.receiptId')
    .selectAll('entries')
    .select([
      'receipts.number as receiptNumber',
      'receipts.payerId',
      'users.displayName as staffName',
      sql<string>`(select name from payer_profiles where id = receipts.payer_id)`.as('payerName'),
    ]);
  if (page.cursor) query = query.where('entries.sequence', '<', decodeSequenceCursor(page.cursor));
  return query.orderBy('entries.sequence', 'desc').limit(getPageLimit(page)).execute();
}

const isCountedReceipt = sql`entries.kind = 'receipt' and entries.amount > (
  select coalesce(sum(amount), 0) from receipt_corrections where receipt_id = entries.id and kind <> 'refund')`;

/** One row per staff member and method. */
export function sumTillEntries(context: RequestContext, date: string) {
  return selectVisibleEntries(context, date)
    .select([
      'users.id as userId',
      'users.displayName as name',
      'entries.method',
      sql<string>`sum(entries.amount)`.as('amount'),
      sql<number>`(count(*) filter (where ${isCountedReceipt}))::int`.as('paymentCount'),
    ])
    .groupBy(['users.id', 'entries.method'])
    .orderBy('users.displayName')
    .execute();
}

export function findTillClosings({ database, unit }: UnitContext, date: string) {
  return database
    .selectFrom('tillClosings')
    .selectAll()
    .where('unitId', '=', unit.id)
    .where('date', '=', date)
    .execute();
}

export function insertTillClosing({ database, unit, actor, now }: RequestContext, date: string) {
  return database
    .insertInto('tillClosings')
    .values({ unitId: unit.id, userId: actor.userId, date, closedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The unit's users who may correct any receipt. */
export function findAdmins({ database, unit }: UnitContext) {
  return database
    .selectFrom('users')
    .select('id')
    .where('unitId', '=', unit.id)
    .where('role', 'in', getRolesWithPermission('payments.refund'))
    .where('active', '=', true)
    .execute();
}
