import { expect, type Browser, type Page } from '@playwright/test';
import type { Account } from './api';
import { API_URL } from './environment';

/** Opens the app at `path`, already signed in. */
export async function openApp(page: Page, account: Account, path = '/') {
  const session = JSON.stringify({ ...account.session, selectedUnitId: null });
  await page.addInitScript((json) => {
    // Only the first load is signed in by the test. After that, the app's own storage decides.
    if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    localStorage.setItem('session', json);
  }, session);
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

export async function openOtherDevice(browser: Browser, account: Account, path: string) {
  const page = await browser.newPage();
  await openApp(page, account, path);
  return page;
}

/** Screens under the top one stay in the document, so these locators match only what is visible. */
export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true }).last();
}

export function findField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).last();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).filter({ visible: true }).last().click();
}

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await findField(page, 'Email').fill(email);
  await findField(page, 'Password').fill(password);
  await findButton(page, 'Sign in').click();
}

export function pressConfirmationButton(page: Page, buttonName: string) {
  return page.getByRole('alertdialog').getByRole('button', { name: buttonName, exact: true }).click();
}

/** Makes the API unreachable while the app itself can still be reloaded, as on a phone. */
export function disconnectApi(page: Page) {
  return page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectApi(page: Page) {
  return page.unroute(`${API_URL}/**`);
}

/** Lets the next `count` requests to `path` reach the server, and drops their responses. */
export function dropResponses(page: Page, path: string, count: number) {
  return page.route(API_URL + path, (route) => route.fetch().then(() => route.abort('connectionreset')), {
    times: count,
  });
}
