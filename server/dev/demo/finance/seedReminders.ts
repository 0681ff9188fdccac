import { addMinutes, subDays, subMinutes } from 'date-fns';
import type { Insertable } from 'kysely';
import type { RequestContext } from '../../../src/context.js';
import type { OutboundMessages } from '../../../src/database/schema.generated.js';
import { enqueueJob } from '../../../src/jobs/defineJob.js';
import { getDelinquencyReport } from '../../../src/modules/finance/delinquency/delinquencyService.js';
import { addMessages } from '../../../src/modules/messaging/conversations/conversationService.js';
import { sendReminderJob } from '../../../src/modules/messaging/jobs.js';
import type { MessageRow } from '../../../src/modules/messaging/queries.js';
import { findUnremindedDebts } from '../../../src/modules/reminders/queries.js';
import { buildReminder } from '../../../src/modules/reminders/reminderContent.js';
import { findOverdueDebt } from '../../../src/modules/reminders/service.js';
import { getReminderTemplates } from '../../../src/modules/reminders/templateService.js';
import { addCalendarDays, toInstant } from '../../../src/values/dates.js';
import type { DemoNetwork } from '../demoNetwork.js';

type Outcome = Pick<MessageRow, 'status' | 'attemptCount'> &
  Partial<Pick<MessageRow, 'reason' | 'errorCode'>>;

const HISTORY_DAYS = 180;
const REMINDER_DAYS_BEFORE = 3;

const outcomes: Outcome[] = [
  { status: 'read', attemptCount: 1 },
  { status: 'delivered', attemptCount: 1 },
  { status: 'not_sent', attemptCount: 1, reason: 'undeliverable', errorCode: 131026 },
  { status: 'read', attemptCount: 1 },
  { status: 'sent', attemptCount: 2 },
  { status: 'read', attemptCount: 1 },
  { status: 'delivered', attemptCount: 1 },
  { status: 'read', attemptCount: 1 },
  { status: 'not_sent', attemptCount: 4, reason: 'service_unavailable', errorCode: 131016 },
  { status: 'read', attemptCount: 1 },
  { status: 'delivered', attemptCount: 1 },
  { status: 'read', attemptCount: 1 },
];

/** Adds past reminders to the log and to their payers' conversations, and returns their ids. */
async function insertReminders(
  context: RequestContext,
  reminders: Insertable<OutboundMessages>[],
): Promise<string[]> {
  if (reminders.length === 0) return [];
  const rows = await context.database
    .insertInto('outboundMessages')
    .values(reminders)
    .returningAll()
    .execute();
  await addMessages(
    context,
    rows.flatMap(({ id, payerId, studentId, text, createdAt }) =>
      payerId
        ? {
            id,
            conversationId: payerId,
            channel: 'whatsapp',
            sender: 'reminder',
            text,
            studentId,
            outboundMessageId: id,
            at: createdAt,
          }
        : [],
    ),
  );
  return rows.map(({ id }) => id);
}

/** The reminders that the outstanding installments got before today. */
async function seedReminderHistory(
  context: RequestContext,
  kind: 'due' | 'overdue',
  daysAfterDueDate: number,
): Promise<void> {
  const { unit, today } = context;
  const { template } = (await getReminderTemplates(context))[kind];
  const from = addCalendarDays(today, -HISTORY_DAYS);
  const to = addCalendarDays(today, -daysAfterDueDate - 1);
  // As of `from` no installment of the period has a late fee, as on the day of its due reminder.
  const debtContext = kind === 'due' ? { ...context, today: from } : context;
  const debts = await findUnremindedDebts(debtContext, `${kind}_reminder`, from, to);
  const rows = debts.map((debt, index) => {
    const reminder = buildReminder(unit, `${kind}_reminder`, template, debt);
    return {
      ...reminder,
      ...(reminder.status === 'queued' && outcomes[index % outcomes.length]),
      unitId: unit.id,
      installmentId: debt.installmentId,
      dueDate: debt.dueDate,
      createdAt: toInstant(addCalendarDays(debt.dueDate, daysAfterDueDate), '09:00', unit.timeZone),
    };
  });
  await insertReminders(context, rows);
}

/** One reminder that staff sent from their own phone, and one that waits for a retry. */
async function seedManualReminders(context: RequestContext): Promise<void> {
  const { unit, now } = context;
  const { template } = (await getReminderTemplates(context)).overdue;
  const [firstDebtor, secondDebtor] = (await getDelinquencyReport(context, { limit: 2 })).items;
  const rows = [
    { debtor: firstDebtor, status: 'opened_on_phone', createdAt: subDays(now, 1) },
    {
      debtor: secondDebtor,
      status: 'queued',
      createdAt: subMinutes(now, 6),
      attemptCount: 3,
      reason: 'service_unavailable',
    },
  ] as const;
  for (const { debtor, ...columns } of rows) {
    const debt = debtor && (await findOverdueDebt(context, debtor.studentId));
    if (!debt) continue;
    const reminder = {
      ...buildReminder(unit, 'manual_reminder', template, debt),
      ...columns,
      unitId: unit.id,
    };
    for (const messageId of await insertReminders(context, [reminder])) {
      await enqueueJob(
        context,
        sendReminderJob,
        { unitId: unit.id, messageId },
        { runAt: addMinutes(now, 30) },
      );
    }
  }
}

export async function seedReminders({ schools }: DemoNetwork): Promise<void> {
  for (const { context } of schools) {
    await seedReminderHistory(context, 'due', -REMINDER_DAYS_BEFORE);
    await seedReminderHistory(context, 'overdue', 1);
    await seedManualReminders(context);
  }
}
