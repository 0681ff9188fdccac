import type { Page } from '@playwright/test';
import { disconnectApi, findButton, openTab } from '../support/app';
import { createClassroom } from '../support/createClassroom';
import { defineScreens } from '../support/defineScreens';
import { findClassId, findPersonId } from '../support/demoRecords';
import { API_URL } from '../support/environment';

async function findRosterPath(account, status: string) {
  const { rosters } = await account.get('/teacher-schedule');
  const pastRosters = rosters.filter((roster) => new Date(roster.endsAt) < new Date());
  const roster =
    pastRosters.find((item) => item.status === status && item.students.length > 10) ?? pastRosters.at(-1);
  return `/lessons/${roster.id}`;
}

async function findGradebook(account) {
  const { items } = await account.get('/gradebooks');
  return account.get(`/classes/${items[1].classId}/gradebook`);
}

async function getClosedRosterPath(account) {
  const { items } = await account.get(`/classes/${await findClassId(account, 'Teens A1', 'closed')}/lessons`);
  return `/lessons/${items[0].id}`;
}

async function createReplacedTeacher() {
  const { admin, teacher, classId, students, lessons } = await createClassroom();
  const marks = students.map(({ id }) => ({
    studentId: id,
    mark: 'present',
    updatedAt: lessons[0].startsAt,
  }));
  await teacher.put(`/lessons/${lessons[0].id}/attendance`, { marks });
  const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName: 'Tom Reed' });
  await admin.patch(`/classes/${classId}`, { teacherId });
  return teacher;
}

const getPendingRosterPath = (account) => findRosterPath(account, 'scheduled');
const getGradebookPath = async (account) => `/classes/${(await findGradebook(account)).classId}/gradebook`;
const getSheetPath = async (account) => `/assessments/${(await findGradebook(account)).assessments[0].id}`;
const createStudentPath = (tab: string) => async (account) =>
  `/people/${await findPersonId(account, 'Ana Ribeiro')}?tab=${tab}`;

async function tapMarks(page: Page) {
  for (const [index, mark] of ['Present', 'Absent', 'Present', 'Late', 'Present'].entries()) {
    await page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio', { name: `: ${mark}` })
      .click();
  }
}

const teacherScreens = [
  { name: 'teaching-home', path: '/' },
  {
    name: 'teaching-home-waiting',
    path: getPendingRosterPath,
    prepare: (page) => disconnectApi(page).then(() => findButton(page, /present and save/).click()),
  },
  {
    name: 'teaching-home-refused',
    path: getPendingRosterPath,
    prepare: async (page) => {
      const refusal = { status: 409, json: { code: 'class_closed', message: 'simulated', details: {} } };
      await page.route(`${API_URL}/lessons/*/attendance`, (route) => route.fulfill(refusal));
      await findButton(page, /present and save/).click();
    },
  },
  {
    name: 'teaching-home-draft',
    path: getPendingRosterPath,
    prepare: (page) => tapMarks(page).then(() => findButton(page, 'Back').click()),
  },
  { name: 'teaching-roster', path: getPendingRosterPath },
  { name: 'teaching-roster-marking', path: getPendingRosterPath, prepare: tapMarks },
  { name: 'teaching-roster-held', path: (account) => findRosterPath(account, 'held') },
  {
    name: 'teaching-roster-notes',
    path: getPendingRosterPath,
    prepare: (page) => findButton(page, 'Topic and note').click(),
  },
  { name: 'teaching-grades', path: '/grades' },
  { name: 'teaching-gradebook', path: getGradebookPath },
  {
    name: 'teaching-gradebook-students',
    path: getGradebookPath,
    prepare: (page) => openTab(page, 'Students'),
  },
  { name: 'teaching-scores', path: getSheetPath },
  {
    name: 'teaching-scores-invalid',
    path: getSheetPath,
    prepare: (page) => page.getByRole('textbox').nth(1).fill('10,5'),
  },
  {
    name: 'teaching-assessment-actions',
    path: getSheetPath,
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  { name: 'teaching-assessment-form', path: async (account) => `${await getSheetPath(account)}/edit` },
];

defineScreens([
  ...teacherScreens.map((screen) => ({ ...screen, role: 'teacher' as const })),
  { name: 'teaching-roster-closed', path: getClosedRosterPath },
  {
    name: 'teaching-roster-replaced',
    createAccount: createReplacedTeacher,
    path: async (teacher) => `/lessons/${(await teacher.get('/lessons')).items[0].id}`,
  },
  { name: 'teaching-student-attendance', path: createStudentPath('attendance') },
  { name: 'teaching-student-grades', path: createStudentPath('grades') },
  { name: 'teaching-student-transcript', path: createStudentPath('transcript') },
  { name: 'teaching-at-risk', path: '/at-risk', hasEmptyState: true },
]);
