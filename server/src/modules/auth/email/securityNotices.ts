import { z } from 'zod';
import type { Context } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { enqueueJobs, type Job } from '../../../jobs/defineJob.js';
import { languageSchema } from '../../../values/language.js';
import { composeMail } from '../../branding/index.js';

const payloadSchema = z.object({
  type: z.enum(['twoFactorEnabled', 'twoFactorDisabled', 'emailChanged', 'paymentDetailsChanged']),
  email: z.string(),
  language: languageSchema,
  parameters: z.record(z.string(), z.string()),
});
type SecurityNotice = z.infer<typeof payloadSchema>;

export const sendSecurityNoticeJob: Job<SecurityNotice> = {
  name: 'send_security_notice',
  payloadSchema,
  pool: 'mail',
};

/** Tells `recipients` of a sensitive change, when the server has mail. `parameters` fill the notice's text. */
export async function enqueueSecurityNotices(
  context: Context,
  type: SecurityNotice['type'],
  recipients: Pick<SecurityNotice, 'email' | 'language'>[],
  parameters: SecurityNotice['parameters'] = {},
): Promise<void> {
  if (!context.adapters.mailSender) return;
  const payloads = recipients.map(({ email, language }) => ({ type, email, language, parameters }));
  await enqueueJobs(context, sendSecurityNoticeJob, payloads);
}

export async function sendSecurityNotice(
  context: Context,
  { type, email, language, parameters }: SecurityNotice,
): Promise<void> {
  const t = getTranslator(language, 'security', 'notices');
  const text = t(type, { replace: parameters, returnObjects: true });
  await context.adapters.mailSender?.sendMail(await composeMail(context, { email, language }, text));
}
