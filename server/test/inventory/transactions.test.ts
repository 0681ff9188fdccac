import { describe, expect, test } from 'vitest';
import {
  createTestHeldMaterial,
  createTestMaterial,
  listTestHistoryTypes,
  postMaterialTransaction,
} from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A copy that `holder` has reserved or withdrawn, or an available one. */
async function setUpCopy(initialType?: 'reserve' | 'withdraw') {
  const { admin } = await createTestSchool(server);
  const holder = await createTestStudent(admin);
  const otherStudent = await createTestStudent(admin, { fullName: 'Bruno Carvalho' });
  const { id } = await (initialType
    ? createTestHeldMaterial(admin, holder.id, initialType)
    : createTestMaterial(admin));
  return {
    admin,
    id,
    holder,
    otherStudent,
    postTransaction: (type: string, fields = {}) => postMaterialTransaction(admin, id, type, fields),
    getCopy: () => readBody(admin.get(`/materials/${id}`)),
    listHistoryTypes: () => listTestHistoryTypes(admin, id),
  };
}

describe('withdraw', () => {
  test('acceptance check 6: a second withdrawal is refused and the history has one withdraw entry', async () => {
    const { postTransaction, otherStudent, listHistoryTypes } = await setUpCopy('withdraw');
    const response = await postTransaction('withdraw', { studentId: otherStudent.id });
    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'material_unavailable',
      details: { holderName: 'Ana Ribeiro' },
    });
    expect(await listHistoryTypes()).toEqual(['receive', 'reserve', 'withdraw']);
  });

  test('returns 409 for a copy reserved for another student', async () => {
    const { postTransaction, otherStudent } = await setUpCopy('reserve');
    const response = await postTransaction('withdraw', { studentId: otherStudent.id });
    expect(response.body.code).toBe('material_unavailable');
  });

  test('without studentId hands a reserved copy to its student', async () => {
    const { postTransaction, holder, getCopy } = await setUpCopy('reserve');
    await postTransaction('withdraw');
    expect(await getCopy()).toMatchObject({ status: 'withdrawn', holderStudentId: holder.id });
  });

  test('without studentId returns 400 for an available copy', async () => {
    const { postTransaction } = await setUpCopy();
    expect((await postTransaction('withdraw')).body.details.fields).toMatchObject([{ field: 'studentId' }]);
  });

  test('returns 404 for a student of another unit', async () => {
    const { postTransaction } = await setUpCopy();
    const { holder } = await setUpCopy();
    expect((await postTransaction('withdraw', { studentId: holder.id })).status).toBe(404);
  });

  test('five concurrent requests withdraw the copy once', async () => {
    const { admin, postTransaction, listHistoryTypes } = await setUpCopy();
    const students = await Promise.all(Array.from({ length: 5 }, () => createTestStudent(admin)));
    const responses = await Promise.all(
      students.map(({ id }) => postTransaction('withdraw', { studentId: id })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409, 409]);
    expect(await listHistoryTypes()).toEqual(['receive', 'reserve', 'withdraw']);
  });
});

describe('return', () => {
  test('makes the copy available', async () => {
    const { postTransaction, getCopy } = await setUpCopy('withdraw');
    await postTransaction('return');
    expect(await getCopy()).toMatchObject({ status: 'available', holderStudentId: null });
  });

  test("stays in the student's history", async () => {
    const { admin, postTransaction, holder, id } = await setUpCopy('withdraw');
    await postTransaction('return');
    const { items } = await readBody(admin.get(`/students/${holder.id}/material-transactions`));
    expect(items[0]).toMatchObject({ type: 'return', materialId: id });
  });

  test('returns 409 for a copy that is not withdrawn', async () => {
    const { postTransaction } = await setUpCopy('reserve');
    expect((await postTransaction('return')).body.code).toBe('material_status_conflict');
  });
});

describe('adjust', () => {
  test.each([
    ['reserve', 'available'],
    ['withdraw', 'written_off'],
    [undefined, 'written_off'],
  ] as const)('after %s leaves the copy %s by default', async (initialType, status) => {
    const { postTransaction, getCopy } = await setUpCopy(initialType);
    await postTransaction('adjust');
    expect(await getCopy()).toMatchObject({ status, holderStudentId: null });
  });

  test('a repeated release returns 409 instead of writing the copy off', async () => {
    const { postTransaction } = await setUpCopy('reserve');
    await postTransaction('adjust', { adjustment: 'release' });
    expect((await postTransaction('adjust', { adjustment: 'release' })).status).toBe(409);
  });

  test('a written-off copy cannot be reserved', async () => {
    const { postTransaction, holder } = await setUpCopy();
    await postTransaction('adjust');
    const response = await postTransaction('reserve', { studentId: holder.id });
    expect(response.body).toMatchObject({
      code: 'material_status_conflict',
      details: { status: 'written_off' },
    });
  });
});

describe('issueMaterials', () => {
  test('issues no copy when one of them is refused', async () => {
    const { admin, id, otherStudent } = await setUpCopy('withdraw');
    const availableCopy = await createTestMaterial(admin);
    await admin.post(`/students/${otherStudent.id}/materials`, { materialIds: [availableCopy.id, id] });
    expect(await listTestHistoryTypes(admin, availableCopy.id)).toEqual(['receive']);
  });

  test('returns 409 for an archived student', async () => {
    const { admin, holder } = await setUpCopy('withdraw');
    await admin.delete(`/people/${holder.id}`);
    const materialIds = [(await createTestMaterial(admin)).id];
    expect((await admin.post(`/students/${holder.id}/materials`, { materialIds })).body.code).toBe(
      'person_archived',
    );
  });
});
