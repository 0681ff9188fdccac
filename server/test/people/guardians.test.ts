import { describe, expect, test } from 'vitest';
import { createTestInvoice } from '../factories/finance.js';
import {
  addTestGuardian,
  createTestFamily,
  createTestStudent,
  createTestTeacher,
} from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { openAuthenticatedSocket } from '../support/liveSocket.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listChildNames(guardian) {
  return (await readBody(guardian.get('/portal'))).students.map(({ fullName }) => fullName);
}

const getOverview = (admin, studentId) => readBody(admin.get(`/students/${studentId}/overview`));
const getPerson = (admin, id) => readBody(admin.get(`/people/${id}`));

describe('addGuardian', () => {
  test('adds a guardian who does not pay, beside the default payer', async () => {
    const { admin, student } = await createTestFamily(server);
    expect((await getOverview(admin, student.id)).guardians).toMatchObject([
      { fullName: 'Paula Carvalho', relationship: 'mother', pays: true, isDefaultPayer: true },
      { fullName: 'Rui Carvalho', relationship: 'father', pays: false, isDefaultPayer: false },
    ]);
  });

  test('makes the first paying guardian the default payer', async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    const guardian = await addTestGuardian(admin, student.id, { pays: true });
    expect((await getPerson(admin, student.id)).guardianId).toBe(guardian.id);
  });

  test('keeps the default payer when a second guardian pays', async () => {
    const { admin, student, motherId } = await createTestFamily(server);
    await addTestGuardian(admin, student.id, { fullName: 'Olga Carvalho', pays: true });
    expect((await getPerson(admin, student.id)).guardianId).toBe(motherId);
  });

  test('returns 409 for a guardian whom the student already has', async () => {
    const { admin, student, fatherId } = await createTestFamily(server);
    const { body } = await admin.post(`/people/${student.id}/guardians`, { guardianId: fatherId });
    expect(body.code).toBe('guardian_already_linked');
  });

  test("returns 404 for another unit's guardian", async () => {
    const { admin, student } = await createTestFamily(server);
    const { fatherId } = await createTestFamily(server);
    expect((await admin.post(`/people/${student.id}/guardians`, { guardianId: fatherId })).status).toBe(404);
  });

  test('returns 404 for a teacher', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestTeacher(admin);
    expect((await admin.post(`/people/${id}/guardians`, { fullName: 'Rui' })).status).toBe(404);
  });
});

describe('replacing a guardian', () => {
  test('makes the replacement of the default payer the default payer', async () => {
    const { admin, student, motherId } = await createTestFamily(server);
    await addTestGuardian(admin, student.id, { fullName: 'Olga Reis', replacesGuardianId: motherId });
    expect((await getPerson(admin, student.id)).guardianName).toBe('Olga Reis');
  });

  test('leaves the replaced guardian only the other children', async () => {
    const { admin, student, mother, motherId } = await createTestFamily(server);
    await createTestStudent(admin, { fullName: 'Clara Carvalho', siblingId: student.id });
    await addTestGuardian(admin, student.id, { fullName: 'Olga Reis', replacesGuardianId: motherId });
    expect(await listChildNames(mother)).toEqual(['Clara Carvalho']);
  });
});

describe.each([
  ['guardianName', () => ({ guardianName: 'Olga Reis' })],
  ['a guardian without id', () => ({ guardian: { fullName: 'Olga Reis' } })],
  ["another first name over the guardian's", (id) => ({ guardian: { id, fullName: 'Paulo Carvalho' } })],
  [
    "another surname and phone over the guardian's",
    (id) => ({ guardian: { id, fullName: 'Paula Reis', phone: '11955550003' } }),
  ],
])('updatePerson with %s', (_label, createBody) => {
  async function replaceMother() {
    const family = await createTestFamily(server);
    await readBody(family.admin.patch(`/people/${family.student.id}`, createBody(family.motherId)));
    return family;
  }

  test("takes the student from the former guardian's login", async () => {
    expect(await listChildNames((await replaceMother()).mother)).toEqual([]);
  });

  test("keeps the former guardian's name", async () => {
    const { mother } = await replaceMother();
    expect((await readBody(mother.get('/auth/me'))).displayName).toBe('Paula Carvalho');
  });
});

test("updatePerson with a longer name, another phone and another docId ends the former guardian's access", async () => {
  const { admin, student, mother, motherId } = await createTestFamily(server);
  await readBody(admin.patch(`/guardians/${motherId}`, { docId: '111' }));
  const guardian = { id: motherId, fullName: 'Paula Carvalho Reis', phone: '11955550003', docId: '222' };
  await readBody(admin.patch(`/people/${student.id}`, { guardian }));
  expect(await listChildNames(mother)).toEqual([]);
});

