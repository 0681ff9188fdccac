import { assertPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { withdrawContractRequests } from '../../modules/documents/index.js';
import {
  advanceWaitingLists,
  cancelEnrolmentsInBulk,
  endEnrolment,
  findActiveStudentEnrolments,
  getActiveEnrolment,
  getEnrolment,
  recordEnrolmentActivity,
  type Enrolment,
} from '../../modules/enrolments/index.js';
import { getPerson } from '../../modules/people/index.js';
import { assertExpectedAmount } from '../../values/money.js';
import type { DeparturePreview, LeavingInput, Settlement } from './schemas.js';
import { settleEnrolment } from './settlementService.js';
import { revertChange } from './undoService.js';

/** Replaces a leaving or a transfer that is still in the future. */
async function applyLeaving(
  context: UnitContext,
  enrolment: Enrolment,
  input: LeavingInput,
): Promise<Settlement> {
  const { endDate = context.today, settlementMode = 'prorated', issuesInvoice, leavingReason } = input;
  if (enrolment.scheduledChange) await revertChange(context, enrolment);
  const settlement = await settleEnrolment(context, enrolment, { endDate, settlementMode, issuesInvoice });
  await endEnrolment(context, enrolment, {
    status: endDate > context.today ? 'active' : 'cancelled',
    endDate,
    settlementMode,
    leavingReason,
    cancellationReason: input.reason,
  });
  await withdrawContractRequests(context, enrolment.studentId);
  const activityType = endDate > context.today ? 'enrolment_leaving_scheduled' : 'enrolment_cancelled';
  await recordEnrolmentActivity(context, activityType, enrolment, { date: endDate });
  return settlement;
}

/** Ends the enrolment on `endDate`, and settles its tuition now. */
export async function leaveClass(context: UnitContext, id: string, input: LeavingInput): Promise<Settlement> {
  const enrolment = await getActiveEnrolment(context, id);
  const isBackdated = input.endDate !== undefined && input.endDate < context.today;
  if (isBackdated || input.settlementMode === 'due_to_date') assertPermission(context.actor, 'debts.reduce');
  const settlement = await applyLeaving(context, enrolment, input);
  await advanceWaitingLists(context);
  return settlement;
}

export async function cancelEnrolment(
  context: UnitContext,
  id: string,
  input: LeavingInput,
): Promise<Enrolment> {
  const { unpaidAmount, currency } = await leaveClass(context, id, input);
  assertExpectedAmount(unpaidAmount, input.expectedAmount, currency);
  return getEnrolment(context, id);
}

/** Reverting a transfer also voids any later one, so the enrolments are read again after each. */
async function revertScheduledTransfers(context: UnitContext, studentId: string): Promise<void> {
  const enrolments = await findActiveStudentEnrolments(context, studentId);
  const source = enrolments.find(({ scheduledChange }) => scheduledChange === 'transfer');
  if (!source) return;
  await revertChange(context, source);
  await revertScheduledTransfers(context, studentId);
}

/**
 * Ends each of the student's enrolments today. A scheduled leaving keeps its reason and its mode. An enrolment in
 * a class that has ended stays, so that closing gives it a result.
 */
export async function leaveAllClasses(
  context: UnitContext,
  studentId: string,
  defaultLeavingReason: Enrolment['leavingReason'] = null,
): Promise<DeparturePreview> {
  await getPerson(context, studentId, 'student');
  await revertScheduledTransfers(context, studentId);
  const settlements: Settlement[] = [];
  for (const enrolment of await findActiveStudentEnrolments(context, studentId)) {
    if (enrolment.hasClassEnded) continue;
    const { settlementMode, leavingReason, cancellationReason: reason } = enrolment;
    const input = {
      settlementMode: settlementMode ?? undefined,
      leavingReason: leavingReason ?? defaultLeavingReason,
      reason,
    };
    settlements.push(await applyLeaving(context, enrolment, input));
  }
  await cancelEnrolmentsInBulk(context, [studentId]);
  return { settlements };
}
