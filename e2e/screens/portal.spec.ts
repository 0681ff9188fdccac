import { findButton } from '../support/app';
import { defineScreens } from '../support/defineScreens';

defineScreens([
  { name: 'portal-home', role: 'student', path: '/' },
  { name: 'portal-home-guardian', role: 'guardian', path: '/' },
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
