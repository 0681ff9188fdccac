import { expect, test } from 'vitest';
import { getTranslator } from '../../src/i18n/translator.js';
import { languageSchema } from '../../src/values/language.js';
import { renderMessageTemplate, validateMessageTemplate } from '../../src/values/messageTemplate.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function getDefaultTemplates(language) {
  return getTranslator(language, 'reminders')('defaultTemplates', { returnObjects: true });
}

test.each(languageSchema.options.map(getDefaultTemplates).flatMap(Object.values))(
  'the default "%s" is valid',
  (template) => {
    expect(() => validateMessageTemplate(template, 'template')).not.toThrow();
  },
);

// Meta holds the wording that a school registered, and fills it with these values by position.
test.each(languageSchema.options)('the %s defaults keep the tag order of the released ones', (language) => {
  const listTags = (template: string) => Array.from(template.matchAll(/{{(.+?)}}/g), ([, tag]) => tag);
  const { due, overdue } = getDefaultTemplates(language);
  expect([listTags(due), listTags(overdue)]).toEqual([
    ['payer.fullName', 'unit.name', 'amount', 'student.fullName', 'dueDate'],
    ['payer.fullName', 'unit.name', 'student.fullName', 'amount', 'dueDate'],
  ]);
});

test('a parameter has no newline, tab or run of spaces', () => {
  const values = { 'payer.fullName': 'Ana\n\tde   Souza' };
  expect(renderMessageTemplate('Hi {{payer.fullName}}!', values).parameters).toEqual(['Ana de Souza']);
});

test.each([
  ['Hi {{payer.age}}!', 'unknown_tag'],
  ['Hi {amount}!', 'unknown_tag'],
  ['{{amount}} is due.', 'tag_at_edge'],
  ['Please pay {{amount}}', 'tag_at_edge'],
  ['Hi {{payer.fullName}}: {{amount}}, {{dueDate}}. Thanks', 'too_many_tags'],
  [`${'a'.repeat(1000)} {{amount}}.`, 'too_long'],
])('updateSettings refuses invalid template %#', async (messageTemplate, reason) => {
  const { admin } = await createTestSchool(server);
  const response = await admin.patch('/settings', { messageTemplate });
  expect(response.body.details.fields).toEqual([{ field: 'messageTemplate', reason }]);
});

test('a saved template replaces the default', async () => {
  const { admin } = await createTestSchool(server);
  const template = 'Hi, {{amount}} is open.';
  await readBody(
    admin.patch('/settings', { overdueMessageTemplate: template, overdueMessageTemplateName: 'open' }),
  );
  expect((await readBody(admin.get('/reminder-templates'))).overdue).toMatchObject({
    name: 'open',
    template,
  });
});

test('the preview has the sample text and the numbered text to register', async () => {
  const { admin } = await createTestSchool(server);
  const template = 'Hi {{ payer.fullName }}, your {{amount}} payment is due.';
  expect(await readBody(admin.post('/reminder-templates/preview', { template }))).toEqual({
    text: 'Hi Maria Silva, your R$300.00 payment is due.',
    registrationText: 'Hi {{1}}, your {{2}} payment is due.',
  });
});
