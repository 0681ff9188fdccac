import { describe, expect, test } from 'vitest';
import {
  createTestClass,
  createTestEnrolment,
  listTestLessons,
  markTestLesson,
} from '../factories/classes.js';
import { createScoredAssessment, createTestAssessment, saveTestScores } from '../factories/grades.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { courseInput, createTuitionFixture } from './tuitionFixture.js';

const server = await startTestServer();

async function createTransferFixture(targetOverrides = {}) {
  const fixture = await createTuitionFixture(server);
  const { admin, path } = fixture;
  const { id: targetClassId } = await createTestClass(admin, { ...courseInput, ...targetOverrides });
  return {
    ...fixture,
    targetClassId,
    transferStudent: (input = {}) =>
      readBody(admin.post(`${path}/transfer`, { classId: targetClassId, ...input })),
    previewTransfer: () => readBody(admin.post(`${path}/transfer-preview`, { classId: targetClassId })),
    listResults: async (classId) =>
      (await readBody(admin.post(`/classes/${classId}/closing-preview`, {}))).results,
  };
}

describe('the date', () => {
  test("defaults to the new class's first day when that is later", async () => {
    const { admin, path, transferStudent } = await createTransferFixture({ startDate: '2027-04-05' });
    await transferStudent();
    expect(await readBody(admin.get(path))).toMatchObject({
      status: 'active',
      endDate: '2027-04-04',
      scheduledChange: 'transfer',
    });
  });

  test("of next month keeps the student in today's gradebook", async () => {
    const { admin, classId, studentId, transferStudent } = await createTransferFixture();
    await transferStudent({ startDate: '2027-04-12' });
    expect((await readBody(admin.get(`/classes/${classId}/gradebook`))).students).toMatchObject([
      { studentId },
    ]);
  });

  test("of next month keeps the student in today's closing", async () => {
    const { classId, studentId, transferStudent, listResults } = await createTransferFixture();
    await transferStudent({ startDate: '2027-04-12' });
    expect(await listResults(classId)).toMatchObject([{ studentId }]);
  });
});

describe('the tuition', () => {
  test('invoice follows the student', async () => {
    const { transferStudent, getInvoice } = await createTransferFixture();
    const target = await transferStudent();
    expect((await getInvoice()).enrolmentId).toBe(target.id);
  });

  test('is settled over both classes when the student leaves the new one', async () => {
    const { admin, transferStudent, getBalance } = await createTransferFixture();
    const target = await transferStudent();
    await readBody(admin.post(`/enrolments/${target.id}/cancel`, { endDate: '2027-03-22' }));
    expect((await getBalance()).unpaidAmount).toBe('940.50');
  });

  // 25 lessons remain, and each costs 10 more or less.
  test.each([
    ['2340.00', undefined, '1980.00'],
    ['2340.00', true, '2230.00'],
    ['1620.00', true, '1730.00'],
  ])(
    'in a class of %s with appliesPriceDifference %s is %s',
    async (tuitionAmount, appliesPriceDifference, expectedAmount) => {
      const { transferStudent, getBalance } = await createTransferFixture({ tuitionAmount });
      await transferStudent({ appliesPriceDifference });
      expect((await getBalance()).unpaidAmount).toBe(expectedAmount);
    },
  );

  test('is not lowered by a secretary', async () => {
    const {
      path,
      targetClassId: classId,
      loginAs,
    } = await createTransferFixture({ tuitionAmount: '1620.00' });
    const secretary = await loginAs('secretary');
    expect((await secretary.post(`${path}/transfer`, { classId, appliesPriceDifference: true })).status).toBe(
      403,
    );
  });
});

describe('the result', () => {
  test.each([
    [{ name: 'English B1 Morning' }, true],
    [{ name: 'French B1' }, false],
    [{ name: 'English B2', level: 'B2' }, false],
  ])('of moving from English B1 to %o is combined by default: %s', async (targetOverrides, isSameCourse) => {
    const { previewTransfer } = await createTransferFixture(targetOverrides);
    expect(await previewTransfer()).toMatchObject({ isSameCourse });
  });

  test.each([
    [undefined, 90],
    [false, 50],
  ])('of 8 of 8, then 1 of 2, with combinesResults %s is %i%%', async (combinesResults, attendancePct) => {
    const { admin, classId, enrolment, transferStudent, listResults, getTranscript } =
      await createTransferFixture();
    for (const { date } of await listTestLessons(admin, classId, { to: '2027-02-28' })) {
      await markTestLesson(admin, enrolment, date);
    }
    const target = await transferStudent({ startDate: '2027-03-01', combinesResults });
    await markTestLesson(admin, target, '2027-03-01');
    await markTestLesson(admin, target, '2027-03-03', 'absent');
    expect(await listResults(target.classId)).toMatchObject([{ attendancePct }]);
    expect(await getTranscript()).toMatchObject({
      heldCount: 10,
      items: [{ attendancePct }, { attendancePct: 100 }],
    });
  });

  test('counts the scores of both classes', async () => {
    const { admin, classId, targetClassId, studentId, transferStudent, listResults } =
      await createTransferFixture();
    await createScoredAssessment(admin, classId, { [studentId]: 9 });
    await transferStudent();
    await createScoredAssessment(admin, targetClassId, { [studentId]: 6 }, { date: '2027-03-10' });
    expect(await listResults(targetClassId)).toMatchObject([{ finalGrade: 7.5 }]);
  });

  test('of the earlier class reads "Transferred" in the transcript', async () => {
    const { admin, studentId, transferStudent } = await createTransferFixture();
    await transferStudent();
    expect(await readPdfText(await readBody(admin.get(`/students/${studentId}/transcript/pdf`)))).toContain(
      'Transferred',
    );
  });
});

test('the score sheet of a test from before the transfer still lists the student', async () => {
  const { admin, classId, studentId, transferStudent } = await createTransferFixture();
  const { id } = await createTestAssessment(admin, classId);
  await transferStudent();
  expect((await readBody(admin.get(`/assessments/${id}/grades`))).grades).toMatchObject([{ studentId }]);
});

test('a test from before the transfer can be scored after it', async () => {
  const { admin, classId, targetClassId, studentId, transferStudent, listResults } =
    await createTransferFixture();
  const { id } = await createTestAssessment(admin, classId);
  await transferStudent();
  await saveTestScores(admin, id, { [studentId]: 8 });
  expect(await listResults(targetClassId)).toMatchObject([{ studentId, finalGrade: 8 }]);
});

test('a test from before the student joined does not make the grade provisional', async () => {
  const { admin, classId } = await createTuitionFixture(server);
  await createTestAssessment(admin, classId, { date: '2027-03-01' });
  const { studentId } = await createTestEnrolment(admin, { classId, startDate: '2027-03-03' });
  await createScoredAssessment(admin, classId, { [studentId]: 8 });
  const { items } = await readBody(admin.get(`/students/${studentId}/transcript`));
  expect(items).toMatchObject([{ finalGrade: 8, isProvisional: false }]);
});
