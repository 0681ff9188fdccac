import { sql, type Insertable } from 'kysely';
import { matchPayerScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import type { ReceiptCorrections, Receipts } from '../../../database/schema.generated.js';
import { buildNumberReservation } from '../../units/index.js';
import type { NewPayment } from '../payments/paymentWriteQueries.js';

const isTillClosed = sql<boolean>`exists (
  select from till_closings
  where unit_id = receipts.unit_id and date = receipts.received_on and user_id = receipts.recorded_by_user_id)`;

export function findReceipt(context: UnitContext, id: string) {
  return context.database
    .selectFrom('receipts')
    .innerJoin('receiptBalances', 'receiptBalances.receiptId', 'receipts.id')
    .innerJoin('payerProfiles', 'payerProfiles.id', 'receipts.payerId')
    .leftJoin('users', 'users.id', 'receipts.recordedByUserId')
    .selectAll('receipts')
    .select([
      'remainingAmount',
      'creditAmount',
      'payerProfiles.name as payerName',
      'users.displayName as recordedByName',
      isTillClosed.as('isTillClosed'),
    ])
    .where('receipts.unitId', '=', context.unit.id)
    .where(matchPayerScope(context, 'receipts.payerId'))
    .where('receipts.id', '=', id)
    .executeTakeFirst();
}
export type ReceiptRow = NonNullable<Awaited<ReturnType<typeof findReceipt>>>;

export function findCorrections({ database }: UnitContext, receiptId: string) {
  return database
    .selectFrom('receiptCorrections')
    .leftJoin('users', 'users.id', 'receiptCorrections.recordedByUserId')
    .selectAll('receiptCorrections')
    .select('users.displayName as recordedByName')
    .where('receiptId', '=', receiptId)
    .orderBy('sequence')
    .execute();
}
export type CorrectionRow = Awaited<ReturnType<typeof findCorrections>>[number];

export type NewReceipt = Omit<Insertable<Receipts>, 'unitId' | 'number' | 'at'>;

/**
 * Takes the unit's next receipt numbers and inserts the receipts with their payments, in one statement. The
 * counter stays locked until the commit, so this belongs at the end of a transaction.
 */
export function insertReceipts(context: UnitContext, receipts: NewReceipt[], payments: NewPayment[]) {
  const { database, unit, now } = context;
  const withNumber = database.with('counter', () =>
    buildNumberReservation(context, 'receipt', receipts.length),
  );
  const paymentRows = payments.map((payment) => ({ ...payment, unitId: unit.id, at: now }));
  const receiptRows = receipts.map((receipt, index) => ({
    ...receipt,
    unitId: unit.id,
    at: now,
    number: sql<number>`(select value from counter) - ${sql.lit(receipts.length - 1 - index)}`,
  }));
  const statement =
    payments.length === 0
      ? withNumber.insertInto('receipts')
      : withNumber
          .with('lines', () => database.insertInto('payments').values(paymentRows))
          .insertInto('receipts');
  return statement.values(receiptRows).returningAll().returning(isTillClosed.as('isTillClosed')).execute();
}
export type InsertedReceiptRow = Awaited<ReturnType<typeof insertReceipts>>[number];

export function insertCorrection(
  { database, unit, now }: UnitContext,
  correction: Omit<Insertable<ReceiptCorrections>, 'unitId' | 'at'>,
) {
  return database
    .insertInto('receiptCorrections')
    .values({ ...correction, unitId: unit.id, at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}
