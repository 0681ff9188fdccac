import { movedKindSchema, type DiscardedValue, type MergePreview, type MovedKind } from './schemas.js';

const tablesByMovedKind: Record<MovedKind, string[]> = {
  enrolments: ['enrolments'],
  marks: ['attendance'],
  scores: ['grades'],
  invoices: ['invoices'],
  receipts: ['receipts'],
  books: ['materials'],
  documents: ['documents'],
  classes: ['classes'],
  lessons: ['lessons'],
  guardians: ['student_guardians'],
  logins: ['users'],
  leads: ['leads'],
  messages: ['conversations', 'interactions', 'outbound_messages'],
  tasks: ['tasks'],
};

export function listMovedRecords(rowCountByTable: Record<string, number>): MergePreview['moved'] {
  return movedKindSchema.options
    .map((kind) => ({
      kind,
      // A sent message is both in a conversation and in the log.
      count: Math.max(...tablesByMovedKind[kind].map((table) => rowCountByTable[table] ?? 0)),
    }))
    .filter(({ count }) => count > 0);
}

type FieldValues = Partial<Record<DiscardedValue['field'], string | null>>;

/** The `fields` for which both records have a value, and the values differ. */
export function listDiscardedValues(
  fields: DiscardedValue['field'][],
  kept: FieldValues,
  discarded: FieldValues,
): DiscardedValue[] {
  return fields.flatMap((field) => {
    const keptValue = kept[field];
    const discardedValue = discarded[field];
    return keptValue && discardedValue && keptValue !== discardedValue
      ? [{ field, keptValue, discardedValue }]
      : [];
  });
}
