import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { withdrawNotifications } from '../../notifications/index.js';
import { insertClass, updateClassRow } from '../queries.js';
import { resolveRoomId } from '../rooms/roomService.js';
import type { Occurrence } from '../schedule/schedule.js';
import { getAssignableTeacher, getOpenClassRow, publishScheduleChanges } from '../service.js';
import { completeLessonChange, validateLessonTime } from './lessonChangeService.js';
import { insertLessons, updateLessonRow } from './lessonQueries.js';
import type { Lesson } from './lessonSchemas.js';
import { assertWithinPackage, queueRenewalCheck } from './packageLimits.js';
import { cancelUpcomingLessonRows } from './privateLessonQueries.js';
import { resolveReassignmentTask } from './reassignmentService.js';

const PRIVATE_LEVEL = '1:1';

/** Creates a class with one seat and no slots. Its dates grow to cover its lessons. */
export async function createPrivateClass(
  context: UnitContext,
  values: { name: string; teacherId: string },
): Promise<string> {
  await getAssignableTeacher(context, values.teacherId);
  const { id } = await insertClass(context, {
    ...values,
    isPrivate: true,
    level: PRIVATE_LEVEL,
    capacity: 1,
    startDate: context.today,
    endDate: context.today,
    slots: '[]',
  });
  return id;
}

/** Adds a lesson at `first` and at each of the later `repeats`, and returns the first. It notifies nobody. */
export async function addPrivateLessons(
  context: UnitContext,
  { classId, teacherId, room }: { classId: string; teacherId: string; room: string | null },
  first: Occurrence,
  repeats: Occurrence[],
): Promise<Lesson> {
  // A teacher who is signed in has not left, and may not read their own record.
  if (teacherId !== context.actor.personId) await getAssignableTeacher(context, teacherId);
  const firstLesson = { ...first, id: randomUUID() };
  await validateLessonTime(context, await getOpenClassRow(context, classId), firstLesson);
  const roomId = await resolveRoomId(context, room);
  await insertLessons(
    context,
    [firstLesson, ...repeats].map((lesson) => ({ ...lesson, classId, teacherId, roomId })),
  );
  await assertWithinPackage(context, { ...(repeats.at(-1) ?? first), classId, status: 'scheduled' });
  return completeLessonChange(context, 'lesson_added', firstLesson.id);
}

/** Records that the student asked for the cancellation of a cancelled lesson. Null attributes it to the school. */
export async function attributeCancellation(
  context: UnitContext,
  { id, classId }: Lesson,
  notice: { givenAt: Date; isLate: boolean } | null,
): Promise<void> {
  const isLateCancellation = notice?.isLate ?? false;
  await updateLessonRow(context, id, { studentCancelledAt: notice?.givenAt ?? null, isLateCancellation });
  await publishScheduleChanges(context, [classId]);
  if (isLateCancellation) await queueRenewalCheck(context);
}

/** Cancels the lessons that have not started, as the school, and returns them. It notifies nobody. */
export async function cancelUpcomingLessons(
  context: UnitContext,
  classIds: string[],
): ReturnType<typeof cancelUpcomingLessonRows> {
  const lessons = await cancelUpcomingLessonRows(context, classIds);
  const eventKeys = lessons.flatMap(({ id }) =>
    ['private_lesson_booked', 'private_lessons_booked', 'lesson_moved'].map((kind) => `${kind}:${id}`),
  );
  await withdrawNotifications(context, eventKeys);
  await publishScheduleChanges(context, classIds);
  for (const teacherId of new Set(lessons.map((lesson) => lesson.teacherId))) {
    await resolveReassignmentTask(context, teacherId);
  }
  return lessons;
}

/** Makes the class and its lessons read-only. */
export function closePrivateClass(context: UnitContext, classId: string): Promise<void> {
  return updateClassRow(context, classId, { closedAt: context.now });
}

export function updatePrivateClass(
  context: UnitContext,
  classId: string,
  values: { startDate?: string; meetingUrl?: string | null },
): Promise<void> {
  return updateClassRow(context, classId, values);
}
