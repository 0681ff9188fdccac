import { expect, test } from '@playwright/test';
import { createEmptySchool, getSchoolDate } from '../support/api';
import { findButton, findText, openApp, pressConfirmationButton } from '../support/app';
import { shareFile } from '../support/files';

async function createArchivedStudent() {
  const admin = await createEmptySchool();
  const { id } = await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' });
  const items = [{ description: 'Tuition', quantity: 1, unitPrice: '100.00' }];
  await admin.post('/invoices', {
    studentId: id,
    kind: 'tuition',
    items,
    installmentCount: 1,
    firstDueDate: getSchoolDate(),
  });
  await admin.delete(`/people/${id}`);
  return { admin, path: `/people/${id}` };
}

test("an admin exports a person's data", async ({ page }) => {
  const { admin, path } = await createArchivedStudent();
  await openApp(page, admin, path);
  await findButton(page, 'More actions').click();
  expect((await shareFile(page, /Export personal data/)).suggestedFilename()).toBe('Lia Prado.zip');
});

test('an admin anonymizes an archived person, and decides on the other mentions', async ({ page }) => {
  const { admin, path } = await createArchivedStudent();
  const texts = { address: 'Rua Lia Prado, 12', notes: 'Cousin of Lia Prado' };
  const cousin = await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro', ...texts });
  await openApp(page, admin, path);
  await findButton(page, 'More actions').click();
  await findButton(page, /Anonymize/).click();
  await page.getByRole('checkbox', { name: /Cousin of/ }).click();
  await findButton(page, 'Erase personal data').click();
  await pressConfirmationButton(page, 'Anonymize');
  await expect(findText(page, /^Anonymized\./)).toBeVisible();
  await expect(findText(page, /^Anonymous [0-9A-F]{6}$/)).toBeVisible();
  expect(await admin.get(`/people/${cousin.id}`)).toMatchObject({
    address: texts.address,
    notes: expect.stringMatching(/^Cousin of Anonymous/),
  });
});
