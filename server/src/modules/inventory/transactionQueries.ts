import type { Insertable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MaterialTransactions } from '../../database/schema.generated.js';
import { decodeSequenceCursor, type PageQuery } from '../../http/pagination.js';

export type NewMaterialTransaction = Omit<Insertable<MaterialTransactions>, 'unitId' | 'byUserId' | 'at'>;

export type MaterialTransactionFilter = Partial<Record<'materialId' | 'studentId' | 'orderId', string>>;

export async function insertMaterialTransactions(
  { database, unit, actor, now }: UnitContext,
  transactions: NewMaterialTransaction[],
) {
  await database
    .insertInto('materialTransactions')
    .values(transactions.map((values) => ({ ...values, unitId: unit.id, byUserId: actor.userId, at: now })))
    .execute();
}

/** Newest first. */
export function findMaterialTransactions(
  { database, unit }: UnitContext,
  { materialId, studentId, orderId }: MaterialTransactionFilter,
  { limit, cursor }: PageQuery,
) {
  let query = database
    .selectFrom('materialTransactions as entries')
    .innerJoin('materials', 'materials.id', 'entries.materialId')
    .innerJoin('titles', 'titles.id', 'materials.titleId')
    .leftJoin('people', 'people.id', 'entries.studentId')
    .leftJoin('orders', 'orders.id', 'entries.orderId')
    .leftJoin('invoices', 'invoices.id', 'entries.invoiceId')
    .leftJoin('users', 'users.id', 'entries.byUserId')
    .selectAll('entries')
    .select([
      'titles.title',
      'materials.number as materialNumber',
      'people.fullName as studentName',
      'orders.number as orderNumber',
      'invoices.number as invoiceNumber',
      'invoices.total as invoiceTotal',
      'users.displayName as byUserName',
    ])
    .where('entries.unitId', '=', unit.id);
  if (materialId) query = query.where('entries.materialId', '=', materialId);
  if (studentId) query = query.where('entries.studentId', '=', studentId);
  if (orderId) query = query.where('entries.orderId', '=', orderId);
  if (cursor) query = query.where('entries.sequence', '<', decodeSequenceCursor(cursor));
  return query
    .orderBy('entries.sequence', 'desc')
    .limit(limit + 1)
    .execute();
}

export function findTransactionMaterialId({ database, unit }: UnitContext, transactionId: string) {
  return database
    .selectFrom('materialTransactions')
    .select('materialId')
    .where('unitId', '=', unit.id)
    .where('id', '=', transactionId)
    .executeTakeFirst();
}
