import { beforeAll, expect, test } from 'vitest';
import { createAcademicFixture, createTestDebt, createTestRevenue } from '../factories/reports.js';
import { createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

// The network is every unit in the database, so this file shares one fixture and only reads it.
const server = await startTestServer();
let franchisor;
let lisbon;

beforeAll(async () => {
  const headOffice = await createTestUnit(server, { name: 'Head office' });
  franchisor = await loginAsRole(server, headOffice.id, 'franchisor');
  const pinheiros = await createAcademicFixture(server);
  const campinas = await createTestSchool(server, { name: 'Campinas' });
  lisbon = await createTestSchool(server, { name: 'Lisboa', currency: 'EUR', timeZone: 'Europe/Lisbon' });
  await createTestRevenue(pinheiros.admin, '100.00');
  await createTestRevenue(campinas.admin, '250.00');
  await createTestRevenue(lisbon.admin, '40.00');
  await createTestDebt(campinas.admin, '30.00', '2027-03-01');
  await createTestDebt(campinas.admin, '5.00', '2027-03-10');
  await createTestDebt(lisbon.admin, '7.00', '2027-03-10');
});

test('getDashboard never adds BRL and EUR', async () => {
  expect((await readBody(franchisor.get('/dashboard'))).currencies).toMatchObject([
    { currency: 'BRL', revenue: '350.00', overdueAmount: '30.00' },
    { currency: 'EUR', revenue: '40.00', overdueAmount: '0.00' },
  ]);
});

test('getDashboard gives the figures of each school and leaves out an idle head office', async () => {
  expect((await readBody(franchisor.get('/dashboard'))).units).toMatchObject([
    { name: 'Campinas', revenue: '250.00', activeStudentCount: 3, overduePct: 33.3, attendancePct: null },
    { name: 'Pinheiros', revenue: '100.00', activeStudentCount: 3, overduePct: 0, attendancePct: 100 },
    { name: 'Lisboa', revenue: '40.00', activeStudentCount: 2, overduePct: 0, attendancePct: null },
  ]);
});

test("getDashboard judges overdue by each unit's own date", async () => {
  server.adapters.clock.setTime('2027-03-11T01:30:00Z');
  const { currencies } = await readBody(franchisor.get('/dashboard'));
  expect(currencies.map((metrics) => metrics.overdueAmount)).toEqual(['30.00', '7.00']);
});

test('getDashboard covers one unit when X-Unit-Id selects it', async () => {
  const dashboard = await readBody(franchisor.get('/dashboard').set('X-Unit-Id', lisbon.unit.id));
  expect(dashboard.currencies).toMatchObject([{ currency: 'EUR', revenue: '40.00' }]);
});

test('getFinanceReport never adds BRL and EUR', async () => {
  expect((await readBody(franchisor.get('/reports/finance'))).currencies).toMatchObject([
    { currency: 'BRL', revenue: '350.00', units: [{ name: 'Campinas' }, { name: 'Pinheiros' }] },
    { currency: 'EUR', revenue: '40.00', units: [{ name: 'Lisboa' }] },
  ]);
});

test('getFinanceReport covers only unitId', async () => {
  const report = await readBody(franchisor.get('/reports/finance').query({ unitId: lisbon.unit.id }));
  expect(report.currencies).toMatchObject([{ currency: 'EUR', revenue: '40.00' }]);
});

test('getAgingReport never adds BRL and EUR', async () => {
  server.adapters.clock.setTime('2027-03-12T15:00:00Z');
  expect((await readBody(franchisor.get('/reports/delinquency/aging'))).currencies).toMatchObject([
    { currency: 'BRL', amount: '35.00' },
    { currency: 'EUR', amount: '7.00' },
  ]);
});

test('the finance PDF has one total per currency', async () => {
  const text = await readPdfText(await readBody(franchisor.get('/reports/finance/pdf')));
  expect(text.match(/Total \S+/g)).toEqual(['Total R$350.00', 'Total €40.00']);
});

test.each(['attendance', 'grades', 'teaching'])('the %s report groups by unit', async (name) => {
  const report = await readBody(franchisor.get(`/reports/${name}`));
  expect(report).toMatchObject({ groupedBy: 'unit', groups: [{ name: 'Pinheiros' }] });
});
