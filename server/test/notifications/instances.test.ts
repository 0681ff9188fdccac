import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCloudApiSender } from '../../src/integrations/cloudApi/cloudApiSender.js';
import { createSmtpMailSender } from '../../src/integrations/mailSender.js';
import { unlockAbandonedJobs } from '../../src/jobs/unlockAbandonedJobs.js';
import { startServer } from '../../src/startServer.js';
import { createTestAnnouncement } from '../factories/notifications.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { respondWith, startLoopbackServer } from '../support/loopbackServer.js';
import { startLoopbackSmtpServer } from '../support/loopbackSmtpServer.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const FAMILY_COUNT_PER_CHANNEL = 12;
const WAIT_TIMEOUT_MS = 40_000;
const indexes = Array.from({ length: FAMILY_COUNT_PER_CHANNEL }, (_value, index) => index + 10);
const phones = indexes.map((index) => `+55119888800${index}`);
const emails = indexes.map((index) => `parent${index}@example.com`);

async function countDueJobs() {
  const { rowCount } = await server.pool.query('SELECT FROM graphile_worker.jobs WHERE run_at <= now()');
  return rowCount;
}

/** A stopping instance can leave a finished job locked, which runs again after a minute. */
async function expireJobLocks() {
  await server.pool.query(
    "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'",
  );
  await unlockAbandonedJobs(server.database);
}

test(
  'two instances that restart during an announcement send each recipient one copy',
  { timeout: 120_000 },
  async () => {
    const { admin } = await createTestSchool(server, { whatsappPhoneNumberId: randomUUID() });
    await readBody(admin.patch('/notification-settings', { topic: 'announcement', channel: 'whatsapp' }));
    for (const contact of [...phones.map((phone) => ({ phone })), ...emails.map((email) => ({ email }))])
      await createTestStudent(admin, { guardian: { fullName: 'Paula Carvalho', ...contact } });

    const whatsApp = await startLoopbackServer((...exchange) =>
      respondWith(200, { messages: [{ id: `wamid.${randomUUID()}` }] })(...exchange),
    );
    const smtp = await startLoopbackSmtpServer();
    const startInstance = () =>
      startServer(server.config, {
        ...server.adapters,
        whatsAppSender: createCloudApiSender({ apiUrl: whatsApp.url, accessToken: 'token' }),
        mailSender: createSmtpMailSender({ SMTP_URL: smtp.createUrl(), MAIL_FROM: 'school@example.com' }),
      });
    const startInstances = async () => [await startInstance(), await startInstance()];
    let instances = await startInstances();
    const stopInstances = async () => void (await Promise.all(instances.map((instance) => instance.stop())));
    onTestFinished(stopInstances);

    await createTestAnnouncement(admin);
    await vi.waitUntil(() => whatsApp.requests.length > 0, { timeout: WAIT_TIMEOUT_MS, interval: 1 });
    await stopInstances();
    await expireJobLocks();
    instances = await startInstances();
    await vi.waitUntil(async () => (await countDueJobs()) === 0, WAIT_TIMEOUT_MS);

    expect({
      phones: whatsApp.requests.map(({ body }) => body.to).toSorted(),
      emails: smtp.deliveries.flatMap(({ recipients }) => recipients).toSorted(),
    }).toEqual({ phones, emails });
  },
);
