import { findButton, findField, findText } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { findClassId } from '../../support/demoRecords';

async function findCourseId(account, name: string) {
  return (await account.get(`/courses?search=${encodeURIComponent(name)}`)).items[0].id;
}

function getCoursePath(name: string, suffix = '') {
  return async (account) => `/courses/${await findCourseId(account, name)}${suffix}`;
}

defineScreens([
  { name: 'courses-list', path: '/courses' },
  {
    name: 'courses-archived',
    path: '/courses',
    prepare: (page) => findText(page, 'Archived').click(),
  },
  { name: 'courses-new', path: '/courses/new' },
  { name: 'courses-detail', path: getCoursePath('English B2') },
  { name: 'courses-detail-franchisor', role: 'franchisor', path: getCoursePath('English B1') },
  {
    name: 'courses-actions',
    role: 'franchisor',
    path: getCoursePath('English B1'),
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  {
    name: 'courses-edit',
    role: 'franchisor',
    path: getCoursePath('English B1', '/edit'),
    prepare: (page) => findButton(page, 'Add an assessment').scrollIntoViewIfNeeded(),
  },
  {
    name: 'courses-price',
    path: getCoursePath('English B2', '/price'),
    prepare: async (page) => {
      await findField(page, 'Whole course').fill('2700');
      await page.getByRole('checkbox', { name: /English Morning B2/ }).click();
    },
  },
  {
    name: 'courses-network-price',
    role: 'franchisor',
    path: getCoursePath('English B1', '/network-price'),
    prepare: (page) => findField(page, 'Whole course').fill('2700'),
  },
  { name: 'courses-picker', path: '/classes/new', prepare: (page) => findButton(page, /^Course/).click() },
  {
    name: 'courses-new-class',
    path: async (account) => `/classes/new?courseId=${await findCourseId(account, 'English B1')}`,
  },
  {
    name: 'courses-renewal',
    path: async (account) => `/classes/${await findClassId(account, 'English Morning B2')}/renew`,
  },
]);
