import { describe, expect, test } from 'vitest';
import {
  createTestClassroom,
  enrolTestStudent,
  getTranscriptItem,
  saveTestMarks,
  saveTestMarkSeries,
} from '../factories/attendance.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createMarkedClassroom(marks: (string | null)[]) {
  const classroom = await createTestClassroom(server, ['Ana Ribeiro']);
  const [ana] = classroom.students;
  await saveTestMarkSeries(classroom.teacher, classroom.lessons, ana.id, marks);
  const getAttendancePct = async (studentId = ana.id) =>
    (await getTranscriptItem(classroom.admin, studentId)).attendancePct;
  return { ...classroom, ana, getAttendancePct };
}

function updateRow(table: 'lessons' | 'enrolments', id: string, values: object) {
  return server.database.updateTable(table).set(values).where('id', '=', id).execute();
}

describe('attendance percentage', () => {
  test('is null when no lesson was held', async () => {
    const { getAttendancePct } = await createMarkedClassroom([]);
    expect(await getAttendancePct()).toBeNull();
  });

  test('counts late as attending and has one decimal', async () => {
    const { getAttendancePct } = await createMarkedClassroom(['present', 'late', 'absent']);
    expect(await getAttendancePct()).toBe(66.7);
  });

  test('counts an unmarked student as not attending', async () => {
    const { getAttendancePct } = await createMarkedClassroom(['present', null]);
    expect(await getAttendancePct()).toBe(50);
  });

  test('is 75 for 2 present, 1 late and 1 absent after joining for the last 4 of 10 lessons', async () => {
    const { admin, teacher, classId, lessons, getAttendancePct } = await createMarkedClassroom(
      Array(10).fill('present'),
    );
    const bruno = await enrolTestStudent(admin, classId, 'Bruno Carvalho', lessons[6].date);
    await saveTestMarkSeries(teacher, lessons.slice(6), bruno.id, ['present', 'present', 'late', 'absent']);
    expect(await getAttendancePct(bruno.id)).toBe(75);
  });

  test('counts a lesson before the enrolment when the student has a mark in it', async () => {
    const { admin, teacher, classId, lessons } = await createMarkedClassroom(['present', 'present']);
    const bruno = await enrolTestStudent(admin, classId, 'Bruno Carvalho', '2027-03-10');
    await saveTestMarks(teacher, lessons[0].id, { [bruno.id]: 'present' });
    expect(await getTranscriptItem(admin, bruno.id)).toMatchObject({ heldCount: 1, attendancePct: 100 });
  });

  test('pools classes: 9 of 10 and 1 of 2 give 83.3', async () => {
    const { admin, ana } = await createMarkedClassroom([...Array(9).fill('present'), 'absent']);
    const { id: classId } = await createTestClass(admin, { name: 'Spanish A1' });
    await createTestEnrolment(admin, { classId, studentId: ana.id, startDate: '2027-02-01' });
    await saveTestMarkSeries(admin, await listTestLessons(admin, classId), ana.id, ['present', 'absent']);
    expect((await readBody(admin.get(`/students/${ana.id}/transcript`))).attendancePct).toBe(83.3);
  });
});

describe('after a lesson changes', () => {
  test('a cancelled lesson stops counting and keeps its marks', async () => {
    const { teacher, lessons, getAttendancePct } = await createMarkedClassroom(['present', 'absent']);
    await updateRow('lessons', lessons[1].id, { status: 'cancelled' });
    const roster = await readBody(teacher.get(`/lessons/${lessons[1].id}/attendance`));
    expect([await getAttendancePct(), roster.students[0].mark]).toEqual([100, 'absent']);
  });

  test('marks submitted for a cancelled lesson do not hold it', async () => {
    const { teacher, ana, lessons, getAttendancePct } = await createMarkedClassroom([]);
    await updateRow('lessons', lessons[0].id, { status: 'cancelled' });
    const roster = await saveTestMarks(teacher, lessons[0].id, { [ana.id]: 'absent' });
    expect([roster.status, await getAttendancePct()]).toEqual(['cancelled', null]);
  });

  test('a held lesson moved into the enrolment counts as unmarked', async () => {
    const { admin, classId, lessons, getAttendancePct } = await createMarkedClassroom(['present']);
    const bruno = await enrolTestStudent(admin, classId, 'Bruno Carvalho', '2027-03-01');
    await updateRow('lessons', lessons[0].id, { date: '2027-03-02' });
    expect(await getAttendancePct(bruno.id)).toBe(0);
  });
});

describe('after an enrolment changes', () => {
  test('a backdated enrolment counts the lessons already held', async () => {
    const { admin, classId } = await createMarkedClassroom(['present', 'present']);
    const bruno = await enrolTestStudent(admin, classId, 'Bruno Carvalho');
    expect(await getTranscriptItem(admin, bruno.id)).toMatchObject({ heldCount: 2, attendedCount: 0 });
  });

  test('a later startDate drops earlier unmarked lessons and keeps marked ones', async () => {
    const { admin, ana, lessons } = await createMarkedClassroom(['absent', null, 'present']);
    await updateRow('enrolments', ana.enrolmentId, { startDate: lessons[2].date });
    expect(await getTranscriptItem(admin, ana.id)).toMatchObject({ heldCount: 2, attendedCount: 1 });
  });

  test('lessons after endDate do not count', async () => {
    const { ana, lessons, getAttendancePct } = await createMarkedClassroom(['present', null]);
    await updateRow('enrolments', ana.enrolmentId, { status: 'cancelled', endDate: lessons[0].date });
    expect(await getAttendancePct()).toBe(100);
  });

  test('an enrolment concurrent with submissions counts every held lesson', async () => {
    const { admin, teacher, classId, lessons } = await createMarkedClassroom([]);
    const [bruno] = await Promise.all([
      enrolTestStudent(admin, classId, 'Bruno Carvalho'),
      ...lessons.slice(0, 8).map((lesson) => saveTestMarks(teacher, lesson.id, {})),
    ]);
    expect((await getTranscriptItem(admin, bruno.id)).heldCount).toBe(8);
  });
});

test("a student's attendance history pages from the latest lesson and includes unmarked ones", async () => {
  const { admin, ana } = await createMarkedClassroom(['present', null, 'late']);
  const path = `/students/${ana.id}/attendance`;
  const firstPage = await readBody(admin.get(path).query({ limit: 2 }));
  const secondPage = await readBody(admin.get(path).query({ limit: 2, cursor: firstPage.nextCursor }));
  expect([...firstPage.items, ...secondPage.items].map((record) => record.mark)).toEqual([
    'late',
    null,
    'present',
  ]);
});

test('shortening a class deletes a cancelled lesson that has only unmarked rows', async () => {
  const { admin, classId, lessons } = await createTestClassroom(server);
  const [previousLesson, lastLesson] = lessons.slice(-2);
  await updateRow('lessons', lastLesson.id, { status: 'held' });
  await updateRow('lessons', lastLesson.id, { status: 'cancelled' });
  const rowQuery = server.database
    .selectFrom('attendance')
    .select('mark')
    .where('lessonId', '=', lastLesson.id);
  expect(await rowQuery.execute()).toEqual([{ mark: null }, { mark: null }]);
  await readBody(admin.patch(`/classes/${classId}`, { endDate: previousLesson.date }));
  expect(await listTestLessons(admin, classId)).toHaveLength(lessons.length - 1);
});
