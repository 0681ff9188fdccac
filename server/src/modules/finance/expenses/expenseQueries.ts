import { sql, type Insertable, type NotNull, type Updateable } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import type { Expenses } from '../../../database/schema.generated.js';
import { decodeCursor } from '../../../http/pagination.js';
import { dateSchema, idSchema } from '../../../http/schemas.js';
import { addCalendarMonths } from '../../../values/dates.js';
import type { ExpenseQuery } from './expenseSchemas.js';

const SUGGESTED_CATEGORY_COUNT = 12;
const sortKeySchema = z.tuple([dateSchema, idSchema]);

function selectVisibleExpenses({ database, unit }: UnitContext) {
  return database.selectFrom('expenses').where('unitId', '=', unit.id);
}

function matchMonth(month: string) {
  const monthStart = `${month}-01`;
  return sql<boolean>`(date >= ${monthStart} and date < ${addCalendarMonths(monthStart, 1)})`;
}

export function findExpense(context: UnitContext, id: string) {
  return selectVisibleExpenses(context).selectAll().where('id', '=', id).executeTakeFirst();
}

export function findStatementExpense(context: UnitContext, statementId: string) {
  return selectVisibleExpenses(context).selectAll().where('statementId', '=', statementId).executeTakeFirst();
}

export function findExpenses(context: UnitContext, filter: ExpenseQuery) {
  let query = selectVisibleExpenses(context).selectAll();
  if (filter.month) query = query.where(matchMonth(filter.month));
  if (filter.category) query = query.where('category', '=', filter.category);
  if (filter.cursor) {
    const [date, id] = decodeCursor(filter.cursor, sortKeySchema);
    query = query.where(sql<boolean>`(date, id) < (${date}, ${id})`);
  }
  return query
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(filter.limit + 1)
    .execute();
}

export function sumExpensesByCategory(context: UnitContext, month: string) {
  return selectVisibleExpenses(context)
    .select(['category', sql<string>`sum(amount)`.as('amount')])
    .where(matchMonth(month))
    .groupBy('category')
    .orderBy(sql`sum(amount)`, 'desc')
    .orderBy('category')
    .execute();
}

export function findFrequentCategories(context: UnitContext) {
  return selectVisibleExpenses(context)
    .select('category')
    .groupBy('category')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('category')
    .limit(SUGGESTED_CATEGORY_COUNT)
    .execute();
}

/** Another expense's spelling of `category`, ignoring accents and letter case. */
export function findCategorySpelling(context: UnitContext, category: string, excludedId?: string) {
  return selectVisibleExpenses(context)
    .select('category')
    .where(sql<boolean>`to_search_text(category) = to_search_text(${category})`)
    .where('id', 'is distinct from', excludedId ?? null)
    .limit(1)
    .executeTakeFirst();
}

export function insertExpense({ database, unit }: UnitContext, values: Omit<Insertable<Expenses>, 'unitId'>) {
  return database
    .insertInto('expenses')
    .values({ ...values, unitId: unit.id })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function insertExpenses(
  { database, unit }: UnitContext,
  rows: Omit<Insertable<Expenses>, 'unitId'>[],
) {
  return database
    .insertInto('expenses')
    .values(rows.map((row) => ({ ...row, unitId: unit.id })))
    .returningAll()
    .execute();
}

export function findDueRepeats(context: UnitContext) {
  return selectVisibleExpenses(context)
    .select(['category', 'amount', 'note', 'repeatsOn', 'repeatDay'])
    .where('repeatsOn', '<=', context.today)
    .$narrowType<{ repeatsOn: NotNull; repeatDay: NotNull }>()
    .execute();
}

export async function clearDueRepeats({ database, unit, today }: UnitContext) {
  await database
    .updateTable('expenses')
    .set({ repeatsOn: null, repeatDay: null })
    .where('unitId', '=', unit.id)
    .where('repeatsOn', '<=', today)
    .execute();
}

export function updateExpenseRow({ database, unit }: UnitContext, id: string, values: Updateable<Expenses>) {
  return database
    .updateTable('expenses')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteExpenseRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('expenses').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
