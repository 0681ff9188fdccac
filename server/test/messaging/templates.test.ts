import { describe, expect, test } from 'vitest';
import { validateMessageTemplate } from '../../src/values/messageTemplate.js';
import { createWhatsAppSchool, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const dueTemplate = { name: 'installment_due', languageCode: 'en', status: 'APPROVED', category: 'UTILITY' };

async function listTemplates(unitOverrides = {}) {
  const { admin } = await createWhatsAppSchool(server, {
    whatsappBusinessAccountId: '2002',
    ...unitOverrides,
  });
  return readBody(admin.get('/whatsapp-templates'));
}

describe('GET /whatsapp-templates', () => {
  test.each([
    [{}, { status: 'approved', isMarketing: false }],
    [{ status: 'PENDING' }, { status: 'pending' }],
    [{ status: 'REJECTED' }, { status: 'rejected' }],
    [{ status: 'LIMIT_EXCEEDED' }, { status: 'disabled' }],
    [{ category: 'MARKETING' }, { isMarketing: true }],
    [{ languageCode: 'es' }, { status: 'missing' }],
  ])('a registration with %o gives %o', async (overrides, expectedFields) => {
    server.adapters.whatsAppSender.templates = [{ ...dueTemplate, ...overrides }];
    expect((await listTemplates()).items[0]).toMatchObject({ name: 'installment_due', ...expectedFields });
  });

  test('lists the reminders, the reply opener and the notifications', async () => {
    const purposes = new Set((await listTemplates()).items.map(({ purpose }) => purpose));
    expect([...purposes]).toEqual(['due_reminder', 'overdue_reminder', 'staff_reply', 'notification']);
  });

  test('omits the templates of a topic that goes by email', async () => {
    const names = (await listTemplates()).items.map(({ name }) => name);
    expect(names).toContain('notice_absence');
    expect(names).not.toContain('notice_announcement');
  });

  test("gives a notification's template the title of its kind", async () => {
    const { items } = await listTemplates();
    expect(items.find(({ name }) => name === 'notice_holiday').title).toBe('No lessons: …');
  });

  test('has unknown statuses without a business account id', async () => {
    const { items, failureReason } = await listTemplates({ whatsappBusinessAccountId: null });
    expect([failureReason, items[0].status]).toEqual(['missing_account_id', 'unknown']);
  });

  test.each([
    [190, 'account_fault'],
    [2, 'service_unavailable'],
  ])('reports error code %i as %s', async (errorCode, expectedReason) => {
    server.adapters.whatsAppSender.errorCode = errorCode;
    expect((await listTemplates()).failureReason).toBe(expectedReason);
  });

  test.each([
    ['en', /STOP\.$/],
    ['pt-BR', /PARAR\.$/],
    ['es', /BAJA\.$/],
  ])('every text in %s ends with how to opt out', async (language, expectedEnding) => {
    for (const { registrationText } of (await listTemplates({ language })).items) {
      expect(registrationText).toMatch(expectedEnding);
    }
  });

  test.each(['en', 'pt-BR', 'es'])("every text in %s meets Meta's rules for parameters", async (language) => {
    for (const { name, registrationText } of (await listTemplates({ language })).items) {
      expect(() =>
        validateMessageTemplate(registrationText.replace(/{{\d+}}/g, '{{amount}}'), name),
      ).not.toThrow();
    }
  });
});
