import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { formatAmount, parseAmount } from '../../values/money.js';
import { findCurrentCourseClasses, repriceClasses } from '../classes/index.js';
import { findPriceOnDate, hasPrice } from './prices.js';
import { replaceCoursePrices } from './queries.js';
import type { Course, CoursePrice, PriceChangeInput, PriceChangePreview } from './schemas.js';
import { getCourse, recordCourseChange } from './service.js';

function applyPriceChange(
  { unit: { currency } }: UnitContext,
  prices: CoursePrice[],
  { startDate, price }: PriceChangeInput,
): CoursePrice[] {
  const otherPrices = prices.filter((stored) => stored.startDate !== startDate);
  if (price === null) return otherPrices;
  const newPrice = {
    startDate,
    billingMode: price.billingMode,
    tuitionAmount: formatAmount(parseAmount(price.tuitionAmount, currency, 'tuitionAmount'), currency),
    installmentCount: price.billingMode === 'monthly' ? null : (price.installmentCount ?? null),
  };
  return [...otherPrices, newPrice].sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** The course's prices after the change, and the classes that the change can reach. */
export async function planPriceChange(
  context: UnitContext,
  courseId: string,
  input: PriceChangeInput,
): Promise<PriceChangePreview & { prices: CoursePrice[] }> {
  const course = await getCourse(context, courseId);
  const prices = applyPriceChange(context, course.prices, input);
  const previousPrice = findPriceOnDate(course.prices, input.startDate);
  const newPrice = findPriceOnDate(prices, input.startDate);
  if (newPrice === null) return { prices, previousPrice, newPrice, classes: [] };

  const isInPeriod = (date: string): boolean =>
    date >= input.startDate && findPriceOnDate(prices, date) === newPrice;
  const classes = (await findCurrentCourseClasses(context, courseId))
    .filter(
      ({ startDate }) => isInPeriod(startDate) || (startDate < context.today && isInPeriod(context.today)),
    )
    .filter((row) => !hasPrice(row, newPrice) || row.installmentCount !== newPrice.installmentCount)
    // A class's first price also becomes the price of its students, which is an edit of the class.
    .filter((row) => row.tuitionAmount !== null || row.studentCount + row.heldSeatCount === 0)
    .map((row) => ({
      ...row,
      isPreselected:
        isInPeriod(row.startDate) && (row.tuitionAmount === null || hasPrice(row, previousPrice)),
    }));
  return { prices, previousPrice, newPrice, classes };
}

/** Enrolments and renewal offers store their own price, so neither changes. */
export async function changeCoursePrice(
  context: UnitContext,
  courseId: string,
  input: PriceChangeInput,
): Promise<Course> {
  const { prices, newPrice, classes } = await planPriceChange(context, courseId, input);
  const classIds = input.classIds ?? classes.filter((row) => row.isPreselected).map((row) => row.id);
  const unknownId = classIds.find((id) => !classes.some((row) => row.id === id));
  if (unknownId) throw new NotFoundError('class', unknownId);
  await replaceCoursePrices(context, courseId, prices);
  if (newPrice) await repriceClasses(context, classIds, newPrice);
  return recordCourseChange(context, 'course_price_changed', courseId);
}
