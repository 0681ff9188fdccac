import { randomUUID } from 'node:crypto';

const wrongTypes = [null, true, [{}]];
const badTexts = ['', 'a\0b', '\ud800', `'";%_\\{{$&<`, '__proto__', 'x'.repeat(5_000)];
const badNumbers = [-1, 0, 0.001, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
// Amounts, months and times of day.
const badPatternTexts = ['0', '0.000001', '999999999999.99', '1e309', '0000-01', '9999-12', '23:59'];

const badTextsByFormat = {
  uuid: [randomUUID(), 'a\0b'],
  date: ['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00+23:59', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
};

/** Well-formed cursors whose sort keys PostgreSQL cannot compare. */
export const badCursors = ['a\0b', '\ud800', '0000-01-01', '0000-01-01T00:00:00Z', '9'.repeat(30), 1e308]
  .flatMap((key) => [[key], [key, randomUUID()], [key, key, randomUUID()]])
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Three bytes a character and incompressible, which can exceed the size limit of an index entry. */
function createWideText(length: number) {
  return Array.from({ length }, (_item, index) =>
    String.fromCharCode(0x4e00 + ((index * 7_919) % 20_000)),
  ).join('');
}

function listBadStrings({ format, pattern, maxLength = 1_000 }) {
  if (format in badTextsByFormat) return badTextsByFormat[format];
  return [...badTexts, ...(pattern ? badPatternTexts : [createWideText(maxLength)])];
}

function listValuesOfType(schema, validValue) {
  if (schema.enum) return schema.enum;
  switch (schema.type) {
    case 'string':
      return listBadStrings(schema);
    case 'integer':
    case 'number':
      return [...badNumbers, schema.minimum, schema.maximum];
    case 'array':
      return [0, 2, schema.maxItems ?? 2_000].map((length) => Array(length).fill(validValue[0]));
    default:
      return [];
  }
}

/** Values that violate `schema`, and the extremes that it still accepts. */
export function listBadValues(schema, validValue) {
  return [...new Set([undefined, ...wrongTypes, ...listValuesOfType(schema, validValue)])];
}

export function listBadFiles({ name, content }) {
  return [
    { name, content: Buffer.alloc(0) },
    { name, content: content.subarray(0, content.length / 2) },
    { name, content: Buffer.concat([content, Buffer.from('\0')]) },
    { name, content: Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(200, 0xff)]) },
    { name, content: Buffer.from('<div>'.repeat(20_000)) },
    // Cutting this cell at any even length splits a surrogate pair.
    { name, content: Buffer.from(`Name\na${'😀'.repeat(2_000)}`) },
    { name: `${'é'.repeat(3_000)}${name}`, content },
    { name: `a\0${name}`, content },
  ];
}
