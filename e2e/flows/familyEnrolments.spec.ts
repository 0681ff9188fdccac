import { expect, test, type Page } from '@playwright/test';
import { findButton, findField, findText, openApp, openTab } from '../support/app';
import { countTaps } from '../support/countTaps';
import { createFamilySchool } from '../support/createFamilySchool';

async function tapAndType(page: Page, label: string, text: string) {
  await findField(page, label).click();
  await page.keyboard.type(text);
}

function chooseClass(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).filter({ hasText: 'seats', visible: true }).first().click();
}

test('enrolling two siblings takes 15 taps from Home, and gives one receipt', async ({ page }) => {
  const admin = await createFamilySchool();
  await openApp(page, admin);
  const getTapCount = await countTaps(page);

  await openTab(page, 'People');
  await findButton(page, 'Enrol a family').click();
  await expect(findField(page, 'Adult who pays')).toBeFocused();
  await page.keyboard.type('Rita Alves');
  await tapAndType(page, 'Phone', '11955554444');
  await tapAndType(page, 'Email', `rita.${crypto.randomUUID()}@example.com`);
  await tapAndType(page, 'Learner’s name', 'Tomás Alves');
  await tapAndType(page, 'Birth date', '05032013');
  await findButton(page, 'Add a learner').click();
  await page.keyboard.type('Inês Alves');
  await tapAndType(page, 'Birth date', '21082018');
  await findButton(page, 'Next').click();
  await chooseClass(page, /Teens A2/);
  await chooseClass(page, /Kids A1/);
  await page
    .getByRole('checkbox', { name: /Sibling/ })
    .last()
    .click();
  await findButton(page, 'Next').click();
  await page.getByRole('tab', { name: 'Pix' }).click();
  await findButton(page, /^Enrol and take R\$\s?740\.00/).click();

  await expect(findText(page, '2 learners enrolled')).toBeVisible();
  await expect(findText(page, 'Invitation emailed')).toBeVisible();
  expect(await getTapCount()).toBe(15);
  await findButton(page, /^Receipt 1/).click();
  await expect(findText(page, 'Pix')).toBeVisible();
});

test("a request from the enrolment page is enrolled with the family's existing guardian", async ({
  page,
}) => {
  const admin = await createFamilySchool();
  const guardian = { fullName: 'Rita M. Alves', phone: '11955554444' };
  const { guardianId } = await admin.post('/people', { kind: 'student', fullName: 'Rui Alves', guardian });
  await openApp(page, admin, '/leads');
  await findButton(page, 'Enrolment page').click();
  await page.getByRole('switch', { name: 'Page is public' }).click();
  const url = await findText(page, /\/enrol\//).innerText();

  const visitor = await page.context().newPage();
  await visitor.goto(url);
  await visitor.getByLabel('Your name').fill('Rita Alves');
  await visitor.getByLabel('Phone or WhatsApp', { exact: true }).fill('11 95555-4444');
  await visitor.getByLabel('Learner’s name').first().fill('Tomás Alves');
  await visitor.getByRole('checkbox').check();
  await visitor.getByRole('button', { name: 'Send request' }).click();
  await expect(visitor.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await visitor.close();

  const [lead] = (await admin.get('/leads')).items;
  await page.goto(`/leads/${lead.id}`);
  await findButton(page, /^Enrol$/).click();
  await findButton(page, 'Next').click();
  await findButton(page, /Rita M\. Alves/).click();
  await chooseClass(page, /Teens A2/);
  await findButton(page, 'Next').click();
  await findButton(page, /^Enrol$/).click();

  await expect(findText(page, '1 learner enrolled')).toBeVisible();
  await expect(findButton(page, /^Receipt/)).toBeHidden();
  const { studentId } = await admin.get(`/leads/${lead.id}`);
  expect(await admin.get(`/people/${studentId}`)).toMatchObject({ fullName: 'Tomás Alves', guardianId });
});

test('a single enrolment takes its first payment', async ({ page }) => {
  const admin = await createFamilySchool();
  const student = await admin.post('/people', { kind: 'student', fullName: 'Yuki Mori' });
  const [schoolClass] = (await admin.get('/classes?search=Teens')).items;
  await openApp(page, admin, `/enrolments/new?studentId=${student.id}&classId=${schoolClass.id}`);

  await page.getByRole('tab', { name: 'Card' }).click();
  await findButton(page, /^Enrol and take R\$\s?330\.00/).click();

  await expect(findText(page, /Payment recorded/)).toBeVisible();
  expect((await admin.get(`/payers/${student.id}/balance`)).unpaidAmount).toBe('1320.00');
});
