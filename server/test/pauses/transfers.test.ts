import { describe, expect, test } from 'vitest';
import { courseInput, createTuitionFixture } from '../enrolmentChanges/tuitionFixture.js';
import { createTestClass } from '../factories/classes.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** The pause covers 4 lessons of 55, two of them from 8 April on. */
async function createTransferredPause(billing, transferDate = '2027-03-10') {
  const fixture = await createTuitionFixture(server);
  const { admin, path } = fixture;
  await readBody(admin.post(`${path}/pauses`, { startDate: '2027-04-01', endDate: '2027-04-14', billing }));
  const { id: classId } = await createTestClass(admin, courseInput);
  const { id, pauses } = await readBody(admin.post(`${path}/transfer`, { classId, startDate: transferDate }));
  return {
    ...fixture,
    pausePath: `/pauses/${pauses[0].id}`,
    getBilling: async () => (await readBody(admin.get(`/enrolments/${id}`))).pauses[0].billing,
  };
}

describe('after a transfer', () => {
  test.each(['keep', 'postpone', 'waive'])('the pause shows its billing %s', async (billing) => {
    const { getBilling } = await createTransferredPause(billing, '2027-04-08');
    expect(await getBilling()).toBe(billing);
  });

  test('changing a waived pause to keep charges its lessons again', async () => {
    const { admin, pausePath, getInvoice } = await createTransferredPause('waive');
    await readBody(admin.patch(pausePath, { billing: 'keep' }));
    expect((await getInvoice()).total).toBe('1980.00');
  });

  test('lengthening a waived pause waives the added lessons', async () => {
    const { admin, pausePath, getInvoice } = await createTransferredPause('waive');
    await readBody(admin.patch(pausePath, { endDate: '2027-04-21' }));
    expect((await getInvoice()).total).toBe('1650.00');
  });

  test.each([
    ['2027-04-07', 200],
    ['2027-04-21', 403],
  ])('a secretary who moves the end of a waived pause to %s gets %i', async (endDate, expectedStatus) => {
    const { loginAs, pausePath } = await createTransferredPause('waive');
    const secretary = await loginAs('secretary');
    expect((await secretary.patch(pausePath, { endDate, billing: 'waive' })).status).toBe(expectedStatus);
  });

  test('shortening a waived pause charges the other lessons again', async () => {
    const { admin, pausePath, getInvoice } = await createTransferredPause('waive');
    await readBody(admin.patch(pausePath, { endDate: '2027-04-07' }));
    expect((await getInvoice()).total).toBe('1870.00');
  });

  test.each([
    { transferDate: '2027-03-10', expectedTotal: '1980.00' },
    { transferDate: '2027-04-08', expectedTotal: '1870.00' },
  ])(
    'undoing a waived pause charges its lessons from $transferDate on',
    async ({ transferDate, expectedTotal }) => {
      const { admin, pausePath, getInvoice } = await createTransferredPause('waive', transferDate);
      await admin.delete(pausePath);
      expect((await getInvoice()).total).toBe(expectedTotal);
    },
  );

  test('waiving the pause again lowers the tuition once', async () => {
    const { admin, pausePath, getInvoice } = await createTransferredPause('waive');
    await readBody(admin.patch(pausePath, { billing: 'waive' }));
    expect((await getInvoice()).total).toBe('1760.00');
  });

  test('shortening a postponed pause moves the installments back', async () => {
    const { admin, pausePath, getInvoice } = await createTransferredPause('postpone');
    await readBody(admin.patch(pausePath, { endDate: '2027-04-07' }));
    expect((await getInvoice()).installments[1].dueDate).toBe('2027-04-17');
  });
});

describe('while a transfer is scheduled', () => {
  async function createScheduledTransfer() {
    const fixture = await createTuitionFixture(server);
    const { admin, path } = fixture;
    const { id: classId } = await createTestClass(admin, courseInput);
    const { id } = await readBody(admin.post(`${path}/transfer`, { classId, startDate: '2027-04-08' }));
    return { ...fixture, targetPath: `/enrolments/${id}` };
  }
  const pause = { startDate: '2027-04-01', endDate: '2027-04-14', billing: 'waive' };

  test('a new pause continues in the new class', async () => {
    const { admin, path, targetPath } = await createScheduledTransfer();
    await readBody(admin.post(`${path}/pauses`, pause));
    expect((await readBody(admin.get(targetPath))).pauses).toMatchObject([
      { startDate: '2027-04-08', endDate: '2027-04-14' },
    ]);
  });

  test('undoing a pause removes it from the new class', async () => {
    const { admin, path, targetPath } = await createScheduledTransfer();
    const { id } = await readBody(admin.post(`${path}/pauses`, pause));
    await admin.delete(`/pauses/${id}`);
    expect((await readBody(admin.get(targetPath))).pauses).toEqual([]);
  });

  test("undoing the transfer reverses the new class's waived pause", async () => {
    const { admin, path, targetPath, getInvoice } = await createScheduledTransfer();
    await readBody(admin.post(`${targetPath}/pauses`, { ...pause, startDate: '2027-04-08' }));
    await readBody(admin.post(`${path}/undo-change`));
    expect((await getInvoice()).total).toBe('1980.00');
  });
});
