import { expect, test } from 'vitest';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function createNamedInvoice(admin, { id, fullName }) {
  const items = [{ description: `Private lessons: ${fullName}`, quantity: 1, unitPrice: '100.00' }];
  return createTestInvoice(admin, id, { items });
}

/** An archived Maria Silva, and another student whose name, address and notes contain that name. */
async function createSimilarStudents() {
  const { admin } = await createTestSchool(server);
  const student = await createTestStudent(admin, { fullName: 'Maria Silva' });
  const otherStudent = await createTestStudent(admin, {
    fullName: 'Maria Silva Santos',
    address: 'Rua Maria Silva, 12',
    notes: 'Cousin of MARIA SILVA',
  });
  const invoice = await createNamedInvoice(admin, student);
  const otherInvoice = await createNamedInvoice(admin, otherStudent);
  await readBody(admin.delete(`/people/${student.id}`));
  const preview = await readBody(admin.get(`/people/${student.id}/anonymization-preview`));
  return {
    ...preview,
    admin,
    invoice,
    otherInvoice,
    otherStudent,
    noteMention: preview.mentions.find(({ segments }) => segments[0].text === 'Cousin of '),
    anonymizeStudent: (body?) => admin.post(`/people/${student.id}/anonymize`, body),
  };
}

test("another student's profile, invoice and activities do not change", async () => {
  const { admin, otherStudent, otherInvoice, anonymizeStudent } = await createSimilarStudents();
  const paths = [
    `/people/${otherStudent.id}`,
    `/invoices/${otherInvoice.id}`,
    `/activities?entityId=${otherStudent.id}`,
  ];
  const readRecords = () => Promise.all(paths.map((path) => readBody(admin.get(path))));
  const expectedRecords = await readRecords();
  await readBody(anonymizeStudent());
  expect(await readRecords()).toEqual(expectedRecords);
});

test("another student's stored response is still replayed", async () => {
  const { admin, otherStudent, anonymizeStudent } = await createSimilarStudents();
  const sendEdit = () =>
    readBody(admin.patch(`/people/${otherStudent.id}`, { docId: '42' }).set('Idempotency-Key', 'edit'));
  const expectedBody = await sendEdit();
  await readBody(anonymizeStudent());
  expect(await sendEdit()).toEqual(expectedBody);
});

test("the name is replaced in the person's own invoice", async () => {
  const { admin, invoice, pseudonym, anonymizeStudent } = await createSimilarStudents();
  await readBody(anonymizeStudent());
  const { items } = await readBody(admin.get(`/invoices/${invoice.id}`));
  expect(items[0].description).toBe(`Private lessons: ${pseudonym}`);
});

test("the preview lists other people's texts once each, with their owner", async () => {
  const { mentions } = await createSimilarStudents();
  const rows = mentions.map(({ source, ownerName, segments, recordCount }) => [
    source,
    ownerName,
    segments.map(({ text, isName }) => (isName ? `[${text}]` : text)).join(''),
    recordCount,
  ]);
  expect(rows).toEqual([
    ['invoice', 'Maria Silva Santos', 'Private lessons: [Maria Silva] Santos', 1],
    ['person', 'Maria Silva Santos', 'Cousin of [MARIA SILVA]', 1],
    ['person', 'Maria Silva Santos', 'Rua [Maria Silva], 12', 1],
    ['activity', 'Maria Silva Santos', '[Maria Silva] Santos', 2],
  ]);
});

test('only the selected mention changes', async () => {
  const { admin, otherStudent, noteMention, pseudonym, anonymizeStudent } = await createSimilarStudents();
  await readBody(anonymizeStudent({ mentionIds: [noteMention.id] }));
  expect(await readBody(admin.get(`/people/${otherStudent.id}`))).toMatchObject({
    address: 'Rua Maria Silva, 12',
    notes: `Cousin of ${pseudonym}`,
  });
});

test('a selected text that was edited after the preview gives 409 mention_changed', async () => {
  const { admin, otherStudent, noteMention, anonymizeStudent } = await createSimilarStudents();
  await readBody(admin.patch(`/people/${otherStudent.id}`, { notes: 'Signs as Maria Silva' }));
  const response = await anonymizeStudent({ mentionIds: [noteMention.id] });
  expect([response.status, response.body.code]).toEqual([409, 'mention_changed']);
});
