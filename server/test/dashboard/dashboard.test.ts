import { describe, expect, test } from 'vitest';
import { createTestClassroom, saveTestMarkSeries } from '../factories/attendance.js';
import { recordTestPayment } from '../factories/finance.js';
import { createTestHeldMaterial } from '../factories/inventory.js';
import { createTestFranchise, createTestOrder } from '../factories/orders.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { createTestDebt, createTestRevenue } from '../factories/reports.js';
import { TEST_PASSWORD } from '../factories/security.js';
import { createTestTask } from '../factories/tasks.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function getDashboard(user) {
  return readBody(user.get('/dashboard'));
}

async function getMoneyMetrics(user) {
  return (await getDashboard(user)).currencies[0];
}

describe('revenue', () => {
  test('is compared with the same days of the previous month', async () => {
    const { admin } = await createTestSchool(server);
    await createTestRevenue(admin, '200.00', '2027-02-10');
    await createTestRevenue(admin, '999.00', '2027-02-11');
    await createTestRevenue(admin, '225.00', '2027-03-01');
    expect(await getMoneyMetrics(admin)).toMatchObject({ revenue: '225.00', revenueChangePct: 12.5 });
  });

  test('has no change when the previous month had none', async () => {
    const { admin } = await createTestSchool(server);
    await createTestRevenue(admin, '225.00');
    expect((await getMoneyMetrics(admin)).revenueChangePct).toBeNull();
  });

  test('has a running total for each day so far', async () => {
    const { admin } = await createTestSchool(server);
    server.adapters.clock.setTime('2027-03-04T15:00:00Z');
    await createTestRevenue(admin, '0.10', '2027-03-02');
    await createTestRevenue(admin, '0.20', '2027-03-04');
    expect((await getMoneyMetrics(admin)).revenueTrend).toEqual(['0.00', '0.10', '0.10', '0.30']);
  });

  test.each([
    ['2027-04-01T01:30:00Z', '250.00'],
    ['2027-04-01T03:00:00Z', '0.00'],
  ])(
    'of a payment at 22:30 on 31 March in São Paulo, read at %s, is %s',
    async (instant, expectedRevenue) => {
      const { admin } = await createTestSchool(server);
      server.adapters.clock.setTime('2027-04-01T01:30:00Z');
      await createTestRevenue(admin, '250.00');
      server.adapters.clock.setTime(instant);
      expect((await getMoneyMetrics(admin)).revenue).toBe(expectedRevenue);
    },
  );
});

test('the overdue amount is the unpaid principal due before today', async () => {
  const { admin } = await createTestSchool(server);
  await recordTestPayment(admin, (await createTestDebt(admin, '100.00', '2027-03-09')).id, '60.00');
  await createTestDebt(admin, '500.00', '2027-03-10');
  expect(await getMoneyMetrics(admin)).toMatchObject({ overdueAmount: '40.00', overdueStudentCount: 1 });
});

test('new students are those who joined in the current month', async () => {
  const { admin } = await createTestSchool(server);
  server.adapters.clock.setTime('2027-03-01T02:00:00Z');
  await createTestStudent(admin);
  server.adapters.clock.setTime('2027-03-10T15:00:00Z');
  await createTestStudent(admin);
  expect(await getDashboard(admin)).toMatchObject({ activeStudentCount: 2, newStudentCount: 1 });
});

test('student counts exclude teachers and paused students', async () => {
  const { admin } = await createTestSchool(server);
  await createTestStudent(admin);
  await createTestStudent(admin, { status: 'paused' });
  await createTestTeacher(admin);
  expect(await getDashboard(admin)).toMatchObject({ activeStudentCount: 1, newStudentCount: 1 });
});

test('attendance covers the 30 days that end today', async () => {
  const { admin, students, lessons } = await createTestClassroom(server, ['Ana Ribeiro']);
  // The lessons are on 8, 10, 15 and 17 February. The 8th is 30 days before today.
  await saveTestMarkSeries(admin, lessons.slice(2), students[0].id, ['absent', 'present', 'late', 'absent']);
  expect((await getDashboard(admin)).attendancePct).toBe(66.7);
});

test('tasks are the open ones due by the end of today', async () => {
  const { admin } = await createTestSchool(server);
  await createTestTask(admin, { title: 'Tonight', dueAt: '2027-03-11T02:00:00Z' });
  await createTestTask(admin, { title: 'Tomorrow', dueAt: '2027-03-11T12:00:00Z' });
  await readBody(admin.patch(`/tasks/${(await createTestTask(admin)).id}`, { done: true }));
  expect((await getDashboard(admin)).tasks).toMatchObject([{ title: 'Tonight' }]);
});

