import { findButton } from '../support/app';
import { defineScreens } from '../support/defineScreens';

defineScreens([
  { name: 'messages-list', path: '/messages', hasEmptyState: true },
  {
    name: 'messages-not-sent',
    path: '/messages',
    async prepare(page) {
      await page.getByRole('checkbox', { name: 'Not sent' }).click();
      await page
        .getByRole('button', { name: /Not sent/ })
        .first()
        .click();
    },
  },
  {
    name: 'messages-send-reminder',
    path: '/delinquency',
    async prepare(page) {
      await page
        .getByRole('button', { name: /^Actions for/ })
        .first()
        .click();
      await findButton(page, 'Send reminder').click();
    },
  },
  { name: 'messages-reminders', path: '/settings/reminders' },
  {
    name: 'messages-timing',
    path: '/settings/reminders',
    prepare: (page) => findButton(page, /First reminder/).click(),
  },
  { name: 'messages-template', path: '/settings/reminder-template?kind=overdue' },
  { name: 'messages-whatsapp', path: '/settings/whatsapp', hasEmptyState: true },
]);
