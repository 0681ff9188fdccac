import { findButton, findText, openTab } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { findClassId, findPersonId } from '../../support/demoRecords';

async function findBookedAbsence(account) {
  const { items } = await account.get('/absences?open=true');
  return items.find(({ makeUp }) => makeUp);
}

const createClassPath = (screen: string) => async (account) =>
  `/classes/${await findClassId(account, 'Teens A2')}/${screen}`;

defineScreens([
  {
    name: 'absences-home',
    role: 'guardian',
    path: '/',
    prepare: (page) => findText(page, 'Make-ups').scrollIntoViewIfNeeded(),
  },
  { name: 'absences-lessons', role: 'guardian', path: '/absences' },
  {
    name: 'absences-report',
    role: 'guardian',
    path: '/absences',
    prepare: (page) =>
      page
        .getByRole('button', { name: /Kids A1/ })
        .nth(2)
        .click(),
  },
  { name: 'absences-make-ups', role: 'guardian', path: '/absences?view=makeUps' },
  {
    name: 'absences-booking',
    role: 'guardian',
    path: '/absences?view=makeUps',
    prepare: (page) => findButton(page, 'Choose a lesson').click(),
  },
  {
    name: 'absences-student',
    path: async (account) =>
      `/absences?view=makeUps&studentId=${await findPersonId(account, 'Bruno Carvalho')}`,
  },
  {
    name: 'absences-roster',
    path: async (account) => `/lessons/${(await findBookedAbsence(account)).makeUp.lessonId}`,
    prepare: (page) => findButton(page, /Cancel booking/).scrollIntoViewIfNeeded(),
  },
  { name: 'absences-equivalents', path: createClassPath('equivalents') },
  { name: 'absences-settings', path: '/settings/make-ups' },
  { name: 'progress-sheet', path: createClassPath('skills') },
  {
    name: 'progress-comments',
    path: createClassPath('skills'),
    prepare: (page) => openTab(page, 'Comments'),
  },
  {
    name: 'progress-student',
    role: 'guardian',
    path: async (account) => `/people/${(await account.get('/portal')).students[0].id}/progress`,
  },
]);
