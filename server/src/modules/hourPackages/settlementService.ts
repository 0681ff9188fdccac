import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { getUnitDate, toInstant } from '../../values/dates.js';
import {
  assertExpectedAmount,
  capAmount,
  formatAmount,
  getGreaterAmount,
  sumAmounts,
} from '../../values/money.js';
import { cancelUpcomingLessons, closePrivateClass } from '../classes/index.js';
import { voidPrivateEnrolment } from '../enrolments/index.js';
import {
  cancelEnrolmentInvoices,
  findTuitionInstallments,
  reduceTuition,
  undoTuitionChange,
} from '../finance/index.js';
import { createNotifications, type NotificationEvent } from '../notifications/index.js';
import { raiseTasks, resolveTask } from '../tasks/index.js';
import { formatHours, recordPackageActivity } from './events.js';
import { findStudentPackages, updatePackageRows } from './queries.js';
import { getPackage, getUnvoidedPackage, toSummary, type PackageRecord } from './readService.js';
import { resolveRenewalTask } from './renewalService.js';
import { closeOpenRequests } from './requests/requestQueries.js';
import type { HourPackage, PackageEffect, PackageSummary } from './schemas.js';

function getSettlementTaskKey(packageId: string): string {
  return `settle_hours:${packageId}`;
}

/** Cancels the upcoming lessons and the open requests, and tells each family and teacher once. Returns the lesson count. */
async function releaseBookings(context: UnitContext, packages: PackageSummary[]): Promise<number> {
  const packageIds = packages.map(({ id }) => id);
  await closeOpenRequests(context, packageIds);
  const lessons = await cancelUpcomingLessons(context, packageIds);
  const events = packages.flatMap(({ id, studentId, studentName }): NotificationEvent[] => {
    const ownLessons = lessons.filter(({ classId }) => classId === id);
    const [startsAt] = ownLessons
      .map(({ date, start }) => toInstant(date, start, context.unit.timeZone))
      .sort((first, second) => first.getTime() - second.getTime());
    if (!startsAt) return [];
    return [
      {
        kind: 'private_lessons_cancelled',
        eventKey: `private_lessons_cancelled:${id}:${context.now.toISOString()}`,
        audience: { studentIds: [studentId], teacherIds: ownLessons.map(({ teacherId }) => teacherId) },
        parameters: { className: studentName, date: getUnitDate(startsAt, context.unit.timeZone) },
        record: { type: 'hour_package', id },
        startsAt,
      },
    ];
  });
  await createNotifications(context, events);
  return lessons.length;
}

/** The share of the minutes in what is charged, which a later discount has lowered and a late fee has not raised. */
async function priceSettlement(
  context: UnitContext,
  record: PackageRecord,
  settledMinutes: number,
): Promise<Big> {
  const installments = await findTuitionInstallments(context, record.enrolmentId);
  const settledAmount = sumAmounts(installments.map((installment) => installment.settledAmount));
  const chargedAmount = sumAmounts(installments.map((installment) => installment.chargedAmount));
  const share = capAmount(chargedAmount.plus(settledAmount), record.price)
    .times(settledMinutes)
    .div(record.minutes);
  return getGreaterAmount(
    new Big(formatAmount(share, context.unit.currency)).minus(settledAmount),
    new Big(0),
  );
}

