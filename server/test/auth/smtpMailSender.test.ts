import nodemailer from 'nodemailer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { StartupError } from '../../src/config.js';
import { createSmtpMailSender } from '../../src/integrations/mailSender.js';
import { startLoopbackSmtpServer } from '../support/loopbackSmtpServer.js';

const MAIL_FROM = 'School <no-reply@school.example>';
const message = {
  to: 'ana@example.com',
  subject: 'Invitation',
  text: 'Plain body',
  html: '<p>HTML body</p>',
};

async function startSmtpServer() {
  const { deliveries, createUrl } = await startLoopbackSmtpServer();
  const createSender = (password?: string, query = '') =>
    createSmtpMailSender({ SMTP_URL: `${createUrl(password)}${query}`, MAIL_FROM });
  return { deliveries, createSender };
}

test('sendMail delivers the text and HTML parts from MAIL_FROM to the recipient', async () => {
  const { deliveries, createSender } = await startSmtpServer();
  await createSender().sendMail(message);
  expect(deliveries).toEqual([
    {
      sender: 'no-reply@school.example',
      recipients: ['ana@example.com'],
      content: expect.stringMatching(/Subject: Invitation.*Plain body.*<p>HTML body<\/p>/s),
    },
  ]);
});

test('sendMail keeps a line break in the subject from starting a header', async () => {
  const { deliveries, createSender } = await startSmtpServer();
  await createSender().sendMail({ ...message, subject: 'School\r\nBcc: other@example.com' });
  expect(deliveries[0].content).not.toMatch(/^Bcc:/m);
});

test('sendMail rejects when the server refuses the credentials', async () => {
  const { createSender } = await startSmtpServer();
  await expect(createSender('wrong').sendMail(message)).rejects.toThrow('invalid password');
});

test("sendMail's error omits the address of a refused recipient", async () => {
  const { createSender } = await startSmtpServer();
  const delivery = createSender().sendMail({ ...message, to: 'unknown@example.com' });
  await expect(delivery).rejects.toThrow('<[recipient]> has no mailbox');
});

test('sendMail with requireTLS refuses a server that offers no STARTTLS', async () => {
  const { createSender } = await startSmtpServer();
  await expect(createSender('p%40ss', '?requireTLS=true').sendMail(message)).rejects.toThrow('STARTTLS');
});

test.each([
  ['smtp://school:secret@smtp.school.example:587', true],
  ['smtp://192.0.2.1', true],
  ['smtp://localhost.school.example', true],
  ['smtp://smtp.school.example?requireTLS=false', false],
  ['smtp://localhost:1025', false],
  ['smtp://127.0.0.1', false],
  ['smtp://[::1]', false],
])('the transport for %s has requireTLS %s', (SMTP_URL, expectedValue) => {
  const createTransport = vi.spyOn(nodemailer, 'createTransport');
  onTestFinished(() => createTransport.mockRestore());
  createSmtpMailSender({ SMTP_URL, MAIL_FROM });
  expect(Boolean(createTransport.mock.results[0].value.options.requireTLS)).toBe(expectedValue);
});

test('createSmtpMailSender returns null without SMTP_URL', () => {
  expect(createSmtpMailSender({ MAIL_FROM })).toBeNull();
});

test('createSmtpMailSender throws StartupError for SMTP_URL without MAIL_FROM', () => {
  expect(() => createSmtpMailSender({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow(StartupError);
});
