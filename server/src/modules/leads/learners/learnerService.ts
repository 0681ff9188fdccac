import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { convertLead, getLeadRow, publishLeadChange } from '../service.js';
import {
  deleteLearnerRow,
  findLearner,
  findLearners,
  findUnconvertedLeads,
  insertLearners,
  updateLearnerRow,
} from './learnerQueries.js';
import {
  MAX_LEARNER_COUNT,
  type Learner,
  type LearnerInput,
  type UpdateLearnerInput,
} from './learnerSchemas.js';

export async function getLearner(context: UnitContext, id: string): Promise<Learner> {
  const learner = await findLearner(context, id);
  if (!learner) throw new NotFoundError('learner', id);
  return learner;
}

export async function addLearner(
  context: UnitContext,
  leadId: string,
  input: LearnerInput,
): Promise<Learner> {
  await getLeadRow(context, leadId);
  if ((await findLearners(context, leadId)).length >= MAX_LEARNER_COUNT) {
    throw new ConflictError('learner_limit_reached', `lead ${leadId} has ${MAX_LEARNER_COUNT} learners`);
  }
  const [learner] = await insertLearners(context, leadId, [input]);
  if (!learner) throw new Error(`no learner was inserted for leadId ${leadId}`);
  await publishLeadChange(context, leadId);
  return learner;
}

export async function updateLearner(
  context: UnitContext,
  id: string,
  input: UpdateLearnerInput,
): Promise<Learner> {
  const { leadId } = await getLearner(context, id);
  await updateLearnerRow(context, id, input);
  await publishLeadChange(context, leadId);
  return getLearner(context, id);
}

export async function deleteLearner(context: UnitContext, id: string): Promise<void> {
  const { leadId } = await getLearner(context, id);
  await deleteLearnerRow(context, id);
  await publishLeadChange(context, leadId);
}

/** A learner who joins a waiting list becomes a student, but their lead is won only when they enrol. */
export async function convertLeadsOfStudent(context: UnitContext, studentId: string): Promise<void> {
  for (const { id } of await findUnconvertedLeads(context, studentId)) {
    await convertLead(context, id, { studentId });
  }
}
