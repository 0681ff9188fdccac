import { describe, expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { commitTestImport, createCsvFile, previewTestImport } from '../factories/imports.js';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { listPersonRecords } from './importedRecords.js';

const server = await startTestServer();

async function importIntoClass(file) {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestClass(admin);
  await commitTestImport(admin, file);
  const listEnrolledNames = async () =>
    (await readBody(admin.get(`/enrolments?classId=${id}&status=active`))).items.map(
      ({ studentName }) => studentName,
    );
  return { admin, listEnrolledNames };
}

describe('a status column', () => {
  const lines = ['Ana,Ativo', 'Bia,Desistente', 'Caio,Inativo', 'Davi,Trancado'];
  const file = createCsvFile('Nome,Situação,Turma', ...lines.map((line) => `${line},English B1`));

  test('gives each student their status', async () => {
    const { admin } = await importIntoClass(file);
    expect((await listPersonRecords(admin)).map(({ status }) => status)).toEqual([
      'active',
      'left',
      'left',
      'paused',
    ]);
  });

  test('gives no seat to a student who has left', async () => {
    const { listEnrolledNames } = await importIntoClass(file);
    expect(await listEnrolledNames()).toEqual(['Ana', 'Davi']);
  });

  test('makes an unknown value a row error', async () => {
    const { admin } = await createTestSchool(server);
    const { rows } = await previewTestImport(
      admin,
      createCsvFile('Nome,Situação', 'Ana,Ativo', 'Bia,Talvez'),
    );
    expect(rows[1].problems).toMatchObject([{ code: 'invalid_status', value: 'Talvez' }]);
  });

  test('frees the seats of a student whose departure is accepted', async () => {
    const { admin, listEnrolledNames } = await importIntoClass(
      createCsvFile('Name,CPF,Class', 'Ana,111,English B1'),
    );
    await commitTestImport(admin, createCsvFile('Name,CPF,Status', 'Ana,111,Left'), { acceptChanges: true });
    expect(await listEnrolledNames()).toEqual([]);
  });

  test('proposes no departure for a student who left one class and attends another', async () => {
    const classFile = createCsvFile(
      'Name,CPF,Status,Class',
      'Ana,111,Left,French A1',
      'Ana,111,Active,English B1',
    );
    const { admin } = await importIntoClass(classFile);
    expect((await previewTestImport(admin, classFile)).summary.changedCount).toBe(0);
  });
});

describe('a student who had left', () => {
  const file = createCsvFile('Name,CPF,Class', 'Ana,111,English B1');

  async function importDepartedStudent() {
    const school = await importIntoClass(file);
    const [{ id }] = await listPersonRecords(school.admin);
    await readBody(school.admin.patch(`/people/${id}`, { status: 'left' }));
    return school;
  }

  test('is shown as a change to decide', async () => {
    const { admin } = await importDepartedStudent();
    expect((await previewTestImport(admin, file)).rows).toMatchObject([
      { status: 'undecided', className: null, changes: [{ kind: 'restore', newValue: 'English B1' }] },
    ]);
  });

  test('is enrolled again when that is accepted', async () => {
    const { admin, listEnrolledNames } = await importDepartedStudent();
    await commitTestImport(admin, file, { acceptChanges: true });
    expect(await listEnrolledNames()).toEqual(['Ana']);
  });
});

describe('teachers', () => {
  test.each([
    ['a kind column', createCsvFile('Nome,Tipo', 'Ana,Aluna', 'Marta,Professora'), undefined],
    ['the name header', createCsvFile('Teacher name,Teacher email', 'Marta,marta@example.com'), undefined],
    ['the file name', { ...createCsvFile('Nome', 'Marta'), name: 'Professores 2027.csv' }, undefined],
    ['defaultKind', createCsvFile('Name', 'Marta'), { defaultKind: 'teacher' }],
  ])('are imported as teachers by %s', async (_description, file, options) => {
    const { admin } = await createTestSchool(server);
    await commitTestImport(admin, file, options);
    expect(await listPersonRecords(admin, 'teacher')).toMatchObject([{ fullName: 'Marta' }]);
  });

  test("are not read from a student list's teacher columns", async () => {
    const { admin } = await createTestSchool(server);
    const file = createCsvFile('Teacher,Teacher phone,Student', 'Marta,11 98888-0001,Ana');
    expect((await previewTestImport(admin, file)).rows).toMatchObject([
      { kind: 'student', fullName: 'Ana', phone: null },
    ]);
  });

  test('are not added again as students', async () => {
    const { admin } = await createTestSchool(server);
    await createTestTeacher(admin, { docId: '111' });
    const { rows } = await previewTestImport(admin, createCsvFile('Name,CPF', 'Marta Lopes,111'));
    expect(rows[0].problems).toMatchObject([{ code: 'kind_conflict' }]);
  });

  test('lose their session when their departure is accepted', async () => {
    const { admin, unit } = await createTestSchool(server);
    const { id } = await createTestTeacher(admin, { docId: '111' });
    const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: id });
    await commitTestImport(admin, createCsvFile('Teacher,CPF,Status', 'Marta Lopes,111,Left'), {
      acceptChanges: true,
    });
    expect((await teacher.get('/auth/me')).status).toBe(401);
  });
});
