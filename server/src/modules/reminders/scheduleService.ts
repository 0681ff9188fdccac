import { createAllUnitContexts } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { addCalendarDays, toInstant } from '../../values/dates.js';
import { canSendMessages, createMessages, type NewMessage } from '../messaging/index.js';
import { getUnitSettings } from '../units/index.js';
import { findUnremindedDebts } from './queries.js';
import { buildReminder } from './reminderContent.js';
import { getReminderTemplates } from './templateService.js';

const SENDING_START_TIME = '09:00';
const SENDING_END_TIME = '21:00';
/** A reminder that an outage prevented is still sent this many days late. */
const CATCH_UP_DAYS = 2;

function isWithinSendingHours({ now, today, unit }: UnitContext): boolean {
  const startsAt = toInstant(today, SENDING_START_TIME, unit.timeZone);
  return now >= startsAt && now < toInstant(today, SENDING_END_TIME, unit.timeZone);
}

async function buildScheduledReminders(context: UnitContext): Promise<NewMessage[]> {
  const { reminderDaysBefore } = await getUnitSettings(context);
  const { due, overdue } = await getReminderTemplates(context);
  // The offsets are days from today to the due date.
  const rules = [
    {
      kind: 'due_reminder',
      template: due.template,
      firstOffset: Math.max(0, reminderDaysBefore - CATCH_UP_DAYS),
      lastOffset: reminderDaysBefore,
    },
    { kind: 'overdue_reminder', template: overdue.template, firstOffset: -1 - CATCH_UP_DAYS, lastOffset: -1 },
  ] as const;

  const reminders: NewMessage[] = [];
  for (const { kind, template, firstOffset, lastOffset } of rules) {
    const from = addCalendarDays(context.today, firstOffset);
    const to = addCalendarDays(context.today, lastOffset);
    for (const debt of await findUnremindedDebts(context, kind, from, to)) {
      reminders.push({
        ...buildReminder(context.unit, kind, template, debt),
        installmentId: debt.installmentId,
        dueDate: debt.dueDate,
      });
    }
  }
  return reminders;
}

/** Safe to repeat and to run concurrently: an installment gets each reminder once per due date. */
export async function queueUnitReminders(context: UnitContext): Promise<void> {
  if (!isWithinSendingHours(context) || !(await canSendMessages(context))) return;
  await runInTransaction(context, async (transaction) => {
    const reminders = await buildScheduledReminders(transaction);
    if (reminders.length > 0) await createMessages(transaction, reminders);
  });
}

/** One unit's failure does not stop the others. The next run retries it. */
export async function queueScheduledReminders(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await queueUnitReminders(unitContext).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'queueUnitReminders failed');
    });
  }
}
