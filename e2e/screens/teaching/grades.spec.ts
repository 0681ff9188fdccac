import { findButton, openTab } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { createStudentPath } from '../../support/demoRecords';

async function findGradebook(account) {
  const { items } = await account.get('/gradebooks');
  return account.get(`/classes/${items[1].classId}/gradebook`);
}

const getGradebookPath = async (account) => `/classes/${(await findGradebook(account)).classId}/gradebook`;
const getSheetPath = async (account) => `/assessments/${(await findGradebook(account)).assessments[0].id}`;

const teacherScreens = [
  { name: 'grades-list', path: '/grades' },
  { name: 'grades-gradebook', path: getGradebookPath },
  {
    name: 'grades-gradebook-students',
    path: getGradebookPath,
    prepare: (page) => openTab(page, 'Students'),
  },
  { name: 'grades-scores', path: getSheetPath },
  {
    name: 'grades-scores-invalid',
    path: getSheetPath,
    prepare: (page) => page.getByRole('textbox').nth(1).fill('10,5'),
  },
  {
    name: 'grades-assessment-actions',
    path: getSheetPath,
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  { name: 'grades-assessment-form', path: async (account) => `${await getSheetPath(account)}/edit` },
];

defineScreens([
  ...teacherScreens.map((screen) => ({ ...screen, role: 'teacher' as const })),
  { name: 'grades-student', path: createStudentPath('grades') },
  { name: 'grades-student-transcript', path: createStudentPath('transcript') },
]);
