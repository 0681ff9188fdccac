import { beforeEach, expect, test } from 'vitest';
import { createPackageFixture } from '../factories/hourPackages.js';
import { approveTestPay, getTestPayMonth, setTestRate } from '../factories/teacherPay.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createPackageFixture(server);
  await setTestRate(fixture.admin, fixture.teacherId);
  await setTestRate(fixture.admin, fixture.teacherId, { hourlyRate: '80', isPrivate: true });
});

async function getGroups() {
  return (await getTestPayMonth(fixture.admin, fixture.teacherId, '2027-03')).groups;
}

test('a private lesson is paid at the private rate', async () => {
  await fixture.holdLesson('2027-03-04', 90);
  expect(await getGroups()).toMatchObject([{ type: 'private', amount: '120.00' }]);
});

test('a no-show is paid', async () => {
  await fixture.holdLesson('2027-03-04', 60, 'absent');
  expect(await getGroups()).toMatchObject([{ type: 'missed', amount: '80.00' }]);
});

test('a cancellation inside the notice period is paid', async () => {
  await fixture.cancelAsStudent((await fixture.bookLesson({ date: '2027-03-10', start: '18:00' })).id);
  expect(await getGroups()).toMatchObject([{ type: 'missed', amount: '80.00' }]);
});

test('a timely cancellation is not paid', async () => {
  await fixture.cancelAsStudent((await fixture.bookLesson()).id);
  expect(await getGroups()).toEqual([]);
});

test('a no-show that is given back after approval is deducted on the next statement', async () => {
  const { admin, teacherId } = fixture;
  const { id } = await fixture.holdLesson('2027-02-25', 60, 'absent');
  await approveTestPay(admin, teacherId, '2027-02');
  await readBody(admin.post(`/private-lessons/${id}/waive`));
  await fixture.holdLesson('2027-03-04', 90);
  expect(await getGroups()).toMatchObject([{ amount: '120.00' }, { type: 'correction', amount: '-80.00' }]);
});

test("a statement stores no copy of the student's name", async () => {
  await fixture.holdLesson('2027-03-04', 90);
  await approveTestPay(fixture.admin, fixture.teacherId, '2027-03');
  expect(await findTablesContaining(server, 'Caio Reis')).not.toContain('statement_lines');
});
