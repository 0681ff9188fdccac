import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { ChatTurn } from '../../integrations/languageModel.js';

const HISTORY_LENGTH = 10;
const MAX_TURN_LENGTH = 1000;

/**
 * The messages before `question`, oldest first. Reminders, notifications, the contacts that staff logged and
 * replies that were never sent are not part of the chat.
 */
export async function findChatHistory(
  { database, unit }: UnitContext,
  question: { conversationId: string; sequence: string },
): Promise<ChatTurn[]> {
  const rows = await database
    .selectFrom('conversationMessages as messages')
    .leftJoin('outboundMessages', 'outboundMessages.id', 'messages.outboundMessageId')
    .select(['messages.sender', sql<string>`left(messages.text, ${MAX_TURN_LENGTH})`.as('text')])
    .where('messages.unitId', '=', unit.id)
    .where('messages.conversationId', '=', question.conversationId)
    .where('messages.sequence', '<', question.sequence)
    .where('messages.sender', 'in', ['contact', 'staff', 'assistant'])
    .where('messages.text', '!=', '')
    .where('outboundMessages.status', 'is distinct from', 'not_sent')
    .orderBy('messages.sequence', 'desc')
    .limit(HISTORY_LENGTH)
    .execute();
  return rows
    .toReversed()
    .map(({ sender, text }) => ({ author: sender === 'contact' ? 'lead' : 'school', text }));
}
