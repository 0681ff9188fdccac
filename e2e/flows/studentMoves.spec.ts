import { expect, test } from '@playwright/test';
import { createEmptySchool } from '../support/api';
import { findButton, findText, openApp, pressConfirmationButton } from '../support/app';

test('one unit requests a move, and the other accepts it from Home', async ({ page, browser }) => {
  const sender = await createEmptySchool();
  const receiver = await createEmptySchool();
  const { name: receiverName } = await receiver.get(`/units/${receiver.unitId}`);
  const student = await sender.post('/people', { kind: 'student', fullName: 'Noa Ferraz' });

  await openApp(page, sender, `/people/${student.id}`);
  await findButton(page, 'More actions').click();
  await findButton(page, /Move to another unit/).click();
  await findButton(page, /New unit/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(receiverName);
  await findButton(page, receiverName).click();
  await findButton(page, 'Send request').click();
  await expect(findText(page, `Waiting for ${receiverName} to accept the move`)).toBeVisible();

  const receiverPage = await browser.newPage();
  await openApp(receiverPage, receiver, '/');
  await findButton(receiverPage, /Noa Ferraz/).click();
  await findButton(receiverPage, 'Accept student').click();
  await pressConfirmationButton(receiverPage, 'Accept');
  await expect(findButton(receiverPage, /Came from/)).toBeVisible();
  await expect(findText(page, `Moved to ${receiverName}`)).toBeVisible();
});
