import { assertPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { ConflictError, ForbiddenError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { getCatalogueItems } from '../orders/index.js';
import { listCourseActions } from './actions.js';
import { insertCoursePrices } from './priceQueries.js';
import { findPriceOnDate, formatPrices } from './prices.js';
import { findCourse, findCourses, insertCourse, replaceCourseBooks, updateCourseRow } from './queries.js';
import {
  courseAssessmentsSchema,
  type Course,
  type CoursePrice,
  type CourseQuery,
  type CourseSummary,
  type CreateCourseInput,
  type UpdateCourseInput,
} from './schemas.js';

const DEFAULT_CAPACITY = 12;

function toPriceFields(
  { unit, today }: UnitContext,
  storedPrices: CoursePrice[],
): Pick<Course, 'prices' | 'currentPrice'> {
  const prices = formatPrices(storedPrices, unit.currency);
  return { prices, currentPrice: findPriceOnDate(prices, today) };
}

export async function listCourses(context: UnitContext, query: CourseQuery): Promise<Page<CourseSummary>> {
  const rows = (await findCourses(context, query)).map((row) => ({
    ...row,
    ...toPriceFields(context, row.prices),
  }));
  return toPage(rows, query.limit, (row) => [row.searchName, row.id]);
}

export async function getCourse(context: UnitContext, id: string): Promise<Course> {
  const row = await findCourse(context, id);
  if (!row) throw new NotFoundError('course', id);
  return {
    ...row,
    ...toPriceFields(context, row.prices),
    assessments: courseAssessmentsSchema.parse(row.assessments),
    allowedActions: listCourseActions(context.actor, row),
  };
}

export async function getAvailableCourse(context: UnitContext, id: string): Promise<Course> {
  const course = await getCourse(context, id);
  if (!course.isAvailable) {
    throw new ConflictError('course_archived', `courseId ${id} is archived or no longer published`);
  }
  return course;
}

/** The course that follows `id`, else that course again, else null when neither is available. */
export async function proposeRenewalCourse(context: UnitContext, id: string): Promise<Course | null> {
  const course = await getCourse(context, id);
  if (course.nextCourse) return getCourse(context, course.nextCourse.id);
  return course.isAvailable ? course : null;
}

export async function recordCourseChange(
  context: UnitContext,
  type: Activity['type'],
  id: string,
): Promise<Course> {
  const course = await getCourse(context, id);
  await recordActivity(context, {
    type,
    parameters: { courseName: course.name },
    entity: 'course',
    entityId: id,
  });
  return course;
}

async function setCourseBooks(context: UnitContext, id: string, catalogueItemIds: string[]): Promise<void> {
  await getCatalogueItems(context, catalogueItemIds);
  await replaceCourseBooks(context, id, [...new Set(catalogueItemIds)]);
}

export async function createCourse(context: UnitContext, input: CreateCourseInput): Promise<Course> {
  const { hours, assessments = [], catalogueItemIds = [], copiedFromCourseId, ...columns } = input;
  if (input.nextCourseId) await getAvailableCourse(context, input.nextCourseId);
  const prices = copiedFromCourseId ? (await getCourse(context, copiedFromCourseId)).prices : [];
  const { id } = await insertCourse(context, {
    ...columns,
    capacity: input.capacity ?? DEFAULT_CAPACITY,
    totalMinutes: hours * 60,
    assessments: JSON.stringify(assessments),
  });
  await setCourseBooks(context, id, catalogueItemIds);
  await insertCoursePrices(
    context,
    id,
    prices.map((price) => ({ ...price, unitId: context.unit.id })),
  );
  return recordCourseChange(context, 'course_created', id);
}

/** Changes no class: each holds its own copy of what it received from the course. */
export async function updateCourse(
  context: UnitContext,
  id: string,
  input: UpdateCourseInput,
): Promise<Course> {
  const { hours, assessments, catalogueItemIds, archived, ...columns } = input;
  const course = await getCourse(context, id);
  if (!course.allowedActions.includes('edit')) {
    throw new ForbiddenError(`courseId ${id} belongs to the franchisor, who alone can change it`);
  }
  if (input.published !== undefined) assertPermission(context.actor, 'courses.publish');
  if (input.nextCourseId === id) {
    throw new InvalidFieldError('nextCourseId', 'same_course', `nextCourseId must differ from id ${id}`);
  }
  if (input.nextCourseId) await getAvailableCourse(context, input.nextCourseId);
  await updateCourseRow(context, id, {
    ...columns,
    totalMinutes: hours && hours * 60,
    assessments: assessments && JSON.stringify(assessments),
    ...(archived !== undefined && { archivedAt: archived ? context.now : null }),
  });
  if (catalogueItemIds) await setCourseBooks(context, id, catalogueItemIds);
  return recordCourseChange(context, archived ? 'course_archived' : 'course_updated', id);
}
