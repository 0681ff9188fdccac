import type { NewContact } from '../people/bulkQueries.js';
import { toComparisonKey } from './cells.js';
import { toDocIdKey } from './StudentIndex.js';

/** A guardian's login shows every linked student, so a name alone never joins two families. */
function getKeys({ fullName, docId, phone, email }: NewContact): string[] {
  const name = toComparisonKey(fullName);
  return [toDocIdKey(docId), phone, email].filter(Boolean).map((detail) => `${name} ${detail}`);
}

/** Finds a guardian by name together with a document id, phone or email. */
export class GuardianIndex {
  private readonly idByKey = new Map<string, string>();

  add(guardian: NewContact & { id: string }): void {
    for (const key of getKeys(guardian)) this.idByKey.set(key, guardian.id);
  }

  findId(guardian: NewContact): string | undefined {
    return getKeys(guardian)
      .map((key) => this.idByKey.get(key))
      .find(Boolean);
  }
}
