import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createHtmlFile,
  createJpegFile,
  createPdfFile,
  createTestDocument,
  openLink,
  readLinkedFile,
  uploadTestFile,
} from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createLinkedDocument() {
  const { admin } = await createTestSchool(server);
  const document = await createTestDocument(admin, (await createTestStudent(admin)).id);
  const link = await readBody(admin.get(`/documents/${document.id}/link`));
  const attachCopy = (file) => uploadTestFile(admin, `/documents/${document.id}/signed-copies`, file);
  return { admin, document, link, attachCopy };
}

describe.each(['url', 'viewUrl'])("a link's %s", (urlField) => {
  test.each([
    ['2027-03-10T15:04:59Z', 200],
    ['2027-03-10T15:05:00Z', 403],
  ])('issued at 15:00 and opened at %s returns %i', async (time, expectedStatus) => {
    const { link } = await createLinkedDocument();
    server.adapters.clock.setTime(time);
    expect((await openLink(server, link[urlField])).status).toBe(expectedStatus);
  });

  test('is refused when its expiry is altered', async () => {
    const { link } = await createLinkedDocument();
    const payload = link[urlField].split('.').at(-2);
    const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
    const alteredPayload = Buffer.from(JSON.stringify({ ...claims, exp: claims.exp + 60 })).toString(
      'base64url',
    );
    expect((await openLink(server, link[urlField].replace(payload, alteredPayload))).status).toBe(403);
  });

  test('is refused for another document', async () => {
    const { document, link } = await createLinkedDocument();
    const { document: otherDocument } = await createLinkedDocument();
    expect((await openLink(server, link[urlField].replace(document.id, otherDocument.id))).status).toBe(403);
  });

  test('is served sandboxed and uncached', async () => {
    const { link } = await createLinkedDocument();
    expect((await openLink(server, link[urlField])).headers).toMatchObject({
      'content-security-policy': expect.stringMatching(/^sandbox; default-src 'none'/),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });
});

test("a link's token is not an access token", async () => {
  const { link } = await createLinkedDocument();
  const client = createTestClient(server, () => ({ Authorization: `Bearer ${link.url.split('token=')[1]}` }));
  expect((await client.get('/documents')).status).toBe(401);
});

describe('a signed copy', () => {
  test('is listed inside its original', async () => {
    const { admin, document, attachCopy } = await createLinkedDocument();
    const copy = await readBody(attachCopy(await createPdfFile()));
    const { items } = await readBody(admin.get('/documents'));
    expect(items).toMatchObject([
      { id: document.id, signedCopies: [{ id: copy.id, contentType: 'application/pdf' }] },
    ]);
  });

  test('that is a photo of several storage chunks downloads unchanged', async () => {
    const { admin, attachCopy } = await createLinkedDocument();
    const content = Buffer.concat([createJpegFile().content, randomBytes(600_000)]);
    const copy = await readBody(attachCopy({ name: 'photo.jpg', content }));
    expect(content.equals(await readLinkedFile(server, admin, copy.id))).toBe(true);
  });

  test('that is a PDF is viewed as page images with their text', async () => {
    const { admin, attachCopy } = await createLinkedDocument();
    const copy = await readBody(attachCopy(await createPdfFile('Signed by Ana')));
    const page = String(await readLinkedFile(server, admin, copy.id, 'viewUrl'));
    expect(page).toMatch(/<img src="data:image\/jpeg;base64,[^"]+" alt="Signed by Ana">/);
  });

  test.each([
    [
      'HTML under a PDF name',
      { ...createHtmlFile('<p>Signed</p>'), name: 'signed.pdf' },
      'signed_copy_type_unsupported',
    ],
    ['a damaged PDF', { name: 'signed.pdf', content: Buffer.from('%PDF-1.7 truncated') }, 'file_damaged'],
  ])('cannot be %s', async (_description, file, expectedCode) => {
    const { attachCopy } = await createLinkedDocument();
    expect((await attachCopy(file)).body.code).toBe(expectedCode);
  });

  test('can be deleted', async () => {
    const { admin, document, attachCopy } = await createLinkedDocument();
    const copy = await readBody(attachCopy(await createPdfFile()));
    await readBody(admin.delete(`/documents/${copy.id}`));
    expect((await readBody(admin.get(`/documents/${document.id}`))).signedCopies).toEqual([]);
  });
});

test('a generated document cannot be deleted', async () => {
  const { admin, document } = await createLinkedDocument();
  expect((await admin.delete(`/documents/${document.id}`)).body.code).toBe('document_is_final');
});
