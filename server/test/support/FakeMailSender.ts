import type { MailMessage } from '../../src/integrations/mailSender.js';

export class FakeMailSender {
  readonly messages: MailMessage[] = [];
  isFailing = false;

  async sendMail(message: MailMessage) {
    if (this.isFailing) throw new Error('FakeMailSender is set to fail');
    this.messages.push(message);
  }

  getMessagesTo(email: string) {
    return this.messages.filter((message) => message.to === email);
  }
}
