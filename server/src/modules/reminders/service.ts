import type { Context, UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { sumAmounts } from '../../values/money.js';
import { recordActivity } from '../activity/index.js';
import {
  canSendMessages,
  createMessage,
  deliverMessage,
  type DeliveryPayload,
  type MessageRow,
  type NewMessage,
  type PreparedAttempt,
} from '../messaging/index.js';
import { getPerson } from '../people/index.js';
import { findInstallmentDebt, findLastReminderTime, findOverdueDebts, type Debt } from './queries.js';
import { buildReminder, renderReminder, resolveRecipient } from './reminderContent.js';
import type { ManualReminder, ReminderPreview } from './schemas.js';
import { getReminderTemplates } from './templateService.js';

/** The total that one payer has overdue for the student, less held installments. Defaults to the oldest debt's payer. */
export async function findOverdueDebt(
  context: UnitContext,
  studentId: string,
  payerId?: string | null,
): Promise<Debt | undefined> {
  const debts = await findOverdueDebts(context, studentId, payerId);
  const oldestDebt = debts.find(({ isHeld }) => !isHeld);
  if (!oldestDebt) return debts[0];
  const payerDebts = debts.filter((debt) => !debt.isHeld && debt.payerId === oldestDebt.payerId);
  return { ...oldestDebt, amountDue: sumAmounts(payerDebts.map(({ amountDue }) => amountDue)).toFixed() };
}

async function buildManualReminder(
  context: UnitContext,
  studentId: string,
  payerId?: string,
): Promise<NewMessage> {
  const debt = await findOverdueDebt(context, studentId, payerId);
  if (!debt) throw new ConflictError('nothing_overdue', `studentId ${studentId} has no overdue installment`);
  if (debt.isHeld) {
    throw new ConflictError(
      'reminder_held',
      `a payment notice holds every overdue installment of studentId ${studentId}`,
    );
  }
  const { overdue } = await getReminderTemplates(context);
  const reminder = buildReminder(context.unit, 'manual_reminder', overdue.template, debt);
  const opensOnPhone = reminder.status === 'queued' && !(await canSendMessages(context));
  return opensOnPhone ? { ...reminder, status: 'opened_on_phone' } : reminder;
}

export async function previewManualReminder(
  context: UnitContext,
  studentId: string,
  payerId?: string,
): Promise<ReminderPreview> {
  await getPerson(context, studentId, 'student');
  const reminder = await buildManualReminder(context, studentId, payerId);
  return {
    ...reminder,
    reason: reminder.reason ?? null,
    opensOnPhone: reminder.status === 'opened_on_phone',
    lastRemindedAt: await findLastReminderTime(context, studentId),
  };
}

/** Reminds the payer of everything that the student has overdue. */
export async function sendManualReminder(
  context: UnitContext,
  studentId: string,
  payerId?: string,
): Promise<ManualReminder> {
  const student = await getPerson(context, studentId, 'student');
  const message = await createMessage(context, await buildManualReminder(context, studentId, payerId));
  if (message.status !== 'not_sent') {
    await recordActivity(context, {
      type: 'reminder_sent',
      parameters: { name: student.fullName },
      entity: 'person',
      entityId: studentId,
      personId: studentId,
    });
  }
  const whatsappUrl = `https://wa.me/${message.phone?.replace(/\D/g, '')}?text=${encodeURIComponent(message.text)}`;
  return { ...message, whatsappUrl: message.status === 'opened_on_phone' ? whatsappUrl : null };
}

async function findCurrentDebt(context: UnitContext, message: MessageRow): Promise<Debt | undefined> {
  if (message.installmentId) return findInstallmentDebt(context, message.installmentId, message.dueDate);
  return message.studentId ? findOverdueDebt(context, message.studentId, message.payerId) : undefined;
}

/** Rereads the balance and the payer, because either may have changed since the reminder was queued. */
async function prepareReminderAttempt(context: UnitContext, message: MessageRow): Promise<PreparedAttempt> {
  const debt = await findCurrentDebt(context, message);
  if (!debt) return { reason: 'nothing_due' };
  if (debt.isHeld) return { reason: 'payment_reported' };
  const recipient = resolveRecipient(context.unit, debt);
  if ('reason' in recipient) return recipient;
  const { due, overdue, languageCode } = await getReminderTemplates(context);
  // A due reminder that is sent again after the due date takes the overdue wording.
  const { name, template } = message.kind === 'due_reminder' && debt.dueDate >= context.today ? due : overdue;
  const { text, parameters } = renderReminder(context.unit, template, debt);
  return {
    recipientName: debt.payerName,
    recipient,
    text,
    content: { type: 'template', name, languageCode, parameters },
  };
}

export function deliverReminder(context: Context, payload: DeliveryPayload): Promise<void> {
  return deliverMessage(context, payload, prepareReminderAttempt);
}
