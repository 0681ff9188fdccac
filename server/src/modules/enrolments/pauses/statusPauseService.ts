import type { UnitContext } from '../../../context.js';
import { publishScheduleChanges } from '../../classes/index.js';
import { publishStudentChanges } from '../resultService.js';
import { endStatusPauses, insertStatusPauses } from './pauseQueries.js';

async function publishChanges(
  context: UnitContext,
  enrolments: { classId: string; studentId: string }[],
): Promise<void> {
  await publishScheduleChanges(context, [...new Set(enrolments.map(({ classId }) => classId))]);
  await publishStudentChanges(context, enrolments);
}

/** The status `paused` is an open pause of every class that keeps billing. Other students are left as they are. */
export async function applyPausedStatus(context: UnitContext, studentIds: string[]): Promise<void> {
  await publishChanges(context, await insertStatusPauses(context, studentIds));
}

/** For students whose status went from `paused` to `active`: they are on today's rosters again. */
export async function resumeStudents(context: UnitContext, studentIds: string[]): Promise<void> {
  await publishChanges(context, await endStatusPauses(context, studentIds));
}
