import { expect, test, type Page } from '@playwright/test';
import { createAccount, createEmptySchool, getSchoolDate } from '../support/api';
import { findButton, findField, findText, openApp, openTab } from '../support/app';
import { createBlankPdf, pickFile, shareFile, uploadHtmlTemplate } from '../support/files';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

function findDocumentBody(page: Page) {
  return page.locator('iframe').filter({ visible: true }).contentFrame().locator('body');
}

async function createSchoolWithTemplate(html: string) {
  const admin = await createEmptySchool('Read & Speak <Centro>');
  const student = await admin.post('/people', { kind: 'student', fullName: "Lia D'Ávila" });
  const template = await uploadHtmlTemplate(admin, 'Terms', html);
  const generateDocument = () => admin.post('/documents', { templateId: template.id, studentId: student.id });
  return { admin, student, generateDocument };
}

async function generateContract(page: Page) {
  await page.getByRole('button', { name: 'Contract', exact: true }).click();
  await expect(page.getByRole('radio', { name: /Terms/ })).toBeChecked();
  await findButton(page, /^Generate$/).click();
}

test('acceptance check 8: an empty docId blocks the contract and is listed', async ({ page }) => {
  const { admin, student } = await createSchoolWithTemplate('<p>{{student.docId}}</p>');
  await openApp(page, admin, `/people/${student.id}`);
  await generateContract(page);
  await expect(findButton(page, /Document ID.*student\.docId/)).toBeVisible();
  expect((await admin.get('/documents')).items).toEqual([]);
});

test('a missing field opens its form, and the contract then shows the exact values', async ({ page }) => {
  const { admin, student } = await createSchoolWithTemplate(
    '{{student.fullName}}, {{student.docId}}, {{unit.name}}',
  );
  await openApp(page, admin, `/people/${student.id}`);
  await generateContract(page);
  await findButton(page, /student\.docId/).click();
  await findField(page, 'Document ID').fill('00123');
  await findButton(page, 'Save').click();
  await generateContract(page);
  await expect(findDocumentBody(page)).toHaveText("Lia D'Ávila, 00123, Read & Speak <Centro>");
});

test('a school with no template gets the starter from the contract sheet', async ({ page }) => {
  const admin = await createEmptySchool();
  const student = await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' });
  // The demo network publishes a template to every unit.
  await page.route('**/templates?*', (route) => route.fulfill({ json: { items: [], nextCursor: null } }), {
    times: 1,
  });
  await openApp(page, admin, `/people/${student.id}`);
  await page.getByRole('button', { name: 'Contract', exact: true }).click();
  await findButton(page, 'Use our starter contract').click();
  await expect(page.getByRole('radio', { name: /Enrolment contract/ })).toBeChecked();
});

test('an uploaded template flags an unknown tag with the nearest one', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/templates');
  await findButton(page, 'Add a template').click();
  await pickFile(page, /Upload your contract/, 'Terms.html', '{{student.fulName}}');
  await expect(findText(page, 'Did you mean {{student.fullName}}?')).toBeVisible();
});

test("a script in a template's preview does not run", async ({ page }) => {
  const admin = await createEmptySchool();
  const { id } = await uploadHtmlTemplate(
    admin,
    'Terms',
    '<p>Terms</p><script>document.write("ran")</script>',
  );
  await openApp(page, admin, `/templates/${id}`);
  await openTab(page, 'Sample preview');
  await expect(findDocumentBody(page)).toHaveText('Terms');
});

test('a photo is attached as the signed copy and shown', async ({ page }) => {
  const { admin, generateDocument } = await createSchoolWithTemplate('{{today}}');
  await openApp(page, admin, `/documents/${(await generateDocument()).id}`);
  await findButton(page, 'Add signed copy').click();
  await pickFile(page, 'Take a photo', 'photo.png', ONE_PIXEL_PNG);
  await expect(findDocumentBody(page).getByRole('img')).toBeVisible();
});

