import { describe, expect, test } from 'vitest';
import { createTestEnrolment } from '../factories/classes.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

function createItems(unitPrice: string, quantity = 1) {
  return [{ description: 'English B1', quantity, unitPrice }];
}

describe('createInvoice', () => {
  test('splits 1000 in 3 installments as 333.33, 333.33 and 333.34 (acceptance check 2)', async () => {
    const { invoice } = await createInvoiceFixture(server, { amount: '1000', installmentCount: 3 });
    expect(invoice.installments.map(({ amount }) => amount)).toEqual(['333.33', '333.33', '333.34']);
  });

  test("returns 404 for another student's enrolmentId", async () => {
    const { admin } = await createTestSchool(server);
    const enrolment = await createTestEnrolment(admin);
    const student = await createTestStudent(admin);
    const body = {
      studentId: student.id,
      enrolmentId: enrolment.id,
      kind: 'tuition',
      items: createItems('100'),
    };
    expect((await admin.post('/invoices', body)).status).toBe(404);
  });

  test('totals the items less the discount', async () => {
    const items = [...createItems('120.10', 3), ...createItems('0.20')];
    const { invoice } = await createInvoiceFixture(server, { items, discount: '60.5' });
    expect(invoice).toMatchObject({
      discount: '60.50',
      total: '300.00',
      amountDue: '300.00',
      status: 'open',
    });
  });

  test("defaults firstDueDate to the unit's next default due day", async () => {
    server.adapters.clock.setTime('2027-03-11T15:00:00Z');
    const { invoice } = await createInvoiceFixture(server, { firstDueDate: undefined });
    expect(invoice.installments[0].dueDate).toBe('2027-04-10');
  });

  test('numbers concurrent invoices consecutively within the unit', async () => {
    const { admin, student } = await createInvoiceFixture(server);
    const invoices = await Promise.all([1, 2, 3].map(() => createTestInvoice(admin, student.id)));
    expect(invoices.map(({ number }) => number).sort()).toEqual([2, 3, 4]);
  });

  test.each([
    [{ items: createItems('0') }, 'items.0.unitPrice', 'too_small'],
    [{ items: createItems('-5') }, 'items.0.unitPrice', 'invalid_format'],
    [{ items: createItems('10.005') }, 'items.0.unitPrice', 'too_precise'],
    [{ items: createItems('999999999999', 2) }, 'items.0.unitPrice', 'too_big'],
    [{ discount: '100' }, 'discount', 'discount_too_big'],
    [{ discount: '1', discountPct: 1 }, 'discount', 'invalid'],
    [{ items: createItems('0.02'), installmentCount: 3 }, 'installmentCount', 'zero_installment'],
    [{ installmentCount: 0 }, 'installmentCount', 'too_small'],
  ])('returns 400 naming the field for %j', async (overrides, field, reason) => {
    const { admin, student } = await createInvoiceFixture(server);
    const body = { studentId: student.id, kind: 'other', items: createItems('100'), ...overrides };
    const response = await admin.post('/invoices', body);
    expect([response.status, response.body.details.fields]).toEqual([400, [{ field, reason }]]);
  });

  test('returns 404 for a teacher', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestTeacher(admin);
    const response = await admin.post('/invoices', { studentId: id, kind: 'other', items: createItems('1') });
    expect(response.status).toBe(404);
  });
});

test('previewInvoice returns the installments that createInvoice issues', async () => {
  const terms = {
    items: createItems('1000'),
    discountPct: 12.5,
    installmentCount: 6,
    firstDueDate: '2027-01-31',
  };
  const { admin, invoice } = await createInvoiceFixture(server, terms);
  const plan = await readBody(admin.post('/invoices/preview', terms));
  expect(invoice.installments).toMatchObject(plan.installments);
});

