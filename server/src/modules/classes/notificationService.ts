import { min } from 'date-fns';
import type { UnitContext } from '../../context.js';
import { toInstant } from '../../values/dates.js';
import {
  createNotifications,
  findUnseenNotifications,
  withdrawNotifications,
  type NotificationEvent,
} from '../notifications/index.js';
import type { Holiday } from './holidays/holidaySchemas.js';
import type { Lesson } from './lessons/lessonSchemas.js';
import { listLessons } from './lessons/lessonService.js';
import { findFirstAudiences, findLessonAudience } from './notificationQueries.js';
import type { Occurrence } from './schedule/schedule.js';
import { getClass } from './service.js';

// Enough to reach past today's finished lessons, and past a short pause.
const NEXT_LESSON_COUNT = 10;

type LessonEvent = Omit<NotificationEvent, 'audience'>;
type HolidayPeriod = Omit<Holiday, 'cancelledLessonCount'>;
type ScheduledLesson = Pick<Occurrence, 'date' | 'start'> & { id: string };

/** A change to a lesson that is over only corrects the record, so nobody is told. */
function isUpcoming({ now }: UnitContext, lesson: Lesson): boolean {
  return lesson.endsAt > now;
}

function getEventKey(kind: NotificationEvent['kind'], recordId: string): string {
  return `${kind}:${recordId}`;
}

function toLessonEvent(kind: NotificationEvent['kind'], lesson: Lesson): LessonEvent {
  const { id, className, date, start, startsAt } = lesson;
  return {
    kind,
    eventKey: getEventKey(kind, id),
    parameters: { className, date, start },
    record: { type: 'lesson', id },
    startsAt,
  };
}

/** Withdraws what was said about the lesson before, which a new notification about it replaces. */
function withdrawLessonNotifications(
  context: UnitContext,
  { id }: Lesson,
  kinds: NotificationEvent['kind'][],
): ReturnType<typeof withdrawNotifications> {
  return withdrawNotifications(
    context,
    kinds.map((kind) => getEventKey(kind, id)),
  );
}

async function notifyLessonAudience(context: UnitContext, lesson: Lesson, event: LessonEvent): Promise<void> {
  await createNotifications(context, [
    { ...event, audience: await findLessonAudience(context, [lesson.id]) },
  ]);
}

export async function notifyLessonAdded(context: UnitContext, lesson: Lesson): Promise<void> {
  if (isUpcoming(context, lesson))
    await notifyLessonAudience(context, lesson, toLessonEvent('lesson_added', lesson));
}

export async function notifyLessonCancelled(
  context: UnitContext,
  lesson: Lesson,
  replacement: Lesson | null,
): Promise<void> {
  if (!isUpcoming(context, lesson)) return;
  await withdrawLessonNotifications(context, lesson, [
    'lesson_added',
    'lesson_moved',
    'lesson_restored',
    'substitute',
    'lesson_assigned',
    'room_changed',
    'private_lesson_booked',
  ]);
  const event = toLessonEvent(replacement ? 'lesson_replaced' : 'lesson_cancelled', lesson);
  const replacementTime = replacement && {
    replacementDate: replacement.date,
    replacementStart: replacement.start,
  };
  await notifyLessonAudience(context, lesson, {
    ...event,
    parameters: { ...event.parameters, ...replacementTime },
  });
}

/** Those who had not yet seen the cancellation hear of neither. */
export async function notifyLessonRestored(context: UnitContext, lesson: Lesson): Promise<void> {
  const informedAudience = await withdrawLessonNotifications(context, lesson, [
    'lesson_cancelled',
    'lesson_replaced',
  ]);
  if (!isUpcoming(context, lesson)) return;
  // Without a notification of its own, the lesson was cancelled with others, such as by a holiday.
  const audience = informedAudience ?? (await findLessonAudience(context, [lesson.id]));
  await createNotifications(context, [{ ...toLessonEvent('lesson_restored', lesson), audience }]);
}

/** A recipient who has not seen the lesson's last move still knows it by that notification's `previousDate`. */
async function findKnownDates(
  context: UnitContext,
  { id }: Lesson,
): Promise<NotificationEvent['parametersByRecipientId']> {
  const unseenMoves = await findUnseenNotifications(context, getEventKey('lesson_moved', id));
  return Object.fromEntries(
    unseenMoves.flatMap(({ recipientId, parameters: { previousDate } }) =>
      previousDate ? [[recipientId, { previousDate }]] : [],
    ),
  );
}

