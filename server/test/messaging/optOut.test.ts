import { describe, expect, test } from 'vitest';
import { isStopCommand } from '../../src/modules/messaging/consentCommands.js';
import { createTestLead } from '../factories/leads.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { createSenderFamily } from '../selfService/selfServiceFixture.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });

describe('isStopCommand', () => {
  test.each([
    'Parar mensagens',
    'Parar promoções',
    'Pare de me mandar mensagens, por favor',
    'Não quero mais receber mensagens',
    'Please stop sending me messages',
    'STOP please',
    'Detener mensajes',
    'No quiero recibir más mensajes',
    'Alto',
  ])('accepts "%s"', (text) => {
    expect(isStopCommand(text, { isFromLead: false })).toBe(true);
  });

  test.each([
    'Vou parar o curso',
    'Cancelar',
    'Não recebi as mensagens',
    'Can I stop by?',
    'Não, mensagem errada',
    '',
  ])('refuses "%s"', (text) => {
    expect(isStopCommand(text, { isFromLead: false })).toBe(false);
  });
});

async function createGuardianChat() {
  const family = await createSenderFamily(server);
  const getOptOut = async () =>
    (await readBody(family.admin.get(`/people/${family.student.id}`))).guardian.whatsappOptOut;
  return { ...family, getOptOut };
}

test('"Parar mensagens" opts the guardian out', async () => {
  const { receiveMessage, getOptOut } = await createGuardianChat();
  await receiveMessage('Parar mensagens');
  expect(await getOptOut()).toBe(true);
});

test('an opt-out is confirmed once', async () => {
  const { receiveMessage, listSentTexts } = await createGuardianChat();
  await receiveMessage('STOP');
  await receiveMessage('STOP');
  expect(listSentTexts()).toEqual([
    'You will get no more WhatsApp messages from Pinheiros. To get them again, reply START.',
  ]);
});

test('START opts the guardian back in', async () => {
  const { receiveMessage, getOptOut } = await createGuardianChat();
  await receiveMessage('STOP');
  await receiveMessage('Start');
  expect(await getOptOut()).toBe(false);
});

test('a keyword is answered without lifting the opt-out', async () => {
  const { receiveMessage, getOptOut, listSentTexts } = await createGuardianChat();
  await receiveMessage('STOP');
  await receiveMessage('receipt');
  expect([listSentTexts().at(-1), await getOptOut()]).toEqual(['You have no receipts yet.', true]);
});

test('a lead\'s "Alto" does not opt out', async () => {
  const { admin, receiveMessage } = await createWhatsAppSchool(server);
  const lead = await createTestLead(admin, { phone: SENDER_PHONE });
  await receiveMessage('Alto');
  expect((await readBody(admin.get(`/leads/${lead.id}`))).replyState).toBe('open');
});
