import { sql, type Expression } from 'kysely';
import type { RequestContext, UnitContext } from '../../context.js';
import type { CoursePrice } from './schemas.js';

/** A unit's prices for a course, oldest first. */
export function selectPrices(unitId: Expression<unknown>, courseId: Expression<unknown>) {
  return sql<CoursePrice[]>`(
    select coalesce(json_agg(prices order by start_date), '[]') from (
      select start_date, billing_mode, tuition_amount::text, installment_count
      from course_prices where unit_id = ${unitId} and course_id = ${courseId}
    ) as prices)`;
}

/** The network's schools by name, with their prices for the course. The franchisor's own unit is not one of them. */
export function findSchoolPrices({ database, actor }: RequestContext, courseId: string) {
  return database
    .selectFrom('units')
    .select(['id', 'name', 'currency', selectPrices(sql`units.id`, sql`${courseId}`).as('prices')])
    .where('id', '!=', actor.unitId)
    .orderBy('searchName')
    .execute();
}

export async function insertCoursePrices(
  { database }: UnitContext,
  courseId: string,
  prices: (CoursePrice & { unitId: string })[],
) {
  if (prices.length === 0) return;
  await database
    .insertInto('coursePrices')
    .values(prices.map((price) => ({ ...price, courseId })))
    .execute();
}

export async function deleteCoursePrices(
  { database }: UnitContext,
  courseId: string,
  unitIds: string[],
  startDate: string,
) {
  await database
    .deleteFrom('coursePrices')
    .where(sql<boolean>`unit_id = any(${unitIds}::uuid[])`)
    .where('courseId', '=', courseId)
    .where('startDate', '=', startDate)
    .execute();
}
