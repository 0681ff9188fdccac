import { FakeLanguageModel } from '../../dev/FakeLanguageModel.js';
import { FakeClock } from './FakeClock.js';
import { FakeWhatsAppSender } from './FakeWhatsAppSender.js';

export function createFakeAdapters() {
  const clock = new FakeClock();
  return {
    clock,
    whatsAppSender: new FakeWhatsAppSender(clock),
    languageModel: new FakeLanguageModel(),
  };
}
