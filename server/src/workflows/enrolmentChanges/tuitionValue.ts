import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { findBilledLessons, type BilledLesson } from '../../modules/enrolments/index.js';
import { findTuitionInstallments, type TuitionInstallmentRow } from '../../modules/finance/index.js';
import { getMonthStart } from '../../values/dates.js';
import { calculatePercentage, formatAmount, getGreaterAmount, sumAmounts } from '../../values/money.js';
import { findTransferChain, type EnrolmentRecord } from './queries.js';

// A share such as 100 / 3 is truncated. Rounding a sum of shares to this scale first makes it exact again.
const SHARE_SUM_SCALE = 12;

interface PricedLesson extends BilledLesson {
  /** Not rounded. */
  price: Big;
}

/** An enrolment's tuition, spread over the lessons that it pays for, those before a transfer included. */
export interface TuitionValue {
  currency: string;
  lessons: PricedLesson[];
  installments: TuitionInstallmentRow[];
}

/** The agreed price less what staff took off by hand, or what was invoiced when that is more. */
function getCourseAmount(
  { billingMode, price, discountAmount }: EnrolmentRecord,
  installments: TuitionInstallmentRow[],
  priceDifference: string,
): Big {
  const courseInstallments = installments.filter(({ billedMonth, changeId }) => !billedMonth && !changeId);
  const invoicedAmount = sumAmounts(
    courseInstallments.flatMap((row) => [row.chargedAmount, row.settledAmount]),
  );
  if (billingMode === 'monthly' || price === null) return invoicedAmount;
  const discounts = [discountAmount, ...courseInstallments.map((row) => row.discountedAmount)];
  // A price increase with no invoice of its own is part of the course's invoice, and its transfer adds it later.
  const hasChangeInvoice = installments.some(({ changeId }) => changeId);
  const includedIncrease = !hasChangeInvoice && new Big(priceDifference).gt(0) ? priceDifference : 0;
  return getGreaterAmount(
    new Big(price).minus(sumAmounts(discounts)),
    invoicedAmount.minus(includedIncrease),
  );
}

function getMonthAmount(terms: EnrolmentRecord, month: string, currency: string): Big {
  const isFirstMonth = month === getMonthStart(terms.firstDueDate);
  const price = new Big((isFirstMonth ? terms.firstMonthPrice : null) ?? terms.price ?? 0);
  return price.minus(calculatePercentage(price, terms.discountPct ?? 0, currency));
}

/** Keeps the lessons of the months that were invoiced, and adds to each its share of the month's price. */
function priceInvoicedMonths(
  { currency, lessons, installments }: TuitionValue,
  chain: EnrolmentRecord[],
): PricedLesson[] {
  const months = new Set(installments.flatMap(({ billedMonth }) => billedMonth ?? []));
  return [...months].flatMap((month) => {
    const terms = chain.findLast(({ startDate }, index) => index === 0 || startDate <= month);
    const amount = terms ? getMonthAmount(terms, month, currency) : new Big(0);
    const monthLessons = lessons.filter(({ date }) => getMonthStart(date) === month);
    return monthLessons.map((lesson) => ({
      ...lesson,
      price: lesson.price.plus(amount.div(monthLessons.length)),
    }));
  });
}

export async function getTuitionValue(context: UnitContext, enrolmentId: string): Promise<TuitionValue> {
  const chain = await findTransferChain(context, enrolmentId);
  const installments = await findTuitionInstallments(context, enrolmentId);
  const value: TuitionValue = { currency: context.unit.currency, lessons: [], installments };
  for (const [index, enrolment] of chain.entries()) {
    const source = chain[index - 1];
    // A transfer spreads what the earlier class's remaining lessons cost over the new class's.
    const amount = source
      ? priceRemainingLessons(value, enrolment.startDate)
          .plus(enrolment.priceDifference)
          .minus(source.priceDifference)
      : getCourseAmount(enrolment, installments, chain.at(-1)?.priceDifference ?? '0');
    const lessons = await findBilledLessons(context, enrolment.id);
    value.lessons = [
      ...value.lessons.filter(({ date }) => date < enrolment.startDate),
      ...lessons.map((lesson) => ({ ...lesson, price: amount.div(lessons.length) })),
    ];
  }
  const isMonthly = installments.some(({ billedMonth }) => billedMonth);
  return isMonthly ? { ...value, lessons: priceInvoicedMonths(value, chain) } : value;
}

/** What the lessons that satisfy `predicate` cost, rounded once. */
export function priceLessons(
  { lessons, currency }: TuitionValue,
  predicate: (lesson: BilledLesson) => boolean,
): Big {
  const amount = sumAmounts(lessons.filter(predicate).map(({ price }) => price));
  return new Big(formatAmount(amount.round(SHARE_SUM_SCALE), currency));
}

/** What the lessons from the date `from` on cost, less any that a pause waived. */
export function priceRemainingLessons(value: TuitionValue, from: string): Big {
  return priceLessons(value, ({ date, isWaived }) => date >= from && !isWaived);
}
