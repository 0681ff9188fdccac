import { sql, type Updateable } from 'kysely';
import { matchFinanceScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { PaymentAttempts } from '../../database/schema.generated.js';
import type { InstallmentSelection, PaymentDetails } from './schemas.js';

/** A selection whose `installmentId` is its oldest installment, with the amount due. */
export interface PricedSelection extends InstallmentSelection {
  amount: string;
}

/** Matches the attempts or notices that pay at least one of `installmentIds`. */
function matchAnyInstallment(installmentIds: string[]) {
  return sql<boolean>`(installment_id || additional_installment_ids) && ${installmentIds}::uuid[]`;
}

export function findPaymentDetails({ database, unit }: UnitContext) {
  return database
    .selectFrom('units')
    .leftJoin('paymentDetails', 'paymentDetails.unitId', 'units.id')
    .select(['transferInstructions', 'pixKey', 'pixCity', 'legalName'])
    .where('units.id', '=', unit.id)
    .executeTakeFirstOrThrow();
}

export function upsertPaymentDetails({ database, unit }: UnitContext, details: Partial<PaymentDetails>) {
  const values = { ...details, unitId: unit.id };
  return database
    .insertInto('paymentDetails')
    .values(values)
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet(values))
    .returning(['transferInstructions', 'pixKey', 'pixCity'])
    .executeTakeFirstOrThrow();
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

export function findUnresolvedAttempt(context: UnitContext, installmentIds: string[]) {
  return selectAttempts(context)
    .where(matchFinanceScope(context, 'installments.studentId'))
    .where(matchAnyInstallment(installmentIds))
    .where('paymentAttempts.status', '=', 'unknown')
    .orderBy('installments.dueDate')
    .orderBy('paymentAttempts.id')
    .executeTakeFirst();
}

export function insertAttempt({ database, unit, today }: UnitContext, selection: PricedSelection) {
  return database
    .insertInto('paymentAttempts')
    .values({ ...selection, unitId: unit.id, startedOn: today })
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

/** The state of the installments' unanswered notices. A pending one takes precedence over a declined one. */
export async function findNoticeStatus({ database, unit }: UnitContext, installmentIds: string[]) {
  const notice = await database
    .selectFrom('openPaymentNotices')
    .select(sql<'pending' | 'declined'>`case when declined then 'declined' else 'pending' end`.as('status'))
    .where('unitId', '=', unit.id)
    .where(matchAnyInstallment(installmentIds))
    .orderBy('declined')
    .executeTakeFirst();
  return notice?.status ?? null;
}

export async function insertNotice({ database, unit, today, now }: UnitContext, selection: PricedSelection) {
  await database
    .insertInto('paymentNotices')
    .values({
      ...selection,
      unitId: unit.id,
      reportedOn: today,
      lastPaymentSequence: sql`(
        select coalesce(max(sequence), 0) from payments where installment_id = ${selection.installmentId})`,
      createdAt: now,
    })
    .execute();
}

/** Returns nothing when the notice is already declined or answered. */
export function markNoticeDeclined({ database, unit }: UnitContext, id: string) {
  return database
    .updateTable('paymentNotices')
    .set({ declined: true })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .where('declined', '=', false)
    .where(sql<boolean>`id in (select id from open_payment_notices)`)
    .returning(['installmentId', 'amount'])
    .executeTakeFirst();
}
