import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestInvoice, recordTestReceipt } from '../factories/finance.js';
import { createTestLead } from '../factories/leads.js';
import { addTestGuardian, createTestStudent } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createFamilyFixture, rita } from './familyFixture.js';

const server = await startTestServer();
const firstPayment = { method: 'pix' };

async function createFullClass(admin) {
  const { id: classId } = await createTestClass(admin, { capacity: 1, tuitionAmount: '900' });
  await createTestEnrolment(admin, { classId });
  return classId;
}

describe('the first payment', () => {
  test('the preview totals the first installments and the books', async () => {
    const { previewFamily } = await createFamilyFixture(server);
    expect(await previewFamily()).toMatchObject({
      firstPayment: { tuitionAmount: '600.00', materialAmount: '140.00', amountDue: '740.00' },
      laterTuition: { amount: '2400.00' },
    });
  });

  test('the preview stores nothing', async () => {
    const { previewFamily, listItems } = await createFamilyFixture(server);
    await previewFamily();
    expect(await listItems('/people?kind=student')).toEqual([]);
    expect(await listItems('/guardians')).toEqual([]);
  });

  test('a secretary takes one receipt for both siblings', async () => {
    const { unit, tomas, ines, admin } = await createFamilyFixture(server);
    const secretary = await loginAsRole(server, unit.id, 'secretary');
    const body = { adults: [rita], learners: [tomas, ines], firstPayment, invite: true };
    const { receipt } = await readBody(secretary.post('/family-enrolments', body));
    const { payerName, amount, payments } = await readBody(admin.get(`/receipts/${receipt.id}`));
    expect({ payerName, amount }).toEqual({ payerName: 'Rita Alves', amount: '740.00' });
    expect(payments.map((payment) => payment.amount).sort()).toEqual(['270.00', '330.00', '60.00', '80.00']);
  });

  test('includes the enrolment fee of each learner', async () => {
    const { previewFamily } = await createFamilyFixture(server, { enrolmentFee: '50' });
    expect((await previewFamily()).firstPayment).toMatchObject({ feeAmount: '100.00', amountDue: '840.00' });
  });

  test("is lowered by the payer's credit", async () => {
    const { admin, previewFamily } = await createFamilyFixture(server);
    const guardian = await addTestGuardian(admin, (await createTestStudent(admin)).id, { pays: true });
    await recordTestReceipt(admin, guardian.id, '100');
    const preview = await previewFamily({ adults: [{ guardianId: guardian.id }] });
    expect(preview.firstPayment).toMatchObject({ creditAmount: '100.00', amountDue: '640.00' });
  });

  test('records no receipt when nothing is due', async () => {
    const { postFamily, tomas } = await createFamilyFixture(server, { autoCollect: false });
    const { receipt } = await readBody(
      postFamily({ learners: [{ ...tomas, materialIds: [] }], firstPayment }),
    );
    expect(receipt).toBeNull();
  });

  test('returns 409 amount_changed when the amount differs from the preview', async () => {
    const { postFamily } = await createFamilyFixture(server);
    const { body } = await postFamily({ firstPayment, expectedAmount: '700' });
    expect(body).toMatchObject({ code: 'amount_changed', details: { amount: '740.00' } });
  });

  test('a repeat with the same Idempotency-Key returns the first receipt', async () => {
    const { postFamily } = await createFamilyFixture(server);
    const key = crypto.randomUUID();
    const sendRequest = () => readBody(postFamily({ firstPayment }).set('Idempotency-Key', key));
    const { receipt } = await sendRequest();
    expect((await sendRequest()).receipt).toEqual(receipt);
  });
});

describe('a single enrolment', () => {
  async function createRequest() {
    const { admin, tomas } = await createFamilyFixture(server);
    const { id: studentId } = await createTestStudent(admin);
    return { admin, body: { studentId, classId: tomas.classId, materialIds: tomas.materialIds } };
  }

  test('previews its first payment', async () => {
    const { admin, body } = await createRequest();
    const preview = await readBody(admin.post('/enrolments/first-payment-preview', body));
    expect(preview.amountDue).toBe('410.00');
  });

  test('takes its first payment, and leaves an earlier debt alone', async () => {
    const { admin, body } = await createRequest();
    await createTestInvoice(admin, body.studentId);
    const { receiptId } = await readBody(admin.post('/enrolments', { ...body, firstPayment }));
    const { payments } = await readBody(admin.get(`/receipts/${receiptId}`));
    expect(payments.map((payment) => payment.amount).sort()).toEqual(['330.00', '80.00']);
  });
});

