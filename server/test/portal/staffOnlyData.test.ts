import { expect, test } from 'vitest';
import { EARLY_MARK_TIME } from '../factories/attendance.js';
import { createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestMaterial, postMaterialTransaction } from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const STAFF_TEXT = 'Written for staff';

/** A student whose records hold STAFF_TEXT in every field that only staff may read. */
async function createAnnotatedStudent() {
  const { unit, admin } = await createTestSchool(server);
  const { id: studentId, guardian } = await createTestStudent(admin, {
    guardianName: 'Paula',
    notes: STAFF_TEXT,
  });
  const { id: enrolmentId, classId } = await createTestEnrolment(admin, { studentId });
  const { studentId: classmateId } = await createTestEnrolment(admin, { classId });
  const lesson = await getTestLesson(admin, classId, '2027-03-10');
  const marks = [studentId, classmateId].map((id) => ({
    studentId: id,
    mark: 'present',
    updatedAt: EARLY_MARK_TIME,
  }));
  await readBody(admin.put(`/lessons/${lesson.id}/attendance`, { marks, note: STAFF_TEXT }));
  await readBody(admin.post(`/enrolments/${enrolmentId}/cancel`, { reason: STAFF_TEXT }));

  const invoice = await createTestInvoice(admin, studentId);
  const installmentId = invoice.installments[0].id;
  const payment = await recordTestPayment(admin, installmentId, '60', { externalRef: STAFF_TEXT });
  await readBody(admin.post(`/payments/${payment.id}/reverse`, { reason: STAFF_TEXT }));
  const material = await createTestMaterial(admin);
  await readBody(postMaterialTransaction(admin, material.id, 'withdraw', { studentId, note: STAFF_TEXT }));

  const studentResources = ['home', 'attendance', 'grades', 'transcript', 'materials', 'balance'];
  const paths = [
    '/portal',
    '/lessons',
    `/classes/${classId}/lessons`,
    `/enrolments?classId=${classId}`,
    '/invoices',
    `/invoices/${invoice.id}`,
    `/installments/${installmentId}/checkout`,
    ...studentResources.map((resource) => `/students/${studentId}/${resource}`),
  ];
  const linkByRole = { student: { personId: studentId }, guardian: { guardianId: guardian.id } };
  return { unit, linkByRole, classmateId, paths };
}

test.each(['student', 'guardian'])("a %s reads no staff text and no classmate's id", async (role) => {
  const { unit, linkByRole, classmateId, paths } = await createAnnotatedStudent();
  const user = await loginAsRole(server, unit.id, role, linkByRole[role]);
  const leakingPaths = [];
  for (const path of paths) {
    const json = JSON.stringify(await readBody(user.get(path)));
    if (json.includes(STAFF_TEXT) || json.includes(classmateId)) leakingPaths.push(path);
  }
  expect(leakingPaths).toEqual([]);
});
