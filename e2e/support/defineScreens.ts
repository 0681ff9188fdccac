import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool, logInAsDemo, type Account, type DemoRole } from './api';
import { disconnectApi, openApp } from './app';
import { holdApiRequests, isDataRequest } from './requestRounds';

interface ScreenDefinition {
  name: string;
  /** Defaults to the admin. */
  role?: DemoRole | 'signedOut';
  path: string | ((account: Account) => Promise<string>);
  /** Opens a sheet or fills a form. It uses English labels, so it runs only in the English variants. */
  prepare?(page: Page, account: Account): Promise<unknown>;
  /** The screen is also saved for a school with no data. */
  hasEmptyState?: true;
}

// The app writes its cache to storage at most once a second.
const CACHE_WRITE_DELAY_MS = 1_300;
const SETTLE_DELAY_MS = 400;
const MAX_SEQUENTIAL_REQUESTS = 2;
const FAILURE_VARIANTS = ['loading', 'error', 'offline'];

function isApplicable(screen: ScreenDefinition, variant: string) {
  if (variant === 'empty') return screen.hasEmptyState === true;
  if (variant === 'requests') return screen.prepare === undefined;
  const isStatic = screen.prepare !== undefined || screen.role === 'signedOut';
  if (FAILURE_VARIANTS.includes(variant)) return !isStatic;
  return !screen.prepare || !['pt-BR', 'es-narrow'].includes(variant);
}

async function waitForContent(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function interceptApi(page: Page, variant: string) {
  const failure = { status: 500, json: { code: 'internal_error', message: 'simulated', details: {} } };
  if (variant === 'loading') await page.route(isDataRequest, () => undefined);
  if (variant === 'error') await page.route(isDataRequest, (route) => route.fulfill(failure));
}

async function openScreen(page: Page, screen: ScreenDefinition, variant: string) {
  const { role = 'admin' } = screen;
  const account =
    variant === 'empty'
      ? await createEmptySchool()
      : await logInAsDemo(role === 'signedOut' ? 'admin' : role);
  const path = typeof screen.path === 'string' ? screen.path : await screen.path(account);
  await interceptApi(page, variant);
  if (role === 'signedOut') await page.goto(path).then(() => page.getByRole('button').first().waitFor());
  else await openApp(page, account, path);
  if (variant === 'requests') return;
  if (variant === 'loading') return page.waitForTimeout(SETTLE_DELAY_MS);

  await waitForContent(page);
  if (screen.prepare) await screen.prepare(page, account).then(() => waitForContent(page));
  if (variant === 'offline') {
    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
    await disconnectApi(page);
    await page.reload();
    await expect(
      page
        .getByText(/offline/i)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await waitForContent(page);
  }
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // These rules concern a web page's document and keyboard focus, which a phone app does not have.
    .disableRules(['document-title', 'aria-hidden-focus', 'scrollable-region-focusable', 'meta-viewport'])
    .exclude('iframe')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
}

async function checkSequentialRequests(page: Page, screen: ScreenDefinition) {
  const releaseRequests = await holdApiRequests(page);
  await openScreen(page, screen, 'requests');
  const rounds = await releaseRequests();
  console.log(`${screen.name}: ${rounds.length} in sequence, ${rounds.flat().length} in all`);
  expect(rounds.length, JSON.stringify(rounds)).toBeLessThanOrEqual(MAX_SEQUENTIAL_REQUESTS);
}

/**
 * Saves each screen under `output/screenshots/`, once per Playwright project named `screens:<variant>`.
 * The project `bench:requests` counts its requests instead.
 */
export function defineScreens(screens: ScreenDefinition[]) {
  for (const screen of screens) {
    test.describe(() => {
      const getVariant = () => test.info().project.name.split(':')[1];
      // Skipping in a hook avoids opening a page for nothing.
      test.beforeAll(() => test.skip(!isApplicable(screen, getVariant())));

      test(screen.name, async ({ page }) => {
        const variant = getVariant();
        if (variant === 'requests') return checkSequentialRequests(page, screen);
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await openScreen(page, screen, variant);
        if (variant === 'accessibility') expect(await findAccessibilityViolations(page)).toEqual([]);
        else await page.screenshot({ path: `output/screenshots/${screen.name}.${variant}.png` });
        expect(pageErrors).toEqual([]);
      });
    });
  }
}
