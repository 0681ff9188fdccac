import type { UnitContext } from '../../context.js';
import type { GuestRow } from '../../modules/guests/index.js';
import type { NotificationEvent } from '../../modules/notifications/index.js';
import { getUnitDate, getUnitTime } from '../../values/dates.js';

type TrialNoticeKind = Extract<NotificationEvent['kind'], `trial_${string}`>;

export function getRescheduleTaskKey(guestId: string): string {
  return `trial_rescheduled:${guestId}`;
}

/** One key per lesson time, so that a moved trial is reminded again. */
export function getReminderKey({ id, knownStartsAt }: GuestRow): string {
  return `trial_reminder:${id}:${knownStartsAt.toISOString()}`;
}

export function buildTrialNotice(
  { unit }: UnitContext,
  kind: TrialNoticeKind,
  eventKey: string,
  guest: GuestRow,
): NotificationEvent {
  return {
    kind,
    eventKey,
    audience: { leadIds: [guest.leadId] },
    parameters: {
      name: guest.learnerName,
      date: getUnitDate(guest.startsAt, unit.timeZone),
      start: getUnitTime(guest.startsAt, unit.timeZone),
    },
    record: { type: 'lesson', id: guest.lessonId ?? guest.id },
    startsAt: guest.startsAt,
  };
}
