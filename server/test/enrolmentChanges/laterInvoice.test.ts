import { describe, expect, test } from 'vitest';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createTuitionFixture } from './tuitionFixture.js';

const server = await startTestServer();

/** Covers 4 lessons of 55. */
const aprilFortnight = { startDate: '2027-04-01', endDate: '2027-04-14' };

async function createUninvoicedFixture() {
  const fixture = await createTuitionFixture(server, { settings: { autoCollect: false } });
  const { admin, enrolment, studentId, path } = fixture;
  const tuition = { enrolmentId: enrolment.id, kind: 'tuition', installmentCount: 2 };
  const createPause = (billing) => readBody(admin.post(`${path}/pauses`, { ...aprilFortnight, billing }));
  return {
    ...fixture,
    createPause,
    waiveFourLessons: () => createPause('waive'),
    previewPause: (billing) => readBody(admin.post(`${path}/pause-preview`, { ...aprilFortnight, billing })),
    previewTuition: (unitPrice) =>
      readBody(admin.post('/invoices/preview', { ...tuition, items: [{ quantity: 1, unitPrice }] })),
    invoiceTuition(unitPrice, terms = {}) {
      const items = [{ description: 'Tuition', quantity: 1, unitPrice }];
      return readBody(admin.post('/invoices', { ...tuition, ...terms, studentId, items }));
    },
  };
}

const listDueDates = ({ installments }) => installments.map(({ dueDate }) => dueDate);

describe('tuition that is invoiced after a change', () => {
  test('is lowered by a waived pause', async () => {
    const { waiveFourLessons, invoiceTuition } = await createUninvoicedFixture();
    await waiveFourLessons();
    expect((await invoiceTuition('1980')).total).toBe('1760.00');
  });

  test('is settled by a scheduled leaving', async () => {
    const { leaveClass, invoiceTuition } = await createUninvoicedFixture();
    await leaveClass({ endDate: '2027-03-22' });
    expect((await invoiceTuition('1980')).total).toBe('940.50');
  });

  test('keeps an amount that staff lowered by hand', async () => {
    const { waiveFourLessons, invoiceTuition } = await createUninvoicedFixture();
    await waiveFourLessons();
    expect((await invoiceTuition('1760')).total).toBe('1760.00');
  });

  test('is postponed by a postponed pause', async () => {
    const { createPause, invoiceTuition } = await createUninvoicedFixture();
    await createPause('postpone');
    expect(listDueDates(await invoiceTuition('1980'))).toEqual(['2027-03-10', '2027-04-24']);
  });

  test('gets its due dates back when the postponed pause is undone', async () => {
    const { admin, createPause, invoiceTuition } = await createUninvoicedFixture();
    const pause = await createPause('postpone');
    const { id } = await invoiceTuition('1980');
    await admin.delete(`/pauses/${pause.id}`);
    expect(listDueDates(await readBody(admin.get(`/invoices/${id}`)))).toEqual(['2027-03-10', '2027-04-10']);
  });

  test('keeps a firstDueDate that staff moved past the pause', async () => {
    const { createPause, invoiceTuition } = await createUninvoicedFixture();
    await createPause('postpone');
    const invoice = await invoiceTuition('1980', { firstDueDate: '2027-04-20' });
    expect(listDueDates(invoice)).toEqual(['2027-04-20', '2027-05-20']);
  });
});

describe('the invoice preview', () => {
  test('subtracts a waived pause', async () => {
    const { waiveFourLessons, previewTuition } = await createUninvoicedFixture();
    await waiveFourLessons();
    expect(await previewTuition('1980')).toMatchObject({
      settledAmount: '220.00',
      total: '1760.00',
      installments: [{ amount: '990.00' }, { amount: '770.00' }],
    });
  });

  test('has the postponed due dates', async () => {
    const { createPause, previewTuition } = await createUninvoicedFixture();
    await createPause('postpone');
    expect(listDueDates(await previewTuition('1980'))).toEqual(['2027-03-10', '2027-04-24']);
  });

  test('consumes no invoice number', async () => {
    const { previewTuition, invoiceTuition } = await createUninvoicedFixture();
    await previewTuition('1980');
    expect((await invoiceTuition('1980')).number).toBe(1);
  });
});

describe('the pause preview of an uninvoiced course', () => {
  test.each([
    ['waive', { waivedAmount: '220.00', unpaidAmount: '1760.00' }],
    ['postpone', { postponedInstallmentCount: 5, nextDueDate: '2027-04-24' }],
  ])('with billing %s gives %j', async (billing, expectedEffect) => {
    const { previewPause } = await createUninvoicedFixture();
    expect(await previewPause(billing)).toMatchObject({ ...expectedEffect, isInvoicePending: true });
  });

  test('issues no invoice', async () => {
    const { previewPause, getBalance } = await createUninvoicedFixture();
    await previewPause('waive');
    expect((await getBalance()).unpaidAmount).toBe('0.00');
  });
});
