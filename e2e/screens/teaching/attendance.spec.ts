import type { Page } from '@playwright/test';
import { disconnectApi, findButton } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { defineScreens } from '../../support/defineScreens';
import { createStudentPath, findClassId } from '../../support/demoRecords';
import { API_URL } from '../../support/environment';

async function findRosterPath(account, status: string) {
  const { rosters } = await account.get('/teacher-schedule');
  const pastRosters = rosters.filter((roster) => new Date(roster.endsAt) < new Date());
  const roster =
    pastRosters.find((item) => item.status === status && item.students.length > 10) ?? pastRosters.at(-1);
  return `/lessons/${roster.id}`;
}

async function getExcusedRosterPath(account) {
  const { rosters } = await account.get('/teacher-schedule');
  return `/lessons/${rosters.find(({ students }) => students.some((student) => student.reportedAbsence)).id}`;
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

async function createCancelledLesson() {
  const { admin, teacher, lessons } = await createClassroom();
  await admin.post(`/lessons/${lessons[0].id}/cancel`, {});
  return teacher;
}

const getFirstRosterPath = async (teacher) => `/lessons/${(await teacher.get('/lessons')).items[0].id}`;
const getPendingRosterPath = (account) => findRosterPath(account, 'scheduled');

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
  { name: 'attendance-home', path: '/' },
  { name: 'attendance-roster-excused', path: getExcusedRosterPath },
  {
    name: 'attendance-home-waiting',
    path: getPendingRosterPath,
    prepare: (page) => disconnectApi(page).then(() => findButton(page, /present and save/).click()),
  },
  {
    name: 'attendance-home-refused',
    path: getPendingRosterPath,
    prepare: async (page) => {
      const refusal = { status: 409, json: { code: 'class_closed', message: 'simulated', details: {} } };
      await page.route(`${API_URL}/lessons/*/attendance`, (route) => route.fulfill(refusal));
      await findButton(page, /present and save/).click();
    },
  },
  {
    name: 'attendance-home-draft',
    path: getPendingRosterPath,
    prepare: (page) => tapMarks(page).then(() => findButton(page, 'Back').click()),
  },
  {
    name: 'attendance-roster-future',
    path: async (account) => `/lessons/${(await account.get('/teacher-schedule')).rosters.at(-1).id}`,
  },
  { name: 'attendance-roster', path: getPendingRosterPath },
  { name: 'attendance-roster-marking', path: getPendingRosterPath, prepare: tapMarks },
  { name: 'attendance-roster-held', path: (account) => findRosterPath(account, 'held') },
  {
    name: 'attendance-roster-notes',
    path: getPendingRosterPath,
    prepare: (page) => findButton(page, 'Topic and note').click(),
  },
];

defineScreens([
  ...teacherScreens.map((screen) => ({ ...screen, role: 'teacher' as const })),
  { name: 'attendance-roster-closed', path: getClosedRosterPath },
  {
    name: 'attendance-roster-replaced',
    createAccount: createReplacedTeacher,
    path: getFirstRosterPath,
  },
  {
    name: 'attendance-home-cancelled',
    createAccount: createCancelledLesson,
    path: getFirstRosterPath,
    prepare: (page) => findButton(page, /present and save/).click(),
  },
  { name: 'attendance-student', path: createStudentPath('attendance') },
]);
