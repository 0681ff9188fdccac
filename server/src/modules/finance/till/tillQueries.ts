import { sql } from 'kysely';
import { z } from 'zod';
import { getRolesWithPermission } from '../../../access/roles.js';
import { matchTillScope } from '../../../access/scope.js';
import type { RequestContext, UnitContext } from '../../../context.js';
import { matchPeriod } from '../../../database/period.js';
import { decodeCursor, getPageLimit, type PageQuery } from '../../../http/pagination.js';
import { dateSchema } from '../../../http/schemas.js';
import type { Period } from '../../../values/dates.js';
import type { TillClosing } from './closingSchemas.js';

const sortKeySchema = z.tuple([dateSchema, z.string().regex(/^\d{1,18}$/)]);

function selectVisibleEntries(context: RequestContext, period: Period) {
  return context.database
    .selectFrom('revenueEntries as entries')
    .leftJoin('users', 'users.id', 'entries.tillUserId')
    .where('entries.unitId', '=', context.unit.id)
    .where(matchPeriod(sql.ref('entries.date'), period))
    .where(matchTillScope(context, 'entries.tillUserId'));
}

function selectEntryDetails(context: RequestContext, period: Period) {
  return selectVisibleEntries(context, period)
    .innerJoin('receipts', 'receipts.id', 'entries.receiptId')
    .selectAll('entries')
    .select([
      'receipts.number as receiptNumber',
      'receipts.payerId',
      'users.displayName as staffName',
      sql<string>`(select name from payer_profiles where id = receipts.payer_id)`.as('payerName'),
    ]);
}

export function findTillEntries(context: RequestContext, period: Period, page: PageQuery) {
  let query = selectEntryDetails(context, period);
  if (page.cursor) {
    const [date, sequence] = decodeCursor(page.cursor, sortKeySchema);
    query = query.where(sql<boolean>`(entries.date, entries.sequence) < (${date}, ${sequence})`);
  }
  return query
    .orderBy('entries.date', 'desc')
    .orderBy('entries.sequence', 'desc')
    .limit(getPageLimit(page))
    .execute();
}

export function findClosingEntries(context: RequestContext, { date, userId, closedAt }: TillClosing) {
  return selectEntryDetails(context, { from: date, to: date })
    .leftJoin('receiptCorrections as corrections', 'corrections.id', 'entries.id')
    .where('entries.tillUserId', '=', userId)
    .where(sql<boolean>`coalesce(corrections.at, receipts.at) <= ${closedAt}`)
    .orderBy('entries.sequence')
    .execute();
}

const isCountedReceipt = sql`entries.kind = 'receipt' and entries.amount > (
  select coalesce(sum(amount), 0) from receipt_corrections where receipt_id = entries.id and kind <> 'refund')`;

/** One row per staff member and method. */
export function sumTillEntries(context: RequestContext, period: Period) {
  return selectVisibleEntries(context, period)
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