async function notifyLessonMoved(context: UnitContext, previous: Lesson, lesson: Lesson): Promise<void> {
  const parametersByRecipientId = await findKnownDates(context, lesson);
  await withdrawLessonNotifications(context, lesson, [
    'lesson_added',
    'lesson_moved',
    'lesson_restored',
    'private_lesson_booked',
  ]);
  const event = toLessonEvent('lesson_moved', lesson);
  const audience = await findLessonAudience(context, [lesson.id]);
  await createNotifications(context, [
    {
      ...event,
      audience: { ...audience, teacherIds: [previous.teacherId, lesson.teacherId] },
      parameters: { ...event.parameters, previousDate: previous.date, end: lesson.end },
      parametersByRecipientId,
      startsAt: isUpcoming(context, previous) ? min([previous.startsAt, lesson.startsAt]) : lesson.startsAt,
    },
  ]);
}

async function notifyLessonReassigned(context: UnitContext, previous: Lesson, lesson: Lesson): Promise<void> {
  const { studentIds } = await findLessonAudience(context, [lesson.id]);
  const event = toLessonEvent('substitute', lesson);
  await createNotifications(context, [
    {
      ...event,
      audience: { studentIds, teacherIds: [previous.teacherId] },
      parameters: { ...event.parameters, teacherName: lesson.teacherName },
    },
    { ...toLessonEvent('lesson_assigned', lesson), audience: { teacherIds: [lesson.teacherId] } },
  ]);
}

/** An edit of both the time and the teacher is told as the move. */
export async function notifyLessonEdited(
  context: UnitContext,
  previous: Lesson,
  lesson: Lesson,
  isMoved: boolean,
): Promise<void> {
  if (lesson.status === 'cancelled' || !isUpcoming(context, lesson)) return;
  await withdrawLessonNotifications(context, lesson, ['substitute', 'lesson_assigned']);
  await (isMoved ? notifyLessonMoved : notifyLessonReassigned)(context, previous, lesson);
}

export async function notifyRoomChanged(context: UnitContext, lesson: Lesson): Promise<void> {
  await withdrawLessonNotifications(context, lesson, ['room_changed']);
  if (!lesson.room || lesson.status === 'cancelled' || !isUpcoming(context, lesson)) return;
  const event = toLessonEvent('room_changed', lesson);
  await notifyLessonAudience(context, lesson, {
    ...event,
    parameters: { ...event.parameters, room: lesson.room },
  });
}

function listUpcomingStarts(
  { now, unit }: UnitContext,
  lessons: ScheduledLesson[],
): { id: string; startsAt: Date }[] {
  return lessons
    .map(({ id, date, start }) => ({ id, startsAt: toInstant(date, start, unit.timeZone) }))
    .filter(({ startsAt }) => startsAt > now);
}

/** One notification for each family and teacher, however many of their lessons the holiday cancels. */
export async function notifyHolidayCreated(
  context: UnitContext,
  { id, name, startDate, endDate }: HolidayPeriod,
  cancelledLessons: ScheduledLesson[],
): Promise<void> {
  const audiences = await findFirstAudiences(context, listUpcomingStarts(context, cancelledLessons));
  await createNotifications(
    context,
    audiences.map(({ startsAt, ...audience }) => ({
      kind: 'holiday',
      eventKey: getEventKey('holiday', id),
      audience,
      parameters: { holidayName: name, startDate, endDate },
      record: { type: 'holiday', id },
      startsAt,
    })),
  );
}

export async function notifyHolidayDeleted(
  context: UnitContext,
  { id, startDate, endDate }: HolidayPeriod,
): Promise<void> {
  const audience = await withdrawNotifications(context, [getEventKey('holiday', id)]);
  if (!audience || endDate < context.today) return;
  await createNotifications(context, [
    {
      kind: 'holiday_removed',
      eventKey: getEventKey('holiday_removed', id),
      audience,
      parameters: { startDate, endDate },
      record: { type: 'holiday', id },
      startsAt: toInstant(startDate, '00:00', context.unit.timeZone),
    },
  ]);
}

/** Tells a class of its new timetable or teacher, by its next lesson. */
export async function notifyClassChanged(
  context: UnitContext,
  classId: string,
  kind: 'schedule_changed' | 'class_teacher_changed',
): Promise<void> {
  const { items } = await listLessons(context, {
    classId,
    from: context.today,
    status: 'scheduled',
    order: 'asc',
    limit: NEXT_LESSON_COUNT,
  });
  const nextLesson = items.find((lesson) => isUpcoming(context, lesson));
  if (!nextLesson) return;
  const eventKey = getEventKey(kind, classId);
  const { teacherId, teacherName } = await getClass(context, classId);
  const { studentIds } = await findLessonAudience(
    context,
    items.map(({ id }) => id),
  );
  const event = toLessonEvent(kind, nextLesson);
  await withdrawNotifications(context, [eventKey]);
  await createNotifications(context, [
    {
      ...event,
      eventKey,
      audience: { studentIds, teacherIds: [teacherId] },
      parameters: { ...event.parameters, teacherName },
      record: { type: 'class', id: classId },
    },
  ]);
}
