import type { Page, Request } from '@playwright/test';

const TEXTBOOK_HTML = `<meta name="viewport" content="width=device-width">
  <body style="font-family: sans-serif; padding: 12px"><h1>Unit 4</h1><p>Telling stories in the past</p></body>`;

/** Answers the textbook links locally, and returns their requests as they are made. */
export async function serveTextbooks(page: Page) {
  const requests: Request[] = [];
  await page.route('https://example.com/**', (route) => {
    requests.push(route.request());
    return route.fulfill({ contentType: 'text/html', body: TEXTBOOK_HTML });
  });
  return requests;
}

export async function chooseFirstBooks(page: Page) {
  await page.getByRole('dialog').getByRole('checkbox').nth(0).click();
  await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
}
