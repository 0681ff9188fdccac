import { beforeEach, describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestFranchise } from '../factories/orders.js';
import { createTestStudent } from '../factories/people.js';
import { createTestDebt, insertTestLeads } from '../factories/reports.js';
import { setTestTerms } from '../factories/royalties.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const EMPTY_TARGETS = { renewalPct: null, seatsPct: null, overduePct: null, conversionPct: null };
let franchisor;
let admin;
let unit;

beforeEach(async () => {
  ({ franchisor, admin, unit } = await createTestFranchise(server));
});

async function getMetrics(month = '2027-03', user = admin) {
  return (await readBody(user.get(`/reports/scorecard?month=${month}`))).metrics;
}

async function listRecords(metric, month = '2027-03') {
  return (await readBody(admin.get(`/reports/scorecard/records?month=${month}&metric=${metric}`))).items;
}

async function enrolStudent(classId, fullName = 'Ana Ribeiro', startDate = '2027-02-01') {
  const { id: studentId } = await createTestStudent(admin, { fullName });
  return createTestEnrolment(admin, { classId, studentId, startDate });
}

function leaveClass({ id }, body = {}) {
  return readBody(admin.post(`/enrolments/${id}/cancel`, body));
}

describe('renewal', () => {
  beforeEach(async () => {
    const { id: classId } = await createTestClass(admin, { endDate: '2027-03-15' });
    const { studentId } = await enrolStudent(classId, 'Ana Ribeiro');
    await enrolStudent(classId, 'Bruno Carvalho');
    await leaveClass(await enrolStudent(classId, 'Clara Nunes'));
    const nextClass = await createTestClass(admin, { startDate: '2027-04-05' });
    await createTestEnrolment(admin, { classId: nextClass.id, studentId, startDate: '2027-04-05' });
  });

  test('has no rate before a class ends', async () => {
    expect((await getMetrics()).renewal.pct).toBeNull();
  });

  test('is the share of those who stayed to the end that took another class', async () => {
    server.adapters.clock.setTime('2027-03-20T15:00:00Z');
    const laterAdmin = await loginAsRole(server, unit.id, 'admin');
    expect((await getMetrics('2027-03', laterAdmin)).renewal).toMatchObject({ count: 1, total: 2, pct: 50 });
  });
});

describe('students who left', () => {
  test('are counted by reason, in the month of their last day', async () => {
    const { id: classId } = await createTestClass(admin);
    await leaveClass(await enrolStudent(classId), { leavingReason: 'price' });
    await leaveClass(await enrolStudent(classId), { leavingReason: 'timetable', endDate: '2027-02-20' });
    expect(await getMetrics()).toMatchObject({
      leftCount: 1,
      leavingReasons: [{ reason: 'price', count: 1 }],
    });
  });

  test('exclude a transfer, a mistake and a last day still to come', async () => {
    const [{ id: classId }, otherClass] = [await createTestClass(admin), await createTestClass(admin)];
    await readBody(
      admin.post(`/enrolments/${(await enrolStudent(classId)).id}/transfer`, { classId: otherClass.id }),
    );
    await readBody(admin.post(`/enrolments/${(await enrolStudent(classId)).id}/void`, {}));
    await leaveClass(await enrolStudent(classId), { endDate: '2027-03-25' });
    expect((await getMetrics()).leftCount).toBe(0);
  });
});

test("seats are those taken on each month's last day", async () => {
  const { id: classId } = await createTestClass(admin, { capacity: 4 });
  await enrolStudent(classId);
  await leaveClass(await enrolStudent(classId));
  const { history } = await readBody(admin.get('/reports/scorecard?month=2027-03'));
  expect(history.map(({ metrics }) => metrics.seats.pct)).toEqual([null, null, null, null, 50, 25]);
});

test('a closed class keeps the seats of those who finished it', async () => {
  const { id: classId } = await createTestClass(admin, { capacity: 4, endDate: '2027-02-28' });
  const { id } = await enrolStudent(classId);
  await server.pool.query(
    `UPDATE enrolments SET status = 'finished', result = 'passed', end_date = '2027-02-24' WHERE id = $1`,
    [id],
  );
  expect((await getMetrics('2027-02')).seats.pct).toBe(25);
});

describe('overdue share', () => {
  test("equals the dashboard's in the current month", async () => {
    await createTestDebt(admin, '100.00', '2027-03-01');
    await createTestDebt(admin, '100.00', '2027-03-10');
    await createTestStudent(admin);
    const { units } = await readBody(franchisor.get('/dashboard'));
    const dashboardPct = units.find(({ id }) => id === unit.id).overduePct;
    expect([(await getMetrics()).overdue.pct, dashboardPct]).toEqual([33.3, 33.3]);
  });

  test('stays in a past month after the debt is paid', async () => {
    const { id, studentId } = await createTestDebt(admin, '100.00', '2027-02-10');
    await server.pool.query(`UPDATE people SET created_at = '2027-01-01' WHERE id = $1`, [studentId]);
    await recordTestPayment(admin, id, '100.00');
    expect([(await getMetrics('2027-02')).overdue.pct, (await getMetrics()).overdue.pct]).toEqual([100, 0]);
  });
});

test("conversion counts the leads that arrived in the unit's own month", async () => {
  await insertTestLeads(server, unit.id, [
    { stage: 'won' },
    { stage: 'lost' },
    { stage: 'won', createdAt: new Date('2027-03-01T01:00:00Z') },
  ]);
  expect((await getMetrics()).conversion).toMatchObject({ count: 1, total: 2, pct: 50 });
});