test('activities are the latest 20', async () => {
  const { admin } = await createTestSchool(server);
  const studentIds = [];
  for (let index = 0; index < 21; index += 1) studentIds.unshift((await createTestStudent(admin)).id);
  const { activities } = await getDashboard(admin);
  expect(activities.map((activity) => activity.entityId)).toEqual(studentIds.slice(0, 20));
});

test('every activity of a deleted record has isRecordDeleted', async () => {
  const { admin } = await createTestSchool(server);
  await createTestTeacher(admin);
  await readBody(admin.delete(`/people/${(await createTestStudent(admin)).id}`));
  expect((await getDashboard(admin)).activities).toMatchObject([
    { type: 'person_deleted', isRecordDeleted: true },
    { type: 'student_created', isRecordDeleted: true },
    { type: 'teacher_created', isRecordDeleted: false },
  ]);
});

describe('firstSteps', () => {
  test('tells what a new school has set up', async () => {
    const { admin } = await createTestSchool(server);
    await createTestTeacher(admin);
    expect((await getDashboard(admin)).firstSteps).toMatchObject({
      hasTeacher: true,
      hasStudent: false,
      hasClass: false,
    });
  });

  test.each([
    ['hasAutoCollect', 'patch', '/settings', { autoCollect: true }],
    [
      'hasTransferDetails',
      'put',
      '/settings/payment-details',
      { currentPassword: TEST_PASSWORD, transferInstructions: 'Bank 1, account 2' },
    ],
  ])('%s becomes true after %s %s', async (field, method, path, body) => {
    const { admin } = await createTestSchool(server);
    const initialValue = (await getDashboard(admin)).firstSteps[field];
    await readBody(admin[method](path, body));
    expect([initialValue, (await getDashboard(admin)).firstSteps[field]]).toEqual([false, true]);
  });

  test('is null once there is an invoice', async () => {
    const { admin } = await createTestSchool(server);
    await createTestDebt(admin, '100.00', '2027-04-10');
    expect((await getDashboard(admin)).firstSteps).toBeNull();
  });
});

describe('pending requests', () => {
  test('are reserved copies, then open orders', async () => {
    const parties = await createTestFranchise(server);
    const student = await createTestStudent(parties.admin);
    await createTestHeldMaterial(parties.admin, student.id, 'reserve');
    await createTestHeldMaterial(parties.admin, student.id, 'withdraw');
    await createTestOrder(parties, 'draft');
    await createTestOrder(parties, 'received');
    await createTestOrder(parties, 'confirmed', { qty: 25 });
    expect(await getDashboard(parties.admin)).toMatchObject({
      pendingRequestCount: 2,
      pendingRequests: [
        { kind: 'withdrawal', studentName: 'Ana Ribeiro', title: 'Pathways A1' },
        { kind: 'order', status: 'confirmed', bookCount: 25, date: '2027-03-10' },
      ],
    });
  });

  test('leave out, for the franchisor, an order that waits for its unit', async () => {
    const parties = await createTestFranchise(server);
    const submittedOrder = await createTestOrder(parties, 'submitted');
    await createTestOrder(parties, 'confirmed');
    const { items } = await readBody(parties.franchisor.get('/pending-requests'));
    expect(items.filter((item) => item.unitId === parties.unit.id)).toMatchObject([
      { id: submittedOrder.id },
    ]);
  });

  test.each(['submitted', 'priced'] as const)('leave out, for a unit, a %s order', async (status) => {
    const parties = await createTestFranchise(server);
    await createTestOrder(parties, status);
    expect(await getDashboard(parties.admin)).toMatchObject({ pendingRequestCount: 0 });
  });

  test('continue from a cursor', async () => {
    const parties = await createTestFranchise(server);
    await createTestOrder(parties, 'confirmed');
    await createTestHeldMaterial(parties.admin, (await createTestStudent(parties.admin)).id, 'reserve');
    const { nextCursor } = await readBody(parties.admin.get('/pending-requests?limit=1'));
    const page = await readBody(parties.admin.get('/pending-requests').query({ cursor: nextCursor }));
    expect(page).toMatchObject({ items: [{ kind: 'order' }], nextCursor: null });
  });
});
