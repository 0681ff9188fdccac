import Big from 'big.js';
import { formatAmount } from '../../values/money.js';
import type { ClassSummary } from '../classes/index.js';
import type { CoursePrice } from './schemas.js';

export function formatPrices(prices: CoursePrice[], currency: string): CoursePrice[] {
  return prices.map((price) => ({ ...price, tuitionAmount: formatAmount(price.tuitionAmount, currency) }));
}

/** `prices` must be sorted by `startDate`. */
export function findPriceOnDate(prices: CoursePrice[], date: string): CoursePrice | null {
  return prices.findLast((price) => price.startDate <= date) ?? null;
}

/** Compares the amount and how it is billed. */
export function hasPrice(
  schoolClass: Pick<ClassSummary, 'billingMode' | 'tuitionAmount'>,
  price: CoursePrice | null,
): boolean {
  if (price === null || schoolClass.tuitionAmount === null) return false;
  return (
    schoolClass.billingMode === price.billingMode &&
    new Big(schoolClass.tuitionAmount).eq(price.tuitionAmount)
  );
}
