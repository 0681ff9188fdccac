import { createEmptySchool, getPreviousMonth } from '../support/api';
import { findButton, findText } from '../support/app';
import { createClassroom } from '../support/createClassroom';
import { defineScreens } from '../support/defineScreens';

const lastMonth = getPreviousMonth();

function createUnitPath(unitName: string, buildPath: (unitId: string) => string) {
  return async (account) => buildPath((await account.get(`/units?search=${unitName}`)).items[0].id);
}

const getRoyaltiesPath = createUnitPath('Campinas', (id) => `/units/${id}/royalties`);

async function createUninvoicedSchool() {
  const { admin, students, lessons } = await createClassroom();
  const marks = [{ studentId: students[0].id, mark: 'present', updatedAt: new Date().toISOString() }];
  await admin.put(`/lessons/${lessons[1].id}/attendance`, { marks });
  return admin;
}

defineScreens([
  {
    name: 'network-retention',
    role: 'franchisor',
    path: '/units',
    prepare: (page) => findText(page, 'Retention').click(),
  },
  {
    name: 'network-issue-all',
    role: 'franchisor',
    path: '/units',
    prepare: (page) => findButton(page, 'Issue all').click(),
  },
  { name: 'royalties', role: 'franchisor', path: getRoyaltiesPath },
  {
    name: 'royalties-none',
    role: 'franchisor',
    path: async () => `/units/${(await createEmptySchool()).unitId}/royalties`,
  },
  {
    name: 'royalties-terms',
    role: 'franchisor',
    path: getRoyaltiesPath,
    prepare: (page) => findButton(page, 'Change').click(),
  },
  {
    name: 'royalties-draft',
    role: 'franchisor',
    path: createUnitPath('Campinas', (id) => `/units/${id}/royalty-statement?month=${lastMonth}`),
  },
  {
    name: 'royalties-issued',
    path: async (account) => `/units/${account.unitId}/royalty-statement?month=${lastMonth}`,
  },
  { name: 'scorecard', path: '/scorecard', hasEmptyState: true },
  { name: 'scorecard-uninvoiced', createAccount: createUninvoicedSchool, path: '/scorecard' },
  {
    name: 'scorecard-history',
    path: '/scorecard',
    prepare: (page) => findText(page, 'Over time').evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'scorecard-targets',
    role: 'franchisor',
    path: createUnitPath('Santos', (id) => `/scorecard?unitId=${id}`),
    async prepare(page) {
      await findButton(page, 'Targets').click();
      await findButton(page, 'Save').waitFor();
    },
  },
  { name: 'scorecard-renewal', path: '/scorecard/records?metric=renewal', hasEmptyState: true },
  { name: 'scorecard-seats', path: '/scorecard/records?metric=seats' },
  { name: 'scorecard-margins', path: `/scorecard/margins?month=${lastMonth}`, hasEmptyState: true },
]);
