import { subDays } from 'date-fns';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { ConversationMessages, MessageSender } from '../../../database/schema.generated.js';
import { toInstant } from '../../../values/dates.js';

export type ConversationMessageRow = Selectable<ConversationMessages>;

export type NewConversationMessage = Pick<
  ConversationMessageRow,
  'conversationId' | 'channel' | 'sender' | 'text'
> &
  Partial<
    Pick<
      ConversationMessageRow,
      'id' | 'at' | 'studentId' | 'mediaType' | 'providerMediaId' | 'providerMessageId' | 'outboundMessageId'
    >
  >;

/** A message within this many days of a reminder is taken to be about that reminder's student. */
const REMINDER_CONTEXT_DAYS = 3;

/**
 * One statement for any number of rows. Skips a message to an anonymized payer, who has no conversation.
 * What the school sends by WhatsApp is never `is_unread`, because its delivery tracks the reading.
 */
export function insertConversationMessages(
  { database, unit, now, actor }: UnitContext,
  messages: NewConversationMessage[],
) {
  return sql<{ id: string }>`
    insert into conversation_messages (id, unit_id, conversation_id, channel, sender, author_user_id, text, student_id,
      media_type, provider_media_id, provider_message_id, outbound_message_id, is_unread, is_unanswered, at)
    select coalesce(id, gen_random_uuid()), ${unit.id}::uuid, "conversationId", channel, sender,
      case when sender in ('staff', 'reminder') then ${actor.userId}::uuid end, text, "studentId",
      "mediaType", "providerMediaId", "providerMessageId", "outboundMessageId",
      sender = 'contact' or channel = 'app', sender = 'contact', coalesce(at, ${now})
    from json_to_recordset(${JSON.stringify(messages)}) as (
      id uuid, "conversationId" uuid, channel conversation_channel, sender message_sender, text text,
      "studentId" uuid, "mediaType" text, "providerMediaId" text, "providerMessageId" text,
      "outboundMessageId" uuid, at timestamptz)
    where exists (select from conversations where conversations.id = "conversationId")`.execute(database);
}

function selectUnitMessages({ database, unit }: UnitContext) {
  return database.selectFrom('conversationMessages').where('conversationMessages.unitId', '=', unit.id);
}

function updateUnitMessages({ database, unit }: UnitContext) {
  return database.updateTable('conversationMessages').where('unitId', '=', unit.id);
}

export function findConversationMessage(context: UnitContext, id: string) {
  return selectUnitMessages(context).selectAll().where('id', '=', id).executeTakeFirst();
}

export function findReceivedMessage(context: UnitContext, providerMessageId: string) {
  return selectUnitMessages(context)
    .selectAll()
    .where('providerMessageId', '=', providerMessageId)
    .where('sender', '=', 'contact')
    .executeTakeFirst();
}

export async function countMessagesToday(
  context: UnitContext,
  conversationId: string,
  sender: MessageSender,
) {
  const { messageCount } = await selectUnitMessages(context)
    .select(sql<number>`count(*)::int`.as('messageCount'))
    .where('conversationId', '=', conversationId)
    .where('sender', '=', sender)
    .where('at', '>=', toInstant(context.today, '00:00', context.unit.timeZone))
    .executeTakeFirstOrThrow();
  return messageCount;
}

export async function updateConversationMessages(
  context: UnitContext,
  ids: string[],
  values: Updateable<ConversationMessages>,
) {
  await updateUnitMessages(context)
    .set(values)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

/** Updates the message that `outboundMessageId` delivers. */
export async function updateDeliveredMessage(
  context: UnitContext,
  outboundMessageId: string,
  values: Updateable<ConversationMessages>,
) {
  await updateUnitMessages(context).set(values).where('outboundMessageId', '=', outboundMessageId).execute();
}

/** Marks the messages that one side received as read. Returns whether any was unread. */
export async function markMessagesRead(
  context: UnitContext,
  conversationId: string,
  reader: 'staff' | 'contact',
): Promise<boolean> {
  const { numUpdatedRows } = await updateUnitMessages(context)
    .set({ isUnread: false })
    .where('conversationId', '=', conversationId)
    .where('isUnread', '=', true)
    .where('sender', reader === 'staff' ? '=' : '!=', 'contact')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function markMessagesAnswered(context: UnitContext, conversationId: string) {
  await updateUnitMessages(context)
    .set({ isUnread: false, isUnanswered: false })
    .where('conversationId', '=', conversationId)
    .where('isUnanswered', '=', true)
    .execute();
}

export async function hasUnansweredMessage(context: UnitContext, conversationId: string): Promise<boolean> {
  const message = await selectUnitMessages(context)
    .select('id')
    .where('conversationId', '=', conversationId)
    .where('isUnanswered', '=', true)
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}

export async function hasLaterStaffMessage(
  context: UnitContext,
  { conversationId, sequence }: Pick<ConversationMessageRow, 'conversationId' | 'sequence'>,
): Promise<boolean> {
  const staffMessage = await selectUnitMessages(context)
    .select('id')
    .where('conversationId', '=', conversationId)
    .where('sender', '=', 'staff')
    .where('sequence', '>', sequence)
    .limit(1)
    .executeTakeFirst();
  return staffMessage !== undefined;
}

/** The student of the message that the contact quoted, or else of the latest recent message of the school's that has one. */
export async function findReferencedStudentId(
  context: UnitContext,
  conversationId: string,
  quotedProviderMessageId: string | null,
): Promise<string | null> {
  const isQuoted = sql<boolean>`(outbound_messages.provider_message_id = ${quotedProviderMessageId}) is true`;
  const message = await selectUnitMessages(context)
    .innerJoin('outboundMessages', 'outboundMessages.id', 'outboundMessageId')
    .select('outboundMessages.studentId')
    .where('conversationId', '=', conversationId)
    .where('outboundMessages.studentId', 'is not', null)
    .where('status', 'not in', ['queued', 'not_sent'])
    .where((row) => row.or([isQuoted, row('at', '>', subDays(context.now, REMINDER_CONTEXT_DAYS))]))
    .orderBy(isQuoted, 'desc')
    .orderBy('at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return message?.studentId ?? null;
}