describe('listInvoices', () => {
  async function createInvoicesInEveryState() {
    const { admin, student } = await createInvoiceFixture(server, { firstDueDate: YESTERDAY });
    const otherStudent = await createTestStudent(admin, { fullName: 'Inês Müller' });
    const partialInvoice = await createTestInvoice(admin, otherStudent.id);
    await recordTestPayment(admin, partialInvoice.installments[0].id, '60');
    const cancelledInvoice = await createTestInvoice(admin, student.id, { firstDueDate: YESTERDAY });
    await readBody(admin.post(`/invoices/${cancelledInvoice.id}/cancel`));
    return admin;
  }

  test.each([
    [{}, [3, 2, 1]],
    [{ status: 'partial' }, [2]],
    [{ status: 'cancelled' }, [3]],
    [{ overdue: true }, [1]],
    [{ overdue: false }, [3, 2]],
    [{ search: 'ines muller' }, [2]],
    [{ search: '#3' }, [3]],
  ])('filters by %j', async (query, expectedNumbers) => {
    const admin = await createInvoicesInEveryState();
    const { items } = await readBody(admin.get('/invoices').query(query));
    expect(items.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  describe('with invoice 1 renegotiated', () => {
    async function createRenegotiation() {
      const admin = await createInvoicesInEveryState();
      const [{ id }] = (await readBody(admin.get('/invoices').query({ search: '#1' }))).items;
      await readBody(admin.post(`/invoices/${id}/renegotiate`, {}));
      return admin;
    }

    test.each([
      [{ renegotiated: true }, [1]],
      [{ status: 'cancelled', renegotiated: false }, [3]],
    ])('filters by %j', async (query, expectedNumbers) => {
      const admin = await createRenegotiation();
      const { items } = await readBody(admin.get('/invoices').query(query));
      expect(items.map(({ number }) => number)).toEqual(expectedNumbers);
    });

    test('getInvoiceTotals counts it among the cancelled invoices', async () => {
      const admin = await createRenegotiation();
      const { counts } = await readBody(admin.get('/invoices/totals').query({ renegotiated: false }));
      expect(counts).toMatchObject({ cancelled: 2, renegotiated: 1 });
    });
  });

  test('continues from nextCursor', async () => {
    const admin = await createInvoicesInEveryState();
    const { nextCursor } = await readBody(admin.get('/invoices').query({ limit: 2 }));
    const page = await readBody(admin.get('/invoices').query({ limit: 2, cursor: nextCursor }));
    expect(page).toMatchObject({ items: [{ number: 1 }], nextCursor: null });
  });

  test('getInvoiceTotals counts every status and sums the filtered invoices', async () => {
    const admin = await createInvoicesInEveryState();
    expect(await readBody(admin.get('/invoices/totals').query({ status: 'partial' }))).toEqual({
      counts: { overdue: 1, open: 1, partial: 1, paid: 0, cancelled: 1, renegotiated: 0 },
      totals: [{ currency: 'BRL', paidAmount: '60.00', unpaidAmount: '40.00', overdueAmount: '0.00' }],
    });
  });

  test("shows a franchisor each unit's invoice by that unit's date and currency", async () => {
    const unitOverrides = { currency: 'JPY', timeZone: 'Asia/Tokyo' };
    const { student } = await createInvoiceFixture(server, { unitOverrides, firstDueDate: '2027-03-10' });
    const franchisor = await loginAsRole(server, (await createTestUnit(server)).id, 'franchisor');
    const { items } = await readBody(franchisor.get('/invoices').query({ studentId: student.id }));
    expect(items).toMatchObject([{ currency: 'JPY', overdueAmount: '100' }]);
  });
});

test('getInvoice hides the staff fields of payments from the student', async () => {
  const { unit, admin, student, invoice, installmentId } = await createInvoiceFixture(server);
  const payment = await recordTestPayment(admin, installmentId, '60', { externalRef: 'slip 12' });
  await readBody(admin.post(`/payments/${payment.id}/reverse`, { reason: 'Forged note' }));
  const studentUser = await loginAsRole(server, unit.id, 'student', { personId: student.id });
  const { payments } = await readBody(studentUser.get(`/invoices/${invoice.id}`));
  const hiddenFields = { externalRef: null, recordedByName: null, reversalReason: null };
  expect(payments).toMatchObject([hiddenFields, hiddenFields]);
});
