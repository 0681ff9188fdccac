import { findButton } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';

defineScreens([
  {
    name: 'reminders-send',
    path: '/delinquency',
    async prepare(page) {
      await page
        .getByRole('button', { name: /^Actions for/ })
        .first()
        .click();
      await findButton(page, 'Send reminder').click();
    },
  },
  { name: 'reminders-settings', path: '/settings/reminders' },
  {
    name: 'reminders-timing',
    path: '/settings/reminders',
    prepare: (page) => findButton(page, /First reminder/).click(),
  },
  { name: 'reminders-template', path: '/settings/reminder-template?kind=overdue' },
]);
