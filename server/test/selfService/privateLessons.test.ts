import { expect, test } from 'vitest';
import { postTestBooking, sellTestPackage } from '../factories/hourPackages.js';
import { whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createSenderFamily } from './selfServiceFixture.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const LESSON_TITLE = 'Thu 18 Mar, 14:00';

async function createPrivateFamily() {
  const family = await createSenderFamily(server);
  const { id } = await sellTestPackage(family.admin, { studentId: family.student.id });
  await readBody(postTestBooking(family.admin, id));
  return family;
}

test('the next lessons name a private lesson', async () => {
  const { receiveMessage, listSentTexts } = await createPrivateFamily();
  await receiveMessage('lessons');
  expect(listSentTexts().at(-1)).toContain(`${LESSON_TITLE} · Bruno Carvalho · Private lesson`);
});

test('an absence from a private lesson asks to cancel it', async () => {
  const { admin, receiveMessage, selectRow } = await createPrivateFamily();
  await receiveMessage('absence');
  await selectRow(LESSON_TITLE);
  expect((await readBody(admin.get('/lesson-requests'))).items).toMatchObject([{ kind: 'cancel' }]);
});

test('the reply to an absence from a private lesson states the notice period', async () => {
  const { receiveMessage, selectRow, listSentTexts } = await createPrivateFamily();
  await receiveMessage('absence');
  await selectRow(LESSON_TITLE);
  expect(listSentTexts().at(-1)).toContain('With less than 24 h of notice');
});
