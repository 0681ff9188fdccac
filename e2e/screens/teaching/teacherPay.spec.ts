import type { Page } from '@playwright/test';
import { getSchoolDate, logInAsDemo, type Account } from '../../support/api';
import { findButton } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { defineScreens } from '../../support/defineScreens';

/** The demo's last month is a draft, and the one before it is approved. */
function getEarlierMonth(monthCount: number) {
  const date = new Date(getSchoolDate(0));
  date.setUTCMonth(date.getUTCMonth() - monthCount, 1);
  return date.toISOString().slice(0, 7);
}

async function getTeacherPath() {
  const { personId } = await (await logInAsDemo('teacher')).get('/auth/me');
  return `/teacher-pay/${personId}`;
}

const createMonthPath = (monthCount: number) => async () =>
  `${await getTeacherPath()}/${getEarlierMonth(monthCount)}`;

const createItemPath = (month: string, isMatch: (item) => boolean) => async (admin: Account) => {
  const { items } = await admin.get(`/teacher-pay?month=${month}`);
  return `/teacher-pay/${items.find(isMatch).teacherId}/${month}`;
};

const getQueriedPath = createItemPath(getEarlierMonth(1), (item) => item.openQueryCount > 0);
const getFlaggedPath = createItemPath(getSchoolDate(-1).slice(0, 7), (item) => item.unratedCount > 0);

async function createFlaggedSchool() {
  const { admin, classId, lessons } = await createClassroom();
  await admin.put(`/lessons/${lessons[0].id}/attendance`, { marks: [] });
  await admin.post(`/classes/${classId}/lessons`, { date: lessons[0].date, start: '14:00', minutes: 60 });
  return admin;
}

async function getExpensePath(admin: Account) {
  const { items } = await admin.get(`/expenses?month=${getEarlierMonth(2)}`);
  return `/expenses/${items.find((expense) => expense.statementId).id}`;
}

const pressButton = (name: string | RegExp) => (page: Page) => findButton(page, name).first().click();

defineScreens([
  { name: 'payroll', path: '/teacher-pay', hasEmptyState: true },
  { name: 'pay-draft', path: createMonthPath(1) },
  { name: 'pay-approved', path: createMonthPath(2) },
  { name: 'pay-flagged', createAccount: createFlaggedSchool, path: getFlaggedPath },
  {
    name: 'pay-unmarked',
    createAccount: createFlaggedSchool,
    path: getFlaggedPath,
    prepare: pressButton('Review'),
  },
  { name: 'pay-extra', path: createMonthPath(1), prepare: pressButton('Add extra') },
  { name: 'pay-queried', path: getQueriedPath },
  { name: 'pay-answer', path: getQueriedPath, prepare: pressButton('Answer') },
  { name: 'pay-overview', path: getTeacherPath },
  { name: 'pay-rate', path: getTeacherPath, prepare: pressButton('New rate') },
  { name: 'pay-expense', path: getExpensePath },
  { name: 'pay-own', role: 'teacher', path: '/my-pay' },
  { name: 'pay-lessons', role: 'teacher', path: createMonthPath(2), prepare: pressButton(/×/) },
  { name: 'pay-query', role: 'teacher', path: createMonthPath(2), prepare: pressButton('Ask a question') },
]);
