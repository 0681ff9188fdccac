import { describe, expect, test } from 'vitest';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createTuitionFixture } from './tuitionFixture.js';

const server = await startTestServer();

async function createUninvoicedFixture() {
  const fixture = await createTuitionFixture(server, { settings: { autoCollect: false } });
  const { admin, enrolment, studentId, path } = fixture;
  return {
    ...fixture,
    waiveFourLessons: () =>
      readBody(
        admin.post(`${path}/pauses`, { startDate: '2027-04-01', endDate: '2027-04-14', billing: 'waive' }),
      ),
    invoiceTuition(unitPrice) {
      const items = [{ description: 'Tuition', quantity: 1, unitPrice }];
      return readBody(
        admin.post('/invoices', { studentId, enrolmentId: enrolment.id, kind: 'tuition', items }),
      );
    },
  };
}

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
});
