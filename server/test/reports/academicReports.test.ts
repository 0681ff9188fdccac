import { beforeAll, describe, expect, test } from 'vitest';
import { createTestClassroom, saveTestMarks } from '../factories/attendance.js';
import { createScoredAssessment } from '../factories/grades.js';
import { createTestTeacher } from '../factories/people.js';
import { createAcademicFixture } from '../factories/reports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let fixture: Awaited<ReturnType<typeof createAcademicFixture>>;

beforeAll(async () => {
  fixture = await createAcademicFixture(server);
});

function getReport(path: string, query = {}, user = fixture.admin) {
  return readBody(user.get(`/reports/${path}`).query(query));
}

describe('getAttendanceReport', () => {
  test('pools 9 of 10 and 1 of 2 into 83.3%', async () => {
    expect(await getReport('attendance')).toMatchObject({
      attendedCount: 10,
      heldCount: 12,
      attendancePct: 83.3,
    });
  });

  test('splits the marks by month', async () => {
    expect((await getReport('attendance')).months).toEqual([
      { month: '2027-02-01', attendedCount: 8, heldCount: 10, attendancePct: 80 },
      { month: '2027-03-01', attendedCount: 2, heldCount: 2, attendancePct: 100 },
    ]);
  });

  test('lists classes from the lowest attendance', async () => {
    expect((await getReport('attendance')).groups).toMatchObject([
      { name: 'Spanish A1', attendancePct: 50 },
      { name: 'English B1', attendancePct: 90 },
    ]);
  });

  test('includes both ends of the period', async () => {
    const report = await getReport('attendance', { from: '2027-02-03', to: '2027-02-08' });
    expect(report).toMatchObject({ attendedCount: 2, heldCount: 3 });
  });

  test("covers only a teacher's own classes", async () => {
    const report = await getReport('attendance', {}, fixture.englishTeacher);
    expect(report).toMatchObject({ attendancePct: 90, groups: [{ name: 'English B1' }] });
  });

  test('has no percentage when no lesson was held', async () => {
    const { admin } = await createTestSchool(server);
    expect(await getReport('attendance', {}, admin)).toMatchObject({ attendancePct: null, groups: [] });
  });

  test('returns 400 when to precedes from', async () => {
    const response = await fixture.admin.get('/reports/attendance?from=2027-03-02&to=2027-03-01');
    expect([response.status, response.body.details.fields[0].field]).toEqual([400, 'to']);
  });
});

describe.each([
  ['attendance', { studentName: 'Bruno Carvalho', attendancePct: 50 }, { attendancePct: 90 }],
  ['grades', { studentName: 'Ana Ribeiro', finalGrade: 6.8 }, { finalGrade: 10 }],
])('the student rows of %s', (name, expectedFirstRow, expectedSecondRow) => {
  test('page from the lowest value', async () => {
    const firstPage = await getReport(`${name}/students`, { limit: 1 });
    const secondPage = await getReport(`${name}/students`, { limit: 1, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([expectedFirstRow, expectedSecondRow]);
  });

  test('are limited to classId', async () => {
    const { items } = await getReport(`${name}/students`, { classId: fixture.spanish.id });
    expect(items).toMatchObject([{ studentName: 'Bruno Carvalho' }]);
  });

  test("are limited to a teacher's own classes", async () => {
    const { items } = await getReport(`${name}/students`, {}, fixture.englishTeacher);
    expect(items).toMatchObject([{ studentName: 'Ana Ribeiro' }]);
  });
});

describe('getGradeReport', () => {
  test('averages the final grades overall, by level and by class', async () => {
    expect(await getReport('grades')).toMatchObject({
      averageGrade: 8.4,
      levels: [
        { level: 'A1', averageGrade: 10 },
        { level: 'B1', averageGrade: 6.8 },
      ],
      groups: [
        { name: 'English B1', averageGrade: 6.8 },
        { name: 'Spanish A1', averageGrade: 10 },
      ],
    });
  });

  test('counts a 10 in the last bin of the distribution', async () => {
    expect((await getReport('grades')).distribution).toEqual([0, 0, 0, 0, 0, 0, 1, 0, 0, 1]);
  });

  test("uses only the period's assessments", async () => {
    expect(await getReport('grades', { to: '2027-02-28' })).toMatchObject({ averageGrade: 9, gradeCount: 2 });
  });

  test('rounds once: 7.44 and 7.45 average 7.4', async () => {
    const { admin, classId, students } = await createTestClassroom(server);
    await createScoredAssessment(admin, classId, { [students[0].id]: 7.44, [students[1].id]: 7.45 });
    expect((await getReport('grades', {}, admin)).averageGrade).toBe(7.4);
  });
});

describe('getTeachingReport', () => {
  test('sums held lessons and hours per teacher', async () => {
    expect(await getReport('teaching')).toMatchObject({
      lessonCount: 12,
      hours: 18,
      groups: [
        { name: 'Marta Lopes', lessonCount: 10, hours: 15 },
        { name: 'Diego Ortega', lessonCount: 2, hours: 3 },
      ],
    });
  });

  test('credits a lesson to its substitute', async () => {
    const { admin, lessons } = await createTestClassroom(server);
    const substitute = await createTestTeacher(admin, { fullName: 'Rui Costa' });
    await readBody(admin.patch(`/lessons/${lessons[0].id}`, { teacherId: substitute.id }));
    await saveTestMarks(admin, lessons[0].id, {});
    expect((await getReport('teaching', {}, admin)).groups).toMatchObject([
      { name: 'Rui Costa', hours: 1.5 },
    ]);
  });
});
