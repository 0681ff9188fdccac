import { addHours } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import { announceHolds, retractHolds, revokeHolds } from './holdEvents.js';
import { endStaleHolds, holdVacantSeats, withdrawClassHolds } from './queueQueries.js';

const HOLD_HOURS = 48;

/**
 * Ends the unit's stale holds, and holds each free seat for the first student in line. Call it last in an operation
 * that can free a seat: halfway through, it would give away a seat that the operation still needs.
 */
export async function advanceWaitingLists(context: UnitContext): Promise<void> {
  await retractHolds(context, await endStaleHolds(context));
  await announceHolds(context, await holdVacantSeats(context, addHours(context.now, HOLD_HOURS)));
}

/** Ends the waiting list and the offers of a class that is being closed or deleted, and tells the families. */
export async function revokeClassHolds(context: UnitContext, classId: string): Promise<void> {
  await revokeHolds(context, await withdrawClassHolds(context, classId));
}
