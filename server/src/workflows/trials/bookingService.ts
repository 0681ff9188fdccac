import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { getLesson } from '../../modules/classes/index.js';
import {
  assertGuestSeat,
  deleteGuestRow,
  getFollowUpTaskKey,
  getLessonEnd,
  insertGuest,
  listGuestActions,
  publishGuestChanges,
  updateGuestRows,
  type GuestRow,
} from '../../modules/guests/index.js';
import {
  addLearner,
  findLearners,
  getLeadRow,
  moveLead,
  recordLeadActivity,
  type LeadRow,
  type Learner,
} from '../../modules/leads/index.js';
import { withdrawNotifications } from '../../modules/notifications/index.js';
import { resolveTask } from '../../modules/tasks/index.js';
import { getUnitDate, getUnitTime } from '../../values/dates.js';
import { getReminderKey, getRescheduleTaskKey } from './notices.js';
import { findBooking, findGuest, findLeadGuests, isStudentOfLesson } from './queries.js';
import type { BookTrialInput, Trial } from './schemas.js';

function getTrialStatus({ now }: UnitContext, guest: GuestRow): Trial['status'] {
  if (guest.isLessonCancelled) return 'lesson_cancelled';
  if (guest.mark) return guest.mark === 'absent' ? 'missed' : 'attended';
  return now < getLessonEnd(guest) ? 'booked' : 'unmarked';
}

function toTrial(context: UnitContext, guest: GuestRow): Trial {
  return {
    ...guest,
    date: getUnitDate(guest.startsAt, context.unit.timeZone),
    start: getUnitTime(guest.startsAt, context.unit.timeZone),
    status: getTrialStatus(context, guest),
    allowedActions: listGuestActions(context, guest),
  };
}

async function getGuest(context: UnitContext, id: string): Promise<GuestRow> {
  const guest = await findGuest(context, id);
  if (!guest) throw new NotFoundError('guest', id);
  return guest;
}

async function getUnmarkedGuest(context: UnitContext, id: string): Promise<GuestRow> {
  const guest = await getGuest(context, id);
  if (guest.mark) throw new ConflictError('guest_already_marked', `guest ${id} is marked ${guest.mark}`);
  return guest;
}

export async function listLeadTrials(context: UnitContext, leadId: string): Promise<{ items: Trial[] }> {
  await getLeadRow(context, leadId);
  return { items: (await findLeadGuests(context, leadId)).map((guest) => toTrial(context, guest)) };
}

async function resolveLearner(context: UnitContext, lead: LeadRow, learnerId?: string): Promise<Learner> {
  const learners = await findLearners(context, lead.id);
  if (!learnerId) {
    const learner = learners.find(({ studentId }) => !studentId) ?? learners[0];
    return learner ?? addLearner(context, lead.id, { name: lead.name });
  }
  const learner = learners.find(({ id }) => id === learnerId);
  if (!learner) throw new NotFoundError('learner', learnerId);
  return learner;
}

async function assertNotOnRoster(
  context: UnitContext,
  lessonId: string,
  { id, studentId }: Pick<Learner, 'id' | 'studentId'>,
): Promise<void> {
  const isGuest = await findBooking(context, lessonId, id);
  if (isGuest || (studentId && (await isStudentOfLesson(context, lessonId, studentId)))) {
    throw new ConflictError(
      'guest_already_booked',
      `learnerId ${id} is on the roster of lessonId ${lessonId}`,
    );
  }
}

async function recordTrialActivity(
  context: UnitContext,
  type: 'trial_booked' | 'trial_moved' | 'trial_cancelled',
  guest: GuestRow,
): Promise<void> {
  const date = getUnitDate(guest.startsAt, context.unit.timeZone);
  await recordLeadActivity(context, type, { id: guest.leadId, name: guest.leadName }, { date });
  await publishGuestChanges(context, [guest]);
}

/** Withdraws the reminder and completes the tasks that concern the guest's present lesson. */
async function releaseBooking(context: UnitContext, guest: GuestRow): Promise<void> {
  await withdrawNotifications(context, [getReminderKey(guest)]);
  await resolveTask(context, getRescheduleTaskKey(guest.id));
  await resolveTask(context, getFollowUpTaskKey(guest.id));
}

/** Makes a learner of the lead a guest of the lesson, and moves the lead to trial unless it is won. */
export async function bookTrial(
  context: UnitContext,
  lessonId: string,
  { leadId, learnerId }: BookTrialInput,
): Promise<Trial> {
  const lesson = await getLesson(context, lessonId);
  const lead = await getLeadRow(context, leadId);
  const learner = await resolveLearner(context, lead, learnerId);
  await assertNotOnRoster(context, lessonId, learner);
  await assertGuestSeat(context, lesson);
  const { id } = await insertGuest(context, {
    lessonId,
    learnerId: learner.id,
    knownStartsAt: lesson.startsAt,
  });
  if (lead.stage !== 'won') await moveLead(context, lead, 'trial');
  const guest = await getGuest(context, id);
  await recordTrialActivity(context, 'trial_booked', guest);
  return toTrial(context, guest);
}

export async function moveTrial(context: UnitContext, id: string, lessonId: string): Promise<Trial> {
  const guest = await getUnmarkedGuest(context, id);
  if (guest.lessonId === lessonId) return toTrial(context, guest);
  const lesson = await getLesson(context, lessonId);
  await assertNotOnRoster(context, lessonId, { id: guest.learnerId, studentId: guest.studentId });
  await assertGuestSeat(context, lesson);
  await releaseBooking(context, guest);
  await updateGuestRows(context, [id], {
    lessonId,
    knownStartsAt: lesson.startsAt,
    markedAt: null,
    suggestedLevel: null,
    isCancellationKnown: false,
    isReminded: false,
    isFollowedUp: false,
  });
  await publishGuestChanges(context, [guest]);
  const movedGuest = await getGuest(context, id);
  await recordTrialActivity(context, 'trial_moved', movedGuest);
  return toTrial(context, movedGuest);
}

/** A lead in trial that has no other trial returns to contacted. */
export async function cancelTrial(context: UnitContext, id: string): Promise<void> {
  const guest = await getUnmarkedGuest(context, id);
  await releaseBooking(context, guest);
  await deleteGuestRow(context, id);
  await recordTrialActivity(context, 'trial_cancelled', guest);
  if (guest.leadStage === 'trial' && (await findLeadGuests(context, guest.leadId)).length === 0) {
    await moveLead(context, await getLeadRow(context, guest.leadId), 'contacted');
  }
}
