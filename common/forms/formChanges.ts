import type { z } from 'zod';

/** The fields of a form's output that its user changed, or undefined when there are none. */
export type FormChanges<TOutput> = Partial<TOutput> | undefined;

/** Compares top-level fields. A nested object or an array is one value. */
export function getChangedFields<TRecord extends object>(
  initial: object,
  current: TRecord,
): FormChanges<TRecord> {
  const initialValueByField = new Map(Object.entries(initial));
  const entries = Object.entries(current).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValueByField.get(field)),
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<TRecord>) : undefined;
}

/**
 * Compares the outputs of `schema` for `initialValues` and for the valid `values`. An initial value that
 * `schema` rejects was corrected by the user, so its field is a change. So is each of `unconfirmedFields`,
 * whose stored value is unknown after a lost response.
 */
export function getFormChanges<TOutput extends object>(
  schema: z.ZodType<TOutput>,
  initialValues: object,
  values: object,
  unconfirmedFields: string[] = [],
): FormChanges<TOutput> {
  const correctedFields = schema.safeParse(initialValues).error?.issues.map(({ path }) => path[0]) ?? [];
  const corrections = Object.entries(values).filter(([field]) => correctedFields.includes(field));
  const initialOutput = schema.safeParse({ ...initialValues, ...Object.fromEntries(corrections) }).data ?? {};
  const initialEntries = Object.entries(initialOutput).filter(
    ([field]) => !correctedFields.includes(field) && !unconfirmedFields.includes(field),
  );
  return getChangedFields(Object.fromEntries(initialEntries), schema.parse(values));
}
