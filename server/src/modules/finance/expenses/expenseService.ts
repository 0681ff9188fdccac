import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { formatAmount, parsePositiveAmount, sumAmounts } from '../../../values/money.js';
import { recordActivity, type Activity } from '../../activity/index.js';
import { deleteFiles } from '../../files/index.js';
import { assertPeriodOpen, resolveOpenDate } from '../periodLock.js';
import { createExpenses } from './bulkService.js';
import {
  deleteExpenseRow,
  findCategorySpelling,
  findExpense,
  findExpenses,
  findFrequentCategories,
  findStatementExpense,
  insertExpense,
  sumExpensesByCategory,
  updateExpenseRow,
} from './expenseQueries.js';
import type {
  CreateExpenseInput,
  Expense,
  ExpenseQuery,
  ExpenseTotals,
  UpdateExpenseInput,
} from './expenseSchemas.js';
import { createRepeatSchedule, noRepeat } from './repeatService.js';

type ExpenseRow = Omit<Expense, 'currency'>;

function toExpense({ unit }: UnitContext, row: ExpenseRow): Expense {
  return { ...row, currency: unit.currency };
}

function parseExpenseAmount({ unit }: UnitContext, amount: string): string {
  return formatAmount(parsePositiveAmount(amount, unit.currency, 'amount'), unit.currency);
}

/** Reuses the unit's spelling, so that "rent" and "Rent" total together. */
async function resolveCategory(context: UnitContext, category: string, expenseId?: string): Promise<string> {
  return (await findCategorySpelling(context, category, expenseId))?.category ?? category;
}

export function recordExpenseActivity(
  context: UnitContext,
  type: Activity['type'],
  { id, category, amount }: ExpenseRow,
): Promise<void> {
  const parameters = { category, amount, currency: context.unit.currency };
  return recordActivity(context, { type, parameters, entity: 'expense', entityId: id });
}

export async function listExpenses(context: UnitContext, query: ExpenseQuery): Promise<Page<Expense>> {
  const expenses = (await findExpenses(context, query)).map((row) => toExpense(context, row));
  return toPage(expenses, query.limit, (expense) => [expense.date, expense.id]);
}

export async function getExpenseTotals(context: UnitContext, month: string): Promise<ExpenseTotals> {
  const { currency } = context.unit;
  const byCategory = await sumExpensesByCategory(context, month);
  const amount = formatAmount(sumAmounts(byCategory.map((row) => row.amount)), currency);
  return { currency, amount, byCategory };
}

export async function listExpenseCategories(context: UnitContext): Promise<{ categories: string[] }> {
  return { categories: (await findFrequentCategories(context)).map(({ category }) => category) };
}

export async function getExpense(context: UnitContext, id: string): Promise<Expense> {
  const row = await findExpense(context, id);
  if (!row) throw new NotFoundError('expense', id);
  return toExpense(context, row);
}

function assertNoStatement({ id, statementId }: Expense): void {
  if (statementId) {
    throw new ConflictError('expense_has_statement', `expense ${id} belongs to the statement ${statementId}`);
  }
}

export async function createExpense(context: UnitContext, input: CreateExpenseInput): Promise<Expense> {
  const date = input.date ?? context.today;
  await assertPeriodOpen(context, date);
  const row = await insertExpense(context, {
    category: await resolveCategory(context, input.category),
    amount: parseExpenseAmount(context, input.amount),
    date,
    note: input.note,
    ...(input.repeatsMonthly && createRepeatSchedule(context, date)),
  });
  await recordExpenseActivity(context, 'expense_created', row);
  return toExpense(context, row);
}

/** A change of repeatsMonthly alone affects only later months, so a period lock allows it. */
export async function updateExpense(
  context: UnitContext,
  id: string,
  { repeatsMonthly, ...input }: UpdateExpenseInput,
): Promise<Expense> {
  const expense = await getExpense(context, id);
  const changesAmount =
    input.amount !== undefined && parseExpenseAmount(context, input.amount) !== expense.amount;
  if (changesAmount || repeatsMonthly) assertNoStatement(expense);
  if (Object.keys(input).length > 0) await assertPeriodOpen(context, expense.date);
  if (input.date) await assertPeriodOpen(context, input.date);
  const { date = expense.date } = input;
  const wasRepeating = expense.repeatsOn !== null;
  const isRepeating = repeatsMonthly ?? wasRepeating;
  const schedule = isRepeating ? createRepeatSchedule(context, date) : noRepeat;
  const row = await updateExpenseRow(context, id, {
    ...input,
    ...((isRepeating !== wasRepeating || date !== expense.date) && schedule),
    category: input.category && (await resolveCategory(context, input.category, id)),
    amount: input.amount && parseExpenseAmount(context, input.amount),
  });
  if (!row) throw new NotFoundError('expense', id);
  await recordExpenseActivity(context, 'expense_updated', row);
  return toExpense(context, row);
}

async function removeExpense(context: UnitContext, expense: ExpenseRow): Promise<void> {
  await assertPeriodOpen(context, expense.date);
  await deleteExpenseRow(context, expense.id);
  if (expense.photoKey) await deleteFiles(context, [expense.photoKey]);
  await recordExpenseActivity(context, 'expense_deleted', expense);
}

export async function deleteExpense(context: UnitContext, id: string): Promise<void> {
  const expense = await getExpense(context, id);
  assertNoStatement(expense);
  await removeExpense(context, expense);
}

interface StatementExpenses {
  category: string;
  /** A locked date is replaced by the first open one. */
  date: string;
  entries: { statementId: string; amount: string; note: string }[];
}

export async function createStatementExpenses(context: UnitContext, input: StatementExpenses): Promise<void> {
  if (input.entries.length === 0) return;
  const category = await resolveCategory(context, input.category);
  const date = await resolveOpenDate(context, input.date);
  await createExpenses(
    context,
    input.entries.map((entry) => ({ ...entry, category, date })),
  );
}

/** A statement with a total of 0 has no expense. */
export async function deleteStatementExpense(context: UnitContext, statementId: string): Promise<void> {
  const expense = await findStatementExpense(context, statementId);
  if (expense) await removeExpense(context, expense);
}
