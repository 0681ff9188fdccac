import type { UnitContext } from '../../context.js';
import type { LeadStage } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { getMonthStart, toInstant } from '../../values/dates.js';
import { parsePhone, toE164 } from '../../values/phone.js';
import { eraseDeletedRecords, recordActivity, type Activity } from '../activity/index.js';
import { getContact, getReplyWindowEnd, resolveConversation } from '../messaging/index.js';
import { createPersonRecord, getEditablePerson, type Person } from '../people/index.js';
import { findLearners, insertLearners, linkLearners } from './learners/learnerQueries.js';
import type { LearnerInput } from './learners/learnerSchemas.js';
import { getPhoneVariants } from './phoneVariants.js';
import {
  countLeadsByStage,
  deleteLeadRow,
  findLead,
  findLeadRow,
  findLeads,
  findLeadsByPhone,
  insertLead,
  updateLeadRow,
  type LeadRow,
  type NewLead,
} from './queries.js';
import { getReplyState } from './replyWindow.js';
import type {
  ConvertLeadInput,
  CreateLeadInput,
  Lead,
  LeadCounts,
  LeadQuery,
  LeadSummary,
  UpdateLeadInput,
} from './schemas.js';

export async function listLeads(context: UnitContext, query: LeadQuery): Promise<Page<LeadSummary>> {
  return toPage(await findLeads(context, query), query.limit, (lead) => [lead.lastActivityAt, lead.id]);
}

export async function countLeads(context: UnitContext, search?: string): Promise<LeadCounts> {
  const monthStartsAt = toInstant(getMonthStart(context.today), '00:00', context.unit.timeZone);
  const stages = await countLeadsByStage(context, monthStartsAt, search);
  const getMonthCount = (stage: LeadStage): number =>
    stages.find((row) => row.stage === stage)?.monthCount ?? 0;
  const closedCount = getMonthCount('won') + getMonthCount('lost');
  const wonThisMonthPct = closedCount > 0 ? Math.round((100 * getMonthCount('won')) / closedCount) : null;
  return { stages, wonThisMonthPct };
}

export async function getLead(context: UnitContext, id: string): Promise<Lead> {
  const lead = await findLead(context, id);
  if (!lead) throw new NotFoundError('lead', id);
  const contact = await getContact(context, id);
  return {
    ...lead,
    replyState: await getReplyState(context, contact),
    replyWindowEndsAt: getReplyWindowEnd(contact),
  };
}

export async function getLeadRow(context: UnitContext, id: string): Promise<LeadRow> {
  const lead = await findLeadRow(context, id);
  if (!lead) throw new NotFoundError('lead', id);
  return lead;
}

export function publishLeadChange(context: UnitContext, leadId: string): Promise<void> {
  return publishEvents(context, [{ type: 'lead', unitId: context.unit.id, leadId }]);
}

export function recordLeadActivity(
  context: UnitContext,
  type: Activity['type'],
  lead: Pick<LeadRow, 'id' | 'name'>,
  parameters: Activity['parameters'] = {},
): Promise<void> {
  return recordActivity(context, {
    type,
    parameters: { name: lead.name, ...parameters },
    entity: 'lead',
    entityId: lead.id,
  });
}

/** Stores `values` as they are, so a WhatsApp sender's number is never refused. */
export async function registerLead(
  context: UnitContext,
  values: NewLead,
  learners: LearnerInput[] = [],
): Promise<LeadRow> {
  const lead = await insertLead(context, values);
  if (learners.length > 0) await insertLearners(context, lead.id, learners);
  await recordLeadActivity(context, 'lead_created', lead);
  await publishLeadChange(context, lead.id);
  return lead;
}

/** The latest lead with `phone` that is neither won nor lost. */
export async function findOpenLead(
  context: UnitContext,
  phone: string,
): Promise<Pick<LeadRow, 'id' | 'name'> | undefined> {
  const leads = await findLeadsByPhone(context, getPhoneVariants(phone));
  return leads.find(({ stage }) => stage !== 'won' && stage !== 'lost');
}

