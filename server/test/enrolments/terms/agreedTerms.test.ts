import { describe, expect, test } from 'vitest';
import { enrolTestStudent } from '../../factories/attendance.js';
import { createTestClass, createUnsettledEnrolment } from '../../factories/classes.js';
import { createTestCompany, createTestInvoice, recordTestPayment } from '../../factories/finance.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createTermsFixture } from './termsFixture.js';

const server = await startTestServer();

describe('after a class of 600 is raised to 900, with auto-collect off', () => {
  async function createRaisedClassFixture() {
    const fixture = await createTermsFixture(server, { tuitionAmount: '600' }, { autoCollect: false });
    await fixture.enrol();
    await readBody(fixture.admin.patch(`/classes/${fixture.classId}`, { tuitionAmount: '900' }));
    return fixture;
  }

  test('the invoice form is filled with 600', async () => {
    const { admin, studentId } = await createRaisedClassFixture();
    const { items } = await readBody(admin.get(`/students/${studentId}/uninvoiced-enrolments`));
    expect(items).toMatchObject([{ tuitionAmount: '600.00' }]);
  });

  test('the contract says 600', async () => {
    const { fillContract } = await createRaisedClassFixture();
    expect(await fillContract()).toBe('R$600.00');
  });
});

describe('the contract', () => {
  const course = { tuitionAmount: '900', installmentCount: 3 };

  test('keeps its total after a renegotiation', async () => {
    const { admin, enrol, listInvoices, fillContract } = await createTermsFixture(server, course);
    await enrol();
    const [invoice] = await listInvoices();
    await recordTestPayment(admin, invoice.installments[0].id, '300.00');
    await readBody(admin.post(`/invoices/${invoice.id}/renegotiate`, { installmentCount: 4 }));
    expect(await fillContract()).toBe('R$900.00');
  });

  test('keeps its total after an unrelated invoice', async () => {
    const { admin, studentId, enrol, fillContract } = await createTermsFixture(server, course);
    await enrol();
    await createTestInvoice(admin, studentId, { amount: '80.00' });
    expect(await fillContract()).toBe('R$900.00');
  });

  test('keeps its total and installments after a transfer to a dearer class', async () => {
    const { admin, enrol, fillContract } = await createTermsFixture(server, {
      tuitionAmount: '1000',
      installmentCount: 2,
    });
    const { id } = await enrol();
    const { id: classId } = await createTestClass(admin, { name: 'English B2', tuitionAmount: '1500' });
    await readBody(admin.post(`/enrolments/${id}/transfer`, { classId }));
    expect(await fillContract('{{enrolment.total}}:{{#installments}} {{amount}}{{/installments}}')).toBe(
      'R$1,000.00: R$500.00 R$500.00',
    );
  });

  test("names the enrolment's payer", async () => {
    const { admin, enrol, fillContract } = await createTermsFixture(server, course);
    await enrol({ payerId: (await createTestCompany(admin)).id });
    expect(await fillContract('{{payer.fullName}}')).toBe('Acme Ltda');
  });

  test("takes the class's first price when the enrolment had none", async () => {
    const { admin, classId, enrol, fillContract } = await createTermsFixture(server);
    await enrol({ discountPct: 10 });
    await readBody(admin.patch(`/classes/${classId}`, course));
    expect(await fillContract()).toBe('R$810.00');
  });
});

describe('named discounts', () => {
  async function createDiscountFixture() {
    const fixture = await createTermsFixture(server, { tuitionAmount: '600' });
    const discount = await readBody(fixture.admin.post('/discounts', { name: 'Sibling', discountPct: 10 }));
    return { ...fixture, discountId: discount.id };
  }

  test('discountId lowers the invoice', async () => {
    const { discountId, enrol, listInvoices } = await createDiscountFixture();
    await enrol({ discountId });
    expect(await listInvoices()).toMatchObject([{ total: '540.00' }]);
  });

  test('an enrolment keeps its discount when the named one changes', async () => {
    const { admin, discountId, enrol } = await createDiscountFixture();
    await enrol({ discountId });
    await readBody(admin.patch(`/discounts/${discountId}`, { name: 'Family', discountPct: 50 }));
    expect((await readBody(admin.get('/enrolments'))).items).toMatchObject([
      { discountPct: 10, terms: { amount: '540.00', discountName: 'Sibling' } },
    ]);
  });

  test('a repeated name returns 409 discount_name_taken', async () => {
    const { admin } = await createDiscountFixture();
    expect((await admin.post('/discounts', { name: 'sibling', discountPct: 5 })).body.code).toBe(
      'discount_name_taken',
    );
  });

  test('discountId with discountPct returns 400', async () => {
    const { admin, classId, discountId } = await createDiscountFixture();
    expect((await admin.post('/enrolments/preview', { classId, discountId, discountPct: 5 })).status).toBe(
      400,
    );
  });
});

