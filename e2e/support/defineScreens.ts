import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { createAccount, createEmptySchool, logInAsDemo, type Account, type DemoRole } from './api';
import { disconnectApi, openApp } from './app';
import { applyDisplayVariant, displayVariants, NARROW_VIEWPORT } from './variants/displayVariants';
import { lengthenApiValues } from './variants/longValues';
import { holdApiRequests, isDataRequest } from './requestRounds';
import { sendUnknownEnumValues } from './variants/unknownValues';

interface ScreenDefinition {
  name: string;
  /** Defaults to the admin. */
  role?: DemoRole | 'signedOut';
  /** Replaces the demo account, for a screen that needs records which the demo school lacks. */
  createAccount?(): Promise<Account>;
  path: string | ((account: Account) => Promise<string>);
  /** Opens a sheet or fills a form. It runs in English, before any change of language. */
  prepare?(page: Page, account: Account): Promise<unknown>;
  /** The screen is also saved for a school with no data. */
  hasEmptyState?: true;
}

// The app writes its cache to storage at most once a second.
const CACHE_WRITE_DELAY_MS = 1_300;
const SETTLE_DELAY_MS = 400;
const MAX_SEQUENTIAL_REQUESTS = 2;
const FAILURE_STATES = ['loading', 'error', 'offline'];

function isApplicable(screen: ScreenDefinition, state: string) {
  if (state === 'empty') return screen.hasEmptyState === true;
  if (state === 'requests' || state === 'unknown-values') return screen.prepare === undefined;
  const isStatic = screen.prepare !== undefined || screen.role === 'signedOut';
  if (FAILURE_STATES.includes(state)) return !isStatic;
  return state === 'loaded' || screen.role !== 'signedOut';
}

async function waitForContent(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function interceptApi(page: Page, state: string) {
  const failure = { status: 500, json: { code: 'internal_error', message: 'simulated', details: {} } };
  if (state === 'loading') await page.route(isDataRequest, () => undefined);
  if (state === 'error') await page.route(isDataRequest, (route) => route.fulfill(failure));
  if (state === 'long-values') await lengthenApiValues(page);
}

async function getScreenAccount(screen: ScreenDefinition, state: string) {
  const { role = 'admin' } = screen;
  if (state !== 'empty')
    return screen.createAccount?.() ?? logInAsDemo(role === 'signedOut' ? 'admin' : role);
  const admin = await createEmptySchool();
  return role === 'secretary' ? createAccount(admin, { role }) : admin;
}

async function openScreen(page: Page, screen: ScreenDefinition, state: string) {
  const account = await getScreenAccount(screen, state);
  const path = typeof screen.path === 'string' ? screen.path : await screen.path(account);
  await interceptApi(page, state);
  if (screen.role === 'signedOut')
    await page.goto(path).then(() => page.getByRole('button').first().waitFor());
  else await openApp(page, account, path);
  if (state === 'requests') return;
  if (state === 'loading') return page.waitForTimeout(SETTLE_DELAY_MS);

  await waitForContent(page);
  if (screen.prepare) await screen.prepare(page, account).then(() => waitForContent(page));
  if (state === 'offline') {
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

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `output/screenshots/${fileName}.png` });
}

async function saveLoadedScreen(page: Page, screenName: string) {
  const violations = await findAccessibilityViolations(page);
  for (const displayVariant of displayVariants) {
    await applyDisplayVariant(page, displayVariant);
    await saveScreenshot(page, `${screenName}.${displayVariant.name}`);
  }
  expect(violations).toEqual([]);
}

/**
 * Saves each screen under `output/screenshots/`, once per Playwright project named `screens:<state>`.
 * The loaded state is saved in every display variant, and checked for accessibility.
 * The project `bench:requests` counts its requests instead.
 */
export function defineScreens(screens: ScreenDefinition[]) {
  for (const screen of screens) {
    test.describe(() => {
      const getState = () => test.info().project.name.split(':')[1];
      // Skipping in a hook avoids opening a page for nothing.
      test.beforeAll(() => test.skip(!isApplicable(screen, getState())));

      test(screen.name, async ({ page }) => {
        const state = getState();
        if (state === 'requests') return checkSequentialRequests(page, screen);
        const pageErrors = state === 'unknown-values' ? await sendUnknownEnumValues(page) : [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await openScreen(page, screen, state);
        if (state === 'long-values') await page.setViewportSize(NARROW_VIEWPORT);
        if (state === 'loaded') await saveLoadedScreen(page, screen.name);
        else await saveScreenshot(page, `${screen.name}.${state}`);
        expect(pageErrors).toEqual([]);
      });
    });
  }
}
