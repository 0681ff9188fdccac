import { describe, expect, test } from 'vitest';
import { getTranscriptItem, saveTestMarks } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createTestStudent, mergeTestPeople, previewTestMerge } from '../factories/people.js';
import { courseInput, createTuitionFixture, isOnRoster } from '../enrolmentChanges/tuitionFixture.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Two records of one student, each billed 1,980 for the course. Leaving today costs 792. */
async function createDuplicateEnrolments() {
  const fixture = await createTuitionFixture(server);
  const { admin, classId, enrolment: kept } = fixture;
  const duplicate = await createTestEnrolment(admin, { classId, startDate: kept.startDate });
  return {
    ...fixture,
    kept,
    duplicate,
    mergeRecords: () => mergeTestPeople(admin, kept.studentId, duplicate.studentId),
    previewMerge: () => previewTestMerge(admin, kept.studentId, duplicate.studentId),
  };
}

function createPause(admin, { id }, startDate, endDate, billing = 'keep') {
  return readBody(admin.post(`/enrolments/${id}/pauses`, { startDate, endDate, billing }));
}

describe('a duplicate whose leaving was settled', () => {
  async function createSettledDuplicate(leaving = {}) {
    const fixture = await createDuplicateEnrolments();
    await readBody(fixture.admin.post(`/enrolments/${fixture.duplicate.id}/cancel`, leaving));
    return fixture;
  }

  test('keeps its settled debt, and the preview says so', async () => {
    const { previewMerge } = await createSettledDuplicate();
    expect(await previewMerge()).toMatchObject({
      unpaidAmount: '2772.00',
      collisions: [{ kind: 'settlement' }, { kind: 'tuition' }],
    });
  });

  test.each([
    ['today', {}],
    ['a future date', { endDate: '2027-03-22' }],
  ])('for %s does not raise the charge when the kept enrolment ends', async (_label, leaving) => {
    const { mergeRecords, leaveClass, getInvoice } = await createSettledDuplicate(leaving);
    await mergeRecords();
    await leaveClass({ endDate: '2027-03-22', expectedAmount: '940.50' });
    expect((await getInvoice()).total).toBe('940.50');
  });

  test('is on the roster once', async () => {
    const { admin, classId, mergeRecords } = await createSettledDuplicate();
    await mergeRecords();
    const lesson = await getTestLesson(admin, classId, '2027-02-01');
    expect((await readBody(admin.get(`/lessons/${lesson.id}/attendance`))).students).toHaveLength(1);
  });
});

test('leaving the kept enrolment does not settle the class that the duplicate transferred to', async () => {
  const { admin, duplicate, mergeRecords, leaveClass } = await createDuplicateEnrolments();
  const { id: classId } = await createTestClass(admin, courseInput);
  await readBody(admin.post(`/enrolments/${duplicate.id}/transfer`, { classId }));
  await mergeRecords();
  await leaveClass();
  expect((await readBody(admin.get(`/invoices/${duplicate.tuitionInvoiceId}`))).total).toBe('1980.00');
});

describe('a pause', () => {
  test("of the duplicate's enrolment applies to the merged one", async () => {
    const { admin, kept, duplicate, mergeRecords } = await createDuplicateEnrolments();
    await createPause(admin, duplicate, '2027-03-15', '2027-03-31');
    await mergeRecords();
    expect(await isOnRoster(admin, kept, '2027-03-22')).toBe(false);
  });

  test('that both enrolments have is counted once in the preview', async () => {
    const { admin, kept, duplicate, previewMerge } = await createDuplicateEnrolments();
    await createPause(admin, kept, '2027-03-15', '2027-03-31');
    await createPause(admin, duplicate, '2027-03-20', null);
    expect((await previewMerge()).collisions.at(-1)).toMatchObject({ kind: 'pauses', count: 1 });
  });

  test('that waived tuition on both enrolments restores both invoices when it is deleted', async () => {
    const { admin, kept, duplicate, mergeRecords } = await createDuplicateEnrolments();
    const { id } = await createPause(admin, kept, '2027-04-01', '2027-04-30', 'waive');
    await createPause(admin, duplicate, '2027-04-01', '2027-04-30', 'waive');
    await mergeRecords();
    await readBody(admin.delete(`/pauses/${id}`));
    expect((await readBody(admin.get('/invoices'))).items).toMatchObject([
      { total: '1980.00' },
      { total: '1980.00' },
    ]);
  });

  describe("that postponed the duplicate's invoice by 20 days", () => {
    async function mergePostponedDuplicate(keptBilling) {
      const { admin, kept, duplicate, mergeRecords } = await createDuplicateEnrolments();
      const { id } = await createPause(admin, kept, '2027-04-01', '2027-04-10', keptBilling);
      await createPause(admin, duplicate, '2027-04-01', '2027-04-20', 'postpone');
      await mergeRecords();
      return {
        undoPause: () => readBody(admin.delete(`/pauses/${id}`)),
        getAprilDueDate: async () =>
          (await readBody(admin.get(`/invoices/${duplicate.tuitionInvoiceId}`))).installments[1].dueDate,
      };
    }

    test("gives way to the kept pause's 10 days", async () => {
      const { getAprilDueDate } = await mergePostponedDuplicate('postpone');
      expect(await getAprilDueDate()).toBe('2027-04-20');
    });

    test.each(['postpone', 'keep'])(
      'is reversed by undoing a kept pause with billing %s',
      async (billing) => {
        const { undoPause, getAprilDueDate } = await mergePostponedDuplicate(billing);
        await undoPause();
        expect(await getAprilDueDate()).toBe('2027-04-10');
      },
    );
  });

  test("of the kept enrolment excludes the duplicate's absence from the percentage", async () => {
    const { admin, classId, kept, duplicate, mergeRecords } = await createDuplicateEnrolments();
    await createPause(admin, kept, '2027-02-03', '2027-02-03');
    for (const [date, mark] of [
      ['2027-02-01', 'present'],
      ['2027-02-03', 'absent'],
    ]) {
      await saveTestMarks(admin, (await getTestLesson(admin, classId, date)).id, {
        [duplicate.studentId]: mark,
      });
    }
    await mergeRecords();
    expect((await getTranscriptItem(admin, kept.studentId)).attendancePct).toBe(100);
  });
});

test.each([
  ['active', 'paused', true],
  ['paused', 'active', false],
])(
  'the kept status %s decides the roster of a class of a duplicate who is %s',
  async (keptStatus, duplicateStatus, expected) => {
    const { admin, enrolment, studentId: duplicateId } = await createTuitionFixture(server);
    const { id: studentId } = await createTestStudent(admin, { status: keptStatus });
    await readBody(admin.patch(`/people/${duplicateId}`, { status: duplicateStatus }));
    await mergeTestPeople(admin, studentId, duplicateId);
    expect(await isOnRoster(admin, { ...enrolment, studentId }, '2027-03-22')).toBe(expected);
  },
);
