import { describe, expect, test } from 'vitest';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createMonthlyFixture } from './monthlyFixture.js';

const server = await startTestServer();

describe('with auto-collect on', () => {
  test('enrolling invoices the first month', async () => {
    const { listInvoices } = await createMonthlyFixture(server, { enrolment: { discountPct: 10 } });
    expect(await listInvoices()).toMatchObject([
      { total: '270.00', items: [{ description: 'English B1 · March 2027' }] },
    ]);
  });

  test('prorate lowers only the first month', async () => {
    const { runJobOn, listMonthTotals } = await createMonthlyFixture(server, {
      enrolment: { prorate: true },
    });
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toEqual(['2027-03 210.00', '2027-04 300.00']);
  });

  test('concurrent runs invoice a month once', async () => {
    const { runJobOn, listMonthTotals } = await createMonthlyFixture(server);
    await Promise.all([runJobOn('2027-04-01'), runJobOn('2027-04-02')]);
    expect(await listMonthTotals()).toEqual(['2027-03 300.00', '2027-04 300.00']);
  });

  test('a cancelled month is not invoiced again', async () => {
    const { admin, runJobOn, listInvoices } = await createMonthlyFixture(server);
    await readBody(admin.post(`/invoices/${(await listInvoices())[0].id}/cancel`));
    await runJobOn('2027-03-11');
    expect(await listInvoices()).toHaveLength(1);
  });

  test('later months keep the agreed price', async () => {
    const { admin, classId, runJobOn, listMonthTotals } = await createMonthlyFixture(server);
    await readBody(admin.patch(`/classes/${classId}`, { tuitionAmount: '450' }));
    await runJobOn('2027-04-01');
    expect(await listMonthTotals()).toContain('2027-04 300.00');
  });

  test('billing ends with the class', async () => {
    const { runJobOn, listMonthTotals } = await createMonthlyFixture(server);
    await runJobOn('2027-08-01');
    expect((await listMonthTotals()).at(-1)).toBe('2027-06 300.00');
  });

  test("the contract's total covers every month", async () => {
    const { fillContract } = await createMonthlyFixture(server, { enrolment: { prorate: true } });
    expect(await fillContract()).toBe('R$1,110.00');
  });
});

describe('with auto-collect off', () => {
  const settings = { autoCollect: false };

  test('the job issues no invoice', async () => {
    const { runJobOn, listInvoices } = await createMonthlyFixture(server, { settings });
    await runJobOn('2027-04-01');
    expect(await listInvoices()).toEqual([]);
  });

  test('a new month raises one task', async () => {
    const { admin, runJobOn, listOpenTasks } = await createMonthlyFixture(server, { settings });
    await readBody(admin.post('/pending-charges/issue', {}));
    await runJobOn('2027-04-01');
    await runJobOn('2027-04-02');
    expect(await listOpenTasks()).toMatchObject([{ title: 'Confirm the invoices that are waiting' }]);
  });

  test('confirming twice issues the month once', async () => {
    const { admin, listMonthTotals } = await createMonthlyFixture(server, { settings });
    await readBody(admin.post('/pending-charges/issue', {}));
    await readBody(admin.post('/pending-charges/issue', {}));
    expect(await listMonthTotals()).toEqual(['2027-03 300.00']);
  });

  test('confirming completes the task', async () => {
    const { admin, listOpenTasks } = await createMonthlyFixture(server, { settings });
    await readBody(admin.post('/pending-charges/issue', {}));
    expect(await listOpenTasks()).toEqual([]);
  });

  test('confirming another total returns 409 amount_changed', async () => {
    const { admin } = await createMonthlyFixture(server, { settings });
    expect((await admin.post('/pending-charges/issue', { expectedAmount: '200' })).body.code).toBe(
      'amount_changed',
    );
  });

  test('a skipped month is never invoiced', async () => {
    const { admin, enrolmentId, listInvoices } = await createMonthlyFixture(server, { settings });
    await readBody(admin.post('/pending-charges/skip', { enrolmentId }));
    await readBody(admin.post('/pending-charges/issue', {}));
    expect(await listInvoices()).toEqual([]);
  });
});
