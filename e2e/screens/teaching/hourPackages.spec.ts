import type { Page } from '@playwright/test';
import { findButton, findField, findText } from '../../support/app';
import { createPrivateStudent } from '../../support/createPrivateStudent';
import { defineScreens } from '../../support/defineScreens';

const findPackage = async (account) => (await account.get('/hour-packages')).items[0];
const createPath = (toPath) => async (account) => toPath(await findPackage(account));
const getPackagePath = createPath(({ id }) => `/hour-packages/${id}`);

function createMenuOpener(label: string) {
  return async (page: Page) => {
    await findButton(page, 'More actions').click();
    await findButton(page, label).click();
  };
}

const createStudentAccount = async () => (await createPrivateStudent()).student;

/** The student has asked to cancel the booked lesson. */
function createRequestingAccount(role: 'student' | 'teacher') {
  return async () => {
    const school = await createPrivateStudent();
    const { student, packageId, lessonId } = school;
    await student.post(`/hour-packages/${packageId}/requests`, { kind: 'cancel', lessonId });
    return school[role];
  };
}

defineScreens([
  { name: 'hours-package', path: getPackagePath },
  {
    name: 'hours-history',
    path: getPackagePath,
    prepare: (page) => findText(page, /^Missing a lesson/).scrollIntoViewIfNeeded(),
  },
  { name: 'hours-student-record', path: createPath(({ studentId }) => `/people/${studentId}`) },
  { name: 'hours-sell', path: createPath(({ studentId }) => `/hour-packages/new?studentId=${studentId}`) },
  { name: 'hours-choose-student', path: '/hour-packages/book', hasEmptyState: true },
  {
    name: 'hours-book',
    path: createPath(({ id }) => `/hour-packages/book?packageId=${id}`),
    async prepare(page) {
      await findField(page, 'Starts at').fill('0800');
      await page.getByRole('switch', { name: 'Repeat every week' }).click();
      await findText(page, 'Free afterwards').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'hours-move',
    path: getPackagePath,
    prepare: (page) => findButton(page, /^Move the lesson/).click(),
  },
  {
    name: 'hours-cancel',
    async path(account) {
      const path = await getPackagePath(account);
      return `${path}?cancelLessonId=${(await account.get(`${path}/lessons`)).items[0].id}`;
    },
    prepare: (page) => findText(page, 'Who is cancelling?').waitFor(),
  },
  { name: 'hours-edit', path: getPackagePath, prepare: createMenuOpener('Extend or edit') },
  { name: 'hours-settle', path: getPackagePath, prepare: createMenuOpener('Settle unused hours') },
  { name: 'hours-availability', path: createPath(({ teacherId }) => `/availability?teacherId=${teacherId}`) },
  { name: 'hours-notice-period', path: '/settings/private-lessons' },
  { name: 'hours-teacher-home', createAccount: createRequestingAccount('teacher'), path: '/' },
  { name: 'hours-family', createAccount: createRequestingAccount('student'), path: getPackagePath },
  { name: 'hours-family-agenda', createAccount: createStudentAccount, path: '/agenda' },
  {
    name: 'hours-family-lesson',
    createAccount: createStudentAccount,
    path: async (student) => `/my-lessons/${(await student.get('/portal/lessons')).items[0].id}`,
  },
  {
    name: 'hours-family-cancel',
    createAccount: createStudentAccount,
    path: '/',
    prepare: (page) => findText(page, /^Can.t come/).click(),
  },
  {
    name: 'hours-request',
    createAccount: createRequestingAccount('student'),
    path: createPath(({ id }) => `/hour-packages/${id}/request`),
  },
]);
