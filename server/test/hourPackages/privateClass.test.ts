import { describe, expect, test } from 'vitest';
import { setTestHomework } from '../factories/homework.js';
import { createPackageFixture, postTestBooking } from '../factories/hourPackages.js';
import { cancelTestLesson, listNotificationKinds } from '../factories/notifications.js';
import { createTestStudent, mergeTestPeople } from '../factories/people.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe("a package's class", () => {
  test.each(['/classes', '/enrolments', '/guest-lessons', '/gradebooks', '/reports/at-risk'])(
    'is left out of %s',
    async (path) => {
      const { admin, teacher, bookLesson, holdLesson } = await createPackageFixture(server);
      await bookLesson();
      await holdLesson('2027-03-01', 60, 'absent');
      const user = path === '/gradebooks' ? teacher : admin;
      expect((await readBody(user.get(path))).items).toEqual([]);
    },
  );

  test('is left out of the transcript', async () => {
    const { admin, studentId } = await createPackageFixture(server);
    expect((await readBody(admin.get(`/students/${studentId}/transcript`))).items).toEqual([]);
  });

  test.each([
    ['patch', '', { capacity: 2 }],
    ['delete', '', undefined],
    ['post', '/close', {}],
    ['post', '/reopen', undefined],
    ['post', '/assessments', { title: 'Test', weight: 1, date: '2027-03-10' }],
  ])('refuses %s /classes/{id}%s', async (method, suffix, body) => {
    const { admin, id } = await createPackageFixture(server);
    expect((await admin[method](`/classes/${id}${suffix}`, body)).body.code).toBe('private_class');
  });

  test('refuses another student', async () => {
    const { admin, id: classId } = await createPackageFixture(server);
    const { id: studentId } = await createTestStudent(admin);
    expect((await admin.post('/enrolments', { classId, studentId })).body.code).toBe('private_class');
    expect((await admin.post(`/classes/${classId}/waiting-list`, { studentId })).body.code).toBe(
      'private_class',
    );
  });

  test('has an enrolment that cannot be cancelled alone', async () => {
    const { admin, hourPackage } = await createPackageFixture(server);
    const { enrolmentId } = await readBody(admin.get(`/invoices/${hourPackage.invoice.id}`));
    expect((await admin.post(`/enrolments/${enrolmentId}/cancel`, {})).status).toBe(404);
  });

  test('keeps a paused student on its roster', async () => {
    const { admin, studentId, bookLesson } = await createPackageFixture(server);
    const { id } = await bookLesson();
    await readBody(admin.patch(`/people/${studentId}`, { status: 'paused' }));
    expect((await readBody(admin.get(`/lessons/${id}/attendance`))).students).toHaveLength(1);
  });

  test("follows the student's name", async () => {
    const { admin, studentId, bookLesson } = await createPackageFixture(server);
    await readBody(admin.patch(`/people/${studentId}`, { fullName: 'Caio Reis Neto' }));
    expect(await bookLesson()).toMatchObject({ className: 'Caio Reis Neto' });
  });
});

describe("a package's lesson", () => {
  test('takes homework, which the student hands in', async () => {
    const { teacher, student, studentId, holdLesson } = await createPackageFixture(server);
    const { id } = await setTestHomework(teacher, (await holdLesson('2027-03-09', 60)).id);
    await readBody(student.put(`/homework/${id}/students/${studentId}/submission`, { text: '1 b, 2 a' }));
    expect(JSON.stringify(await readBody(teacher.get(`/homework/${id}`)))).toContain('1 b, 2 a');
  });

  test('tells the student of its homework', async () => {
    const { teacher, student, holdLesson } = await createPackageFixture(server);
    await setTestHomework(teacher, (await holdLesson('2027-03-09', 60)).id);
    expect(await listNotificationKinds(student)).toContain('homework');
  });

  test('tells the student that the school cancelled it', async () => {
    const { admin, student, bookLesson } = await createPackageFixture(server);
    await cancelTestLesson(admin, (await bookLesson()).id);
    expect(await listNotificationKinds(student)).toContain('lesson_cancelled');
  });
});

describe("a package's student", () => {
  test('loses the booked lessons on archival, and staff are asked to settle', async () => {
    const { admin, studentId, bookLesson, getPackage, listTaskTitles } = await createPackageFixture(server);
    await bookLesson({ repeatsWeekly: true });
    await readBody(admin.post(`/people/${studentId}/archive`));
    expect(await getPackage()).toMatchObject({ freeMinutes: 600 });
    expect(await listTaskTitles()).toEqual(['Settle Caio Reis’s unused hours']);
  });

  test('cannot be booked while archived', async () => {
    const { admin, id, studentId } = await createPackageFixture(server);
    await readBody(admin.post(`/people/${studentId}/archive`));
    expect((await postTestBooking(admin, id)).body.code).toBe('package_student_left');
  });

  test('takes the package into a merge', async () => {
    const { admin, studentId, holdLesson, getPackage, listLessons } = await createPackageFixture(server);
    await holdLesson('2027-03-01', 90);
    const kept = await createTestStudent(admin, { fullName: 'Caio dos Reis' });
    await mergeTestPeople(admin, kept.id, studentId);
    expect(await getPackage()).toMatchObject({ studentId: kept.id, remainingMinutes: 510 });
    expect(await listLessons('history')).toMatchObject([{ className: 'Caio dos Reis', outcome: 'attended' }]);
  });

  test('leaves no name behind when anonymized', async () => {
    const { admin, studentId, bookLesson, holdLesson } = await createPackageFixture(server);
    await readBody(admin.patch(`/people/${studentId}`, { fullName: 'Zenaide Quirino' }));
    await bookLesson();
    await holdLesson('2027-03-01', 60);
    await readBody(admin.post(`/people/${studentId}/archive`));
    await readBody(admin.post(`/people/${studentId}/anonymize`, {}));
    expect(await findTablesContaining(server, 'Zenaide')).toEqual([]);
  });
});
