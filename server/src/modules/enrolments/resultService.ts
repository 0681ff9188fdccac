import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import { updateFinishedEnrolments, updateReactivatedEnrolments, type EnrolmentOutcome } from './queries.js';

export function publishStudentChanges(context: UnitContext, rows: { studentId: string }[]): Promise<void> {
  return publishEvents(
    context,
    rows.map(({ studentId }) => ({ type: 'student', unitId: context.unit.id, studentId })),
  );
}

/** Stores each outcome and finishes its enrolment. */
export async function finishEnrolments(
  context: UnitContext,
  outcomes: EnrolmentOutcome[],
  endDate: string,
): Promise<void> {
  await publishStudentChanges(context, await updateFinishedEnrolments(context, outcomes, endDate));
}

/** Undoes `finishEnrolments` for the class and returns the enrolment ids. */
export async function reactivateEnrolments(context: UnitContext, classId: string): Promise<string[]> {
  const enrolments = await updateReactivatedEnrolments(context, classId);
  await publishStudentChanges(context, enrolments);
  return enrolments.map((enrolment) => enrolment.id);
}
