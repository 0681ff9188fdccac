import { createClassroom } from './createClassroom';

/** A classroom whose students are billed 300 a month, in a school with an enrolment fee and a named discount. */
export async function createMonthlyClass() {
  const classroom = await createClassroom();
  const { admin, classId } = classroom;
  await admin.patch(`/classes/${classId}`, { billingMode: 'monthly', tuitionAmount: '300' });
  await admin.patch('/settings', { enrolmentFee: '80' });
  await admin.post('/discounts', { name: 'Sibling', discountPct: 10 });
  return classroom;
}
