import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createUnitContext } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../../context.js';
import { HttpError } from '../../../errors/httpErrors.js';
import { enqueueJobs, type Job } from '../../../jobs/defineJob.js';
import { raiseTasks, type NewTask } from '../../tasks/index.js';
import { findDocument } from '../queries.js';
import { findDefaultTemplate, type TemplateRow } from '../templates/templateQueries.js';
import { describeBlockedContract, describeFailedContract } from './blockedContractTask.js';
import {
  createDraft,
  findBlockers,
  getContractTaskKey,
  renderContract,
  storeContract,
  type ContractDraft,
  type NewContract,
} from './contractService.js';
import { findMergeEnrolments, findMergeStudents, getUnitProfile } from './mergeDataQueries.js';

const payloadSchema = z.object({ unitId: z.string(), enrolmentId: z.string(), documentId: z.string() });
type ContractPayload = z.infer<typeof payloadSchema>;

/** `documentId` is chosen in advance, so a job that runs twice stores one contract. */
export const issueContractJob: Job<ContractPayload> = {
  name: 'issue_contract',
  payloadSchema,
  pool: 'rendering',
};

export type ContractOutcome = 'generated' | 'blocked' | 'no_template';
type EnrolmentDraft = ContractDraft & { enrolmentId: string };

export async function createEnrolmentDrafts(
  context: UnitContext,
  template: TemplateRow,
  enrolmentIds: string[],
): Promise<EnrolmentDraft[]> {
  const enrolments = await findMergeEnrolments(context, enrolmentIds);
  if (enrolments.length === 0) return [];
  const unitProfile = await getUnitProfile(context);
  const students = await findMergeStudents(
    context,
    enrolments.map((enrolment) => enrolment.studentId),
  );
  return students.flatMap((student) =>
    enrolments
      .filter(({ studentId }) => studentId === student.id)
      .map((enrolment) => ({
        ...createDraft(context, template, { unitProfile, student, enrolment }),
        enrolmentId: enrolment.id,
      })),
  );
}

/** Without blockers, the task says that the template failed to render. */
function createContractTask({ unit }: UnitContext, draft: EnrolmentDraft): NewTask {
  const { student, enrolmentId } = draft;
  const blockers = findBlockers(draft);
  const text = blockers
    ? describeBlockedContract(student.fullName, blockers, unit.language)
    : describeFailedContract(student.fullName, unit.language);
  return { ...text, studentId: student.id, deduplicationKey: getContractTaskKey(enrolmentId) };
}

/**
 * Queues the unit's default contract for each enrolment and returns the outcome by enrolment id. A blocked
 * contract raises a task and throws nothing. Call it after creating the enrolments' tuition invoices.
 */
export async function queueDefaultContracts(
  context: UnitContext,
  enrolmentIds: string[],
): Promise<Map<string, ContractOutcome>> {
  const template = enrolmentIds.length > 0 && (await findDefaultTemplate(context));
  if (!template) return new Map(enrolmentIds.map((id) => [id, 'no_template']));

  const drafts = await createEnrolmentDrafts(context, template, enrolmentIds);
  const tasks = drafts.filter(findBlockers).map((draft) => createContractTask(context, draft));
  const payloads = drafts
    .filter((draft) => !findBlockers(draft))
    .map(({ enrolmentId }) => ({ unitId: context.unit.id, enrolmentId, documentId: randomUUID() }));
  await raiseTasks(context, tasks);
  await enqueueJobs(context, issueContractJob, payloads);
  return new Map(drafts.map((draft) => [draft.enrolmentId, findBlockers(draft) ? 'blocked' : 'generated']));
}

/** Undefined when the contract is already stored, or is no longer needed. */
async function findPendingDraft(
  context: UnitContext,
  { enrolmentId, documentId }: ContractPayload,
): Promise<EnrolmentDraft | undefined> {
  const template = await findDefaultTemplate(context);
  if (!template || (await findDocument(context, documentId))) return undefined;
  const drafts = await createEnrolmentDrafts(context, template, [enrolmentId]);
  return drafts.find(({ student }) => !student.anonymizedAt);
}

/** Null when a retry cannot help: a field is blank, or the template's file is refused. */
async function tryRenderContract(context: UnitContext, draft: EnrolmentDraft): Promise<NewContract | null> {
  if (findBlockers(draft)) return null;
  return renderContract(context, draft).catch((error: unknown) => {
    if (error instanceof HttpError && error.status === 400) return null;
    throw error;
  });
}

/** Ends in a contract or in a task for staff. The contract is rendered outside the transaction. */
export async function issueContract(baseContext: Context, payload: ContractPayload): Promise<void> {
  const unitContext = await createUnitContext(baseContext, payload.unitId);
  const draft = await findPendingDraft(unitContext, payload);
  if (!draft) return;
  const contract = await tryRenderContract(unitContext, draft);

  await runInTransaction(unitContext, async (context) => {
    // The student may have been anonymized during the rendering.
    if (!(await findPendingDraft(context, payload))) return;
    if (contract) await storeContract(context, { ...contract, id: payload.documentId });
    else await raiseTasks(context, [createContractTask(context, draft)]);
  });
}
