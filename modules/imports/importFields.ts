import type { Schemas } from '@/common/api/types';

export type ImportField = Schemas['ImportField'];

/** Gives `field` to one column, and takes it from the column that had it. */
export function assignField(
  fields: (ImportField | null)[],
  columnIndex: number,
  field: ImportField | null,
): (ImportField | null)[] {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
