import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError } from '../../../errors/httpErrors.js';
import { addCalendarDays } from '../../../values/dates.js';
import { recordActivity, type Activity } from '../../activity/index.js';
import { findHolidaysInRange } from '../holidays/holidayQueries.js';
import {
  notifyLessonAdded,
  notifyLessonCancelled,
  notifyLessonEdited,
  notifyLessonRestored,
  notifyRoomChanged,
} from '../notificationService.js';
import { fitEndDateToLessons, updateClassRow } from '../queries.js';
import { recordTeacherChange } from '../replacedTeacherQueries.js';
import { resolveRoomId } from '../rooms/roomService.js';
import { isOccupied } from '../schedule/lessonPlan.js';
import {
  getPlannedSchedule,
  listOccurrences,
  MAX_CLASS_DAY_COUNT,
  type Occurrence,
} from '../schedule/schedule.js';
import { listClashes } from '../schedule/clashService.js';
import { findStoredLessons, selectOverlappingLessons } from '../schedule/scheduleQueries.js';
import {
  assertGroupClass,
  getAssignableTeacher,
  getClass,
  getOpenClassRow,
  publishScheduleChanges,
  toSlotLesson,
  type ClassRow,
} from '../service.js';
import { assignPlannedTopics } from '../topicQueries.js';
import { insertLessons, restoreLessonRow, updateLessonRow, type NewLesson } from './lessonQueries.js';
import type {
  CancelLessonResult,
  CreateLessonInput,
  Lesson,
  LessonWarningQuery,
  LessonWarnings,
  UpdateLessonInput,
} from './lessonSchemas.js';
import { getLesson } from './lessonService.js';
import { assertWithinPackage } from './packageLimits.js';
import { resolveReassignmentTask } from './reassignmentService.js';

const REPLACEMENT_SEARCH_DAY_COUNT = 400;

/** Checks the changed lesson against its hour package, fits the class's last day and planned topics to it, and logs it. */
export async function completeLessonChange(
  context: UnitContext,
  type: Activity['type'],
  id: string,
): Promise<Lesson> {
  const lesson = await getLesson(context, id);
  if (lesson.isPrivate) await assertWithinPackage(context, lesson);
  await fitEndDateToLessons(context, lesson.classId);
  await assignPlannedTopics(context, [lesson.classId]);
  const parameters = { className: lesson.className, date: lesson.date };
  await recordActivity(context, { type, parameters, entity: 'class', entityId: lesson.classId });
  await publishScheduleChanges(context, [lesson.classId]);
  return lesson;
}

async function getEditableLesson(
  context: UnitContext,
  id: string,
): Promise<{ lesson: Lesson; schoolClass: ClassRow }> {
  const lesson = await getLesson(context, id);
  return { lesson, schoolClass: await getOpenClassRow(context, lesson.classId) };
}

/** Refuses a time that another lesson of the class occupies. */
export async function validateLessonTime(
  context: UnitContext,
  { id: classId, startDate }: ClassRow,
  lesson: Occurrence & { id: string },
): Promise<void> {
  if (lesson.date < startDate) {
    throw new InvalidFieldError(
      'date',
      'before_class_start',
      `date is before the class's startDate ${startDate}`,
    );
  }
  if (lesson.date >= addCalendarDays(startDate, MAX_CLASS_DAY_COUNT)) {
    throw new InvalidFieldError(
      'date',
      'period_too_long',
      `date must be within the ${MAX_CLASS_DAY_COUNT} days that start on ${startDate}`,
    );
  }
  const overlappingLesson = await selectOverlappingLessons(context, [lesson])
    .select('lessons.start')
    .where('lessons.classId', '=', classId)
    .where('lessons.id', '<>', lesson.id)
    .executeTakeFirst();
  if (overlappingLesson) {
    const { start } = overlappingLesson;
    throw new ConflictError('lesson_overlap', `classId ${classId} has a lesson at ${lesson.date} ${start}`, {
      start,
    });
  }
}

async function addLesson(context: UnitContext, schoolClass: ClassRow, values: NewLesson): Promise<Lesson> {
  const lesson = { ...values, id: randomUUID() };
  await validateLessonTime(context, schoolClass, lesson);
  await insertLessons(context, [lesson]);
  return completeLessonChange(context, 'lesson_added', lesson.id);
}

/** null when `room` is the class's own, so that the lesson follows a later change of the class's room. */
async function resolveLessonRoomId(
  context: UnitContext,
  schoolClass: ClassRow,
  room: string | null | undefined,
): Promise<string | null | undefined> {
  const roomId = await resolveRoomId(context, room);
  return roomId === schoolClass.roomId ? null : roomId;
}

export async function createLesson(
  context: UnitContext,
  classId: string,
  { room, ...input }: CreateLessonInput,
): Promise<Lesson> {
  const schoolClass = await getOpenClassRow(context, classId);
  const teacher = await getAssignableTeacher(context, input.teacherId ?? schoolClass.teacherId);
  const roomId = await resolveLessonRoomId(context, schoolClass, room);
  const lesson = await addLesson(context, schoolClass, { ...input, classId, roomId, teacherId: teacher.id });
  await notifyLessonAdded(context, lesson);
  return lesson;
}

