import { randomUUID } from 'node:crypto';
import type { Clock } from '../../src/integrations/clock.js';
import {
  classifyWhatsAppError,
  type RegisteredTemplate,
  type WhatsAppMediaFailureReason,
  type WhatsAppMediaResult,
  type WhatsAppMessage,
  type WhatsAppTemplatesResult,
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
  readonly mediaById = new Map<string, { content: Buffer; contentType: string }>();
  /** While set, every download fails with this reason. */
  mediaFailureReason: WhatsAppMediaFailureReason | null = null;
  templates: RegisteredTemplate[] = [];
  private readonly lastInboundTimeByAddress = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  /** `address` is an E.164 number or a WhatsApp user id. */
  openWindow(address: string, sentAt: Date) {
    this.lastInboundTimeByAddress.set(address, sentAt.getTime());
  }

  async send(message: WhatsAppMessage): Promise<WhatsAppSendResult> {
    this.attempts.push(message);
    const errorCode = this.errorCode ?? (this.isDeliverable(message) ? null : WINDOW_CLOSED_ERROR_CODE);
    if (errorCode !== null) return { accepted: false, ...classifyWhatsAppError(errorCode) };
    const providerMessageId = `wamid.${randomUUID()}`;
    this.acceptedMessages.push({ ...message, providerMessageId });
    return { accepted: true, providerMessageId };
  }

  async downloadMedia(mediaId: string, maxBytes: number): Promise<WhatsAppMediaResult> {
    if (this.mediaFailureReason) return { downloaded: false, reason: this.mediaFailureReason };
    const media = this.mediaById.get(mediaId);
    if (!media) return { downloaded: false, reason: 'not_found' };
    if (media.content.length > maxBytes) return { downloaded: false, reason: 'too_large' };
    return { downloaded: true, ...media };
  }

  async listTemplates(): Promise<WhatsAppTemplatesResult> {
    if (this.errorCode !== null) return { listed: false, ...classifyWhatsAppError(this.errorCode) };
    return { listed: true, templates: this.templates };
  }

  private isDeliverable({ recipient, content }: WhatsAppMessage) {
    const address = 'phone' in recipient ? recipient.phone : recipient.userId;
    const elapsedMs = this.clock.getTime().getTime() - (this.lastInboundTimeByAddress.get(address) ?? 0);
    return content.type === 'template' || elapsedMs < REPLY_WINDOW_MS;
  }
}
