import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectClient } from '../../src/database/connection.js';
import { LIVE_CHANNEL, publishEvents } from '../../src/live/events.js';
import { publishOverdueEvents } from '../../src/modules/finance/delinquency/delinquencyService.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestUnit, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, TODAY, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

describe('getDelinquencyReport', () => {
  test('lists the student of an unpaid installment due yesterday (acceptance check 3)', async () => {
    const { student, getInstallment, getDelinquency } = await createInvoiceFixture(server, {
      firstDueDate: YESTERDAY,
    });
    expect((await getInstallment()).status).toBe('overdue');
    expect((await getDelinquency()).items).toMatchObject([
      { studentId: student.id, overdueAmount: '100.00', daysOverdue: 1 },
    ]);
  });

  test('omits an installment due today', async () => {
    const { getDelinquency } = await createInvoiceFixture(server, { firstDueDate: TODAY });
    expect(await getDelinquency()).toEqual({ items: [], nextCursor: null, totals: [] });
  });

  test('reports the unpaid principal apart from the late fee', async () => {
    const fixture = await createInvoiceFixture(server, { firstDueDate: YESTERDAY, lateFeePct: 2 });
    await recordTestPayment(fixture.admin, fixture.installmentId, '60');
    const expectedAmounts = { overdueAmount: '40.00', lateFee: '2.00', amountDue: '42.00' };
    expect(await fixture.getDelinquency()).toMatchObject({
      items: [expectedAmounts],
      totals: [expectedAmounts],
    });
  });

  test('pages students oldest debt first', async () => {
    const { admin, student, getDelinquency } = await createInvoiceFixture(server, {
      firstDueDate: YESTERDAY,
    });
    const olderDebtor = await createTestStudent(admin);
    await createTestInvoice(admin, olderDebtor.id, { firstDueDate: '2027-01-05' });
    const firstPage = await getDelinquency({ limit: 1 });
    const secondPage = await getDelinquency({ cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ studentId }) => studentId)).toEqual([
      olderDebtor.id,
      student.id,
    ]);
  });

  test('limits the due dates to from and to', async () => {
    const terms = { amount: '300', installmentCount: 3, firstDueDate: '2027-01-05' };
    const { invoice, getDelinquency } = await createInvoiceFixture(server, terms);
    const { items } = await getDelinquency({ from: '2027-02-01', to: '2027-02-28' });
    expect(items).toMatchObject([{ overdueAmount: '100.00', installmentIds: [invoice.installments[1].id] }]);
  });

  test('keeps an archived student', async () => {
    const { admin, student, getDelinquency } = await createInvoiceFixture(server, {
      firstDueDate: YESTERDAY,
    });
    await readBody(admin.delete(`/people/${student.id}`));
    expect((await getDelinquency()).items).toMatchObject([{ studentId: student.id }]);
  });

  test("prefers the guardian's phone as the contact", async () => {
    const { admin, student, getDelinquency } = await createInvoiceFixture(server, {
      firstDueDate: YESTERDAY,
    });
    const guardian = { fullName: 'Paula Carvalho', phone: '+5511977776666' };
    await readBody(admin.patch(`/people/${student.id}`, { phone: '+5511988887777', guardian }));
    expect((await getDelinquency()).items).toMatchObject([
      { guardianName: 'Paula Carvalho', contactPhone: guardian.phone },
    ]);
  });

  test("totals the network per currency, by each unit's own date", async () => {
    await createInvoiceFixture(server, {
      firstDueDate: TODAY,
      unitOverrides: { currency: 'JPY', timeZone: 'Asia/Tokyo' },
    });
    await createInvoiceFixture(server, {
      firstDueDate: TODAY,
      unitOverrides: { currency: 'USD', timeZone: 'America/Denver' },
    });
    await createInvoiceFixture(server, { firstDueDate: YESTERDAY, unitOverrides: { currency: 'EUR' } });
    const franchisor = await loginAsRole(server, (await createTestUnit(server)).id, 'franchisor');
    const { totals } = await readBody(franchisor.get('/reports/delinquency'));
    expect(totals.filter(({ currency }) => currency !== 'BRL')).toMatchObject([
      { currency: 'EUR', overdueAmount: '100.00', studentCount: 1 },
      { currency: 'JPY', overdueAmount: '100', studentCount: 1 },
    ]);
  });

  test("limits a franchisor's report to unitId", async () => {
    const { unit, student } = await createInvoiceFixture(server, { firstDueDate: YESTERDAY });
    await createInvoiceFixture(server, { firstDueDate: YESTERDAY });
    const franchisor = await loginAsRole(server, (await createTestUnit(server)).id, 'franchisor');
    const { items } = await readBody(franchisor.get('/reports/delinquency').query({ unitId: unit.id }));
    expect(items).toMatchObject([{ studentId: student.id }]);
  });
});

describe('publishOverdueEvents', () => {
  async function collectEventsAt(instant: string, unitId: string) {
    const client = await connectClient(server.config.DATABASE_URL);
    onTestFinished(() => client.end());
    const events = [];
    client.on('notification', ({ payload }) => events.push(JSON.parse(payload)));
    await client.query(`LISTEN ${LIVE_CHANNEL}`);
    server.adapters.clock.setTime(instant);
    await publishOverdueEvents(server.createContext());
    // Notifications arrive in order, so this sentinel follows every event of the job.
    await publishEvents(server.createContext(), [{ type: 'sessions_ended', userId: 'sentinel' }]);
    await vi.waitUntil(() => events.at(-1)?.userId === 'sentinel');
    return events.filter((event) => event.unitId === unitId);
  }

  test("publishes the installments that were due on the day that ended at the unit's midnight", async () => {
    const terms = { installmentCount: 3, firstDueDate: '2027-02-10' };
    const { unit, student, invoice } = await createInvoiceFixture(server, terms);
    expect(await collectEventsAt('2027-03-11T03:00:01Z', unit.id)).toEqual([
      {
        type: 'installment',
        unitId: unit.id,
        studentId: student.id,
        invoiceId: invoice.id,
        installmentId: invoice.installments[1].id,
      },
    ]);
  });

  test.each(['2027-03-11T00:00:01Z', '2027-03-11T03:15:01Z'])('publishes nothing at %s', async (instant) => {
    const { unit } = await createInvoiceFixture(server, { firstDueDate: TODAY });
    expect(await collectEventsAt(instant, unit.id)).toEqual([]);
  });
});
