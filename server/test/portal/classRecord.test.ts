import { expect, test } from 'vitest';
import { createTestPayer } from '../factories/checkout.js';
import { createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createAttendedClass({ admin, studentId }) {
  const enrolment = await createTestEnrolment(admin, { studentId });
  await markTestLesson(admin, enrolment, '2027-03-10');
  return enrolment.classId;
}

test("classId limits a student's attendance to one class", async () => {
  const payer = await createTestPayer(server);
  const classId = await createAttendedClass(payer);
  await createAttendedClass(payer);
  const path = `/students/${payer.studentId}/attendance`;
  expect((await readBody(payer.student.get(path).query({ classId }))).items).toMatchObject([{ classId }]);
});
