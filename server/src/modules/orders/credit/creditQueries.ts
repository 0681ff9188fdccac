import { sql, type Insertable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { CreditTransactions } from '../../../database/schema.generated.js';
import { decodeSequenceCursor, type PageQuery } from '../../../http/pagination.js';
import { addToCreditBalances } from '../../units/index.js';

export type NewCreditTransaction = Omit<Insertable<CreditTransactions>, 'byUserId' | 'at'>;

/** Serializes changes to the units' credit. Locks in id order, so opposite transfers cannot deadlock. */
export function lockCreditAccounts({ database }: UnitContext, unitIds: string[]) {
  return database
    .selectFrom('units')
    .select(['id', 'name', 'currency', 'creditBalance'])
    .where(sql<boolean>`id = any(${unitIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export type CreditAccount = Awaited<ReturnType<typeof lockCreditAccounts>>[number];

/** Keeps each balance equal to the sum of its transactions. The caller holds `lockCreditAccounts` for each unit. */
export async function insertCreditTransactions(context: UnitContext, transactions: NewCreditTransaction[]) {
  if (transactions.length === 0) return;
  const { database, actor, now } = context;
  const changes = await database
    .insertInto('creditTransactions')
    .values(transactions.map((values) => ({ ...values, byUserId: actor.userId, at: now })))
    .returning(['unitId', 'amount'])
    .execute();
  await addToCreditBalances(context, changes);
}

/** Newest first, each row with the running balance. */
export function findCreditTransactions(
  { database }: UnitContext,
  unitId: string,
  { orderId, cursor, limit }: PageQuery & { orderId?: string },
) {
  const entries = database
    .selectFrom('creditTransactions')
    .selectAll()
    .select(sql<string>`sum(amount) over (order by sequence)`.as('balanceAfter'))
    .where('unitId', '=', unitId);
  let query = database
    .selectFrom(entries.as('entries'))
    .innerJoin('units', 'units.id', 'entries.unitId')
    .leftJoin('units as counterparts', 'counterparts.id', 'entries.counterpartUnitId')
    .leftJoin('orders', 'orders.id', 'entries.orderId')
    .leftJoin('statements', 'statements.id', 'entries.statementId')
    .leftJoin('users', 'users.id', 'entries.byUserId')
    .selectAll('entries')
    .select([
      'units.currency',
      'counterparts.name as counterpartUnitName',
      'orders.number as orderNumber',
      'statements.month as statementMonth',
      'users.displayName as byUserName',
    ]);
  if (orderId) query = query.where('entries.orderId', '=', orderId);
  if (cursor) query = query.where('entries.sequence', '<', decodeSequenceCursor(cursor));
  return query
    .orderBy('entries.sequence', 'desc')
    .limit(limit + 1)
    .execute();
}
