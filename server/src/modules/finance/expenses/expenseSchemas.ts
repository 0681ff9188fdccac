import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  monthSchema,
} from '../../../http/schemas.js';

const categorySchema = createTextSchema(60);

export const expenseSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    category: z.string(),
    amount: z.string(),
    currency: z.string(),
    date: z.string(),
    note: z.string().nullable(),
    /** The day on which this expense is copied. The copy then takes the series over. */
    repeatsOn: z.string().nullable(),
    /** Changes when the photo is replaced. */
    photoKey: z.string().nullable(),
    /** The pay statement that recorded the expense. It fixes the amount. */
    statementId: z.string().nullable(),
  })
  .meta({ id: 'Expense' });
export type Expense = z.infer<typeof expenseSchema>;

export const createExpenseSchema = z.object({
  category: categorySchema,
  amount: amountSchema,
  /** Defaults to today. */
  date: dateSchema.optional(),
  note: createOptionalTextSchema(500),
  repeatsMonthly: z.boolean().optional(),
});
export type CreateExpenseInput = z.infer<typeof createExpenseSchema>;

export const updateExpenseSchema = createExpenseSchema.partial();
export type UpdateExpenseInput = z.infer<typeof updateExpenseSchema>;

export const expenseQuerySchema = pageQuerySchema.extend({
  month: monthSchema.optional(),
  category: categorySchema.optional(),
});
export type ExpenseQuery = z.infer<typeof expenseQuerySchema>;

export const expenseTotalsQuerySchema = z.object({ month: monthSchema });

export const expenseTotalsSchema = z
  .object({
    currency: z.string(),
    amount: z.string(),
    /** Largest first. */
    byCategory: z.array(z.object({ category: z.string(), amount: z.string() })),
  })
  .meta({ id: 'ExpenseTotals' });
export type ExpenseTotals = z.infer<typeof expenseTotalsSchema>;

export const expenseCategoriesSchema = z.object({ categories: z.array(z.string()) });
