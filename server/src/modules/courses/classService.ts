import type { UnitContext } from '../../context.js';
import { calculateEndDate, setClassCourse } from '../classes/index.js';
import { deleteUnscoredCourseAssessments, insertCourseAssessments } from '../grades/index.js';
import { addClassBooks } from '../orders/index.js';
import { findPriceOnDate } from './prices.js';
import type { ClassPlan, ClassPlanInput, Course } from './schemas.js';

// An assessment whose lessonNumber exceeds the class's lessons is dated on the last one.
const LAST_LESSON_NUMBER = 100_000;

/** The last day and the price that `course` gives a class. */
export async function planCourseClass(
  context: UnitContext,
  course: Course,
  { startDate, slots }: ClassPlanInput,
): Promise<ClassPlan> {
  return {
    endDate: slots ? await calculateEndDate(context, { startDate, slots }, course.hours * 60) : null,
    price: findPriceOnDate(course.prices, startDate),
  };
}

/**
 * Gives the class the topics, pass marks and books of `course`, and its assessments unless the class has some.
 * A null `course` withdraws what an earlier course gave, except books and scored assessments.
 */
export async function applyCourse(
  context: UnitContext,
  classId: string,
  course: Course | null,
): Promise<void> {
  await setClassCourse(context, classId, course);
  await deleteUnscoredCourseAssessments(context, classId);
  if (course === null) return;
  await insertCourseAssessments(
    context,
    classId,
    course.assessments.map((item) => ({ ...item, lessonNumber: item.lessonNumber ?? LAST_LESSON_NUMBER })),
  );
  await addClassBooks(
    context,
    classId,
    course.books.map((book) => book.catalogueItemId),
  );
}
