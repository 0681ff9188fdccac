import { createEmptySchool, getSchoolDate } from '../support/api';
import { disconnectApi, findButton, findField, findText } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';
import { pickRecord } from '../support/schoolForms';

async function getEnrolment(account) {
  const studentId = await findPersonId(account, 'Bruno Carvalho');
  return (await account.get(`/enrolments?studentId=${studentId}&status=active`)).items[0];
}

/** Bruno has paid 660 of Teens A2, and its other class costs more. */
async function createSchool({ autoCollect = true, isLeaving = false } = {}) {
  const admin = await createEmptySchool();
  await admin.patch('/settings', { autoCollect, cancellationFeePct: 10 });
  const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Bruno Carvalho' });
  const startDate = getSchoolDate(-35);
  const createClass = (name, start, tuitionAmount) =>
    admin.post('/classes', {
      name,
      level: 'A2',
      teacherId,
      capacity: 10,
      startDate,
      endDate: getSchoolDate(90),
      slots: [2, 4].map((weekday) => ({ weekday, start, minutes: 60 })),
      tuitionAmount,
      installmentCount: 6,
    });
  const { id: classId } = await createClass('Teens A2', '14:00', '1980');
  await createClass('Teens A2 Evening', '18:00', '2340');
  const { id } = await admin.post('/enrolments', { classId, studentId, startDate });
  if (autoCollect) await admin.post('/receipts', { payerId: studentId, amount: '660', method: 'cash' });
  if (isLeaving) await admin.post(`/enrolments/${id}/cancel`, { endDate: getSchoolDate(17) });
  return admin;
}

const getLeavingPath = async (account) => `/enrolments/${(await getEnrolment(account)).id}/leave`;
const getRecordPath = async (account) => `/people/${(await getEnrolment(account)).studentId}?tab=enrolment`;
const createLeavingSchool = () => createSchool({ isLeaving: true });

async function openAction(page, name) {
  await findButton(page, /^Change enrolment/).click();
  await findButton(page, name).click();
}

function failPreviews(page) {
  const failure = { status: 500, json: { code: 'internal_error', message: 'simulated', details: {} } };
  return page.route(/preview$/, (route) => route.fulfill(failure));
}

const sheetOpeners = {
  pause: (page) => findButton(page, /^Pause$/).click(),
  undo: (page) => findButton(page, /^Undo the enrolment/).click(),
  async transfer(page) {
    await findButton(page, 'Transfer to another class').click();
    await pickRecord(page, 'New class', 'Teens A2 Evening');
  },
};

const failedSheetScreens = Object.entries(sheetOpeners).flatMap(([name, openSheet]) => {
  const screen = { createAccount: createSchool, path: getRecordPath };
  async function openFailingSheet(page) {
    await failPreviews(page);
    await findButton(page, /^Change enrolment/).click();
    await openSheet(page);
    await findButton(page, 'Try again').scrollIntoViewIfNeeded();
  }
  async function retryOffline(page) {
    await openFailingSheet(page);
    await disconnectApi(page);
    await findButton(page, 'Try again').click();
    await findText(page, /offline|connection/i)
      .first()
      .waitFor();
  }
  return [
    { ...screen, name: `enrolments-${name}-failed`, prepare: openFailingSheet },
    { ...screen, name: `enrolments-${name}-offline`, prepare: retryOffline },
  ];
});

defineScreens([
  ...failedSheetScreens,
  { name: 'leaving-today', path: getLeavingPath },
  {
    name: 'leaving-later',
    createAccount: createSchool,
    path: getLeavingPath,
    async prepare(page) {
      await findField(page, 'Last day').fill(getSchoolDate(17));
      await page.getByRole('checkbox', { name: 'Moving away' }).click();
    },
  },
  {
    name: 'leaving-uninvoiced',
    createAccount: () => createSchool({ autoCollect: false }),
    path: getLeavingPath,
  },
  {
    name: 'leaving-undo',
    createAccount: createLeavingSchool,
    path: getRecordPath,
    prepare: (page) => openAction(page, 'Undo the leaving'),
  },
  {
    name: 'leaving-by-status',
    createAccount: createSchool,
    path: async (account) => `/people/${(await getEnrolment(account)).studentId}/edit`,
    async prepare(page) {
      await page.getByRole('radio', { name: 'Left' }).click();
      await page.getByText(/ends today/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'enrolments-agreed-terms',
    createAccount: createSchool,
    path: getRecordPath,
    prepare: (page) => openAction(page, 'Agreed terms'),
  },
  {
    name: 'enrolments-undo',
    createAccount: createSchool,
    path: getRecordPath,
    prepare: (page) => openAction(page, /^Undo the enrolment/),
  },
  {
    name: 'enrolments-transfer',
    createAccount: createSchool,
    path: getRecordPath,
    async prepare(page) {
      await openAction(page, 'Transfer to another class');
      await pickRecord(page, 'New class', 'Teens A2 Evening');
    },
  },
]);