describe('the enrolment fee', () => {
  const createFeeFixture = (settings = {}) =>
    createTermsFixture(server, { tuitionAmount: '600' }, { enrolmentFee: '80', ...settings });

  test('has its own invoice, with no discount', async () => {
    const { enrol, listInvoices } = await createFeeFixture();
    await enrol({ discountPct: 50 });
    expect(await listInvoices()).toMatchObject([
      { kind: 'tuition', total: '300.00' },
      { kind: 'other', total: '80.00' },
    ]);
  });

  test('can be waived', async () => {
    const { enrol, listInvoices } = await createFeeFixture();
    await enrol({ waiveEnrolmentFee: true });
    expect(await listInvoices()).toMatchObject([{ kind: 'tuition' }]);
  });

  test('is invoiced once', async () => {
    const { admin, enrol } = await createFeeFixture();
    await enrol();
    expect((await readBody(admin.get('/pending-charges'))).items).toEqual([]);
  });

  test('waits at its agreed amount while auto-collect is off', async () => {
    const { admin, enrol } = await createFeeFixture({ autoCollect: false });
    await enrol();
    await readBody(admin.patch('/settings', { enrolmentFee: '120' }));
    expect((await readBody(admin.get('/pending-charges'))).total).toBe('80.00');
  });
});

async function readTwoPages(admin, path: string) {
  const firstPage = await readBody(admin.get(path).query({ limit: 1 }));
  return [firstPage, await readBody(admin.get(path).query({ limit: 1, cursor: firstPage.nextCursor }))];
}

test('listPendingCharges continues on the next page, and totals every page', async () => {
  const { admin, classId } = await createTermsFixture(server, {}, { autoCollect: false, enrolmentFee: '80' });
  await enrolTestStudent(admin, classId, 'Bruno Carvalho');
  await enrolTestStudent(admin, classId, 'Ana Ribeiro');
  expect(await readTwoPages(admin, '/pending-charges')).toMatchObject([
    { items: [{ studentName: 'Ana Ribeiro' }], total: '160.00' },
    { items: [{ studentName: 'Bruno Carvalho' }], total: '160.00', nextCursor: null },
  ]);
});

describe('listUnsettledInvoices', () => {
  const listUnsettled = async (admin) => (await readBody(admin.get('/unsettled-invoices'))).items;

  test('lists what is due after the last day', async () => {
    const { admin } = await createTermsFixture(server);
    await createUnsettledEnrolment(admin);
    expect(await listUnsettled(admin)).toMatchObject([{ installmentCount: 2, unpaidAmount: '400.00' }]);
  });

  test('continues on the next page, and counts every page', async () => {
    const { admin } = await createTermsFixture(server);
    const earlier = await createUnsettledEnrolment(admin);
    const later = await createUnsettledEnrolment(admin);
    expect(await readTwoPages(admin, '/unsettled-invoices')).toMatchObject([
      { items: [{ enrolmentId: later.id }], invoiceCount: 2 },
      { items: [{ enrolmentId: earlier.id }], invoiceCount: 2, nextCursor: null },
    ]);
  });

  test('omits a balance that staff chose to keep', async () => {
    const { admin } = await createTermsFixture(server);
    await admin.post(`/enrolments/${(await createUnsettledEnrolment(admin)).id}/keep-balance`);
    expect(await listUnsettled(admin)).toEqual([]);
  });
});

test('leaving counts a price increase once when it was invoiced with the course', async () => {
  const fourLessons = { startDate: '2027-03-15', endDate: '2027-03-24' };
  const { admin, studentId, enrol, listInvoices } = await createTermsFixture(
    server,
    { ...fourLessons, tuitionAmount: '400' },
    { autoCollect: false },
  );
  const { id: classId } = await createTestClass(admin, { ...fourLessons, tuitionAmount: '600' });
  const { id: sourceId } = await enrol();
  const { id } = await readBody(
    admin.post(`/enrolments/${sourceId}/transfer`, { classId, appliesPriceDifference: true }),
  );
  await createTestInvoice(admin, studentId, { enrolmentId: id, amount: '600.00' });
  await readBody(admin.post(`/enrolments/${id}/cancel`, { endDate: '2027-03-17' }));
  expect(await listInvoices()).toMatchObject([{ amountDue: '300.00' }]);
});

test('an enrolment returns its agreed terms with the payer', async () => {
  const { enrol } = await createTermsFixture(server, { tuitionAmount: '600', installmentCount: 3 });
  const { terms, studentName } = await enrol({ discountPct: 10 });
  expect(terms).toMatchObject({
    price: '600.00',
    discountAmount: '60.00',
    amount: '540.00',
    installmentCount: 3,
    payerName: studentName,
  });
});
