import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { findRecipients } from '../../src/access/recipients.js';
import { toSubject } from '../../src/live/events.js';
import { createTestClassroom, enrolTestStudent } from '../factories/attendance.js';
import { createScoredAssessment } from '../factories/grades.js';
import { createTestTeacher } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { DEFAULT_TEST_TIME } from '../support/FakeClock.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const BEFORE_REPLACEMENT = '2027-03-10T14:00:00.000Z';
const AFTER_REPLACEMENT = '2027-03-10T15:01:00.000Z';
const TODAY_LESSON_INDEX = 11;

const getRosterPath = (lesson) => `/lessons/${lesson.id}/attendance`;
const createBatch = (student, updatedAt) => ({
  marks: [{ studentId: student.id, mark: 'absent', updatedAt }],
});

async function createReplacedTeacher() {
  const classroom = await createTestClassroom(server, ['Ana Ribeiro']);
  const { admin, classId, students, lessons } = classroom;
  await readBody(admin.patch(`/classes/${classId}`, { teacherId: (await createTestTeacher(admin)).id }));
  return { ...classroom, ana: students[0], teacherId: lessons[0].teacherId, path: getRosterPath(lessons[0]) };
}

async function createSubstitute() {
  const classroom = await createTestClassroom(server, ['Ana Ribeiro']);
  const { unit, admin, students, lessons } = classroom;
  const { id: personId } = await createTestTeacher(admin);
  const assignTeacher = (teacherId) => readBody(admin.patch(`/lessons/${lessons[0].id}`, { teacherId }));
  await assignTeacher(personId);
  const substitute = await loginAsRole(server, unit.id, 'teacher', { personId });
  return { ...classroom, substitute, assignTeacher, ana: students[0], path: getRosterPath(lessons[0]) };
}

beforeEach(() => server.adapters.clock.setTime(DEFAULT_TEST_TIME));

