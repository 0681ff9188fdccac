import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { runInTransaction, type UnitContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { Activity } from '../../modules/activity/index.js';
import { getClassRow, publishScheduleChanges } from '../../modules/classes/index.js';
import {
  deletePauseRow,
  findBilledLessons,
  findPause,
  getActiveEnrolment,
  getEnrolment,
  recordEnrolmentActivity,
  upsertPause,
  type Enrolment,
  type Pause,
  type PauseRow,
} from '../../modules/enrolments/index.js';
import { assertCanLowerDebt, findTuitionInstallments } from '../../modules/finance/index.js';
import { reactivatePausedStudent } from '../../modules/people/index.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import {
  applyPauseBilling,
  isInPause,
  revertPauseBilling,
  runWithResettlement,
  type BillingEffect,
  type PauseTerms,
} from '../enrolmentChanges/index.js';
import { invoiceAgreedCourse } from '../invoicing/index.js';
import { assertNoOverlap, assertPauseDates, isCoveredBy } from './rules.js';
import type { PauseInput, PausePreview, PreviewPauseInput } from './schemas.js';
import { replaceTargetPause, shortenSourcePauses } from './transferredPauseService.js';

interface SavedPause extends PauseRow {
  /** True for a transfer's copy, whose `billing` is that of its source pause. */
  inheritsBilling: boolean;
}

async function getPause(context: UnitContext, id: string): Promise<SavedPause> {
  const pause = await findPause(context, id);
  if (!pause) throw new NotFoundError('pause', id);
  const { pauses } = await getEnrolment(context, pause.enrolmentId);
  const billing = pauses.find((other) => other.id === id)?.billing ?? pause.billing;
  return { ...pause, billing, inheritsBilling: billing !== pause.billing };
}

function toPauseTerms(
  enrolmentId: string,
  { startDate, endDate = null, billing }: PauseInput,
  id: string = randomUUID(),
): PauseTerms {
  return { id, enrolmentId, startDate, endDate, billing };
}

async function sumLateFees(context: UnitContext, enrolmentId: string): Promise<Big> {
  return sumAmounts((await findTuitionInstallments(context, enrolmentId)).map(({ lateFee }) => lateFee));
}

async function recordPauseActivity(
  context: UnitContext,
  type: Activity['type'],
  enrolment: Enrolment,
  { startDate }: PauseTerms,
): Promise<void> {
  await publishScheduleChanges(context, [enrolment.classId]);
  await recordEnrolmentActivity(context, type, enrolment, { date: startDate });
}

/** Stores `pause`, in place of `previous` and its effect on billing when there is one. */
async function savePause(
  context: UnitContext,
  pause: PauseTerms,
  previous?: SavedPause,
): Promise<BillingEffect> {
  const enrolment = await getActiveEnrolment(context, pause.enrolmentId);
  assertPauseDates(pause, enrolment.endDate ?? (await getClassRow(context, enrolment.classId)).endDate);
  assertNoOverlap(pause, enrolment);
  const isCovered = previous !== undefined && isCoveredBy(pause, previous);
  if (pause.billing === 'waive' && !isCovered) assertCanLowerDebt(context, 'waiving a pause');
  const inheritsBilling = isCovered && previous.inheritsBilling;
  const storedPause: PauseTerms = inheritsBilling ? { ...pause, billing: 'keep' } : pause;

  const previousLateFee = await sumLateFees(context, enrolment.id);
  const effect = await runWithResettlement(context, enrolment.id, async () => {
    if (previous) {
      await revertPauseBilling(context, previous);
      await shortenSourcePauses(context, previous, inheritsBilling ? storedPause : null);
    }
    const billingEffect = await applyPauseBilling(context, storedPause);
    await upsertPause(context, {
      ...storedPause,
      postponedInstallmentIds: billingEffect.postponedInstallmentIds,
    });
    await replaceTargetPause(context, enrolment.id, previous ?? null, storedPause);
    return billingEffect;
  });
  if ((await sumLateFees(context, enrolment.id)).lt(previousLateFee)) {
    assertCanLowerDebt(context, 'postponing an installment that has a late fee');
  }

  if (previous?.endDate === null && pause.endDate)
    await reactivatePausedStudent(context, enrolment.studentId);
  await recordPauseActivity(context, previous ? 'pause_changed' : 'pause_created', enrolment, pause);
  return effect;
}

export async function createPause(
  context: UnitContext,
  enrolmentId: string,
  input: PauseInput,
): Promise<Pause> {
  const pause = toPauseTerms(enrolmentId, input);
  await savePause(context, pause);
  return pause;
}

export async function updatePause(
  context: UnitContext,
  id: string,
  input: Partial<PauseInput>,
): Promise<Pause> {
  const previous = await getPause(context, id);
  const pause = toPauseTerms(previous.enrolmentId, { ...previous, ...input }, id);
  await savePause(context, pause, previous);
  return pause;
}

/** Puts the lessons back on the rosters, with any marks that they had, and the billing as it was. */
export async function undoPause(context: UnitContext, id: string): Promise<void> {
  const pause = await getPause(context, id);
  const enrolment = await getActiveEnrolment(context, pause.enrolmentId);
  await runWithResettlement(context, enrolment.id, async () => {
    await revertPauseBilling(context, pause);
    await shortenSourcePauses(context, pause, null);
    await deletePauseRow(context, id);
    await replaceTargetPause(context, enrolment.id, pause, null);
  });
  if (pause.endDate === null) await reactivatePausedStudent(context, enrolment.studentId);
  await recordPauseActivity(context, 'pause_undone', enrolment, pause);
}

async function measurePause(
  context: UnitContext,
  enrolmentId: string,
  { pauseId, ...input }: PreviewPauseInput,
): Promise<PausePreview> {
  const isInvoicePending = await invoiceAgreedCourse(context, enrolmentId);
  const previous = pauseId ? await getPause(context, pauseId) : undefined;
  if (previous && previous.enrolmentId !== enrolmentId) throw new NotFoundError('pause', previous.id);
  const pause = toPauseTerms(enrolmentId, input, pauseId);
  const effect = await savePause(context, pause, previous);

  const { currency } = context.unit;
  const lessonDates = (await findBilledLessons(context, enrolmentId)).map(({ date }) => date).sort();
  const installments = await findTuitionInstallments(context, enrolmentId);
  const dueDates = installments
    .filter(({ unpaidAmount }) => Number(unpaidAmount) > 0)
    .map(({ dueDate }) => dueDate);
  return {
    currency,
    lessonCount: lessonDates.length,
    pausedLessonCount: lessonDates.filter((date) => isInPause(date, pause)).length,
    returnDate: lessonDates.find((date) => date > pause.startDate && !isInPause(date, pause)) ?? null,
    isInvoicePending,
    waivedAmount: formatAmount(effect.reducedAmount, currency),
    creditAmount: formatAmount(isInvoicePending ? new Big(0) : effect.creditAmount, currency),
    postponedInstallmentCount: effect.postponedInstallmentIds.length,
    nextDueDate: dueDates.sort().find((date) => date >= pause.startDate) ?? null,
    unpaidAmount: formatAmount(sumAmounts(installments.map(({ unpaidAmount }) => unpaidAmount)), currency),
  };
}

/** Saves the pause, after the course's invoice when it has none, and rolls both back. */
export function previewPause(
  context: UnitContext,
  enrolmentId: string,
  input: PreviewPauseInput,
): Promise<PausePreview> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => measurePause(transaction, enrolmentId, input)),
  );
}
