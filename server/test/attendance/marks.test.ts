import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createTestClassroom,
  EARLY_MARK_TIME,
  enrolTestStudent,
  saveTestMarks,
} from '../factories/attendance.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { DEFAULT_TEST_TIME } from '../support/FakeClock.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const EARLIER = '2027-03-08T21:00:00.000Z';
const LATER = '2027-03-08T21:05:00.000Z';

async function createLesson() {
  const classroom = await createTestClassroom(server);
  const [ana, bruno] = classroom.students;
  const lessonId = classroom.lessons[0].id;
  return { ...classroom, ana, bruno, lessonId, path: `/lessons/${lessonId}/attendance` };
}

describe('conflict resolution', () => {
  test.each([
    [
      'in order',
      [
        ['absent', EARLIER],
        ['present', LATER],
      ],
    ],
    [
      'out of order',
      [
        ['present', LATER],
        ['absent', EARLIER],
      ],
    ],
  ])('the latest updatedAt wins when batches arrive %s', async (_order, batches) => {
    const { teacher, ana, lessonId, path } = await createLesson();
    for (const [mark, updatedAt] of batches)
      await saveTestMarks(teacher, lessonId, { [ana.id]: mark }, updatedAt);
    const roster = await readBody(teacher.get(path));
    expect(roster.students[0]).toMatchObject({ mark: 'present', updatedAt: LATER });
  });

  test.each([
    ['absent', 'late', 'absent'],
    ['late', 'absent', 'absent'],
    ['late', 'present', 'late'],
    ['present', 'late', 'late'],
  ])('%s then %s at the same updatedAt gives %s', async (firstMark, secondMark, expectedMark) => {
    const { teacher, ana, lessonId } = await createLesson();
    await saveTestMarks(teacher, lessonId, { [ana.id]: firstMark });
    const roster = await saveTestMarks(teacher, lessonId, { [ana.id]: secondMark });
    expect(roster.students[0].mark).toBe(expectedMark);
  });

  test('a future updatedAt is clamped to now', async () => {
    const { teacher, ana, lessonId } = await createLesson();
    const roster = await saveTestMarks(teacher, lessonId, { [ana.id]: 'absent' }, '2030-01-01T00:00:00Z');
    expect(new Date(roster.students[0].updatedAt)).toEqual(new Date(DEFAULT_TEST_TIME));
  });

  test("the app's bulk present mark, dated 1970, is stored for an unmarked student only", async () => {
    const { admin, teacher, ana, bruno, lessonId } = await createLesson();
    await saveTestMarks(admin, lessonId, { [ana.id]: 'absent' });
    const bulkMarks = { [ana.id]: 'present', [bruno.id]: 'present' };
    const roster = await saveTestMarks(teacher, lessonId, bulkMarks, '1970-01-01T00:00:00.000Z');
    expect(roster.students.map((student) => student.mark)).toEqual(['absent', 'present']);
  });

  test('a repeated Idempotency-Key does not clamp a future mark to a later time', async () => {
    const { admin, teacher, ana, lessonId, path } = await createLesson();
    const body = { marks: [{ studentId: ana.id, mark: 'present', updatedAt: '2030-01-01T00:00:00Z' }] };
    await readBody(teacher.put(path, body).set('Idempotency-Key', 'batch-1'));
    server.adapters.clock.setTime('2027-03-10T16:00:00Z');
    await saveTestMarks(admin, lessonId, { [ana.id]: 'late' }, '2027-03-10T15:30:00Z');
    await readBody(teacher.put(path, body).set('Idempotency-Key', 'batch-1'));
    expect((await readBody(teacher.get(path))).students[0].mark).toBe('late');
  });

  test('any order or repetition of batches gives the same marks', async () => {
    const { teacher, students, lessons } = await createLesson();
    const markArbitrary = fc.record({
      studentId: fc.constantFrom(...students.map((student) => student.id)),
      mark: fc.constantFrom('present', 'late', 'absent'),
      updatedAt: fc.constantFrom(EARLY_MARK_TIME, EARLIER, LATER),
    });
    const deliveriesArbitrary = fc
      .array(fc.array(markArbitrary, { minLength: 1, maxLength: 3 }), { minLength: 2, maxLength: 4 })
      .chain((batches) =>
        fc.tuple(
          fc.constant(batches),
          fc.shuffledSubarray(batches).chain((repeats) => {
            const deliveries = [...batches, ...repeats];
            return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
          }),
        ),
      );
    async function deliverBatches(batches) {
      const path = `/lessons/${lessons[0].id}/attendance`;
      await server.database.deleteFrom('attendance').where('lessonId', '=', lessons[0].id).execute();
      for (const marks of batches) await readBody(teacher.put(path, { marks }));
      return (await readBody(teacher.get(path))).students;
    }

    await fc.assert(
      fc.asyncProperty(deliveriesArbitrary, async ([batches, deliveries]) => {
        expect(await deliverBatches(deliveries)).toEqual(await deliverBatches(batches));
      }),
      { seed: 20270310, numRuns: 30 },
    );
  });

  test('concurrent first submissions both succeed and merge', async () => {
    const { admin, teacher, ana, bruno, lessonId, path } = await createLesson();
    await Promise.all([
      saveTestMarks(teacher, lessonId, { [ana.id]: 'late' }),
      saveTestMarks(admin, lessonId, { [bruno.id]: 'absent' }),
    ]);
    const roster = await readBody(teacher.get(path));
    expect(roster.students.map((student) => student.mark)).toEqual(['late', 'absent']);
  });
});