/** Moves the lesson or changes its teacher or room. Its marks move with it. */
export async function updateLesson(
  context: UnitContext,
  id: string,
  { room, ...input }: UpdateLessonInput,
): Promise<Lesson> {
  const { lesson, schoolClass } = await getEditableLesson(context, id);
  const next = { ...lesson, ...input };
  const isMoved = next.date !== lesson.date || next.start !== lesson.start || next.minutes !== lesson.minutes;
  const isReassigned = next.teacherId !== lesson.teacherId;
  const isRoomChanged = room !== undefined && room !== lesson.room;
  if (!isMoved && !isReassigned && !isRoomChanged) return lesson;
  if (isMoved) await validateLessonTime(context, schoolClass, next);
  if (isReassigned) await getAssignableTeacher(context, next.teacherId);
  await updateLessonRow(context, id, {
    ...input,
    roomId: await resolveLessonRoomId(context, schoolClass, room),
  });
  if (isReassigned) {
    const change = { previousTeacherId: lesson.teacherId, teacherId: next.teacherId };
    await recordTeacherChange(context, { lessonId: id }, change);
    await resolveReassignmentTask(context, lesson.teacherId);
  }
  const inPlaceActivity = isReassigned ? 'lesson_teacher_changed' : 'lesson_room_changed';
  const editedLesson = await completeLessonChange(context, isMoved ? 'lesson_moved' : inPlaceActivity, id);
  if (isMoved || isReassigned) await notifyLessonEdited(context, lesson, editedLesson, isMoved);
  if (editedLesson.room !== lesson.room) await notifyRoomChanged(context, editedLesson);
  return editedLesson;
}

/** The first slot occurrence after the class's planned last day, and after today, that is free and not a holiday. */
export async function getReplacementOccurrence(context: UnitContext, classId: string): Promise<Occurrence> {
  const schoolClass = await getClass(context, classId);
  assertGroupClass(schoolClass);
  const { slots, endDate } = getPlannedSchedule(schoolClass);
  const lessons = await findStoredLessons(context, [classId]);
  const startDate = addCalendarDays(endDate > context.today ? endDate : context.today, 1);
  const range = { startDate, endDate: addCalendarDays(startDate, REPLACEMENT_SEARCH_DAY_COUNT) };
  const occurrence = listOccurrences({ ...range, slots }, await findHolidaysInRange(context, range)).find(
    (candidate) => !isOccupied(candidate, lessons),
  );
  if (!occurrence)
    throw new InvalidFieldError('slots', 'no_lessons', `every slot after ${endDate} is a holiday`);
  return occurrence;
}

async function addReplacementLesson(context: UnitContext, schoolClass: ClassRow): Promise<Lesson> {
  const occurrence = await getReplacementOccurrence(context, schoolClass.id);
  // A replacement continues the slots, so it moves the planned last day.
  await updateClassRow(context, schoolClass.id, { plannedEndDate: occurrence.date });
  return addLesson(context, schoolClass, { ...toSlotLesson(schoolClass, occurrence), isReplacement: true });
}

/** Marks stay stored but stop counting. Cancelling a cancelled lesson changes nothing. */
export async function cancelLesson(
  context: UnitContext,
  id: string,
  addReplacement: boolean,
): Promise<CancelLessonResult> {
  const { lesson, schoolClass } = await getEditableLesson(context, id);
  if (lesson.status === 'cancelled') return { lesson, replacement: null };
  await updateLessonRow(context, id, { status: 'cancelled' });
  const cancelledLesson = await completeLessonChange(context, 'lesson_cancelled', id);
  const replacement = addReplacement ? await addReplacementLesson(context, schoolClass) : null;
  await notifyLessonCancelled(context, cancelledLesson, replacement);
  return { lesson: cancelledLesson, replacement };
}

export async function restoreLesson(context: UnitContext, id: string): Promise<Lesson> {
  const { lesson, schoolClass } = await getEditableLesson(context, id);
  if (lesson.status !== 'cancelled') return lesson;
  await validateLessonTime(context, schoolClass, lesson);
  await restoreLessonRow(context, id);
  const restoredLesson = await completeLessonChange(context, 'lesson_restored', id);
  await notifyLessonRestored(context, restoredLesson);
  return restoredLesson;
}

/** What staff should know before placing a lesson of the class at the given time. None of it blocks. */
export async function getLessonWarnings(
  context: UnitContext,
  classId: string,
  { teacherId, room, ...occurrence }: LessonWarningQuery,
): Promise<LessonWarnings> {
  const schoolClass = await getClass(context, classId);
  const [holiday] = await findHolidaysInRange(context, {
    startDate: occurrence.date,
    endDate: occurrence.date,
  });
  const clashes = await listClashes(context, {
    occurrences: [occurrence],
    teacherId: teacherId ?? schoolClass.teacherId,
    room: room ?? schoolClass.room,
    excludedClassId: classId,
  });
  const { endDate } = getPlannedSchedule(schoolClass);
  return {
    clashes,
    holidayName: holiday?.name ?? null,
    exceededEndDate: !schoolClass.isPrivate && occurrence.date > endDate ? endDate : null,
  };
}
