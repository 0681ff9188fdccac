import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Mustache from 'mustache';
import { generateToken } from '../../access/tokens.js';
import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Language } from '../../values/language.js';
import { getBrand } from './service.js';

const pagesDirectory = new URL('../../../pages/', import.meta.url);
const templateByName = Object.fromEntries(
  readdirSync(pagesDirectory).map((fileName) => [
    path.basename(fileName, '.html'),
    readFileSync(new URL(fileName, pagesDirectory), 'utf8'),
  ]),
);

interface PageOptions {
  /** A file of `pages/`, without its extension. */
  template: string;
  language: Language;
  title: string;
  /** Selects the brand. Defaults to the deployment's. */
  unitId?: string;
  status?: number;
  /** Passed to the app by the "Open Cognate" link. */
  invitationToken?: string;
  view?: object;
}

/** Renders a template inside `layout.html`, under the school's name and logo. */
export async function renderPage(context: Context, options: PageOptions): Promise<FileResponse> {
  const { template, language, title, unitId, status, invitationToken, view } = options;
  const { PUBLIC_URL, APP_STORE_URL, PLAY_STORE_URL } = context.config;
  const nonce = generateToken();
  const appQuery = new URLSearchParams({ server: PUBLIC_URL, ...(invitationToken && { invitationToken }) });
  const app = {
    url: `cognate://connect?${appQuery}`,
    address: PUBLIC_URL.replace('https://', ''),
    appStoreUrl: APP_STORE_URL,
    playStoreUrl: PLAY_STORE_URL,
  };
  const labels = getTranslator(language, 'branding')('page', { returnObjects: true });
  const pageView = { ...view, language, title, nonce, app, labels, brand: await getBrand(context, unitId) };
  const getTemplate = (name: string): string | undefined =>
    templateByName[name === 'content' ? template : name];
  return {
    status,
    contentType: 'text/html',
    content: Mustache.render('{{> layout}}', pageView, getTemplate),
    headers: {
      'Content-Security-Policy': `default-src 'none'; img-src 'self'; frame-src 'self'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
    },
  };
}
