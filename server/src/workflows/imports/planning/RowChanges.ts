import { toComparisonKey } from '../../../values/words.js';
import type { ImportField } from '../fields.js';
import { toDocIdKey } from '../matching/identity.js';
import type { Change } from '../rowSchemas.js';
import type { ImportOptions } from '../schemas.js';

/** Another letter case, accent or punctuation is no change to a name, an address or a document id. */
function toValueKey(field: ImportField, value: string): string {
  if (/docId$/i.test(field)) return toDocIdKey(value);
  return field === 'address' || field.endsWith('Name') ? toComparisonKey(value) : value;
}

/** True while staff have not said whether a row's guardian is also another student's. */
export function hasOpenGuardianMatch({ changes }: { changes: Change[] }): boolean {
  return changes.some(({ kind, isAccepted }) => kind === 'share' && isAccepted === null);
}

/** Collects where one row differs from its records, and answers each difference with staff's decision. */
export class RowChanges {
  readonly changes: Change[] = [];

  constructor(
    private readonly rowNumber: number,
    private readonly options: Pick<ImportOptions, 'changeDecisions' | 'acceptChanges'>,
  ) {}

  /** Returns whether to apply the change. Filling an empty value loses nothing, so it needs no decision. */
  proposeChange(change: Omit<Change, 'isAccepted'>): boolean {
    const fillsEmptyValue = change.kind === 'update' && change.currentValue === null;
    return this.recordChange(change, fillsEmptyValue || this.options.acceptChanges);
  }

  /** Returns whether to apply the change. Staff's decision on its field overrides `isAcceptedByDefault`. */
  recordChange(change: Omit<Change, 'isAccepted'>, isAcceptedByDefault: boolean): boolean {
    const decision = this.options.changeDecisions[this.rowNumber]?.[change.field];
    const isAccepted = decision ?? (isAcceptedByDefault ? true : null);
    this.changes.push({ ...change, isAccepted });
    return isAccepted === true;
  }

  /** Returns whether to store `newValue`. An empty cell never clears a value. */
  proposeUpdate(field: ImportField, currentValue: string | null, newValue: string | null): boolean {
    if (newValue === null || newValue === currentValue) return false;
    if (currentValue !== null && toValueKey(field, currentValue) === toValueKey(field, newValue))
      return false;
    return this.proposeChange({ kind: 'update', field, currentValue, newValue });
  }
}
