import { describe, expect, test } from 'vitest';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listNames(admin, query = {}) {
  const page = await readBody(admin.get('/people').query(query));
  return page.items.map((person) => person.fullName);
}

describe('createPerson', () => {
  test("stores a locally typed phone as E.164 for the unit's country", async () => {
    const { admin } = await createTestSchool(server);
    expect((await createTestStudent(admin, { phone: '(11) 98888-7777' })).phone).toBe('+5511988887777');
  });

  test('keeps the leading zeros of docId', async () => {
    const { admin } = await createTestSchool(server);
    expect((await createTestStudent(admin, { docId: '00123456789' })).docId).toBe('00123456789');
  });

  test.each([
    [{ phone: '123' }, { field: 'phone', reason: 'invalid_phone' }],
    [{ birthDate: '2027-03-11' }, { field: 'birthDate', reason: 'future_date' }],
    [{ fullName: '  ' }, { field: 'fullName', reason: 'too_small' }],
  ])('returns 400 naming the field for %j', async (overrides, expectedField) => {
    const { admin } = await createTestSchool(server);
    const response = await admin.post('/people', { kind: 'student', fullName: 'Ana', ...overrides });
    expect([response.status, response.body.details.fields]).toEqual([400, [expectedField]]);
  });

  test('records an activity', async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    const { items } = await readBody(admin.get('/activities'));
    expect(items).toMatchObject([{ type: 'student_created', entityId: student.id, actorName: 'Test admin' }]);
  });
});

describe('updatePerson', () => {
  test('keeps the fields that the request omits', async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin, { docId: '42', guardianName: 'Paula Carvalho' });
    const response = await admin.patch(`/people/${student.id}`, { status: 'paused' });
    expect(response.body).toEqual({ ...student, status: 'paused' });
  });

  test("changes a shared guardian for the student's sibling too", async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin, { guardianName: 'Paula' });
    const sibling = await createTestStudent(admin, { guardian: student.guardian });
    await admin.patch(`/people/${student.id}`, { guardian: { ...student.guardian, fullName: 'Paula Lima' } });
    expect((await admin.get(`/people/${sibling.id}`)).body.guardianName).toBe('Paula Lima');
  });
});

describe('listPeople', () => {
  test.each(['ines', 'MULLER', 'müller in', '(11) 98888-7777', '123.456', '12345678900'])(
    'finds a student by the search %j',
    async (search) => {
      const { admin } = await createTestSchool(server);
      await createTestStudent(admin, {
        fullName: 'Inês Müller',
        phone: '11988887777',
        docId: '123.456.789-00',
      });
      await createTestStudent(admin, { fullName: 'Bruno Carvalho' });
      expect(await listNames(admin, { search })).toEqual(['Inês Müller']);
    },
  );

  test('treats % in a search as text', async () => {
    const { admin } = await createTestSchool(server);
    await createTestStudent(admin);
    expect(await listNames(admin, { search: '%' })).toEqual([]);
  });

  test('continues from nextCursor in name order, ignoring accents', async () => {
    const { admin } = await createTestSchool(server);
    for (const fullName of ['Zoe', 'Érica', 'ana']) await createTestStudent(admin, { fullName });
    const { nextCursor } = await readBody(admin.get('/people?limit=1'));
    expect(await listNames(admin, { cursor: nextCursor })).toEqual(['Érica', 'Zoe']);
  });
});

describe('a franchisor', () => {
  async function createNetwork() {
    const franchisor = await loginAsRole(server, (await createTestUnit(server)).id, 'franchisor');
    const { admin, unit } = await createTestSchool(server);
    return { franchisor, unit, student: await createTestStudent(admin) };
  }

  test("opens any unit's record without selecting the unit", async () => {
    const { franchisor, student } = await createNetwork();
    expect((await franchisor.get(`/people/${student.id}`)).body).toEqual(student);
  });

  test('lists only the unit that X-Unit-Id selects', async () => {
    const { franchisor, unit, student } = await createNetwork();
    const { items } = await readBody(franchisor.get('/people').set('X-Unit-Id', unit.id));
    expect(items.map((person) => person.id)).toEqual([student.id]);
  });
});

test('an admin gets 404 for the X-Unit-Id of another unit', async () => {
  const { admin } = await createTestSchool(server);
  const otherUnit = await createTestUnit(server);
  expect((await admin.get('/people').set('X-Unit-Id', otherUnit.id)).status).toBe(404);
});

describe('deletePerson', () => {
  async function createArchivedStudent(admin) {
    const { id, unitId } = await createTestStudent(admin);
    const invoice = {
      unitId,
      studentId: id,
      payerId: id,
      number: 1,
      kind: 'other',
      total: '10.00',
      createdAt: new Date(),
    };
    await server.database.insertInto('invoices').values(invoice).execute();
    await admin.delete(`/people/${id}`);
    return id;
  }

  test('deletes a person who has no records', async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    await admin.delete(`/people/${student.id}`);
    expect((await admin.get(`/people/${student.id}`)).status).toBe(404);
  });

  test("deletes the guardian of a deleted student who was the guardian's only one", async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin, { guardianName: 'Paula' });
    await readBody(admin.delete(`/people/${student.id}`));
    expect((await readBody(admin.get('/guardians'))).items).toEqual([]);
  });

  test("keeps the guardian of a deleted student's sibling", async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin, { guardianName: 'Paula' });
    await createTestStudent(admin, { guardian: student.guardian });
    await readBody(admin.delete(`/people/${student.id}`));
    expect((await readBody(admin.get('/guardians'))).items).toMatchObject([student.guardian]);
  });

  test('archives a person who has an invoice', async () => {
    const { admin } = await createTestSchool(server);
    await createArchivedStudent(admin);
    expect([await listNames(admin), await listNames(admin, { archived: true })]).toEqual([
      [],
      ['Ana Ribeiro'],
    ]);
  });

  test('is undone for an archived person by restorePerson', async () => {
    const { admin } = await createTestSchool(server);
    await admin.post(`/people/${await createArchivedStudent(admin)}/restore`);
    expect(await listNames(admin)).toEqual(['Ana Ribeiro']);
  });
});
