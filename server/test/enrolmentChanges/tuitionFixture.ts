import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { recordTestReceipt } from '../factories/finance.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';

/** 36 lessons for 1,980, so 55 each. Today's is the 12th, and the 15th is on 22 March. */
export const courseInput = { endDate: '2027-06-02', tuitionAmount: '1980.00', installmentCount: 6 };

/** A student in the course since its first day. The installments of 330 are due monthly from 10 March. */
export async function createTuitionFixture(server, { settings = {}, classOverrides = {} } = {}) {
  const { admin, unit } = await createTestSchool(server);
  await readBody(
    admin.patch('/settings', { autoCollect: true, defaultDueDay: 10, cancellationFeePct: 10, ...settings }),
  );
  const { id: classId, startDate } = await createTestClass(admin, { ...courseInput, ...classOverrides });
  const enrolment = await createTestEnrolment(admin, { classId, startDate });
  const { studentId } = enrolment;
  const path = `/enrolments/${enrolment.id}`;
  return {
    admin,
    unit,
    enrolment,
    classId,
    studentId,
    path,
    loginAs: (role) => loginAsRole(server, unit.id, role),
    leaveClass: (input = {}) => readBody(admin.post(`${path}/cancel`, input)),
    payAmount: (amount) => recordTestReceipt(admin, studentId, amount),
    getBalance: () => readBody(admin.get(`/payers/${studentId}/balance`)),
    getInvoice: () => readBody(admin.get(`/invoices/${enrolment.tuitionInvoiceId}`)),
    getTranscript: () => readBody(admin.get(`/students/${studentId}/transcript`)),
  };
}

export async function isOnRoster(user, { classId, studentId }, date) {
  const lesson = await getTestLesson(user, classId, date);
  const { students } = await readBody(user.get(`/lessons/${lesson.id}/attendance`));
  return students.some((student) => student.studentId === studentId && !student.joinedOn);
}
