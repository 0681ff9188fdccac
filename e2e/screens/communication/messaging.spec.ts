import { defineScreens } from '../../support/defineScreens';

defineScreens([
  { name: 'messaging-list', path: '/messages', hasEmptyState: true },
  {
    name: 'messaging-not-sent',
    path: '/messages',
    async prepare(page) {
      await page.getByRole('checkbox', { name: 'Not sent' }).click();
      await page
        .getByRole('button', { name: /Not sent/ })
        .first()
        .click();
    },
  },
  { name: 'messaging-whatsapp', path: '/settings/whatsapp', hasEmptyState: true },
  {
    name: 'messaging-templates',
    path: '/settings/whatsapp',
    prepare: (page) => page.getByRole('button', { name: /Reply after 24 hours/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'messaging-template',
    path: '/settings/whatsapp',
    prepare: (page) => page.getByRole('button', { name: /Reply after 24 hours/ }).click(),
  },
]);
