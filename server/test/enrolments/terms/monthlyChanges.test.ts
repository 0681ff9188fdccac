import { describe, expect, test } from 'vitest';
import { skipPendingCharges } from '../../../src/modules/finance/billing/pendingChargeService.js';
import { createTestClass } from '../../factories/classes.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createMonthlyFixture } from './monthlyFixture.js';

const server = await startTestServer();

/** Covers 4 of April's 8 lessons. */
const aprilFortnight = { startDate: '2027-04-01', endDate: '2027-04-14' };

async function createChangeFixture(options = {}) {
  const fixture = await createMonthlyFixture(server, options);
  const { admin, enrolmentId, listInvoices } = fixture;
  const path = `/enrolments/${enrolmentId}`;
  return {
    ...fixture,
    path,
    leaveClass: (input) => readBody(admin.post(`${path}/cancel`, input)),
    createPause: (input) => readBody(admin.post(`${path}/pauses`, { ...aprilFortnight, ...input })),
    async transferStudent(startDate, classOverrides = {}) {
      const { id: classId } = await createTestClass(admin, { name: 'English B2', ...classOverrides });
      return readBody(admin.post(`${path}/transfer`, { classId, startDate }));
    },
    getLastDueDate: async () => (await listInvoices()).at(-1).installments[0].dueDate,
  };
}

describe('a leaving in a month that is not invoiced yet', () => {
  test.each([
    { cancellationFeePct: 0, expectedTotal: '150.00' },
    { cancellationFeePct: 10, expectedTotal: '165.00' },
  ])(
    'charges $expectedTotal for half of it with a $cancellationFeePct% fee',
    async ({ cancellationFeePct, expectedTotal }) => {
      const { leaveClass, runJobOn, listMonthTotals } = await createChangeFixture({
        settings: { cancellationFeePct },
      });
      await leaveClass({ endDate: '2027-04-14' });
      await runJobOn('2027-06-01');
      expect(await listMonthTotals()).toEqual(['2027-03 300.00', `2027-04 ${expectedTotal}`]);
    },
  );

  test('with due_to_date skips it when it falls due after the last day', async () => {
    const { leaveClass, runJobOn, listMonthTotals } = await createChangeFixture();
    await leaveClass({ endDate: '2027-04-07', settlementMode: 'due_to_date' });
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toEqual(['2027-03 300.00']);
  });

  test('charges all of it when undone after the invoice', async () => {
    const { admin, path, leaveClass, runJobOn, listMonthTotals } = await createChangeFixture();
    await leaveClass({ endDate: '2027-04-14' });
    await runJobOn('2027-04-01');
    await readBody(admin.post(`${path}/undo-change`));
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 300.00']);
  });
});

test('leaving between the first day and the first lesson leaves no fee waiting', async () => {
  const { admin, leaveClass } = await createChangeFixture({
    settings: { autoCollect: false, enrolmentFee: '80', cancellationFeePct: 10 },
    enrolment: { startDate: '2027-03-11' },
  });
  await leaveClass({ endDate: '2027-03-12' });
  expect((await readBody(admin.get('/pending-charges'))).items).toEqual([]);
});

describe('a waived pause', () => {
  test('over a whole month issues no invoice in that month', async () => {
    const { createPause, runJobOn, listMonthTotals } = await createChangeFixture();
    await createPause({ endDate: '2027-04-30', billing: 'waive' });
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toEqual(['2027-03 300.00']);
  });

  test('over a whole month records it at zero with the next invoice', async () => {
    const { createPause, runJobOn, listMonthTotals } = await createChangeFixture();
    await createPause({ endDate: '2027-04-30', billing: 'waive' });
    await runJobOn('2027-05-01');
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 0.00', '2027-05 300.00']);
  });

  test('over a whole month charges it when undone after a later invoice', async () => {
    const { admin, createPause, runJobOn, listMonthTotals } = await createChangeFixture();
    const { id } = await createPause({ endDate: '2027-04-30', billing: 'waive' });
    await runJobOn('2027-05-01');
    await admin.delete(`/pauses/${id}`);
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 300.00', '2027-05 300.00']);
  });

  test('that is shortened after the invoice charges the other lessons again', async () => {
    const { admin, createPause, runJobOn, listMonthTotals } = await createChangeFixture();
    const { id } = await createPause({ billing: 'waive' });
    await runJobOn('2027-04-01');
    await readBody(admin.patch(`/pauses/${id}`, { endDate: '2027-04-07' }));
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 225.00']);
  });

  test('lowers the month after a transfer', async () => {
    const { createPause, transferStudent, runJobOn, listMonthTotals } = await createChangeFixture();
    await createPause({ billing: 'waive' });
    await transferStudent('2027-03-10');
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 150.00']);
  });
});

describe('skipping the charges of March to May', () => {
  async function skipWaivedApril(endDate) {
    const fixture = await createChangeFixture({ settings: { autoCollect: false } });
    const { admin, enrolmentId, createPause } = fixture;
    const { id } = await createPause({ endDate, billing: 'waive' });
    const context = { ...(await admin.createContext()), today: '2027-05-01' };
    await skipPendingCharges(context, { enrolmentId });
    return { ...fixture, undoPause: () => readBody(admin.delete(`/pauses/${id}`)) };
  }

  test('records a month that a pause lowered at zero', async () => {
    const { listMonthTotals } = await skipWaivedApril('2027-04-14');
    expect(await listMonthTotals()).toEqual(['2027-04 0.00']);
  });

  test.each([
    ['2027-04-30', '2027-04 300.00'],
    ['2027-04-14', '2027-04 150.00'],
  ])('still charges what a pause until %s waived when it is undone', async (endDate, expectedTotal) => {
    const { undoPause, listMonthTotals } = await skipWaivedApril(endDate);
    await undoPause();
    expect(await listMonthTotals()).toEqual([expectedTotal]);
  });
});

describe('a postponed pause', () => {
  test('moves the due date by its length', async () => {
    const { createPause, runJobOn, getLastDueDate } = await createChangeFixture();
    await createPause({ billing: 'postpone' });
    await runJobOn('2027-04-01');
    expect(await getLastDueDate()).toBe('2027-04-24');
  });

  test('that is shortened after the invoice moves the due date back', async () => {
    const { admin, createPause, runJobOn, getLastDueDate } = await createChangeFixture();
    const { id } = await createPause({ billing: 'postpone' });
    await runJobOn('2027-04-01');
    await readBody(admin.patch(`/pauses/${id}`, { endDate: '2027-04-07' }));
    expect(await getLastDueDate()).toBe('2027-04-17');
  });
});

describe('a transfer', () => {
  test.each(['2027-03-10', '2027-04-01', '2027-04-14'])(
    'on %s invoices each month once',
    async (startDate) => {
      const { transferStudent, runJobOn, listMonthTotals } = await createChangeFixture();
      await transferStudent(startDate);
      await runJobOn('2027-05-01');
      expect((await listMonthTotals()).sort()).toEqual([
        '2027-03 300.00',
        '2027-04 300.00',
        '2027-05 300.00',
      ]);
    },
  );

  test("after the old class's last month invoices the new class's first", async () => {
    const { transferStudent, runJobOn, listMonthTotals } = await createChangeFixture();
    await transferStudent('2027-08-02', { startDate: '2027-08-02', endDate: '2027-11-30' });
    await runJobOn('2027-08-02');
    expect(await listMonthTotals()).toContain('2027-08 300.00');
  });
});
