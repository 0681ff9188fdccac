import type { ActiveUnit } from '../../database/activeUnit.js';
import type { MessageFailureReason } from '../../database/schema.generated.js';
import { formatDate } from '../../values/dates.js';
import { renderMessageTemplate } from '../../values/messageTemplate.js';
import { formatCurrency } from '../../values/money.js';
import { toE164 } from '../../values/phone.js';
import type { NewMessage } from '../messaging/index.js';
import type { Debt } from './queries.js';

export function renderReminder(
  { name, currency, language }: ActiveUnit,
  template: string,
  debt: Pick<Debt, 'payerName' | 'studentName' | 'amountDue' | 'dueDate'>,
): { text: string; parameters: string[] } {
  return renderMessageTemplate(template, {
    'payer.fullName': debt.payerName,
    'student.fullName': debt.studentName,
    'unit.name': name,
    amount: formatCurrency(debt.amountDue, currency, language),
    dueDate: formatDate(debt.dueDate, language),
  });
}

export function resolveRecipient(
  unit: ActiveUnit,
  { payerPhone, payerOptOut }: Debt,
): { phone: string } | { reason: MessageFailureReason } {
  if (payerOptOut) return { reason: 'opted_out' };
  if (!payerPhone) return { reason: 'missing_phone' };
  const phone = toE164(payerPhone, unit.countryCode);
  return phone ? { phone } : { reason: 'invalid_phone' };
}

/** A reminder that is queued, or not sent when the payer cannot be reached. */
export function buildReminder(
  unit: ActiveUnit,
  kind: NewMessage['kind'],
  template: string,
  debt: Debt,
): NewMessage {
  const recipient = resolveRecipient(unit, debt);
  const reason = 'reason' in recipient ? recipient.reason : null;
  return {
    kind,
    status: reason ? 'not_sent' : 'queued',
    reason,
    recipientName: debt.payerName,
    phone: debt.payerPhone,
    text: renderReminder(unit, template, debt).text,
    studentId: debt.studentId,
    payerId: debt.payerId,
  };
}
