import { sql } from 'kysely';
import readExcelFile from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { LARGE_REPORT_ROW_COUNT } from '../../src/modules/reports/export/exportService.js';
import { MAX_EXPORT_ROW_COUNT } from '../../src/modules/reports/export/reportTable.js';
import { createTestClass } from '../factories/classes.js';
import { createTestExpense } from '../factories/finance.js';
import { createTestAssessment } from '../factories/grades.js';
import {
  createAcademicFixture,
  createTestDebt,
  createTestRevenue,
  insertTestLeads,
} from '../factories/reports.js';
import { createTestGuest, saveTestGuestMark } from '../factories/trials.js';
import { createTestSchool, loginAsRole, updateTestSettings } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let fixture: Awaited<ReturnType<typeof createAcademicFixture>>;

beforeAll(async () => {
  fixture = await createAcademicFixture(server);
  const { unit, admin } = fixture;
  await updateTestSettings(server, unit.id, { lateFeePct: 2 });
  await createTestRevenue(admin, '1234.56', '2027-02-10');
  await createTestExpense(admin, { amount: '200.00', date: '2027-02-05' });
  await createTestDebt(admin, '333.33', '2027-02-01', '=SUM(1,2)');
  await insertTestLeads(server, unit.id, [{ source: 'walk_in', stage: 'won' }, { source: 'walk_in' }]);
});

async function getPdfText(name: string, query = {}, user = fixture.admin) {
  return readPdfText(await readBody(user.get(`/reports/${name}/pdf`).query(query)));
}

async function getSheetRows(name: string, sheetName: string, user = fixture.admin) {
  const content = await readBody(user.get(`/reports/${name}/xlsx`).responseType('blob'));
  return (await readExcelFile(content)).find(({ sheet }) => sheet === sheetName)?.data;
}

describe('PDF export', () => {
  test.each([
    ['attendance', 'Total 10 12 83.3%'],
    ['attendance', 'Bruno Carvalho Spanish A1 1 2 50.0%'],
    ['grades', 'Total 2 8.4'],
    ['grades', 'Ana Ribeiro English B1 6.8'],
    ['finance', 'Feb 2027 R$1,234.56 R$200.00 R$1,034.56'],
    ['delinquency', '31–60 1 R$333.33'],
    ['delinquency', '01/02/2027 37 R$333.33 R$6.67'],
    ['leads', 'Walk-in 2 1 0 50.0%'],
    ['teaching', 'Marta Lopes 10 15'],
  ])('the %s report prints "%s"', async (name, expectedRow) => {
    expect(await getPdfText(name)).toContain(expectedRow);
  });

  test('states the filters', async () => {
    const text = await getPdfText('grades', {
      from: '2027-02-01',
      to: '2027-02-28',
      classId: fixture.english.id,
    });
    expect(text).toContain('Period 1 February 2027 – 28 February 2027 Unit Pinheiros Class English B1');
  });

  test("is written in the reader's language", async () => {
    const reader = await loginAsRole(server, fixture.unit.id, 'admin', { language: 'pt-BR' });
    expect(await getPdfText('finance', {}, reader)).toContain('fev. de 2027 R$ 1.234,56');
  });

  test("lists only a teacher's own students", async () => {
    const text = await getPdfText('attendance', {}, fixture.englishTeacher);
    expect(text.match(/Ana Ribeiro|Bruno Carvalho/g)).toEqual(['Ana Ribeiro']);
  });

  test('says so when there are no rows', async () => {
    expect(await getPdfText('attendance', { to: '2026-01-01' })).toContain('Nothing was recorded');
  });
});

describe('XLSX export', () => {
  test('writes real dates and numbers', async () => {
    const [, row] = await getSheetRows('delinquency', 'By student');
    expect(row.slice(1)).toEqual([null, new Date('2027-02-01'), 37, 333.33, 6.67]);
  });

  test('keeps a name that starts with "=" as text', async () => {
    const [, [studentName]] = await getSheetRows('delinquency', 'By student');
    expect(studentName).toBe('=SUM(1,2)');
  });

  test('writes a percentage as a fraction', async () => {
    expect((await getSheetRows('attendance', 'By month')).at(-1)).toEqual(['Total', 10, 12, 0.833]);
  });

  test('names the currency in the header of a money column', async () => {
    const [header] = await getSheetRows('finance', 'By month');
    expect(header).toEqual(['Month', 'Revenue (BRL)', 'Expenses (BRL)', 'Net result (BRL)']);
  });

  test('is an attachment named after the report and the day', async () => {
    const response = await fixture.admin.get('/reports/grades/xlsx');
    expect(response.headers['content-disposition']).toBe('attachment; filename="Grades 2027-03-10.xlsx"');
  });
});

async function createGradedStudents(studentCount: number) {
  const { unit, admin } = await createTestSchool(server);
  const assessment = await createTestAssessment(admin, (await createTestClass(admin)).id);
  await sql`
    with students as (
      insert into people (unit_id, kind, full_name)
      select ${unit.id}, 'student', 'Student' from generate_series(1, ${studentCount}::int) returning id)
    insert into grades (unit_id, assessment_id, student_id, score)
    select ${unit.id}, ${assessment.id}, id, 7 from students`.execute(server.database);
  return admin;
}

test('an XLSX export drops the characters that XML forbids', async () => {
  const { admin } = await createTestSchool(server);
  await createTestDebt(admin, '100.00', '2027-02-01', 'Z\uFFFFo\uFFFEë 𠮷');
  const content = await readBody(admin.get('/reports/delinquency/xlsx').responseType('blob'));
  expect((await readExcelFile(content)).flatMap(({ data }) => data.flat())).toContain('Zoë 𠮷');
});

test('an export that runs in a subprocess of its own holds every row', async () => {
  const admin = await createGradedStudents(LARGE_REPORT_ROW_COUNT + 1);
  const [, ...rows] = await getSheetRows('grades', 'By student', admin);
  expect(rows).toHaveLength(LARGE_REPORT_ROW_COUNT + 1);
});

test('an export returns 409 export_too_large above MAX_EXPORT_ROW_COUNT rows', async () => {
  const admin = await createGradedStudents(MAX_EXPORT_ROW_COUNT + 1);
  const response = await admin.get('/reports/grades/pdf');
  expect([response.status, response.body.code]).toEqual([409, 'export_too_large']);
});

describe('the leads workbook', () => {
  async function createLostTrial() {
    const { admin } = await createTestSchool(server);
    const guest = await createTestGuest(admin, undefined, { source: 'referral' });
    await saveTestGuestMark(admin, guest, 'present');
    await readBody(admin.patch(`/leads/${guest.leadId}`, { stage: 'lost', lostReason: 'price' }));
    return admin;
  }

  test('has the trials by source', async () => {
    const rows = await getSheetRows('leads', 'Trial lessons', await createLostTrial());
    expect(rows).toContainEqual(['Referral', 1, 1, 0, 0, 0]);
  });

  test('has the reasons for lost', async () => {
    const rows = await getSheetRows('leads', 'Why leads were lost', await createLostTrial());
    expect(rows).toContainEqual(['Price', 1]);
  });
});
