import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import { createTestClassroom, saveTestMarks } from '../factories/attendance.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestMaterials } from '../factories/inventory.js';
import { addTestCredit } from '../factories/orders.js';
import { createTestStudent } from '../factories/people.js';
import { createTestNetwork, createTestSchool } from '../factories/users.js';
import { installCommitBarrier, runInterleaved } from '../support/interleave.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedBackend } from '../support/waitForBlockedBackend.js';

const server = await startTestServer();
await installCommitBarrier(server);

const getStatuses = (responses) => responses.map(({ status }) => status);

test('saveAttendance and recordPayment do not wait for another shared write', async () => {
  const { admin, teacher, students, lessons } = await createTestClassroom(server, ['Ana Ribeiro']);
  const { installments } = await createTestInvoice(admin, students[0].id);
  const writes = runInTransaction({ ...(await admin.createContext()), unitLock: 'shared' }, async () => {
    await saveTestMarks(teacher, lessons[0].id, { [students[0].id]: 'present' });
    return recordTestPayment(admin, installments[0].id, '100.00');
  });
  await expect(writes).resolves.toMatchObject({ amount: '100.00' });
});

test("more blocked writes than the pool has connections do not delay another unit's write", async () => {
  const { admin } = await createTestSchool(server);
  const { admin: otherAdmin } = await createTestSchool(server);
  const { blockedWrites, otherResponse } = await runInTransaction(await admin.createContext(), async () => {
    const writes = Array.from({ length: 2 * server.pool.options.max }, () => createTestStudent(admin));
    await waitForBlockedBackend(server.database);
    // The server has received every write once it answers a later read.
    await admin.get('/people');
    return { blockedWrites: writes, otherResponse: await otherAdmin.post('/tasks', { title: 'Call Ana' }) };
  });
  await Promise.all(blockedWrites);
  expect(otherResponse.status).toBe(201);
});

test("a franchisor's currency change waits for the unit's first expense", async () => {
  const { franchisor, admin, unit } = await createTestNetwork(server);
  const responses = await runInterleaved(server, [
    () => admin.post('/expenses', { category: 'Rent', amount: '100.50' }),
    () => franchisor.patch(`/units/${unit.id}`, { currency: 'JPY' }),
  ]);
  expect(getStatuses(responses)).toEqual([201, 409]);
});

test('a currency change waits for a credit transfer from another unit', async () => {
  const { franchisor, unit: source } = await createTestNetwork(server);
  const { admin, unit } = await createTestSchool(server, { parentUnitId: source.parentUnitId });
  await addTestCredit(franchisor, source.id, '200.00');
  const transfer = { toUnitId: unit.id, amount: '100.50', note: 'Loan' };
  const responses = await runInterleaved(server, [
    () => franchisor.post(`/units/${source.id}/credit-transfers`, transfer),
    () => admin.patch(`/units/${unit.id}`, { currency: 'JPY' }),
  ]);
  expect(getStatuses(responses)).toEqual([201, 409]);
});

test('editing a title while its copies are issued does not deadlock', async () => {
  const { admin } = await createTestSchool(server);
  const student = await createTestStudent(admin);
  const ids = (await createTestMaterials(admin, { quantity: 20 })).map(({ id }) => id);
  // Two copies whose order by number is the opposite of their order by id.
  const index = ids.findIndex((id, idIndex) => id > ids[idIndex + 1]);
  const materialIds = ids.slice(index, index + 2);
  const responses = await runInterleaved(
    server,
    [
      () => admin.post(`/students/${student.id}/materials`, { materialIds }),
      () => admin.patch(`/material-titles/${ids[0]}`, { price: '160.00' }),
    ],
    sql`select from materials where id = ${materialIds[1]} for update`,
  );
  expect(getStatuses(responses)).toEqual([201, 200]);
});
