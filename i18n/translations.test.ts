import { readFileSync } from 'node:fs';
import * as english from './resources/en';
import * as spanish from './resources/es';
import * as portuguese from './resources/pt-BR';

const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Each key with the names of its placeholders. A plural form may leave out `count`. */
function listSignatures(resources) {
  return flattenTexts(resources)
    .map(([key, text]) => {
      const placeholders = new Set([...text.matchAll(/{{(?!count)(\w+)/g)].map((match) => match[1]));
      return [key, ...[...placeholders].sort()].join(' ');
    })
    .sort();
}

function findUntranslated(schemaName, texts) {
  return openApi.components.schemas[schemaName].enum.filter(
    (key) => !(key in texts || `${key}_other` in texts),
  );
}

test.each([
  ['pt-BR', portuguese],
  ['es', spanish],
])('%s has the keys and placeholders of English', (_language, resources) => {
  expect(listSignatures(resources)).toEqual(listSignatures(english));
});

test('every error code has a message', () => {
  expect(findUntranslated('ErrorCode', english.errors)).toEqual([]);
});

test('every activity type has a sentence', () => {
  expect(findUntranslated('ActivityType', english.activity)).toEqual([]);
});
