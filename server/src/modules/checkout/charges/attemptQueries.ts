import { sql, type Updateable } from 'kysely';
import { matchPayerScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { toIdArray } from '../../../database/preparedStatements.js';
import type { PaymentAttempts } from '../../../database/schema.generated.js';
import { matchAnyInstallment, matchFilter, matchVisible, selectLineColumns } from '../lineQueries.js';
import type { PendingPaymentFilter, PricedInstallments } from '../schemas.js';

const selectedPayments = sql`payments where receipt_id = payment_attempts.receipt_id and source = 'selected' and amount > 0`;

function selectAttempts(context: UnitContext) {
  return context.database.selectFrom('paymentAttempts').selectAll().where('unitId', '=', context.unit.id);
}

export function getAttempt(context: UnitContext, id: string) {
  return selectAttempts(context)
    .select(selectLineColumns('paymentAttempts'))
    .select([
      matchPayerScope(context, 'paymentAttempts.payerId').as('isOwnReceipt'),
      sql<string | null>`(select id from ${selectedPayments} order by sequence limit 1)`.as('paymentId'),
      sql<string | null>`case when status = 'paid'
        then nullif(amount - (select coalesce(sum(amount), 0) from ${selectedPayments}), 0) end`.as(
        'surplusAmount',
      ),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
export type AttemptRow = Awaited<ReturnType<typeof getAttempt>>;

/** The oldest attempt with an unknown outcome that pays one of `installmentIds`. */
export function findUnresolvedAttempt(context: UnitContext, installmentIds: string[]) {
  return selectAttempts(context)
    .select(matchVisible(context, 'paymentAttempts').as('isVisible'))
    .where(
      sql<boolean>`id in (
        select attempt_id from payment_attempt_installments where installment_id = any(${toIdArray(installmentIds)}))`,
    )
    .where('status', '=', 'unknown')
    .orderBy('startedOn')
    .orderBy('id')
    .executeTakeFirst();
}

/** The attempts with an unknown outcome and an installment that is still owed. */
export function findUnconfirmedAttempts(context: UnitContext, filter: PendingPaymentFilter) {
  return selectAttempts(context)
    .where(sql<boolean>`status = 'unknown'`)
    .where(matchVisible(context, 'paymentAttempts'))
    .where(matchAnyInstallment('paymentAttempts', sql`installments.outstanding`))
    .where(matchFilter('paymentAttempts', filter))
    .orderBy('startedOn')
    .orderBy('id')
    .execute();
}

export async function insertAttempt(
  { database, unit, today }: UnitContext,
  { payerId, amount, installmentIds }: PricedInstallments,
) {
  const attempt = await database
    .insertInto('paymentAttempts')
    .values({ unitId: unit.id, payerId, amount, startedOn: today })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('paymentAttemptInstallments')
    .values(
      installmentIds.map((installmentId) => ({ unitId: unit.id, attemptId: attempt.id, installmentId })),
    )
    .execute();
  return attempt;
}

export async function updateAttempt(
  { database }: UnitContext,
  id: string,
  values: Updateable<PaymentAttempts>,
) {
  await database.updateTable('paymentAttempts').set(values).where('id', '=', id).execute();
}
