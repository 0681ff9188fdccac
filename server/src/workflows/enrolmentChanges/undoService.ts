import Big from 'big.js';
import { assertPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { deleteUnenrolledMarks } from '../../modules/attendance/index.js';
import { withdrawContractRequests } from '../../modules/documents/index.js';
import {
  advanceWaitingLists,
  clearEnrolmentEnd,
  findEnrolmentPauses,
  getActiveEnrolment,
  getEnrolment,
  markEnrolmentVoided,
  recordEnrolmentActivity,
  type Enrolment,
} from '../../modules/enrolments/index.js';
import {
  cancelEnrolmentInvoices,
  moveTuitionInvoices,
  resolveInvoiceTask,
  sumStudentCharges,
  undoTuitionChange,
  undoTuitionRaise,
} from '../../modules/finance/index.js';
import { deleteUnenrolledScores } from '../../modules/grades/index.js';
import { formatAmount } from '../../values/money.js';
import { revertPauseBilling } from './pauseBillingService.js';
import { findTransferTarget, getEnrolmentRecord } from './queries.js';
import type { UndoEffect } from './schemas.js';
import { getTuitionValue, priceLessons } from './tuitionValue.js';
import { withdrawTransferNotification } from './transferNotifications.js';

type DeletedCounts = Pick<UndoEffect, 'deletedMarkCount' | 'deletedScoreCount'>;

async function removeFromClass(context: UnitContext, enrolment: Enrolment): Promise<DeletedCounts> {
  await markEnrolmentVoided(context, enrolment);
  await withdrawContractRequests(context, enrolment.studentId);
  return {
    deletedMarkCount: await deleteUnenrolledMarks(context, enrolment),
    deletedScoreCount: await deleteUnenrolledScores(context, enrolment),
  };
}

/** Takes back the enrolment's leaving or transfer, with everything that followed from it. */
export async function revertChange(context: UnitContext, enrolment: Enrolment): Promise<DeletedCounts> {
  const targetId = (await findTransferTarget(context, enrolment.id))?.id;
  const target = targetId ? await getEnrolment(context, targetId) : null;
  if (target) {
    await revertChange(context, target);
    for (const pause of await findEnrolmentPauses(context, target.id))
      await revertPauseBilling(context, pause);
    await moveTuitionInvoices(context, target.id, enrolment.id);
    await withdrawTransferNotification(context, target);
  }
  await undoTuitionChange(context, enrolment.id);
  await undoTuitionRaise(context, { enrolmentId: enrolment.id, changeId: enrolment.id });
  await clearEnrolmentEnd(context, enrolment);
  return target ? removeFromClass(context, target) : { deletedMarkCount: 0, deletedScoreCount: 0 };
}

/** Runs `operation`, passes on any seat that it frees, and measures what it did to the student's charges. */
async function applyUndo(
  context: UnitContext,
  studentId: string,
  operation: () => Promise<DeletedCounts>,
): Promise<UndoEffect> {
  const { currency } = context.unit;
  const previousAmount = await sumStudentCharges(context, studentId);
  const deletedCounts = await operation();
  await advanceWaitingLists(context);
  const chargeChange = new Big(await sumStudentCharges(context, studentId)).minus(previousAmount);
  return { ...deletedCounts, currency, chargeChange: formatAmount(chargeChange, currency) };
}

/** Undoes a leaving or a transfer that is still in the future. */
export async function undoScheduledChange(context: UnitContext, id: string): Promise<UndoEffect> {
  const enrolment = await getEnrolment(context, id);
  if (!enrolment.scheduledChange) {
    const message = `enrolment ${id} has status ${enrolment.status} and endDate ${enrolment.endDate}`;
    throw new ConflictError('no_scheduled_change', message);
  }
  await recordEnrolmentActivity(context, 'enrolment_change_undone', enrolment);
  return applyUndo(context, enrolment.studentId, () => revertChange(context, enrolment));
}

async function undoTransfer(context: UnitContext, sourceId: string): Promise<UndoEffect> {
  if ((await getEnrolment(context, sourceId)).scheduledChange) return undoScheduledChange(context, sourceId);
  throw new ConflictError('transfer_in_effect', `the transfer from enrolment ${sourceId} has taken effect`);
}

/** Undoes an enrolment made by mistake: its marks and scores are deleted, and what was paid becomes credit. */
export async function voidEnrolment(context: UnitContext, id: string): Promise<UndoEffect> {
  const enrolment = await getActiveEnrolment(context, id);
  const { transferredFromEnrolmentId } = await getEnrolmentRecord(context, id);
  if (transferredFromEnrolmentId) return undoTransfer(context, transferredFromEnrolmentId);

  const takenLessonsAmount = priceLessons(
    await getTuitionValue(context, id),
    ({ date }) => date <= context.today,
  );
  if (takenLessonsAmount.gt(0)) assertPermission(context.actor, 'debts.reduce');
  await recordEnrolmentActivity(context, 'enrolment_voided', enrolment);
  return applyUndo(context, enrolment.studentId, async () => {
    if (enrolment.scheduledChange) await revertChange(context, enrolment);
    await cancelEnrolmentInvoices(context, id);
    await resolveInvoiceTask(context, id);
    return removeFromClass(context, enrolment);
  });
}
