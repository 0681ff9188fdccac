import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import {
  getLessonEnd,
  hasScheduleChanged,
  isProspect,
  raiseFollowUpTasks,
  syncKnownSchedules,
  updateGuestRows,
  type GuestRow,
} from '../../modules/guests/index.js';
import { createNotifications, withdrawNotifications } from '../../modules/notifications/index.js';
import { raiseTasks, reviseTasks, type NewTask } from '../../modules/tasks/index.js';
import { addCalendarDays, formatDate, getUnitDate, getUnitTime } from '../../values/dates.js';
import { buildTrialNotice, getReminderKey, getRescheduleTaskKey } from './notices.js';
import { findPendingGuests } from './queries.js';

const REMINDER_TIME = '09:00';

function buildRescheduleTask({ unit }: UnitContext, guest: GuestRow): NewTask {
  const t = getTranslator(unit.language, 'trials', guest.isLessonCancelled ? 'cancelled' : 'moved');
  return {
    title: t('title', { name: guest.learnerName }),
    note: t('note', {
      date: formatDate(getUnitDate(guest.startsAt, unit.timeZone), unit.language),
      start: getUnitTime(guest.startsAt, unit.timeZone),
    }),
    leadId: guest.leadId,
    deduplicationKey: getRescheduleTaskKey(guest.id),
  };
}

/** Tells the lead and staff of a lesson that was cancelled, deleted, restored or moved. */
async function reportScheduleChanges(context: UnitContext, guests: GuestRow[]): Promise<void> {
  const changedGuests = guests.filter(hasScheduleChanged);
  if (changedGuests.length === 0) return;
  await withdrawNotifications(context, changedGuests.map(getReminderKey));
  await syncKnownSchedules(context, changedGuests);

  const prospects = changedGuests.filter(isProspect);
  const tasks = prospects.map((guest) => buildRescheduleTask(context, guest));
  await reviseTasks(context, tasks);
  await raiseTasks(context, tasks);
  const notices = prospects
    .filter(({ startsAt }) => startsAt > context.now)
    .map((guest) => {
      const kind = guest.isLessonCancelled ? 'trial_cancelled' : 'trial_moved';
      return buildTrialNotice(context, kind, `${kind}:${guest.id}:${context.now.toISOString()}`, guest);
    });
  await createNotifications(context, notices);
}

async function sendReminders(context: UnitContext, guests: GuestRow[]): Promise<void> {
  const { now, today, unit } = context;
  if (getUnitTime(now, unit.timeZone) < REMINDER_TIME) return;
  const tomorrow = addCalendarDays(today, 1);
  const dueGuests = guests.filter(
    (guest) => !guest.isReminded && getUnitDate(guest.startsAt, unit.timeZone) === tomorrow,
  );
  await createNotifications(
    context,
    dueGuests.map((guest) => buildTrialNotice(context, 'trial_reminder', getReminderKey(guest), guest)),
  );
  const dueGuestIds = dueGuests.map(({ id }) => id);
  await updateGuestRows(context, dueGuestIds, { isReminded: true });
}

/** Compares each pending trial with its lesson, so that holidays, closings and new timetables need no call of their own. */
export async function processUnitTrials(context: UnitContext): Promise<void> {
  const guests = await findPendingGuests(context);
  await reportScheduleChanges(context, guests);
  const bookedGuests = guests.filter((guest) => !guest.isLessonCancelled);
  await sendReminders(
    context,
    bookedGuests.filter((guest) => isProspect(guest) && !hasScheduleChanged(guest)),
  );
  await raiseFollowUpTasks(
    context,
    bookedGuests.filter((guest) => getLessonEnd(guest) <= context.now),
  );
}
