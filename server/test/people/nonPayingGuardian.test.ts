import { beforeAll, expect, test } from 'vitest';
import { createTestDocument, uploadTestFile } from '../factories/documents.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestHeldMaterial } from '../factories/inventory.js';
import { addTestGuardian, createTestFamily, createTestStudent, testPhoto } from '../factories/people.js';
import { updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let family;
let ids;

beforeAll(async () => {
  family = await createTestFamily(server);
  const { admin, unit, student, fatherId } = family;
  const invoice = await createTestInvoice(admin, student.id);
  const installmentId = invoice.installments[0].id;
  const payment = await recordTestPayment(admin, installmentId, '10.00');
  const contract = await createTestDocument(admin, student.id);
  const signedCopy = await readBody(
    uploadTestFile(admin, `/documents/${contract.id}/signed-copies`, testPhoto),
  );
  await updateTestSettings(server, unit.id, { autoCollect: true });
  const material = await createTestHeldMaterial(admin, student.id);
  // Paying for another child must give no access to this one's finance.
  const otherChild = await createTestStudent(admin, { fullName: 'Davi Carvalho' });
  await addTestGuardian(admin, otherChild.id, { guardianId: fatherId, pays: true });
  ids = {
    student: student.id,
    invoice: invoice.id,
    installment: installmentId,
    payment: payment.id,
    contract: contract.id,
    signedCopy: signedCopy.id,
    bookInvoice: material.invoice.id,
  };
});

/** The responses to the guardian who pays and to the one who does not. */
function sendAsBothGuardians(pathTemplate) {
  const path = pathTemplate.replace(/{(\w+)}/, (_match, name) => ids[name]);
  return Promise.all([family.mother.get(path), family.father.get(path)]);
}

test.each([
  '/students/{student}/home',
  '/students/{student}/transcript',
  '/students/{student}/attendance',
  '/students/{student}/materials',
])('both guardians read %s', async (path) => {
  expect((await sendAsBothGuardians(path)).map(({ status }) => status)).toEqual([200, 200]);
});

test.each([
  '/students/{student}/balance',
  '/invoices/{invoice}',
  '/installments/{installment}/checkout',
  '/payments/{payment}/receipt',
  '/documents/{contract}',
  '/documents/{contract}/link',
  '/documents/{signedCopy}/link',
])('only the paying guardian reads %s', async (path) => {
  expect((await sendAsBothGuardians(path)).map(({ status }) => status)).toEqual([200, 404]);
});

test.each([
  ['/invoices', 'invoice'],
  ['/documents', 'contract'],
  ['/students/{student}/materials', 'bookInvoice'],
])('%s has the %s only for the paying guardian', async (path, record) => {
  const responses = await sendAsBothGuardians(path);
  expect(responses.map(({ text }) => text.includes(ids[record]))).toEqual([true, false]);
});

test('getStudentHome has balanceDue only for the paying guardian', async () => {
  const responses = await sendAsBothGuardians('/students/{student}/home');
  expect(responses.map(({ body }) => body.balanceDue !== null)).toEqual([true, false]);
});

test('getPortal says for which child a guardian has finance', async () => {
  expect((await readBody(family.father.get('/portal'))).students).toMatchObject([
    { fullName: 'Bruno Carvalho', hasFinanceAccess: false },
    { fullName: 'Davi Carvalho', hasFinanceAccess: true },
  ]);
});

test('getPortal has no finance for a guardian who pays for nobody', async () => {
  const { father } = await createTestFamily(server);
  expect((await readBody(father.get('/portal'))).hasFinanceAccess).toBe(false);
});

test('getPortal keeps finance for a former payer who still owes an invoice', async () => {
  const { admin, student, mother, motherId } = await createTestFamily(server);
  await createTestInvoice(admin, student.id);
  await readBody(admin.delete(`/people/${student.id}/guardians/${motherId}?moveOpenInvoices=false`));
  expect((await readBody(mother.get('/portal'))).hasFinanceAccess).toBe(true);
});