describe('seats and books', () => {
  test('a full class for the second learner stores nothing of the family', async () => {
    const { admin, postFamily, listItems, tomas, ines } = await createFamilyFixture(server);
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    const learners = [tomas, ines].map((learner) => ({ ...learner, classId }));
    const { body } = await postFamily({ learners, firstPayment, invite: true });
    expect(body).toMatchObject({ code: 'class_full', details: { path: 'learners.1' } });
    for (const path of ['/people?kind=student', '/guardians', '/invoices']) {
      expect(await listItems(path)).toEqual([]);
    }
  });

  test('a sibling on a waiting list is not charged', async () => {
    const { admin, postFamily, tomas, ines } = await createFamilyFixture(server);
    const waitingLearner = { ...ines, classId: await createFullClass(admin), joinsWaitingList: true };
    expect(await readBody(postFamily({ learners: [tomas, waitingLearner], firstPayment }))).toMatchObject({
      receipt: { amount: '410.00' },
      waitingLearners: [{ fullName: 'Inês Alves' }],
    });
  });

  test('siblings who choose the same copy get one each', async () => {
    const { postFamily, tomas } = await createFamilyFixture(server);
    const family = await readBody(postFamily({ learners: [tomas, { ...tomas, fullName: 'Rui Alves' }] }));
    expect(family.firstPayment.materialAmount).toBe('160.00');
  });

  test('returns 409 when the siblings need more copies than are left', async () => {
    const { postFamily, ines } = await createFamilyFixture(server);
    const { body } = await postFamily({ learners: [ines, { ...ines, fullName: 'Rui Alves' }] });
    expect(body).toMatchObject({ code: 'material_unavailable', details: { path: 'learners.1' } });
  });
});

describe('members', () => {
  test('links both adults to each learner, and the first one pays', async () => {
    const { admin, postFamily } = await createFamilyFixture(server);
    const { learners } = await readBody(
      postFamily({ adults: [rita, { fullName: 'Nuno Alves', phone: rita.phone }] }),
    );
    const { guardians } = await readBody(admin.get(`/students/${learners[1].studentId}/overview`));
    expect(guardians).toMatchObject([
      { fullName: 'Rita Alves', isDefaultPayer: true },
      { fullName: 'Nuno Alves', pays: false },
    ]);
  });

  test('an existing student with another payer shares the receipt and keeps that payer', async () => {
    const { admin, postFamily, tomas, ines } = await createFamilyFixture(server);
    const { id: studentId, payerId } = await createTestStudent(admin, { guardianName: 'Nuno Alves' });
    const { receipt } = await readBody(
      postFamily({ learners: [{ ...tomas, studentId }, ines], firstPayment }),
    );
    expect(receipt.amount).toBe('740.00');
    expect((await readBody(admin.get(`/people/${studentId}`))).payerId).toBe(payerId);
  });

  test('a learner with no adult pays and is invited', async () => {
    const { admin, postFamily, tomas } = await createFamilyFixture(server);
    const learners = [{ ...tomas, email: 'tomas@example.com' }];
    const { invitation } = await readBody(postFamily({ adults: [], learners, invite: true }));
    expect((await readBody(admin.get(`/users/${invitation.userId}`))).role).toBe('student');
  });

  test('several learners need an adult', async () => {
    const { postFamily } = await createFamilyFixture(server);
    expect((await postFamily({ adults: [] })).body.details.fields).toEqual([
      { field: 'adults', reason: 'required' },
    ]);
  });

  test('invites the paying adult', async () => {
    const { admin, postFamily } = await createFamilyFixture(server);
    const { invitation } = await readBody(postFamily({ invite: true }));
    const user = await readBody(admin.get(`/users/${invitation.userId}`));
    expect(user).toMatchObject({ role: 'guardian', email: rita.email });
  });

  test('does not invite an adult who has an account', async () => {
    const { postFamily, listItems, tomas, ines } = await createFamilyFixture(server);
    await readBody(postFamily({ learners: [tomas], invite: true }));
    const [{ id: guardianId }] = await listItems('/guardians');
    const family = await readBody(postFamily({ adults: [{ guardianId }], learners: [ines], invite: true }));
    expect(family).toMatchObject({ invitation: null, contact: { invitationState: 'has_account' } });
  });

  test("stores the paying adult's refusal of WhatsApp messages", async () => {
    const { postFamily, listItems } = await createFamilyFixture(server);
    await readBody(postFamily({ whatsappOptOut: true }));
    expect(await listItems('/guardians')).toMatchObject([{ whatsappOptOut: true }]);
  });
});

