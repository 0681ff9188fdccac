import type { Page } from '@playwright/test';
import { isDataRequest } from '../requestRounds';

/** Passes each value of the API's JSON responses to GET requests through `reviver`. */
export function rewriteApiValues(page: Page, reviver) {
  return page.route(isDataRequest, async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    return route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  });
}