describe('saveAttendance', () => {
  test('stores the topic and note with the marks', async () => {
    const { teacher, ana, path } = await createLesson();
    const marks = [{ studentId: ana.id, mark: 'present', updatedAt: EARLIER }];
    const roster = await readBody(teacher.put(path, { marks, topic: 'Past tense', note: 'Page 42' }));
    expect(roster).toMatchObject({ topic: 'Past tense', note: 'Page 42' });
  });

  test('a mark holds the lesson', async () => {
    const { teacher, ana, lessonId } = await createLesson();
    expect((await saveTestMarks(teacher, lessonId, { [ana.id]: 'present' })).status).toBe('held');
  });

  test('a topic without marks leaves the lesson scheduled', async () => {
    const { teacher, path } = await createLesson();
    const roster = await readBody(teacher.put(path, { topic: 'Past tense' }));
    expect(roster).toMatchObject({ status: 'scheduled', topic: 'Past tense' });
  });

  test('accepts marks for a future lesson', async () => {
    const { teacher, ana, lessons } = await createLesson();
    const roster = await saveTestMarks(teacher, lessons.at(-1).id, { [ana.id]: 'present' });
    expect(roster.students[0].mark).not.toBeNull();
  });

  test('refuses the mark of a student outside the class and stores the others', async () => {
    const { admin, teacher, ana, lessonId } = await createLesson();
    const outsider = await createTestStudent(admin, { fullName: 'Zeca Prado' });
    const roster = await saveTestMarks(teacher, lessonId, { [outsider.id]: 'present', [ana.id]: 'late' });
    expect(roster.refusedStudentIds).toEqual([outsider.id]);
    expect(roster.students.map((student) => student.mark)).toEqual(['late', null]);
  });

  test('a batch with only refused marks leaves the lesson scheduled', async () => {
    const { admin, teacher, lessonId } = await createLesson();
    const outsider = await createTestStudent(admin);
    expect((await saveTestMarks(teacher, lessonId, { [outsider.id]: 'present' })).status).toBe('scheduled');
  });

  test('returns 409 class_closed for a closed class', async () => {
    const { teacher, classId, path } = await createLesson();
    await server.database
      .updateTable('classes')
      .set({ closedAt: new Date() })
      .where('id', '=', classId)
      .execute();
    const response = await teacher.put(path, { marks: [] });
    expect([response.status, response.body.code]).toEqual([409, 'class_closed']);
  });

  test('a substitute can mark only the lesson that they give', async () => {
    const { unit, admin, lessons, lessonId, path } = await createLesson();
    const { id: personId } = await createTestTeacher(admin, { fullName: 'Rui Matos' });
    const substitute = await loginAsRole(server, unit.id, 'teacher', { personId });
    await server.database
      .updateTable('lessons')
      .set({ teacherId: personId })
      .where('id', '=', lessonId)
      .execute();
    expect((await substitute.put(path, { marks: [] })).status).toBe(200);
    expect((await substitute.put(`/lessons/${lessons[1].id}/attendance`, { marks: [] })).status).toBe(404);
  });
});

describe('rosters', () => {
  test('a student who joined after the lesson is listed with joinedOn', async () => {
    const { admin, teacher, classId, path } = await createLesson();
    await enrolTestStudent(admin, classId, 'Camila Duarte', '2027-03-01');
    const roster = await readBody(teacher.get(path));
    expect(roster.students.map((student) => student.joinedOn)).toEqual([null, null, '2027-03-01']);
  });

  test('previousAbsenceCount counts the absences since the last attended lesson', async () => {
    const { teacher, ana, lessons } = await createLesson();
    for (const [index, mark] of ['absent', 'late', 'absent', 'absent'].entries()) {
      await saveTestMarks(teacher, lessons[index].id, { [ana.id]: mark });
    }
    const roster = await readBody(teacher.get(`/lessons/${lessons[4].id}/attendance`));
    expect(roster.students[0].previousAbsenceCount).toBe(2);
  });

  test("the teacher's schedule spans 14 days either side, plus earlier lessons without attendance", async () => {
    const { teacher, lessons } = await createLesson();
    for (const lesson of lessons.slice(1, 11)) await saveTestMarks(teacher, lesson.id, {});
    const { rosters } = await readBody(teacher.get('/teacher-schedule'));
    const dates = rosters.map((roster) => roster.date);
    expect([dates[0], dates[1], dates.at(-1)]).toEqual(['2027-02-01', '2027-02-24', '2027-03-24']);
  });
});
