import type { MailSender } from '../src/integrations/mailSender.js';

export const consoleMailSender: MailSender = {
  async sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n${text}\n`);
  },
};
