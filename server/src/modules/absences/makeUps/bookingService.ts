import { assertPermission, hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import type { Page } from '../../../http/pagination.js';
import { recordActivity } from '../../activity/index.js';
import { getLesson } from '../../classes/index.js';
import {
  assertFreeGuestSeat,
  deleteGuestRow,
  insertGuest,
  listGuestLessons,
  publishMakeUpChanges,
  selectMakeUpGuests,
  type GuestLesson,
  type MakeUpGuest,
} from '../../guests/index.js';
import { createNotifications, withdrawNotifications } from '../../notifications/index.js';
import { getPerson } from '../../people/index.js';
import { insertImpliedReport } from '../queries.js';
import type { AbsenceKey, MakeUp, MakeUpLessonQuery } from '../schemas.js';
import type { AbsenceRow } from './absenceQueries.js';
import { getAbsence, listAbsenceActions } from './absenceService.js';
import { findHostLesson, matchHostLesson, type HostLesson } from './hostQueries.js';
import { buildMakeUpNotice } from './noticeService.js';

function getBookingNoticeKey(guestId: string): string {
  return `make_up_booked:${guestId}`;
}

function findMakeUp(context: UnitContext, key: AbsenceKey): Promise<MakeUpGuest | undefined> {
  return selectMakeUpGuests(context)
    .where('lessonGuests.studentId', '=', key.studentId)
    .where('lessonGuests.missedLessonId', '=', key.lessonId)
    .executeTakeFirst();
}

async function getMakeUp(context: UnitContext, id: string): Promise<MakeUpGuest> {
  const guest = await selectMakeUpGuests(context).where('lessonGuests.id', '=', id).executeTakeFirst();
  if (!guest) throw new NotFoundError('make-up', id);
  return guest;
}

/** Throws 404 when the student or the missed lesson is outside the actor's scope. */
async function assertAbsenceVisible(context: UnitContext, key: AbsenceKey): Promise<void> {
  await getPerson(context, key.studentId, 'student');
  await getLesson(context, key.lessonId);
}

async function releaseMakeUp(context: UnitContext, guest: MakeUpGuest): Promise<void> {
  await deleteGuestRow(context, guest.id);
  await withdrawNotifications(context, [getBookingNoticeKey(guest.id)]);
  await publishMakeUpChanges(context, [guest]);
}

export async function releaseUnmarkedMakeUp(context: UnitContext, key: AbsenceKey): Promise<void> {
  const guest = await findMakeUp(context, key);
  if (guest && !guest.mark) await releaseMakeUp(context, guest);
}

function recordMakeUpActivity(
  context: UnitContext,
  type: 'make_up_booked' | 'make_up_cancelled',
  { studentId, studentName, date }: MakeUpGuest,
): Promise<void> {
  const record = { entity: 'person', entityId: studentId, personId: studentId } as const;
  return recordActivity(context, { type, parameters: { name: studentName, date }, ...record });
}

export async function listMakeUpLessons(
  context: UnitContext,
  studentId: string,
  { missedLessonId, anyClass = false, ...query }: MakeUpLessonQuery,
): Promise<Page<GuestLesson>> {
  if (anyClass) assertPermission(context.actor, 'makeUps.grant');
  const key = { studentId, lessonId: missedLessonId };
  await assertAbsenceVisible(context, key);
  const absence = await getAbsence(context, key);
  if (!listAbsenceActions(context, absence).includes('bookMakeUp')) return { items: [], nextCursor: null };
  // The expiry limits only the family.
  const isStaff = hasPermission(context.actor, 'makeUps.grant');
  const offer = isStaff ? { ...absence, makeUpExpiresOn: null } : absence;
  return listGuestLessons(context, query, matchHostLesson(context, offer, anyClass));
}

function assertAbsenceBookable(context: UnitContext, absence: AbsenceRow): void {
  if (listAbsenceActions(context, absence).includes('bookMakeUp')) return;
  const message = `the make-up of missedLessonId ${absence.lessonId} has status ${absence.makeUpStatus}`;
  const isTaken = absence.makeUpStatus === 'booked' || absence.makeUpStatus === 'attended';
  throw new ConflictError(isTaken ? 'make_up_already_booked' : 'make_up_not_available', message);
}

/** Staff can also book a lesson that has taken place, for a student who has already sat in. */
async function assertHostBookable(context: UnitContext, host: HostLesson): Promise<void> {
  const { id, status, closedAt, isPrivate } = host;
  if (host.hasStudent) {
    throw new ConflictError('guest_already_booked', `the student is on the roster of lessonId ${id}`);
  }
  if (status === 'cancelled' || closedAt || isPrivate) {
    throw new ConflictError('lesson_not_bookable', `lessonId ${id} is cancelled, closed or private`);
  }
  if (!host.isBeforeLeaving) {
    throw new ConflictError('make_up_not_applicable', `lessonId ${id} is after the student's last day`);
  }
  const isOffered = host.isOpenToFamily && status === 'scheduled' && host.startsAt > context.now;
  if (!isOffered && !hasPermission(context.actor, 'makeUps.grant')) {
    throw new ConflictError('make_up_not_offered', `lessonId ${id} is not offered for this make-up`);
  }
  await assertFreeGuestSeat(context, host);
}

/** Makes the student a guest of `lessonId`. It replaces an earlier booking that was missed or has lapsed. */
export async function bookMakeUp(
  context: UnitContext,
  lessonId: string,
  { studentId, missedLessonId }: Pick<MakeUp, 'studentId' | 'missedLessonId'>,
): Promise<MakeUp> {
  const key = { studentId, lessonId: missedLessonId };
  await assertAbsenceVisible(context, key);
  if (hasPermission(context.actor, 'makeUps.grant')) await insertImpliedReport(context, key);
  const absence = await getAbsence(context, key);
  const host = await findHostLesson(context, lessonId, absence);
  if (!host) throw new NotFoundError('lesson', lessonId);
  assertAbsenceBookable(context, absence);
  await assertHostBookable(context, host);

  const earlierGuest = await findMakeUp(context, key);
  if (earlierGuest) await releaseMakeUp(context, earlierGuest);
  const values = { lessonId, studentId, missedLessonId };
  const { id } = await insertGuest(context, { ...values, knownStartsAt: host.startsAt });
  const guest = await getMakeUp(context, id);
  await recordMakeUpActivity(context, 'make_up_booked', guest);
  await publishMakeUpChanges(context, [guest]);
  if (host.startsAt > context.now) {
    await createNotifications(context, [buildMakeUpNotice('make_up_booked', getBookingNoticeKey(id), guest)]);
  }
  return { ...host, ...values, id };
}

/** The absence can then be booked again, until its make-up expires. */
export async function cancelMakeUp(context: UnitContext, id: string): Promise<void> {
  const guest = await getMakeUp(context, id);
  if (guest.mark) throw new ConflictError('guest_already_marked', `guest ${id} is marked ${guest.mark}`);
  const hasStarted = guest.startsAt <= context.now;
  if (hasStarted && !hasPermission(context.actor, 'makeUps.grant')) {
    throw new ConflictError('make_up_started', `the lesson of guest ${id} has started`);
  }
  await releaseMakeUp(context, guest);
  await recordMakeUpActivity(context, 'make_up_cancelled', guest);
}
