import { describe, expect, test } from 'vitest';
import {
  createTestClassroom,
  enrolTestStudent,
  getTranscriptItem,
  saveTestMarks,
} from '../factories/attendance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const EARLIER = '2027-03-10T14:00:00.000Z';
const LATER = '2027-03-10T14:05:00.000Z';
const BULK_MARK_TIME = '1970-01-01T00:00:00.000Z';

async function createLesson(date: string) {
  const { admin, classId, students, lessons } = await createTestClassroom(server);
  const [ana, bruno] = students;
  const { id } = lessons.find((lesson) => lesson.date === date);
  return {
    admin,
    classId,
    ana,
    bruno,
    path: `/lessons/${id}`,
    saveMark: (student, mark, updatedAt = EARLIER) =>
      saveTestMarks(admin, id, { [student.id]: mark }, updatedAt),
    getPercentage: async (student) => (await getTranscriptItem(admin, student.id)).attendancePct,
  };
}

describe("a student who enrols after the day's lesson", () => {
  test('has no percentage when it was already held', async () => {
    const { admin, classId, ana, saveMark, getPercentage } = await createLesson('2027-03-10');
    await saveMark(ana, 'present');
    expect(await getPercentage(await enrolTestStudent(admin, classId, 'Camila', '2027-03-10'))).toBeNull();
  });

  test('has no percentage when it had ended and is marked later', async () => {
    const { admin, classId, ana, path, saveMark, getPercentage } = await createLesson('2027-03-10');
    await readBody(admin.patch(path, { start: '08:00' }));
    const camila = await enrolTestStudent(admin, classId, 'Camila', '2027-03-10');
    await saveMark(ana, 'present', BULK_MARK_TIME);
    expect(await getPercentage(camila)).toBeNull();
  });

  test('is not at risk when it was held at 08:00, unlike a classmate who missed it', async () => {
    const { admin, classId, ana, bruno, path, saveMark } = await createLesson('2027-03-10');
    await readBody(admin.patch(path, { start: '08:00' }));
    await saveMark(ana, 'present');
    await enrolTestStudent(admin, classId, 'Camila', '2027-03-10');
    expect((await readBody(admin.get('/reports/at-risk'))).items).toMatchObject([{ studentId: bruno.id }]);
  });

  test('counts it once marked', async () => {
    const { admin, classId, ana, saveMark, getPercentage } = await createLesson('2027-03-10');
    await saveMark(ana, 'present');
    const camila = await enrolTestStudent(admin, classId, 'Camila', '2027-03-10');
    await saveMark(camila, 'present');
    expect(await getPercentage(camila)).toBe(100);
  });
});

describe("a mark saved before the lesson's day", () => {
  test('counts for that student alone', async () => {
    const { ana, bruno, saveMark, getPercentage } = await createLesson('2027-03-17');
    await saveMark(ana, 'absent');
    expect([await getPercentage(ana), await getPercentage(bruno)]).toEqual([0, null]);
  });

  test('credits the teacher no hours', async () => {
    const { admin, ana, saveMark } = await createLesson('2027-03-17');
    const getReport = () => readBody(admin.get('/reports/teaching?from=2027-03-01&to=2027-03-31'));
    const report = await getReport();
    await saveMark(ana, 'absent');
    expect(await getReport()).toEqual(report);
  });

  test('does not hold the lesson when an offline phone delivers it on that day', async () => {
    const { ana, saveMark } = await createLesson('2027-03-10');
    expect((await saveMark(ana, 'absent', '2027-03-09T20:00:00Z')).status).toBe('scheduled');
  });

  test('does not hold a lesson that is cancelled and restored', async () => {
    const { admin, ana, path, saveMark } = await createLesson('2027-03-17');
    await saveMark(ana, 'absent');
    await readBody(admin.post(`${path}/cancel`, {}));
    expect((await readBody(admin.post(`${path}/restore`))).status).toBe('scheduled');
  });
});

describe('a null mark', () => {
  test('removes an early mark from the percentage', async () => {
    const { ana, saveMark, getPercentage } = await createLesson('2027-03-17');
    await saveMark(ana, 'absent');
    await saveMark(ana, null, LATER);
    expect(await getPercentage(ana)).toBeNull();
  });

  test('leaves the student unmarked in a held lesson', async () => {
    const { ana, bruno, saveMark, getPercentage } = await createLesson('2027-03-08');
    for (const student of [ana, bruno]) await saveMark(student, 'present');
    await saveMark(ana, null, LATER);
    expect(await getPercentage(ana)).toBe(0);
  });

  test('makes the lesson count for nobody when it clears the last mark', async () => {
    const { ana, bruno, saveMark, getPercentage } = await createLesson('2027-03-08');
    await saveMark(ana, 'absent');
    await saveMark(ana, null, LATER);
    expect([await getPercentage(ana), await getPercentage(bruno)]).toEqual([null, null]);
  });

  test('wins over an older mark that arrives later', async () => {
    const { ana, saveMark } = await createLesson('2027-03-08');
    await saveMark(ana, null, LATER);
    expect((await saveMark(ana, 'absent', EARLIER)).students[0].mark).toBeNull();
  });

  test('is filled by a bulk mark', async () => {
    const { ana, saveMark, getPercentage } = await createLesson('2027-03-08');
    await saveMark(ana, null);
    await saveMark(ana, 'present', BULK_MARK_TIME);
    expect(await getPercentage(ana)).toBe(100);
  });
});

describe('undoAttendance', () => {
  async function createUndoneLesson() {
    const lesson = await createLesson('2027-03-08');
    await lesson.saveMark(lesson.ana, 'present');
    await readBody(lesson.admin.delete(`${lesson.path}/attendance`));
    return lesson;
  }

  test('makes the lesson count for nobody', async () => {
    const { ana, bruno, getPercentage } = await createUndoneLesson();
    expect([await getPercentage(ana), await getPercentage(bruno)]).toEqual([null, null]);
  });

  test('wins over an older mark that arrives later', async () => {
    const { ana, saveMark } = await createUndoneLesson();
    expect((await saveMark(ana, 'present', LATER)).status).toBe('scheduled');
  });

  test('lets the attendance be taken again', async () => {
    const { ana, bruno, saveMark, getPercentage } = await createUndoneLesson();
    await saveMark(ana, 'present', '2027-03-10T15:00:00Z');
    expect([await getPercentage(ana), await getPercentage(bruno)]).toEqual([100, 0]);
  });
});

test('marks that reach a cancelled lesson hold it once it is restored', async () => {
  const { admin, ana, path, saveMark } = await createLesson('2027-03-08');
  await readBody(admin.post(`${path}/cancel`, {}));
  await saveMark(ana, 'present');
  expect((await readBody(admin.post(`${path}/restore`))).status).toBe('held');
});
