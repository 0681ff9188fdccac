import { createAllUnitContexts } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { addCalendarDays, toInstant } from '../../values/dates.js';
import { canSendMessages, createMessages, requeueMessages, type NewMessage } from '../messaging/index.js';
import { getUnitSettings } from '../units/index.js';
import { findPostponedDebts, findUnremindedDebts } from './queries.js';
import { buildReminder } from './reminderContent.js';
import { canRetryReminder } from './retryPolicy.js';
import { getReminderTemplates } from './templateService.js';

const SENDING_START_TIME = '09:00';
const SENDING_END_TIME = '21:00';
/** An overdue reminder that an outage prevented is still sent this many days late. */
const CATCH_UP_DAYS = 2;

function isWithinSendingHours({ now, today, unit }: UnitContext): boolean {
  const startsAt = toInstant(today, SENDING_START_TIME, unit.timeZone);
  return now >= startsAt && now < toInstant(today, SENDING_END_TIME, unit.timeZone);
}

interface ScheduledReminders {
  newMessages: NewMessage[];
  retriedMessageIds: string[];
}

async function buildScheduledReminders(context: UnitContext): Promise<ScheduledReminders> {
  const { reminderDaysBefore } = await getUnitSettings(context);
  const { due, overdue } = await getReminderTemplates(context);
  const getDate = (dayOffset: number): string => addCalendarDays(context.today, dayOffset);
  const firstOverdueDate = getDate(-1 - CATCH_UP_DAYS);
  const dueDebts = await findUnremindedDebts(
    context,
    'due_reminder',
    context.today,
    getDate(reminderDaysBefore),
  );
  const overdueDebts = await findUnremindedDebts(context, 'overdue_reminder', firstOverdueDate, getDate(-1));
  const postponedDebts = await findPostponedDebts(context, firstOverdueDate, getDate(-CATCH_UP_DAYS));
  const batches = [
    { kind: 'due_reminder', template: due.template, debts: dueDebts },
    { kind: 'overdue_reminder', template: overdue.template, debts: [...overdueDebts, ...postponedDebts] },
  ] as const;

  const unsentReminders = batches
    .flatMap(({ debts, ...batch }) => debts.map((debt) => ({ ...batch, debt })))
    .filter(({ debt }) => !debt.isHeld);
  return {
    newMessages: unsentReminders
      .filter(({ debt }) => !debt.failedMessageId)
      .map(({ kind, template, debt }) => ({
        ...buildReminder(context.unit, kind, template, debt),
        installmentId: debt.installmentId,
        dueDate: debt.dueDate,
      })),
    retriedMessageIds: unsentReminders.flatMap(({ debt }) =>
      debt.failedMessageId && canRetryReminder(context, debt) ? debt.failedMessageId : [],
    ),
  };
}

/** Safe to repeat and to run concurrently: an installment gets each reminder once per due date. */
export async function queueUnitReminders(context: UnitContext): Promise<void> {
  if (!isWithinSendingHours(context) || !(await canSendMessages(context))) return;
  await runInTransaction(context, async (transaction) => {
    const { newMessages, retriedMessageIds } = await buildScheduledReminders(transaction);
    if (newMessages.length > 0) await createMessages(transaction, newMessages);
    await requeueMessages(transaction, retriedMessageIds);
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
