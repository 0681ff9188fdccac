import { beforeEach, describe, expect, test } from 'vitest';
import { createTestTeacher } from '../factories/people.js';
import {
  addTestExtra,
  approveTestPay,
  askTestQuery,
  createTestPaySchool,
  getTestPayMonth,
} from '../factories/teacherPay.js';
import { loginAsRole } from '../factories/users.js';
import { openAuthenticatedSocket } from '../support/liveSocket.js';
import { publishEvents } from '../../src/live/events.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let unit;
let admin;
let teacher;
let teacherId;

beforeEach(async () => {
  ({ unit, admin, teacher, teacherId } = await createTestPaySchool(server));
});

async function listOpenTasks() {
  return (await readBody(admin.get('/tasks').query({ done: false }))).items;
}

describe('a query', () => {
  async function answerQuery() {
    const { id } = await askTestQuery(teacher);
    await readBody(admin.put(`/pay-queries/${id}/answer`, { answer: 'It is on February.' }));
  }

  test('raises a task for the admin', async () => {
    await askTestQuery(teacher);
    expect(await listOpenTasks()).toMatchObject([{ note: 'Is the workshop included?' }]);
  });

  test('has its task completed by the answer', async () => {
    await answerQuery();
    expect(await listOpenTasks()).toEqual([]);
  });

  test('shows its answer to the teacher', async () => {
    await answerQuery();
    expect((await getTestPayMonth(teacher, teacherId)).queries).toMatchObject([
      { answer: 'It is on February.' },
    ]);
  });
});

describe('confidentiality', () => {
  async function writePayRecords() {
    await addTestExtra(admin, teacherId, { amount: '4321.09' });
    await askTestQuery(teacher);
    await approveTestPay(admin, teacherId);
  }

  test.each([
    '/activities',
    '/tasks',
    '/search?search=Marta',
    '/notifications',
    '/conversations',
    '/pending-requests',
    '/dashboard/front-desk',
  ])("a secretary's %s holds nothing of pay", async (path) => {
    await writePayRecords();
    const secretary = await loginAsRole(server, unit.id, 'secretary');
    expect(JSON.stringify(await readBody(secretary.get(path)))).not.toMatch(
      /4.?321|workshop|pay_(rate|extra|appro)/,
    );
  });

  test.each(['secretary', 'teacher'])('another %s receives no live event', async (role) => {
    const personId = role === 'teacher' ? (await createTestTeacher(admin)).id : undefined;
    const user = await loginAsRole(server, unit.id, role, { personId });
    const { socket, messages } = await openAuthenticatedSocket(server.url, user);
    await writePayRecords();
    // Events arrive in order, so this one shows that the earlier ones were dispatched.
    await publishEvents(server.createContext(), [
      { type: 'conversation', unitId: unit.id, contactId: personId ?? teacherId },
    ]);
    await expect.poll(() => messages.map(({ type }) => type)).toEqual(['conversation']);
    socket.close();
  });
});
