import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { getEnrolment, type Enrolment } from '../../modules/enrolments/index.js';
import {
  findTuitionInstallments,
  raiseTuition,
  reduceTuition,
  undoTuitionChange,
  waiveEnrolmentFee,
} from '../../modules/finance/index.js';
import { getUnitSettings } from '../../modules/units/index.js';
import { addCalendarDays, getLaterDate } from '../../values/dates.js';
import { calculatePercentage, formatAmount, getGreaterAmount, sumAmounts } from '../../values/money.js';
import { findTransferChain, findTransferTarget } from './queries.js';
import type { Settlement } from './schemas.js';
import { getTuitionValue, priceLessons, type TuitionValue } from './tuitionValue.js';

type SettlementRequest = Pick<Settlement, 'endDate' | 'settlementMode'> & { issuesInvoice?: boolean };

interface Charge extends Pick<Settlement, 'lessonCount' | 'takenLessonCount'> {
  takenLessonsAmount: Big;
  cancellationFee: Big;
  amount: Big;
  invoicedAmount: Big;
}

function calculateCharge(
  value: TuitionValue,
  { endDate, settlementMode }: SettlementRequest,
  cancellationFeePct: number,
): Charge {
  const lessons = value.lessons.filter(({ isWaived }) => !isWaived);
  const takenLessonCount = lessons.filter(({ date }) => date <= endDate).length;
  const takenLessonsAmount = priceLessons(value, ({ date, isWaived }) => date <= endDate && !isWaived);
  const allLessonsAmount = priceLessons(value, ({ isWaived }) => !isWaived);
  const feePct = settlementMode === 'prorated' && takenLessonCount > 0 ? cancellationFeePct : 0;
  const cancellationFee = calculatePercentage(
    allLessonsAmount.minus(takenLessonsAmount),
    feePct,
    value.currency,
  );
  const invoicedAmount = sumAmounts(value.installments.map(({ chargedAmount }) => chargedAmount));
  const dueInstallments = value.installments.filter(({ dueDate }) => dueDate <= endDate);
  const amount = {
    prorated: takenLessonsAmount.plus(cancellationFee),
    due_to_date: sumAmounts(dueInstallments.map(({ chargedAmount }) => chargedAmount)),
    full_amount: getGreaterAmount(allLessonsAmount, invoicedAmount),
  }[settlementMode];
  return {
    lessonCount: lessons.length,
    takenLessonCount,
    takenLessonsAmount,
    cancellationFee,
    amount,
    invoicedAmount,
  };
}

/** The fee stays on the first enrolment of a chain of transfers. */
async function waiveFirstEnrolmentFee(
  context: UnitContext,
  enrolmentId: string,
): ReturnType<typeof waiveEnrolmentFee> {
  const [firstEnrolment] = await findTransferChain(context, enrolmentId);
  return waiveEnrolmentFee(context, {
    enrolmentId: firstEnrolment?.id ?? enrolmentId,
    changeId: enrolmentId,
  });
}

/** Lowers the enrolment's invoices to the charge. Its changeId is the enrolment's id. */
export async function settleEnrolment(
  context: UnitContext,
  { id: enrolmentId, studentId, className, startDate, transferredFromClassName }: Enrolment,
  request: SettlementRequest,
): Promise<Settlement> {
  const { endDate, settlementMode } = request;
  const { currency } = context.unit;
  const cancellationFeePct = Number((await getUnitSettings(context)).cancellationFeePct);
  const value = await getTuitionValue(context, enrolmentId);
  // The class before a transfer is charged up to the transfer, since this leaving does not shorten it.
  const chargedThrough = transferredFromClassName
    ? getLaterDate(endDate, addCalendarDays(startDate, -1))
    : endDate;
  const charge = calculateCharge(value, { endDate: chargedThrough, settlementMode }, cancellationFeePct);
  const uninvoicedAmount = getGreaterAmount(charge.amount.minus(charge.invoicedAmount), new Big(0));

  const change = { enrolmentId, changeId: enrolmentId };
  const reductions = [
    await reduceTuition(context, { ...change, amount: charge.invoicedAmount.minus(charge.amount) }),
  ];
  if (settlementMode === 'prorated' && charge.takenLessonCount === 0) {
    reductions.push(await waiveFirstEnrolmentFee(context, enrolmentId));
  }
  const issuesInvoice = request.issuesInvoice === true && uninvoicedAmount.gt(0);
  if (issuesInvoice) {
    await raiseTuition(context, { ...change, studentId, amount: uninvoicedAmount, description: className });
  }

  const installments = await findTuitionInstallments(context, enrolmentId);
  const formatSum = (amounts: (Big | string)[]): string => formatAmount(sumAmounts(amounts), currency);
  return {
    enrolmentId,
    className,
    currency,
    endDate,
    seatFreeOn: endDate > context.today ? addCalendarDays(endDate, 1) : context.today,
    settlementMode,
    cancellationFeePct,
    lessonCount: charge.lessonCount,
    takenLessonCount: charge.takenLessonCount,
    takenLessonsAmount: formatAmount(charge.takenLessonsAmount, currency),
    cancellationFee: formatAmount(charge.cancellationFee, currency),
    chargeAmount: formatAmount(charge.amount, currency),
    uninvoicedAmount: formatAmount(uninvoicedAmount, currency),
    issuesInvoice,
    paidAmount: formatSum(value.installments.map(({ paidAmount }) => paidAmount)),
    reducedAmount: formatSum(reductions.map(({ reducedAmount }) => reducedAmount)),
    creditAmount: formatSum(reductions.map(({ creditAmount }) => creditAmount)),
    unpaidAmount: formatSum(installments.map(({ unpaidAmount }) => unpaidAmount)),
    lateFee: formatSum(installments.map(({ lateFee }) => lateFee)),
  };
}

/** Runs an `operation` that changes what the lessons cost, and then settles a scheduled leaving again. */
export async function runWithResettlement<TResult>(
  context: UnitContext,
  enrolmentId: string,
  operation: () => Promise<TResult>,
): Promise<TResult> {
  const target = await findTransferTarget(context, enrolmentId);
  if (target) return runWithResettlement(context, target.id, operation);
  const enrolment = await getEnrolment(context, enrolmentId);
  const { endDate, settlementMode } = enrolment;
  if (!endDate || !settlementMode) return operation();
  await undoTuitionChange(context, enrolmentId);
  const result = await operation();
  await settleEnrolment(context, enrolment, { endDate, settlementMode });
  return result;
}
