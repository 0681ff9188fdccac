import { findButton, openTab } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { findPersonId } from '../../support/demoRecords';
import { chooseFirstBooks, serveTextbooks } from '../../support/textbooks';

const createMaterialPath = (query: string) => async (account) =>
  `/materials/${(await account.get(`/materials?${query}`)).items.at(-1).id}`;

async function getTitlePath(account) {
  return `/inventory/${(await account.get('/material-titles?search=dictionary')).items[0].id}`;
}

async function getSoldCopyPath(account) {
  const [title] = (await account.get('/material-titles?search=dictionary')).items;
  return `/materials/${title.id}`;
}

const getStudentPath = async (account) =>
  `/people/${await findPersonId(account, 'Ana Ribeiro')}?tab=materials`;

defineScreens([
  { name: 'inventory-list', path: '/inventory', hasEmptyState: true },
  {
    name: 'inventory-receive',
    path: '/inventory/receive',
    prepare: (page) => page.getByRole('radio', { name: 'Digital' }).click(),
  },
  { name: 'inventory-title', path: getTitlePath },
  { name: 'inventory-title-edit', path: async (account) => `${await getTitlePath(account)}/edit` },
  {
    name: 'inventory-title-receive',
    path: getTitlePath,
    prepare: (page) => findButton(page, 'Receive').click(),
  },
  { name: 'inventory-copy', path: getSoldCopyPath },
  {
    name: 'inventory-copy-return',
    path: getSoldCopyPath,
    prepare: (page) => findButton(page, /^Return$/).click(),
  },
  {
    name: 'inventory-copy-withdraw',
    path: createMaterialPath('status=reserved'),
    prepare: (page) => findButton(page, /^Withdraw$/).click(),
  },
  {
    name: 'inventory-copy-write-off',
    path: getSoldCopyPath,
    prepare: (page) => findButton(page, 'Write off').click(),
  },
  { name: 'inventory-student', path: getStudentPath },
  {
    name: 'inventory-student-issue',
    path: getStudentPath,
    prepare: async (page) => {
      await findButton(page, 'Issue book').click();
      await chooseFirstBooks(page);
    },
  },
  { name: 'inventory-portal-materials', role: 'student', path: '/materials' },
  {
    name: 'inventory-portal-textbook',
    role: 'guardian',
    path: '/materials',
    prepare: async (page) => {
      await serveTextbooks(page);
      await openTab(page, 'Textbook');
    },
  },
]);
