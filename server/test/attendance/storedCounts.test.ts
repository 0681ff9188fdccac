import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestClassroom } from '../factories/attendance.js';
import { startTestServer } from '../support/testServer.js';
import { miscountedLessons } from './miscountedLessons.js';

const server = await startTestServer();

const requestByType = {
  mark: ({ admin, lesson, student, mark, updatedAt }) =>
    admin.put(`/lessons/${lesson.id}/attendance`, { marks: [{ studentId: student.id, mark, updatedAt }] }),
  undoAttendance: ({ admin, lesson }) => admin.delete(`/lessons/${lesson.id}/attendance`),
  cancelLesson: ({ admin, lesson }) => admin.post(`/lessons/${lesson.id}/cancel`, {}),
  restoreLesson: ({ admin, lesson }) => admin.post(`/lessons/${lesson.id}/restore`, {}),
  moveLesson: ({ admin, lesson }) => admin.patch(`/lessons/${lesson.id}`, { date: '2027-03-05' }),
  pause: ({ admin, lesson, student }) =>
    admin.post(`/enrolments/${student.enrolmentId}/pauses`, {
      startDate: lesson.date,
      endDate: lesson.date,
      billing: 'keep',
    }),
  leave: ({ admin, lesson, student }) =>
    admin.post(`/enrolments/${student.enrolmentId}/cancel`, { endDate: lesson.date }),
};

const operationArbitrary = fc.record({
  type: fc.oneof(fc.constant('mark'), fc.constantFrom(...Object.keys(requestByType))),
  lessonIndex: fc.nat(2),
  studentIndex: fc.nat(1),
  mark: fc.constantFrom('present', 'late', 'absent', null),
});

test('the stored counts equal a count of the marks after any sequence of changes', async () => {
  const acceptedTypes = new Set();
  const property = fc.asyncProperty(fc.array(operationArbitrary, { minLength: 15 }), async (operations) => {
    const { admin, lessons, students } = await createTestClassroom(server);
    for (const [index, { type, lessonIndex, studentIndex, mark }] of operations.entries()) {
      const updatedAt = new Date(Date.UTC(2027, 2, 9, 0, index)).toISOString();
      const input = { admin, lesson: lessons[lessonIndex], student: students[studentIndex], mark, updatedAt };
      if ((await requestByType[type](input)).ok) acceptedTypes.add(type);
      expect((await miscountedLessons.execute(server.database)).rows).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 15, endOnFailure: true });
  expect(acceptedTypes).toEqual(new Set(Object.keys(requestByType)));
});
