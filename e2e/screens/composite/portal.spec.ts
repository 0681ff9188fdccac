import { createAccount } from '../../support/api';
import { findButton } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { defineScreens } from '../../support/defineScreens';
import { findPersonId } from '../../support/demoRecords';

async function createNonPayingGuardian() {
  const { admin } = await createClassroom();
  const studentId = await findPersonId(admin, 'Bruno Carvalho');
  const { id: guardianId } = await admin.post(`/people/${studentId}/guardians`, { fullName: 'Rui Carvalho' });
  return createAccount(admin, { role: 'guardian', guardianId });
}

defineScreens([
  { name: 'portal-home', role: 'student', path: '/' },
  { name: 'portal-home-guardian', role: 'guardian', path: '/' },
  { name: 'portal-home-non-paying', createAccount: createNonPayingGuardian, path: '/' },
  { name: 'portal-transcript', role: 'student', path: '/transcript' },
  {
    name: 'portal-transcript-attendance',
    role: 'student',
    path: '/transcript',
    prepare: (page) => findButton(page, 'Attendance by lesson').click(),
  },
  { name: 'portal-invoices', role: 'student', path: '/invoices' },
  { name: 'portal-invoices-guardian', role: 'guardian', path: '/invoices' },
  {
    name: 'portal-invoice',
    role: 'guardian',
    path: async (account) => `/invoices/${(await account.get('/invoices?overdue=true')).items[0].id}`,
  },
]);
