import { describe, expect, test } from 'vitest';
import { createTestClassroom, saveTestMarkSeries } from '../factories/attendance.js';
import { createTestInvoice } from '../factories/finance.js';
import { createScoredAssessment } from '../factories/grades.js';
import { updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createStudent() {
  const classroom = await createTestClassroom(server, ['Ana Ribeiro']);
  const listStudents = async () => (await readBody(classroom.admin.get('/reports/at-risk'))).items;
  const listReasons = async () => (await listStudents()).flatMap((student) => student.reasons);
  return { ...classroom, studentId: classroom.students[0].id, listStudents, listReasons };
}

async function createFailingStudent() {
  const fixture = await createStudent();
  await createScoredAssessment(fixture.teacher, fixture.classId, { [fixture.studentId]: 2 });
  return fixture;
}

describe('reasons', () => {
  test.each([
    { marks: ['present', 'absent', null, 'absent'], expectedValues: [3] },
    { marks: ['absent', 'present', 'absent', 'absent'], expectedValues: [] },
    { marks: ['absent', 'absent', 'absent', 'late'], expectedValues: [] },
  ])('absence_streak for $marks is $expectedValues', async ({ marks, expectedValues }) => {
    const { unit, teacher, lessons, studentId, listReasons } = await createStudent();
    await updateTestSettings(server, unit.id, { minimumAttendancePct: 0 });
    await saveTestMarkSeries(teacher, lessons, studentId, marks);
    expect(await listReasons()).toEqual(
      expectedValues.map((value) => ({ type: 'absence_streak', value, className: 'English B1' })),
    );
  });

  test.each([
    { marks: ['absent', 'present', 'present'], expectedReasons: [{ type: 'low_attendance', value: 66.7 }] },
    { marks: ['absent', 'present', 'present', 'late'], expectedReasons: [] },
  ])('low_attendance applies only under the minimum: $marks', async ({ marks, expectedReasons }) => {
    const { teacher, lessons, studentId, listReasons } = await createStudent();
    await saveTestMarkSeries(teacher, lessons, studentId, marks);
    expect(await listReasons()).toMatchObject(expectedReasons);
  });

  test.each([
    { score: 5.9, expectedReasons: [{ type: 'low_grade', value: 5.9 }] },
    { score: 6, expectedReasons: [] },
  ])('low_grade applies only under the passing grade: $score', async ({ score, expectedReasons }) => {
    const { teacher, classId, studentId, listReasons } = await createStudent();
    await createScoredAssessment(teacher, classId, { [studentId]: score });
    expect(await listReasons()).toMatchObject(expectedReasons);
  });

  test.each([
    { firstDueDate: '2027-02-07', expectedReasons: [{ type: 'overdue', value: 31 }] },
    { firstDueDate: '2027-02-08', expectedReasons: [] },
  ])('overdue applies only after 30 days: due $firstDueDate', async ({ firstDueDate, expectedReasons }) => {
    const { admin, studentId, listReasons } = await createStudent();
    await createTestInvoice(admin, studentId, { firstDueDate });
    expect(await listReasons()).toMatchObject(expectedReasons);
  });
});

test('a student who has left is not listed', async () => {
  const { admin, studentId, listStudents } = await createFailingStudent();
  await readBody(admin.patch(`/people/${studentId}`, { status: 'left' }));
  expect(await listStudents()).toEqual([]);
});

test("whatsappPhone is the guardian's when there is one", async () => {
  const { admin, studentId, listStudents } = await createFailingStudent();
  const guardian = { fullName: 'Paula Ribeiro', phone: '+5511988880002' };
  await readBody(admin.patch(`/people/${studentId}`, { phone: '+5511988880001', guardian }));
  expect(await listStudents()).toMatchObject([{ whatsappPhone: guardian.phone }]);
});

test('whatsappPhone is null after an opt-out', async () => {
  const { admin, studentId, listStudents } = await createFailingStudent();
  await readBody(admin.patch(`/people/${studentId}`, { phone: '+5511988880001', whatsappOptOut: true }));
  expect(await listStudents()).toMatchObject([{ whatsappPhone: null }]);
});

test('openTaskId is the open task that names the student', async () => {
  const { admin, studentId, listStudents } = await createFailingStudent();
  const task = await readBody(admin.post('/tasks', { title: 'Call Ana', studentId }));
  expect(await listStudents()).toMatchObject([{ openTaskId: task.id }]);
});
