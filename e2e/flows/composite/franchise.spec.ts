import { expect, test } from '@playwright/test';
import { createEmptySchool, getPreviousMonth, logInAsDemo } from '../../support/api';
import {
  findButton,
  findField,
  findText,
  openApp,
  openOtherDevice,
  pressConfirmationButton,
} from '../../support/app';

test("a franchisor sets terms and issues a statement, which the unit's admin finds in the credit ledger", async ({
  page,
  browser,
}) => {
  const admin = await createEmptySchool();
  const { payerId } = await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' });
  await admin.post('/receipts', {
    payerId,
    amount: '5000',
    method: 'pix',
    receivedOn: `${getPreviousMonth()}-15`,
  });
  await openApp(page, await logInAsDemo('franchisor'), `/units/${admin.unitId}`);

  await findButton(page, /Royalties/).click();
  await findButton(page, 'Set terms').click();
  await findField(page, 'Royalty (%)').fill('8');
  await findField(page, 'Marketing fund (%)').fill('2');
  await findField(page, 'Minimum royalty').fill('600');
  await findButton(page, /First month/).click();
  // The options start 12 months ago.
  await page.getByRole('radio').nth(11).click();
  await findButton(page, 'Save').click();
  await findButton(page, /Draft/).click();
  await findButton(page, /Issue R\$\s700[.,]00/).click();
  await pressConfirmationButton(page, 'Issue');
  await expect(findButton(page, 'Share the PDF')).toBeVisible();

  const adminPage = await openOtherDevice(browser, admin, `/units/${admin.unitId}/credit`);
  await findButton(adminPage, /Royalties/).click();
  await expect(findText(adminPage, 'Top-up to the minimum')).toBeVisible();
});

test('an admin opens a lead from the scorecard', async ({ page }) => {
  const admin = await createEmptySchool();
  await admin.post('/leads', { name: 'Lucas Prado', phone: '11988880001' });
  await openApp(page, admin);
  await findButton(page, 'Menu').click();
  await findButton(page, 'Scorecard').click();
  await findButton(page, /Leads won.*0 of 1/).click();
  await findButton(page, /Lucas Prado/).click();
  await expect(page).toHaveURL(/\/leads\//);
});
