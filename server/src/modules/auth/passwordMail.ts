import type { Context } from '../../context.js';
import type { PasswordTokenPurpose } from '../../database/schema.generated.js';
import { getTranslator } from '../../i18n/translator.js';
import type { MailMessage } from '../../integrations/mailSender.js';
import type { Language } from '../../values/language.js';
import { composeMail } from '../branding/index.js';

interface Recipient {
  email: string;
  displayName: string;
  unitId: string;
  unitName: string;
  language: Language;
  invitesExistingLogin: boolean;
}

export function composePasswordMail(
  context: Context,
  recipient: Recipient,
  purpose: PasswordTokenPurpose,
  url: string,
): Promise<MailMessage> {
  const { displayName, unitName, language } = recipient;
  const t = getTranslator(language, 'auth', 'mail');
  const textKey = recipient.invitesExistingLogin ? 'membership' : purpose;
  const { subject, introduction, action, footer } = t(textKey, { unitName, returnObjects: true });
  const greeting = t('greeting', { name: displayName });
  return composeMail(context, recipient, {
    subject,
    greeting,
    introduction,
    link: { label: action, url },
    footer,
  });
}
