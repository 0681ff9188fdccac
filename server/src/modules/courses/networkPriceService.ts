import { runInUnitsTransaction } from '../../access/unitContext.js';
import type { RequestContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { groupBy } from '../../values/groupBy.js';
import { recordActivities } from '../activity/index.js';
import { findCurrentCourseClasses } from '../classes/index.js';
import {
  listPreselectedClassIds,
  parsePriceChange,
  planUnitPriceChange,
  type UnitPricePlan,
} from './priceChange.js';
import { findSchoolPrices } from './priceQueries.js';
import { findPriceOnDate, formatPrices } from './prices.js';
import { savePricePlans } from './priceService.js';
import type {
  Course,
  NetworkPriceChangeInput,
  NetworkPricePreview,
  NetworkPricePreviewInput,
  NetworkPrices,
} from './schemas.js';
import { getCourse } from './service.js';

type SchoolPricePlan = UnitPricePlan & { unitName: string; classIds: string[] };

async function listSchools(context: RequestContext, courseId: string): ReturnType<typeof findSchoolPrices> {
  const schools = await findSchoolPrices(context, courseId);
  return schools.map((school) => ({ ...school, prices: formatPrices(school.prices, school.currency) }));
}

/** Groups the items with equal JSON values, the largest group first. Each group is its first item and all its items. */
function groupByValue<TItem>(items: TItem[], getValue: (item: TItem) => unknown): [TItem, TItem[]][] {
  return [...groupBy(items, (item) => JSON.stringify(getValue(item))).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => group.slice(0, 1).map((item): [TItem, TItem[]] => [item, group]));
}

export async function getNetworkPrices(context: RequestContext, courseId: string): Promise<NetworkPrices> {
  await getCourse(context, courseId);
  const schools = await listSchools(context, courseId);
  const prices = schools.flatMap(({ currency, prices: schoolPrices }) => {
    const currentStartDate = findPriceOnDate(schoolPrices, context.today)?.startDate ?? context.today;
    return schoolPrices
      .filter((price) => price.startDate >= currentStartDate)
      .map((price) => ({ currency, price }));
  });
  return {
    currencies: groupByValue(schools, (school) => school.currency).map(([school]) => school.currency),
    prices: groupByValue(prices, (row) => row).map(([row, group]) => ({ ...row, unitCount: group.length })),
    unpricedUnitCount: schools.filter((school) => school.prices.length === 0).length,
  };
}

async function getPublishedCourse(context: RequestContext, id: string): Promise<Course> {
  const course = await getCourse(context, id);
  if (!course.published || !course.isAvailable) {
    throw new ConflictError('course_archived', `courseId ${id} is archived or not published`);
  }
  return course;
}

/** One plan for each school in `input.currency`. Only its preselected classes change. */
async function planSchoolPriceChanges(
  context: RequestContext,
  courseId: string,
  input: NetworkPricePreviewInput,
): Promise<SchoolPricePlan[]> {
  const change = parsePriceChange(input, input.currency);
  const schools = (await listSchools(context, courseId)).filter(
    ({ currency }) => currency === input.currency,
  );
  const unitIds = schools.map((school) => school.id);
  const classes = await findCurrentCourseClasses(context, courseId, unitIds);
  const classesByUnitId = groupBy(classes, (row) => row.unitId);
  return schools.map((school) => {
    const unit = { ...school, classes: classesByUnitId.get(school.id) ?? [] };
    const plan = planUnitPriceChange(unit, change, context.today);
    return { ...plan, unitName: school.name, classIds: listPreselectedClassIds(plan) };
  });
}

export async function previewNetworkPrice(
  context: RequestContext,
  courseId: string,
  input: NetworkPricePreviewInput,
): Promise<NetworkPricePreview> {
  await getPublishedCourse(context, courseId);
  const plans = await planSchoolPriceChanges(context, courseId, input);
  // A removal concerns only the schools with a price that starts on that day.
  const changedPlans = plans.filter(
    (plan) => input.price || plan.previousPrice?.startDate === input.startDate,
  );
  const groups = groupByValue(changedPlans, ({ previousPrice, newPrice }) =>
    [previousPrice, newPrice].map((price) => [price?.billingMode, price?.tuitionAmount]),
  );
  return {
    groups: groups.map(([{ previousPrice, newPrice }, group]) => ({
      previousPrice,
      newPrice,
      units: group.map(({ unitId, unitName }) => ({ id: unitId, name: unitName })),
      classCount: group.flatMap((plan) => plan.classIds).length,
    })),
  };
}

/** Changes every unit of `input.unitIds` or none, in a fixed number of SQL statements. */
export async function changeNetworkPrice(
  context: RequestContext,
  courseId: string,
  input: NetworkPriceChangeInput,
): Promise<NetworkPrices> {
  const { name } = await getPublishedCourse(context, courseId);
  const { unitIds, startDate, currency } = input;
  await runInUnitsTransaction(context, unitIds, async (lockedContext) => {
    const schoolPlans = await planSchoolPriceChanges(lockedContext, courseId, input);
    const plans = schoolPlans.filter((plan) => unitIds.includes(plan.unitId));
    const unknownId = unitIds.find((id) => !plans.some((plan) => plan.unitId === id));
    if (unknownId) throw new NotFoundError(`school with currency ${currency}`, unknownId);
    await savePricePlans(lockedContext, { courseId, startDate }, plans);
    await recordActivities(
      lockedContext,
      plans.map(({ unitId }) => ({
        type: 'course_price_changed',
        parameters: { courseName: name },
        unitId,
        entity: 'course',
        entityId: courseId,
      })),
    );
  });
  return getNetworkPrices(context, courseId);
}
