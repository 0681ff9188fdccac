import type { UnitContext } from '../../context.js';
import { addCalendarDays, toInstant } from '../../values/dates.js';

const QUIET_START = '21:00';
const QUIET_END = '08:00';

/** When the unit's current quiet hours end, or null outside them. */
export function getQuietHoursEnd({ now, today, unit: { timeZone } }: UnitContext): Date | null {
  const morning = toInstant(today, QUIET_END, timeZone);
  if (now < morning) return morning;
  if (now < toInstant(today, QUIET_START, timeZone)) return null;
  return toInstant(addCalendarDays(today, 1), QUIET_END, timeZone);
}

/**
 * The time to postpone a queued copy to, when a backlog or a retry reaches into the quiet hours. Null outside them,
 * and when `startsAt`, the start of its lesson, is not after their end.
 */
export function getPostponedSendTime(context: UnitContext, startsAt: Date | null): Date | null {
  const quietHoursEnd = getQuietHoursEnd(context);
  return quietHoursEnd && (!startsAt || startsAt > quietHoursEnd) ? quietHoursEnd : null;
}
