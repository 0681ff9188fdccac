import { expect, onTestFinished, test, vi } from 'vitest';
import { createTextMessage, createWebhookBody } from '../../dev/whatsAppWebhook.js';
import { jobHandlers } from '../../src/jobHandlers.js';
import { startWorker } from '../../src/jobs/worker.js';
import { createWhatsAppSchool, postWebhook, whatsAppEnvironment } from '../factories/whatsApp.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const STALLED_LEAD_COUNT = 30;
const STALLED_QUESTION = 'Do you teach Latin?';
const pollOptions = { timeout: 30_000 };

function postLeadMessages({ phoneNumberId }, text: string, leadCount: number) {
  const sentAt = server.adapters.clock.getTime();
  const messages = Array.from({ length: leadCount }, (_, index) =>
    createTextMessage({ from: String(5511988880000 + index), text, sentAt }),
  );
  return readBody(postWebhook(server, createWebhookBody(phoneNumberId, { messages })));
}

/** Starts the workers with a backlog of one unit's leads, which the model answers only after the test. */
async function startStalledWorkers() {
  const questions = [];
  let unblockModel;
  const modelPromise = new Promise((resolve) => (unblockModel = resolve));
  const { languageModel } = server.adapters;
  const answer = languageModel.answer.bind(languageModel);
  vi.spyOn(languageModel, 'answer').mockImplementation(async (profile, faq, question, history) => {
    questions.push(question);
    if (question === STALLED_QUESTION) await modelPromise;
    return answer(profile, faq, question, history);
  });
  const stopWorker = await startWorker(server.createContext(), server.pool, jobHandlers);
  onTestFinished(async () => {
    unblockModel();
    await stopWorker();
    await server.pool.query('DELETE FROM graphile_worker._private_jobs');
  });

  const school = await createWhatsAppSchool(server);
  await postLeadMessages(school, STALLED_QUESTION, STALLED_LEAD_COUNT);
  await expect.poll(() => school.listItems('/leads?limit=50'), pollOptions).toHaveLength(STALLED_LEAD_COUNT);
  await expect.poll(() => questions, pollOptions).toContain(STALLED_QUESTION);
  return { questions };
}

test("a unit's backlog of leads does not block a reset mail", async () => {
  await startStalledWorkers();
  const { admin } = await createWhatsAppSchool(server);
  await readBody(createTestClient(server).post('/auth/reset', { email: admin.user.email }));
  await expect
    .poll(() => server.adapters.mailSender.getMessagesTo(admin.user.email), pollOptions)
    .toHaveLength(1);
});

test("a unit's backlog of leads does not block another unit's lead", async () => {
  const { questions } = await startStalledWorkers();
  await postLeadMessages(await createWhatsAppSchool(server), 'Any Saturday classes?', 1);
  await expect.poll(() => questions, pollOptions).toContain('Any Saturday classes?');
});
