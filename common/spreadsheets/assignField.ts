/** Gives `field` to one column. Unless it is one of `repeatableFields`, the column that had it loses it. */
export function assignField<TField>(
  fields: (TField | null)[],
  columnIndex: number,
  field: TField | null,
  repeatableFields: TField[] = [],
): (TField | null)[] {
  const isRepeatable = field !== null && repeatableFields.includes(field);
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !isRepeatable ? null : currentField;
  });
}
