import Mustache from 'mustache';
import type { PasswordTokenPurpose } from '../../database/schema.generated.js';
import { getTranslator } from '../../i18n/translator.js';
import type { MailMessage } from '../../integrations/mailSender.js';
import type { Language } from '../../values/language.js';

interface Recipient {
  email: string;
  displayName: string;
  unitName: string;
  language: Language;
  invitesExistingLogin: boolean;
}

const htmlTemplate = `<div lang="{{language}}" style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif;color:#101A33">
  <p style="font-size:21px;font-weight:700;color:#4145CF">Cognate</p>
  <p>{{greeting}}</p>
  <p>{{introduction}}</p>
  <p><a href="{{url}}" style="display:inline-block;padding:14px 20px;border-radius:14px;background:#4145CF;color:#FFFFFF;font-weight:600;text-decoration:none">{{action}}</a></p>
  <p style="font-size:13px;color:#535A73">{{footer}}</p>
</div>`;

export function composePasswordMail(
  recipient: Recipient,
  purpose: PasswordTokenPurpose,
  url: string,
): MailMessage {
  const { email, displayName, unitName, language } = recipient;
  const t = getTranslator(language, 'auth', 'mail');
  const textKey = recipient.invitesExistingLogin ? 'membership' : purpose;
  const { subject, introduction, action, footer } = t(textKey, { unitName, returnObjects: true });
  const greeting = t('greeting', { name: displayName });
  return {
    to: email,
    subject,
    text: [greeting, introduction, `${action}:\n${url}`, footer].join('\n\n'),
    html: Mustache.render(htmlTemplate, { language, greeting, introduction, action, footer, url }),
  };
}
