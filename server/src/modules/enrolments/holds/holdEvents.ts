import type { UnitContext } from '../../../context.js';
import { publishScheduleChanges } from '../../classes/index.js';
import { createNotifications, withdrawNotifications } from '../../notifications/index.js';
import { publishStudentChanges } from '../resultService.js';
import type { HoldReference } from './claimQueries.js';
import { findHoldFacts } from './queueQueries.js';

function getEventKey({ id }: Pick<HoldReference, 'id'>): string {
  return `seat_hold:${id}`;
}

export async function publishHoldChanges(context: UnitContext, holds: HoldReference[]): Promise<void> {
  await publishScheduleChanges(
    context,
    holds.map(({ classId }) => classId),
  );
  await publishStudentChanges(context, holds);
}

/** Tells each family that a seat is held, and until when. It replaces an earlier notification of the same hold. */
export async function announceHolds(context: UnitContext, holds: HoldReference[]): Promise<void> {
  if (holds.length === 0) return;
  const facts = await findHoldFacts(
    context,
    holds.map(({ id }) => id),
  );
  await withdrawNotifications(context, holds.map(getEventKey));
  await createNotifications(
    context,
    facts.map(({ id, kind, studentId, ...parameters }) => ({
      kind: kind === 'renewal' ? 'renewal_offered' : 'seat_held',
      eventKey: getEventKey({ id }),
      audience: { studentIds: [studentId] },
      parameters,
      record: { type: 'seat_hold', id },
    })),
  );
  await publishHoldChanges(context, holds);
}

/** Removes the notifications of holds that have ended, so that no unsent copy offers the seat. */
export async function retractHolds(context: UnitContext, holds: HoldReference[]): Promise<void> {
  if (holds.length === 0) return;
  await withdrawNotifications(context, holds.map(getEventKey));
  await publishHoldChanges(context, holds);
}

/** Like `retractHolds`, for a seat that staff took back. Whoever has seen the offer is told. */
export async function revokeHolds(context: UnitContext, holds: HoldReference[]): Promise<void> {
  if (holds.length === 0) return;
  const facts = await findHoldFacts(
    context,
    holds.map(({ id }) => id),
  );
  for (const { id, className } of facts) {
    const audience = await withdrawNotifications(context, [getEventKey({ id })]);
    await createNotifications(context, [
      {
        kind: 'seat_withdrawn',
        eventKey: getEventKey({ id }),
        audience,
        parameters: { className },
        record: { type: 'seat_hold', id },
      },
    ]);
  }
  await publishHoldChanges(context, holds);
}
