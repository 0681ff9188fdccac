import { describe, expect, test } from 'vitest';
import { createTestCompany, createTestInvoice, recordTestReceipt } from '../factories/finance.js';
import { addTestGuardian, createTestStudent, createTestTeacher } from '../factories/people.js';
import { SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createSenderFamily } from './selfServiceFixture.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const REFERRAL_TEXT = 'I can’t do that here. Someone from the school will answer you soon.';

async function createDebtorFamily(unitOverrides = {}) {
  const family = await createSenderFamily(server, unitOverrides);
  const invoice = await createTestInvoice(family.admin, family.student.id, { amount: '300.00' });
  return { ...family, invoice };
}

function setPixKey(unitId: string) {
  return server.database
    .insertInto('paymentDetails')
    .values({ unitId, pixKey: 'school@example.com', pixKeyType: 'email', pixCity: 'Sao Paulo' })
    .execute();
}

describe('balance', () => {
  test("states the siblings' next installments as one amount", async () => {
    const { admin, createSibling, receiveMessage, listSentTexts } = await createDebtorFamily();
    await createTestInvoice(admin, (await createSibling()).id, { amount: '250.00' });
    await receiveMessage('Balance?');
    expect(listSentTexts()[0]).toContain(
      'To pay for Bruno Carvalho and Clara Carvalho: R$550.00. Next due date: 10 April 2027.',
    );
  });

  test('states the overdue amount', async () => {
    const { admin, student, receiveMessage, listSentTexts } = await createSenderFamily(server);
    await createTestInvoice(admin, student.id, { firstDueDate: '2027-03-01' });
    await receiveMessage('balance');
    expect(listSentTexts()[0]).toContain('Overdue: R$100.00, since 1 March 2027.');
  });

  test('sends the Pix code for that amount as a message of its own', async () => {
    const { unit, receiveMessage, listSentTexts } = await createDebtorFamily();
    await setPixKey(unit.id);
    await receiveMessage('balance');
    expect(listSentTexts()).toContainEqual(
      expect.stringMatching(/^000201.*school@example.com.*5406300\.00.*6304\w{4}$/),
    );
  });

  test('says so when nothing is owed', async () => {
    const { receiveMessage, listSentTexts } = await createSenderFamily(server);
    await receiveMessage('balance');
    expect(listSentTexts()).toEqual(['You have nothing to pay for Bruno Carvalho.']);
  });

  test('omits what a company pays', async () => {
    const { admin, student, receiveMessage, listSentTexts } = await createSenderFamily(server);
    await createTestInvoice(admin, student.id, { payerId: (await createTestCompany(admin)).id });
    await receiveMessage('balance');
    expect(listSentTexts()).toEqual(['You have nothing to pay for Bruno Carvalho.']);
  });

  test.each([
    ['saldo', 'pt-BR', 'A pagar por Bruno Carvalho: R$\u00a0300,00. Próximo vencimento'],
    ['saldo', 'es', 'Próximo vencimiento'],
    ['balance', 'pt-BR', 'To pay for Bruno Carvalho'],
  ])('"%s" in a unit with language %s is answered with "%s"', async (keyword, language, expectedText) => {
    const { receiveMessage, listSentTexts } = await createDebtorFamily({ language });
    await receiveMessage(keyword);
    expect(listSentTexts()[0]).toContain(expectedText);
  });
});

describe('receipt', () => {
  test('states the latest receipt with its lines', async () => {
    const { admin, student, receiveMessage, listSentTexts } = await createDebtorFamily();
    await recordTestReceipt(admin, student.guardianId, '100.00');
    await recordTestReceipt(admin, student.guardianId, '200.00');
    await receiveMessage('receipt');
    expect(listSentTexts()).toEqual([
      'Receipt 2: R$200.00, received on 10 March 2027 (Cash).\n• Bruno Carvalho · English B1, 1 of 1: R$200.00',
    ]);
  });

  test('skips a voided receipt', async () => {
    const { admin, student, receiveMessage, listSentTexts } = await createDebtorFamily();
    const receipt = await recordTestReceipt(admin, student.guardianId, '100.00');
    await readBody(admin.post(`/receipts/${receipt.id}/void`, { reason: 'Wrong payer' }));
    await receiveMessage('receipt');
    expect(listSentTexts()).toEqual(['You have no receipts yet.']);
  });
});

describe('a shared number', () => {
  test.each(['balance', 'receipt'])(
    'refers "%s" to staff when a guardian who does not pay has it',
    async (keyword) => {
      const { admin, student, receiveMessage, listSentTexts, countUnansweredMessages } =
        await createDebtorFamily();
      await addTestGuardian(admin, student.id, { phone: SENDER_PHONE });
      await receiveMessage(keyword);
      expect([listSentTexts(), await countUnansweredMessages()]).toEqual([[REFERRAL_TEXT], 1]);
    },
  );

  test("omits a sibling's debt when one child has it", async () => {
    const { admin, createSibling, receiveMessage, listSentTexts } = await createDebtorFamily();
    await createTestInvoice(admin, (await createSibling({ phone: SENDER_PHONE })).id, { amount: '250.00' });
    await receiveMessage('balance');
    expect(listSentTexts()[0]).toContain('To pay for Clara Carvalho: R$250.00.');
  });

  test("omits a sibling's part of a receipt when one child has it", async () => {
    const { admin, student, createSibling, receiveMessage, listSentTexts } = await createDebtorFamily();
    await createTestInvoice(admin, (await createSibling({ phone: SENDER_PHONE })).id, { amount: '250.00' });
    await recordTestReceipt(admin, student.guardianId, '550.00');
    await receiveMessage('receipt');
    expect(listSentTexts()).toEqual([
      'Receipt 1: R$250.00, received on 10 March 2027 (Cash).\n• Clara Carvalho · English B1, 1 of 1: R$250.00',
    ]);
  });

  test('includes both children when both have it', async () => {
    const { admin, student, createSibling, receiveMessage, listSentTexts } = await createDebtorFamily();
    await readBody(admin.patch(`/people/${student.id}`, { phone: SENDER_PHONE }));
    await createTestInvoice(admin, (await createSibling({ phone: SENDER_PHONE })).id, { amount: '250.00' });
    await receiveMessage('balance');
    expect(listSentTexts()[0]).toContain('R$550.00');
  });

  test.each([
    [
      "another family's guardian",
      (admin) => createTestStudent(admin, { guardian: { fullName: 'Rita Lima', phone: SENDER_PHONE } }),
    ],
    ['an unrelated student', (admin) => createTestStudent(admin, { phone: SENDER_PHONE })],
    ['a teacher', (admin) => createTestTeacher(admin, { phone: SENDER_PHONE })],
    ['a company', (admin) => createTestCompany(admin, { phone: SENDER_PHONE })],
  ])('gets no answer when %s has it', async (_label, createHolder) => {
    const { admin, receiveMessage, listSentTexts, countUnansweredMessages } = await createDebtorFamily();
    await createHolder(admin);
    await receiveMessage('balance');
    expect([listSentTexts(), await countUnansweredMessages()]).toEqual([[], 1]);
  });
});