/** Cancels the upcoming lessons, and takes the price of every free minute off the package's invoice. */
export async function settlePackage(
  context: UnitContext,
  id: string,
  expectedAmount?: string,
): Promise<PackageEffect> {
  const { currency } = context.unit;
  const cancelledLessonCount = await releaseBookings(context, [await getUnvoidedPackage(context, id)]);
  const record = await getUnvoidedPackage(context, id);
  const { enrolmentId, freeMinutes } = record;
  if (freeMinutes === 0) throw new ConflictError('no_hours_to_settle', `packageId ${id} has no free minutes`);

  const settledMinutes = record.settledMinutes + freeMinutes;
  const amount = await priceSettlement(context, record, settledMinutes);
  const { reducedAmount, creditAmount } = await reduceTuition(context, { enrolmentId, changeId: id, amount });
  assertExpectedAmount(reducedAmount, expectedAmount, currency);
  await updatePackageRows(context, [id], { settledMinutes });
  await resolveTask(context, getSettlementTaskKey(id));
  if (record.isRenewalRaised) await resolveRenewalTask(context, record.studentId);
  await recordPackageActivity(context, 'package_settled', record);

  const installments = await findTuitionInstallments(context, enrolmentId);
  return {
    currency,
    minutes: freeMinutes,
    cancelledLessonCount,
    reducedAmount: formatAmount(reducedAmount, currency),
    creditAmount: formatAmount(creditAmount, currency),
    unpaidAmount: formatAmount(sumAmounts(installments.map(({ unpaidAmount }) => unpaidAmount)), currency),
  };
}

/** Frees the settled minutes and charges them again. The lessons that the settlement cancelled stay cancelled. */
export async function undoSettlement(context: UnitContext, id: string): Promise<HourPackage> {
  const record = await getUnvoidedPackage(context, id);
  if (record.settledMinutes > 0) {
    await undoTuitionChange(context, id);
    await updatePackageRows(context, [id], { settledMinutes: 0 });
    await recordPackageActivity(context, 'package_settlement_undone', record);
  }
  return getPackage(context, id);
}

/** Undoes a sale of which nothing was used. The invoice is cancelled, and what was paid becomes credit. */
export async function voidPackage(context: UnitContext, id: string): Promise<PackageEffect> {
  const { currency } = context.unit;
  const cancelledLessonCount = await releaseBookings(context, [await getUnvoidedPackage(context, id)]);
  const record = await getUnvoidedPackage(context, id);
  const { enrolmentId, minutes, freeMinutes } = record;
  if (freeMinutes < minutes) {
    throw new ConflictError(
      'package_in_use',
      `packageId ${id} has only ${freeMinutes} of ${minutes} minutes free`,
    );
  }

  const installments = await findTuitionInstallments(context, enrolmentId);
  await cancelEnrolmentInvoices(context, enrolmentId);
  await voidPrivateEnrolment(context, enrolmentId, record.startDate);
  await closePrivateClass(context, id);
  await updatePackageRows(context, [id], { voidedAt: context.now, settledMinutes: minutes });
  await resolveTask(context, getSettlementTaskKey(id));
  if (record.isRenewalRaised) await resolveRenewalTask(context, record.studentId);
  await recordPackageActivity(context, 'package_voided', record);
  return {
    currency,
    minutes,
    cancelledLessonCount,
    reducedAmount: formatAmount(sumAmounts(installments.map(({ chargedAmount }) => chargedAmount)), currency),
    creditAmount: formatAmount(sumAmounts(installments.map(({ paidAmount }) => paidAmount)), currency),
    unpaidAmount: formatAmount('0', currency),
  };
}

/** For students who leave: cancels their upcoming lessons, and asks staff to settle the hours that are left. */
export async function releaseStudentPackages(context: UnitContext, studentIds: string[]): Promise<void> {
  const packages = (await findStudentPackages(context, studentIds))
    .map((row) => toSummary(context, row))
    .filter(({ remainingMinutes }) => remainingMinutes > 0);
  if (packages.length === 0) return;
  await releaseBookings(context, packages);
  const t = getTranslator(context.unit.language, 'hourPackages', 'settlementTask');
  await raiseTasks(
    context,
    packages.map(({ id, studentId, studentName, remainingMinutes }) => ({
      title: t('title', { studentName }),
      note: t('note', { duration: formatHours(context, remainingMinutes) }),
      studentId,
      permission: 'debts.reduce',
      deduplicationKey: getSettlementTaskKey(id),
    })),
  );
}
