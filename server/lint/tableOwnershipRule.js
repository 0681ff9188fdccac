import { tablesByOwner, unrestrictedWriters } from './tableOwners.js';

const WRITE_CALL = 'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom|mergeInto)$/]';
const PLACEHOLDER = '?';
const WRITE_STATEMENT =
  /\b(?:insert\s+into|merge\s+into|delete\s+from|truncate(?:\s+table)?|(?<!\b(?:for|key|do)\s+)update)\s+([\w?]+)/gi;

const ownerByTable = new Map();
for (const [owner, tables] of Object.entries(tablesByOwner)) {
  for (const table of tables) {
    if (ownerByTable.has(table)) throw new Error(`table ${table} has two owners in tablesByOwner`);
    ownerByTable.set(table, owner);
  }
}

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Reports a Kysely call or an `sql` template that writes a table from outside its owner. */
export const tableOwnershipRule = {
  meta: {
    messages: {
      computedTable: 'Name the written table with a literal, so that its owner can be checked.',
      missingOwner: 'Table {{table}} has no owner. Add it to lint/tableOwners.js.',
      foreignTable: 'Table {{table}} belongs to src/{{owner}}. Call a function of its public API.',
    },
  },
  create(context) {
    const isInside = (owner) => `${context.filename.replaceAll('\\', '/')}/`.includes(`/src/${owner}/`);
    if (unrestrictedWriters.some(isInside)) return {};

    function checkWrite(node, table) {
      const owner = ownerByTable.get(table);
      if (table === PLACEHOLDER) context.report({ node, messageId: 'computedTable' });
      else if (!owner) context.report({ node, messageId: 'missingOwner', data: { table } });
      else if (!isInside(owner)) context.report({ node, messageId: 'foreignTable', data: { table, owner } });
    }

    return {
      [WRITE_CALL](node) {
        const [table] = (node.arguments[0].value ?? PLACEHOLDER).split(' as ');
        checkWrite(node.arguments[0], toSnakeCase(table));
      },
      'TaggedTemplateExpression[tag.name="sql"]'(node) {
        const text = node.quasi.quasis.map((part) => part.value.raw).join(PLACEHOLDER);
        for (const [, table] of text.replace(/--.*/g, '').matchAll(WRITE_STATEMENT)) checkWrite(node, table);
      },
    };
  },
};
