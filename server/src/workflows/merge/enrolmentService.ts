import type { UnitContext } from '../../context.js';
import {
  combineEnrolmentRows,
  countPauses,
  deleteOverlappingPauses,
  endDuplicateEnrolment,
  findOverlappingEnrolments,
  type OverlappingEnrolments,
} from './enrolmentQueries.js';
import { moveReferences, moveTaskKeys, type MergePair } from './referenceQueries.js';
import type { Collision } from './schemas.js';

async function combineEnrolments(context: UnitContext, enrolments: MergePair): Promise<void> {
  await deleteOverlappingPauses(context, enrolments);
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
