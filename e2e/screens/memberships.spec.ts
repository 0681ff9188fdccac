import { MULTI_UNIT_TEACHER_EMAIL } from '../../server/dev/demo/logins';
import { createEmptySchool, inviteLogin, logIn } from '../support/api';
import { findButton } from '../support/app';
import { defineScreens } from '../support/defineScreens';

const logInAsMultiUnitTeacher = () => logIn(MULTI_UNIT_TEACHER_EMAIL);

async function createInvitationPath(account) {
  const inviter = await createEmptySchool('Vila Mariana');
  return `/invitation?token=${await inviteLogin(inviter, account, { role: 'admin', displayName: 'Alex Souza' })}`;
}

async function findUserPath(account, query, isMatch) {
  return `/users/${(await account.get(`/users?${query}`)).items.find(isMatch).id}`;
}

defineScreens([
  {
    name: 'memberships-drawer',
    createAccount: logInAsMultiUnitTeacher,
    path: '/',
    prepare: (page) => findButton(page, 'Menu').click(),
  },
  {
    name: 'memberships-agenda',
    createAccount: logInAsMultiUnitTeacher,
    path: '/classes?view=agenda',
    prepare: (page) => page.getByText('Week', { exact: true }).click(),
  },
  {
    name: 'memberships-invitations',
    createAccount: logInAsMultiUnitTeacher,
    path: '/invitations',
    hasEmptyState: true,
  },
  {
    name: 'memberships-needs-link',
    createAccount: createEmptySchool,
    path: (account) => createInvitationPath(account).then(() => '/invitations'),
  },
  { name: 'memberships-link', createAccount: createEmptySchool, path: createInvitationPath },
  { name: 'memberships-other-login', path: () => createEmptySchool().then(createInvitationPath) },
  {
    name: 'memberships-signed-out',
    role: 'signedOut',
    path: () => createEmptySchool().then(createInvitationPath),
  },
  { name: 'memberships-expired', role: 'signedOut', path: '/invitation?token=unknown' },
  {
    name: 'memberships-managed-elsewhere',
    path: (account) => findUserPath(account, 'role=teacher', (user) => user.isManagedElsewhere),
  },
  {
    name: 'memberships-mail-failed',
    path: (account) => findUserPath(account, 'role=student', (user) => user.hasInvitationMailFailed),
  },
]);
