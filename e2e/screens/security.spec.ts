import { createAccount, createEmptySchool } from '../support/api';
import { findButton, findField, findText, submitSignIn } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { createEnrolledAdmin, enableTwoFactor, generateCode } from '../support/twoFactor';

async function submitPassword(page, { password }) {
  await findField(page, 'Your password').fill(password);
  await findButton(page, 'Continue').click();
  return findText(page, /^([A-Z2-7]{4} ?){8}$/).innerText();
}

defineScreens([
  { name: 'security-two-factor', path: '/settings/two-factor' },
  { name: 'security-enabled', createAccount: createEnrolledAdmin, path: '/settings/two-factor' },
  {
    name: 'security-disable',
    createAccount: createEnrolledAdmin,
    path: '/settings/two-factor',
    prepare: (page) => findButton(page, 'Turn off').click(),
  },
  {
    name: 'security-reauthentication',
    path: '/settings/recovery-codes',
    prepare: (page) => findButton(page, 'Use a recovery code').click(),
  },
  { name: 'security-authenticator', path: '/two-factor-setup', prepare: submitPassword },
  {
    name: 'security-recovery-codes',
    createAccount: createEmptySchool,
    path: '/two-factor-setup',
    async prepare(page, account) {
      const secret = await submitPassword(page, account);
      await findField(page, '6-digit code').fill(generateCode(secret));
      await findButton(page, 'Turn on').click();
      await findButton(page, 'Done').waitFor();
    },
  },
  {
    name: 'security-sign-in-code',
    role: 'signedOut',
    createAccount: createEnrolledAdmin,
    path: '/sign-in',
    async prepare(page, account) {
      await submitSignIn(page, account);
      await findField(page, '6-digit code').fill('12345');
      await findButton(page, 'Continue').click();
      await findText(page, 'This code is not right').waitFor();
    },
  },
  {
    name: 'security-required',
    path: '/',
    async createAccount() {
      const admin = await createEnrolledAdmin();
      await admin.put('/settings/two-factor', { isRequired: true });
      return createAccount(admin, { role: 'secretary' });
    },
  },
  {
    name: 'security-no-recovery-codes',
    path: '/',
    async createAccount() {
      const admin = await createEnrolledAdmin();
      const { email, password, recoveryCodes } = admin;
      for (const code of recoveryCodes) await admin.post('/auth/login', { email, password, code });
      return admin;
    },
  },
  {
    name: 'security-reset',
    createAccount: createEmptySchool,
    async path(admin) {
      const { session } = await enableTwoFactor(
        await createAccount(admin, { role: 'secretary', displayName: 'Bia Nunes' }),
      );
      await admin.put(`/users/${session.user.id}/email`, { email: `new-${session.user.email}` });
      return `/users/${session.user.id}`;
    },
    prepare: (page) => findButton(page, 'Reset two-factor sign-in').click(),
  },
  {
    name: 'security-devices',
    path: '/settings/devices',
    hasEmptyState: true,
    async createAccount() {
      const admin = await createEmptySchool();
      for (const deviceName of ['Galaxy A54', 'iPad']) {
        await admin.post('/auth/login', { email: admin.email, password: admin.password, deviceName });
      }
      return admin;
    },
  },
]);
