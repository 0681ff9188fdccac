import { describe, expect, test } from 'vitest';
import { memoFormatters } from '../../dev/statementFiles.js';
import { createOfxFile, createTestStatement, listTestLines } from '../factories/bankStatements.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { generateFamilies, insertFamilies } from './generatedMonth.js';

const PAYER_COUNT = 400;
const seeds = (process.env.STATEMENT_SEEDS ?? '1').split(',').map(Number);
// Nine characters and the amount fit one payer alone in about two thirds of the credits.
const minimumPctByBank = { Itaú: 45 };

const server = await startTestServer();

async function createSchool(seed: number) {
  server.adapters.clock.setTime('2027-03-31T15:00:00Z');
  const { unit, admin } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { lateFeePct: 2 });
  const families = generateFamilies(PAYER_COUNT, seed);
  await insertFamilies(server, unit.id, families);

  /** Each line of the result has the `expectedPayerId` of the family that sent it. */
  async function uploadMonth(account: string, formatMemo, creditField = 'credit') {
    const transactions = families
      .map((family) => ({
        ...family[creditField],
        memo: formatMemo(family[creditField]),
        payerId: family.payer.id,
      }))
      .sort((first, second) => first.date.localeCompare(second.date));
    const { id, lines } = await createTestStatement(admin, createOfxFile(transactions, { account }));
    expect(lines).toHaveLength(PAYER_COUNT);
    return {
      id,
      lines: lines.map((line, index) => ({ ...line, expectedPayerId: transactions[index].payerId })),
    };
  }
  return { admin, uploadMonth };
}

// docs/rules/bank-statements.md quotes the counts, which `--reporter verbose` prints.
async function assertPreselections({ lines }, bank: string, annotate) {
  const preselections = lines.filter(({ payerId }) => payerId !== null);
  await annotate(`${preselections.length} of ${PAYER_COUNT} preselected`);
  expect(preselections.filter(({ payerId, expectedPayerId }) => payerId !== expectedPayerId)).toEqual([]);
  expect((100 * preselections.length) / PAYER_COUNT).toBeGreaterThanOrEqual(minimumPctByBank[bank] ?? 90);
}

describe.for(seeds)('the month of seed %i', (seed) => {
  test.for(Object.entries(memoFormatters))(
    'is preselected at %s, with no credit wrong',
    async ([bank, formatMemo], { annotate }) => {
      const { uploadMonth } = await createSchool(seed);
      await assertPreselections(await uploadMonth(bank, formatMemo), bank, annotate);
    },
  );

  test('leaves remembered names that make no credit of the next month wrong at Itaú', async ({
    annotate,
  }) => {
    const { admin, uploadMonth } = await createSchool(seed);
    const { id, lines } = await uploadMonth('Itaú', memoFormatters.Itaú);
    await readBody(admin.post(`/bank-statements/${id}/commit`));
    const openLineIds = (await listTestLines(admin, id))
      .filter(({ status }) => status !== 'recorded')
      .map((line) => line.id);
    for (const line of lines.filter((line) => openLineIds.includes(line.id))) {
      await readBody(
        admin.post(`/bank-lines/${line.id}/match`, { parts: [{ payerId: line.expectedPayerId }] }),
      );
    }
    await assertPreselections(await uploadMonth('Itaú', memoFormatters.Itaú, 'nextCredit'), 'Itaú', annotate);
  }, 120_000);
});

test('nothing is preselected at a bank whose memos name nobody', async () => {
  const { uploadMonth } = await createSchool(1);
  const { lines } = await uploadMonth('Caixa', () => 'CRED PIX');
  expect(lines.filter(({ payerId }) => payerId !== null)).toEqual([]);
});
