import { describe, expect, test } from 'vitest';
import { createTestLead } from '../factories/leads.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createSchoolWithStudent() {
  const { admin } = await createTestSchool(server);
  const student = await createTestStudent(admin, {
    fullName: 'João D’Ávila',
    docId: '123.456.789-X',
    birthDate: '2015-04-02',
    phone: '11988880001',
    guardian: { fullName: 'Paula D’Ávila', phone: '11988880002' },
  });
  return { admin, student };
}

describe('POST /people', () => {
  test.each([
    ['docId', { fullName: 'Someone Else', docId: '123456789x' }],
    ['fullName and birthDate', { fullName: 'joao  davila', birthDate: '2015-04-02' }],
    ['fullName and phone', { fullName: "Joao D'Avila", phone: '(11) 98888-0001' }],
    [
      'fullName and guardian phone',
      { fullName: 'João D’Ávila', guardian: { fullName: 'Paula', phone: '11988880002' } },
    ],
  ])('returns 409 possible_duplicate for the same %s', async (_fields, input) => {
    const { admin, student } = await createSchoolWithStudent();
    const response = await admin.post('/people', { kind: 'student', ...input });
    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'possible_duplicate',
      details: { candidates: [{ id: student.id }] },
    });
  });

  test.each([
    ['a namesake', { fullName: 'João D’Ávila', birthDate: '2001-01-01' }],
    ['a twin', { fullName: 'Lia D’Ávila', birthDate: '2015-04-02', phone: '11988880001' }],
    ['a match with allowDuplicate', { fullName: 'João D’Ávila', docId: '123456789X', allowDuplicate: true }],
  ])('creates %s', async (_description, input) => {
    const { admin } = await createSchoolWithStudent();
    expect((await admin.post('/people', { kind: 'student', ...input })).status).toBe(201);
  });

  test('offers an archived person', async () => {
    const { admin, student } = await createSchoolWithStudent();
    await readBody(admin.post(`/people/${student.id}/archive`));
    const { body } = await admin.post('/people', { kind: 'student', fullName: 'João', docId: student.docId });
    expect(body.details.candidates).toMatchObject([{ id: student.id, archivedAt: expect.any(String) }]);
  });

  test('ignores the people of another unit', async () => {
    const { student } = await createSchoolWithStudent();
    const { admin } = await createTestSchool(server);
    expect(
      (await admin.post('/people', { kind: 'student', fullName: 'João', docId: student.docId })).status,
    ).toBe(201);
  });
});

describe('POST /leads', () => {
  test('returns 409 possible_duplicate for the same phone', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestLead(admin, { phone: '11988887777' });
    const { body } = await admin.post('/leads', { name: 'Lu', phone: '+55 11 98888-7777' });
    expect(body).toMatchObject({ code: 'possible_duplicate', details: { candidates: [{ id }] } });
  });

  test('creates a second lead with allowDuplicate', async () => {
    const { admin } = await createTestSchool(server);
    const { phone } = await createTestLead(admin, { phone: '11988887777' });
    expect((await admin.post('/leads', { name: 'Lu', phone, allowDuplicate: true })).status).toBe(201);
  });
});

describe('POST /leads/{id}/convert', () => {
  async function createMatchingLead() {
    const { admin, student } = await createSchoolWithStudent();
    const lead = await createTestLead(admin, { name: student.fullName, phone: student.phone });
    return { admin, student, path: `/leads/${lead.id}` };
  }

  test('offers the matching student and leaves the stage', async () => {
    const { admin, student, path } = await createMatchingLead();
    expect((await admin.post(`${path}/convert`)).body.details.candidates).toMatchObject([{ id: student.id }]);
    expect(await readBody(admin.get(path))).toMatchObject({ stage: 'new', studentId: null });
  });

  test('creates a second student with allowDuplicate', async () => {
    const { admin, path } = await createMatchingLead();
    await readBody(admin.post(`${path}/convert`, { allowDuplicate: true }));
    expect((await readBody(admin.get('/people'))).items).toHaveLength(2);
  });

  test('links the student of studentId', async () => {
    const { admin, student, path } = await createMatchingLead();
    const lead = await readBody(admin.post(`${path}/convert`, { studentId: student.id }));
    expect(lead).toMatchObject({ stage: 'won', studentId: student.id });
  });

  test('returns 404 when studentId is a teacher', async () => {
    const { admin, path } = await createMatchingLead();
    const teacher = await createTestTeacher(admin);
    expect((await admin.post(`${path}/convert`, { studentId: teacher.id })).status).toBe(404);
  });

  test('returns 409 lead_already_converted for another studentId', async () => {
    const { admin, student, path } = await createMatchingLead();
    await readBody(admin.post(`${path}/convert`, { allowDuplicate: true }));
    expect((await admin.post(`${path}/convert`, { studentId: student.id })).body.code).toBe(
      'lead_already_converted',
    );
  });
});
