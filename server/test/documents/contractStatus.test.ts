import { describe, expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createTestContract, createTestDocument } from '../factories/documents.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function transferEnrolment({ admin, enrolment }, startDate?: string) {
  const { id: classId } = await createTestClass(admin);
  return readBody(admin.post(`/enrolments/${enrolment.id}/transfer`, { classId, startDate }));
}

describe('an awaiting contract', () => {
  test('is superseded by a newer one from its template', async () => {
    const { generateContract, getContract } = await createTestContract(server);
    await generateContract();
    expect((await getContract()).status).toBe('superseded');
  });

  test('is not superseded by a document from another template', async () => {
    const { admin, student, getContract } = await createTestContract(server);
    await createTestDocument(admin, student.id);
    expect((await getContract()).status).toBe('awaiting');
  });

  test.each(['cancel', 'void'])('is void after POST /enrolments/{id}/%s', async (action) => {
    const { admin, enrolment, getContract } = await createTestContract(server);
    await readBody(admin.post(`/enrolments/${enrolment.id}/${action}`, {}));
    expect((await getContract()).status).toBe('void');
  });

  test("is replaced by the new class's default contract after a transfer", async () => {
    const scenario = await createTestContract(server);
    await readBody(scenario.admin.patch(`/templates/${scenario.input.templateId}`, { isDefault: true }));
    const target = await transferEnrolment(scenario);
    await server.runJobs();
    expect((await scenario.getContract()).status).toBe('superseded');
    expect(await scenario.listUnaccepted()).toMatchObject([{ enrolmentId: target.id }]);
  });

  test('is awaiting again after its scheduled transfer is undone', async () => {
    const scenario = await createTestContract(server);
    await transferEnrolment(scenario, '2027-03-20');
    await readBody(scenario.admin.post(`/enrolments/${scenario.enrolment.id}/undo-change`, {}));
    expect((await scenario.getContract()).status).toBe('awaiting');
  });

  test('cannot be accepted after the payer has changed, and stays on the list', async () => {
    const { admin, student, acceptAs, listUnaccepted } = await createTestContract(server);
    const company = await readBody(admin.post('/payers', { name: 'Acme Ltda.' }));
    await readBody(
      admin.put(`/students/${student.id}/payer`, { payerId: company.id, moveOpenInvoices: true }),
    );
    expect((await acceptAs(admin)).body.code).toBe('contract_payer_changed');
    expect(await listUnaccepted()).toMatchObject([{ contract: { blocker: 'payer_changed' } }]);
  });
});

describe('an accepted contract', () => {
  async function createAcceptedContract() {
    const scenario = await createTestContract(server);
    await readBody(scenario.acceptAs(scenario.mother));
    return scenario;
  }

  test('stays in force until its replacement is accepted', async () => {
    const { mother, generateContract, acceptAs, getContract } = await createAcceptedContract();
    const replacement = await generateContract();
    expect((await getContract()).status).toBe('accepted');
    await readBody(acceptAs(mother, replacement.id));
    expect((await getContract()).status).toBe('superseded');
  });

  test.each([
    ['cancel', 'accepted'],
    ['void', 'void'],
  ])('after POST /enrolments/{id}/%s is %s', async (action, expectedStatus) => {
    const { admin, enrolment, getContract } = await createAcceptedContract();
    await readBody(admin.post(`/enrolments/${enrolment.id}/${action}`, {}));
    expect((await getContract()).status).toBe(expectedStatus);
  });

  test('stays in force after a transfer', async () => {
    const scenario = await createAcceptedContract();
    await transferEnrolment(scenario);
    expect((await scenario.getContract()).status).toBe('accepted');
  });
});
