import { createEmptySchool } from '../support/api';
import { findButton, findField, findText } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';

async function getInvitedAccountPath(account) {
  const { items } = await account.get('/users?role=student');
  return `/accounts/${items.find((user) => !user.hasPassword).id}`;
}

async function getTeacherAccountPath(account) {
  const { items } = await account.get('/users?role=teacher');
  return `/accounts/${items.find((user) => user.active && user.hasPassword).id}`;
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
  { name: 'accounts-list', path: '/accounts', hasEmptyState: true },
  {
    name: 'accounts-roles',
    path: '/accounts',
    prepare: (page) => findButton(page, 'Invite someone').click(),
  },
  { name: 'accounts-detail', path: getInvitedAccountPath },
  {
    name: 'accounts-rename',
    path: '/settings',
    prepare: (page) => findButton(page, 'Change name').click(),
  },
  { name: 'accounts-detail-active', path: getTeacherAccountPath },
  {
    name: 'accounts-reset-link',
    path: getTeacherAccountPath,
    async prepare(page) {
      await findButton(page, 'Reset password').click();
      await findButton(page, 'Create a link').click();
      await findButton(page, 'Share the link').waitFor();
    },
  },
  {
    name: 'accounts-change-email',
    path: '/settings',
    prepare: (page) => findButton(page, 'Change email').click(),
  },
  { name: 'accounts-resend', path: async (account) => `${await getInvitedAccountPath(account)}/resend` },
  { name: 'accounts-invite', path: '/accounts/invite?role=admin' },
  {
    name: 'accounts-invited',
    role: 'franchisor',
    path: async () => `/accounts/invite?role=admin&unitId=${(await createEmptySchool()).unitId}`,
    prepare: async (page) => {
      await findField(page, 'Name').fill('Renata Alves');
      await findField(page, 'Email').fill(`renata${Date.now()}@example.com`);
      await findButton(page, 'Send invitation').click();
      await findButton(page, 'Share the link').waitFor();
    },
  },
  {
    name: 'accounts-person',
    path: async (account) => `/people/${await findPersonId(account, 'Bruno Carvalho')}?tab=profile`,
    prepare: (page) => findText(page, 'App access').evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'accounts-forgot-password', role: 'signedOut', path: '/forgot-password' },
  {
    name: 'accounts-reset-sent',
    role: 'signedOut',
    path: '/forgot-password',
    prepare: async (page) => {
      await findField(page, 'Email').fill(`ana${Date.now()}@example.com`);
      await findButton(page, 'Send the link').click();
      await findText(page, 'Check your email').waitFor();
    },
  },
  { name: 'accounts-change-password', path: '/settings/password' },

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
