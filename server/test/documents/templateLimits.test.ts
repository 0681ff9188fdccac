import { describe, expect, test } from 'vitest';
import { fillTemplate } from '../../src/modules/documents/templates/templateFile.js';
import { createTestEnrolment } from '../factories/classes.js';
import {
  createDefaultTemplate,
  createDocxFile,
  createHtmlFile,
  readDocxText,
  uploadTestFile,
} from '../factories/documents.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const unclosedElements = '<b>'.repeat(150_000);

test.each([
  ['unclosed elements', unclosedElements],
  ['unclosed elements that are not allowed', '<x>'.repeat(150_000)],
  ['nested sections', '{{#a}}'.repeat(20_000) + '{{/a}}'.repeat(20_000)],
])('an upload with %s returns 400 template_too_complex', async (_description, html) => {
  const { admin } = await createTestSchool(server);
  const { status, body } = await uploadTestFile(admin, '/templates', createHtmlFile(html));
  expect([status, body.code]).toEqual([400, 'template_too_complex']);
});

test('void elements and omitted end tags do not count as nesting', async () => {
  const { admin } = await createTestSchool(server);
  const file = createHtmlFile('<p>Clause<br>'.repeat(1_000));
  expect((await uploadTestFile(admin, '/templates', file)).status).toBe(201);
});

describe('a stored template that exceeds the limits', () => {
  async function createStoredTemplate() {
    const { unit, admin } = await createTestSchool(server);
    const template = await createDefaultTemplate(admin);
    const content = Buffer.from(unclosedElements);
    await server.database.updateTable('files').set({ content }).where('unitId', '=', unit.id).execute();
    return { admin, template };
  }

  test('returns template_too_complex as its preview', async () => {
    const { admin, template } = await createStoredTemplate();
    expect((await admin.get(`/templates/${template.id}/preview`)).body.code).toBe('template_too_complex');
  });

  test('raises a task after an enrolment', async () => {
    const { admin } = await createStoredTemplate();
    const { studentId } = await createTestEnrolment(admin);
    await server.runJobs();
    expect((await readBody(admin.get('/tasks'))).items).toMatchObject([
      { studentId, note: expect.stringContaining('too complex') },
    ]);
  });
});

describe('fillTemplate', async () => {
  const longSection = `{{#installments}}${'word '.repeat(20_000)}{{/installments}}`;

  test.each([
    ['html', createHtmlFile(longSection)],
    ['docx', await createDocxFile([longSection])],
  ])('refuses a section that repeats past the output limit in %s', (format, { content }) => {
    const data = { values: {}, installments: Array(60).fill({}) };
    expect(() => fillTemplate(format, content, data)).toThrow(
      expect.objectContaining({ code: 'template_too_complex' }),
    );
  });

  test('drops the characters that XML forbids from a DOCX, and keeps the others', async () => {
    const { content } = await createDocxFile(['{{student.fullName}}']);
    const data = { values: { 'student.fullName': 'Z\uFFFFo\uFFFE\u0001\uD800ë 𠮷' }, installments: [] };
    expect(readDocxText(fillTemplate('docx', content, data))).toBe('Zoë 𠮷');
  });
});