describe('students who attend with no invoice', () => {
  let enrolment;

  beforeEach(async () => {
    enrolment = await enrolStudent((await createTestClass(admin)).id);
  });

  test('are listed with their last lesson', async () => {
    await markTestLesson(admin, enrolment, '2027-03-08');
    expect(await listRecords('uninvoiced')).toMatchObject([
      { entity: 'person', entityId: enrolment.studentId, className: 'English B1', date: '2027-03-08' },
    ]);
  });

  test('exclude a student who was absent', async () => {
    await markTestLesson(admin, enrolment, '2027-03-08', 'absent');
    expect((await getMetrics()).uninvoicedCount).toBe(0);
  });

  test.each([
    ['its enrolment', () => ({ enrolmentId: enrolment.id })],
    ['no enrolment', () => ({})],
  ])('exclude a student whose tuition invoice names %s', async (_label, getOverrides) => {
    await markTestLesson(admin, enrolment, '2027-03-08');
    await createTestInvoice(admin, enrolment.studentId, { kind: 'tuition', ...getOverrides() });
    expect((await getMetrics()).uninvoicedCount).toBe(0);
  });

  test('include a student whose invoice was cancelled', async () => {
    await markTestLesson(admin, enrolment, '2027-03-08');
    const { id } = await createTestInvoice(admin, enrolment.studentId, {
      kind: 'tuition',
      enrolmentId: enrolment.id,
    });
    await readBody(admin.post(`/invoices/${id}/cancel`, { reason: 'A favour' }));
    expect((await getMetrics()).uninvoicedCount).toBe(1);
  });
});

test('records are paged, with those that lower the rate first', async () => {
  await insertTestLeads(server, unit.id, [{ name: 'Ana', stage: 'won' }, { name: 'Bia' }, { name: 'Caio' }]);
  const path = '/reports/scorecard/records?month=2027-03&metric=conversion&limit=2';
  const firstPage = await readBody(admin.get(path));
  const secondPage = await readBody(admin.get(`${path}&cursor=${firstPage.nextCursor}`));
  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(['Bia', 'Caio', 'Ana']);
});

describe('targets', () => {
  test("a unit's own target overrides the network's, and the others are inherited", async () => {
    await enrolStudent((await createTestClass(admin, { capacity: 2 })).id);
    const networkTargets = { ...EMPTY_TARGETS, seatsPct: 40, overduePct: 5 };
    await readBody(franchisor.put(`/units/${franchisor.user.unitId}/targets`, networkTargets));
    await readBody(franchisor.put(`/units/${unit.id}/targets`, { ...EMPTY_TARGETS, seatsPct: 80 }));
    expect(await getMetrics()).toMatchObject({
      seats: { pct: 50, targetPct: 80, missesTarget: true },
      overdue: { pct: 0, targetPct: 5, missesTarget: false },
    });
  });

  test("a franchised unit's admin cannot set them", async () => {
    expect((await admin.put(`/units/${unit.id}/targets`, EMPTY_TARGETS)).status).toBe(403);
  });

  test('a school without a franchisor sets its own', async () => {
    const school = await createTestSchool(server);
    await readBody(
      school.admin.put(`/units/${school.unit.id}/targets`, { ...EMPTY_TARGETS, renewalPct: 75 }),
    );
    expect((await getMetrics('2027-03', school.admin)).renewal.targetPct).toBe(75);
  });
});

describe('the network', () => {
  test('shows a unit the same metrics as the unit sees', async () => {
    await enrolStudent((await createTestClass(admin)).id);
    const { units } = await readBody(franchisor.get('/reports/network-scorecard?month=2027-03'));
    expect(units.find(({ id }) => id === unit.id).metrics).toEqual(await getMetrics());
  });

  test('exports the metrics and the royalties', async () => {
    await setTestTerms(franchisor, unit.id, { minimumAmount: '612.34' });
    const response = await franchisor
      .get('/reports/network-scorecard/pdf?month=2026-12')
      .responseType('blob');
    expect(await readPdfText(response.body)).toMatch(/Seats filled.*Royalties \(BRL\).*612\.34/s);
  });
});

describe('class margins', () => {
  let testClass;

  // February has 8 of the class's 10 lessons, and 2 of them are held. The course's tuition is 1,000.
  beforeEach(async () => {
    testClass = await createTestClass(admin, { endDate: '2027-03-03' });
    const enrolment = await enrolStudent(testClass.id);
    await createTestInvoice(admin, enrolment.studentId, {
      kind: 'tuition',
      enrolmentId: enrolment.id,
      amount: '1000',
    });
    await markTestLesson(admin, enrolment, '2027-02-01');
    await markTestLesson(admin, enrolment, '2027-02-03');
  });

  const listMargins = async () => (await readBody(admin.get('/reports/class-margins?month=2027-02'))).items;

  test("are the held lessons' share of the tuition less their pay", async () => {
    const rate = {
      unitId: unit.id,
      teacherId: testClass.teacherId,
      hourlyRate: '40.00',
      startDate: '2027-01-01',
    };
    await server.database.insertInto('payRates').values(rate).execute();
    expect(await listMargins()).toMatchObject([
      { tuitionAmount: '200.00', payAmount: '120.00', margin: '80.00' },
    ]);
  });

  test('count the lessons that have no pay rate', async () => {
    expect(await listMargins()).toMatchObject([{ payAmount: '0.00', unratedLessonCount: 2 }]);
  });
});
