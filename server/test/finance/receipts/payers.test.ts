import { describe, expect, test } from 'vitest';
import { findRecipients } from '../../../src/access/recipients.js';
import { createTestClass } from '../../factories/classes.js';
import { createTestCompany } from '../../factories/finance.js';
import { loginAsRole } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { TODAY, YESTERDAY } from '../financeFixture.js';
import { createFamilyFixture } from './familyFixture.js';

const server = await startTestServer();

describe("an invoice's payer", () => {
  test("defaults to the student's guardian", async () => {
    const { bruno, createInvoice } = await createFamilyFixture(server);
    expect(await createInvoice()).toMatchObject({ payerId: bruno.guardianId, payerName: 'Paula Carvalho' });
  });

  test('is the one chosen for its enrolment', async () => {
    const { admin, bruno, getInvoice } = await createFamilyFixture(server, { autoCollect: true });
    const { id: payerId } = await createTestCompany(admin);
    const { id: classId } = await createTestClass(admin, { tuitionAmount: '600' });
    const enrolment = await readBody(admin.post('/enrolments', { classId, studentId: bruno.id, payerId }));
    expect((await getInvoice({ id: enrolment.tuitionInvoiceId })).payerId).toBe(payerId);
  });

  test("is not the enrolment's guardian once they are removed from the student", async () => {
    const { admin, bruno, createInvoice } = await createFamilyFixture(server);
    const father = await readBody(admin.post(`/people/${bruno.id}/guardians`, { fullName: 'Rui Carvalho' }));
    const { id: classId } = await createTestClass(admin);
    const enrolment = await readBody(
      admin.post('/enrolments', { classId, studentId: bruno.id, payerId: father.id }),
    );
    await readBody(admin.delete(`/people/${bruno.id}/guardians/${father.id}`));
    expect((await createInvoice({ enrolmentId: enrolment.id })).payerId).toBe(bruno.payerId);
  });

  test('cannot be another student', async () => {
    const { admin, bruno, clara } = await createFamilyFixture(server);
    const items = [{ description: 'Exam', quantity: 1, unitPrice: '100' }];
    const response = await admin.post('/invoices', {
      studentId: bruno.id,
      payerId: clara.id,
      kind: 'other',
      items,
    });
    expect(response.body.details.fields).toEqual([{ field: 'payerId', reason: 'invalid' }]);
  });
});

test('an account totals what is due across students', async () => {
  const { admin, clara, payerId, createInvoice } = await createFamilyFixture(server, { lateFeePct: 2 });
  await createInvoice({ amount: '660', installmentCount: 2, firstDueDate: '2027-03-05' });
  await createInvoice({ amount: '270', firstDueDate: TODAY }, clara);
  expect(await readBody(admin.get(`/payers/${payerId}/account`))).toMatchObject({
    students: [{ fullName: 'Bruno Carvalho' }, { fullName: 'Clara Carvalho' }],
    dueNowAmount: '606.60',
    overdueAmountDue: '336.60',
    installments: [{ daysOverdue: 5 }, { daysOverdue: 0, isDue: true }, { isDue: false }],
  });
});

test('the history continues from its cursor', async () => {
  const { admin, payerId, recordReceipt, postCorrection } = await createFamilyFixture(server);
  await readBody(postCorrection(await recordReceipt('50'), 'refunds', { amount: '20' }));
  const getPage = (cursor?: string) =>
    readBody(admin.get(`/payers/${payerId}/history`).query({ limit: 1, cursor }));
  expect(await getPage((await getPage()).nextCursor)).toMatchObject({
    items: [{ kind: 'receipt' }],
    nextCursor: null,
  });
});

