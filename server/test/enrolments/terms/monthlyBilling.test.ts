import { describe, expect, test } from 'vitest';
import { collectUnitCharges } from '../../../src/modules/finance/billing/pendingChargeService.js';
import { createTestClass } from '../../factories/classes.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createTermsFixture } from './termsFixture.js';

const server = await startTestServer();

/** The class has 10 lessons in March, 8 in April, and ends in June. The student joins on 10 March. */
async function createMonthlyFixture({ settings = {}, enrolment = {} } = {}) {
  const fixture = await createTermsFixture(
    server,
    { billingMode: 'monthly', tuitionAmount: '300' },
    settings,
  );
  const { admin, enrol, listInvoices } = fixture;
  return {
    ...fixture,
    enrolmentId: (await enrol(enrolment)).id,
    runJobOn: async (date: string) =>
      collectUnitCharges({ ...(await admin.createContext()), now: new Date(`${date}T15:00:00Z`) }),
    listMonthTotals: async () =>
      (await listInvoices()).map(({ billedMonth, total }) => `${billedMonth.slice(0, 7)} ${total}`),
    listOpenTasks: async () => (await readBody(admin.get('/tasks').query({ done: 'false' }))).items,
  };
}

describe('with auto-collect on', () => {
  test('enrolling invoices the first month', async () => {
    const { listInvoices } = await createMonthlyFixture({ enrolment: { discountPct: 10 } });
    expect(await listInvoices()).toMatchObject([
      { total: '270.00', items: [{ description: 'English B1 · March 2027' }] },
    ]);
  });

  test('prorate lowers only the first month', async () => {
    const { runJobOn, listMonthTotals } = await createMonthlyFixture({ enrolment: { prorate: true } });
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toEqual(['2027-03 210.00', '2027-04 300.00']);
  });

  test('concurrent runs invoice a month once', async () => {
    const { runJobOn, listMonthTotals } = await createMonthlyFixture();
    await Promise.all([runJobOn('2027-04-01'), runJobOn('2027-04-02')]);
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 300.00']);
  });

  test('a cancelled month is not invoiced again', async () => {
    const { admin, runJobOn, listInvoices } = await createMonthlyFixture();
    await readBody(admin.post(`/invoices/${(await listInvoices())[0].id}/cancel`));
    await runJobOn('2027-03-11');
    expect(await listInvoices()).toHaveLength(1);
  });

  test('later months keep the agreed price', async () => {
    const { admin, classId, runJobOn, listMonthTotals } = await createMonthlyFixture();
    await readBody(admin.patch(`/classes/${classId}`, { tuitionAmount: '450' }));
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toContain('2027-04 300.00');
  });

  test('billing ends with the class', async () => {
    const { runJobOn, listMonthTotals } = await createMonthlyFixture();
    await runJobOn('2027-08-01');
    expect((await listMonthTotals()).at(-1)).toBe('2027-06 300.00');
  });

  test('leaving dated ahead charges the last month up to that day', async () => {
    const { admin, enrolmentId, runJobOn, listMonthTotals } = await createMonthlyFixture();
    await readBody(admin.post(`/enrolments/${enrolmentId}/cancel`, { endDate: '2027-04-14' }));
    await runJobOn('2027-06-01');
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 150.00']);
  });

  test('a month in a waived pause is not invoiced', async () => {
    const { unit, enrolmentId, runJobOn, listMonthTotals } = await createMonthlyFixture();
    const pause = { startDate: '2027-04-01', endDate: '2027-04-30', billing: 'waive' };
    await server.database
      .insertInto('enrolmentPauses')
      .values({ ...pause, unitId: unit.id, enrolmentId, createdAt: server.adapters.clock.getTime() })
      .execute();
    await runJobOn('2027-05-01');
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-05 300.00']);
  });

  test('a postponed pause moves the due date by its length', async () => {
    const { unit, enrolmentId, runJobOn, listInvoices } = await createMonthlyFixture();
    const pause = { startDate: '2027-04-01', endDate: '2027-04-14', billing: 'postpone' };
    await server.database
      .insertInto('enrolmentPauses')
      .values({ ...pause, unitId: unit.id, enrolmentId, createdAt: server.adapters.clock.getTime() })
      .execute();
    await runJobOn('2027-04-01');
    expect((await listInvoices()).at(-1).installments).toMatchObject([{ dueDate: '2027-04-24' }]);
  });

  test.each(['2027-03-10', '2027-04-01', '2027-04-14'])(
    'a transfer on %s invoices each month once',
    async (startDate) => {
      const { admin, enrolmentId, runJobOn, listMonthTotals } = await createMonthlyFixture();
      const { id: classId } = await createTestClass(admin, { name: 'English B2' });
      await readBody(admin.post(`/enrolments/${enrolmentId}/transfer`, { classId, startDate }));
      await runJobOn('2027-05-01');
      expect((await listMonthTotals()).sort()).toEqual([
        '2027-03 300.00',
        '2027-04 300.00',
        '2027-05 300.00',
      ]);
    },
  );

  test("the contract's total covers every month", async () => {
    const { fillContract } = await createMonthlyFixture({ enrolment: { prorate: true } });
    expect(await fillContract()).toBe('R$1,110.00');
  });
});

describe('with auto-collect off', () => {
  const settings = { autoCollect: false };

  test('the job issues no invoice', async () => {
    const { runJobOn, listInvoices } = await createMonthlyFixture({ settings });
    await runJobOn('2027-04-01');
    expect(await listInvoices()).toEqual([]);
  });

  test('a new month raises one task', async () => {
    const { admin, runJobOn, listOpenTasks } = await createMonthlyFixture({ settings });
    await readBody(admin.post('/pending-charges/issue', {}));
    await runJobOn('2027-04-01');
    await runJobOn('2027-04-02');
    expect(await listOpenTasks()).toMatchObject([{ title: 'Confirm the invoices that are waiting' }]);
  });

  test('confirming twice issues the month once', async () => {
    const { admin, listMonthTotals } = await createMonthlyFixture({ settings });
    await readBody(admin.post('/pending-charges/issue', {}));
    await readBody(admin.post('/pending-charges/issue', {}));
    expect(await listMonthTotals()).toEqual(['2027-03 300.00']);
  });

  test('confirming completes the task', async () => {
    const { admin, listOpenTasks } = await createMonthlyFixture({ settings });
    await readBody(admin.post('/pending-charges/issue', {}));
    expect(await listOpenTasks()).toEqual([]);
  });

  test('confirming another total returns 409 amount_changed', async () => {
    const { admin } = await createMonthlyFixture({ settings });
    expect((await admin.post('/pending-charges/issue', { expectedAmount: '200' })).body.code).toBe(
      'amount_changed',
    );
  });

  test('a skipped month is never invoiced', async () => {
    const { admin, enrolmentId, listInvoices } = await createMonthlyFixture({ settings });
    await readBody(admin.post('/pending-charges/skip', { enrolmentId }));
    await readBody(admin.post('/pending-charges/issue', {}));
    expect(await listInvoices()).toEqual([]);
  });
});
