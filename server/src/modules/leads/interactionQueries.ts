import { sql, type Insertable } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import type { Interactions } from '../../database/schema.generated.js';
import { decodeCursor, type PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../http/schemas.js';

export type NewInteraction = Omit<Insertable<Interactions>, 'unitId' | 'sequence' | 'at'> & { at?: Date };

const sortKeySchema = z.tuple([instantSchema, z.string().regex(/^\d{1,18}$/)]);

function selectVisibleInteractions({ database, unit }: UnitContext) {
  return database.selectFrom('interactions').where('interactions.unitId', '=', unit.id);
}

function selectInteractionDetails(context: UnitContext) {
  return selectVisibleInteractions(context)
    .leftJoin('users', 'users.id', 'interactions.authorUserId')
    .leftJoin('outboundMessages', 'outboundMessages.id', 'interactions.outboundMessageId')
    .selectAll('interactions')
    .select([
      'users.displayName as authorName',
      'outboundMessages.status as messageStatus',
      'outboundMessages.reason as failureReason',
    ]);
}

export function findInteraction(context: UnitContext, id: string) {
  return selectInteractionDetails(context).where('interactions.id', '=', id).executeTakeFirst();
}

export function findInteractions(context: UnitContext, leadId: string, { cursor, limit }: PageQuery) {
  let query = selectInteractionDetails(context).where('interactions.leadId', '=', leadId);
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

export function findReplyTo(context: UnitContext, interactionId: string) {
  return selectVisibleInteractions(context)
    .select('id')
    .where('replyToId', '=', interactionId)
    .executeTakeFirst();
}

export async function countAiReplies(context: UnitContext, leadId: string, since: Date) {
  const { replyCount } = await selectVisibleInteractions(context)
    .select(sql<number>`count(*)::int`.as('replyCount'))
    .where('leadId', '=', leadId)
    .where('byAi', '=', true)
    .where('at', '>=', since)
    .executeTakeFirstOrThrow();
  return replyCount;
}

export function insertInteraction({ database, unit, now, actor }: UnitContext, values: NewInteraction) {
  return database
    .insertInto('interactions')
    .values({ ...values, unitId: unit.id, authorUserId: actor.userId, at: values.at ?? now })
    .returning('id')
    .executeTakeFirstOrThrow();
}