describe('editing a guardian', () => {
  test.each([
    ['guardianName adds a surname', () => ({ guardianName: 'Paula Lima Carvalho' })],
    ['guardian changes only the surname', (id) => ({ guardian: { id, fullName: 'Paula Lima' } })],
    ['guardian changes only the phone', (id) => ({ guardian: { id, phone: '11955550003' } })],
  ])('keeps the login on the student when %s', async (_label, createBody) => {
    const { admin, student, mother, motherId } = await createTestFamily(server);
    await readBody(admin.patch(`/people/${student.id}`, createBody(motherId)));
    expect(await listChildNames(mother)).toEqual(['Bruno Carvalho']);
  });

  test('updateGuardian renames the account', async () => {
    const { admin, mother, motherId } = await createTestFamily(server);
    await readBody(admin.patch(`/guardians/${motherId}`, { fullName: 'Paola Carvalho' }));
    expect((await readBody(mother.get('/auth/me'))).displayName).toBe('Paola Carvalho');
  });
});

describe('updateStudentGuardian', () => {
  test('isDefaultPayer changes the payer of new invoices', async () => {
    const { admin, student, fatherId } = await createTestFamily(server);
    await readBody(admin.patch(`/people/${student.id}/guardians/${fatherId}`, { isDefaultPayer: true }));
    expect((await getPerson(admin, student.id)).guardianId).toBe(fatherId);
  });

  test.each([
    [true, 'fatherId'],
    [false, 'motherId'],
  ])(
    'with moveOpenInvoices %s, an open invoice has the payer %s',
    async (moveOpenInvoices, expectedPayer) => {
      const family = await createTestFamily(server);
      const { admin, student, fatherId } = family;
      const { id } = await createTestInvoice(admin, student.id);
      await readBody(
        admin.patch(`/people/${student.id}/guardians/${fatherId}`, {
          isDefaultPayer: true,
          moveOpenInvoices,
        }),
      );
      expect((await readBody(admin.get(`/invoices/${id}`))).payerId).toBe(family[expectedPayer]);
    },
  );

  test('the student pays once no guardian does', async () => {
    const { admin, student, motherId } = await createTestFamily(server);
    await readBody(admin.patch(`/people/${student.id}/guardians/${motherId}`, { pays: false }));
    expect((await getPerson(admin, student.id)).guardianId).toBeNull();
  });
});

describe('removeGuardian', () => {
  test("ends the guardian's access to the student", async () => {
    const { admin, student, father, fatherId } = await createTestFamily(server);
    await readBody(admin.delete(`/people/${student.id}/guardians/${fatherId}`));
    expect((await father.get(`/students/${student.id}/transcript`)).status).toBe(404);
  });

  test("tells the removed guardian's app", async () => {
    const { admin, unit, student, father, fatherId } = await createTestFamily(server);
    const { messages } = await openAuthenticatedSocket(server.url, father);
    await readBody(admin.delete(`/people/${student.id}/guardians/${fatherId}`));
    await expect
      .poll(() => messages, { timeout: 15_000 })
      .toContainEqual({ type: 'guardian', unitId: unit.id, guardianId: fatherId });
  });

  test('makes another paying guardian the default payer', async () => {
    const { admin, student, motherId, fatherId } = await createTestFamily(server);
    await readBody(admin.patch(`/people/${student.id}/guardians/${fatherId}`, { pays: true }));
    await readBody(admin.delete(`/people/${student.id}/guardians/${motherId}`));
    expect((await getPerson(admin, student.id)).guardianId).toBe(fatherId);
  });
});

describe('deleteGuardian', () => {
  test('returns 409 for a guardian who has a balance', async () => {
    const { admin, student, motherId } = await createTestFamily(server);
    await createTestInvoice(admin, student.id);
    expect((await admin.delete(`/guardians/${motherId}`)).body.code).toBe('guardian_has_records');
  });

  test('removes the guardian from the student', async () => {
    const { admin, student, motherId, fatherId } = await createTestFamily(server);
    await readBody(admin.delete(`/guardians/${motherId}`));
    expect((await getOverview(admin, student.id)).guardians).toMatchObject([{ id: fatherId }]);
  });

  test("ends the guardian's sessions", async () => {
    const { admin, father, fatherId } = await createTestFamily(server);
    await readBody(admin.delete(`/guardians/${fatherId}`));
    expect((await father.get('/portal')).status).toBe(401);
  });

  test('is previewed without any effect', async () => {
    const { admin, father, fatherId } = await createTestFamily(server);
    await readBody(admin.get(`/guardians/${fatherId}/deletion-preview`));
    expect(await listChildNames(father)).toEqual(['Bruno Carvalho']);
  });
});

describe('createPerson with siblingId', () => {
  test('copies every guardian with the relationship and who pays', async () => {
    const { admin, student } = await createTestFamily(server);
    const sibling = await createTestStudent(admin, { siblingId: student.id });
    const { guardians } = await getOverview(admin, student.id);
    expect((await getOverview(admin, sibling.id)).guardians).toEqual(guardians);
  });

  test('copies the address', async () => {
    const { admin, student } = await createTestFamily(server);
    expect((await createTestStudent(admin, { siblingId: student.id })).address).toBe('Rua Augusta, 12');
  });

  test('lists the sibling once, although two guardians are shared', async () => {
    const { admin, student } = await createTestFamily(server);
    const { id } = await createTestStudent(admin, { siblingId: student.id });
    expect((await getOverview(admin, student.id)).siblings).toMatchObject([{ id }]);
  });
});
