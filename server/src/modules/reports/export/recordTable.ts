import { sumAmounts } from '../../../values/money.js';
import type { CellValue, ReportTable, ValueType } from './reportTable.js';

export type RecordColumn<TRecord> = [
  header: string,
  type: ValueType,
  getValue: (record: TRecord) => CellValue,
];

/** One row per record, then the totals of the money columns, if there are any. */
export function createRecordTable<TRecord>(
  title: string,
  records: TRecord[],
  columns: RecordColumn<NoInfer<TRecord>>[],
): ReportTable {
  const totals = columns.map(([, type, getValue]) =>
    type === 'money' ? sumAmounts(records.map((record) => String(getValue(record)))).toFixed() : null,
  );
  return {
    title,
    columns: columns.map(([header, type]) => ({ header, type })),
    rows: records.map((record) => columns.map(([, , getValue]) => getValue(record))),
    totalRow: totals.some((total) => total !== null) ? totals.slice(1) : undefined,
  };
}
