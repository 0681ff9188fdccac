import { RuleTester } from 'eslint';
import { describe, test } from 'vitest';
import { tableOwnershipRule } from '../../lint/tableOwnershipRule.js';

RuleTester.describe = describe;
RuleTester.it = test;

const filename = '/server/src/modules/finance/queries.js';

new RuleTester().run('tableOwnershipRule', tableOwnershipRule, {
  valid: [
    "database.insertInto('invoiceItems')",
    "database.updateTable('invoices as target')",
    "database.selectFrom('people')",
    'sql`select from people for no key update of people`',
    'sql`insert into payments values (1) on conflict (id) do update set amount = 1`',
  ].map((code) => ({ code, filename })),
  invalid: [
    ["database.deleteFrom('people')", 'foreignTable'],
    ['sql`with changed as (update people set notes = ${notes}) select 1`', 'foreignTable'],
    ["database.insertInto('unlistedRows')", 'missingOwner'],
    ['database.updateTable(table)', 'computedTable'],
    ['sql`delete from ${sql.table(table)}`', 'computedTable'],
  ].map(([code, messageId]) => ({ code, filename, errors: [{ messageId }] })),
});
