import { expect, test } from 'vitest';
import { createDefaultTemplate } from '../factories/documents.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestFamily, createTestStudent } from '../factories/people.js';
import {
  addTestWaitingStudent,
  createTestRenewalOffer,
  getHoldStatus,
  listNotificationKinds,
  runSeatJob,
} from '../factories/seatHolds.js';
import { createTestSchool, loginAsRole, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const AFTER_OFFER = '2027-03-21T03:00:00Z';

async function createOfferFixture({ autoCollect = true, ...classOverrides } = {}) {
  const family = await createTestFamily(server);
  const { admin, unit, student, mother } = family;
  const offer = await createTestRenewalOffer(admin, student.id, classOverrides);
  await updateTestSettings(server, unit.id, { autoCollect, enrolmentFee: '90.00' });
  return {
    ...family,
    offer,
    postAcceptance: (user = mother, body = {}) => user.post(`/seat-holds/${offer.id}/accept`, body),
    listItems: async (path: string, query = {}) => (await readBody(admin.get(path).query(query))).items,
  };
}

test('an offer enrols nobody', async () => {
  const { offer, listItems } = await createOfferFixture();
  expect(await listItems('/enrolments', { classId: offer.classId })).toEqual([]);
});

test('an offer notifies the payer', async () => {
  const { motherId } = await createOfferFixture();
  expect(await listNotificationKinds(server, motherId)).toEqual(['renewal_offered']);
});

test('an offer states the price after the discount, with no enrolment fee', async () => {
  const { mother, offer } = await createOfferFixture();
  expect((await readBody(mother.get(`/seat-holds/${offer.id}`))).offer).toMatchObject({
    agreedPlan: { total: '1620.00' },
    terms: { enrolmentFee: null },
  });
});

test("acceptance stores the offered price after the class's price has changed", async () => {
  const { admin, offer, postAcceptance, listItems } = await createOfferFixture();
  await readBody(admin.patch(`/classes/${offer.classId}`, { tuitionAmount: '2400', installmentCount: 6 }));
  await readBody(postAcceptance());
  expect(await listItems('/enrolments', { classId: offer.classId })).toMatchObject([
    { startDate: '2027-08-02', terms: { amount: '1620.00', installmentCount: 3 } },
  ]);
});

test('acceptance issues the invoice with auto-collect on', async () => {
  const { postAcceptance, listItems } = await createOfferFixture();
  await readBody(postAcceptance());
  expect(await listItems('/invoices')).toMatchObject([{ total: '1620.00' }]);
});

test('acceptance raises a task instead of an invoice with auto-collect off', async () => {
  const { postAcceptance, listItems } = await createOfferFixture({ autoCollect: false });
  await readBody(postAcceptance());
  expect(await listItems('/invoices')).toEqual([]);
  expect(await listItems('/tasks')).toMatchObject([
    { title: expect.stringContaining('Bruno Carvalho'), done: false },
  ]);
});

test('issuing the invoice completes the task', async () => {
  const { admin, student, offer, postAcceptance, listItems } = await createOfferFixture({
    autoCollect: false,
  });
  await readBody(postAcceptance());
  const [{ id: enrolmentId }] = await listItems('/enrolments', { classId: offer.classId });
  await createTestInvoice(admin, student.id, { enrolmentId, kind: 'tuition', amount: '1620.00' });
  expect((await listItems('/tasks')).filter(({ done }) => !done)).toEqual([]);
});

test('acceptance generates the default contract', async () => {
  const { admin, postAcceptance, listItems } = await createOfferFixture();
  await createDefaultTemplate(admin);
  await readBody(postAcceptance());
  await server.runJobs();
  expect(await listItems('/documents')).toMatchObject([{ kind: 'contract' }]);
});

test('acceptance returns 409 amount_changed for another expectedAmount', async () => {
  const { mother, postAcceptance } = await createOfferFixture();
  expect((await postAcceptance(mother, { expectedAmount: '1500.00' })).body).toMatchObject({
    code: 'amount_changed',
  });
});

test('a guardian who does not pay gets no price and no action', async () => {
  const { father, offer } = await createOfferFixture();
  expect(await readBody(father.get(`/seat-holds/${offer.id}`))).toMatchObject({
    offer: null,
    allowedActions: [],
  });
});

test('a guardian who does not pay cannot accept', async () => {
  const { father, postAcceptance } = await createOfferFixture();
  expect((await postAcceptance(father)).status).toBe(403);
});

test.each([
  ['2012-05-01', 403],
  ['1990-05-01', 200],
])('a student with no guardian, born on %s, gets %i on accepting', async (birthDate, expectedStatus) => {
  const { admin, unit } = await createTestSchool(server);
  const { id: personId } = await createTestStudent(admin);
  await server.pool.query('UPDATE people SET birth_date = $1 WHERE id = $2', [birthDate, personId]);
  const offer = await createTestRenewalOffer(admin, personId);
  const student = await loginAsRole(server, unit.id, 'student', { personId });
  expect((await student.post(`/seat-holds/${offer.id}/accept`, {})).status).toBe(expectedStatus);
});

test.each([
  ['2027-03-21T02:59:00Z', 200],
  [AFTER_OFFER, 409],
])('acceptance at %s of an offer through 20 March returns %i', async (instant, expectedStatus) => {
  const { postAcceptance } = await createOfferFixture();
  server.adapters.clock.setTime(instant);
  expect((await postAcceptance()).status).toBe(expectedStatus);
});

test('an override of the waiting list does not take an offered seat', async () => {
  const { admin, offer } = await createOfferFixture({ capacity: 1 });
  const { id: studentId } = await createTestStudent(admin);
  const response = await admin.post('/enrolments', {
    classId: offer.classId,
    studentId,
    overridesWaitingList: true,
  });
  expect(response.body).toMatchObject({ code: 'class_full' });
});

test('a declined offer passes its seat to the waiting list', async () => {
  const { admin, mother, offer } = await createOfferFixture({ capacity: 1 });
  const entry = await addTestWaitingStudent(admin, offer.classId);
  await readBody(mother.post(`/seat-holds/${offer.id}/decline`));
  expect(await getHoldStatus(admin, entry)).toBe('held');
});

test('an expired offer can be accepted after staff extend it', async () => {
  const { admin, offer, postAcceptance } = await createOfferFixture();
  await runSeatJob(server, AFTER_OFFER);
  await readBody(admin.post(`/seat-holds/${offer.id}/extend`, { endDate: '2027-03-25' }));
  expect((await postAcceptance()).status).toBe(200);
});

test('an expired offer does not reopen once its seat has passed on', async () => {
  const { admin, offer } = await createOfferFixture({ capacity: 1 });
  await addTestWaitingStudent(admin, offer.classId);
  await runSeatJob(server, AFTER_OFFER);
  const response = await admin.post(`/seat-holds/${offer.id}/extend`, { endDate: '2027-03-25' });
  expect(response.body).toMatchObject({ code: 'class_full' });
});

test.each(['2027-03-09', '2027-12-16'])('an offer cannot end on %s', async (endDate) => {
  const { admin, offer } = await createOfferFixture();
  expect((await admin.post(`/seat-holds/${offer.id}/extend`, { endDate })).status).toBe(400);
});

test('deleting the class tells a payer who had read the offer', async () => {
  const { admin, offer, motherId } = await createOfferFixture();
  await server.pool.query('UPDATE notifications SET read_at = now() WHERE record_id = $1', [offer.id]);
  await readBody(admin.delete(`/classes/${offer.classId}`));
  expect(await listNotificationKinds(server, motherId)).toEqual(['seat_withdrawn']);
});
