import { randomUUID } from 'node:crypto';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestMaterials } from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { updateTestSettings } from '../factories/users.js';
import { createWhatsAppSchool, SENDER_PHONE } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';

export const TERM = { startDate: '2027-03-01', endDate: '2027-03-31' };

const createUniqueName = (firstName: string) => `${firstName} Zq${randomUUID().slice(0, 8)}`;

/** A unit with no money record, an empty class, and a student with no record. */
async function createNewFixture(server: TestServer) {
  const { unit, admin } = await createWhatsAppSchool(server);
  const student = await createTestStudent(admin, {
    fullName: createUniqueName('Lia'),
    guardian: { fullName: createUniqueName('Rita'), phone: SENDER_PHONE },
  });
  const { id: emptyClassId, teacherId } = await createTestClass(admin, { ...TERM, capacity: 1 });
  return { server, unitId: unit.id, admin, student, studentId: student.id, emptyClassId, teacherId };
}

/** The student has a seat and a partly paid invoice. The unit has two copies of a title. */
async function createEnrolledFixture(server: TestServer) {
  const fixture = await createNewFixture(server);
  const { admin, studentId, teacherId } = fixture;
  await updateTestSettings(server, fixture.unitId, { autoCollect: true });
  const { id: classId } = await createTestClass(admin, { ...TERM, teacherId });
  const enrolment = await createTestEnrolment(admin, { classId, studentId });
  const invoice = await createTestInvoice(admin, studentId);
  const installmentId = invoice.installments[0].id;
  const { id: paymentId, receiptId } = await recordTestPayment(admin, installmentId, '10.00');
  return {
    ...fixture,
    classId,
    enrolmentId: enrolment.id,
    lessonId: (await getTestLesson(admin, classId, '2027-03-10')).id,
    invoiceId: invoice.id,
    installmentId,
    paymentId,
    receiptId,
    materialIds: (await createTestMaterials(admin, { quantity: 2 })).map(({ id }) => id),
  };
}

/** The student and a sibling are archived. Each owes an invoice due yesterday; their guardian owes nothing. */
async function createArchivedFixture(server: TestServer) {
  const fixture = await createNewFixture(server);
  const { admin, student } = fixture;
  const sibling = await createTestStudent(admin, { guardian: student.guardian });
  for (const { id } of [student, sibling]) {
    await createTestInvoice(admin, id, { payerId: id, firstDueDate: '2027-03-09' });
    await readBody(admin.delete(`/people/${id}`));
  }
  return { ...fixture, siblingId: sibling.id };
}

export const fixtureFactories = {
  new: createNewFixture,
  enrolled: createEnrolledFixture,
  archived: createArchivedFixture,
};

export type FixtureName = keyof typeof fixtureFactories;
