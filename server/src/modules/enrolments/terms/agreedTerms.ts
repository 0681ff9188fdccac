import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import {
  addCalendarMonths,
  countCalendarMonths,
  getLaterDate,
  getMonthStart,
  getNextDueDate,
} from '../../../values/dates.js';
import { calculatePercentage, formatAmount } from '../../../values/money.js';
import type { ClassRow } from '../../classes/index.js';

/** What the school and the family agreed. An enrolment's invoices and contract read nothing else. */
export interface AgreedTerms {
  billingMode: ClassRow['billingMode'];
  /** Before the discount, for the course or for one month. Null until a price is agreed. */
  price: string | null;
  /** Replaces `price` in the month of `firstDueDate`, when that month is prorated. */
  firstMonthPrice: string | null;
  discountPct: number | null;
  discountAmount: string;
  discountName: string | null;
  installmentCount: number;
  firstDueDate: string;
  /** Null follows the student's default payer. */
  payerId: string | null;
  enrolmentFee: string | null;
  /** The first day of the earliest month that is still to be billed. Null unless billed monthly. */
  nextBillingMonth: string | null;
}

export type ClassPricing = Pick<ClassRow, 'billingMode' | 'tuitionAmount' | 'installmentCount' | 'endDate'>;

/** The lessons that a price covers, and those of them from the student's first day on. */
export interface LessonShare {
  lessonCount: number;
  remainingLessonCount: number;
}

export interface TermsRequest extends Partial<
  Pick<AgreedTerms, 'discountPct' | 'discountName' | 'payerId' | 'enrolmentFee'>
> {
  startDate: string;
  defaultDueDay: number;
  /** Charges only this share of the price. */
  proration?: LessonShare;
}

type PaymentSchedule = Pick<
  AgreedTerms,
  'price' | 'firstMonthPrice' | 'installmentCount' | 'firstDueDate' | 'nextBillingMonth'
>;

export function proratePrice(price: string, share: LessonShare, currency: string): string {
  return formatAmount(new Big(price).times(share.remainingLessonCount).div(share.lessonCount), currency);
}

function scheduleCourse(
  { unit, today }: UnitContext,
  { tuitionAmount, installmentCount, endDate }: ClassPricing,
  { startDate, defaultDueDay, proration }: TermsRequest,
): PaymentSchedule {
  const earliestDueDate = getLaterDate(startDate, today);
  const schedule = {
    price: tuitionAmount,
    firstMonthPrice: null,
    installmentCount: installmentCount ?? 1,
    firstDueDate: getNextDueDate(earliestDueDate, defaultDueDay),
    nextBillingMonth: null,
  };
  if (!proration || tuitionAmount === null) return schedule;

  const dueDates = Array.from({ length: schedule.installmentCount }, (_, index) =>
    addCalendarMonths(schedule.firstDueDate, index),
  ).filter((dueDate) => dueDate <= endDate);
  return {
    ...schedule,
    price: proratePrice(tuitionAmount, proration, unit.currency),
    installmentCount: Math.max(dueDates.length, 1),
    firstDueDate: dueDates[0] ?? earliestDueDate,
  };
}

function scheduleMonths(
  { unit, today }: UnitContext,
  { tuitionAmount: price, endDate }: ClassPricing,
  { startDate, defaultDueDay, proration }: TermsRequest,
): PaymentSchedule {
  const earliestDueDate = getLaterDate(startDate, today);
  const firstMonth = getMonthStart(earliestDueDate);
  return {
    price,
    firstMonthPrice: proration && price !== null ? proratePrice(price, proration, unit.currency) : null,
    installmentCount: Math.max(countCalendarMonths(firstMonth, endDate), 1),
    firstDueDate: getLaterDate(getNextDueDate(firstMonth, defaultDueDay), earliestDueDate),
    nextBillingMonth: firstMonth,
  };
}

/** The terms of a new enrolment, from the class's current price. */
export function planTerms(context: UnitContext, pricing: ClassPricing, request: TermsRequest): AgreedTerms {
  const { billingMode } = pricing;
  const { currency } = context.unit;
  const { discountPct = null, discountName = null, payerId = null, enrolmentFee = null } = request;
  const schedule =
    billingMode === 'monthly'
      ? scheduleMonths(context, pricing, request)
      : scheduleCourse(context, pricing, request);
  const discount = calculatePercentage(schedule.price ?? '0', discountPct ?? 0, currency);
  const discountAmount = formatAmount(discount, currency);
  return { ...schedule, billingMode, discountPct, discountAmount, discountName, payerId, enrolmentFee };
}
