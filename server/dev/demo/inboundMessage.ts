import { randomUUID } from 'node:crypto';
import type { Contact, InboundMessage } from '../../src/modules/messaging/index.js';

export function createInboundMessage({ phone }: Contact, text: string, sentAt: Date): InboundMessage {
  return {
    providerMessageId: `wamid.${randomUUID()}`,
    phone,
    userId: null,
    profileName: null,
    sentAtMs: sentAt.getTime(),
    text,
    mediaType: null,
    media: null,
    replyId: null,
    quotedProviderMessageId: null,
    isFromAd: false,
  };
}
