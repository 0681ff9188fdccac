import { randomUUID } from 'node:crypto';
import type { TestServer } from '../support/testServer.js';
import { enrolTestStudent, saveTestMarkSeries } from './attendance.js';
import { createTestClass, listTestLessons } from './classes.js';
import { createTestInvoice, recordTestPayment } from './finance.js';
import { createScoredAssessment } from './grades.js';
import { createTestStudent, createTestTeacher } from './people.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

/** Invoices `amount` to a new student and returns its only installment, with the student's id. */
export async function createTestDebt(
  admin: TestUser,
  amount: string,
  firstDueDate: string,
  fullName = `Student ${randomUUID()}`,
) {
  const student = await createTestStudent(admin, { fullName });
  const invoice = await createTestInvoice(admin, student.id, { amount, firstDueDate });
  return { ...invoice.installments[0], invoiceId: invoice.id, studentId: student.id };
}

/** Records `amount` as received from a new student, today unless `receivedOn` is given. */
export async function createTestRevenue(admin: TestUser, amount: string, receivedOn?: string) {
  const installment = await createTestDebt(admin, amount, '2027-12-10');
  return recordTestPayment(admin, installment.id, amount, { receivedOn });
}

/**
 * Two classes with different teachers, and lessons of 90 minutes from 1 February 2027.
 *
 * | Student | Class      | February | March  | Scores (weight)  | Final grade |
 * | Ana     | English B1 | 7 of 8   | 2 of 2 | 8 (2) and 6 (3)  | 6.8         |
 * | Bruno   | Spanish A1 | 1 of 2   |        | 10 (1)           | 10          |
 */
export async function createAcademicFixture(server: TestServer) {
  const { unit, admin } = await createTestSchool(server);
  const english = await createTestClass(admin);
  const spanishTeacher = await createTestTeacher(admin, { fullName: 'Diego Ortega' });
  const spanish = await createTestClass(admin, {
    name: 'Spanish A1',
    level: 'A1',
    teacherId: spanishTeacher.id,
  });
  const ana = await enrolTestStudent(admin, english.id, 'Ana Ribeiro');
  const bruno = await enrolTestStudent(admin, spanish.id, 'Bruno Carvalho');
  const englishLessons = await listTestLessons(admin, english.id);
  await saveTestMarkSeries(admin, englishLessons, ana.id, ['absent', 'late', ...Array(8).fill('present')]);
  await saveTestMarkSeries(admin, await listTestLessons(admin, spanish.id), bruno.id, ['present', null]);
  await createScoredAssessment(admin, english.id, { [ana.id]: 8 }, { weight: 2, date: '2027-02-15' });
  await createScoredAssessment(admin, english.id, { [ana.id]: 6 }, { weight: 3, date: '2027-03-08' });
  await createScoredAssessment(admin, spanish.id, { [bruno.id]: 10 }, { date: '2027-02-15' });
  const englishTeacher = await loginAsRole(server, unit.id, 'teacher', { personId: english.teacherId });
  return { unit, admin, english, spanish, ana, bruno, englishTeacher, englishLessons };
}

export async function insertTestLeads(server: TestServer, unitId: string, leads: object[]) {
  const createdAt = server.adapters.clock.getTime();
  const rows = leads.map((lead) => ({ unitId, name: 'Lucas Prado', createdAt, ...lead }));
  return server.database.insertInto('leads').values(rows).returning('id').execute();
}
