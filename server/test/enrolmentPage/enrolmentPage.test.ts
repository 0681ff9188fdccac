import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestLead } from '../factories/leads.js';
import { createTestSchool } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const visitor = createTestClient(server);
const form = {
  name: 'Rita Alves',
  phone: '11 95555-4444',
  consent: 'yes',
  learnerName: ['Tomás', 'Inês', ''],
  learnerAge: ['13', '', ''],
};

async function createPageFixture() {
  const { unit, admin } = await createTestSchool(server);
  const { url } = await readBody(admin.patch('/enrolment-page', { isEnabled: true }));
  const path = new URL(url).pathname;
  return {
    unit,
    admin,
    path,
    submitForm: (overrides = {}) =>
      visitor
        .post(path)
        .type('form')
        .send({ ...form, ...overrides }),
    async listLeads() {
      const { items } = await readBody(admin.get('/leads'));
      return Promise.all(items.map(({ id }) => readBody(admin.get(`/leads/${id}`))));
    },
  };
}

describe('the page', () => {
  test('is off in a new school', async () => {
    const { unit } = await createTestSchool(server);
    expect((await visitor.get(`/enrol/${unit.id}`)).status).toBe(404);
  });

  test('accepts no form once it is turned off', async () => {
    const { admin, submitForm, listLeads } = await createPageFixture();
    await readBody(admin.patch('/enrolment-page', { isEnabled: false }));
    expect((await submitForm()).status).toBe(404);
    expect(await listLeads()).toEqual([]);
  });

  test('lists a class with its free seats, and without its teacher or students', async () => {
    const { admin, path } = await createPageFixture();
    const { studentName, teacherName } = await createTestEnrolment(admin);
    const { text } = await visitor.get(path);
    expect(text).toContain('<strong>English B1</strong><span>11 seats</span>');
    expect(text).not.toMatch(new RegExp(`${studentName}|${teacherName}`));
  });

  test('omits a full class and a one-seat class', async () => {
    const { admin, path } = await createPageFixture();
    const { id: classId } = await createTestClass(admin, { name: 'Full class', capacity: 2 });
    await Promise.all([1, 2].map(() => createTestEnrolment(admin, { classId })));
    await createTestClass(admin, { name: 'Private class', capacity: 1 });
    expect((await visitor.get(path)).text).not.toMatch(/Full class|Private class/);
  });

  test.each([
    ['pt-BR', 'Turmas com vagas'],
    ['es-MX', 'Grupos con plazas'],
  ])("follows the browser's language %s", async (language, expectedText) => {
    const { path } = await createPageFixture();
    expect((await visitor.get(path).set('Accept-Language', language)).text).toContain(expectedText);
  });
});

describe('the form', () => {
  test('creates a lead with its learners', async () => {
    const { submitForm, listLeads } = await createPageFixture();
    await submitForm();
    expect(await listLeads()).toMatchObject([
      {
        name: 'Rita Alves',
        phone: '+5511955554444',
        source: 'website',
        learners: [
          { name: 'Tomás', age: 13 },
          { name: 'Inês', age: null },
        ],
      },
    ]);
  });

  test('stores the consent in the words that were shown', async () => {
    const { unit, path } = await createPageFixture();
    await visitor.post(`${path}?language=es`).type('form').send(form);
    const consents = await server.database
      .selectFrom('leadConsents')
      .selectAll()
      .where('unitId', '=', unit.id)
      .execute();
    expect(consents).toMatchObject([
      { givenByName: 'Rita Alves', wording: expect.stringContaining('Acepto que') },
    ]);
  });

  test('raises a task that names the chosen class', async () => {
    const { admin, submitForm } = await createPageFixture();
    await submitForm({ learnerClassId: (await createTestClass(admin)).id });
    const { items } = await readBody(admin.get('/tasks'));
    expect(items).toMatchObject([{ note: expect.stringContaining('Tomás: English B1') }]);
  });

  test('its task is completed when the family is enrolled', async () => {
    const { admin, submitForm, listLeads } = await createPageFixture();
    await submitForm();
    const [{ id: leadId }] = await listLeads();
    const learners = [{ fullName: 'Tomás', classId: (await createTestClass(admin)).id }];
    await readBody(admin.post('/family-enrolments', { leadId, adults: [], learners }));
    expect((await readBody(admin.get('/tasks?done=false'))).items).toEqual([]);
  });

  test('answers the same for a known phone', async () => {
    const { submitForm } = await createPageFixture();
    const responses = [await submitForm(), await submitForm()];
    const [first, second] = responses.map(({ status, text, headers }) => [status, text, headers.location]);
    expect(first[0]).toBe(303);
    expect(second).toEqual(first);
  });

  test('adds only the new learners to an open lead with the same phone', async () => {
    const { admin, submitForm, listLeads } = await createPageFixture();
    await createTestLead(admin, { name: 'Rita', phone: form.phone, learners: [{ name: 'Tomas' }] });
    await submitForm();
    expect(await listLeads()).toMatchObject([
      { name: 'Rita', learners: [{ name: 'Tomas' }, { name: 'Inês' }] },
    ]);
  });

  test.each([{ consent: '' }, { phone: '12' }, { name: ' ' }, { learnerName: '' }, { learnerAge: 'nine' }])(
    'returns 400 and stores nothing for %o',
    async (overrides) => {
      const { submitForm, listLeads } = await createPageFixture();
      expect((await submitForm(overrides)).status).toBe(400);
      expect(await listLeads()).toEqual([]);
    },
  );

  test('keeps the typed values of a refused form, as text', async () => {
    const { submitForm } = await createPageFixture();
    const { text } = await submitForm({ name: 'Rita "<Alves>"', phone: '12' });
    expect(text).toContain('value="Rita &quot;&lt;Alves&gt;&quot;"');
  });

  test('returns 429 for the eleventh request in an hour', async () => {
    const { submitForm } = await createPageFixture();
    for (let index = 0; index < 10; index++) expect((await submitForm()).status).toBe(303);
    expect((await submitForm()).status).toBe(429);
  });
});
