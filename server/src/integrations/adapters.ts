import type { Clock } from './clock.js';
import type { LanguageModel } from './languageModel.js';
import type { MailSender } from './mailSender.js';
import type { PaymentGateway } from './paymentGateway.js';
import type { WhatsAppSender } from './whatsAppSender.js';

/** The outside world. An integration that is not configured is null. */
export interface Adapters {
  clock: Clock;
  mailSender: MailSender | null;
  whatsAppSender: WhatsAppSender | null;
  languageModel: LanguageModel | null;
  paymentGateway: PaymentGateway | null;
}
