import { isDeepStrictEqual } from 'node:util';
import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError } from '../../../errors/httpErrors.js';
import { toInstant } from '../../../values/dates.js';
import { findHolidaysInRange } from '../holidays/holidayQueries.js';
import { insertLessons } from '../lessons/lessonQueries.js';
import { resolveReassignmentTask } from '../lessons/reassignmentService.js';
import { notifyClassChanged } from '../notificationService.js';
import { updateClassRow } from '../queries.js';
import { recordTeacherChange } from '../replacedTeacherQueries.js';
import { resolveRoomId } from '../rooms/roomService.js';
import type { Class, Schedule, SchedulePreview, SchedulePreviewInput, UpdateClassInput } from '../schemas.js';
import {
  assertClassOpen,
  assertGroupClass,
  getAssignableTeacher,
  getClass,
  getClassRow,
  parseTuitionAmount,
  recordClassActivity,
  toSlotLesson,
} from '../service.js';
import { assignPlannedTopics } from '../topicQueries.js';
import { listClashes } from './clashService.js';
import { hasAttendance, planLessonChanges, type LessonPlan } from './lessonPlan.js';
import { getPlannedSchedule, listOccurrences, sortSlots, validateSchedule } from './schedule.js';
import {
  cancelLessonsOnClosing,
  deleteLessons,
  deleteUnreferencedClass,
  findStoredLessons,
  reassignRemainingLessons,
  restoreLessonsOnReopening,
  updateLessonTimes,
} from './scheduleQueries.js';

async function planScheduleChange(
  context: UnitContext,
  previous: Class,
  next: Schedule,
): Promise<LessonPlan> {
  const planned = getPlannedSchedule(previous);
  return planLessonChanges({
    // An earlier last day also removes the lessons that were placed after the planned one.
    previous: next.endDate < previous.endDate ? previous : planned,
    next: next.endDate === previous.endDate ? { ...next, endDate: planned.endDate } : next,
    lessons: await findStoredLessons(context, [previous.id]),
    holidays: await findHolidaysInRange(context, next),
    isFuture: ({ date, start }) =>
      date === context.today
        ? toInstant(date, start, context.unit.timeZone) > context.now
        : date > context.today,
  });
}

/** The lessons that a new or edited class would have, and the clashes of those from today on. */
export async function previewSchedule(
  context: UnitContext,
  input: SchedulePreviewInput,
): Promise<SchedulePreview> {
  validateSchedule(input);
  const occurrences = listOccurrences(input, await findHolidaysInRange(context, input));
  const plan =
    input.classId && (await planScheduleChange(context, await getClass(context, input.classId), input));
  const lessons = plan ? plan.lessonsAfterChange : occurrences;
  return {
    lessonCount: lessons.length,
    totalMinutes: lessons.reduce((total, lesson) => total + lesson.minutes, 0),
    holidayLessonCount: listOccurrences(input, []).length - occurrences.length,
    clashes: await listClashes(context, {
      occurrences: lessons.filter((lesson) => lesson.date >= context.today),
      teacherId: input.teacherId,
      room: input.room,
      excludedClassId: input.classId,
    }),
  };
}

async function rescheduleLessons(context: UnitContext, previous: Class, next: Schedule): Promise<void> {
  const { removedLessons, updatedLessons, additions, lessonsAfterChange } = await planScheduleChange(
    context,
    previous,
    next,
  );
  if (removedLessons.length > 0 && lessonsAfterChange.length === 0) {
    throw new InvalidFieldError('slots', 'no_lessons', 'no slot occurs between startDate and endDate');
  }
  await deleteLessons(
    context,
    removedLessons.map((lesson) => lesson.id),
  );
  await updateLessonTimes(context, updatedLessons);
  await insertLessons(
    context,
    additions.map((occurrence) => toSlotLesson(previous, occurrence)),
  );
  await assignPlannedTopics(context, [previous.id]);
}

