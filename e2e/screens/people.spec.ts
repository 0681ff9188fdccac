import { findButton, findField, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';

const getStudentPath = async (account) => `/people/${await findPersonId(account, 'Bruno Carvalho')}`;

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