test.each([
  [{}, ['Acme Ltda', 'Paula Carvalho']],
  [{ kind: 'company' }, ['Acme Ltda']],
  [{ search: '12.345' }, ['Acme Ltda']],
  [{ search: 'paula' }, ['Paula Carvalho']],
])('listPayers with %j lists %j', async (query, expectedNames) => {
  const { admin } = await createFamilyFixture(server);
  await createTestCompany(admin, { taxId: '12.345.678/0001-95' });
  const { items } = await readBody(admin.get('/payers').query(query));
  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test('listPayers continues from its cursor into another kind', async () => {
  const { admin } = await createFamilyFixture(server);
  await createTestCompany(admin);
  const getPage = (cursor?: string) => readBody(admin.get('/payers').query({ limit: 1, cursor }));
  expect(await getPage((await getPage()).nextCursor)).toMatchObject({
    items: [{ name: 'Paula Carvalho' }],
    nextCursor: null,
  });
});

describe("changing a student's payer", () => {
  async function changeToCompany({ admin, bruno }, moveOpenInvoices: boolean) {
    const { id: payerId } = await createTestCompany(admin);
    await readBody(admin.put(`/students/${bruno.id}/payer`, { payerId, moveOpenInvoices }));
    return payerId;
  }

  test.each([
    [true, '40.00'],
    [false, '0.00'],
  ])(
    'with moveOpenInvoices %s gives the new payer a debt of %s',
    async (moveOpenInvoices, expectedAmount) => {
      const fixture = await createFamilyFixture(server);
      await fixture.payInvoices('60', [await fixture.createInvoice()]);
      await fixture.createInvoice({}, fixture.clara);
      const companyId = await changeToCompany(fixture, moveOpenInvoices);
      expect((await fixture.getBalance(companyId)).unpaidAmount).toBe(expectedAmount);
    },
  );

  test('leaves credit with whoever paid', async () => {
    const fixture = await createFamilyFixture(server);
    await fixture.recordReceipt('30');
    await changeToCompany(fixture, true);
    await fixture.createInvoice();
    expect((await fixture.getBalance()).creditAmount).toBe('30.00');
  });

  test("bills the new payer for an enrolment's next invoice when the open invoices stay", async () => {
    const fixture = await createFamilyFixture(server);
    const { admin, bruno, payerId, createInvoice } = fixture;
    const { id: classId } = await createTestClass(admin);
    const enrolment = await readBody(admin.post('/enrolments', { classId, studentId: bruno.id, payerId }));
    const companyId = await changeToCompany(fixture, false);
    expect((await createInvoice({ enrolmentId: enrolment.id })).payerId).toBe(companyId);
  });

  test('is preceded by the count of the invoices that can move', async () => {
    const { admin, bruno, createInvoice } = await createFamilyFixture(server);
    await createInvoice({ installmentCount: 2 });
    const studentPayer = await readBody(admin.get(`/students/${bruno.id}/payer`));
    expect(studentPayer).toMatchObject({ openInvoiceCount: 1, unpaidAmount: '100.00' });
  });
});

describe('deleteCompany', () => {
  test('removes an unused company', async () => {
    const { admin } = await createFamilyFixture(server);
    const { id } = await createTestCompany(admin);
    await readBody(admin.delete(`/payers/${id}`));
    expect((await admin.get(`/payers/${id}`)).status).toBe(404);
  });

  test.each([
    ['an invoice', ({ createInvoice }, payerId) => createInvoice({ payerId })],
    ['a receipt', ({ recordReceipt }, payerId) => recordReceipt('10', { payerId })],
    [
      'a student',
      ({ admin, bruno }, payerId) =>
        admin.put(`/students/${bruno.id}/payer`, { payerId, moveOpenInvoices: true }),
    ],
  ])('refuses a company with %s', async (_label, createReference) => {
    const fixture = await createFamilyFixture(server);
    const { id } = await createTestCompany(fixture.admin);
    await createReference(fixture, id);
    expect((await fixture.admin.delete(`/payers/${id}`)).body.code).toBe('company_in_use');
  });

  test("returns 404 for a student's payer", async () => {
    const { admin, bruno } = await createFamilyFixture(server);
    expect((await admin.delete(`/payers/${bruno.id}`)).status).toBe(404);
  });
});

describe('visibility', () => {
  async function createPortalFixture() {
    const fixture = await createFamilyFixture(server);
    const { unit, admin, bruno, clara, createInvoice } = fixture;
    const company = await createTestCompany(admin, { email: 'billing@example.com' });
    const invoice = await createInvoice();
    return {
      ...fixture,
      invoice,
      companyInvoice: await createInvoice({ payerId: company.id, firstDueDate: YESTERDAY }),
      receipt: await fixture.payInvoices('200', [invoice, await createInvoice({}, clara)]),
      student: await loginAsRole(server, unit.id, 'student', { personId: bruno.id }),
      guardian: await loginAsRole(server, unit.id, 'guardian', { guardianId: bruno.guardianId }),
    };
  }

  test.each(['student', 'guardian'])('a %s gets 404 for an invoice that a company pays', async (role) => {
    const fixture = await createPortalFixture();
    expect((await fixture[role].get(`/invoices/${fixture.companyInvoice.id}`)).status).toBe(404);
  });

  test('the events of an invoice that a company pays reach no family', async () => {
    const { unit, admin, student, guardian, bruno, companyInvoice } = await createPortalFixture();
    const subject = {
      permissions: ['invoices.read'],
      unitId: unit.id,
      studentId: bruno.id,
      invoiceId: companyInvoice.id,
    };
    const userIds = [admin, student, guardian].map(({ user }) => user.id);
    expect(await findRecipients(server.database, [subject], userIds)).toMatchObject([
      { userId: admin.user.id },
    ]);
  });

  test("a student's balance omits what a company owes", async () => {
    const { student, bruno } = await createPortalFixture();
    expect((await readBody(student.get(`/students/${bruno.id}/balance`))).unpaidAmount).toBe('0.00');
  });

  test("staff see a company's debt on the delinquency list, under the company", async () => {
    const { admin } = await createPortalFixture();
    expect((await readBody(admin.get('/reports/delinquency'))).items).toMatchObject([
      { payerName: 'Acme Ltda', payerKind: 'company', contactEmail: 'billing@example.com' },
    ]);
  });

  test('the payer sees the whole receipt, without staff fields', async () => {
    const { guardian, receipt, postCorrection } = await createPortalFixture();
    await readBody(postCorrection(receipt, 'refunds', { amount: '10' }));
    expect(await readBody(guardian.get(`/receipts/${receipt.id}`))).toMatchObject({
      amount: '200.00',
      recordedByName: null,
      corrections: [{ reason: null, recordedByName: null }],
      allowedCorrections: [],
    });
  });

  test("a student gets 404 for their guardian's receipt and account", async () => {
    const { student, receipt, payerId } = await createPortalFixture();
    for (const path of [
      `/receipts/${receipt.id}`,
      `/payers/${payerId}/balance`,
      `/payers/${payerId}/history`,
    ]) {
      expect((await student.get(path)).status, path).toBe(404);
    }
  });

  test('a student sees their own line of a receipt', async () => {
    const { student, invoice } = await createPortalFixture();
    expect((await readBody(student.get(`/invoices/${invoice.id}`))).payments).toMatchObject([
      { amount: '100.00' },
    ]);
  });
});
