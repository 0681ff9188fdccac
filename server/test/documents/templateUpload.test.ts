import PizZip from 'pizzip';
import { describe, expect, test } from 'vitest';
import {
  createDocxFile,
  createHtmlFile,
  createPdfFile,
  createTestTemplate,
  uploadTestFile,
} from '../factories/documents.js';
import { createXlsxFile } from '../factories/imports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const MEGABYTE = 1024 * 1024;

const formats = [
  ['DOCX', (text: string) => createDocxFile([text])],
  ['HTML', async (text: string) => createHtmlFile(`<p>${text}</p>`)],
] as const;

async function createInflatingFile({ hasFalseSize }) {
  const archive = new PizZip((await createDocxFile(['{{today}}'])).content);
  const inflatedSize = 51 * MEGABYTE;
  archive.file('word/media/padding.bin', Buffer.alloc(inflatedSize));
  const content = archive.generate({ type: 'nodebuffer', compression: 'DEFLATE' });
  const sizeBytes = Buffer.from(new Uint32Array([inflatedSize]).buffer);
  if (hasFalseSize) content.writeUInt32LE(100, content.lastIndexOf(sizeBytes));
  return { name: 'contract.docx', content };
}

async function createTruncatedFile() {
  const { name, content } = await createDocxFile(['{{today}}']);
  return { name, content: content.subarray(0, 2000) };
}

describe.each(formats)('a %s template', (_format, createFile) => {
  test('lists each tag once, without its inner spaces', async () => {
    const { admin } = await createTestSchool(server);
    const template = await createTestTemplate(
      admin,
      await createFile('{{ student.docId }} {{today}} {{today}}'),
    );
    expect(template.tags).toEqual(['student.docId', 'today']);
  });

  test.each([
    ['student.fulName', 'student.fullName'],
    ['student_doc_id', 'student.docId'],
    ['birthDate', 'student.birthDate'],
    ['school_name', 'unit.name'],
    ['email_address', 'student.email'],
    ['student.cpf', 'student.docId'],
    ['nome do aluno', 'student.fullName'],
    ['amount', '#installments'],
    ['zip', null],
  ])('flags the unknown tag %s with the nearest tag %s', async (tag, nearestTag) => {
    const { admin } = await createTestSchool(server);
    const template = await createTestTemplate(admin, await createFile(`{{${tag}}}`));
    expect(template.unknownTags).toEqual([{ tag, nearestTag }]);
  });

  test('previews with sample data and leaves an inherited property name unfilled', async () => {
    const { admin } = await createTestSchool(server);
    const template = await createTestTemplate(
      admin,
      await createFile('{{student.fullName}} {{constructor.name}}'),
    );
    const { html } = await readBody(admin.get(`/templates/${template.id}/preview`));
    expect(html).toContain('Laura Silva {{constructor.name}}');
  });

  test.each([
    ['{{student.fullName and {{today}}', 'template_tag_unclosed', 'student.fullName'],
    ['Signed on {{today}', 'template_tag_unclosed', 'today'],
    ['{{#installments}} {{amount}}', 'template_tag_unclosed', 'installments'],
    ['Dear {first_name}', 'template_single_braces', '{first_name}'],
    ['{{today}} {student.docId}', 'template_single_braces', '{student.docId}'],
    ['{{^installments}}none{{/installments}}', 'template_tag_unsupported', '^installments'],
  ])('refuses "%s" with %s', async (text, expectedCode, expectedTag) => {
    const { admin } = await createTestSchool(server);
    const { body } = await uploadTestFile(admin, '/templates', await createFile(text));
    expect([body.code, body.details.tag]).toEqual([expectedCode, expect.stringContaining(expectedTag)]);
  });
});

test.each([
  ['a PDF', createPdfFile, 'template_is_pdf'],
  [
    'a .doc',
    () => ({ name: 'contract.doc', content: Buffer.from('d0cf11e0a1b11ae1', 'hex') }),
    'template_is_legacy_word',
  ],
  ['a workbook', () => createXlsxFile([['Name']]), 'template_type_unsupported'],
  ['an empty file', () => createHtmlFile(''), 'file_empty'],
  ['a truncated DOCX', createTruncatedFile, 'file_damaged'],
  ['Latin-1 HTML', () => ({ name: 'a.html', content: Buffer.from('Matrícula', 'latin1') }), 'file_not_utf8'],
  ['a raw XML tag', () => createDocxFile(['{{@student.fullName}}']), 'template_tag_unsupported'],
  ['an unescaped HTML tag', () => createHtmlFile('{{{student.fullName}}}'), 'template_tag_unsupported'],
  ['a partial', () => createHtmlFile('{{>footer}}'), 'template_tag_unsupported'],
  ['a file over 10 MB', () => createHtmlFile('a'.repeat(10 * MEGABYTE + 1)), 'payload_too_large'],
  [
    'a file that inflates past 50 MB',
    () => createInflatingFile({ hasFalseSize: false }),
    'file_inflates_too_large',
  ],
  [
    'a file that understates its inflated size',
    () => createInflatingFile({ hasFalseSize: true }),
    'file_damaged',
  ],
  ['a DOCX with megabytes of text', () => createDocxFile(['word '.repeat(MEGABYTE)]), 'template_too_long'],
])('refuses %s and stores nothing', async (_description, createFile, expectedCode) => {
  const { unit, admin } = await createTestSchool(server);
  const { body } = await uploadTestFile(admin, '/templates', await createFile());
  const files = await server.database
    .selectFrom('files')
    .select('key')
    .where('unitId', '=', unit.id)
    .execute();
  expect([body.code, files]).toEqual([expectedCode, []]);
});

test('a template without a name takes the accented name of its file', async () => {
  const { admin } = await createTestSchool(server);
  const template = await createTestTemplate(admin, {
    ...createHtmlFile('{{today}}'),
    name: 'Matrícula.html',
  });
  expect(template.name).toBe('Matrícula');
});

test.each([
  ['en', 'Enrolment contract'],
  ['pt-BR', 'Contrato de matrícula'],
  ['es', 'Contrato de matrícula'],
])('the %s starter template has only known tags', async (language, name) => {
  const { admin } = await createTestSchool(server);
  const template = await readBody(admin.post('/templates/starter', { language }));
  expect(template).toMatchObject({ name, tags: expect.arrayContaining(['installments']), unknownTags: [] });
});

test('every listed tag has an example', async () => {
  const { admin } = await createTestSchool(server);
  const { items } = await readBody(admin.get('/templates/tags'));
  expect(items.filter(({ example }) => !example || example.includes('{{'))).toEqual([]);
});

test.each([
  ['Contrato%20padr%C3%A3o.html', 'Contrato padrão.html'],
  ['100% online.html', '100% online.html'],
  ['..%2Fa%00.html', '.._a_.html'],
])('the uploaded name %s is stored as %s', async (name, expectedName) => {
  const { admin } = await createTestSchool(server);
  const template = await createTestTemplate(admin, { ...createHtmlFile('{{today}}'), name });
  expect(template.fileName).toBe(expectedName);
});
