import { createTestTeacher } from '../../factories/people.js';
import { addTestExtra, approveTestPay, askTestQuery, setTestRate } from '../../factories/teacherPay.js';
import { addCalendarMonths } from '../../../src/values/dates.js';
import type { AccessCases } from '../accessFixture.js';

const month = '2027-01';
let statementCount = 0;

/** Each call has a month of its own, because a month is approved once. */
async function createStatementRequest({ admin, teacherPerson }) {
  statementCount += 1;
  const unusedMonth = addCalendarMonths('2027-01-01', -statementCount).slice(0, 7);
  return { params: { id: (await approveTestPay(admin, teacherPerson.id, unusedMonth)).id } };
}

export const accessCases: AccessCases = {
  getPayroll: ({ teacherPerson }) => ({ query: { month }, privateIds: [teacherPerson.id] }),
  approvePayroll: async ({ admin }) => ({
    body: { month, approvals: [{ teacherId: (await createTestTeacher(admin)).id }] },
  }),
  getTeacherPay: ({ teacherPerson }) => ({ params: { id: teacherPerson.id } }),
  getPayMonth: ({ teacherPerson }) => ({ params: { id: teacherPerson.id }, query: { month } }),
  listPayRates: ({ teacherPerson }) => ({ params: { id: teacherPerson.id } }),
  setPayRate: ({ teacherPerson }) => ({
    params: { id: teacherPerson.id },
    body: { hourlyRate: '60', startDate: '2027-01-01' },
  }),
  deletePayRate: async ({ admin, teacherPerson }) => ({
    params: { id: (await setTestRate(admin, teacherPerson.id)).id },
  }),
  createPayExtra: ({ teacherPerson }) => ({
    body: { teacherId: teacherPerson.id, month, description: 'Training day', amount: '195' },
  }),
  deletePayExtra: async ({ admin, teacherPerson }) => ({
    params: { id: (await addTestExtra(admin, teacherPerson.id)).id },
  }),
  approvePay: async ({ admin }) => ({ body: { month, teacherId: (await createTestTeacher(admin)).id } }),
  getPayStatement: createStatementRequest,
  getPayStatementPdf: createStatementRequest,
  undoPayApproval: createStatementRequest,
  createPayQuery: ({ teacherPerson }) => ({
    body: { month, question: 'Is the workshop included?' },
    privateIds: [teacherPerson.id],
  }),
  answerPayQuery: async ({ teacher }) => ({
    params: { id: (await askTestQuery(teacher)).id },
    body: { answer: 'Yes.' },
  }),
};
