import { expect, test } from 'vitest';
import * as english from '../../src/i18n/en/index.js';
import * as spanish from '../../src/i18n/es/index.js';
import * as portuguese from '../../src/i18n/pt-BR/index.js';
import { getTranslator } from '../../src/i18n/translator.js';

/** The tree of `texts`, with each text replaced by its sorted placeholders. */
function listPlaceholders(texts) {
  if (typeof texts === 'string') return (texts.match(/{{.*?}}/g) ?? []).toSorted();
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, listPlaceholders(value)]));
}

test.each([
  ['pt-BR', portuguese],
  ['es', spanish],
])('%s has the keys and placeholders of English', (_language, texts) => {
  expect(listPlaceholders(texts)).toEqual(listPlaceholders(english));
});

test.each(["D'Ávila & <Filhos>", '$t(mediaNote)', '{{name}}', '$& $1'])(
  'the value %s is inserted unchanged',
  (name) => {
    expect(getTranslator('en', 'leads')('replyTask', { name })).toBe(`Reply to ${name}`);
  },
);

test('a merge tag is kept', () => {
  expect(getTranslator('es', 'reminders')('defaultTemplates.due')).toContain('Hola, {{payer.fullName}}.');
});
