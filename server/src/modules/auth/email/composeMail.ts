import Mustache from 'mustache';
import type { MailMessage } from '../../../integrations/mailSender.js';
import type { Language } from '../../../values/language.js';

interface MailContent {
  subject: string;
  greeting?: string;
  introduction: string;
  link?: { label: string; url: string };
  footer: string;
}

const htmlTemplate = `<div lang="{{language}}" style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif;color:#101A33">
  <p style="font-size:21px;font-weight:700;color:#4145CF">Cognate</p>
  {{#greeting}}<p>{{greeting}}</p>{{/greeting}}
  <p>{{introduction}}</p>
  {{#link}}<p><a href="{{url}}" style="display:inline-block;padding:14px 20px;border-radius:14px;background:#4145CF;color:#FFFFFF;font-weight:600;text-decoration:none">{{label}}</a></p>{{/link}}
  <p style="font-size:13px;color:#535A73">{{footer}}</p>
</div>`;

export function composeMail(to: string, language: Language, content: MailContent): MailMessage {
  const { subject, greeting, introduction, link, footer } = content;
  const paragraphs = [greeting, introduction, link && `${link.label}:\n${link.url}`, footer];
  return {
    to,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: Mustache.render(htmlTemplate, { ...content, language }),
  };
}
