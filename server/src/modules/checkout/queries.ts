import { sql, type Expression, type Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { PaymentAttempts } from '../../database/schema.generated.js';
import type { PaymentDetails } from './schemas.js';

export function findPaymentDetails({ database, unit }: UnitContext) {
  return database
    .selectFrom('units')
    .leftJoin('paymentDetails', 'paymentDetails.unitId', 'units.id')
    .select(['transferInstructions', 'pixKey', 'pixCity', 'legalName'])
    .where('units.id', '=', unit.id)
    .executeTakeFirstOrThrow();
}

export async function upsertPaymentDetails({ database, unit }: UnitContext, details: PaymentDetails) {
  await database
    .insertInto('paymentDetails')
    .values({ ...details, unitId: unit.id })
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet(details))
    .execute();
}

function selectAttempts({ database, unit }: UnitContext) {
  return database
    .selectFrom('paymentAttempts')
    .innerJoin('installments', 'installments.id', 'paymentAttempts.installmentId')
    .innerJoin('people', 'people.id', 'installments.studentId')
    .selectAll('paymentAttempts')
    .select(['installments.studentId', 'people.fullName as studentName'])
    .where('paymentAttempts.unitId', '=', unit.id);
}

export function getAttempt(context: UnitContext, id: string) {
  return selectAttempts(context).where('paymentAttempts.id', '=', id).executeTakeFirstOrThrow();
}
export type AttemptRow = Awaited<ReturnType<typeof getAttempt>>;

export function findUnresolvedAttempt(context: UnitContext, installmentId: string) {
  return selectAttempts(context)
    .where('installmentId', '=', installmentId)
    .where('paymentAttempts.status', '=', 'unknown')
    .executeTakeFirst();
}

export function insertAttempt({ database, unit, today }: UnitContext, installmentId: string, amount: string) {
  return database
    .insertInto('paymentAttempts')
    .values({ unitId: unit.id, installmentId, amount, startedOn: today })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateAttempt(
  { database }: UnitContext,
  id: string,
  values: Updateable<PaymentAttempts>,
) {
  await database.updateTable('paymentAttempts').set(values).where('id', '=', id).execute();
}

/** The state of the latest unanswered notice of the installment in `installmentId`, or null. */
export function selectNoticeStatus(installmentId: Expression<string>) {
  return sql<'pending' | 'declined' | null>`(
    select case when declined then 'declined' else 'pending' end from open_payment_notices
    where installment_id = ${installmentId} order by sequence desc limit 1)`;
}

export async function findNoticeStatus({ database }: UnitContext, installmentId: string) {
  const { status } = await database
    .selectNoFrom(selectNoticeStatus(sql.val(installmentId)).as('status'))
    .executeTakeFirstOrThrow();
  return status;
}

export async function insertNotice(context: UnitContext, installmentId: string, amount: string) {
  await context.database
    .insertInto('paymentNotices')
    .values({
      unitId: context.unit.id,
      installmentId,
      amount,
      reportedOn: context.today,
      lastPaymentSequence: sql`(select coalesce(max(sequence), 0) from payments where installment_id = ${installmentId})`,
      createdAt: context.now,
    })
    .execute();
}

export function markNoticeDeclined({ database, unit }: UnitContext, id: string) {
  return database
    .updateTable('paymentNotices')
    .set({ declined: true })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returning(['installmentId', 'amount'])
    .executeTakeFirst();
}
