import type { Account } from '../../support/api';
import { defineScreens } from '../../support/defineScreens';

async function findConversationPath(account: Account, search = '') {
  const { items } = await account.get(`/conversations?search=${search}`);
  return `/conversations/${items[0].id}`;
}

const findFamilyPath = (account: Account) => findConversationPath(account, 'Paula Carvalho');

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
    path: async (account) => `/conversations/${(await account.get('/messages?isFailed=true')).items[0].conversationId}`,
  },
  { name: 'inbox-own-conversation', role: 'guardian', path: (account) => findConversationPath(account) },
  { name: 'messaging-failed', path: '/messages?filter=failed', hasEmptyState: true },
]);
