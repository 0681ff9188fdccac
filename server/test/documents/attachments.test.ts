import { buffer } from 'node:stream/consumers';
import { Paragraph } from 'docx';
import PDFDocument from 'pdfkit';
import PizZip from 'pizzip';
import { describe, expect, test } from 'vitest';
import { readAttachment } from '../../src/modules/files/index.js';
import {
  attachTestDocument,
  createDocxFile,
  createHtmlFile,
  createJpegFile,
  readLinkedFile,
  uploadTestFile,
} from '../factories/documents.js';
import { createTestFamily, testPhoto } from '../factories/people.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function truncateFile({ name, content }) {
  return { name, content: content.subarray(0, content.length - 20) };
}

function createZipFile(entryName: string) {
  const content = new PizZip().file(entryName, '<broken').generate({ type: 'nodebuffer' });
  return { name: 'Report.docx', content };
}

async function createAttachment(file = createJpegFile(), fields = {}) {
  const family = await createTestFamily(server);
  const attachment = await readBody(attachTestDocument(family.admin, family.student.id, file, fields));
  return { ...family, attachment, path: `/documents/${attachment.id}` };
}

describe('an attachment', () => {
  test("takes its name from the file, and its type from the file's content", async () => {
    const { attachment } = await createAttachment({ ...testPhoto, name: 'ID card.pdf' });
    expect(attachment).toMatchObject({ name: 'ID card', fileName: 'ID card.png', contentType: 'image/png' });
  });

  test('can be a Word file, which the viewer shows', async () => {
    const { admin, attachment } = await createAttachment(
      await createDocxFile([new Paragraph('Dear {school}')]),
    );
    const page = await readLinkedFile(server, admin, attachment.id, 'viewUrl');
    expect(page.toString()).toContain('<p>Dear {school}</p>');
  });

  test('is for staff only by default', async () => {
    const { mother, path } = await createAttachment();
    expect((await mother.get(`${path}/link`)).status).toBe(404);
  });

  test('that is shared is listed for a guardian who does not pay', async () => {
    const { father } = await createAttachment(createJpegFile(), { name: 'Report', isShared: 'true' });
    expect((await readBody(father.get('/documents'))).items).toMatchObject([{ name: 'Report' }]);
  });

  test('can be shared later', async () => {
    const { admin, mother, path } = await createAttachment();
    await readBody(admin.patch(path, { isShared: true }));
    expect((await mother.get(path)).status).toBe(200);
  });

  test('can be deleted', async () => {
    const { admin, path } = await createAttachment();
    await readBody(admin.delete(path));
    expect((await admin.get(path)).status).toBe(404);
  });

  test.each([
    ['a truncated JPEG', truncateFile(createJpegFile()), 'file_damaged'],
    ['a truncated PNG', truncateFile(testPhoto), 'file_damaged'],
    ['a damaged Word file', createZipFile('word/document.xml'), 'file_damaged'],
    ['a spreadsheet', createZipFile('xl/workbook.xml'), 'attachment_type_unsupported'],
    ['HTML', createHtmlFile('<p>ID</p>'), 'attachment_type_unsupported'],
    ['audio', { name: 'note.ogg', content: Buffer.from('OggS') }, 'attachment_type_unsupported'],
  ])('cannot be %s', async (_description, file, expectedCode) => {
    const { admin, student } = await createTestFamily(server);
    expect((await attachTestDocument(admin, student.id, file)).body.code).toBe(expectedCode);
  });
});

test("a person's photo cannot be a truncated JPEG", async () => {
  const { admin, student } = await createTestFamily(server);
  const response = await uploadTestFile(admin, `/people/${student.id}/photo`, truncateFile(createJpegFile()));
  expect(response.body.code).toBe('file_damaged');
});

test.each([
  ['OggS', 'audio/ogg'],
  ['ID3', 'audio/mpeg'],
  ['\0\0\0 ftypM4A ', 'audio/mp4'],
])('readAttachment reads a file that starts with %j as %s', async (prefix, expectedType) => {
  const { admin } = await createTestFamily(server);
  const file = { name: 'note', content: Buffer.from(prefix) };
  expect((await readAttachment(await admin.createContext(), file, ['audio'])).contentType).toBe(expectedType);
});

test.each([
  [1, ['Page 1']],
  [20, ['Page 20', 'Page 21', 'Page 22']],
  [24, ['Page 24', 'Page 25']],
])('a PDF of 25 pages read from page %i renders only %j', async (from, expectedTexts) => {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let number = 1; number <= 25; number += 1) pdf.addPage().text(`Page ${number}`);
  pdf.end();
  const { admin, path } = await createAttachment({ name: 'scan.pdf', content: await buffer(pdf) });
  expect(await readBody(admin.get(`${path}/pages?from=${from}`))).toMatchObject({
    pageCount: 25,
    pages: expectedTexts.map((text) => ({ text })),
  });
});
