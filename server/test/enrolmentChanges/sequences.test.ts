import fc from 'fast-check';
import { expect, test } from 'vitest';
import { miscountedLessons } from '../attendance/miscountedLessons.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { DEFAULT_TEST_TIME } from '../support/FakeClock.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { CANCELLATION_FEE_PCT, classPrices, EnrolmentModel } from './EnrolmentModel.js';
import {
  enrolStudent,
  moveClockBeforeNextLesson,
  operationArbitrary,
  operationHandlers,
} from './sequenceOperations.js';

const server = await startTestServer();

async function createClassWithClassmate(admin, price) {
  const input = {
    startDate: '2027-03-15',
    endDate: '2027-04-14',
    tuitionAmount: String(price / 100),
    installmentCount: 3,
  };
  const { id } = await createTestClass(admin, input);
  const classmate = await createTestEnrolment(admin, { classId: id, discountPct: 100 });
  return { id, classmateId: classmate.studentId, lessons: await listTestLessons(admin, id) };
}

async function createSchool() {
  server.adapters.clock.setTime(DEFAULT_TEST_TIME);
  const { admin, unit } = await createTestSchool(server);
  // An installment falls due in the middle of the class, so the charge of `due_to_date` depends on the last day.
  const settings = { autoCollect: true, defaultDueDay: 20, cancellationFeePct: CANCELLATION_FEE_PCT };
  await readBody(admin.patch('/settings', settings));
  const classes = await Promise.all(classPrices.map((price) => createClassWithClassmate(admin, price)));
  return {
    admin,
    classes,
    dates: classes[0].lessons.map(({ date }) => date),
    studentId: (await createTestStudent(admin)).id,
    model: new EnrolmentModel(),
    async moveClock(date) {
      server.adapters.clock.setTime(`${date}T23:00:00Z`);
      this.admin = await loginAsRole(server, unit.id, 'admin');
    },
  };
}

async function assertOwedAmount({ admin, studentId, model }) {
  const { unpaidAmount, creditAmount } = await readBody(admin.get(`/payers/${studentId}/balance`));
  const owedAmount = model.getOwedAmount() / 100;
  expect({ unpaidAmount, creditAmount }).toEqual({
    unpaidAmount: Math.max(owedAmount, 0).toFixed(2),
    creditAmount: Math.max(-owedAmount, 0).toFixed(2),
  });
}

async function assertRosters({ admin, classes, studentId, model }) {
  const rosterLessons = [];
  for (const [classIndex, { lessons }] of classes.entries()) {
    for (const [index, { id }] of lessons.entries()) {
      const { students } = await readBody(admin.get(`/lessons/${id}/attendance`));
      const isListed = students.some((student) => student.studentId === studentId && !student.joinedOn);
      if (isListed) rosterLessons.push({ index, classIndex });
    }
  }
  expect(model.listRosterLessons()).toMatchObject(
    rosterLessons.sort((first, second) => first.index - second.index),
  );
}

async function assertPercentages({ admin, classes, studentId, model }) {
  const { items } = await readBody(admin.get(`/students/${studentId}/transcript`));
  const percentages = classes.map(
    ({ id }) => items.find(({ classId }) => classId === id)?.attendancePct ?? null,
  );
  expect(percentages).toEqual(classes.map((_, classIndex) => model.getAttendancePct(classIndex)));
}

test('the amount owed, the rosters and the percentages match the model after any sequence of changes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 8, maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const school = await createSchool();
    await moveClockBeforeNextLesson(school);
    for (const operation of operations) {
      if (!school.model.current) await enrolStudent(school, operation);
      await operationHandlers[operation.type](school, operation);
      await assertOwedAmount(school);
    }
    await assertRosters(school);
    await assertPercentages(school);
    expect((await miscountedLessons.execute(server.database)).rows).toEqual([]);
  });
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
}, 240_000);
