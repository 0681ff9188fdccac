import { createAllUnitContexts } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../../context.js';
import { addCalendarDays, getNextDueDate } from '../../../values/dates.js';
import { findPeriodLock } from '../periodLock.js';
import { createExpenses } from './bulkService.js';
import { clearDueRepeats, findDueRepeats } from './expenseQueries.js';

interface RepeatSchedule {
  repeatsOn: string | null;
  repeatDay: number | null;
}

export const noRepeat: RepeatSchedule = { repeatsOn: null, repeatDay: null };

function getNextRepeatDate(previousDate: string, repeatDay: number): string {
  return getNextDueDate(addCalendarDays(previousDate, 1), repeatDay);
}

/** Repeats on the day of the month of `date`, starting after today. Past months are not filled in. */
export function createRepeatSchedule({ today }: UnitContext, date: string): RepeatSchedule {
  const repeatDay = Number(date.slice(8));
  return { repeatDay, repeatsOn: getNextRepeatDate(date > today ? date : today, repeatDay) };
}

/** Every occurrence up to `today`: several after an outage. The last one carries the series on. */
function listOccurrences(
  firstDate: string,
  repeatDay: number,
  today: string,
): (RepeatSchedule & { date: string })[] {
  const nextDate = getNextRepeatDate(firstDate, repeatDay);
  if (nextDate > today) return [{ date: firstDate, repeatDay, repeatsOn: nextDate }];
  return [{ date: firstDate, ...noRepeat }, ...listOccurrences(nextDate, repeatDay, today)];
}

async function repeatUnitExpenses(context: UnitContext): Promise<void> {
  const { today } = context;
  const originals = await findDueRepeats(context);
  if (originals.length === 0) return;
  await clearDueRepeats(context);
  const lock = await findPeriodLock(context);
  const copies = originals.flatMap(({ repeatsOn, repeatDay, ...original }) =>
    listOccurrences(repeatsOn, repeatDay, today).map(({ date, ...schedule }) => ({
      ...original,
      ...schedule,
      date: lock && date <= lock.lockedThrough ? lock.openDate : date,
    })),
  );
  await createExpenses(context, copies);
}

/** Copies each monthly expense whose day has come. */
export async function repeatExpenses(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await runInTransaction(unitContext, repeatUnitExpenses).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'repeatExpenses failed');
    });
  }
}
