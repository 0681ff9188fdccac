import Mustache from 'mustache';
import type { Context } from '../../context.js';
import type { MailMessage } from '../../integrations/mailSender.js';
import type { Language } from '../../values/language.js';
import { getBrand } from './service.js';

interface MailRecipient {
  email: string;
  language: Language;
  /** Selects the brand. Defaults to the deployment's. */
  unitId?: string;
}

interface MailContent {
  subject: string;
  greeting?: string;
  introduction: string;
  link?: { label: string; url: string };
  footer: string;
}

const htmlTemplate = `<div lang="{{language}}" style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif;color:#101A33">
  {{#brand.logoUrl}}<img src="{{.}}" alt="" height="48">{{/brand.logoUrl}}
  <p style="font-size:21px;font-weight:700;color:#4145CF">{{brand.name}}</p>
  {{#greeting}}<p>{{greeting}}</p>{{/greeting}}
  <p style="white-space:pre-line">{{introduction}}</p>
  {{#link}}<p><a href="{{url}}" style="display:inline-block;padding:14px 20px;border-radius:14px;background:#4145CF;color:#FFFFFF;font-weight:600;text-decoration:none">{{label}}</a></p>{{/link}}
  <p style="font-size:13px;color:#535A73">{{footer}}</p>
</div>`;

/** A message under the school's name and logo. */
export async function composeMail(
  context: Context,
  { email, language, unitId }: MailRecipient,
  content: MailContent,
): Promise<MailMessage> {
  const { subject, greeting, introduction, link, footer } = content;
  const brand = await getBrand(context, unitId);
  const paragraphs = [greeting, introduction, link && `${link.label}:\n${link.url}`, footer, brand.name];
  return {
    to: email,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: Mustache.render(htmlTemplate, { ...content, language, brand }),
  };
}
