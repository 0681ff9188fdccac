import type { UnitContext } from '../../../context.js';
import { groupBy } from '../../../values/groupBy.js';
import { getClassRow, publishScheduleChanges } from '../../classes/index.js';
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

/** Like `retractHolds`, for seats that staff took back. Whoever has seen an offer is told, once per class. */
export async function revokeHolds(context: UnitContext, holds: HoldReference[]): Promise<void> {
  for (const [classId, classHolds] of groupBy(holds, (hold) => hold.classId)) {
    const { name: className } = await getClassRow(context, classId);
    await createNotifications(context, [
      {
        kind: 'seat_withdrawn',
        eventKey: `seat_withdrawn:${classId}:${context.now.toISOString()}`,
        audience: (await withdrawNotifications(context, classHolds.map(getEventKey))) ?? {},
        parameters: { className },
        record: { type: 'class', id: classId },
      },
    ]);
  }
  await publishHoldChanges(context, holds);
}
