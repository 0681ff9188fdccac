import { sql, type Insertable, type Updateable } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { UnitContext } from '../../context.js';
import type { Courses } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import { selectPrices } from './priceQueries.js';
import type { CourseQuery } from './schemas.js';

function matchAvailableCourse({ unit }: UnitContext) {
  return sql<boolean>`(courses.archived_at is null and (courses.unit_id = ${unit.id} or courses.published))`;
}

/** The unit's own courses, the available published ones, and those that its classes were made from. */
function selectVisibleCourses(context: UnitContext) {
  const { database, unit } = context;
  return database
    .selectFrom('courses')
    .select(['courses.id', 'courses.name', 'courses.language', 'courses.level', 'courses.capacity'])
    .select([
      'courses.published',
      'courses.searchName',
      sql<number>`courses.total_minutes / 60::float8`.as('hours'),
      sql<boolean>`courses.unit_id = ${unit.id}`.as('isOwn'),
      matchAvailableCourse(context).as('isAvailable'),
      selectPrices(sql`${unit.id}`, sql`courses.id`).as('prices'),
    ])
    .where(
      sql<boolean>`(courses.unit_id = ${unit.id} or ${matchAvailableCourse(context)}
        or exists (select from classes where course_id = courses.id and unit_id = ${unit.id}))`,
    );
}

export function findCourses(context: UnitContext, filter: CourseQuery) {
  let query = selectVisibleCourses(context).where(matchAvailableCourse(context), '=', !filter.archived);
  if (filter.search) query = query.where(matchSearch('courses.searchName', filter.search));
  if (filter.cursor) {
    const [searchName, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(courses.search_name, courses.id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('courses.searchName')
    .orderBy('courses.id')
    .limit(filter.limit + 1)
    .execute();
}

export function findCourse(context: UnitContext, id: string) {
  return selectVisibleCourses(context)
    .select((row) => [
      'courses.topics',
      'courses.assessments',
      sql<number | null>`courses.passing_grade::float8`.as('passingGrade'),
      sql<number | null>`courses.minimum_attendance_pct::float8`.as('minimumAttendancePct'),
      jsonArrayFrom(
        row
          .selectFrom('courseBooks')
          .innerJoin('catalogueItems', 'catalogueItems.id', 'courseBooks.catalogueItemId')
          .select(['courseBooks.catalogueItemId', 'catalogueItems.title', 'catalogueItems.format'])
          .whereRef('courseBooks.courseId', '=', 'courses.id')
          .orderBy('catalogueItems.searchTitle'),
      ).as('books'),
      jsonObjectFrom(
        row
          .selectFrom('courses as nextCourses')
          .select(['nextCourses.id', 'nextCourses.name'])
          .whereRef('nextCourses.id', '=', 'courses.nextCourseId')
          .where('nextCourses.archivedAt', 'is', null)
          .where(sql<boolean>`(next_courses.unit_id = ${context.unit.id} or next_courses.published)`),
      ).as('nextCourse'),
    ])
    .where('courses.id', '=', id)
    .executeTakeFirst();
}

export function insertCourse(
  { database, unit }: UnitContext,
  values: Omit<Insertable<Courses>, 'unitId' | 'searchName'>,
) {
  return database
    .insertInto('courses')
    .values({ ...values, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateCourseRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<Courses>,
) {
  await database
    .updateTable('courses')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function replaceCourseBooks(
  { database, unit }: UnitContext,
  courseId: string,
  catalogueItemIds: string[],
) {
  await database.deleteFrom('courseBooks').where('courseId', '=', courseId).execute();
  if (catalogueItemIds.length === 0) return;
  await database
    .insertInto('courseBooks')
    .values(catalogueItemIds.map((catalogueItemId) => ({ catalogueItemId, courseId, unitId: unit.id })))
    .execute();
}
