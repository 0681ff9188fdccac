import { createAllUnitContexts } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { publishScheduleChanges } from '../classes/index.js';
import { cancelCurrentEnrolments, cancelElapsedEnrolments } from './departureQueries.js';
import { retractHolds } from './holds/holdEvents.js';
import { withdrawStudentHolds } from './holds/queueQueries.js';
import { advanceWaitingLists } from './holds/queueService.js';
import { publishStudentChanges } from './resultService.js';

async function publishFreedSeats(
  context: UnitContext,
  seats: { classId: string; studentId: string }[],
): Promise<void> {
  if (seats.length === 0) return;
  await publishScheduleChanges(context, [...new Set(seats.map(({ classId }) => classId))]);
  await publishStudentChanges(context, seats);
}

/** Frees the seats and holds of any number of students today, in a fixed number of statements with no settlement or activity. */
export async function cancelEnrolmentsInBulk(context: UnitContext, studentIds: string[]): Promise<void> {
  await publishFreedSeats(context, await cancelCurrentEnrolments(context, studentIds));
  await retractHolds(context, await withdrawStudentHolds(context, studentIds));
  await advanceWaitingLists(context);
}

/** Frees the unit's seats whose scheduled last day has passed. */
export async function freeElapsedSeats(context: UnitContext): Promise<void> {
  await publishFreedSeats(context, await cancelElapsedEnrolments(context));
}

async function passOnElapsedSeats(context: UnitContext): Promise<void> {
  await freeElapsedSeats(context);
  await advanceWaitingLists(context);
}

/** Also ends expired holds, and offers the freed seats to the waiting lists. */
export async function freeAllElapsedSeats(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await runInTransaction(unitContext, passOnElapsedSeats).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'passOnElapsedSeats failed');
    });
  }
}
