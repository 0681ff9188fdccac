import type { Account } from './api';

export async function findPersonId(account: Account, fullName: string) {
  const { items } = await account.get(`/people?search=${encodeURIComponent(fullName)}`);
  return items.find((person) => person.fullName === fullName).id;
}

export async function findClassId(account: Account, name: string, status = 'open') {
  const { items } = await account.get(`/classes?status=${status}&search=${encodeURIComponent(name)}`);
  return items[0].id;
}

export const createStudentPath = (tab: string) => async (account) =>
  `/people/${await findPersonId(account, 'Ana Ribeiro')}?tab=${tab}`;
