import ipaddr from 'ipaddr.js';
import nodemailer from 'nodemailer';
import { StartupError, type Config } from '../config.js';

const SMTP_TIMEOUT_MS = 15_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The Message-ID header. The default is random. */
  messageId?: string;
}

export interface MailSender {
  /** Rejects when the mail server does not accept the message. */
  sendMail(message: MailMessage): Promise<void>;
}

function isLoopbackHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).range() === 'loopback'
    : /^localhost$/i.test(hostname);
}

/** Without `requireTLS`, a server that offers no STARTTLS gets the password and the links in clear text. */
function applyTlsDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!url.searchParams.has('requireTLS') && !isLoopbackHost(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

/** Returns null when SMTP_URL is unset. */
export function createSmtpMailSender(
  { SMTP_URL, MAIL_FROM }: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs = SMTP_TIMEOUT_MS,
): MailSender | null {
  if (!SMTP_URL) return null;
  if (!MAIL_FROM)
    throw new StartupError('Set MAIL_FROM in the environment or in server/.env: SMTP_URL requires it.');
  const transport = nodemailer.createTransport({
    url: applyTlsDefault(SMTP_URL),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM }).catch((error: Error) => {
        // A refusal quotes the recipient's address, which must not reach the log.
        throw new Error(error.message.replaceAll(message.to, '[recipient]'));
      });
    },
  };
}
