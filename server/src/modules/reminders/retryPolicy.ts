import { addHours } from 'date-fns';
import type { UnitContext } from '../../context.js';
import type { MessageFailureReason } from '../../database/schema.generated.js';
import type { Debt } from './queries.js';
import { resolveRecipient } from './reminderContent.js';

interface FailedReminder {
  failureReason: MessageFailureReason | null;
  failureCode: number | null;
  failedPhone: string | null;
  failedAt: Date | null;
}

/** The faults whose repair nothing reports, so that only another attempt can tell. */
const retryDelayHoursByReason: Partial<Record<MessageFailureReason, number>> = {
  account_fault: 1,
  template_fault: 1,
  not_configured: 1,
  service_unavailable: 12,
};

/** Whether a scheduled reminder that was not sent may succeed now. */
export function canRetryReminder({ unit, now }: UnitContext, reminder: Debt & FailedReminder): boolean {
  const { failureReason, failureCode, failedPhone, failedAt } = reminder;
  const recipient = resolveRecipient(unit, reminder);
  if ('reason' in recipient || !failureReason || !failedAt) return false;
  const delayHours = retryDelayHoursByReason[failureReason];
  if (delayHours) return addHours(failedAt, delayHours) <= now;
  // WhatsApp would refuse the same number again. Every other obstacle was in the unit's records, and is gone.
  const wasRefused =
    failureCode !== null || failureReason === 'rejected' || failureReason === 'undeliverable';
  return !wasRefused || recipient.phone !== failedPhone;
}
