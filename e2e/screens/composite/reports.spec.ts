import { findButton } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';

defineScreens([
  ...['finance', 'delinquency', 'attendance', 'grades', 'leads', 'teaching'].map((report) => ({
    name: `reports-${report}`,
    path: `/unit-reports?report=${report}`,
    hasEmptyState: true as const,
  })),
  {
    name: 'reports-network',
    role: 'franchisor',
    path: '/reports',
    prepare: (page) =>
      page
        .getByRole('checkbox', { name: /Revenue/ })
        .nth(4)
        .click(),
  },
  { name: 'reports-network-year', role: 'franchisor', path: '/reports?period=last12Months' },
  { name: 'reports-teacher', role: 'teacher', path: '/unit-reports' },
  {
    name: 'reports-units',
    role: 'franchisor',
    path: '/reports',
    prepare: (page) => findButton(page, 'All units').click(),
  },
  {
    name: 'reports-period',
    path: '/unit-reports',
    prepare: (page) => findButton(page, 'Last 6 months').click(),
  },
  {
    name: 'reports-dates',
    path: '/unit-reports',
    prepare: async (page) => {
      await findButton(page, 'Last 6 months').click();
      await page.getByRole('radio', { name: 'Choose dates' }).click();
    },
  },
  { name: 'reports-export', path: '/unit-reports', prepare: (page) => findButton(page, 'Export').click() },
  { name: 'reports-at-risk', path: '/at-risk', hasEmptyState: true },
]);