describe('POST /family-enrolments/check', () => {
  async function checkMembers(admin, members) {
    return (
      await admin.post('/family-enrolments/check', {
        adults: [],
        learners: [{ fullName: 'Rui' }],
        ...members,
      })
    ).body;
  }

  test('names the adult whose phone is known', async () => {
    const { admin } = await createFamilyFixture(server);
    const { id } = await addTestGuardian(admin, (await createTestStudent(admin)).id, { phone: rita.phone });
    expect(await checkMembers(admin, { adults: [rita] })).toMatchObject({
      code: 'possible_duplicate',
      details: { path: 'adults.0', candidates: [{ id, kind: 'guardian' }] },
    });
  });

  test("names the learner who is already the adult's child", async () => {
    const { admin } = await createFamilyFixture(server);
    const { id, guardianId } = await createTestStudent(admin, { fullName: 'Rui', guardian: rita });
    const { details } = await checkMembers(admin, { adults: [{ guardianId }] });
    expect(details).toMatchObject({ path: 'learners.0', candidates: [{ id }] });
  });

  test('gives an invalid field its path', async () => {
    const { admin } = await createFamilyFixture(server);
    const { details } = await checkMembers(admin, { adults: [{ ...rita, phone: '12' }] });
    expect(details.fields).toEqual([{ field: 'adults.0.phone', reason: 'invalid_phone' }]);
  });
});

describe('from a lead', () => {
  async function createLeadFixture() {
    const fixture = await createFamilyFixture(server);
    const lead = await createTestLead(fixture.admin, { learners: [{ name: 'Tomás' }, { name: 'Inês' }] });
    const learners = [fixture.tomas, fixture.ines].map((learner, index) => ({
      ...learner,
      leadLearnerId: lead.learners[index].id,
    }));
    return { ...fixture, leadId: lead.id, learners };
  }

  test('wins the lead and links each learner to their student', async () => {
    const { admin, postFamily, leadId, learners } = await createLeadFixture();
    const family = await readBody(postFamily({ leadId, learners }));
    expect(await readBody(admin.get(`/leads/${leadId}`))).toMatchObject({
      stage: 'won',
      learners: family.learners.map(({ studentId }) => ({ studentId })),
    });
  });

  test('leaves the lead open when every learner waits', async () => {
    const { admin, postFamily, leadId, learners } = await createLeadFixture();
    const waitingLearner = { ...learners[0], classId: await createFullClass(admin), joinsWaitingList: true };
    await readBody(postFamily({ leadId, learners: [waitingLearner] }));
    expect((await readBody(admin.get(`/leads/${leadId}`))).stage).toBe('new');
  });

  async function createHeldSeatFixture() {
    const { unit, admin, postFamily, listItems, leadId, learners } = await createLeadFixture();
    const classId = await createFullClass(admin);
    const waitingLearner = { ...learners[0], classId, joinsWaitingList: true };
    await readBody(postFamily({ leadId, learners: [waitingLearner] }));
    await readBody(admin.patch(`/classes/${classId}`, { capacity: 2 }));
    const [hold] = await listItems(`/seat-holds?classId=${classId}`);
    return { unit, admin, hold, getLead: () => readBody(admin.get(`/leads/${leadId}`)) };
  }

  test('wins the lead when the family accepts the seat that it waited for', async () => {
    const { unit, admin, hold, getLead } = await createHeldSeatFixture();
    const { guardianId } = await readBody(admin.get(`/people/${hold.studentId}`));
    const guardian = await loginAsRole(server, unit.id, 'guardian', { guardianId });
    await readBody(guardian.post(`/seat-holds/${hold.id}/accept`));
    expect(await getLead()).toMatchObject({ stage: 'won', studentId: hold.studentId });
  });

  test('wins the lead when staff enrol its waiting learner in another class', async () => {
    const { admin, hold, getLead } = await createHeldSeatFixture();
    await createTestEnrolment(admin, { studentId: hold.studentId });
    expect((await getLead()).stage).toBe('won');
  });

  test('returns 409 lead_already_converted when a colleague enrolled the learner first', async () => {
    const { postFamily, leadId, learners } = await createLeadFixture();
    await readBody(postFamily({ leadId, learners }));
    const { body } = await postFamily({ leadId, learners, adults: [{ fullName: 'Rita' }] });
    expect(body.code).toBe('lead_already_converted');
  });
});

describe('GET /classes/suggestions', () => {
  test('lists a class of the level first, and no full class', async () => {
    const { admin, listItems } = await createFamilyFixture(server);
    await createTestClass(admin, { name: 'Young C1', level: 'C1' });
    const { id: classId } = await createTestClass(admin, { name: 'Adults C1', level: 'C1', capacity: 1 });
    await createTestEnrolment(admin, { classId });
    const classes = await listItems('/classes/suggestions?level=c1');
    expect(classes.map(({ name }) => name)).toEqual(['Young C1', 'Kids A1', 'Teens A2']);
  });

  test("prefers the class whose students are of the learner's age", async () => {
    const { admin, listItems, tomas } = await createFamilyFixture(server);
    const { id: studentId } = await createTestStudent(admin, { birthDate: '2013-01-05' });
    await createTestEnrolment(admin, { classId: tomas.classId, studentId });
    expect((await listItems('/classes/suggestions?age=13'))[0].name).toBe('Teens A2');
  });
});