describe('a replaced teacher', () => {
  test('reads a lesson that they gave, without the students who joined later', async () => {
    const { admin, teacher, classId, ana, path } = await createReplacedTeacher();
    await enrolTestStudent(admin, classId, 'Camila Duarte', '2027-03-10');
    expect(await readBody(teacher.get(path))).toMatchObject({
      isTeacherReplaced: true,
      students: [{ studentId: ana.id }],
    });
  });

  test.each([
    ['a new mark', (student) => createBatch(student, AFTER_REPLACEMENT)],
    ['an empty submission', () => ({ marks: [] })],
    ['a topic', () => ({ topic: 'Past tense' })],
  ])('gets 409 teacher_replaced for %s', async (_case, createBody) => {
    const { teacher, ana, path } = await createReplacedTeacher();
    const response = await teacher.put(path, createBody(ana));
    expect([response.status, response.body.code]).toEqual([409, 'teacher_replaced']);
  });

  test.each([
    ['a past lesson', 0],
    ["today's lesson, which the new teacher took", TODAY_LESSON_INDEX],
  ])('delivers queued marks for %s', async (_case, lessonIndex) => {
    const { admin, teacher, ana, lessons } = await createReplacedTeacher();
    const path = getRosterPath(lessons[lessonIndex]);
    await readBody(teacher.put(path, createBatch(ana, BEFORE_REPLACEMENT)));
    expect((await readBody(admin.get(path))).students[0].mark).toBe('absent');
  });

  test("reads nothing of the new teacher's lesson by delivering marks", async () => {
    const { admin, teacher, ana, lessons } = await createReplacedTeacher();
    const path = getRosterPath(lessons[TODAY_LESSON_INDEX]);
    await readBody(admin.put(path, { note: 'Page 42' }));
    const roster = await readBody(teacher.put(path, createBatch(ana, BEFORE_REPLACEMENT)));
    expect(roster).toMatchObject({ note: null, students: [] });
  });

  test('cannot mark a lesson after the day of the replacement', async () => {
    const { teacher, ana, lessons } = await createReplacedTeacher();
    const path = getRosterPath(lessons[TODAY_LESSON_INDEX + 1]);
    expect((await teacher.put(path, createBatch(ana, BEFORE_REPLACEMENT))).status).toBe(404);
  });

  test('cannot mark a student who joined later', async () => {
    const { admin, teacher, classId, path } = await createReplacedTeacher();
    const camila = await enrolTestStudent(admin, classId, 'Camila Duarte', '2027-03-10');
    const roster = await readBody(teacher.put(path, createBatch(camila, BEFORE_REPLACEMENT)));
    expect(roster.refusedStudentIds).toEqual([camila.id]);
  });

  test('cannot deliver marks after 30 days', async () => {
    const { unit, teacherId, ana, path } = await createReplacedTeacher();
    await server.database.deleteFrom('users').where('personId', '=', teacherId).execute();
    server.adapters.clock.setTime('2027-04-10T15:00:00Z');
    const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
    expect((await teacher.put(path, createBatch(ana, BEFORE_REPLACEMENT))).body.code).toBe(
      'teacher_replaced',
    );
  });

  test('has no roster left to take', async () => {
    const { teacher } = await createReplacedTeacher();
    expect(await readBody(teacher.get('/teacher-schedule'))).toEqual({ rosters: [] });
  });

  test("cannot open the class's scores", async () => {
    const { admin, teacher, classId, ana } = await createReplacedTeacher();
    const assessment = await createScoredAssessment(admin, classId, { [ana.id]: 8 });
    expect((await teacher.get(`/assessments/${assessment.id}/grades`)).status).toBe(404);
  });

  test('gets no report on the class', async () => {
    const { admin, teacher, ana, path } = await createReplacedTeacher();
    await readBody(admin.put(path, createBatch(ana, AFTER_REPLACEMENT)));
    const readReport = async (user) => JSON.stringify(await readBody(user.get('/reports/attendance')));
    expect(await readReport(admin)).toContain('English B1');
    expect(await readReport(teacher)).not.toContain('English B1');
  });

  test('gets no live event about a student who joined later', async () => {
    const { unit, admin, classId, teacherId, ana, lessons } = await createReplacedTeacher();
    const camila = await enrolTestStudent(admin, classId, 'Camila Duarte', '2027-03-10');
    const user = await server.database
      .selectFrom('users')
      .select('id')
      .where('personId', '=', teacherId)
      .executeTakeFirstOrThrow();
    const event = { type: 'attendance', unitId: unit.id, classId, lessonId: lessons[0].id };
    const events = [ana, camila].map(({ id }) => ({ ...event, studentId: id }));
    expect(await findRecipients(server.database, events.map(toSubject), [user.id])).toMatchObject([
      { subjectIndexes: [0] },
    ]);
  });

  test('can mark again after getting the class back', async () => {
    const { admin, teacher, classId, teacherId, ana, path } = await createReplacedTeacher();
    await readBody(admin.patch(`/classes/${classId}`, { teacherId }));
    expect((await teacher.put(path, createBatch(ana, AFTER_REPLACEMENT))).status).toBe(200);
  });
});

describe('a substitute', () => {
  test('does not see a student who joined after the lesson', async () => {
    const { admin, substitute, classId, ana, path } = await createSubstitute();
    await enrolTestStudent(admin, classId, 'Camila Duarte', '2027-03-10');
    expect((await readBody(substitute.get(path))).students).toMatchObject([{ studentId: ana.id }]);
  });

  test("leaves the lesson writable for the class's teacher", async () => {
    const { teacher, ana, path } = await createSubstitute();
    expect((await teacher.put(path, createBatch(ana, AFTER_REPLACEMENT))).status).toBe(200);
  });

  test.each([
    [BEFORE_REPLACEMENT, 200],
    [AFTER_REPLACEMENT, 409],
  ])('who was taken off the lesson sends a mark of %s and gets %i', async (updatedAt, expectedStatus) => {
    const { substitute, assignTeacher, lessons, ana, path } = await createSubstitute();
    await assignTeacher(lessons[0].teacherId);
    expect((await substitute.put(path, createBatch(ana, updatedAt))).status).toBe(expectedStatus);
  });
});

test('the migration marks a previous teacher as replaced, but not a substitute', async () => {
  const replaced = await createReplacedTeacher();
  const substituted = await createSubstitute();
  for (const { admin, path } of [replaced, substituted]) await readBody(admin.put(path, { marks: [] }));
  const migrationUrl = new URL('../../migrations/1799570000600_replaced_teachers.sql', import.meta.url);
  await sql`drop table replaced_teachers`.execute(server.database);
  await sql.raw(`do $$ begin ${await readFile(migrationUrl, 'utf8')} end $$`).execute(server.database);
  expect((await readBody(replaced.teacher.get(replaced.path))).isTeacherReplaced).toBe(true);
  expect((await readBody(substituted.substitute.get(substituted.path))).isTeacherReplaced).toBe(false);
});
