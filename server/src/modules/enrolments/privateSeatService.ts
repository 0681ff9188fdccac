import type { UnitContext } from '../../context.js';
import { addCalendarDays } from '../../values/dates.js';
import { reactivateDepartedStudents } from '../people/index.js';
import { insertEnrolments, updateEnrolmentRow } from './queries.js';
import type { AgreedTerms } from './terms/agreedTerms.js';

// The enrolment in a private class stays active until its hour package is voided. No pause or departure changes it.

/** Returns the enrolment's id. */
export async function enrolPrivateStudent(
  context: UnitContext,
  { classId, studentId, terms }: { classId: string; studentId: string; terms: AgreedTerms },
): Promise<string> {
  await reactivateDepartedStudents(context, [studentId]);
  const [seat] = await insertEnrolments(context, [
    { ...terms, classId, studentId, startDate: context.today },
  ]);
  if (!seat) throw new Error(`no enrolment was inserted for studentId ${studentId}`);
  return seat.id;
}

/** An end before `startDate` takes the student off every roster. */
export function voidPrivateEnrolment(context: UnitContext, id: string, startDate: string): Promise<void> {
  const endDate = addCalendarDays(startDate, -1);
  return updateEnrolmentRow(context, id, { status: 'cancelled', endDate, voidedAt: context.now });
}
