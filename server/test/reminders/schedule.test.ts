import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createUnitContext } from '../../src/access/unitContext.js';
import { queueScheduledReminders, queueUnitReminders } from '../../src/modules/reminders/scheduleService.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { updateTestSettings } from '../factories/users.js';
import { createWhatsAppSchool, SENDER_PHONE } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** One installment of 100.00, due on 10 April 2027. reminderDaysBefore is 3. */
async function createDebtor(studentOverrides = {}, unitOverrides = {}) {
  const { unit, admin, listItems } = await createWhatsAppSchool(server, unitOverrides);
  const student = await createTestStudent(admin, { phone: SENDER_PHONE, ...studentOverrides });
  const invoice = await createTestInvoice(admin, student.id);
  /** `localTime` is in São Paulo. */
  const createContextAt = (localTime: string) => {
    server.adapters.clock.setTime(`${localTime}:00-03:00`);
    return createUnitContext(server.createContext(), unit.id);
  };
  const runScheduleAt = async (localTime: string) => {
    await queueUnitReminders(await createContextAt(localTime));
    await server.runJobs();
    return listItems('/messages');
  };
  return { unit, admin, student, invoice, listItems, createContextAt, runScheduleAt };
}

test('reminders go on the 7th and the 11th for a due date of the 10th', async () => {
  const { runScheduleAt, listItems } = await createDebtor();
  for (let day = 5; day <= 16; day++) await runScheduleAt(`2027-04-${String(day).padStart(2, '0')}T09:00`);
  expect(await listItems('/messages')).toMatchObject([
    { kind: 'overdue_reminder', status: 'sent', createdAt: '2027-04-11T12:00:00.000Z' },
    { kind: 'due_reminder', status: 'sent', createdAt: '2027-04-07T12:00:00.000Z' },
  ]);
});

test.each([
  ['2027-04-07T08:59', []],
  ['2027-04-07T21:00', []],
  ['2027-04-09T09:00', ['due_reminder']],
  ['2027-04-10T09:00', ['due_reminder']],
  ['2027-04-13T09:00', ['overdue_reminder']],
  ['2027-04-14T09:00', []],
])('a first run at %s sends %j', async (localTime, expectedKinds) => {
  const messages = await (await createDebtor()).runScheduleAt(localTime);
  expect(messages.map((message) => message.kind)).toEqual(expectedKinds);
});

test('a due reminder is not caught up after the due date', async () => {
  const { unit, runScheduleAt } = await createDebtor();
  await updateTestSettings(server, unit.id, { reminderDaysBefore: 0 });
  expect(await runScheduleAt('2027-04-11T09:00')).toMatchObject([{ kind: 'overdue_reminder' }]);
});

test('a reminder that an expired token stopped is sent an hour later', async () => {
  const { runScheduleAt } = await createDebtor();
  server.adapters.whatsAppSender.errorCode = 190;
  await runScheduleAt('2027-04-07T09:00');
  server.adapters.whatsAppSender.errorCode = null;
  expect(await runScheduleAt('2027-04-07T10:00')).toMatchObject([{ kind: 'due_reminder', status: 'sent' }]);
});

test('a reminder without a phone is sent once the phone is added', async () => {
  const { admin, student, runScheduleAt } = await createDebtor({ phone: null });
  await runScheduleAt('2027-04-07T09:00');
  await readBody(admin.patch(`/people/${student.id}`, { phone: SENDER_PHONE }));
  expect(await runScheduleAt('2027-04-07T09:15')).toMatchObject([{ status: 'sent' }]);
});

test('an undeliverable reminder is not attempted again at the same number', async () => {
  const { runScheduleAt } = await createDebtor();
  server.adapters.whatsAppSender.errorCode = 131026;
  await runScheduleAt('2027-04-07T09:00');
  await runScheduleAt('2027-04-08T09:00');
  expect(server.adapters.whatsAppSender.attempts).toHaveLength(1);
});

async function postponeInvoice({ admin, invoice }, dueDate: string) {
  await readBody(admin.patch(`/installments/${invoice.installments[0].id}`, { dueDate }));
}

test('a postponed installment is reminded again before its new due date', async () => {
  const debtor = await createDebtor();
  await debtor.runScheduleAt('2027-04-07T09:00');
  await postponeInvoice(debtor, '2027-04-25');
  expect(await debtor.runScheduleAt('2027-04-22T09:00')).toMatchObject([
    { status: 'sent', text: expect.stringContaining('25 April') },
    { status: 'sent', text: expect.stringContaining('10 April') },
  ]);
});

