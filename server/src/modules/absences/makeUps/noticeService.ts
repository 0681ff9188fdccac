import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import {
  hasScheduleChanged,
  selectMakeUpGuests,
  syncKnownSchedules,
  updateGuestRows,
  type MakeUpGuest,
} from '../../guests/index.js';
import { createNotifications, type NotificationEvent } from '../../notifications/index.js';

export function buildMakeUpNotice(
  kind: 'make_up_booked' | 'make_up_moved' | 'make_up_cancelled',
  eventKey: string,
  { id, studentId, className, date, start, startsAt }: MakeUpGuest,
): NotificationEvent {
  return {
    kind,
    eventKey,
    audience: { studentIds: [studentId] },
    parameters: { className: className ?? '', date, start },
    record: { type: 'make_up', id },
    startsAt,
  };
}

/** Tells families of a host lesson that was cancelled, deleted, restored or moved, whatever changed it. */
export async function processUnitMakeUps(context: UnitContext): Promise<void> {
  const { now } = context;
  const guests = await selectMakeUpGuests(context)
    .where(sql<boolean>`not lesson_guests.is_followed_up`)
    .execute();
  const changedGuests = guests.filter(hasScheduleChanged);
  await syncKnownSchedules(context, changedGuests);
  const notices = changedGuests
    .filter(({ isCurrent, startsAt }) => isCurrent && startsAt > now)
    .map((guest) => {
      const kind = guest.isLessonCancelled ? 'make_up_cancelled' : 'make_up_moved';
      return buildMakeUpNotice(kind, `${kind}:${guest.id}:${now.toISOString()}`, guest);
    });
  await createNotifications(context, notices);
  const pastGuestIds = guests.filter(({ startsAt }) => startsAt <= now).map(({ id }) => id);
  await updateGuestRows(context, pastGuestIds, { isFollowedUp: true });
}
