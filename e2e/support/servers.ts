import { spawn } from 'node:child_process';
import { expect, type Page } from '@playwright/test';
import { findButton, findField } from './app';
import { API_URL, PREVIEW_URL } from './environment';

/** Starts another server with one empty school, named "My school". */
export async function startSecondServer() {
  const port = String(Number(new URL(API_URL).port) + 1000);
  const url = `http://127.0.0.1:${port}`;
  const options = ['--database', 'e2e_second', '--reset', '--empty'];
  const child = spawn('node', ['--import', 'tsx', 'dev/main.ts', ...options], {
    cwd: 'server',
    env: { ...process.env, HOST: '127.0.0.1', PORT: port, CORS_ORIGINS: PREVIEW_URL },
    stdio: 'ignore',
  });
  await expect(() => fetch(`${url}/health`)).toPass();
  return { url, stop: () => child.kill() };
}

/** Makes the loopback server at `url` answer as https://`host`. Returns the Authorization headers that it receives. */
export async function publishServer(page: Page, host: string, url = API_URL) {
  const authorizations = new Set<string>();
  await page.routeWebSocket(`wss://${host}/live`, () => undefined);
  await page.route(`https://${host}/**`, async (route) => {
    const { authorization } = route.request().headers();
    if (authorization) authorizations.add(authorization);
    await route
      .fetch({ url: route.request().url().replace(`https://${host}`, url) })
      .then((response) => route.fulfill({ response }))
      // The page can close with a request in flight.
      .catch(() => undefined);
  });
  return authorizations;
}

export async function findSchool(page: Page, address: string) {
  await findField(page, 'School address').fill(address);
  await findButton(page, 'Find school').click();
}

export function requireNewerApp(page: Page) {
  return page.route('**/server-info', async (route) => {
    const response = await route.fetch();
    const changes = { minimumAppVersion: '999.0.0', playStoreUrl: 'https://store.example.com/cognate' };
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}
