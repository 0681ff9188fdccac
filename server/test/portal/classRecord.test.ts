import { expect, test } from 'vitest';
import { createTestPayer } from '../factories/checkout.js';
import { createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createScoredAssessment } from '../factories/grades.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createGradedClass({ admin, studentId }) {
  const enrolment = await createTestEnrolment(admin, { studentId });
  await markTestLesson(admin, enrolment, '2027-03-10');
  await createScoredAssessment(admin, enrolment.classId, { [studentId]: 8 });
  return enrolment.classId;
}

test.each(['grades', 'attendance'])("classId limits a student's %s to one class", async (resource) => {
  const payer = await createTestPayer(server);
  const classId = await createGradedClass(payer);
  await createGradedClass(payer);
  const path = `/students/${payer.studentId}/${resource}`;
  expect((await readBody(payer.student.get(path).query({ classId }))).items).toMatchObject([{ classId }]);
});
