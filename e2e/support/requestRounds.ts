import type { Page, Route } from '@playwright/test';
import { API_URL } from './environment';

const QUIET_PERIOD_MS = 600;

export function isDataRequest(url: URL) {
  return url.origin === API_URL && url.pathname !== '/health';
}

/** Resolves once the page has nothing left to render. */
export async function waitForIdlePage(page: Page) {
  await page.waitForTimeout(QUIET_PERIOD_MS);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

/**
 * Holds back every API request. The returned function answers the held requests together, again and again
 * until the page sends no more, and resolves to the paths of each round. A request in round n depends on
 * a response of round n - 1.
 */
export async function holdApiRequests(page: Page) {
  const heldRoutes: Route[] = [];
  await page.route(isDataRequest, (route) => heldRoutes.push(route));
  // The socket's ready message refetches in the background, which the screen does not wait for.
  await page.routeWebSocket(/\/live$/, () => undefined);

  return async function releaseRequests() {
    const rounds: string[][] = [];
    await waitForIdlePage(page);
    while (heldRoutes.length > 0) {
      const routes = heldRoutes.splice(0);
      rounds.push(routes.map((route) => new URL(route.request().url()).pathname));
      await Promise.all(routes.map(async (route) => route.fulfill({ response: await route.fetch() })));
      await waitForIdlePage(page);
    }
    return rounds;
  };
}
