import { findField } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findClassId, findPersonId } from '../support/demoRecords';

function getClassPath(name: string, suffix = '', status = 'open') {
  return async (account) => `/classes/${await findClassId(account, name, status)}${suffix}`;
}

function getPersonPath(fullName: string, suffix = '') {
  return async (account) => `/people/${await findPersonId(account, fullName)}${suffix}`;
}

/** Presses the first button with each name, in order. */
function pressButtons(...names: (string | RegExp)[]) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

const lessonsPath = getClassPath('English B1', '?tab=lessons');
const enrolmentsPath = getPersonPath('Bruno Carvalho', '?tab=enrolment');
const lessonMenu = /^Change the/;
const enrolmentMenu = /^Change enrolment/;

defineScreens([
  { name: 'classes-list', path: '/classes', hasEmptyState: true },
  { name: 'classes-list-teacher', role: 'teacher', path: '/classes' },
  { name: 'classes-new', path: '/classes/new' },
  {
    name: 'classes-edit-clash',
    path: getClassPath('French A1', '/edit'),
    prepare: async (page) => {
      await findField(page, 'Room').fill('Room 1');
      await page.getByRole('checkbox', { name: 'Monday' }).click();
      await page.getByText(/uses the room/).waitFor();
      await findField(page, 'Installments').scrollIntoViewIfNeeded();
    },
  },
  { name: 'classes-detail', path: getClassPath('English B1') },
  { name: 'classes-detail-teacher', role: 'teacher', path: lessonsPath },
  { name: 'classes-detail-lessons', path: lessonsPath },
  { name: 'classes-detail-ended', path: getClassPath('Intensive', '?tab=lessons') },
  { name: 'classes-detail-closed', path: getClassPath('Teens A1', '', 'closed') },
  { name: 'classes-detail-actions', path: getClassPath('English B1'), prepare: pressButtons('More actions') },
  { name: 'classes-calendar-day', path: '/classes?view=agenda', hasEmptyState: true },
  { name: 'classes-calendar-teacher-week', path: getPersonPath('Marta Lopes', '/agenda') },
  { name: 'classes-calendar-lesson-actions', path: lessonsPath, prepare: pressButtons(lessonMenu) },
  { name: 'classes-calendar-lesson-add', path: lessonsPath, prepare: pressButtons('Add a lesson') },
  {
    name: 'classes-calendar-lesson-move',
    path: lessonsPath,
    prepare: pressButtons(lessonMenu, 'Move lesson'),
  },
  {
    name: 'classes-calendar-lesson-substitute',
    path: lessonsPath,
    prepare: pressButtons(lessonMenu, 'Substitute teacher'),
  },
  {
    name: 'classes-calendar-lesson-cancel',
    path: lessonsPath,
    prepare: pressButtons(lessonMenu, 'Cancel lesson'),
  },
  { name: 'classes-calendar-holidays', path: '/holidays', hasEmptyState: true },
  { name: 'classes-calendar-holiday-add', path: '/holidays', prepare: pressButtons('Add a holiday') },
  {
    name: 'classes-calendar-lesson-teacher-picker',
    path: lessonsPath,
    prepare: pressButtons('Add a lesson', /^Teacher:/),
  },
  { name: 'enrolments-student', path: enrolmentsPath },
  {
    name: 'enrolments-new',
    path: async (account) => `/enrolments/new?classId=${await findClassId(account, 'English B1')}`,
  },
  { name: 'enrolments-student-picker', path: '/enrolments/new', prepare: pressButtons(/^Student$/) },
  {
    name: 'enrolments-new-student',
    path: '/enrolments/new',
    prepare: pressButtons(/^Student$/, 'Add a student'),
  },
  { name: 'enrolments-class-picker', path: '/enrolments/new', prepare: pressButtons(/^Class$/) },
  { name: 'enrolments-actions', path: enrolmentsPath, prepare: pressButtons(enrolmentMenu) },
  { name: 'enrolments-start-date', path: enrolmentsPath, prepare: pressButtons(enrolmentMenu, 'start date') },
  { name: 'terms-close', path: getClassPath('Intensive', '/close') },
  { name: 'terms-close-early', path: getClassPath('English B1', '/close') },
  { name: 'terms-renew', path: getClassPath('Intensive', '/renew') },
  { name: 'terms-pass-marks', path: '/settings/passing' },
]);
