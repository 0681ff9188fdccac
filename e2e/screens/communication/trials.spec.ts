import type { Page } from '@playwright/test';
import { findButton, findText, openTab } from '../../support/app';
import { createTrial } from '../../support/createTrial';
import { defineScreens } from '../../support/defineScreens';
import { createLeadPath } from '../../support/leads';

const getFamilyPath = createLeadPath('Helena Tanaka');
const getRosterPath = async (account) => `/lessons/${(await account.get('/lessons')).items[1].id}`;
const createTeacher = async () => (await createTrial()).teacher;
const createAdmin = async () => (await createTrial()).admin;

async function createAdminAfterTrial() {
  const { admin, teacher, lesson } = await createTrial();
  const path = `/lessons/${lesson.id}/attendance`;
  const [{ guestId }] = (await teacher.get(path)).guests;
  await teacher.put(path, {
    guestMarks: [{ guestId, mark: 'present', updatedAt: new Date().toISOString() }],
    suggestedLevels: [{ guestId, level: 'B2' }],
  });
  return admin;
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await findButton(page, name).click();
  };
}

function pressInLearnersTab(...names: (string | RegExp)[]) {
  return (page: Page) => openTab(page, 'Learners').then(() => pressButtons(...names)(page));
}

defineScreens([
  { name: 'trials-lead', path: getFamilyPath, prepare: pressInLearnersTab() },
  { name: 'trials-lead-empty', path: createLeadPath('Rafael Souza'), prepare: pressInLearnersTab() },
  { name: 'trials-learner', path: getFamilyPath, prepare: pressInLearnersTab(/Mei Tanaka.*Age 9/) },
  { name: 'trials-learner-picker', path: getFamilyPath, prepare: pressInLearnersTab('Book a trial lesson') },
  {
    name: 'trials-lesson-picker',
    path: getFamilyPath,
    async prepare(page) {
      await pressInLearnersTab('Book a trial lesson')(page);
      await findText(page, 'Who is coming?').waitFor();
      await findButton(page, /Kenji/).click();
      await findText(page, 'All levels').waitFor();
    },
  },
  {
    name: 'trials-attended',
    createAccount: createAdminAfterTrial,
    path: createLeadPath('Aiko Mori'),
    prepare: pressInLearnersTab(/Teacher suggests B2/),
  },
  { name: 'trials-roster', createAccount: createTeacher, path: getRosterPath },
  { name: 'trials-level', createAccount: createTeacher, path: getRosterPath, prepare: pressButtons(/^Yuki/) },
  {
    name: 'trials-guest-menu',
    createAccount: createAdmin,
    path: getRosterPath,
    prepare: pressButtons(/^Options for/),
  },
  {
    name: 'trials-lost-reason',
    createAccount: createAdmin,
    path: createLeadPath('Aiko Mori'),
    async prepare(page) {
      await findButton(page, /^Trial$/).click();
      await page.getByRole('radio', { name: 'Lost' }).click();
      await findText(page, 'Why was it lost?').waitFor();
    },
  },
]);
