import Big from 'big.js';
import { assertPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { getClassRow, haveSameCourse, type ClassRow } from '../../modules/classes/index.js';
import {
  isDefaultContractUnaccepted,
  queueDefaultContracts,
  withdrawContractRequests,
} from '../../modules/documents/index.js';
import {
  advanceWaitingLists,
  endEnrolment,
  enrolStudent,
  getActiveEnrolment,
  getEnrolment,
  getTransferTerms,
  linkTransferTarget,
  proratePrice,
  recordEnrolmentActivity,
  resolveStartDate,
  type AgreedTerms,
  type Enrolment,
} from '../../modules/enrolments/index.js';
import {
  findTuitionInstallments,
  moveTuitionInvoices,
  raiseTuition,
  reduceTuition,
} from '../../modules/finance/index.js';
import { addCalendarDays } from '../../values/dates.js';
import { calculatePercentage, formatAmount } from '../../values/money.js';
import {
  countClassLessons,
  countUnwaivedLessons,
  findTransferTarget,
  getEnrolmentRecord,
  type EnrolmentRecord,
} from './queries.js';
import type { TransferInput, TransferPreview } from './schemas.js';
import { notifyTransfer } from './transferNotifications.js';
import { getTuitionValue, priceRemainingLessons } from './tuitionValue.js';
import { revertChange } from './undoService.js';

/** The new class's price at the student's discount, less the agreed price, for a month or for the remaining lessons. */
async function calculatePriceDifference(
  context: UnitContext,
  source: EnrolmentRecord,
  { id: classId, tuitionAmount, billingMode }: ClassRow,
  startDate: string,
): Promise<Big | null> {
  if (tuitionAmount === null || source.price === null || billingMode !== source.billingMode) return null;
  const { currency } = context.unit;
  const price = new Big(tuitionAmount).minus(
    calculatePercentage(tuitionAmount, source.discountPct ?? 0, currency),
  );
  if (billingMode === 'monthly') return price.minus(source.price).plus(source.discountAmount);
  const share = await countClassLessons(context, classId, startDate);
  if (share.lessonCount === 0) return null;
  const value = await getTuitionValue(context, source.id);
  const remainingLessonCount = await countUnwaivedLessons(context, source.id, classId, startDate);
  const remainingPrice = proratePrice(price.toFixed(), { ...share, remainingLessonCount }, currency);
  return new Big(remainingPrice).minus(priceRemainingLessons(value, startDate));
}

/** Its changeId is the source's id. Tuition that is not invoiced yet takes the difference from the terms later. */
async function invoicePriceDifference(
  context: UnitContext,
  sourceId: string,
  target: Enrolment,
  amount: Big,
): Promise<void> {
  const change = { enrolmentId: target.id, changeId: sourceId };
  if (amount.lt(0)) await reduceTuition(context, { ...change, amount: amount.neg() });
  if (amount.gt(0) && (await findTuitionInstallments(context, target.id)).length > 0) {
    const t = getTranslator(context.unit.language, 'finance');
    const description = t('invoiceItems.priceDifference', { className: target.className });
    await raiseTuition(context, { ...change, studentId: target.studentId, amount, description });
  }
}

/** An earlier date would put the student in the first class and the last one at once. */
function assertAfterPreviousTransfer(source: EnrolmentRecord, startDate: string): void {
  if (!source.transferredFromEnrolmentId || startDate >= source.startDate) return;
  const message = `startDate ${startDate} is before the previous transfer's startDate ${source.startDate}`;
  throw new InvalidFieldError('startDate', 'before_previous_transfer', message);
}

function replaceMonthlyPrice(terms: AgreedTerms, price: string | null, currency: string): AgreedTerms {
  const discount = calculatePercentage(price ?? '0', terms.discountPct ?? 0, currency);
  return { ...terms, price, discountAmount: formatAmount(discount, currency) };
}

/** Ends the enrolment the day before `startDate`, and moves its terms and tuition invoices to a new one. */
export async function transferEnrolment(
  context: UnitContext,
  id: string,
  input: TransferInput,
): Promise<TransferPreview & { target: Enrolment }> {
  const { currency } = context.unit;
  const enrolment = await getActiveEnrolment(context, id);
  const replacedTarget = enrolment.scheduledChange && (await findTransferTarget(context, id));
  if (enrolment.scheduledChange) await revertChange(context, enrolment);
  const source = await getEnrolmentRecord(context, id);
  const targetClass = await getClassRow(context, input.classId);
  const startDate = resolveStartDate(context, targetClass, input.startDate);
  assertAfterPreviousTransfer(source, startDate);
  const isMonthly = source.billingMode === 'monthly';
  const isSameCourse = await haveSameCourse(context, enrolment.classId, targetClass.id);

  const priceDifference = await calculatePriceDifference(context, source, targetClass, startDate);
  const appliedDifference = (input.appliesPriceDifference && priceDifference) || new Big(0);
  if (appliedDifference.lt(0)) assertPermission(context.actor, 'debts.reduce');
  const courseDifference = isMonthly ? new Big(0) : appliedDifference;
  let terms = await getTransferTerms(context, source, startDate);
  if (isMonthly && !appliedDifference.eq(0))
    terms = replaceMonthlyPrice(terms, targetClass.tuitionAmount, currency);

  const needsContract = await isDefaultContractUnaccepted(context, enrolment);
  const target = await enrolStudent(context, {
    classId: targetClass.id,
    studentId: enrolment.studentId,
    startDate,
    terms,
    // A new date for a scheduled transfer keeps the seat that the student already had.
    overridesWaitingList: replacedTarget?.classId === targetClass.id,
  });
  await linkTransferTarget(context, target.id, {
    transferredFromEnrolmentId: id,
    priceDifference: formatAmount(courseDifference.plus(source.priceDifference), currency),
    carriedClassIds:
      (input.combinesResults ?? isSameCourse) ? [...source.carriedClassIds, source.classId] : [],
  });
  await endEnrolment(context, enrolment, {
    status: startDate > context.today ? 'active' : 'cancelled',
    endDate: addCalendarDays(startDate, -1),
    transferredToClassId: targetClass.id,
  });
  await moveTuitionInvoices(context, id, target.id);
  await invoicePriceDifference(context, id, target, courseDifference);
  await withdrawContractRequests(context, enrolment.studentId);
  if (needsContract) await queueDefaultContracts(context, [target.id]);
  await recordEnrolmentActivity(context, 'enrolment_transferred', target, {
    previousClassName: enrolment.className,
  });
  await notifyTransfer(context, enrolment, target);
  await advanceWaitingLists(context);
  return {
    currency,
    startDate,
    isSameCourse,
    isMonthly,
    remainingLessonCount: (await countClassLessons(context, targetClass.id, startDate)).remainingLessonCount,
    priceDifference: priceDifference && formatAmount(priceDifference, currency),
    target: await getEnrolment(context, target.id),
  };
}
