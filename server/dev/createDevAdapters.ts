import type { Adapters } from '../src/integrations/adapters.js';
import { systemClock } from '../src/integrations/clock.js';
import { consoleMailSender } from './consoleMailSender.js';
import { consoleWhatsAppSender } from './consoleWhatsAppSender.js';
import { FakeLanguageModel } from './FakeLanguageModel.js';
import { FakePaymentGateway } from './FakePaymentGateway.js';

/** Stand-ins that need no account and no network. */
export function createDevAdapters(): Adapters {
  return {
    clock: systemClock,
    mailSender: consoleMailSender,
    whatsAppSender: consoleWhatsAppSender,
    languageModel: new FakeLanguageModel(),
    paymentGateway: process.env.FAKE_PAYMENT_GATEWAY === 'off' ? null : new FakePaymentGateway(),
  };
}