async function assertNoDuplicateLead(context: UnitContext, phone: string): Promise<void> {
  const candidates = await findLeadsByPhone(context, getPhoneVariants(phone));
  if (candidates.length === 0) return;
  const message = 'a lead has the same phone; allowDuplicate creates another';
  throw new ConflictError('possible_duplicate', message, { candidates });
}

export async function createLead(
  context: UnitContext,
  { allowDuplicate, learners, ...input }: CreateLeadInput,
): Promise<Lead> {
  const phone = parsePhone(input.phone, context.unit.countryCode);
  if (phone && !allowDuplicate) await assertNoDuplicateLead(context, phone);
  return getLead(context, (await registerLead(context, { ...input, phone }, learners)).id);
}

export async function moveLead(context: UnitContext, lead: LeadRow, stage: LeadStage): Promise<void> {
  if (stage === lead.stage) return;
  await updateLeadRow(context, lead.id, {
    stage,
    lostReason: null,
    stageChangedAt: context.now,
    lastActivityAt: context.now,
  });
  await recordLeadActivity(context, 'lead_stage_changed', lead, { stage, previousStage: lead.stage });
}

async function changePhone(context: UnitContext, lead: LeadRow, typedPhone: string | null): Promise<void> {
  // An unchanged number is not validated: WhatsApp may have supplied one that the library does not know.
  if (typedPhone === lead.phone) return;
  const phone = parsePhone(typedPhone, context.unit.countryCode);
  await updateLeadRow(context, lead.id, { phone });
}

export async function updateLead(context: UnitContext, id: string, input: UpdateLeadInput): Promise<Lead> {
  const { stage, phone, lostReason, ...columns } = input;
  const lead = await getLeadRow(context, id);
  if (lostReason && (stage ?? lead.stage) !== 'lost') {
    throw new InvalidFieldError('lostReason', 'invalid', 'lostReason requires stage lost');
  }
  await updateLeadRow(context, id, columns);
  if (phone !== undefined) await changePhone(context, lead, phone);
  if (stage) await moveLead(context, { ...lead, name: columns.name ?? lead.name }, stage);
  if (lostReason !== undefined) await updateLeadRow(context, id, { lostReason });
  await publishLeadChange(context, id);
  return getLead(context, id);
}

function resolveStudent(context: UnitContext, lead: LeadRow, input: ConvertLeadInput): Promise<Person> {
  if (input.studentId) return getEditablePerson(context, input.studentId, 'student');
  return createPersonRecord(context, {
    kind: 'student',
    fullName: input.fullName ?? lead.name,
    phone: lead.phone && toE164(lead.phone, context.unit.countryCode),
    notes: lead.notes,
    whatsappOptOut: lead.whatsappOptOut,
    allowDuplicate: input.allowDuplicate,
  });
}

/** Sets the stage to won. The student is created or linked once, however often this is called. */
export async function convertLead(context: UnitContext, id: string, input: ConvertLeadInput): Promise<Lead> {
  const lead = await getLeadRow(context, id);
  if (lead.studentId && input.studentId && lead.studentId !== input.studentId) {
    throw new ConflictError('lead_already_converted', `lead ${id} already has studentId ${lead.studentId}`);
  }
  await moveLead(context, lead, 'won');
  if (!lead.studentId) {
    const learners = await findLearners(context, id);
    const soleLearner = learners.length === 1 ? learners[0] : undefined;
    const student = await resolveStudent(context, lead, {
      ...input,
      fullName: input.fullName ?? soleLearner?.name,
    });
    const learner = soleLearner ?? learners.find(({ name }) => name === student.fullName);
    if (learner) await linkLearners(context, id, [{ learnerId: learner.id, studentId: student.id }]);
    await updateLeadRow(context, id, { studentId: student.id, aiPaused: true });
    await resolveConversation(context, id);
    await recordLeadActivity(context, 'lead_converted', lead);
  }
  await publishLeadChange(context, id);
  return getLead(context, id);
}

/** Also deletes the lead's interactions, messages and tasks. */
export async function deleteLead(context: UnitContext, id: string): Promise<void> {
  const lead = await getLeadRow(context, id);
  await deleteLeadRow(context, id);
  await recordLeadActivity(context, 'lead_deleted', lead);
  await eraseDeletedRecords(context, [lead.id]);
  await publishLeadChange(context, id);
}
