import Mustache from 'mustache';
import type { PasswordTokenPurpose } from '../../database/schema.generated.js';
import type { MailMessage } from '../../integrations/mailSender.js';
import type { Language, Translations } from '../../values/language.js';

interface Recipient {
  email: string;
  displayName: string;
  unitName: string;
  language: Language;
}

type MailText = Record<'subject' | 'introduction' | 'action' | 'footer', string>;

const greetings: Translations<string> = { en: 'Hello', 'pt-BR': 'Olá', es: 'Hola' };

const getMailText: Record<PasswordTokenPurpose, (unitName: string) => Translations<MailText>> = {
  invitation: (unitName) => ({
    en: {
      subject: `${unitName} invited you to Cognate`,
      introduction: `${unitName} has created a Cognate account for you. Choose a password, then sign in to the app with this email address.`,
      action: 'Choose a password',
      footer: 'This link works once, for 7 days.',
    },
    'pt-BR': {
      subject: `${unitName} convidou você para o Cognate`,
      introduction: `${unitName} criou uma conta no Cognate para você. Escolha uma senha e entre no aplicativo com este e-mail.`,
      action: 'Escolher uma senha',
      footer: 'Este link funciona uma vez, por 7 dias.',
    },
    es: {
      subject: `${unitName} te invitó a Cognate`,
      introduction: `${unitName} creó una cuenta de Cognate para ti. Elige una contraseña e inicia sesión en la aplicación con este correo.`,
      action: 'Elegir una contraseña',
      footer: 'Este enlace funciona una vez, durante 7 días.',
    },
  }),
  reset: (unitName) => ({
    en: {
      subject: 'Reset your Cognate password',
      introduction: `We received a request to reset the password of your account at ${unitName}.`,
      action: 'Choose a new password',
      footer: 'This link works once, for 1 hour. If you did not ask for it, ignore this email.',
    },
    'pt-BR': {
      subject: 'Redefina sua senha do Cognate',
      introduction: `Recebemos um pedido para redefinir a senha da sua conta em ${unitName}.`,
      action: 'Escolher uma nova senha',
      footer: 'Este link funciona uma vez, por 1 hora. Se você não fez o pedido, ignore este e-mail.',
    },
    es: {
      subject: 'Restablece tu contraseña de Cognate',
      introduction: `Recibimos una solicitud para restablecer la contraseña de tu cuenta en ${unitName}.`,
      action: 'Elegir una contraseña nueva',
      footer: 'Este enlace funciona una vez, durante 1 hora. Si no lo pediste, ignora este correo.',
    },
  }),
};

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
  const { subject, introduction, action, footer } = getMailText[purpose](unitName)[language];
  const greeting = `${greetings[language]}, ${displayName}.`;
  return {
    to: email,
    subject,
    text: [greeting, introduction, `${action}:\n${url}`, footer].join('\n\n'),
    html: Mustache.render(htmlTemplate, { language, greeting, introduction, action, footer, url }),
  };
}
