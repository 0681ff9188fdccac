import { createEmptySchool } from '../support/api';
import { findButton, findField, findText } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';

async function getInvitedAccountPath(account) {
  const { items } = await account.get('/users?role=student');
  return `/users/${items.find((user) => !user.hasPassword).id}`;
}

async function getTeacherAccountPath(account) {
  const { items } = await account.get('/users?role=teacher');
  return `/users/${items.find((user) => user.active && user.hasPassword).id}`;
}

async function getUnitPath(account) {
  const { items } = await account.get('/units?search=Pinheiros');
  return `/units/${items[0].id}`;
}

async function getTaskPath(account) {
  const { items } = await account.get('/tasks?done=false');
  return `/tasks/${items.find((task) => task.studentId).id}`;
}

defineScreens([
  { name: 'users-list', path: '/users', hasEmptyState: true },
  {
    name: 'users-roles',
    path: '/users',
    prepare: (page) => findButton(page, 'Invite someone').click(),
  },
  { name: 'users-detail', path: getInvitedAccountPath },
  {
    name: 'users-rename',
    path: '/settings',
    prepare: (page) => findButton(page, 'Change name').click(),
  },
  { name: 'users-detail-active', path: getTeacherAccountPath },
  {
    name: 'users-reset-link',
    path: getTeacherAccountPath,
    async prepare(page) {
      await findButton(page, 'Reset password').click();
      await findButton(page, 'Create a link').click();
      await findButton(page, 'Share the link').waitFor();
    },
  },
  {
    name: 'users-change-email',
    path: '/settings',
    prepare: (page) => findButton(page, 'Change email').click(),
  },
  { name: 'users-resend', path: async (account) => `${await getInvitedAccountPath(account)}/resend` },
  { name: 'users-invite', path: '/users/invite?role=admin' },
  {
    name: 'users-invited',
    role: 'franchisor',
    path: async () => `/users/invite?role=admin&unitId=${(await createEmptySchool()).unitId}`,
    prepare: async (page) => {
      await findField(page, 'Name').fill('Renata Alves');
      await findField(page, 'Email').fill(`renata${Date.now()}@example.com`);
      await findButton(page, 'Send invitation').click();
      await findButton(page, 'Share the link').waitFor();
    },
  },
  {
    name: 'users-person',
    path: async (account) => `/people/${await findPersonId(account, 'Bruno Carvalho')}?tab=profile`,
    prepare: (page) => findText(page, 'App access').evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'users-forgot-password', role: 'signedOut', path: '/forgot-password' },
  {
    name: 'users-reset-sent',
    role: 'signedOut',
    path: '/forgot-password',
    prepare: async (page) => {
      await findField(page, 'Email').fill(`ana${Date.now()}@example.com`);
      await findButton(page, 'Send the link').click();
      await findText(page, 'Check your email').waitFor();
    },
  },
  { name: 'users-change-password', path: '/settings/password' },

  { name: 'units-list', role: 'franchisor', path: '/units' },
  { name: 'units-detail', role: 'franchisor', path: getUnitPath },
  { name: 'units-edit', role: 'franchisor', path: async (account) => `${await getUnitPath(account)}/edit` },
  {
    name: 'units-time-zone',
    role: 'franchisor',
    path: '/units/new',
    prepare: (page) => findButton(page, /Time zone/).click(),
  },

  { name: 'tasks-list', path: '/tasks', hasEmptyState: true },
  { name: 'tasks-new', path: '/tasks/new' },
  { name: 'tasks-edit', path: getTaskPath },

  { name: 'settings', path: '/settings' },
  {
    name: 'settings-integrations',
    path: '/settings',
    prepare: (page) => findText(page, 'Integrations').evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'settings-network', role: 'franchisor', path: '/settings' },
  { name: 'settings-student', role: 'student', path: '/settings' },
  {
    name: 'settings-appearance',
    path: '/settings',
    prepare: (page) => findButton(page, /Appearance/).click(),
  },
]);
