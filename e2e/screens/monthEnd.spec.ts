import type { Page } from '@playwright/test';
import { findButton, findField } from '../support/app';
import { createTillSchool } from '../support/createTillSchool';
import { defineScreens } from '../support/defineScreens';
import { API_URL } from '../support/environment';

const PAYMENTS_PATH = '/finance?tab=payments';

async function createClosedTill() {
  const admin = await createTillSchool();
  const count = { openingFloat: '200', cashRemoved: '50', countedAmount: '227.50' };
  await admin.post('/till-closings', { ...count, note: 'Paid the courier from the drawer.' });
  return admin;
}

/** The response is simulated, because a real job leaves this status too quickly or never reaches it. */
async function showExportStatus(page: Page, status: string) {
  const now = Date.now();
  const dates = { createdAt: new Date(now), expiresAt: new Date(now + 86_400_000) };
  const dataExport = { id: 'export-1', status, progressPct: 42, byteLength: 48_300_000, ...dates };
  await page.route(`${API_URL}/data-exports`, (route) => route.fulfill({ json: dataExport }));
  await page.route(`${API_URL}/data-exports/latest`, (route) => route.fulfill({ json: { dataExport } }));
  await findButton(page, 'Export everything').click();
}

async function attachPhoto(page: Page) {
  const buffer = await page.screenshot();
  await findButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Choose from the library').click();
  await (await fileChooser).setFiles({ name: 'bill.png', mimeType: 'image/png', buffer });
  await findButton(page, 'Change photo').scrollIntoViewIfNeeded();
}

defineScreens([
  { name: 'month-end', path: '/month-end', hasEmptyState: true },
  {
    name: 'month-end-lock',
    path: '/month-end',
    prepare: (page) => findButton(page, 'Lock this period').click(),
  },
  {
    name: 'month-end-unlock',
    createAccount: createTillSchool,
    path: '/month-end',
    prepare: (page) => findButton(page, 'Unlock this period').click(),
  },
  {
    name: 'payments-period-sheet',
    path: PAYMENTS_PATH,
    prepare: (page) => findButton(page, /^Period/).click(),
  },
  {
    name: 'payments-month',
    path: PAYMENTS_PATH,
    prepare: async (page) => {
      await findButton(page, /^Period/).click();
      await page.getByRole('checkbox', { name: 'Last month' }).click();
    },
  },
  { name: 'till-secretary', role: 'secretary', path: PAYMENTS_PATH },
  {
    name: 'till-count',
    createAccount: createTillSchool,
    path: PAYMENTS_PATH,
    prepare: async (page) => {
      await findButton(page, 'Close my till').click();
      await findField(page, 'Cash counted').fill('75');
      await page.getByText('Short').waitFor();
    },
  },
  { name: 'till-closed', createAccount: createClosedTill, path: PAYMENTS_PATH },
  {
    name: 'till-closing',
    createAccount: createClosedTill,
    path: PAYMENTS_PATH,
    prepare: (page) => findButton(page, /Till closed/).click(),
  },
  {
    name: 'expense-photo',
    createAccount: createTillSchool,
    path: async (account) => `/expenses/${(await account.get('/expenses')).items[0].id}`,
    prepare: attachPhoto,
  },
  { name: 'data-export', path: '/settings/export' },
  ...['running', 'ready', 'failed'].map((status) => ({
    name: `data-export-${status}`,
    path: '/settings/export',
    prepare: (page: Page) => showExportStatus(page, status),
  })),
]);