test('a queued reminder is not sent after its installment is postponed', async () => {
  const debtor = await createDebtor();
  await queueUnitReminders(await debtor.createContextAt('2027-04-11T09:00'));
  await postponeInvoice(debtor, '2027-04-25');
  expect(await debtor.runScheduleAt('2027-04-11T09:01')).toMatchObject([{ reason: 'nothing_due' }]);
});

test('three concurrent runs send once', async () => {
  const context = await (await createDebtor()).createContextAt('2027-04-07T09:00');
  await Promise.all([1, 2, 3].map(() => queueUnitReminders(context)));
  await server.runJobs();
  expect(server.adapters.whatsAppSender.attempts).toHaveLength(1);
});

test("a reminder is a template whose parameters are the tags in order, in the unit's language", async () => {
  await (await createDebtor({}, { language: 'pt-BR' })).runScheduleAt('2027-04-07T09:00');
  expect(server.adapters.whatsAppSender.attempts[0].content).toEqual({
    type: 'template',
    name: 'installment_due',
    languageCode: 'pt_BR',
    parameters: ['Ana Ribeiro', 'Pinheiros', 'R$\u00a0100,00', 'Ana Ribeiro', '10 de abril de 2027'],
  });
});

test('a reminder goes to the guardian when there is one', async () => {
  const guardian = { fullName: 'Paula Carvalho', phone: '+5511977776666' };
  await (await createDebtor({ guardian })).runScheduleAt('2027-04-07T09:00');
  expect(server.adapters.whatsAppSender.attempts).toMatchObject([{ recipient: { phone: guardian.phone } }]);
});

test('an overdue reminder states the unpaid principal with the late fee', async () => {
  const { unit, admin, invoice, runScheduleAt } = await createDebtor();
  await updateTestSettings(server, unit.id, { lateFeePct: 2 });
  await recordTestPayment(admin, invoice.installments[0].id, '60.00');
  expect((await runScheduleAt('2027-04-11T09:00'))[0].text).toContain('R$40.80');
});

test.each([
  [{ phone: null }, 'missing_phone'],
  [{ phone: '+55123' }, 'invalid_phone'],
  [{ whatsappOptOut: true }, 'opted_out'],
])('a payer with %j is logged as not_sent with reason %s', async (columns, reason) => {
  const { student, runScheduleAt } = await createDebtor();
  await server.database.updateTable('people').set(columns).where('id', '=', student.id).execute();
  expect(await runScheduleAt('2027-04-07T09:00')).toMatchObject([{ status: 'not_sent', reason }]);
  expect(server.adapters.whatsAppSender.attempts).toEqual([]);
});

test('a cancelled invoice is not reminded', async () => {
  const { admin, invoice, runScheduleAt } = await createDebtor();
  await readBody(admin.post(`/invoices/${invoice.id}/cancel`));
  expect(await runScheduleAt('2027-04-11T09:00')).toEqual([]);
});

test('a unit without a phone number id queues nothing', async () => {
  const { runScheduleAt } = await createDebtor({}, { whatsappPhoneNumberId: null });
  expect(await runScheduleAt('2027-04-07T09:00')).toEqual([]);
});

test('the scheduled job uses the local time of each unit', async () => {
  const saoPaulo = await createDebtor();
  const lisbon = await createDebtor({}, { timeZone: 'Europe/Lisbon' });
  server.adapters.clock.setTime('2027-04-07T08:00:00Z');
  await queueScheduledReminders(server.createContext());
  await server.runJobs();
  expect(await lisbon.listItems('/messages')).toHaveLength(1);
  expect(await saoPaulo.listItems('/messages')).toHaveLength(0);
});

// Runs last, because it leaves its delivery jobs in the queue.
test('queuing 10,000 reminders takes as many statements as queuing one', async () => {
  async function countRunStatements(installmentCount: number) {
    const { unit, student, invoice, createContextAt } = await createDebtor();
    await sql`
      insert into installments (unit_id, invoice_id, student_id, payer_id, number, due_date, amount)
      select ${unit.id}, ${invoice.id}, ${student.id}, ${invoice.payerId}, number, '2027-04-10', 100.00
      from generate_series(2, ${installmentCount}) as number`.execute(server.database);
    const context = await createContextAt('2027-04-07T09:00');
    const queryIds = new Set();
    const database = context.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ queryId, result }) {
        queryIds.add(queryId);
        return result;
      },
    });
    await queueUnitReminders({ ...context, database });
    return queryIds.size;
  }

  const expectedStatementCount = await countRunStatements(1);
  expect(await countRunStatements(10_000)).toBe(expectedStatementCount);
  const { rows } = await sql`select count(*)::int from graphile_worker.jobs`.execute(server.database);
  expect(rows).toEqual([{ count: 10_001 }]);
});
