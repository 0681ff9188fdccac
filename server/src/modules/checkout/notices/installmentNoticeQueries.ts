import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { toIdArray } from '../../../database/preparedStatements.js';
import type { PaymentNoticeStatus } from '../../../database/schema.generated.js';

const REMINDER_HOLD_DAYS = 5;

/** The notices of the row `installments` of the enclosing query. */
const installmentNotices = sql`
  payment_notice_installments join payment_notices on payment_notices.id = notice_id
  where installment_id = installments.id`;

/** The date of the installment's open notice, or null. */
export function selectReportedOn() {
  return sql<string | null>`(select min(reported_on) from ${installmentNotices} and status = 'open')`;
}

/** The first date on which the installment's reminders are no longer held. Only its first notice holds them. */
export function selectHoldEndDate() {
  return sql<string | null>`(
    select least(reported_on + ${sql.lit(REMINDER_HOLD_DAYS)}, answered_on) from ${installmentNotices}
    order by sequence limit 1)`;
}

/** The status of each installment's latest notice. An installment without a notice has no entry. */
export async function findNoticeStates(
  { database }: UnitContext,
  installmentIds: string[],
): Promise<Map<string, PaymentNoticeStatus>> {
  const lines = await database
    .selectFrom('paymentNoticeInstallments')
    .innerJoin('paymentNotices', 'paymentNotices.id', 'noticeId')
    .select(['installmentId', 'status'])
    .where(sql<boolean>`installment_id = any(${toIdArray(installmentIds)})`)
    .orderBy('sequence')
    .execute();
  return new Map(lines.map(({ installmentId, status }) => [installmentId, status]));
}
