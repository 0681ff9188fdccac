import { expect, test } from '@playwright/test';
import { findButton, findText, openApp, openTab } from '../../support/app';
import { createFamilySchool } from '../../support/createFamilySchool';
import { uploadHtmlTemplate } from '../../support/files';

test('a lead goes through trial, waiting list, enrolment, first payment and acceptance', async ({ page }) => {
  const admin = await createFamilySchool();
  const template = await uploadHtmlTemplate(admin, 'Terms', '{{student.fullName}}');
  await admin.patch(`/templates/${template.id}`, { isDefault: true });
  const [{ id: classId }] = (await admin.get('/classes?search=Teens')).items;
  const learners = [{ name: 'Tomás Alves', age: 13, level: 'A2' }];
  const lead = await admin.post('/leads', { name: 'Rita Alves', phone: '11 95555-4444', learners });
  await openApp(page, admin, `/leads/${lead.id}`);

  await openTab(page, 'Learners');
  await findButton(page, 'Book a trial lesson').click();
  await findButton(page, /14:00.*10 seats/).click();
  await expect(findButton(page, /^Trial$/)).toBeVisible();

  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Yuki Mori' });
  await admin.post('/enrolments', { classId, studentId });
  await admin.patch(`/classes/${classId}`, { capacity: 1 });
  await findButton(page, /^Enrol$/).click();
  await findButton(page, 'Next').click();
  await findButton(page, 'All classes').click();
  await findButton(page, /Teens A2/).click();
  await findButton(page, 'Next').click();
  await findButton(page, 'Add to waiting list').click();
  await expect(findText(page, 'On the waiting list')).toBeVisible();
  await findButton(page, 'Done').click();

  await admin.patch(`/classes/${classId}`, { capacity: 2 });
  await findButton(page, /^Enrol$/).click();
  await findButton(page, 'Next').click();
  await findButton(page, /Rita Alves.*Guardian/).click();
  await findButton(page, /Teens A2.*1 seat/).click();
  await findButton(page, 'Next').click();
  await page.getByRole('tab', { name: 'Cash' }).click();
  await findButton(page, /^Enrol and take R\$\s?410\.00/).click();

  await findButton(page, /Tomás Alves.*awaits acceptance/).click();
  await findButton(page, /Contract not accepted/).click();
  await findButton(page, 'Accept on this phone').click();
  await page.getByRole('checkbox').click();
  await findButton(page, /^Accept$/).click();
  await expect(findButton(page, 'PDF record')).toBeVisible();
  expect((await admin.get(`/leads/${lead.id}`)).stage).toBe('won');
});
