import { FakeLanguageModel } from '../../dev/FakeLanguageModel.js';
import { FakePaymentGateway } from '../../dev/FakePaymentGateway.js';
import { FakeClock } from './FakeClock.js';
import { FakeMailSender } from './FakeMailSender.js';
import { FakeWhatsAppSender } from './FakeWhatsAppSender.js';

export function createFakeAdapters() {
  const clock = new FakeClock();
  return {
    clock,
    mailSender: new FakeMailSender(),
    whatsAppSender: new FakeWhatsAppSender(clock),
    languageModel: new FakeLanguageModel(),
    paymentGateway: new FakePaymentGateway(),
  };
}
