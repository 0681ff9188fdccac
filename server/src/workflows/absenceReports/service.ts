import type { UnitContext } from '../../context.js';
import {
  reportAbsence,
  withdrawAbsenceReport,
  type AbsenceKey,
  type AbsenceReason,
} from '../../modules/absences/index.js';
import { requestCancellation, withdrawCancellation } from '../../modules/hourPackages/index.js';

/** For a private lesson, the report is also a request to cancel it. Returns false when `reportAbsence` does. */
export async function submitAbsenceReport(
  context: UnitContext,
  key: AbsenceKey,
  reason: AbsenceReason | null,
): Promise<boolean> {
  if (!(await reportAbsence(context, key, reason))) return false;
  await requestCancellation(context, key.lessonId);
  return true;
}

/** Reverses `submitAbsenceReport`, and returns false in the same cases. */
export async function cancelAbsenceReport(context: UnitContext, key: AbsenceKey): Promise<boolean> {
  if (!(await withdrawAbsenceReport(context, key))) return false;
  await withdrawCancellation(context, key.lessonId);
  return true;
}
