import Big from 'big.js';
import { sql } from 'kysely';
import type { RequestContext } from '../../../src/context.js';
import { addCalendarDays, addCalendarMonths, getMonthStart } from '../../../src/values/dates.js';
import { formatAmount } from '../../../src/values/money.js';
import { random } from '../random.js';

// `revenuePct` is a share of the month's revenue. The shares total 74, which leaves a profit.
const monthlyExpenses = [
  { category: 'Rent', note: 'Monthly rent', day: 1, revenuePct: 14 },
  { category: 'Salaries', note: 'Teachers', day: 5, revenuePct: 34 },
  { category: 'Salaries', note: 'Front desk', day: 5, revenuePct: 8 },
  { category: 'Utilities', note: 'Electricity and water', day: 7, revenuePct: 2.5 },
  { category: 'Utilities', note: 'Internet and phone', day: 8, revenuePct: 1 },
  { category: 'Marketing', note: 'Social media ads', day: 3, revenuePct: 4 },
  { category: 'Supplies', note: 'Markers, paper and toner', day: 9, revenuePct: 1.5 },
  { category: 'Taxes', note: 'Service tax', day: 20, revenuePct: 6 },
  { category: 'Maintenance', note: 'Cleaning and repairs', day: 24, revenuePct: 3 },
];

async function sumRevenue({ database, unit }: RequestContext, monthStart: string): Promise<string> {
  const { revenue } = await database
    .selectFrom('revenueEntries')
    .select(sql<string>`coalesce(sum(amount), 0)`.as('revenue'))
    .where('unitId', '=', unit.id)
    .where('date', '>=', monthStart)
    .where('date', '<', addCalendarMonths(monthStart, 1))
    .executeTakeFirstOrThrow();
  return revenue;
}

export async function seedExpenses(context: RequestContext): Promise<void> {
  const { database, unit, today } = context;
  for (let monthOffset = -6; monthOffset <= 0; monthOffset += 1) {
    const monthStart = addCalendarMonths(getMonthStart(today), monthOffset);
    const revenue = new Big(await sumRevenue(context, monthStart));
    const rows = monthlyExpenses
      .map(({ category, note, day, revenuePct }) => {
        const share = new Big(revenuePct).times(random.number.int({ min: 92, max: 108 })).div(10_000);
        const amount = formatAmount(revenue.times(share), unit.currency);
        return { unitId: unit.id, category, note, amount, date: addCalendarDays(monthStart, day - 1) };
      })
      .filter(({ date }) => date <= today);
    if (revenue.gt(0)) await database.insertInto('expenses').values(rows).execute();
  }
}
