import type { ParsedRow } from '../parsing/rowParser.js';
import { areCompatible, type Identity } from './identity.js';

const MAX_COMPARED_ROW_COUNT = 20;

export interface IdentifiedRow {
  row: ParsedRow;
  identity: Identity;
}

function appendRow(rowsByKey: Map<string, IdentifiedRow[]>, key: string, row: IdentifiedRow): void {
  const rows = rowsByKey.get(key) ?? [];
  if (key !== '' && rows.length < MAX_COMPARED_ROW_COUNT) rowsByKey.set(key, rows.concat(row));
}

/** Where the rows of one file disagree with each other. */
export class FileConflicts {
  private readonly rowsByDocId = new Map<string, IdentifiedRow[]>();
  private readonly rowsByName = new Map<string, IdentifiedRow[]>();

  constructor(rows: IdentifiedRow[]) {
    for (const row of rows.filter(({ identity }) => identity.name !== '')) {
      appendRow(this.rowsByDocId, row.identity.docId, row);
      appendRow(this.rowsByName, row.identity.name, row);
    }
  }

  /** Another name under which the file lists this document id. */
  findOtherName({ docId, name }: Identity): string | undefined {
    return this.rowsByDocId.get(docId)?.find(({ identity }) => identity.name !== name)?.row.fullName;
  }

  /** Whether the file lists a different person of this name. */
  hasNamesake(identity: Identity): boolean {
    return (this.rowsByName.get(identity.name) ?? []).some((row) => !areCompatible(row.identity, identity));
  }
}
