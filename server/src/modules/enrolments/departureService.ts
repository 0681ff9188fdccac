import type { UnitContext } from '../../context.js';
import { publishScheduleChanges } from '../classes/index.js';
import { cancelCurrentEnrolments } from './departureQueries.js';
import { publishStudentChanges } from './resultService.js';

/** Frees the seats of any number of students today, in a fixed number of statements with no activity. */
export async function cancelEnrolmentsInBulk(context: UnitContext, studentIds: string[]): Promise<void> {
  const enrolments = await cancelCurrentEnrolments(context, studentIds);
  await publishScheduleChanges(context, [...new Set(enrolments.map(({ classId }) => classId))]);
  await publishStudentChanges(context, enrolments);
}
