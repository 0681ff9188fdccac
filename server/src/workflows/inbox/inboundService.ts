import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import {
  getPhoneVariants,
  recordLeadMessage,
  registerSender,
  routeLeadMessage,
} from '../../modules/leads/index.js';
import {
  addInboundMessage,
  claimInboundMessage,
  findSenderContacts,
  getContact,
  openReplyWindow,
  replaceUserId,
  type Contact,
  type InboundMessage,
  type UserIdChange,
  type WithUnitId,
} from '../../modules/messaging/index.js';
import { answerSelfServiceRequest } from '../selfService/index.js';
import { applyOptOutRequest, parseOptOutRequest } from './consentService.js';

/** Every contact who may have sent `message`, the most likely first. An unknown sender becomes a lead. */
async function resolveSenders(
  context: UnitContext,
  message: InboundMessage,
): Promise<[Contact, ...Contact[]]> {
  const [sender, ...others] = await findSenderContacts(
    context,
    getPhoneVariants(message.phone),
    message.userId,
  );
  if (!sender) return [await getContact(context, (await registerSender(context, message)).id)];
  if (message.phone || !sender.phone) return [sender, ...others];
  // A sender who hides the number may be known as a lead, whose phone is also a guardian's or a student's.
  const [phoneOwner = sender, ...rest] = await findSenderContacts(
    context,
    getPhoneVariants(sender.phone),
    message.userId,
  );
  return [phoneOwner, ...rest];
}

async function routeMessage(context: UnitContext, message: InboundMessage): Promise<void> {
  const senders = await resolveSenders(context, message);
  const [contact, ...otherContacts] = senders;
  const lead = senders.find(({ kind }) => kind === 'lead');
  if (lead) await recordLeadMessage(context, lead, message);
  const messageId = await addInboundMessage(context, contact, message);
  for (const otherContact of otherContacts) await openReplyWindow(context, otherContact, message);

  const isOptedOut = parseOptOutRequest(senders, message.text);
  if (isOptedOut !== null)
    await applyOptOutRequest(context, senders, { messageId, phone: message.phone }, isOptedOut);
  else if (contact.kind === 'lead') await routeLeadMessage(context, contact.id, messageId, message);
  else await answerSelfServiceRequest(context, senders, messageId, message);
}

/** Adds a WhatsApp message to its sender's conversation, where it waits for staff unless something answers it. */
export async function receiveMessage(
  baseContext: Context,
  message: WithUnitId<InboundMessage>,
): Promise<void> {
  await runInTransaction(await createUnitContext(baseContext, message.unitId), async (context) => {
    if (await claimInboundMessage(context, message.providerMessageId)) await routeMessage(context, message);
  });
}

export async function changeUserId(context: Context, change: WithUnitId<UserIdChange>): Promise<void> {
  await runInTransaction(await createUnitContext(context, change.unitId), (transaction) =>
    replaceUserId(transaction, change),
  );
}
