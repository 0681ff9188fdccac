import { describe, expect, test } from 'vitest';
import { recordTestReceipt } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { APRIL, createPauseFixture } from './pauseFixture.js';

const server = await startTestServer();
const AGREED_DUE_DATES = ['2027-03-10', '2027-04-10', '2027-05-10', '2027-06-10'];
const WAIVED_APRIL = { ...APRIL, billing: 'waive' };
const POSTPONED_APRIL = { ...APRIL, billing: 'postpone' };

test('billing keep leaves the invoice as it is', async () => {
  const { createPause, getInvoice } = await createPauseFixture(server);
  const invoice = await getInvoice();
  await createPause(APRIL);
  expect(await getInvoice()).toEqual(invoice);
});

describe('billing waive', () => {
  test("takes the paused lessons' share off the last installment", async () => {
    const { createPause, listInstallmentValues } = await createPauseFixture(server);
    await createPause(WAIVED_APRIL);
    expect(await listInstallmentValues('amount')).toEqual(['275.00', '275.00', '275.00', '75.00']);
  });

  test('waits until the end of an open pause is set', async () => {
    const { admin, createPause, getInvoice } = await createPauseFixture(server);
    const { id } = await createPause({ ...WAIVED_APRIL, endDate: undefined });
    expect((await getInvoice()).total).toBe('1100.00');
    await readBody(admin.patch(`/pauses/${id}`, { endDate: APRIL.endDate }));
    expect((await getInvoice()).total).toBe('900.00');
  });

  test('charges the lessons again for a student who returns early', async () => {
    const { admin, createPause, getInvoice } = await createPauseFixture(server);
    const { id } = await createPause(WAIVED_APRIL);
    await readBody(admin.patch(`/pauses/${id}`, { endDate: '2027-04-07' }));
    expect((await getInvoice()).total).toBe('1050.00');
  });

  test('is reversed by an undo', async () => {
    const { admin, createPause, getInvoice } = await createPauseFixture(server);
    await readBody(admin.delete(`/pauses/${(await createPause(WAIVED_APRIL)).id}`));
    expect((await getInvoice()).total).toBe('1100.00');
  });

  test('does not waive the lessons after a scheduled last day twice', async () => {
    const { admin, path, createPause, getInvoice } = await createPauseFixture(server);
    await readBody(admin.post(`${path}/cancel`, { endDate: '2027-04-07' }));
    await createPause(WAIVED_APRIL);
    // The 18 lessons of February and March.
    expect((await getInvoice()).total).toBe('450.00');
  });
});

describe('billing postpone', () => {
  test("moves the installments due from the pause's first day by its length", async () => {
    const { createPause, listInstallmentValues } = await createPauseFixture(server);
    await createPause(POSTPONED_APRIL);
    expect(await listInstallmentValues('dueDate')).toEqual([
      '2027-03-10',
      '2027-05-10',
      '2027-06-09',
      '2027-07-10',
    ]);
  });

  test('is reversed by an undo', async () => {
    const { admin, createPause, listInstallmentValues } = await createPauseFixture(server);
    await readBody(admin.delete(`/pauses/${(await createPause(POSTPONED_APRIL)).id}`));
    expect(await listInstallmentValues('dueDate')).toEqual(AGREED_DUE_DATES);
  });
});

describe('previewPause', () => {
  test('gives the lessons, the waived amount and the credit', async () => {
    const { admin, ana, path } = await createPauseFixture(server);
    await recordTestReceipt(admin, ana.id, '1000.00');
    expect(await readBody(admin.post(`${path}/pause-preview`, WAIVED_APRIL))).toMatchObject({
      lessonCount: 44,
      pausedLessonCount: 8,
      returnDate: '2027-05-03',
      waivedAmount: '200.00',
      creditAmount: '100.00',
      unpaidAmount: '0.00',
    });
  });

  test('stores nothing', async () => {
    const { admin, path, listPauses, getInvoice } = await createPauseFixture(server);
    await readBody(admin.post(`${path}/pause-preview`, WAIVED_APRIL));
    expect([await listPauses(), (await getInvoice()).total]).toEqual([[], '1100.00']);
  });
});

describe('a secretary', () => {
  test.each([
    ['postpone', 201],
    ['waive', 403],
  ])('who pauses with billing %s gets %i', async (billing, expectedStatus) => {
    const { path, loginAsSecretary } = await createPauseFixture(server);
    const secretary = await loginAsSecretary();
    expect((await secretary.post(`${path}/pauses`, { ...APRIL, billing })).status).toBe(expectedStatus);
  });

  test.each([
    ['2027-04-15', 200],
    ['2027-05-15', 403],
  ])('who moves the end of a waived pause to %s gets %i', async (endDate, expectedStatus) => {
    const { createPause, loginAsSecretary } = await createPauseFixture(server);
    const { id } = await createPause(WAIVED_APRIL);
    const secretary = await loginAsSecretary();
    expect((await secretary.patch(`/pauses/${id}`, { endDate })).status).toBe(expectedStatus);
  });

  test('cannot remove a late fee by postponing', async () => {
    const { admin, path, loginAsSecretary, listInstallmentValues } = await createPauseFixture(server);
    const [installmentId] = await listInstallmentValues('id');
    await readBody(admin.patch(`/installments/${installmentId}`, { dueDate: '2027-03-05' }));
    const secretary = await loginAsSecretary();
    const response = await secretary.post(`${path}/pauses`, { ...POSTPONED_APRIL, startDate: '2027-03-01' });
    expect(response.status).toBe(403);
  });
});
