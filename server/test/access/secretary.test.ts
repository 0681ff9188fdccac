import { beforeEach, describe, expect, test } from 'vitest';
import { raiseTask } from '../../src/modules/tasks/index.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestExpense } from '../factories/finance.js';
import { createTestMaterial, postMaterialTransaction } from '../factories/inventory.js';
import { createTestOrder } from '../factories/orders.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { createTestTask } from '../factories/tasks.js';
import { inviteTestUser, updateTestSettings } from '../factories/users.js';
import { openAuthenticatedSocket } from '../support/liveSocket.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createOwners } from './accessFixture.js';

const server = await startTestServer();
let owners;
let admin;
let secretary;

beforeEach(async () => {
  owners = await createOwners(server);
  ({ admin, secretary } = owners);
});

async function listValues(path, field) {
  return (await readBody(secretary.get(path))).items.map((item) => item[field]);
}

describe('Home', () => {
  test("has today's lessons", async () => {
    const { id: classId } = await createTestClass(admin);
    const { lessons } = await readBody(secretary.get('/dashboard/front-desk'));
    expect(lessons).toMatchObject([{ classId, date: '2027-03-10' }]);
  });

  test('counts no order among the requests', async () => {
    await createTestOrder(owners, 'submitted');
    const frontDesk = await readBody(secretary.get('/dashboard/front-desk'));
    expect(frontDesk).toMatchObject({ pendingRequests: [], pendingRequestCount: 0 });
  });
});

describe('activity', () => {
  test('has no line about expenses, settings, staff accounts or exports', async () => {
    await createTestExpense(admin);
    await readBody(admin.patch('/settings', { autoCollect: true }));
    await inviteTestUser(admin);
    await readBody(admin.get(`/people/${owners.studentPerson.id}/export`));
    expect((await listValues('/activities', 'type')).sort()).toEqual(['student_created', 'teacher_created']);
  });

  test('about an expense sends no live event', async () => {
    const { messages } = await openAuthenticatedSocket(server.url, secretary);
    await createTestExpense(admin);
    const { id } = await createTestStudent(admin);
    await expect.poll(() => messages.map(({ entityId }) => entityId), { timeout: 15_000 }).toContain(id);
    expect(messages.map(({ entity }) => entity)).not.toContain('expense');
  });
});

describe('tasks', () => {
  test('exclude one that needs a permission of admins', async () => {
    await raiseTask(await admin.createContext(), { title: 'Refund Ana', permission: 'payments.refund' });
    expect(await listValues('/tasks', 'id')).toEqual([]);
  });

  test('exclude one that an admin assigned to an admin', async () => {
    const { id } = await createTestTask(admin, { assigneeId: admin.user.id });
    expect((await secretary.get(`/tasks/${id}`)).status).toBe(404);
  });

  test('include one that is assigned to the secretary', async () => {
    const { id } = await createTestTask(admin, { assigneeId: secretary.user.id });
    expect(await listValues('/tasks', 'id')).toEqual([id]);
  });

  test('include one that the secretary passed to an admin', async () => {
    const { id } = await createTestTask(admin);
    await readBody(secretary.patch(`/tasks/${id}`, { assigneeId: admin.user.id }));
    expect(await listValues('/tasks', 'id')).toEqual([id]);
  });
});

describe('accounts', () => {
  test('an admin invites a secretary', async () => {
    expect(await inviteTestUser(admin, { role: 'secretary' })).toMatchObject({
      role: 'secretary',
      personId: null,
    });
  });

  test('listUsers has only students and guardians', async () => {
    expect((await listValues('/users', 'role')).sort()).toEqual(['guardian', 'student']);
  });

  test.each(['franchisor', 'admin', 'secretary', 'teacher'])('inviting a %s returns 403', async (role) => {
    expect((await secretary.post('/users', { email: 'colleague@example.com', role })).status).toBe(403);
  });

  test.each(['admin', 'teacher'])('a reset link for a %s returns 404', async (role) => {
    expect((await secretary.post(`/users/${owners[role].user.id}/reset-link`)).status).toBe(404);
  });

  test('the departure of a teacher who has an account returns 403', async () => {
    expect((await secretary.patch(`/people/${owners.teacherPerson.id}`, { status: 'left' })).status).toBe(
      403,
    );
  });

  test('the return of a teacher whose departure disabled their account returns 403', async () => {
    const path = `/people/${owners.teacherPerson.id}`;
    await readBody(admin.patch(path, { status: 'left' }));
    expect((await secretary.patch(path, { status: 'active' })).status).toBe(403);
  });

  test('the departure of a teacher who has no account succeeds', async () => {
    const { id } = await createTestTeacher(secretary);
    expect((await secretary.patch(`/people/${id}`, { status: 'left' })).status).toBe(200);
  });
});

describe('debts and write-offs', () => {
  async function withdrawBook({ autoCollect }) {
    await updateTestSettings(server, owners.unit.id, { autoCollect });
    const { id: materialId } = await createTestMaterial(admin);
    const studentId = owners.studentPerson.id;
    const { id } = await readBody(postMaterialTransaction(secretary, materialId, 'withdraw', { studentId }));
    return { materialId, transactionId: id };
  }

  test.each([
    { endDate: '2027-03-09', expectedStatus: 403 },
    { endDate: '2027-03-10', expectedStatus: 200 },
  ])(
    'a leaving dated $endDate returns $expectedStatus on 2027-03-10',
    async ({ endDate, expectedStatus }) => {
      const { id } = await createTestEnrolment(admin, { startDate: '2027-02-01' });
      expect((await secretary.post(`/enrolments/${id}/cancel`, { endDate })).status).toBe(expectedStatus);
    },
  );

  test.each([
    { cancelInvoice: true, expectedStatus: 403 },
    { cancelInvoice: false, expectedStatus: 201 },
  ])(
    'returning a book with cancelInvoice $cancelInvoice returns $expectedStatus',
    async ({ cancelInvoice, expectedStatus }) => {
      const { materialId } = await withdrawBook({ autoCollect: true });
      expect((await postMaterialTransaction(secretary, materialId, 'return', { cancelInvoice })).status).toBe(
        expectedStatus,
      );
    },
  );

  test.each([
    { autoCollect: true, expectedStatus: 403 },
    { autoCollect: false, expectedStatus: 200 },
  ])(
    'undoing a withdrawal with autoCollect $autoCollect returns $expectedStatus',
    async ({ autoCollect, expectedStatus }) => {
      const { transactionId } = await withdrawBook({ autoCollect });
      expect((await secretary.post(`/material-transactions/${transactionId}/undo`)).status).toBe(
        expectedStatus,
      );
    },
  );

  test('writing off a copy returns 403', async () => {
    const { id } = await createTestMaterial(admin);
    expect((await postMaterialTransaction(secretary, id, 'adjust')).status).toBe(403);
  });

  test("a copy's allowedActions have no write_off", async () => {
    const { id } = await createTestMaterial(admin);
    expect((await readBody(secretary.get(`/materials/${id}`))).allowedActions).toEqual([
      'reserve',
      'withdraw',
    ]);
  });
});
