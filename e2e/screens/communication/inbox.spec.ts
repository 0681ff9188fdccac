import type { Account } from '../../support/api';
import { defineScreens } from '../../support/defineScreens';

async function findFamilyPath(account: Account) {
  const { items } = await account.get('/conversations?search=Paula%20Carvalho');
  return `/conversations/${items[0].id}`;
}

defineScreens([
  { name: 'inbox-list', path: '/conversations', hasEmptyState: true },
  {
    name: 'inbox-new-message',
    path: '/conversations',
    prepare: (page) => page.getByRole('button', { name: 'New message' }).click(),
  },
  { name: 'inbox-conversation', path: findFamilyPath },
  {
    name: 'inbox-photo',
    path: findFamilyPath,
    prepare: (page) => page.getByRole('button', { name: 'Open photo' }).click(),
  },
  {
    name: 'inbox-failed-reminder',
    path: async (account) =>
      `/conversations/${(await account.get('/messages?isFailed=true')).items[0].conversationId}`,
  },
  { name: 'inbox-own-conversation', role: 'guardian', path: '/my-conversation' },
  { name: 'messaging-failed', path: '/messages?filter=failed', hasEmptyState: true },
]);
