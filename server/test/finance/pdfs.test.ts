import { describe, expect, test } from 'vitest';
import { createTestClassroom, saveTestMarks } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createTestCompany, createTestInvoice, recordTestReceipt } from '../factories/finance.js';
import { createTestFamily, createTestStudent } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { TODAY } from './financeFixture.js';

const server = await startTestServer();

async function readPdf(user, path: string) {
  return readPdfText(await readBody(user.get(path)));
}

describe('a mother who paid 200 on 120 and 60 for two children, and got 5 back', async () => {
  const { admin, unit, student, mother, motherId } = await createTestFamily(server);
  const sibling = await createTestStudent(admin, { fullName: 'Clara Carvalho', guardian: { id: motherId } });
  const invoice = await createTestInvoice(admin, student.id, { amount: '130', firstDueDate: TODAY });
  await createTestInvoice(admin, sibling.id, { amount: '60', firstDueDate: TODAY });
  const reason = 'Staff note';
  await readBody(
    admin.post(`/installments/${invoice.installments[0].id}/adjustments`, { amount: '10', reason }),
  );
  const receipt = await recordTestReceipt(admin, motherId, '200');
  await readBody(admin.post(`/receipts/${receipt.id}/refunds`, { amount: '5', reason }));

  test('her receipt lists both children, the credit and the refund', async () => {
    expect(await readPdf(mother, `/receipts/${receipt.id}/pdf`)).toMatch(
      /Partly refunded.*Bruno.*R\$120\.00 Clara.*R\$60\.00 Kept as credit R\$15\.00 Total received R\$195\.00.*Refund.*-R\$5\.00/,
    );
  });

  test("her son's copy of the receipt has only his line", async () => {
    const son = await loginAsRole(server, unit.id, 'student', { personId: student.id });
    const payment = receipt.payments.find(({ studentId }) => studentId === student.id);
    const text = await readPdf(son, `/payments/${payment.id}/receipt`);
    expect(text).toContain('Total received R$120.00');
    expect(text).not.toMatch(/Clara|credit|195\.00|200\.00/);
  });

  test("her statement has the credit and the history, without the staff's reasons", async () => {
    const text = await readPdf(admin, `/payers/${motherId}/statement`);
    expect(text).toMatch(/Credit R\$15\.00.*Refund.*-R\$5\.00.*Payment.*R\$200\.00.*Discount -R\$10\.00/);
    expect(text).not.toContain(reason);
  });

  test("the invoice's items and adjustments sum to its total", async () => {
    expect(await readPdf(mother, `/invoices/${invoice.id}/pdf`)).toMatch(
      /Payer Paula Carvalho.*R\$130\.00 Adjustments -R\$10\.00 Total R\$120\.00/,
    );
  });
});

describe("a company's monthly report", async () => {
  const { admin, students, lessons } = await createTestClassroom(server);
  const [ana, bruno] = students;
  const { id: payerId } = await createTestCompany(admin, { orderNumber: 'PO-7' });
  const firstDueDate = '2027-02-10';
  const readReport = (month: string) => readPdf(admin, `/payers/${payerId}/monthly-report?month=${month}`);

  // The company pays Ana's English in one installment, and Bruno's book. Each pays for the rest.
  await createTestInvoice(admin, ana.id, { payerId, enrolmentId: ana.enrolmentId, firstDueDate });
  await createTestInvoice(admin, bruno.id, { payerId, kind: 'material', amount: '40', firstDueDate });
  await createTestInvoice(admin, bruno.id, { enrolmentId: bruno.enrolmentId, amount: '777', firstDueDate });
  const { id: classId } = await createTestClass(admin, {
    name: 'French A1',
    slots: [{ weekday: 2, start: '09:00', minutes: 60 }],
  });
  const french = await createTestEnrolment(admin, { classId, studentId: ana.id, startDate: '2027-02-01' });
  await createTestInvoice(admin, ana.id, { enrolmentId: french.id, amount: '888', firstDueDate });
  await markTestLesson(admin, french, '2027-02-02');
  await saveTestMarks(admin, lessons[0].id, { [ana.id]: 'present', [bruno.id]: 'present' });
  await saveTestMarks(admin, lessons[1].id, { [ana.id]: 'absent', [bruno.id]: 'present' });
  await saveTestMarks(admin, lessons[8].id, { [ana.id]: 'present', [bruno.id]: 'present' });
  await readBody(admin.put(`/students/${bruno.id}/payer`, { payerId, moveOpenInvoices: false }));

  test('totals only its own installments', async () => {
    expect(await readReport('2027-02')).toMatch(/PO-7.*Ana Ribeiro.*Bruno Carvalho.*Total R\$140\.00/);
  });

  test('lists the attendance of only the enrolment that it pays for', async () => {
    expect(await readReport('2027-02')).toContain(
      'Attended Attendance Ana Ribeiro English B1 2 1 50.0% Monthly report',
    );
  });

  test('lists attendance in a later month of a course that it paid for at once', async () => {
    expect(await readReport('2027-03')).toMatch(
      /No installment falls due.*Ana Ribeiro English B1 1 1 100\.0%/,
    );
  });

  test('returns 404 for a payer that is not a company', async () => {
    expect((await admin.get(`/payers/${ana.id}/monthly-report?month=2027-02`)).status).toBe(404);
  });
});
