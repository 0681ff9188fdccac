import { findButton, findField, findText } from '../support/app';
import { createFamilyLead, createFamilySchool } from '../support/createFamilySchool';
import { defineScreens } from '../support/defineScreens';

const fromLead = {
  createAccount: createFamilySchool,
  path: async (account) => `/enrolments/family?leadId=${(await createFamilyLead(account)).id}`,
};

async function openClasses(page) {
  await findField(page, 'Email').fill('rita@example.com');
  await findButton(page, 'Next').click();
  await page
    .getByRole('button', { name: /Teens A2/ })
    .first()
    .click();
}

async function openReview(page) {
  await openClasses(page);
  await findButton(page, /Kids A1/).click();
  await page
    .getByRole('checkbox', { name: /Sibling/ })
    .last()
    .click();
  await findButton(page, 'Next').click();
  await page.getByRole('tab', { name: 'Pix' }).click();
}

defineScreens([
  { name: 'family-entry', path: '/people' },
  { name: 'family-members', path: '/enrolments/family' },
  { name: 'family-from-lead', ...fromLead },
  { name: 'family-classes', ...fromLead, prepare: openClasses },
  {
    name: 'family-terms',
    ...fromLead,
    prepare: (page) => openClasses(page).then(() => findButton(page, /^Start and price/).click()),
  },
  {
    name: 'family-waiting',
    ...fromLead,
    async prepare(page, account) {
      const [{ id: classId }] = (await account.get('/classes?search=Kids')).items;
      const { id: studentId } = await account.post('/people', { kind: 'student', fullName: 'Yuki Mori' });
      await account.post('/enrolments', { classId, studentId });
      await account.patch(`/classes/${classId}`, { capacity: 1 });
      await openClasses(page);
      await findButton(page, 'All classes').click();
      await findButton(page, /Kids A1/).click();
    },
  },
  { name: 'family-review', ...fromLead, prepare: openReview },
  {
    name: 'family-enrolled',
    ...fromLead,
    prepare: (page) => openReview(page).then(() => findButton(page, /^Enrol and take/).click()),
  },
  {
    name: 'enrolment-first-payment',
    createAccount: createFamilySchool,
    async path(account) {
      const student = await account.post('/people', { kind: 'student', fullName: 'Yuki Mori' });
      const [schoolClass] = (await account.get('/classes')).items;
      return `/enrolments/new?studentId=${student.id}&classId=${schoolClass.id}`;
    },
    async prepare(page) {
      await page.getByRole('tab', { name: 'Pix' }).click();
      await findText(page, 'First installments').scrollIntoViewIfNeeded();
    },
  },
  { name: 'enrolment-page', path: '/settings/enrolment-page', hasEmptyState: true },
]);
