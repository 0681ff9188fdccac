import type { UnitContext } from '../../context.js';
import { deleteGuestRow } from '../../modules/guests/index.js';
import { findLearners, type Learner } from '../../modules/leads/index.js';
import { toComparisonKey } from '../../values/words.js';
import { combineLearnerRows, findCollidingTrials } from './learnerQueries.js';
import { moveTaskKeys, type MergePair } from './referenceQueries.js';

function isSameLearner(first: Learner, second: Learner): boolean {
  if (first.studentId && second.studentId) return first.studentId === second.studentId;
  return toComparisonKey(first.name) === toComparisonKey(second.name);
}

async function mergeLearners(context: UnitContext, learners: MergePair): Promise<void> {
  for (const trials of await findCollidingTrials(context, learners)) {
    await moveTaskKeys(context, trials);
    await deleteGuestRow(context, trials.duplicateId);
  }
  await combineLearnerRows(context, learners);
}

/** Merges each learner that both leads have. The duplicate lead's other learners are left for `moveReferences`. */
export async function mergeSharedLearners(context: UnitContext, leads: MergePair): Promise<void> {
  const keptLearners = await findLearners(context, leads.keptId);
  for (const duplicate of await findLearners(context, leads.duplicateId)) {
    const kept = keptLearners.find((learner) => isSameLearner(learner, duplicate));
    if (kept) await mergeLearners(context, { keptId: kept.id, duplicateId: duplicate.id });
  }
}
