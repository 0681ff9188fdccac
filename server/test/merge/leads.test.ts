import { expect, test } from 'vitest';
import { getHandoverTaskKey } from '../../src/modules/messaging/index.js';
import { raiseTask } from '../../src/modules/tasks/index.js';
import { openTestReplyWindow } from '../factories/conversations.js';
import { createTestClass, getTestLesson } from '../factories/classes.js';
import { createTestLead } from '../factories/leads.js';
import { bookTestTrial, getUpcomingTestLesson, saveTestGuestMark } from '../factories/trials.js';
import { createTestSchool } from '../factories/users.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPair(keptFields = {}, duplicateFields = {}) {
  const { admin } = await createTestSchool(server);
  const kept = await createTestLead(admin, keptFields);
  const duplicate = await createTestLead(admin, duplicateFields);
  const requestMerge = () => admin.post(`/leads/${kept.id}/merge`, { duplicateId: duplicate.id });
  return { admin, kept, duplicate, requestMerge };
}

async function handOverLead(admin, leadId) {
  await raiseTask(await admin.createContext(), {
    title: 'Reply',
    leadId,
    deduplicationKey: getHandoverTaskKey(leadId),
  });
}

test('the kept lead has both conversations', async () => {
  const { admin, kept, duplicate, requestMerge } = await createPair();
  for (const { id } of [kept, duplicate]) {
    await readBody(admin.post(`/leads/${id}/interactions`, { channel: 'call', text: 'Asked for prices' }));
  }
  await readBody(requestMerge());
  expect((await readBody(admin.get(`/leads/${kept.id}/interactions`))).items).toHaveLength(2);
});

test('no table refers to the duplicate afterwards', async () => {
  const { admin, duplicate, requestMerge } = await createPair();
  await handOverLead(admin, duplicate.id);
  await readBody(requestMerge());
  expect(await findTablesContaining(server, duplicate.id)).toEqual([]);
});

test('the lead takes the further stage', async () => {
  const { requestMerge } = await createPair({ stage: 'lost' }, { stage: 'trial' });
  expect((await readBody(requestMerge())).stage).toBe('trial');
});

test('the lead takes the number that wrote last', async () => {
  const { admin, duplicate, requestMerge } = await createPair(
    { phone: '11988880001' },
    { phone: '11977770002' },
  );
  await openTestReplyWindow(admin, duplicate.id);
  expect((await readBody(requestMerge())).phone).toBe(duplicate.phone);
});

test('the lead needs the reply that the duplicate needed', async () => {
  const { admin, duplicate, requestMerge } = await createPair();
  await handOverLead(admin, duplicate.id);
  expect((await readBody(requestMerge())).needsReply).toBe(true);
});

test('of two handover tasks, one stays open', async () => {
  const { admin, kept, duplicate, requestMerge } = await createPair();
  for (const { id } of [kept, duplicate]) await handOverLead(admin, id);
  await readBody(requestMerge());
  const tasks = await server.database
    .selectFrom('tasks')
    .select('done')
    .where('leadId', '=', kept.id)
    .orderBy('done')
    .execute();
  expect(tasks).toEqual([{ done: false }, { done: true }]);
});

test('a learner that both leads have is listed once, with the details of both', async () => {
  const { requestMerge } = await createPair(
    { learners: [{ name: 'Tomás', age: 13 }] },
    { learners: [{ name: 'tomas', age: 12, level: 'A2' }, { name: 'Inês' }] },
  );
  expect((await readBody(requestMerge())).learners).toMatchObject([
    { name: 'Tomás', age: 13, level: 'A2' },
    { name: 'Inês' },
  ]);
});

test("a merged learner keeps the duplicate's trial", async () => {
  const learners = [{ name: 'Tomás' }];
  const { admin, kept, duplicate, requestMerge } = await createPair({ learners }, { learners });
  const { id } = await bookTestTrial(admin, (await getUpcomingTestLesson(admin)).id, duplicate.id);
  await readBody(requestMerge());
  expect((await readBody(admin.get(`/leads/${kept.id}/trials`))).items).toMatchObject([
    { id, learnerId: kept.learners[0].id },
  ]);
});

test("of a merged learner's two bookings of one lesson, the marked one stays", async () => {
  const learners = [{ name: 'Tomás' }];
  const { admin, kept, duplicate, requestMerge } = await createPair({ learners }, { learners });
  const lesson = await getTestLesson(admin, (await createTestClass(admin)).id, '2027-03-10');
  await bookTestTrial(admin, lesson.id, kept.id);
  await saveTestGuestMark(admin, await bookTestTrial(admin, lesson.id, duplicate.id), 'present');
  await readBody(requestMerge());
  const { guests } = await readBody(admin.get(`/lessons/${lesson.id}/attendance`));
  expect(guests).toMatchObject([{ mark: 'present' }]);
});

test('returns 409 merge_students_differ when the leads became two students', async () => {
  const { admin, kept, duplicate, requestMerge } = await createPair();
  for (const { id } of [kept, duplicate]) await readBody(admin.post(`/leads/${id}/convert`));
  expect((await requestMerge()).body.code).toBe('merge_students_differ');
});

test('the preview names the phone that is discarded', async () => {
  const { admin, kept, duplicate } = await createPair({ phone: '11988880001' }, { phone: '11977770002' });
  const preview = await readBody(
    admin.get(`/leads/${kept.id}/merge-preview`).query({ duplicateId: duplicate.id }),
  );
  expect(preview.discardedValues).toEqual([
    { field: 'phone', keptValue: kept.phone, discardedValue: duplicate.phone },
  ]);
});
