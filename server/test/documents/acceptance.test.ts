import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createPdfFile,
  createTestContract,
  createTestDocument,
  readLinkedFile,
  uploadTestFile,
} from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listNotificationKinds({ user }) {
  const { rows } = await server.pool.query('SELECT kind FROM notifications WHERE payer_id = $1', [
    user.guardianId,
  ]);
  return rows.map(({ kind }) => kind);
}

async function createSelfPayingStudent(birthDate: string) {
  const { admin, unit } = await createTestSchool(server);
  const { id } = await createTestStudent(admin, { birthDate });
  const student = await loginAsRole(server, unit.id, 'student', { personId: id });
  const contract = await createTestDocument(admin, id);
  const acceptAs = (user) => user.post(`/documents/${contract.id}/accept`, { fullName: 'Ana Ribeiro' });
  return { admin, student, acceptAs };
}

describe('a generated contract', () => {
  test('is awaiting, with the agreed terms', async () => {
    const { contract } = await createTestContract(server);
    expect(contract).toMatchObject({
      status: 'awaiting',
      contract: { payerName: 'Paula Carvalho', terms: { installmentCount: 5, installmentAmount: '270.00' } },
    });
  });

  test('notifies only the payer', async () => {
    const { mother, father } = await createTestContract(server);
    expect(await listNotificationKinds(mother)).toEqual(['contract_to_accept']);
    expect(await listNotificationKinds(father)).toEqual([]);
  });
});

describe('a preview', () => {
  test('has the real values', async () => {
    const { admin, input } = await createTestContract(server);
    expect((await readBody(admin.post('/documents/preview', input))).html).toContain(
      'Paula Carvalho: R$1,350.00',
    );
  });

  test('stores nothing', async () => {
    const { admin, input, contract } = await createTestContract(server);
    await readBody(admin.post('/documents/preview', input));
    expect((await readBody(admin.get('/documents'))).items).toMatchObject([{ id: contract.id }]);
  });
});

