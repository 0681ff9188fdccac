import { randomUUID } from 'node:crypto';
import type { Clock } from '../../src/integrations/clock.js';
import {
  classifyWhatsAppError,
  type WhatsAppMessage,
  type WhatsAppSender,
  type WhatsAppSendResult,
} from '../../src/integrations/whatsAppSender.js';

const REPLY_WINDOW_MS = 24 * 60 * 60 * 1000;
const WINDOW_CLOSED_ERROR_CODE = 131047;

/** Records messages, and like WhatsApp refuses text outside the recipient's 24-hour window. */
export class FakeWhatsAppSender implements WhatsAppSender {
  readonly attempts: WhatsAppMessage[] = [];
  readonly acceptedMessages: (WhatsAppMessage & { providerMessageId: string })[] = [];
  /** While set, every attempt fails with this Cloud API error code. */
  errorCode: number | null = null;
  private readonly lastInboundTimeByAddress = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  /** `address` is an E.164 number or a WhatsApp user id. */
  openWindow(address: string, sentAt: Date) {
    this.lastInboundTimeByAddress.set(address, sentAt.getTime());
  }

  async send(message: WhatsAppMessage): Promise<WhatsAppSendResult> {
    this.attempts.push(message);
    const errorCode = this.errorCode ?? (this.isDeliverable(message) ? null : WINDOW_CLOSED_ERROR_CODE);
    if (errorCode) return { accepted: false, ...classifyWhatsAppError(errorCode) };
    const providerMessageId = `wamid.${randomUUID()}`;
    this.acceptedMessages.push({ ...message, providerMessageId });
    return { accepted: true, providerMessageId };
  }

  private isDeliverable({ recipient, content }: WhatsAppMessage) {
    const address = 'phone' in recipient ? recipient.phone : recipient.userId;
    const elapsedMs = this.clock.getTime().getTime() - (this.lastInboundTimeByAddress.get(address) ?? 0);
    return content.type === 'template' || elapsedMs < REPLY_WINDOW_MS;
  }
}