async function replaceClassTeacher(context: UnitContext, previous: Class, teacherId: string): Promise<void> {
  const { id: classId, teacherId: previousTeacherId } = previous;
  await updateClassRow(context, classId, { teacherId });
  await reassignRemainingLessons(context, classId, previousTeacherId, teacherId);
  await recordTeacherChange(context, { classId }, { previousTeacherId, teacherId });
  await resolveReassignmentTask(context, previousTeacherId);
}

/** Gives the class and its remaining lessons to `teacherId`, and tells its students. */
export async function changeClassTeacher(context: UnitContext, id: string, teacherId: string): Promise<void> {
  await getAssignableTeacher(context, teacherId);
  await replaceClassTeacher(context, await getClass(context, id), teacherId);
  await notifyClassChanged(context, id, 'class_teacher_changed');
}

/** Returns the class as it was before the change. */
export async function updateClassAndLessons(
  context: UnitContext,
  id: string,
  { room, ...input }: UpdateClassInput,
): Promise<Class> {
  const previous = await getClass(context, id);
  assertGroupClass(previous);
  assertClassOpen(previous);
  const next = { ...previous, ...input };
  validateSchedule(next);
  if (next.capacity < previous.studentCount) {
    const message = `capacity ${next.capacity} is below the ${previous.studentCount} active enrolments`;
    throw new ConflictError('capacity_below_enrolments', message, { studentCount: previous.studentCount });
  }
  const occupiedSeatCount = previous.studentCount + previous.heldSeatCount;
  if (next.capacity < occupiedSeatCount) {
    const message = `capacity ${next.capacity} is below the ${occupiedSeatCount} taken and held seats`;
    throw new ConflictError('capacity_below_holds', message, { occupiedSeatCount });
  }
  await rescheduleLessons(context, previous, next);
  if (next.teacherId !== previous.teacherId) {
    await getAssignableTeacher(context, next.teacherId);
    await replaceClassTeacher(context, previous, next.teacherId);
  }
  const slots = sortSlots(next.slots);
  await updateClassRow(context, id, {
    ...input,
    plannedEndDate: next.endDate === previous.endDate ? previous.plannedEndDate : null,
    roomId: await resolveRoomId(context, room),
    slots: JSON.stringify(slots),
    tuitionAmount: parseTuitionAmount(context, input.tuitionAmount),
  });
  await recordClassActivity(context, 'class_updated', next);
  if (!isDeepStrictEqual(slots, previous.slots)) await notifyClassChanged(context, id, 'schedule_changed');
  if (next.teacherId !== previous.teacherId) await notifyClassChanged(context, id, 'class_teacher_changed');
  return previous;
}

/** Deletes a class that has no enrolment, attendance, assessment or renewal. */
export async function deleteClassAndLessons(context: UnitContext, id: string): Promise<void> {
  const schoolClass = await getClassRow(context, id);
  assertGroupClass(schoolClass);
  // No foreign key protects a held lesson without marks, which earns pay, or a guest's mark.
  const lessons = await findStoredLessons(context, [id]);
  if (lessons.some(hasAttendance) || !(await deleteUnreferencedClass(context, id))) {
    throw new ConflictError('class_in_use', `classId ${id} has enrolments, attendance or assessments`);
  }
  await recordClassActivity(context, 'class_deleted', schoolClass);
}

/** Also cancels the scheduled lessons that have not started. */
export async function markClassClosed(
  context: UnitContext,
  id: string,
  passMarks: { passingGrade: number; minimumAttendancePct: number },
): Promise<void> {
  await updateClassRow(context, id, { ...passMarks, closedAt: context.now });
  await cancelLessonsOnClosing(context, id);
}

export async function markClassOpen(context: UnitContext, id: string): Promise<void> {
  await updateClassRow(context, id, { closedAt: null });
  await restoreLessonsOnReopening(context, id);
}
