import type { Page } from '@playwright/test';
import type { Account } from './api';
import { findButton } from './app';
import { API_URL } from './environment';

/** Presses the button that opens the document picker, and picks a file with the given content. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses the button that shares a file. The preview downloads it instead. */
export async function shareFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await findButton(page, buttonName).click();
  return download;
}

/** Posts a file to an upload route, and resolves to the response body. */
export async function uploadFile(account: Account, path: string, fileName: string, content: BlobPart) {
  const body = new FormData();
  body.append('file', new File([content], fileName));
  const headers = { Authorization: `Bearer ${account.session.accessToken}` };
  return (await fetch(API_URL + path, { method: 'POST', headers, body })).json();
}

export function uploadHtmlTemplate(account: Account, name: string, html: string) {
  return uploadFile(account, '/templates', `${name}.html`, html);
}

/** It has no cross-reference table, which a PDF reader rebuilds. Each page is short, so it renders quickly. */
export function createBlankPdf(pageCount: number) {
  const objectNumbers = Array.from({ length: pageCount }, (_value, index) => index + 3);
  return [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    `2 0 obj <</Type /Pages /Count ${pageCount} /Kids [${objectNumbers.map((number) => `${number} 0 R`).join(' ')}]>> endobj`,
    ...objectNumbers.map(
      (number) => `${number} 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 600 200]>> endobj`,
    ),
    'trailer <</Root 1 0 R>>',
  ].join('\n');
}
