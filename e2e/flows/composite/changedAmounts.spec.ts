import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createEmptySchool, logInAsDemo } from '../../support/api';
import { findButton, findText, openApp, pressConfirmationButton } from '../../support/app';
import { createBilledStudent } from '../../support/createBilledStudent';
import { API_URL } from '../../support/environment';

test('Pay charges a first late fee only after it has shown the new amount', async ({ page }) => {
  const { admin, student, invoicePath } = await createBilledStudent();
  await openApp(page, student);
  await page.route(`${API_URL}/installments/*/pay`, async (route) => {
    await admin.patch('/settings', { lateFeePct: 10 });
    await route.continue();
  });
  await findButton(page, /^Pay$/).click();
  await findButton(page, /^Pay R\$\s100/).click();
  await findText(page, /The amount changed from R\$\s100.00 to R\$\s110.00/).waitFor();
  await findButton(page, /^Pay R\$\s110/).click();
  await findButton(page, 'Share receipt').waitFor();
  expect((await admin.get(invoicePath)).payments).toHaveLength(1);
});

test('Confirm order asks again when the order was repriced meanwhile', async ({ page }) => {
  const franchisor = await logInAsDemo('franchisor');
  const admin = await createEmptySchool();
  await franchisor.post(`/units/${admin.unitId}/credit-transactions`, { amount: '500', note: 'Deposit' });
  const book = await franchisor.post('/catalogue-items', {
    title: `Workbook ${randomUUID().slice(0, 8)}`,
    format: 'physical',
  });
  const { id, lines } = await admin.post('/orders', { lines: [{ catalogueItemId: book.id, qty: 5 }] });
  const setPrice = (unitPrice) =>
    franchisor.post(`/orders/${id}/price`, { lines: [{ id: lines[0].id, unitPrice }] });
  await admin.post(`/orders/${id}/submit`);
  await setPrice('20');
  await openApp(page, franchisor, `/orders/${id}`);
  await findButton(page, 'Confirm order').click();
  await setPrice('60');
  await pressConfirmationButton(page, 'Confirm');
  await findButton(page, /^Confirm R\$\s300/).click();
  await expect(findButton(page, /200.00.*Current balance/)).toBeVisible();
});
