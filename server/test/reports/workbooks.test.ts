import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { createTestExpense, createTestInvoice, recordTestReceipt } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createAcademicFixture } from '../factories/reports.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { createInvoiceFixture } from '../finance/financeFixture.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function readWorkbook(admin, name: string, query = {}) {
  const content = await readBody(admin.get(`/reports/${name}/xlsx`).query(query).responseType('blob'));
  return Object.fromEntries((await readExcelFile(content)).map(({ sheet, data }) => [sheet, data]));
}

describe("the accountant's workbook", () => {
  const march = { from: '2027-03-01', to: '2027-03-31' };
  const april = { from: '2027-04-01', to: '2027-04-30' };
  const reason = 'Agreed';

  /** March has invoices of 100, 200 and 400, receipts of 102 (2 of it a fee) and 50, and an expense of 30. */
  async function createMarchFixture() {
    const { unit, admin, student, invoice } = await createInvoiceFixture(server, {
      firstDueDate: '2027-03-01',
      lateFeePct: 2,
    });
    const partlyPaidInvoice = await createTestInvoice(admin, student.id, { amount: '200' });
    const unpaidInvoice = await createTestInvoice(admin, student.id, {
      amount: '400',
      firstDueDate: '2027-05-10',
    });
    const lateReceipt = await recordTestReceipt(admin, invoice.payerId, '102', { method: 'pix' });
    const partialReceipt = await recordTestReceipt(admin, invoice.payerId, '50');
    await createTestExpense(admin, { amount: '30' });
    return { unit, admin, student, partlyPaidInvoice, unpaidInvoice, lateReceipt, partialReceipt };
  }

  async function correctInApril({
    unit,
    student,
    partlyPaidInvoice,
    unpaidInvoice,
    lateReceipt,
    partialReceipt,
  }) {
    server.adapters.clock.setTime('2027-04-05T15:00:00Z');
    const admin = await loginAsRole(server, unit.id, 'admin');
    await readBody(admin.patch('/settings', { lockedThrough: march.to }));
    await readBody(admin.post(`/invoices/${unpaidInvoice.id}/cancel`, {}));
    await createTestInvoice(admin, student.id, { amount: '70' });
    await readBody(
      admin.post(`/installments/${partlyPaidInvoice.installments[0].id}/adjustments`, {
        amount: '180',
        reason,
      }),
    );
    await readBody(admin.post(`/receipts/${partialReceipt.id}/refunds`, { amount: '10', reason }));
    await readBody(admin.post(`/receipts/${lateReceipt.id}/void`, { reason }));
    return admin;
  }

  test('splits a receipt into principal and fee', async () => {
    const { admin, student } = await createMarchFixture();
    const expectedRow = [1, new Date('2027-03-10'), student.fullName, student.docId, 'Pix', 100, 2, 102];
    expect((await readWorkbook(admin, 'ledger', march)).Receipts[1].slice(0, 8)).toEqual(expectedRow);
  });

  test('of a locked month is unchanged by later corrections', async () => {
    const fixture = await createMarchFixture();
    const originalSheets = await readWorkbook(fixture.admin, 'ledger', march);
    const laterSheets = await readWorkbook(await correctInApril(fixture), 'ledger', march);
    expect(laterSheets).toEqual({ ...originalSheets, Filters: expect.anything() });
  });

  test.each([
    [march, { Revenue: 152, Expenses: 30, 'Owed at the end': 550 }],
    [april, { Revenue: -112, Expenses: 0, 'Owed at the end': 140 }],
  ])("of %o has the finance report's totals", async (period, expectedTotals) => {
    const admin = await correctInApril(await createMarchFixture());
    const totals = Object.fromEntries((await readWorkbook(admin, 'ledger', period)).Summary);
    const [{ revenue, expenses, net }] = (await readBody(admin.get('/reports/finance').query(period)))
      .currencies;
    expect(totals).toMatchObject(expectedTotals);
    expect([totals.Revenue, totals.Expenses, totals['Net result']]).toEqual(
      [revenue, expenses, net].map(Number),
    );
  });
});

test('the people workbook keeps a name that looks like a formula as text', async () => {
  const { admin } = await createTestSchool(server);
  await createTestStudent(admin, { fullName: '=SUM(1,2)' });
  expect((await readWorkbook(admin, 'people')).Students.map(([name]) => name)).toEqual(['Name', '=SUM(1,2)']);
});

test('a class list holds only the students of classId', async () => {
  const { admin } = await createAcademicFixture(server);
  const { items } = await readBody(admin.get('/classes').query({ search: 'Spanish A1' }));
  const [, ...rows] = (await readWorkbook(admin, 'class-lists', { classId: items[0].id }))['Class lists'];
  expect(new Set(rows.map(([className]) => className))).toEqual(new Set(['Spanish A1']));
  expect(rows.flat()).toContain('Bruno Carvalho');
});
