import { expect, test } from 'vitest';
import { raiseTask } from '../../src/modules/tasks/service.js';
import { createTestTask } from '../factories/tasks.js';
import { createTestNetwork, createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listTitles(user, query) {
  return (await readBody(user.get('/tasks').query(query))).items.map((task) => task.title);
}

/** An admin with one task per entry of `dueAtByTitle`. */
async function createAdminWithTasks(dueAtByTitle, { done = false } = {}) {
  const { admin } = await createTestSchool(server);
  for (const [title, dueAt] of Object.entries(dueAtByTitle)) {
    const { id } = await createTestTask(admin, { title, dueAt });
    await admin.patch(`/tasks/${id}`, { done });
  }
  return admin;
}

const aroundMidnight = {
  tomorrow: '2027-03-11T03:00:00Z',
  tonight: '2027-03-11T02:59:00Z',
  past: '2027-03-01T12:00:00Z',
};

test("createTask reads localDueAt in the unit's time zone", async () => {
  const { admin } = await createTestSchool(server);
  expect(await createTestTask(admin, { localDueAt: { date: '2027-03-10', time: '22:30' } })).toMatchObject({
    dueAt: '2027-03-11T01:30:00.000Z',
    dueDate: '2027-03-10',
    dueTime: '22:30',
  });
});

test("listTasks with due=today ends at the unit's midnight and includes overdue tasks", async () => {
  expect(await listTitles(await createAdminWithTasks(aroundMidnight), { due: 'today' })).toEqual([
    'past',
    'tonight',
  ]);
});

test.each([
  [false, ['tonight', 'tomorrow']],
  [true, ['tonight', 'past']],
])('listTasks with done=%s continues after the cursor', async (done, expectedTitles) => {
  const admin = await createAdminWithTasks(aroundMidnight, { done });
  const { nextCursor } = await readBody(admin.get('/tasks').query({ done, limit: 1 }));
  expect(await listTitles(admin, { done, cursor: nextCursor })).toEqual(expectedTitles);
});

test('a task past its dueAt is overdue until it is done', async () => {
  const { admin } = await createTestSchool(server);
  const task = await createTestTask(admin, { dueAt: aroundMidnight.past });
  const doneTask = await readBody(admin.patch(`/tasks/${task.id}`, { done: true }));
  expect([task.isOverdue, doneTask.isOverdue]).toEqual([true, false]);
});

test('createTask returns 404 for an assignee of another unit', async () => {
  const { admin } = await createTestSchool(server);
  const assigneeId = (await createTestSchool(server)).admin.user.id;
  expect((await admin.post('/tasks', { title: 'Call', assigneeId })).status).toBe(404);
});

test('updateTask keeps an assignee whom the caller could not choose', async () => {
  const { franchisor, unit, admin } = await createTestNetwork(server);
  const input = { title: 'Visit', assigneeId: franchisor.user.id };
  const { id } = await readBody(franchisor.post('/tasks', input).set('X-Unit-Id', unit.id));
  expect((await admin.patch(`/tasks/${id}`, input)).status).toBe(200);
});

test('a task can be reopened while a newer task has its deduplicationKey', async () => {
  const { admin } = await createTestSchool(server);
  const raiseHandover = async () =>
    raiseTask(await admin.createContext(), { title: 'Reply', deduplicationKey: 'key' });
  const id = await raiseHandover();
  await admin.patch(`/tasks/${id}`, { done: true });
  await raiseHandover();
  expect((await admin.patch(`/tasks/${id}`, { done: false })).body.done).toBe(false);
});

test('deleteTask removes the task', async () => {
  const { admin } = await createTestSchool(server);
  await admin.delete(`/tasks/${(await createTestTask(admin)).id}`);
  expect(await listTitles(admin, {})).toEqual([]);
});
