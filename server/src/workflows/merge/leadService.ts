import { max, min } from 'date-fns';
import type { Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { Leads, LeadStage } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError } from '../../errors/httpErrors.js';
import { clearStoredResponses } from '../../http/idempotency.js';
import {
  getLeadRow,
  publishLeadChange,
  recordLeadActivity,
  type LeadRow,
} from '../../modules/leads/index.js';
import { getContact, mergeConversations, type Contact } from '../../modules/messaging/index.js';
import { joinNotes } from './joinNotes.js';
import { mergeSharedLearners } from './learnerService.js';
import { combineLeadRows } from './queries.js';
import { moveActivities, moveReferences, moveTaskKeys } from './referenceQueries.js';
import type { MergePreview } from './schemas.js';
import { listDiscardedValues, listMovedRecords } from './summary.js';

const progressByStage: Record<LeadStage, number> = {
  lost: 0,
  new: 1,
  contacted: 2,
  trial: 3,
  proposal: 4,
  won: 5,
};

function assertMergeable(kept: LeadRow, duplicate: LeadRow): void {
  if (kept.id === duplicate.id) {
    throw new InvalidFieldError('duplicateId', 'invalid', `duplicateId must differ from id ${kept.id}`);
  }
  if (kept.studentId && duplicate.studentId && kept.studentId !== duplicate.studentId) {
    const message = `lead ${kept.id} and duplicateId ${duplicate.id} have different studentId values`;
    throw new ConflictError('merge_students_differ', message);
  }
}

/** The lead whose number the merged lead takes: replies must go to the one that wrote last. */
function selectContact(kept: Contact, duplicate: Contact): Contact {
  if (!kept.lastInboundAt && !duplicate.lastInboundAt) return kept.phone ? kept : duplicate;
  return Number(duplicate.lastInboundAt) > Number(kept.lastInboundAt) ? duplicate : kept;
}

function combineFields(kept: LeadRow, duplicate: LeadRow, { phone }: Contact): Updateable<Leads> {
  const { stage, stageChangedAt } =
    progressByStage[duplicate.stage] > progressByStage[kept.stage] ? duplicate : kept;
  return {
    stage,
    stageChangedAt,
    lostReason: stage === 'lost' ? (kept.lostReason ?? duplicate.lostReason) : null,
    phone: phone ?? kept.phone ?? duplicate.phone,
    source: kept.source === 'other' ? duplicate.source : kept.source,
    notes: joinNotes(kept.notes, duplicate.notes),
    studentId: kept.studentId ?? duplicate.studentId,
    whatsappOptOut: kept.whatsappOptOut || duplicate.whatsappOptOut,
    aiPaused: kept.aiPaused || duplicate.aiPaused,
    lastActivityAt: max([kept.lastActivityAt, duplicate.lastActivityAt]),
    createdAt: min([kept.createdAt, duplicate.createdAt]),
  };
}

/** Moves everything of `duplicateId` to the lead `id`, deletes the duplicate, and describes what changed. */
export async function mergeLeads(
  context: UnitContext,
  id: string,
  duplicateId: string,
): Promise<MergePreview> {
  const kept = await getLeadRow(context, id);
  const duplicate = await getLeadRow(context, duplicateId);
  assertMergeable(kept, duplicate);
  const leads = { keptId: kept.id, duplicateId: duplicate.id };
  const contact = selectContact(await getContact(context, id), await getContact(context, duplicateId));
  const fields = combineFields(kept, duplicate, contact);

  const messageCount = await mergeConversations(context, leads);
  await mergeSharedLearners(context, leads);
  const rowCountByTable = await moveReferences(context, ['lead'], leads);
  await moveActivities(context, leads);
  await moveTaskKeys(context, leads);
  await combineLeadRows(context, leads, fields);
  await clearStoredResponses(context, [duplicate.id]);
  await recordLeadActivity(context, 'lead_merged', kept);
  await publishLeadChange(context, kept.id);

  return {
    kept,
    duplicate,
    moved: listMovedRecords({ ...rowCountByTable, conversations: messageCount }),
    discardedValues: [kept, duplicate].flatMap((lead) =>
      listDiscardedValues(['name', 'phone'], { name: kept.name, phone: fields.phone }, lead),
    ),
    collisions: [],
    unpaidAmount: null,
  };
}
