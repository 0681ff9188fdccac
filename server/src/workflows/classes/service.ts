import type { UnitContext } from '../../context.js';
import {
  createClass,
  createClassSchema,
  deleteClassAndLessons,
  getClass,
  updateClassAndLessons,
  type Class,
  type CreateClassInput,
  type UpdateClassInput,
} from '../../modules/classes/index.js';
import { applyCourse, getAvailableCourse, planCourseClass } from '../../modules/courses/index.js';
import {
  advanceWaitingLists,
  applyFirstClassPrice,
  moveStartDates,
  revokeClassHolds,
} from '../../modules/enrolments/index.js';
import { deleteUnscoredCourseAssessments, rescheduleCourseAssessments } from '../../modules/grades/index.js';
import type { NewClassInput } from './schemas.js';

/** Fills what `input` omits from its course. A `tuitionAmount`, even null, replaces the course's whole price. */
export async function completeClassInput(
  context: UnitContext,
  input: NewClassInput,
): Promise<CreateClassInput> {
  if (!input.courseId) return createClassSchema.parse(input);
  const course = await getAvailableCourse(context, input.courseId);
  const { startDate, slots } = input;
  const plan = await planCourseClass(context, course, input.endDate ? { startDate } : { startDate, slots });
  const { name, level, capacity } = course;
  const price = input.tuitionAmount === undefined ? plan.price : null;
  return createClassSchema.parse({ name, level, capacity, endDate: plan.endDate, ...price, ...input });
}

export async function createClassWithCourse(
  context: UnitContext,
  input: CreateClassInput & { renewedFromClassId?: string },
): Promise<Class> {
  const course = input.courseId ? await getAvailableCourse(context, input.courseId) : null;
  const schoolClass = await createClass(context, input);
  if (course) await applyCourse(context, schoolClass.id, course);
  return schoolClass;
}

/** Edits a class. Enrolments that start on its first day follow that day when it moves, and new seats go to the waiting list. */
export async function updateClass(
  context: UnitContext,
  id: string,
  { courseId, ...input }: UpdateClassInput,
): Promise<Class> {
  const previous = await updateClassAndLessons(context, id, input);
  if (courseId !== undefined && courseId !== (previous.course?.id ?? null)) {
    await applyCourse(context, id, courseId === null ? null : await getAvailableCourse(context, courseId));
  }
  if (input.startDate || input.endDate || input.slots) await rescheduleCourseAssessments(context, id);
  const schoolClass = await getClass(context, id);
  if (schoolClass.startDate !== previous.startDate) {
    await moveStartDates(context, id, previous.startDate, schoolClass.startDate);
  }
  if (previous.tuitionAmount === null && schoolClass.tuitionAmount !== null) {
    await applyFirstClassPrice(context, schoolClass);
  }
  if (schoolClass.waitingCount === 0) return schoolClass;
  await advanceWaitingLists(context);
  return getClass(context, id);
}

export async function deleteClass(context: UnitContext, id: string): Promise<void> {
  await revokeClassHolds(context, id);
  await deleteUnscoredCourseAssessments(context, id);
  await deleteClassAndLessons(context, id);
}
