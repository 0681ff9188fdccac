import { describe, expect, test } from 'vitest';
import { createOpeningBalanceInvoices } from '../../src/modules/finance/invoices/openingBalanceService.js';
import { createTestClass } from '../factories/classes.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('the tuition invoice of an enrolment preview', () => {
  async function previewTuition(settings: object, { tuitionAmount = '1800.00', ...terms } = {}) {
    const { unit, admin } = await createTestSchool(server);
    await updateTestSettings(server, unit.id, { defaultDueDay: 5, ...settings });
    const { id: classId } = await createTestClass(admin, {
      tuitionAmount,
      installmentCount: 6,
      endDate: '2027-12-15',
    });
    return (await readBody(admin.post('/enrolments/preview', { classId, ...terms }))).tuition;
  }

  test('plans 1800 less 10% in 6 as 6 × 270', async () => {
    const { plan } = await previewTuition({ autoCollect: true }, { discountPct: 10 });
    expect(plan.installments.map(({ amount }) => amount)).toEqual(Array(6).fill('270.00'));
  });

  test.each([
    ['2027-01-01', '2027-04-05'],
    ['2027-08-02', '2027-08-05'],
  ])('sets the first due date of an enrolment from %s to %s', async (startDate, expectedDueDate) => {
    const { plan } = await previewTuition({ autoCollect: true }, { startDate });
    expect(plan.installments[0].dueDate).toBe(expectedDueDate);
  });

  test.each([
    ['auto_collect_off', {}, {}],
    ['no_price', { autoCollect: true }, { tuitionAmount: null }],
    ['zero_total', { autoCollect: true }, { tuitionAmount: '0.00' }],
    ['zero_total', { autoCollect: true }, { discountPct: 100 }],
  ])('returns %s for settings %j and terms %j', async (outcome, settings, overrides) => {
    expect(await previewTuition(settings, overrides)).toEqual({ outcome, plan: null });
  });
});

describe('createOpeningBalanceInvoices', () => {
  async function importBalance() {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    const context = await admin.createContext();
    const balances = [{ studentId: student.id, amount: '250.5', dueDate: '2026-11-10' }];
    await createOpeningBalanceInvoices(context, balances);
    return { admin };
  }

  test('issues an unpaid invoice with the original due date', async () => {
    const { admin } = await importBalance();
    expect((await readBody(admin.get('/invoices'))).items).toMatchObject([
      { total: '250.50', paidAmount: '0.00', installments: [{ dueDate: '2026-11-10', status: 'overdue' }] },
    ]);
  });

  test('records no activity', async () => {
    const { admin } = await importBalance();
    expect((await readBody(admin.get('/activities'))).items).toMatchObject([{ type: 'student_created' }]);
  });
});
