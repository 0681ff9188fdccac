import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestInvoice, recordTestReceipt } from '../factories/finance.js';
import { addTestGuardian, createTestStudent, mergeTestPeople } from '../factories/people.js';
import { addTestMembership, createTestSchool, loginAsRole } from '../factories/users.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A surname that no other test has. */
const createMarker = () => `zq${randomUUID().slice(0, 8)}`;

async function anonymizePerson(admin, personId) {
  await readBody(admin.post(`/people/${personId}/archive`));
  await readBody(admin.post(`/people/${personId}/anonymize`));
}

function createInvoiceWithText(admin, studentId, description) {
  return createTestInvoice(admin, studentId, { items: [{ description, quantity: 1, unitPrice: '100.00' }] });
}

/** A guardian with a login, who has paid the student's only invoice. */
async function createSettledGuardian() {
  const marker = createMarker();
  const { admin, unit } = await createTestSchool(server);
  const contact = { fullName: `Rita ${marker}`, email: `${marker}@example.com`, phone: '11988880001' };
  const { id: studentId, guardianId } = await createTestStudent(admin, { guardian: contact });
  const guardian = await loginAsRole(server, unit.id, 'guardian', {
    guardianId,
    email: contact.email,
    displayName: contact.fullName,
  });
  await createTestInvoice(admin, studentId, { firstDueDate: '2027-03-01' });
  await readBody(admin.post(`/students/${studentId}/reminders`, {}));
  const receipt = await recordTestReceipt(admin, guardianId, '100.00');
  return { admin, guardian, studentId, guardianId, receipt, marker };
}

