import { sql } from 'kysely';
import { z } from 'zod';
import { matchContactScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { decodeCursor, getPageLimit, type PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../http/schemas.js';
import { matchOpenFailure } from '../../modules/messaging/index.js';
import { isOfficeActor, matchVisibleMessage } from './inboxAccess.js';
import type { ConversationMessage } from './schemas.js';

const sortKeySchema = z.tuple([instantSchema, z.string().regex(/^\d{1,18}$/)]);

const deliveryStatus = sql<ConversationMessage['status']>`case
  when sender = 'contact' then null
  when channel = 'whatsapp' then outbound_messages.status
  when is_unread then 'sent'
  else 'read'
end`;

function selectVisibleMessages(context: UnitContext) {
  return context.database
    .selectFrom('conversationMessages')
    .leftJoin('outboundMessages', 'outboundMessages.id', 'outboundMessageId')
    .leftJoin('users', 'users.id', 'authorUserId')
    .leftJoin('files', 'files.key', 'fileKey')
    .leftJoin('people', (join) =>
      join.onRef('people.id', '=', 'conversationMessages.studentId').on(sql.lit(isOfficeActor(context))),
    )
    .selectAll('conversationMessages')
    .select([
      'users.displayName as authorName',
      'people.fullName as studentName',
      'files.name as fileName',
      'outboundMessages.reason as failureReason',
      deliveryStatus.as('status'),
      sql<boolean>`provider_media_id is not null`.as('isDownloading'),
      sql<boolean>`${matchOpenFailure(context)} is true`.as('isFailed'),
    ])
    .where('conversationMessages.unitId', '=', context.unit.id)
    .where(matchContactScope(context, 'conversationId'))
    .where(matchVisibleMessage(context));
}

export function findMessage(context: UnitContext, id: string) {
  return selectVisibleMessages(context).where('conversationMessages.id', '=', id).executeTakeFirst();
}

/** The latest message is first. */
export function findMessages(context: UnitContext, conversationId: string, pageQuery: PageQuery) {
  let query = selectVisibleMessages(context).where('conversationId', '=', conversationId);
  if (pageQuery.cursor) {
    const [at, sequence] = decodeCursor(pageQuery.cursor, sortKeySchema);
    query = query.where(sql<boolean>`(at, sequence) < (${at}, ${sequence})`);
  }
  return query.orderBy('at', 'desc').orderBy('sequence', 'desc').limit(getPageLimit(pageQuery)).execute();
}

/** The lesson that the lead's last unanswered choice names, while it is scheduled and not booked for the lead. */
export function findRequestedTrial({ database, unit, today }: UnitContext, leadId: string) {
  return database
    .selectFrom('conversationMessages as messages')
    .innerJoin('lessons', 'lessons.id', 'messages.requestedLessonId')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .select(['lessons.id as lessonId', 'classes.name as className', 'lessons.date', 'lessons.start'])
    .select(
      sql<{ id: string; name: string }[]>`(
        select coalesce(json_agg(json_build_object('id', id, 'name', name) order by name), '[]')
        from lead_learners where lead_id = ${leadId} and student_id is null)`.as('learners'),
    )
    .where('messages.unitId', '=', unit.id)
    .where('messages.conversationId', '=', leadId)
    .where('messages.isUnanswered', '=', true)
    .where('lessons.status', '=', 'scheduled')
    .where('lessons.date', '>=', today)
    .where(
      sql<boolean>`not exists (
        select from lesson_guests join lead_learners on lead_learners.id = learner_id
        where lesson_id = lessons.id and lead_learners.lead_id = ${leadId})`,
    )
    .orderBy('messages.sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}
