import type { Account } from './api';

export async function findPersonId(account: Account, fullName: string) {
  const { items } = await account.get(`/people?search=${encodeURIComponent(fullName)}`);
  return items.find((person) => person.fullName === fullName).id;
}
