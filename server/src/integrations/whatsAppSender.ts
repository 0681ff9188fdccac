export type WhatsAppRecipient = { phone: string } | { userId: string };

/** A reply button or a list row. The webhook returns the `id` of the selected one as `replyId`. */
export interface WhatsAppOption {
  id: string;
  title: string;
  /** Only a list row shows it. */
  description?: string;
}

export interface WhatsAppFile {
  content: Buffer;
  contentType: string;
  fileName: string;
}

/**
 * A template is delivered at any time, and the other types only within 24 hours of the recipient's last message.
 * A message holds at most 3 `buttons` or 10 `rows`. The sender truncates texts to WhatsApp's limits.
 */
export type WhatsAppContent =
  | { type: 'text'; body: string }
  | { type: 'template'; name: string; languageCode: string; parameters: string[] }
  | { type: 'buttons'; body: string; buttons: WhatsAppOption[] }
  | { type: 'list'; body: string; buttonLabel: string; rows: WhatsAppOption[] }
  | { type: 'file'; file: WhatsAppFile; caption?: string };

export interface WhatsAppMessage {
  /** The OutboundMessage id. WhatsApp returns it with each delivery status. */
  id: string;
  phoneNumberId: string;
  recipient: WhatsAppRecipient;
  content: WhatsAppContent;
}

/** Only `service_unavailable` is worth a retry. */
export type WhatsAppFailureReason =
  | 'service_unavailable'
  | 'window_closed'
  | 'undeliverable'
  | 'opted_out'
  | 'rejected'
  | 'template_fault'
  | 'account_fault';

export interface WhatsAppFailure {
  reason: WhatsAppFailureReason;
  errorCode: number | null;
}

/** Accepted is not delivered: a failure can still arrive as a status. */
export type WhatsAppSendResult =
  { accepted: true; providerMessageId: string } | ({ accepted: false } & WhatsAppFailure);

/** Only `service_unavailable` is worth a retry. `not_found` includes an id older than seven days. */
export type WhatsAppMediaFailureReason = 'service_unavailable' | 'account_fault' | 'not_found' | 'too_large';

export type WhatsAppMediaResult =
  | { downloaded: true; content: Buffer; contentType: string }
  | { downloaded: false; reason: WhatsAppMediaFailureReason };

/** One language of a template, as Meta stores it. */
export interface RegisteredTemplate {
  name: string;
  languageCode: string;
  /** Meta's value, such as APPROVED, PENDING, REJECTED, PAUSED or DISABLED. */
  status: string;
  /** UTILITY, MARKETING or AUTHENTICATION. */
  category: string;
}

export type WhatsAppTemplatesResult =
  { listed: true; templates: RegisteredTemplate[] } | ({ listed: false } & WhatsAppFailure);

/** No method rejects, and none retries. */
export interface WhatsAppSender {
  send(message: WhatsAppMessage): Promise<WhatsAppSendResult>;
  /** `contentType` is what the sender declared, so check `content` before storing it. */
  downloadMedia(mediaId: string, maxBytes: number): Promise<WhatsAppMediaResult>;
  listTemplates(businessAccountId: string): Promise<WhatsAppTemplatesResult>;
}

const permissionErrorCodes = Array.from({ length: 100 }, (_, index) => 200 + index);
const authorizationErrorCodes = [0, 3, 10, 190, 131005, ...permissionErrorCodes];
const senderSetupErrorCodes = [131037, 131042, 131045, 133010];
const senderRestrictionErrorCodes = [368, 130497, 131031, 131048, 131064];

const errorCodesByReason: [WhatsAppFailureReason, number[]][] = [
  ['service_unavailable', [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004]],
  ['window_closed', [131047]],
  ['undeliverable', [131026, 131049]],
  ['opted_out', [131050]],
  ['rejected', [100, 131008, 131009]],
  ['template_fault', [132000, 132001, 132005, 132007, 132008, 132012, 132015, 132016]],
  ['account_fault', [...authorizationErrorCodes, ...senderSetupErrorCodes, ...senderRestrictionErrorCodes]],
];

/** Decides on `errorCode`. `httpStatus` matters only for a code that is absent or unknown. */
export function classifyWhatsAppError(errorCode: number | null, httpStatus = 400): WhatsAppFailure {
  const knownReason = errorCodesByReason.find(
    ([, codes]) => errorCode !== null && codes.includes(errorCode),
  )?.[0];
  const isTransientStatus = httpStatus === 429 || httpStatus >= 500;
  return { errorCode, reason: knownReason ?? (isTransientStatus ? 'service_unavailable' : 'rejected') };
}
