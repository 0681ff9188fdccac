import { expect, test } from 'vitest';
import { memoFormatters } from '../../dev/statementFiles.js';
import { createOfxFile, createTestStatement } from '../factories/bankStatements.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';
import { generateFamilies, insertFamilies } from './generatedMonth.js';

const PAYER_COUNT = 400;

const { Itaú: formatNineCharacters, ...otherFormatters } = memoFormatters;

const server = await startTestServer();
const { unit, admin } = await createTestSchool(server);
await updateTestSettings(server, unit.id, { lateFeePct: 2 });
// In the order in which a statement lists its lines.
const families = generateFamilies(PAYER_COUNT).sort((first, second) =>
  first.credit.date.localeCompare(second.credit.date),
);
await insertFamilies(server, unit.id, families);

async function listPreselections(account: string, formatMemo) {
  const transactions = families.map(({ credit }) => ({ ...credit, memo: formatMemo(credit) }));
  const { lines } = await createTestStatement(admin, createOfxFile(transactions, { account }));
  expect(lines).toHaveLength(PAYER_COUNT);
  return lines
    .map(({ memo, payerId }, index) => ({ memo, payerId, expectedPayerId: families[index].payer.id }))
    .filter(({ payerId }) => payerId !== null);
}

// docs/rules/bank-statements.md quotes the counts, which `--reporter verbose` prints.
test.for(Object.entries(otherFormatters))(
  'preselects at least 90% of a month at %s, and none wrongly',
  async ([bank, formatMemo], { annotate }) => {
    const preselections = await listPreselections(bank, formatMemo);
    await annotate(`${preselections.length} of ${PAYER_COUNT} preselected`);
    expect(preselections.filter(({ payerId, expectedPayerId }) => payerId !== expectedPayerId)).toEqual([]);
    expect(preselections.length).toBeGreaterThanOrEqual(0.9 * PAYER_COUNT);
  },
);

test('preselects at least 61% of a month by nine characters of each name, and none wrongly', async ({
  annotate,
}) => {
  const preselections = await listPreselections('Itaú', formatNineCharacters);
  await annotate(`${preselections.length} of ${PAYER_COUNT} preselected`);
  expect(preselections.filter(({ payerId, expectedPayerId }) => payerId !== expectedPayerId)).toEqual([]);
  expect(preselections.length).toBeGreaterThanOrEqual(0.61 * PAYER_COUNT);
});

test('preselects nothing at a bank whose memos name nobody', async () => {
  expect(await listPreselections('Caixa', () => 'CRED PIX')).toEqual([]);
});