test('a student opens and shares their contract', async ({ page }) => {
  const { admin, student, generateDocument } = await createSchoolWithTemplate('{{student.fullName}}');
  await generateDocument();
  await openApp(page, await createAccount(admin, { role: 'student', personId: student.id }), '/my-documents');
  await findButton(page, /Terms/).click();
  expect((await shareFile(page, 'Share')).suggestedFilename()).toContain("Terms - Lia D'Ávila.pdf");
});

test('a missing installment table opens the invoice form for the chosen enrolment', async ({ page }) => {
  const { admin, student } = await createSchoolWithTemplate('{{#installments}}{{amount}}{{/installments}}');
  const teacher = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const term = {
    startDate: getSchoolDate(),
    endDate: getSchoolDate(60),
    slots: [{ weekday: 1, start: '18:00', minutes: 60 }],
  };
  for (const name of ['English B1', 'Spanish A1']) {
    const { id } = await admin.post('/classes', {
      ...term,
      name,
      level: 'A1',
      teacherId: teacher.id,
      capacity: 5,
    });
    await admin.post('/enrolments', { classId: id, studentId: student.id });
  }
  const generateSpanishContract = async () => {
    await generateContract(page);
    await page.getByRole('radio', { name: 'Spanish A1' }).click();
    await findButton(page, /^Generate$/).click();
  };

  await openApp(page, admin, `/people/${student.id}`);
  await generateSpanishContract();
  await findButton(page, /Tuition invoice/).click();
  await findField(page, 'Description').fill('Spanish A1');
  await findField(page, 'Unit price').fill('450');
  await findButton(page, /^Issue/).click();
  await findButton(page, 'Back').click();
  await generateSpanishContract();
  await expect(findDocumentBody(page)).toHaveText('R$450.00');
});

test('a previewed contract is generated and accepted at the desk', async ({ page }) => {
  const { admin, student } = await createSchoolWithTemplate('{{student.fullName}}');
  await openApp(page, admin, `/people/${student.id}`);
  await page.getByRole('button', { name: 'Contract', exact: true }).click();
  await findButton(page, 'Preview').click();
  await expect(findDocumentBody(page)).toHaveText("Lia D'Ávila");
  await findButton(page, /^Generate$/).click();
  await findButton(page, 'Accept on this phone').click();
  await page.getByRole('checkbox').click();
  await findButton(page, /^Accept$/).click();
  expect((await shareFile(page, 'PDF record')).suggestedFilename()).toContain("Lia D'Ávila.pdf");
});

test('a payer accepts from their home in three taps', async ({ page }) => {
  const { admin, student, generateDocument } = await createSchoolWithTemplate('{{student.fullName}}');
  await generateDocument();
  await openApp(page, await createAccount(admin, { role: 'student', personId: student.id }), '/');
  await findButton(page, /A contract to accept/)
    .first()
    .click();
  await page.getByRole('checkbox').click();
  await findButton(page, /^Accept$/).click();
  await expect(findText(page, /Accepted in the app/)).toBeVisible();
});

test('a payer without an account accepts through a private link', async ({ page }) => {
  const { admin, generateDocument } = await createSchoolWithTemplate('Terms for {{student.fullName}}');
  const { url } = await admin.post(`/documents/${(await generateDocument()).id}/acceptance-links`, {});
  await page.goto(url);
  await expect(findDocumentBody(page)).toHaveText("Terms for Lia D'Ávila");
  await page.getByLabel('Your full name').fill("Lia D'Ávila");
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('heading', { name: 'Contract accepted' })).toBeVisible();
});

test('an attached PDF scrolls to its last page', async ({ page }) => {
  const { admin, student } = await createSchoolWithTemplate('{{today}}');
  await openApp(page, admin, `/people/${student.id}?tab=documents`);
  await findButton(page, 'Attach a document').click();
  await pickFile(page, 'Choose a file', 'School report.pdf', createBlankPdf(7));
  await findButton(page, 'Save').click();
  await findButton(page, /School report/).click();
  await findText(page, 'Page 1 of 7').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(findText(page, 'Page 7 of 7')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
