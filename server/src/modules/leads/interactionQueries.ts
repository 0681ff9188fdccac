import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import { decodeCursor, type PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../http/schemas.js';
import type { Interaction, LogInteractionInput } from './schemas.js';

type TimelineRow = Omit<Interaction, 'authorName' | 'fileName' | 'messageStatus' | 'failureReason'> & {
  unitId: string;
  sequence: string;
  authorUserId: string | null;
  outboundMessageId: string | null;
};

const sortKeySchema = z.tuple([instantSchema, z.string().regex(/^\d{1,18}$/)]);

/** The contacts that staff logged, and the messages of the leads' conversations. */
export const leadTimeline = sql<TimelineRow>`(
  select id, sequence, unit_id, lead_id, channel, null as direction, text, null as media_type, false as by_ai,
    author_user_id, null::uuid as outbound_message_id, null::uuid as file_key, false as is_downloading, at
  from interactions
  union all
  select id, sequence, unit_id, conversation_id,
    case sender when 'assistant' then 'ai' else 'whatsapp' end::interaction_channel,
    case sender when 'contact' then 'inbound' else 'outbound' end, text, media_type, sender = 'assistant',
    author_user_id, outbound_message_id, file_key, provider_media_id is not null, at
  from conversation_messages
)`;

function selectTimeline({ database, unit }: UnitContext) {
  return database
    .selectFrom(leadTimeline.as('timeline'))
    .leftJoin('users', 'users.id', 'timeline.authorUserId')
    .leftJoin('outboundMessages', 'outboundMessages.id', 'timeline.outboundMessageId')
    .leftJoin('files', 'files.key', 'timeline.fileKey')
    .selectAll('timeline')
    .select([
      'files.name as fileName',
      'users.displayName as authorName',
      'outboundMessages.status as messageStatus',
      'outboundMessages.reason as failureReason',
    ])
    .where('timeline.unitId', '=', unit.id);
}

export function getInteraction(context: UnitContext, id: string) {
  return selectTimeline(context).where('timeline.id', '=', id).executeTakeFirstOrThrow();
}

export function findInteractions(context: UnitContext, leadId: string, { cursor, limit }: PageQuery) {
  let query = selectTimeline(context).where('timeline.leadId', '=', leadId);
  if (cursor) {
    const [at, sequence] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(at, sequence) < (${at}, ${sequence})`);
  }
  return query
    .orderBy('at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
}

export function insertInteraction(
  { database, unit, now, actor }: UnitContext,
  leadId: string,
  input: LogInteractionInput,
) {
  return database
    .insertInto('interactions')
    .values({ ...input, leadId, unitId: unit.id, authorUserId: actor.userId, at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}
