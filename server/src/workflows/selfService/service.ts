import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import {
  canSendMessages,
  countMessagesToday,
  getContact,
  isReplyWindowOpen,
  markMessageAnswered,
  queueReply,
  type Contact,
  type InboundMessage,
} from '../../modules/messaging/index.js';
import { createMenuAnswer, type Answer } from './answers.js';
import { findFamily, type Family } from './family.js';
import { answerBalance, answerReceipt } from './financeAnswers.js';
import { answerAbsence, answerLessons, changeAbsence } from './lessonAnswers.js';
import { parseRequest, type SelfServiceRequest } from './requests.js';

/** Per contact. WhatsApp can charge for each reply, and another automatic responder must not keep a loop going. */
export const MAX_AUTO_REPLIES_PER_DAY = 40;

/** Null when the request needs a person. */
async function createAnswers(
  context: UnitContext,
  family: Family,
  request: SelfServiceRequest,
): Promise<Answer[] | null> {
  const { language } = request;
  switch (request.type) {
    case 'menu': {
      const t = getTranslator(language, 'selfService', 'menu');
      return [createMenuAnswer(t('greeting', { unitName: context.unit.name }), language)];
    }
    case 'balance':
      return answerBalance(context, family, language);
    case 'receipt':
      return answerReceipt(context, family, language);
    case 'lessons':
      return answerLessons(context, family, language);
    case 'absence':
      return answerAbsence(context, family, language);
    case 'report_absence':
    case 'withdraw_absence':
      return changeAbsence(context, family, request);
  }
}

async function canAnswer(context: UnitContext, contact: Contact): Promise<boolean> {
  return (
    isReplyWindowOpen(context, contact) &&
    (await canSendMessages(context)) &&
    (await countMessagesToday(context, contact.id, 'automatic')) < MAX_AUTO_REPLIES_PER_DAY
  );
}

/**
 * Answers a family's keyword or selection from queries, without the language model. Any other message stays
 * unanswered, for staff. `senders` are all contacts with the sender's number, and the first has the message.
 */
export async function answerSelfServiceRequest(
  context: UnitContext,
  senders: [Contact, ...Contact[]],
  messageId: string,
  message: InboundMessage,
): Promise<void> {
  const request = parseRequest(message, context.unit.language);
  const family = request && (await findFamily(context, senders));
  if (!request || !family) return;
  // `senders` were read before this message opened the reply window.
  const contact = await getContact(context, senders[0].id);
  if (!(await canAnswer(context, contact))) return;

  const answers = await createAnswers(context, family, request);
  const referral = { text: getTranslator(request.language, 'selfService')('referredToStaff') };
  for (const answer of answers ?? [referral])
    await queueReply(context, contact, { kind: 'auto_reply', ...answer });
  if (answers) await markMessageAnswered(context, messageId);
}
