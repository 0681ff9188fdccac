import type { UnitContext } from '../../context.js';
import { addPostponedInstallments } from '../../modules/enrolments/index.js';
import { postponeInstallments } from '../../modules/finance/index.js';
import {
  combineEnrolmentRows,
  countPauses,
  deleteOverlappingPauses,
  endDuplicateEnrolment,
  findOverlappingEnrolments,
  type DeletedPause,
  type OverlappingEnrolments,
} from './enrolmentQueries.js';
import { moveReferences, moveTaskKeys, type MergePair } from './referenceQueries.js';
import type { Collision } from './schemas.js';

/** Gives the deleted pause's installments the kept pause's delay, which changing that pause then reverses. */
async function movePostponement(context: UnitContext, pause: DeletedPause): Promise<void> {
  const { keptPauseId: pauseId, postponedInstallmentIds, dayCount, keptDayCount } = pause;
  const installmentIds = await postponeInstallments(
    context,
    postponedInstallmentIds,
    keptDayCount - dayCount,
  );
  if (keptDayCount === 0) return;
  await addPostponedInstallments(
    context,
    installmentIds.map((installmentId) => ({ pauseId, installmentId })),
  );
}

async function combineEnrolments(context: UnitContext, enrolments: MergePair): Promise<void> {
  for (const pause of await deleteOverlappingPauses(context, enrolments))
    await movePostponement(context, pause);
  await moveReferences(context, ['enrolment'], enrolments);
  await moveTaskKeys(context, enrolments);
  await combineEnrolmentRows(context, enrolments);
}

async function resolveOverlap(context: UnitContext, enrolments: OverlappingEnrolments): Promise<Collision[]> {
  const { keptId, className: name, isDuplicateSettled, isBilledTwice } = enrolments;
  // Moving settled invoices would add their price before the settlement to that of the kept enrolment's lessons.
  if (isDuplicateSettled) await endDuplicateEnrolment(context, enrolments);
  else await combineEnrolments(context, enrolments);

  const collisions: Collision[] = [
    { kind: isDuplicateSettled ? 'settlement' : 'enrolment', name, count: 1 },
    { kind: 'tuition', name, count: isBilledTwice ? 1 : 0 },
    { kind: 'pauses', name, count: await countPauses(context, keptId) },
  ];
  return collisions.filter(({ count }) => count > 0);
}

/** Leaves the two students at most one enrolment per class and date. */
export async function mergeEnrolments(context: UnitContext, students: MergePair): Promise<Collision[]> {
  const collisions: Collision[] = [];
  let enrolments = await findOverlappingEnrolments(context, students);
  while (enrolments) {
    collisions.push(...(await resolveOverlap(context, enrolments)));
    // An earlier start date can make the kept enrolment overlap another.
    enrolments = await findOverlappingEnrolments(context, students);
  }
  return collisions;
}
