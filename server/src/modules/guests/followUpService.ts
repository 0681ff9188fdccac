import { addMinutes, isEqual, max } from 'date-fns';
import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { formatDate, getUnitDate } from '../../values/dates.js';
import { raiseTasks, resolveTask, reviseTasks, type NewTask } from '../tasks/index.js';
import { updateGuestRows, type GuestRow, type GuestSchedule } from './queries.js';

const outcomeByMark = { present: 'attended', late: 'attended', absent: 'missed' } as const;

export function getFollowUpTaskKey(guestId: string): string {
  return `trial_follow_up:${guestId}`;
}

export function getLessonEnd({ startsAt, minutes }: GuestRow): Date {
  return addMinutes(startsAt, minutes ?? 0);
}

/** True until the guest is told that the lesson was cancelled, deleted, restored or moved. */
export function hasScheduleChanged(guest: GuestSchedule): boolean {
  if (guest.isLessonCancelled !== guest.isCancellationKnown) return true;
  return !guest.isLessonCancelled && !isEqual(guest.startsAt, guest.knownStartsAt);
}

/** False when the lead is lost or the learner is already a student. */
export function isProspect({ leadStage, studentId }: GuestRow): boolean {
  return leadStage !== 'lost' && !studentId;
}

function buildFollowUpTask({ unit, now }: UnitContext, guest: GuestRow): NewTask {
  const t = getTranslator(unit.language, 'trials', 'followUp');
  const outcome = guest.mark ? outcomeByMark[guest.mark] : 'unmarked';
  const date = formatDate(getUnitDate(guest.startsAt, unit.timeZone), unit.language);
  const suggestion = guest.suggestedLevel && t('suggestion', { level: guest.suggestedLevel });
  return {
    title: t(`${outcome}.title`, { name: guest.learnerName }),
    note: [t(`${outcome}.note`, { className: guest.className, date }), suggestion].filter(Boolean).join(' '),
    dueAt: max([now, getLessonEnd(guest)]),
    leadId: guest.leadId,
    deduplicationKey: getFollowUpTaskKey(guest.id),
  };
}

/** A guest gets one task, due when the lesson ends. While it is open, its text follows the mark. */
export async function raiseFollowUpTasks(context: UnitContext, guests: GuestRow[]): Promise<void> {
  const buildTask = (guest: GuestRow): NewTask => buildFollowUpTask(context, guest);
  const newGuests = guests.filter((guest) => !guest.isFollowedUp && !guest.isLessonCancelled);
  await reviseTasks(context, guests.filter((guest) => guest.isFollowedUp).map(buildTask));
  await raiseTasks(context, newGuests.filter(isProspect).map(buildTask));
  const newGuestIds = newGuests.map(({ id }) => id);
  await updateGuestRows(context, newGuestIds, { isFollowedUp: true });
}

/** For a mark that was cleared before the lesson: the trial is still to come. */
export async function withdrawFollowUpTasks(context: UnitContext, guests: GuestRow[]): Promise<void> {
  const guestIds = guests.map(({ id }) => id);
  for (const guestId of guestIds) await resolveTask(context, getFollowUpTaskKey(guestId));
  await updateGuestRows(context, guestIds, { isFollowedUp: false });
}
