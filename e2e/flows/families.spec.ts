import { expect, test } from '@playwright/test';
import { createAccount, createEmptySchool } from '../support/api';
import { findButton, findField, findText, openApp, pressConfirmationButton } from '../support/app';

async function createFamily() {
  const admin = await createEmptySchool();
  const student = await admin.post('/people', {
    kind: 'student',
    fullName: 'Bruno Carvalho',
    address: 'Rua Augusta, 12',
    guardian: { fullName: 'Paula Carvalho' },
  });
  return { admin, student, path: `/people/${student.id}` };
}

test('an admin replaces a guardian, then adds a sibling who shares the new one', async ({ page }) => {
  const { admin, path } = await createFamily();
  await openApp(page, admin, path);
  await findButton(page, /^Paula Carvalho/).click();
  await findButton(page, /^Replace/).click();
  await findField(page, 'Guardian’s name').fill('Olga Reis');
  await findButton(page, 'Save').click();

  await findButton(page, 'Add to the family').click();
  await findButton(page, /^Add a sibling/).click();
  await findField(page, 'Full name').fill('Clara Carvalho');
  await findButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Clara Carvalho' }).waitFor();

  await expect(findButton(page, /^Olga Reis.*pays/)).toBeVisible();
});

test('a removed guardian loses the child while the app is open, from the stored cache too', async ({
  page,
}) => {
  const { admin, student, path } = await createFamily();
  const { id: guardianId } = await admin.post(`${path}/guardians`, { fullName: 'Rui Carvalho' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, await createAccount(admin, { role: 'guardian', guardianId }), '/');
  await expect.poll(readStorage).toContain(student.id);

  await admin.delete(`${path}/guardians/${guardianId}`);

  await expect.poll(readStorage).not.toContain(student.id);
});

test('a guardian who stops paying loses the Invoices tab', async ({ page }) => {
  const { admin, student, path } = await createFamily();
  const { guardianId } = student;
  await openApp(page, await createAccount(admin, { role: 'guardian', guardianId }), '/');
  await findText(page, /^Bruno/).waitFor();
  await page.getByRole('tab', { name: 'Invoices' }).waitFor();

  await admin.patch(`${path}/guardians/${guardianId}`, { pays: false });

  await expect(page.getByRole('tab', { name: 'Invoices' })).toBeHidden();
});

test("a chosen photo appears on the student's record", async ({ page }) => {
  const { admin, path } = await createFamily();
  await openApp(page, admin, path);
  await findButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Choose from the library').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(findButton(page, 'Change the photo').locator('img')).toHaveJSProperty('naturalWidth', 512);
});

test('a student who could be deleted can be archived instead', async ({ page }) => {
  const { admin, path } = await createFamily();
  await openApp(page, admin, path);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Delete').waitFor();
  await findButton(page, /^Archive/).click();
  await pressConfirmationButton(page, 'Archive');
  await expect(findButton(page, 'Restore')).toBeVisible();
});
