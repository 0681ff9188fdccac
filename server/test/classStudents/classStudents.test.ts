import { expect, test } from 'vitest';
import { markTestLesson } from '../factories/classes.js';
import { assignTestSubstitute, createClassWithHomework } from '../factories/homework.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test("the teacher gets the student's attendance, comments and care note, and no other field", async () => {
  const { admin, teacher, classId, bruno, studentPath } = await createClassWithHomework(server);
  await readBody(admin.patch(`/people/${bruno.id}`, { careNote: 'Peanut allergy' }));
  await markTestLesson(teacher, { classId, studentId: bruno.id }, '2027-03-08', 'late');
  await readBody(teacher.put(`${studentPath}/review`, { comment: 'Good' }));
  expect(await readBody(teacher.get(`/classes/${classId}/students/${bruno.id}`))).toEqual({
    studentId: bruno.id,
    fullName: 'Bruno Carvalho',
    careNote: 'Peanut allergy',
    className: 'English B1',
    attendedCount: 1,
    heldCount: 1,
    attendancePct: 100,
    finalGrade: null,
    lessons: [expect.objectContaining({ date: '2027-03-08', mark: 'late' })],
    scores: [],
    skills: null,
    homework: [
      expect.objectContaining({ students: [{ studentId: bruno.id, status: 'pending', comment: 'Good' }] }),
    ],
  });
});

test('a substitute gets 404', async () => {
  const { admin, classId, bruno, dueLesson } = await createClassWithHomework(server);
  const substitute = await assignTestSubstitute(server, admin, dueLesson.id);
  expect((await substitute.get(`/classes/${classId}/students/${bruno.id}`)).status).toBe(404);
});
