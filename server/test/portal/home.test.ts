import { expect, test } from 'vitest';
import { createTestPayer } from '../factories/checkout.js';
import { createTestEnrolment } from '../factories/classes.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const getHome = ({ student, studentId }) => readBody(student.get(`/students/${studentId}/home`));

test('the balance due is the next installment when nothing is overdue', async () => {
  const payer = await createTestPayer(server, { amount: '1000.00', installmentCount: 3 });
  expect((await getHome(payer)).balanceDue).toMatchObject({ amount: '333.33', isOverdue: false });
});

test('the balance due adds the installments that share the next due date', async () => {
  const payer = await createTestPayer(server, { amount: '100.00' });
  const { installments } = await createTestInvoice(payer.admin, payer.studentId, { amount: '50.00' });
  expect((await getHome(payer)).balanceDue).toMatchObject({
    amount: '150.00',
    additionalInstallmentIds: [installments[0].id],
  });
});

test('the balance due is the sum of the overdue installments', async () => {
  const payer = await createTestPayer(server, {
    amount: '900.00',
    installmentCount: 3,
    firstDueDate: '2027-02-05',
  });
  expect((await getHome(payer)).balanceDue).toMatchObject({
    amount: '600.00',
    installmentId: payer.installmentId,
    additionalInstallmentIds: [payer.invoice.installments[1].id],
  });
});

test.each([
  ['2027-03-10T22:29:00Z', '2027-03-10'],
  ['2027-03-10T22:31:00Z', '2027-03-15'],
])(
  'at %s the next lesson is on %s, because a lesson is next until it ends',
  async (instant, expectedDate) => {
    const payer = await createTestPayer(server);
    await createTestEnrolment(payer.admin, { studentId: payer.studentId });
    server.adapters.clock.setTime(instant);
    expect((await getHome(payer)).nextLesson.date).toBe(expectedDate);
  },
);

test('the next lesson is the one after five cancelled lessons', async () => {
  const payer = await createTestPayer(server);
  const { classId } = await createTestEnrolment(payer.admin, { studentId: payer.studentId });
  const { items: lessons } = await readBody(payer.admin.get(`/classes/${classId}/lessons?from=2027-03-10`));
  for (const { id } of lessons.slice(0, 5)) await readBody(payer.admin.post(`/lessons/${id}/cancel`));
  expect((await getHome(payer)).nextLesson.id).toBe(lessons[5].id);
});

test("acceptance check 9: a student's invoice list holds only their own invoices", async () => {
  const { admin, student, invoice } = await createTestPayer(server);
  await createTestInvoice(admin, (await createTestStudent(admin)).id);
  const { items } = await readBody(student.get('/invoices'));
  expect(items.map(({ id }) => id)).toEqual([invoice.id]);
});

test('a guardian has every linked student', async () => {
  const { unit, admin } = await createTestSchool(server);
  const { guardian } = await createTestStudent(admin, { fullName: 'Clara', guardianName: 'Paula' });
  await createTestStudent(admin, { fullName: 'Bruno', guardian });
  await createTestStudent(admin, { fullName: 'Unrelated' });
  const guardianUser = await loginAsRole(server, unit.id, 'guardian', { guardianId: guardian.id });
  const { students } = await readBody(guardianUser.get('/portal'));
  expect(students.map(({ fullName }) => fullName)).toEqual(['Bruno', 'Clara']);
});
