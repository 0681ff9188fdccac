import type { Page } from '@playwright/test';
import { findButton, findText } from '../../support/app';
import { createHeldSeat } from '../../support/createFullClass';
import { defineScreens } from '../../support/defineScreens';
import { findClassId, findPersonId } from '../../support/demoRecords';

const createClassPath =
  (name: string, suffix = '') =>
  async (account) =>
    `/classes/${await findClassId(account, name)}${suffix}`;
const getOfferPath = async (account) => `/seat-holds/${(await account.get('/seat-holds')).items[0].id}`;
const createAdmin = async () => (await createHeldSeat()).admin;

function createEnrolmentPath(className: string, studentName: string) {
  return async (account) =>
    `/enrolments/new?classId=${await findClassId(account, className)}&studentId=${await findPersonId(account, studentName)}`;
}

function openHoldMenu(page: Page) {
  return findButton(page, /^Options.*Lia Souza/).click();
}

defineScreens([
  { name: 'seats-class-offers', path: createClassPath('Juniors A2') },
  {
    name: 'seats-waiting-list',
    createAccount: createAdmin,
    path: createClassPath('English B1'),
    prepare: (page) => findText(page, 'Hugo Batista').scrollIntoViewIfNeeded(),
  },
  {
    name: 'seats-menu',
    createAccount: createAdmin,
    path: createClassPath('English B1'),
    prepare: openHoldMenu,
  },
  {
    name: 'seats-extend',
    createAccount: createAdmin,
    path: createClassPath('English B1'),
    async prepare(page) {
      await openHoldMenu(page);
      await findButton(page, 'Hold for longer').click();
    },
  },
  {
    name: 'seats-student',
    createAccount: createAdmin,
    path: async (account) => `/people/${await findPersonId(account, 'Lia Souza')}?tab=enrolment`,
  },
  { name: 'seats-full-class', path: createEnrolmentPath('Teens A2', 'Ana Ribeiro') },
  {
    name: 'seats-override',
    createAccount: createAdmin,
    path: createEnrolmentPath('English B1', 'Hugo Batista'),
  },
  {
    name: 'seats-renew',
    path: createClassPath('Intensive', '/renew'),
    prepare: (page) => page.getByRole('radio', { name: 'Ask the families' }).click(),
  },
  { name: 'seats-offer', role: 'guardian', path: getOfferPath },
]);
