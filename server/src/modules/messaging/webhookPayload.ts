import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import type { DeliveryStatus, InboundMessage, SenderEvent, UserIdChange } from './jobs.js';

export interface WebhookChange {
  phoneNumberId: string;
  messages: InboundMessage[];
  senderEvents: SenderEvent[];
  statuses: DeliveryStatus[];
  userIdChanges: UserIdChange[];
}

const UNANSWERED_TYPES = ['reaction', 'system', 'request_welcome', 'edit', 'revoke'];

/** Drops elements that do not match, so that one unknown shape does not lose the rest of a batch. */
function createLenientArraySchema<TElement>(elementSchema: z.ZodType<TElement>): z.ZodType<TElement[]> {
  return z
    .array(elementSchema.nullable().catch(null))
    .catch([])
    .transform((elements) => elements.filter((element) => element !== null));
}

// PostgreSQL stores neither NUL nor a lone surrogate.
const textSchema = z.string().overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, '').trim());
const identifierSchema = textSchema.min(1).max(500);
const optionSchema = z.object({ id: textSchema.optional(), title: textSchema }).optional();
const mediaSchema = z
  .object({
    id: textSchema.optional(),
    mime_type: textSchema.default('application/octet-stream'),
    filename: textSchema.optional(),
    caption: textSchema.optional(),
  })
  .optional();

const contentSchema = z.object({
  text: z.object({ body: textSchema }).optional(),
  image: mediaSchema,
  video: mediaSchema,
  audio: mediaSchema,
  document: mediaSchema,
});

const systemSchema = z.object({
  user_id: textSchema.optional(),
  previous_user_id: textSchema.optional(),
  // The sender's new number. Earlier API versions name it new_wa_id.
  wa_id: textSchema.optional(),
  new_wa_id: textSchema.optional(),
});

const messageSchema = contentSchema.extend({
  id: identifierSchema,
  from: textSchema.optional(),
  from_user_id: identifierSchema.optional(),
  // Eleven digits of Unix seconds stay within the range of Date.
  timestamp: z.coerce.number().min(0).max(1e11),
  type: identifierSchema,
  button: z.object({ text: textSchema, payload: textSchema.optional() }).optional(),
  interactive: z.object({ button_reply: optionSchema, list_reply: optionSchema }).optional(),
  context: z.object({ id: textSchema.optional() }).optional(),
  referral: z.object({}).optional(),
  system: systemSchema.optional(),
  edit: z.object({ original_message_id: identifierSchema, message: contentSchema }).optional(),
  revoke: z.object({ original_message_id: identifierSchema }).optional(),
  // Some accounts get an edit or a deletion only as this type, which names no original message.
  unsupported: z.object({ type: textSchema.optional() }).optional(),
});
type WebhookMessage = z.infer<typeof messageSchema>;

const contactSchema = z.object({
  wa_id: textSchema.optional(),
  user_id: textSchema.optional(),
  profile: z.object({ name: textSchema.optional() }).optional(),
});
type WebhookContact = z.infer<typeof contactSchema>;

const statusSchema = z
  .object({
    id: identifierSchema,
    status: z.enum(['sent', 'delivered', 'read', 'failed']),
    biz_opaque_callback_data: idSchema.nullable().catch(null),
    errors: createLenientArraySchema(z.object({ code: z.int32() })),
  })
  .transform((status) => ({
    providerMessageId: status.id,
    messageId: status.biz_opaque_callback_data,
    status: status.status,
    errorCode: status.errors[0]?.code ?? null,
  }));

const changeSchema = z.object({
  value: z.object({
    metadata: z.object({ phone_number_id: identifierSchema }),
    contacts: createLenientArraySchema(contactSchema),
    messages: createLenientArraySchema(messageSchema),
    statuses: createLenientArraySchema(statusSchema),
  }),
});

const payloadSchema = z
  .object({ entry: createLenientArraySchema(z.object({ changes: createLenientArraySchema(changeSchema) })) })
  .catch({ entry: [] });

function findContact(message: WebhookMessage, contacts: WebhookContact[]): WebhookContact | undefined {
  return contacts.find((contact) =>
    message.from ? contact.wa_id === message.from : contact.user_id === message.from_user_id,
  );
}

function toPhone(whatsAppId: string | undefined): string | null {
  const digits = whatsAppId?.replace(/\D/g, '');
  return digits ? `+${digits}` : null;
}

function getMedia(content: z.infer<typeof contentSchema>): z.infer<typeof mediaSchema> {
  return content.image ?? content.video ?? content.audio ?? content.document;
}

function toInboundMessage(message: WebhookMessage, contact?: WebhookContact): InboundMessage {
  const option = message.interactive?.button_reply ?? message.interactive?.list_reply;
  const text = message.text?.body ?? message.button?.text ?? option?.title;
  const media = getMedia(message);
  return {
    providerMessageId: message.id,
    phone: toPhone(message.from),
    userId: message.from_user_id ?? (contact?.user_id || null),
    profileName: contact?.profile?.name || null,
    sentAtMs: message.timestamp * 1000,
    text: text ?? media?.caption ?? '',
    mediaType: text ? null : message.type,
    media: media?.id
      ? { id: media.id, contentType: media.mime_type, fileName: media.filename || null }
      : null,
    replyId: option?.id ?? message.button?.payload ?? null,
    quotedProviderMessageId: message.context?.id || null,
    isFromAd: message.referral !== undefined,
  };
}

function toUserIdChanges({ system }: WebhookMessage): UserIdChange[] {
  if (!system?.user_id || !system.previous_user_id) return [];
  return [{ previousUserId: system.previous_user_id, userId: system.user_id }];
}

function toSenderChange({ edit, revoke, system, from }: WebhookMessage): SenderEvent['change'] | null {
  if (edit) {
    const text = edit.message.text?.body ?? getMedia(edit.message)?.caption ?? '';
    return { type: 'edit', originalProviderMessageId: edit.original_message_id, text };
  }
  if (revoke) return { type: 'deletion', originalProviderMessageId: revoke.original_message_id };
  const previousPhone = toPhone(from);
  const phone = toPhone(system?.wa_id ?? system?.new_wa_id);
  return previousPhone && phone ? { type: 'number_change', previousPhone, phone } : null;
}

function toSenderEvents(message: WebhookMessage): SenderEvent[] {
  const change = toSenderChange(message);
  return change ? [{ providerMessageId: message.id, change }] : [];
}

/** Extracts what the server acts on from a webhook body. It never throws. */
export function parseWebhookPayload(body: unknown): WebhookChange[] {
  const changes = payloadSchema.parse(body).entry.flatMap((entry) => entry.changes);
  return changes.map(({ value }) => ({
    phoneNumberId: value.metadata.phone_number_id,
    messages: value.messages
      .filter((message) => !UNANSWERED_TYPES.includes(message.unsupported?.type ?? message.type))
      .map((message) => toInboundMessage(message, findContact(message, value.contacts)))
      .filter((message) => message.phone ?? message.userId),
    senderEvents: value.messages.flatMap(toSenderEvents),
    statuses: value.statuses,
    userIdChanges: value.messages.flatMap(toUserIdChanges),
  }));
}