describe('acceptance', () => {
  test("stores who, how, when, the address and the file's SHA-256", async () => {
    const { mother, contract, acceptAs } = await createTestContract(server);
    const content = await readLinkedFile(server, mother, contract.id);
    const accepted = await readBody(acceptAs(mother).set('X-Forwarded-For', '192.0.2.7'));
    expect(accepted.status).toBe('accepted');
    expect(accepted.contract.acceptance).toEqual({
      fullName: 'Paula Carvalho',
      method: 'portal',
      acceptedAt: '2027-03-10T15:00:00.000Z',
      ipAddress: '192.0.2.7',
      fileSha256: createHash('sha256').update(content).digest('hex'),
    });
  });

  test("in a staff member's session has the method desk", async () => {
    const { admin, acceptAs } = await createTestContract(server);
    expect((await readBody(acceptAs(admin))).contract.acceptance.method).toBe('desk');
  });

  test('succeeds for one of two concurrent requests', async () => {
    const { admin, mother, acceptAs } = await createTestContract(server);
    const responses = await Promise.all([acceptAs(admin), acceptAs(mother)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('removes the contract from the unaccepted list', async () => {
    const { mother, acceptAs, listUnaccepted } = await createTestContract(server);
    expect(await listUnaccepted()).toHaveLength(1);
    await readBody(acceptAs(mother));
    expect(await listUnaccepted()).toEqual([]);
  });

  test('withdraws the notification', async () => {
    const { admin, mother, acceptAs } = await createTestContract(server);
    await readBody(acceptAs(admin));
    expect(await listNotificationKinds(mother)).toEqual([]);
  });

  test('is refused for a student who does not pay', async () => {
    const { unit, student, acceptAs } = await createTestContract(server);
    const user = await loginAsRole(server, unit.id, 'student', { personId: student.id });
    expect((await acceptAs(user)).body.code).toBe('only_payer_accepts');
  });

  test.each([
    ['2009-03-10', 200],
    ['2009-03-11', 403],
  ])('on 2027-03-10 by a student born on %s returns %i', async (birthDate, expectedStatus) => {
    const { student, acceptAs } = await createSelfPayingStudent(birthDate);
    expect((await acceptAs(student)).status).toBe(expectedStatus);
  });

  test('at the desk is refused when the payer is a minor', async () => {
    const { admin, acceptAs } = await createSelfPayingStudent('2015-01-01');
    expect((await acceptAs(admin)).body.code).toBe('contract_payer_is_minor');
  });

  test.each(['admin', 'mother'])('has a PDF record with its facts for the %s', async (role) => {
    const scenario = await createTestContract(server);
    const { contract } = await readBody(scenario.acceptAs(scenario.mother));
    const response = scenario[role].get(`${scenario.path}/acceptance-record`).responseType('blob');
    const text = await readPdfText(await readBody(response));
    for (const fact of ['Paula Carvalho', '12:00:00', '127.0.0.1', contract.acceptance.fileSha256]) {
      expect(text).toContain(fact);
    }
  });
});

describe('a signed copy', () => {
  async function createSignedContract() {
    const scenario = await createTestContract(server);
    const attachCopy = async () =>
      readBody(uploadTestFile(scenario.admin, `${scenario.path}/signed-copies`, await createPdfFile()));
    return { ...scenario, attachCopy, copy: await attachCopy() };
  }

  test('accepts the contract on paper', async () => {
    const { getContract } = await createSignedContract();
    expect(await getContract()).toMatchObject({
      status: 'accepted',
      contract: { acceptance: { method: 'paper' } },
    });
  });

  test('that is deleted leaves the contract awaiting', async () => {
    const { admin, copy, getContract } = await createSignedContract();
    await readBody(admin.delete(`/documents/${copy.id}`));
    expect((await getContract()).status).toBe('awaiting');
  });

  test('that is deleted leaves the contract accepted while another copy remains', async () => {
    const { admin, copy, attachCopy, getContract } = await createSignedContract();
    await attachCopy();
    await readBody(admin.delete(`/documents/${copy.id}`));
    expect((await getContract()).status).toBe('accepted');
  });
});

describe('a void contract', () => {
  const reason = 'Wrong price';

  test('cannot be accepted', async () => {
    const { admin, path, acceptAs } = await createTestContract(server);
    expect(await readBody(admin.post(`${path}/void`, { reason }))).toMatchObject({
      status: 'void',
      contract: { voidReason: reason },
    });
    expect((await acceptAs(admin)).body.code).toBe('contract_void');
  });

  test('is withdrawn from the family', async () => {
    const { admin, mother, path } = await createTestContract(server);
    await readBody(admin.post(`${path}/void`, { reason }));
    expect((await readBody(mother.get('/documents'))).items).toEqual([]);
    expect(await listNotificationKinds(mother)).toEqual([]);
  });

  test('stays visible to a family that had accepted it', async () => {
    const { admin, mother, path, acceptAs } = await createTestContract(server);
    await readBody(acceptAs(mother));
    await readBody(admin.post(`${path}/void`, { reason }));
    expect((await readBody(mother.get(path))).status).toBe('void');
  });
});

describe('a reminder', () => {
  test('notifies the payer', async () => {
    const { admin, mother, path } = await createTestContract(server);
    await readBody(admin.post(`${path}/reminders`));
    expect(await listNotificationKinds(mother)).toContain('contract_reminder');
  });

  test('is sent once a day', async () => {
    const { admin, path } = await createTestContract(server);
    await readBody(admin.post(`${path}/reminders`));
    expect((await admin.post(`${path}/reminders`)).body.code).toBe('contract_reminded_today');
  });

  test('is refused for a payer with no contact', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestDocument(admin, (await createTestStudent(admin)).id);
    expect((await admin.post(`/documents/${id}/reminders`)).body.code).toBe('contract_payer_unreachable');
  });
});
