import { findButton, findText, openTab, pressConfirmationButton } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { chooseFirstBooks } from '../../support/textbooks';

const createOrderPath =
  (status: string, suffix = '') =>
  async (account) => {
    const { items } = await account.get(`/orders?status=${status}&limit=200`);
    return `/orders/${items.findLast((order) => order.unitName === 'Pinheiros').id}${suffix}`;
  };

const createGroupPath =
  (suffix = '') =>
  async (account) => {
    const { items } = await account.get('/order-groups?limit=200');
    return `/order-groups/${items.find((group) => group.name === 'Mid-term restock').id}${suffix}`;
  };

async function getUnaffordableOrderPath(account) {
  const { items } = await account.get('/orders?status=priced&limit=200');
  return `/orders/${items.findLast((order) => order.unitName === 'Santos').id}`;
}

async function getShortOrderPath(account) {
  const { items } = await account.get('/orders?waiting=true&limit=200');
  return `/orders/${items.findLast((order) => order.isShortfallReported).id}`;
}

async function getCreditPath(account) {
  return `/units/${(await account.get('/units?search=Pinheiros')).items[0].id}/credit`;
}

async function getClassBooksPath(account) {
  const { items } = await account.get('/classes?search=English Morning B2');
  return `/classes/${items[0].id}?tab=books`;
}

async function openRefusal(page) {
  await findButton(page, 'Confirm order').click();
  await pressConfirmationButton(page, 'Confirm');
  await findText(page, 'Short by').waitFor();
}

defineScreens([
  { name: 'orders-class-books', path: getClassBooksPath },
  { name: 'orders-unit', path: '/unit-orders', hasEmptyState: true },
  { name: 'orders-form-empty', path: '/orders/new' },
  {
    name: 'orders-form-picker',
    path: '/orders/new',
    prepare: async (page) => {
      await findButton(page, 'Choose books').click();
      await chooseFirstBooks(page);
    },
  },
  { name: 'orders-form', path: createOrderPath('draft', '/edit') },
  {
    name: 'orders-cancel',
    path: createOrderPath('draft'),
    prepare: async (page) => {
      await findButton(page, 'More actions').click();
      await findButton(page, 'Cancel order').click();
    },
  },
  { name: 'orders-confirmed', path: createOrderPath('confirmed') },
  { name: 'orders-delivery', path: createOrderPath('confirmed', '/delivery') },
  { name: 'orders-shortfall', role: 'franchisor', path: getShortOrderPath },
  {
    name: 'orders-shortfall-credit',
    role: 'franchisor',
    path: getShortOrderPath,
    prepare: (page) => findButton(page, 'Credit missing books').click(),
  },
  {
    name: 'orders-received',
    path: createOrderPath('received'),
    prepare: (page) => findText(page, 'Copies received').scrollIntoViewIfNeeded(),
  },
  { name: 'orders-network', role: 'franchisor', path: '/orders' },
  { name: 'orders-groups', role: 'franchisor', path: '/orders', prepare: (page) => openTab(page, 'Groups') },
  { name: 'orders-group-new', role: 'franchisor', path: '/order-groups/new' },
  { name: 'orders-group', role: 'franchisor', path: createGroupPath() },
  { name: 'orders-group-price', role: 'franchisor', path: createGroupPath('/price') },
  {
    name: 'orders-refusal',
    role: 'franchisor',
    path: getUnaffordableOrderPath,
    prepare: openRefusal,
  },
  {
    name: 'orders-override',
    role: 'franchisor',
    path: getUnaffordableOrderPath,
    prepare: async (page) => {
      await openRefusal(page);
      await findButton(page, 'Confirm anyway').click();
    },
  },
  { name: 'orders-credit', role: 'franchisor', path: getCreditPath },
  {
    name: 'orders-credit-transfer',
    role: 'franchisor',
    path: getCreditPath,
    prepare: (page) => findButton(page, 'Transfer').click(),
  },
  { name: 'orders-catalogue', role: 'franchisor', path: '/catalogue' },
  {
    name: 'orders-catalogue-item',
    role: 'franchisor',
    path: async (account) =>
      `/catalogue/${(await account.get('/catalogue-items?search=B1 Online')).items[0].id}`,
  },
]);
