import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, sumAmounts } from '../../src/values/money.js';
import { createTestMaterials, postMaterialTransaction } from '../factories/inventory.js';
import { createTestFranchise, createTestOrder, getCreditBalance } from '../factories/orders.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 10 };
const TIMEOUT_MS = 120_000;

const indexArbitrary = fc.integer({ min: 0, max: 1 });

/** Batches run one after another, and the commands of a batch concurrently. */
function createBatchesArbitrary<TCommand>(commandArbitrary: fc.Arbitrary<TCommand>) {
  return fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: 6,
    maxLength: 10,
  });
}

async function sendBatches<TCommand>(
  batches: TCommand[][],
  sendCommand: (command: TCommand) => PromiseLike<{ status: number }>,
) {
  for (const batch of batches) {
    for (const { status } of await Promise.all(batch.map(sendCommand)))
      expect([200, 201, 409]).toContain(status);
  }
}

const creditCommandArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'remove',
    'transfer',
    'confirm',
    'override',
    'receive',
    'deliver',
    'creditShortfall',
    'cancel',
  ),
  unitIndex: indexArbitrary,
  orderIndex: indexArbitrary,
  amount: fc
    .tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 0, max: 99 }))
    .map((parts) => parts.join('.')),
});

test("each unit's creditBalance equals the sum of its transactions", { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(createBatchesArbitrary(creditCommandArbitrary), async (batches) => {
    const { franchisor, ...firstSchool } = await createTestFranchise(server);
    const schools = [firstSchool, await createTestSchool(server)];
    const orders = await Promise.all(
      schools.map(({ admin }) =>
        Promise.all([0, 1].map(() => createTestOrder({ franchisor, admin }, 'priced'))),
      ),
    );

    await sendBatches(batches, ({ type, unitIndex, orderIndex, amount }) => {
      const unitPath = `/units/${schools[unitIndex].unit.id}`;
      const orderPath = `/orders/${orders[unitIndex][orderIndex].id}`;
      const toUnitId = schools[1 - unitIndex].unit.id;
      const requests = {
        add: [`${unitPath}/credit-transactions`, { amount }],
        deliver: [
          `${orderPath}/receive`,
          { lines: [{ id: orders[unitIndex][orderIndex].lines[0].id, qty: 2 }] },
        ],
        creditShortfall: [`${orderPath}/shortfall/credit`, {}],
        remove: [`${unitPath}/credit-transactions`, { amount: `-${amount}` }],
        transfer: [`${unitPath}/credit-transfers`, { amount, toUnitId }],
        confirm: [`${orderPath}/confirm`, {}],
        override: [`${orderPath}/confirm`, { overrideReason: 'Generated' }],
        receive: [`${orderPath}/receive`, {}],
        cancel: [`${orderPath}/cancel`, {}],
      } as const;
      const [path, body] = requests[type];
      return franchisor.post(path, { ...body, note: 'Generated' });
    });

    for (const { unit, admin } of schools) {
      const { items } = await readBody(admin.get(`/units/${unit.id}/credit-transactions`));
      const expectedBalance = formatAmount(sumAmounts(items.map((item) => item.amount)), 'BRL');
      expect(await getCreditBalance(admin, unit.id)).toBe(expectedBalance);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

const materialCommandArbitrary = fc.record({
  type: fc.constantFrom('reserve', 'withdraw', 'withdraw', 'return', 'return', 'adjust'),
  adjustment: fc.constantFrom('release', 'release', 'release', 'write_off'),
  cancelInvoice: fc.boolean(),
  materialIndex: indexArbitrary,
  studentIndex: indexArbitrary,
});

const nextStatusByStatus = {
  new: { receive: 'available' },
  available: { reserve: 'reserved', write_off: 'written_off' },
  reserved: { withdraw: 'withdrawn', release: 'available', write_off: 'written_off' },
  withdrawn: { return: 'available', write_off: 'written_off' },
};

/** The status is undefined when `entries`, oldest first, hold a transition that the rules forbid. */
function replayHistory(entries) {
  const status = entries.reduce(
    (current, entry) => nextStatusByStatus[current]?.[entry.adjustment ?? entry.type],
    'new',
  );
  const isHeld = status === 'reserved' || status === 'withdrawn';
  return {
    status,
    holderStudentId: isHeld ? entries.findLast((entry) => entry.type === 'reserve').studentId : null,
  };
}

test("each material's status and holder match its history", { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(createBatchesArbitrary(materialCommandArbitrary), async (batches) => {
    const { admin, unit } = await createTestSchool(server);
    await updateTestSettings(server, unit.id, { autoCollect: true });
    const materials = await createTestMaterials(admin, { quantity: 2 });
    const students = [await createTestStudent(admin), await createTestStudent(admin)];

    await sendBatches(batches, ({ type, materialIndex, studentIndex, ...fields }) =>
      postMaterialTransaction(admin, materials[materialIndex].id, type, {
        ...fields,
        studentId: students[studentIndex].id,
      }),
    );

    for (const { id } of materials) {
      const { items } = await readBody(admin.get(`/materials/${id}/transactions?limit=200`));
      expect(await readBody(admin.get(`/materials/${id}`))).toMatchObject(replayHistory(items.reverse()));
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
