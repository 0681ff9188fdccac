import type { Page } from '@playwright/test';

/** Returns a function that reads how many taps the page has received. */
export async function countTaps(page: Page) {
  await page.evaluate(() => {
    sessionStorage.tapCount = 0;
    addEventListener('pointerdown', () => sessionStorage.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => Number(sessionStorage.tapCount));
}
