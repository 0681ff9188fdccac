import { createEmptySchool, getSchoolDate } from './api';

/** A school whose admin took 80.00 in cash today, with an expense of yesterday, which is locked. */
export async function createTillSchool() {
  const admin = await createEmptySchool();
  const student = await admin.post('/people', { kind: 'student', fullName: 'Bruno Carvalho' });
  await admin.post('/receipts', { payerId: student.id, amount: '80', method: 'cash' });
  await admin.post('/expenses', {
    category: 'Rent',
    amount: '4500',
    date: getSchoolDate(-1),
    repeatsMonthly: true,
  });
  await admin.patch('/settings', { lockedThrough: getSchoolDate(-1) });
  return admin;
}
