import { createEmptySchool } from '../support/api';
import { findButton, findField, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { createStudentPath, findPersonId } from '../support/demoRecords';

const getStudentPath = async (account) => `/people/${await findPersonId(account, 'Bruno Carvalho')}`;

const getGuardianPath = async (account) =>
  `/guardians/${(await account.get('/guardians?search=Paula Carvalho')).items[0].id}`;

const defineNewStudentTab = (tab: string) => ({
  name: `people-new-student-${tab}`,
  createAccount: createEmptySchool,
  path: async (admin) =>
    `/people/${(await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' })).id}?tab=${tab}`,
});

async function openGuardianAction(page, guardianName, label) {
  await findButton(page, new RegExp(`^${guardianName}`)).click();
  await findButton(page, new RegExp(`^${label}`)).click();
}

defineScreens([
  { name: 'auth-sign-in', role: 'signedOut', path: '/sign-in' },
  {
    name: 'auth-sign-in-refused',
    role: 'signedOut',
    path: '/sign-in',
    prepare: async (page) => {
      await findField(page, 'Email').fill(`nobody${Date.now()}@example.com`);
      await findField(page, 'Password').fill('wrong password');
      await findButton(page, 'Sign in').click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'navigation-drawer', path: '/people', prepare: (page) => findButton(page, 'Menu').click() },
  { name: 'people-list', path: '/people', hasEmptyState: true },
  { name: 'people-teachers', path: '/people', prepare: (page) => openTab(page, /^Teachers/) },
  { name: 'people-no-match', path: '/people', prepare: (page) => page.getByRole('searchbox').fill('zzz') },
  { name: 'people-filter', path: '/people', prepare: (page) => findButton(page, 'Filter by status').click() },
  { name: 'people-form-invalid', path: '/people/new', prepare: (page) => findButton(page, 'Save').click() },
  {
    name: 'people-guardian-picker',
    path: '/people/new',
    prepare: (page) => findButton(page, 'Choose existing').click(),
  },
  { name: 'people-edit', path: async (account) => `${await getStudentPath(account)}/edit` },
  {
    name: 'people-edit-departure',
    path: async (account) => `${await getStudentPath(account)}/edit`,
    prepare: async (page) => {
      await page.getByRole('radio', { name: 'Left' }).click();
      await findField(page, 'Notes').scrollIntoViewIfNeeded();
    },
  },
  { name: 'people-student', path: async (account) => `${await getStudentPath(account)}?tab=profile` },
  { name: 'people-overview', path: getStudentPath },
  {
    name: 'people-roster-care-note',
    path: async (account) => {
      const studentId = await findPersonId(account, 'Bruno Carvalho');
      return `/lessons/${(await account.get(`/lessons?studentId=${studentId}`)).items[0].id}`;
    },
  },
  { name: 'people-overview-adult', path: createStudentPath('overview') },
  ...['overview', 'enrolment', 'finance'].map(defineNewStudentTab),
  { name: 'people-photo', path: getStudentPath, prepare: (page) => findButton(page, 'Add a photo').click() },
  {
    name: 'people-family-add',
    path: getStudentPath,
    prepare: (page) => findButton(page, 'Add to the family').click(),
  },
  {
    name: 'people-sibling',
    path: async (account) => `/people/new?siblingId=${await findPersonId(account, 'Bruno Carvalho')}`,
  },
  {
    name: 'people-guardians',
    path: '/people',
    prepare: (page) => openTab(page, 'Guardians'),
    hasEmptyState: true,
  },
  { name: 'people-guardian-record', path: getGuardianPath },
  {
    name: 'people-guardian-actions',
    path: getGuardianPath,
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  { name: 'people-guardian-edit', path: async (account) => `${await getGuardianPath(account)}/edit` },
  { name: 'people-guardian-add', path: async (account) => `${await getStudentPath(account)}/add-guardian` },
  {
    name: 'people-guardian-menu',
    path: getStudentPath,
    prepare: (page) => findButton(page, /^Paula Carvalho/).click(),
  },
  {
    name: 'people-guardian-replace',
    path: getStudentPath,
    prepare: (page) => openGuardianAction(page, 'Paula Carvalho', 'Replace'),
  },
  {
    name: 'people-guardian-remove',
    path: getStudentPath,
    prepare: (page) => openGuardianAction(page, 'Paula Carvalho', 'Remove'),
  },
  {
    name: 'people-guardian-link',
    path: getStudentPath,
    prepare: async (page) => {
      await openGuardianAction(page, 'Rui Carvalho', 'Relationship');
      await page.getByRole('switch', { name: 'Pays for this student' }).click();
      await page.getByRole('switch', { name: 'New invoices go to this guardian' }).click();
    },
  },
  {
    name: 'people-actions',
    path: getStudentPath,
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  {
    name: 'people-teacher',
    path: async (account) => `/people/${await findPersonId(account, 'Marta Lopes')}`,
  },
]);