describe('deletion', () => {
  test.each([
    ['/people', (name) => ({ kind: 'student', fullName: name, guardianName: `Mother of ${name}` })],
    ['/leads', (name) => ({ name })],
  ])('leaves the name of a record of %s in no table', async (path, createBody) => {
    const marker = createMarker();
    const { admin } = await createTestSchool(server);
    const { id } = await readBody(
      admin.post(path, createBody(`Lia ${marker}`)).set('Idempotency-Key', 'create'),
    );
    await readBody(admin.delete(`${path}/${id}`));
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test("leaves a guardian's name in no table", async () => {
    const marker = createMarker();
    const { admin } = await createTestSchool(server);
    const { guardianId } = await createTestStudent(admin, { guardianName: `Rita ${marker}` });
    await readBody(admin.patch(`/guardians/${guardianId}`, { docId: marker }).set('Idempotency-Key', 'edit'));
    await readBody(admin.post('/users', { role: 'guardian', guardianId, email: 'rita@example.com' }));
    await readBody(admin.delete(`/guardians/${guardianId}`));
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });
});

describe('anonymizing a student', () => {
  test.each([
    ['João Conceição', 'JOAO  CONCEICAO'],
    ['Joao Conceicao', 'João Conceição'],
    ['João Conceição', 'João Conceição'.normalize('NFD')],
    ['Lia D’Ávila', "Lia D'Avila"],
    ['Lia D’Ávila', 'Lia Davila'],
  ])('erases %s typed as %s', async (name, typedName) => {
    const marker = createMarker();
    const { admin } = await createTestSchool(server);
    const { id } = await createTestStudent(admin, { fullName: `${name} ${marker}` });
    await createInvoiceWithText(admin, id, `Exam for ${typedName} ${marker}`);
    await anonymizePerson(admin, id);
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test('erases an earlier name', async () => {
    const marker = createMarker();
    const { admin } = await createTestSchool(server);
    const { id, fullName } = await createTestStudent(admin, { fullName: `Lia ${marker}` });
    await createInvoiceWithText(admin, id, `Exam for ${fullName}`);
    await readBody(admin.patch(`/people/${id}`, { fullName: 'Lia Prado' }));
    await anonymizePerson(admin, id);
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test("erases a merged duplicate's name", async () => {
    const marker = createMarker();
    const { admin } = await createTestSchool(server);
    const kept = await createTestStudent(admin);
    const duplicate = await createTestStudent(admin, { fullName: `Ana ${marker}` });
    await createInvoiceWithText(admin, duplicate.id, `Exam for ${duplicate.fullName}`);
    await mergeTestPeople(admin, kept.id, duplicate.id);
    await anonymizePerson(admin, kept.id);
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test('erases a guardian who does not pay', async () => {
    const marker = createMarker();
    const { admin } = await createTestSchool(server);
    const { id } = await createTestStudent(admin);
    await addTestGuardian(admin, id, { fullName: `Rui ${marker}` });
    await anonymizePerson(admin, id);
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test('erases a former guardian', async () => {
    const { admin, studentId, guardianId, marker } = await createSettledGuardian();
    await addTestGuardian(admin, studentId, { replacesGuardianId: guardianId });
    await anonymizePerson(admin, studentId);
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test('changes the id of /last-erasure', async () => {
    const { admin, studentId } = await createSettledGuardian();
    const previousErasure = await readBody(admin.get('/last-erasure'));
    await anonymizePerson(admin, studentId);
    expect(await readBody(admin.get('/last-erasure'))).not.toEqual(previousErasure);
  });

  test('keeps a guardian who has credit', async () => {
    const { admin, studentId, guardianId } = await createSettledGuardian();
    await recordTestReceipt(admin, guardianId, '20.00');
    await anonymizePerson(admin, studentId);
    expect((await admin.get(`/guardians/${guardianId}`)).status).toBe(200);
  });

  test.each([
    ['enabled', (admin, user) => admin.patch(`/users/${user.id}`, { active: true })],
    [
      'invited again',
      (admin, user) => admin.post(`/users/${user.id}/invitation`, { email: 'lia@example.com' }),
    ],
    [
      'created again',
      (admin, { personId }) => admin.post('/users', { role: 'student', personId, email: 'lia@example.com' }),
    ],
  ])('leaves an account that cannot be %s', async (_action, sendRequest) => {
    const { admin, unit } = await createTestSchool(server);
    const { id: personId } = await createTestStudent(admin);
    const { user } = await loginAsRole(server, unit.id, 'student', { personId });
    await anonymizePerson(admin, personId);
    expect((await sendRequest(admin, user)).body.code).toBe('person_anonymized');
  });
});

describe('anonymizing a guardian', () => {
  test('leaves their name and email in no table', async () => {
    const { admin, guardianId, marker } = await createSettledGuardian();
    await readBody(admin.post(`/guardians/${guardianId}/anonymize`));
    expect(await findTablesContaining(server, marker)).toEqual([]);
  });

  test('keeps their receipts under the pseudonym', async () => {
    const { admin, guardianId, receipt } = await createSettledGuardian();
    const { pseudonym } = await readBody(admin.get(`/guardians/${guardianId}/anonymization-preview`));
    await readBody(admin.post(`/guardians/${guardianId}/anonymize`));
    expect(await readBody(admin.get(`/receipts/${receipt.id}`))).toMatchObject({
      amount: '100.00',
      payerName: pseudonym,
    });
  });

  test('makes the next paying guardian the payer of their student', async () => {
    const { admin, studentId, guardianId } = await createSettledGuardian();
    const father = await addTestGuardian(admin, studentId, { pays: true });
    await readBody(admin.post(`/guardians/${guardianId}/anonymize`));
    expect(await readBody(admin.get(`/people/${studentId}`))).toMatchObject({
      fullName: 'Ana Ribeiro',
      payerId: father.id,
    });
  });

  test("keeps their login's membership in another unit", async () => {
    const { admin, guardian, guardianId } = await createSettledGuardian();
    const otherMembership = await addTestMembership(
      server,
      guardian.user,
      (await createTestSchool(server)).unit.id,
      'admin',
    );
    await readBody(admin.post(`/guardians/${guardianId}/anonymize`));
    expect((await guardian.get('/auth/me')).status).toBe(401);
    expect((await otherMembership.get('/auth/me')).status).toBe(200);
  });

  test.each([
    ['a debt', ({ admin, studentId }) => createTestInvoice(admin, studentId)],
    ['credit', ({ admin, guardianId }) => recordTestReceipt(admin, guardianId, '20.00')],
  ])('returns 409 guardian_has_balance for %s', async (_balance, createBalance) => {
    const fixture = await createSettledGuardian();
    await createBalance(fixture);
    expect((await fixture.admin.post(`/guardians/${fixture.guardianId}/anonymize`)).body.code).toBe(
      'guardian_has_balance',
    );
  });
});
