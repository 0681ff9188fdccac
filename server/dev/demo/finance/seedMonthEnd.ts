import type { RequestContext } from '../../../src/context.js';
import { listExpenses, updateExpense } from '../../../src/modules/finance/expenses/expenseService.js';
import { closeTill, previewClosing } from '../../../src/modules/finance/till/closingService.js';
import { updateSettings } from '../../../src/modules/settings/service.js';
import { addCalendarDays, addCalendarMonths, getMonthStart } from '../../../src/values/dates.js';
import { backdateContext } from '../demoNetwork.js';

/** Closes yesterday's till, repeats the rent, and locks everything before the last three months. */
export async function seedMonthEnd(currentContext: RequestContext): Promise<void> {
  const context = backdateContext(currentContext, addCalendarDays(currentContext.today, -1), '19:10');
  const { openingFloat, expectedAmount } = await previewClosing(context, { openingFloat: '300' });
  await closeTill(context, { openingFloat, countedAmount: expectedAmount });

  const [rent] = (await listExpenses(context, { category: 'Rent', limit: 1 })).items;
  if (rent) await updateExpense(context, rent.id, { repeatsMonthly: true });

  const lockedThrough = addCalendarDays(addCalendarMonths(getMonthStart(context.today), -2), -1);
  await updateSettings(context, { lockedThrough });
}
