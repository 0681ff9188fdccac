import { Document, Packer, Paragraph } from 'docx';
import jpeg from 'jpeg-js';
import PDFDocument from 'pdfkit';
import PizZip from 'pizzip';
import { buffer } from 'node:stream/consumers';
import { createTestClient, readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestClass, createTestEnrolment } from './classes.js';
import { createTestFamily } from './people.js';
import type { TestUser } from './users.js';

export interface TestFile {
  name: string;
  content: Buffer;
}

export function createHtmlFile(html: string): TestFile {
  return { name: 'contract.html', content: Buffer.from(html) };
}

/** A string in `children` becomes a paragraph. */
export async function createDocxFile(children, sectionOptions = {}, documentOptions = {}): Promise<TestFile> {
  const blocks = children.map((child) => (typeof child === 'string' ? new Paragraph(child) : child));
  const document = new Document({ ...documentOptions, sections: [{ ...sectionOptions, children: blocks }] });
  return { name: 'contract.docx', content: await Packer.toBuffer(document) };
}

export async function createPdfFile(text = 'Signed'): Promise<TestFile> {
  const document = new PDFDocument();
  document.text(text).end();
  return { name: 'signed.pdf', content: await buffer(document) };
}

export function uploadTestFile(user: TestUser, path: string, file: TestFile) {
  return user.post(path).attach('file', file.content, file.name);
}

export function createTestTemplate(admin: TestUser, file = createHtmlFile('<p>{{student.fullName}}</p>')) {
  return readBody(uploadTestFile(admin, '/templates', file));
}

export async function createDefaultTemplate(admin: TestUser, file?: TestFile) {
  const template = await createTestTemplate(admin, file);
  return readBody(admin.patch(`/templates/${template.id}`, { isDefault: true }));
}

export async function createTestDocument(admin: TestUser, studentId: string, file?: TestFile) {
  const template = await createTestTemplate(admin, file);
  return readBody(admin.post('/documents', { templateId: template.id, studentId }));
}

/** Requests a signed link, with no access token, from the test server instead of PUBLIC_URL. */
export function openLink(server: TestServer, url: string) {
  return createTestClient(server).get(url.replace(server.config.PUBLIC_URL, '')).responseType('blob');
}

export async function readLinkedFile(
  server: TestServer,
  user: TestUser,
  documentId: string,
  urlField = 'url',
) {
  const link = await readBody(user.get(`/documents/${documentId}/link`));
  return (await readBody(openLink(server, link[urlField]))) as Buffer;
}

/** The XML-escaped text of one part of a DOCX file. */
export function readDocxText(content: Buffer, part = 'document') {
  return new PizZip(content)
    .file(`word/${part}.xml`)
    ?.asText()
    .replace(/<[^>]+>/g, '')
    .trim();
}

export function createJpegFile(): TestFile {
  const size = 64;
  const data = Buffer.alloc(size * size * 4, 'a pattern of pixels');
  return { name: 'photo.jpg', content: jpeg.encode({ width: size, height: size, data }).data };
}

export function attachTestDocument(admin: TestUser, studentId: string, file = createJpegFile(), fields = {}) {
  return uploadTestFile(admin, `/people/${studentId}/documents`, file).field(fields);
}

/** A family with an enrolment and its awaiting contract, which names the mother. */
export async function createTestContract(server: TestServer) {
  const family = await createTestFamily(server);
  const { admin, student } = family;
  const { id: classId } = await createTestClass(admin, { tuitionAmount: '1350.00', installmentCount: 5 });
  const enrolment = await createTestEnrolment(admin, { classId, studentId: student.id });
  const template = await createTestTemplate(
    admin,
    createHtmlFile('<p>{{payer.fullName}}: {{enrolment.total}}</p>'),
  );
  const input = { templateId: template.id, studentId: student.id };
  const generateContract = () => readBody(admin.post('/documents', input));
  const contract = await generateContract();
  const path = `/documents/${contract.id}`;
  return {
    ...family,
    enrolment,
    input,
    contract,
    path,
    generateContract,
    acceptAs: (user: TestUser, id = contract.id) =>
      user.post(`/documents/${id}/accept`, { fullName: 'Paula Carvalho' }),
    getContract: () => readBody(admin.get(path)),
    listUnaccepted: async () => (await readBody(admin.get('/documents?unaccepted=true'))).items,
  };
}
