import { createAccount, createEmptySchool, getSchoolDate } from './api';

/** A new school, and a student with an account who owes 100.00 since yesterday. */
export async function createBilledStudent() {
  const admin = await createEmptySchool();
  const { id: personId } = await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro' });
  const { id } = await admin.post('/invoices', {
    studentId: personId,
    kind: 'other',
    items: [{ description: 'Exam fee', quantity: 1, unitPrice: '100.00' }],
    firstDueDate: getSchoolDate(-1),
  });
  return {
    admin,
    student: await createAccount(admin, { role: 'student', personId }),
    invoicePath: `/invoices/${id}`,
  };
}
