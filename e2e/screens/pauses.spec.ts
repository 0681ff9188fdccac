import type { Page } from '@playwright/test';
import { createClassroom } from '../support/createClassroom';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';

const getEnrolmentsPath = async (account) =>
  `/people/${await findPersonId(account, 'Bruno Carvalho')}?tab=enrolment`;

async function createOpenPause() {
  const { admin, students, lessons } = await createClassroom();
  const { items } = await admin.get(`/enrolments?studentId=${students[1].id}`);
  await admin.post(`/enrolments/${items[0].id}/pauses`, { startDate: lessons[0].date, billing: 'keep' });
  return admin;
}

function openPauseSheet(action: RegExp, ...choices: string[]) {
  return async (page: Page) => {
    await page
      .getByRole('button', { name: /^Change enrolment/ })
      .first()
      .click();
    await page.getByRole('button', { name: action }).click();
    for (const name of choices) await page.getByRole('radio', { name }).click();
    await page.getByText('Left to pay').waitFor();
    await page.getByRole('button', { name: /keep the seat|^Save$/, disabled: false }).waitFor();
  };
}

defineScreens([
  { name: 'pauses-waive', path: getEnrolmentsPath, prepare: openPauseSheet(/^Pause$/, '2 months', 'Waive') },
  {
    name: 'pauses-postpone',
    path: getEnrolmentsPath,
    prepare: openPauseSheet(/^Pause$/, 'Dates', 'Postpone'),
  },
  { name: 'pauses-paused', createAccount: createOpenPause, path: getEnrolmentsPath },
  {
    name: 'pauses-end',
    createAccount: createOpenPause,
    path: getEnrolmentsPath,
    prepare: openPauseSheet(/^End the pause/),
  },
]);
