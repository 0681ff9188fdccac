import { formatAmount, parseAmount } from '../../values/money.js';
import type { CourseClass } from '../classes/index.js';
import { findPriceOnDate, hasPrice } from './prices.js';
import type { CoursePrice, PriceChangeInput } from './schemas.js';

/** The price that starts on `startDate` becomes `price`. Null removes it. */
export interface PriceChange {
  startDate: string;
  price: CoursePrice | null;
}

/** What a change does in one unit. */
export interface UnitPricePlan {
  unitId: string;
  previousPrice: CoursePrice | null;
  newPrice: CoursePrice | null;
  classes: (CourseClass & { isPreselected: boolean })[];
}

export function parsePriceChange({ startDate, price }: PriceChangeInput, currency: string): PriceChange {
  return {
    startDate,
    price: price && {
      startDate,
      billingMode: price.billingMode,
      tuitionAmount: formatAmount(parseAmount(price.tuitionAmount, currency, 'tuitionAmount'), currency),
      installmentCount: price.billingMode === 'monthly' ? null : (price.installmentCount ?? null),
    },
  };
}

function applyPriceChange(prices: CoursePrice[], { startDate, price }: PriceChange): CoursePrice[] {
  const otherPrices = prices.filter((stored) => stored.startDate !== startDate);
  if (price === null) return otherPrices;
  return [...otherPrices, price].sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export function planUnitPriceChange(
  unit: { id: string; prices: CoursePrice[]; classes: CourseClass[] },
  change: PriceChange,
  today: string,
): UnitPricePlan {
  const prices = applyPriceChange(unit.prices, change);
  const previousPrice = findPriceOnDate(unit.prices, change.startDate);
  const newPrice = findPriceOnDate(prices, change.startDate);
  if (newPrice === null) return { unitId: unit.id, previousPrice, newPrice, classes: [] };

  const isInPeriod = (date: string): boolean =>
    date >= change.startDate && findPriceOnDate(prices, date) === newPrice;
  const classes = unit.classes
    .filter(({ startDate }) => isInPeriod(startDate) || (startDate < today && isInPeriod(today)))
    .filter((row) => !hasPrice(row, newPrice) || row.installmentCount !== newPrice.installmentCount)
    // A class's first price also becomes the price of its students, which is an edit of the class.
    .filter((row) => row.tuitionAmount !== null || row.studentCount + row.heldSeatCount === 0)
    .map((row) => ({
      ...row,
      isPreselected:
        isInPeriod(row.startDate) && (row.tuitionAmount === null || hasPrice(row, previousPrice)),
    }));
  return { unitId: unit.id, previousPrice, newPrice, classes };
}

export function listPreselectedClassIds({ classes }: UnitPricePlan): string[] {
  return classes.filter((row) => row.isPreselected).map((row) => row.id);
}
