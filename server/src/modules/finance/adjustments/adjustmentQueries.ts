import { sql, type Insertable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { Adjustments } from '../../../database/schema.generated.js';
import { getStaffUser } from '../financeAccess.js';

export type NewAdjustment = Pick<
  Insertable<Adjustments>,
  'installmentId' | 'kind' | 'amount' | 'reason' | 'correctionId' | 'changeId' | 'reversesAdjustmentId'
>;

export async function insertAdjustments(context: UnitContext, adjustments: NewAdjustment[]) {
  if (adjustments.length === 0) return;
  const { database, unit, now, today } = context;
  const origin = {
    unitId: unit.id,
    at: now,
    adjustedOn: today,
    recordedByUserId: getStaffUser(context)?.userId,
  };
  await database
    .insertInto('adjustments')
    .values(adjustments.map((adjustment) => ({ ...adjustment, ...origin })))
    .execute();
}

const isUndone = sql<boolean>`exists (
  select from adjustments as undo where undo.reverses_adjustment_id = adjustments.id)`;

function selectAdjustments({ database, unit }: UnitContext) {
  return database
    .selectFrom('adjustments')
    .select(['id', 'installmentId', 'kind', 'amount', 'changeId', isUndone.as('isUndone')])
    .where('unitId', '=', unit.id);
}

export function findAdjustment(context: UnitContext, id: string) {
  return selectAdjustments(context).where('id', '=', id).executeTakeFirst();
}
export type AdjustmentRow = NonNullable<Awaited<ReturnType<typeof findAdjustment>>>;

/** The change's adjustments that are still in effect. */
export function findChangeAdjustments(context: UnitContext, changeId: string) {
  return selectAdjustments(context)
    .where('changeId', '=', changeId)
    .where('kind', '=', 'settlement')
    .where(({ not }) => not(isUndone))
    .execute();
}

/** Newest first. The caller has checked that the actor may see the invoice. */
export function findInvoiceAdjustments({ database }: UnitContext, invoiceId: string) {
  return database
    .selectFrom('adjustments')
    .innerJoin('installments', 'installments.id', 'adjustments.installmentId')
    .leftJoin('receiptCorrections as corrections', 'corrections.id', 'adjustments.correctionId')
    .leftJoin('users', 'users.id', 'adjustments.recordedByUserId')
    .select([
      'adjustments.id',
      'adjustments.installmentId',
      'adjustments.kind',
      'adjustments.amount',
      'adjustments.adjustedOn',
      'adjustments.at',
      'installments.number as installmentNumber',
      'users.displayName as recordedByName',
      isUndone.as('isUndone'),
      sql<string | null>`coalesce(adjustments.reason, corrections.reason)`.as('reason'),
    ])
    .where('installments.invoiceId', '=', invoiceId)
    .orderBy('adjustments.sequence', 'desc')
    .execute();
}
