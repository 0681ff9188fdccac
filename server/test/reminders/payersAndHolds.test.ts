import { describe, expect, test } from 'vitest';
import { createUnitContext } from '../../src/access/unitContext.js';
import { queueUnitReminders } from '../../src/modules/reminders/scheduleService.js';
import { reportTestPayment } from '../factories/checkout.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { loginAsRole, updateTestSettings } from '../factories/users.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });

function setAprilDay(day: number) {
  server.adapters.clock.setTime(`2027-04-${String(day).padStart(2, '0')}T09:00:00-03:00`);
}

/** Runs the schedule on each of those days of April 2027, and returns the messages, newest first. */
async function runSchedule({ unit, listItems }, firstDay: number, lastDay = firstDay) {
  for (let day = firstDay; day <= lastDay; day++) {
    setAprilDay(day);
    await queueUnitReminders(await createUnitContext(server.createContext(), unit.id));
    await server.runJobs();
  }
  return listItems('/messages');
}

describe('a transfer reported for an installment due on the 10th', () => {
  async function createReport(reportDay: number) {
    const school = await createWhatsAppSchool(server);
    await updateTestSettings(server, school.unit.id, { lateFeePct: 2 });
    const { id: studentId } = await createTestStudent(school.admin, { phone: SENDER_PHONE });
    const { installments } = await createTestInvoice(school.admin, studentId);
    const student = await loginAsRole(server, school.unit.id, 'student', { personId: studentId });
    const reportPayment = () => reportTestPayment(student, [installments[0].id]);
    setAprilDay(reportDay);
    const notice = await reportPayment();
    const declineNotice = () => readBody(school.admin.post(`/payment-notices/${notice.id}/decline`));
    return { ...school, studentId, reportPayment, declineNotice };
  }

  test('on the 9th holds its reminders until the 14th', async () => {
    expect(await runSchedule(await createReport(9), 9, 18)).toMatchObject([
      { kind: 'overdue_reminder', createdAt: '2027-04-14T12:00:00.000Z' },
    ]);
  });

  test('on time is reminded without a fee once the hold has ended', async () => {
    expect(await runSchedule(await createReport(1), 11)).toMatchObject([
      { text: expect.stringContaining('100.00') },
    ]);
  });

  test('holds nothing once it is declined', async () => {
    const report = await createReport(10);
    await report.declineNotice();
    expect(await runSchedule(report, 11)).toMatchObject([{ text: expect.stringContaining('102.00') }]);
  });

  test('holds nothing the second time', async () => {
    const report = await createReport(10);
    await report.declineNotice();
    await report.reportPayment();
    expect(await runSchedule(report, 11)).toMatchObject([{ kind: 'overdue_reminder', status: 'sent' }]);
  });

  test('holds a manual reminder', async () => {
    const { admin, studentId } = await createReport(12);
    expect((await admin.post(`/students/${studentId}/reminders`)).body.code).toBe('reminder_held');
  });
});

describe("a reminder follows its invoice's payer", () => {
  /** A student with a guardian, and an invoice of 500.00 that a company pays. */
  async function createCompanyDebt() {
    const school = await createWhatsAppSchool(server);
    const guardian = { fullName: 'Paula Ribeiro', phone: '+5511977776666' };
    const student = await createTestStudent(school.admin, { guardian });
    const company = await readBody(
      school.admin.post('/payers', { name: 'Acme Ltda.', contactName: 'Rita Alves', phone: SENDER_PHONE }),
    );
    await createTestInvoice(school.admin, student.id, { payerId: company.id, amount: '500.00' });
    return { ...school, student, company };
  }

  test("to a company's billing contact", async () => {
    expect(await runSchedule(await createCompanyDebt(), 11)).toMatchObject([
      { recipientName: 'Rita Alves', phone: SENDER_PHONE, status: 'sent' },
    ]);
  });

  test('unless that contact has opted out', async () => {
    const school = await createCompanyDebt();
    await school.receiveMessage('STOP');
    const reminders = (await runSchedule(school, 11)).filter(({ kind }) => kind !== 'auto_reply');
    expect(reminders).toMatchObject([{ status: 'not_sent', reason: 'opted_out' }]);
  });

  test('whose reply creates no lead', async () => {
    const { receiveMessage, listItems } = await createCompanyDebt();
    await receiveMessage('We will pay on Friday');
    expect(await listItems('/leads')).toEqual([]);
  });

  test("and a manual one states only that payer's debt", async () => {
    const { admin, student } = await createCompanyDebt();
    await createTestInvoice(admin, student.id);
    setAprilDay(11);
    const reminder = await readBody(
      admin.post(`/students/${student.id}/reminders`, { payerId: student.payerId }),
    );
    expect(reminder).toMatchObject({
      recipientName: 'Paula Ribeiro',
      text: expect.stringContaining('100.00'),
    });
  });
});
