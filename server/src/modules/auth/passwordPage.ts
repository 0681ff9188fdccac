import { readFile } from 'node:fs/promises';
import Mustache from 'mustache';
import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { languageSchema, type Language } from '../../values/language.js';
import { findActiveAccountByToken } from './passwordQueries.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './schemas.js';
import { generateToken, hashToken } from './tokens.js';

const pageTemplate = await readFile(new URL('../../../pages/password.html', import.meta.url), 'utf8');

const englishText = {
  invitationTitle: 'Choose your password',
  resetTitle: 'Choose a new password',
  email: 'Email',
  password: 'New password',
  hint: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  reveal: 'Show password',
  submit: 'Save password',
  failure: 'We couldn’t save your password. Check your connection and try again.',
  successTitle: 'Your password is saved',
  successMessage: 'Open the Cognate app and sign in with your email and this password.',
  openApp: 'Open Cognate',
  expiredTitle: 'This link no longer works',
  expiredMessage:
    'It has expired or was already used. To get a new one, tap “Forgot password?” in the Cognate app, or ask your school.',
};

const pageText: Record<Language, typeof englishText> = {
  en: englishText,
  'pt-BR': {
    invitationTitle: 'Escolha sua senha',
    resetTitle: 'Escolha uma nova senha',
    email: 'E-mail',
    password: 'Nova senha',
    hint: `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres.`,
    reveal: 'Mostrar senha',
    submit: 'Salvar senha',
    failure: 'Não foi possível salvar sua senha. Verifique a conexão e tente de novo.',
    successTitle: 'Sua senha foi salva',
    successMessage: 'Abra o aplicativo Cognate e entre com seu e-mail e esta senha.',
    openApp: 'Abrir o Cognate',
    expiredTitle: 'Este link não funciona mais',
    expiredMessage:
      'Ele expirou ou já foi usado. Para receber outro, toque em “Esqueceu a senha?” no aplicativo Cognate ou fale com sua escola.',
  },
  es: {
    invitationTitle: 'Elige tu contraseña',
    resetTitle: 'Elige una contraseña nueva',
    email: 'Correo',
    password: 'Contraseña nueva',
    hint: `Usa al menos ${MIN_PASSWORD_LENGTH} caracteres.`,
    reveal: 'Mostrar contraseña',
    submit: 'Guardar contraseña',
    failure: 'No pudimos guardar tu contraseña. Revisa la conexión e inténtalo de nuevo.',
    successTitle: 'Tu contraseña se guardó',
    successMessage: 'Abre la aplicación Cognate e inicia sesión con tu correo y esta contraseña.',
    openApp: 'Abrir Cognate',
    expiredTitle: 'Este enlace ya no funciona',
    expiredMessage:
      'Caducó o ya se usó. Para recibir otro, toca “¿La olvidaste?” junto a la contraseña en la aplicación Cognate o consulta a tu escuela.',
  },
};

/** The first supported language among `languageTags`, ignoring regions. */
function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    languageSchema.options.filter((language) => language.split('-')[0] === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

/** Opening the page does not use the link up, because mail scanners open links too. */
export async function renderPasswordPage(
  context: Context,
  token: string,
  browserLanguageTags: string[],
): Promise<FileResponse> {
  const account = await findActiveAccountByToken(context, hashToken(token));
  const language = account?.language ?? selectLanguage(browserLanguageTags);
  const text = pageText[language];
  const nonce = generateToken();
  return {
    status: account ? 200 : 410,
    contentType: 'text/html',
    content: Mustache.render(pageTemplate, {
      language,
      nonce,
      text,
      title: text[`${account?.purpose ?? 'expired'}Title`],
      account: account && { email: account.email, unitName: account.unitName },
      minLength: MIN_PASSWORD_LENGTH,
      maxLength: MAX_PASSWORD_LENGTH,
    }),
    headers: {
      'Content-Security-Policy': `default-src 'none'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'; connect-src 'self'; form-action 'none'; base-uri 'none'; frame-ancestors 'none'`,
    },
  };
}
