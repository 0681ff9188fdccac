import { sql, type Updateable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { PaymentNotices } from '../../../database/schema.generated.js';
import { decodeSequenceCursor, getPageLimit } from '../../../http/pagination.js';
import { matchAnyInstallment, matchFilter, matchVisible, selectLineColumns } from '../lineQueries.js';
import type { PendingPaymentFilter, PricedInstallments } from '../schemas.js';
import type { NoticeQuery } from './noticeSchemas.js';

function selectVisibleNotices(context: UnitContext) {
  return context.database
    .selectFrom('paymentNotices')
    .selectAll()
    .select(selectLineColumns('paymentNotices'))
    .where('unitId', '=', context.unit.id)
    .where(matchVisible(context, 'paymentNotices'))
    .orderBy('sequence');
}

export function findNotice(context: UnitContext, id: string) {
  return selectVisibleNotices(context).where('id', '=', id).executeTakeFirst();
}
export type NoticeRow = NonNullable<Awaited<ReturnType<typeof findNotice>>>;

export function findNotices(context: UnitContext, filter: NoticeQuery) {
  let query = selectVisibleNotices(context);
  if (filter.status) query = query.where('status', '=', sql.lit(filter.status));
  if (filter.cursor) query = query.where('sequence', '>', decodeSequenceCursor(filter.cursor));
  return query.limit(getPageLimit(filter)).execute();
}

/** The open notices, and each declined one with an installment that is still owed and was not reported again. */
export function findCurrentNotices(context: UnitContext, filter: PendingPaymentFilter) {
  const isStillOwed = sql`installments.outstanding and not exists (
    select from payment_notice_installments join payment_notices as later on later.id = notice_id
    where installment_id = installments.id and later.sequence > payment_notices.sequence)`;
  return selectVisibleNotices(context)
    .where(sql<boolean>`status in ('open', 'declined')`)
    .where(sql<boolean>`(status = 'open' or ${matchAnyInstallment('paymentNotices', isStillOwed)})`)
    .where(matchFilter('paymentNotices', filter))
    .execute();
}

export async function insertNotice(
  { database, unit, today, now }: UnitContext,
  { payerId, amount, installmentIds }: PricedInstallments,
) {
  const notice = await database
    .insertInto('paymentNotices')
    .values({ unitId: unit.id, payerId, amount, reportedOn: today, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('paymentNoticeInstallments')
    .values(installmentIds.map((installmentId) => ({ unitId: unit.id, noticeId: notice.id, installmentId })))
    .execute();
}

export async function updateNotice(
  { database }: UnitContext,
  id: string,
  values: Updateable<PaymentNotices>,
) {
  await database.updateTable('paymentNotices').set(values).where('id', '=', id).execute();
}

/** For a receipt that was recorded from the wrong credit. The reported transfer still needs an answer. */
export async function reopenReceiptNotice({ database, unit }: UnitContext, receiptId: string) {
  await database
    .updateTable('paymentNotices')
    .set({ status: 'open', answeredOn: null, receiptId: null })
    .where('unitId', '=', unit.id)
    .where('receiptId', '=', receiptId)
    .execute();
}
