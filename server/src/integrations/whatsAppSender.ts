export type WhatsAppRecipient = { phone: string } | { userId: string };

/** Text is delivered only within 24 hours of the recipient's last message. A template always is. */
export type WhatsAppContent =
  | { type: 'text'; body: string }
  | { type: 'template'; name: string; languageCode: string; parameters: string[] };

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

export interface WhatsAppSender {
  send(message: WhatsAppMessage): Promise<WhatsAppSendResult>;
}

const errorCodesByReason: [WhatsAppFailureReason, number[]][] = [
  ['service_unavailable', [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004]],
  ['window_closed', [131047]],
  ['undeliverable', [131026, 131049]],
  ['opted_out', [131050]],
  ['rejected', [100, 131008, 131009]],
  ['template_fault', [132000, 132001, 132005, 132007, 132012, 132015, 132016]],
  ['account_fault', [190, 368, 131031, 131042, 133010]],
];

/** Decides on `errorCode`. `httpStatus` matters only for a code that is absent or unknown. */
export function classifyWhatsAppError(errorCode: number | null, httpStatus = 400): WhatsAppFailure {
  const knownReason = errorCodesByReason.find(([, codes]) => errorCode && codes.includes(errorCode))?.[0];
  const isTransientStatus = httpStatus === 429 || httpStatus >= 500;
  return { errorCode, reason: knownReason ?? (isTransientStatus ? 'service_unavailable' : 'rejected') };
}
