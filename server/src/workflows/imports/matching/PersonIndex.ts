import type { Identity } from './identity.js';
import type { KnownPerson } from './storedRecords.js';

// Bounds the comparisons per row when thousands of people share a key, such as a default birth date.
const MAX_ENTRIES_PER_KEY = 100;

export interface IndexEntry {
  person: KnownPerson;
  identity: Identity;
}

/** Finds the people who share any key with an identity. The caller compares them exactly. */
export class PersonIndex {
  private readonly entriesByKey = new Map<string, IndexEntry[]>();

  constructor(
    private readonly getKeys: (identity: Identity) => string[],
    entries: IndexEntry[],
  ) {
    for (const entry of entries) this.addEntry(entry);
  }

  addEntry(entry: IndexEntry): void {
    for (const key of this.getKeys(entry.identity)) {
      const entries = this.entriesByKey.get(key) ?? [];
      if (key !== '' && entries.length < MAX_ENTRIES_PER_KEY)
        this.entriesByKey.set(key, entries.concat(entry));
    }
  }

  findEntries(identity: Identity): IndexEntry[] {
    return [...new Set(this.getKeys(identity).flatMap((key) => this.entriesByKey.get(key) ?? []))];
  }
}
