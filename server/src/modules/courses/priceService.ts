import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { findCurrentCourseClasses, repriceClasses } from '../classes/index.js';
import {
  listPreselectedClassIds,
  parsePriceChange,
  planUnitPriceChange,
  type UnitPricePlan,
} from './priceChange.js';
import { deleteCoursePrices, insertCoursePrices } from './priceQueries.js';
import type { Course, PriceChangeInput } from './schemas.js';
import { getCourse, recordCourseChange } from './service.js';

export async function planPriceChange(
  context: UnitContext,
  courseId: string,
  input: PriceChangeInput,
): Promise<UnitPricePlan> {
  const { id, currency } = context.unit;
  const { prices } = await getCourse(context, courseId);
  const classes = await findCurrentCourseClasses(context, courseId, [id]);
  return planUnitPriceChange({ id, prices, classes }, parsePriceChange(input, currency), context.today);
}

/** Enrolments and renewal offers store their own price, so neither changes. */
export async function savePricePlans(
  context: UnitContext,
  { courseId, startDate }: { courseId: string; startDate: string },
  plans: (UnitPricePlan & { classIds: string[] })[],
): Promise<void> {
  const unitIds = plans.map((plan) => plan.unitId);
  await deleteCoursePrices(context, courseId, unitIds, startDate);
  // After a removal, newPrice is an earlier price, which is already stored.
  const newPrices = plans.flatMap(({ unitId, newPrice }) =>
    newPrice?.startDate === startDate ? { ...newPrice, unitId } : [],
  );
  await insertCoursePrices(context, courseId, newPrices);
  await repriceClasses(
    context,
    plans.flatMap(({ unitId, newPrice, classIds }) =>
      newPrice ? classIds.map((id) => ({ ...newPrice, id, unitId })) : [],
    ),
  );
}

export async function changeCoursePrice(
  context: UnitContext,
  courseId: string,
  input: PriceChangeInput,
): Promise<Course> {
  const plan = await planPriceChange(context, courseId, input);
  const classIds = input.classIds ?? listPreselectedClassIds(plan);
  const unknownId = classIds.find((id) => !plan.classes.some((row) => row.id === id));
  if (unknownId) throw new NotFoundError('class', unknownId);
  await savePricePlans(context, { courseId, startDate: input.startDate }, [{ ...plan, classIds }]);
  return recordCourseChange(context, 'course_price_changed', courseId);
}
