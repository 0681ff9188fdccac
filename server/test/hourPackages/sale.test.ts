import { describe, expect, test } from 'vitest';
import { createTestCompany, recordTestPayment } from '../factories/finance.js';
import { createPackageFixture, postTestBooking, sellTestPackage } from '../factories/hourPackages.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createSale({ paidAmount = '', ...overrides } = {}) {
  const fixture = await createPackageFixture(server, overrides);
  const { admin, hourPackage, path } = fixture;
  const getInvoice = () => readBody(admin.get(`/invoices/${hourPackage.invoice.id}`));
  const { installments, payerId } = await getInvoice();
  if (paidAmount) await recordTestPayment(admin, installments[0].id, paidAmount);
  return {
    ...fixture,
    getInvoice,
    installmentId: installments[0].id,
    getCredit: async () => (await readBody(admin.get(`/payers/${payerId}/balance`))).creditAmount,
    settlePackage: () => readBody(admin.post(`${path}/settlement`, {})),
  };
}

describe('sellHourPackage', () => {
  test('issues the invoice', async () => {
    const { getInvoice } = await createSale({ installmentCount: 2 });
    expect(await getInvoice()).toMatchObject({
      items: [{ description: 'Private lessons, 10 h' }],
      installments: [{ amount: '500.00' }, { amount: '500.00' }],
    });
  });

  test('invoices the company of payerId', async () => {
    const { admin } = await createTestSchool(server);
    const company = await createTestCompany(admin);
    expect((await sellTestPackage(admin, { payerId: company.id })).invoice.payerName).toBe(company.name);
  });

  test('issues no invoice for a price of zero', async () => {
    const { admin } = await createTestSchool(server);
    expect(await sellTestPackage(admin, { price: '0' })).toMatchObject({
      invoice: null,
      remainingMinutes: 600,
    });
  });

  test('hides the price from the teacher', async () => {
    const { teacher, path } = await createSale();
    expect(await readBody(teacher.get(path))).toMatchObject({ price: null, invoice: null });
  });

  test('suggests the last teacher and hourly price', async () => {
    const { admin, studentId, teacherId } = await createSale();
    const defaults = await readBody(admin.get(`/students/${studentId}/hour-package-defaults?minutes=300`));
    expect(defaults).toMatchObject({ price: '500.00', teacher: { id: teacherId } });
  });
});

describe('settleHourPackage', () => {
  test('credits 750.00 of a paid 1,000.00 for 450 of 600 minutes', async () => {
    const { holdLesson, settlePackage, getCredit, getPackage } = await createSale({ paidAmount: '1000.00' });
    await holdLesson('2027-03-01', 150);
    await settlePackage();
    expect(await getCredit()).toBe('750.00');
    expect(await getPackage()).toMatchObject({ settledMinutes: 450, status: 'finished' });
  });

  test('lowers an unpaid invoice to the price of the used minutes', async () => {
    const { holdLesson, settlePackage } = await createSale();
    await holdLesson('2027-03-01', 150);
    expect(await settlePackage()).toMatchObject({ creditAmount: '0.00', unpaidAmount: '250.00' });
  });

  test('prorates a discounted invoice', async () => {
    const { admin, installmentId, holdLesson, settlePackage } = await createSale();
    await readBody(
      admin.post(`/installments/${installmentId}/adjustments`, { amount: '200.00', reason: 'Loyalty' }),
    );
    await holdLesson('2027-03-01', 150);
    expect(await settlePackage()).toMatchObject({ reducedAmount: '600.00' });
  });

  test('cancels and settles the upcoming lessons', async () => {
    const { bookLesson, settlePackage } = await createSale();
    await bookLesson({ repeatsWeekly: true });
    expect(await settlePackage()).toMatchObject({ cancelledLessonCount: 10, minutes: 600 });
  });

  test('has the effect that its preview shows', async () => {
    const { admin, path, bookLesson, settlePackage } = await createSale({ paidAmount: '400.00' });
    await bookLesson();
    const preview = await readBody(admin.post(`${path}/settlement-preview`));
    expect(await settlePackage()).toEqual(preview);
  });

  test('returns amount_changed for another expectedAmount', async () => {
    const { admin, path } = await createSale();
    expect((await admin.post(`${path}/settlement`, { expectedAmount: '900.00' })).body.code).toBe(
      'amount_changed',
    );
  });

  test('returns no_hours_to_settle the second time', async () => {
    const { admin, path, settlePackage } = await createSale();
    await settlePackage();
    expect((await admin.post(`${path}/settlement`, {})).body.code).toBe('no_hours_to_settle');
  });

  test('is undone with its credit', async () => {
    const { admin, path, settlePackage, getCredit } = await createSale({ paidAmount: '1000.00' });
    await settlePackage();
    expect(await readBody(admin.post(`${path}/undo-settlement`))).toMatchObject({ freeMinutes: 600 });
    expect(await getCredit()).toBe('0.00');
  });
});

describe('voidHourPackage', () => {
  test('cancels the invoice and credits what was paid', async () => {
    const { admin, path, getInvoice, getCredit } = await createSale({ paidAmount: '400.00' });
    expect(await readBody(admin.post(`${path}/void`))).toMatchObject({ creditAmount: '400.00' });
    expect([(await getInvoice()).status, await getCredit()]).toEqual(['cancelled', '400.00']);
  });

  test('cancels the booked lessons, and refuses new ones', async () => {
    const { admin, id, path, bookLesson, listLessons } = await createSale();
    await bookLesson();
    await readBody(admin.post(`${path}/void`));
    expect(await listLessons()).toEqual([]);
    expect((await postTestBooking(admin, id)).body.code).toBe('package_voided');
  });

  test('returns package_in_use after a held lesson', async () => {
    const { admin, path, holdLesson } = await createSale();
    await holdLesson('2027-03-01', 60);
    expect((await admin.post(`${path}/void`)).body.code).toBe('package_in_use');
  });
});
