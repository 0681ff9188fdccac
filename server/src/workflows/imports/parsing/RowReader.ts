import type { Cell, SheetRow } from '../../../fileFormats/sheets/cells.js';
import { repeatableFields, type ImportField } from '../fields.js';
import type { Problem, ProblemCode } from '../rowSchemas.js';
import type { CellParser } from './cellParsers.js';

const MAX_QUOTED_LENGTH = 80;
const FORMULA_ERROR = /^(?:#[\p{Lu}¡¿/0]+[!?]?|NaN)$/u;

/** Reads one row's cells by field, and collects their problems. */
export class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    private readonly row: SheetRow,
    private readonly fields: (ImportField | null)[],
  ) {}

  hasColumn(field: ImportField): boolean {
    return this.fields.includes(field);
  }

  getCell(field: ImportField): Cell {
    if (!this.hasColumn(field)) return '';
    if (!repeatableFields.includes(field)) return this.row.cells[this.fields.indexOf(field)] ?? '';
    return this.row.cells.filter((cell, index) => this.fields[index] === field && cell !== '').join(' ');
  }

  /** Null for an empty cell, and for one with a problem. */
  readCell<TValue>(field: ImportField, parseCell: CellParser<TValue>): TValue | null {
    const cell = this.getCell(field);
    if (cell === '') return null;
    const result = FORMULA_ERROR.test(String(cell)) ? { problem: 'formula_error' as const } : parseCell(cell);
    if ('value' in result) return result.value;
    this.addProblem(result.problem, field);
    return null;
  }

  addProblem(code: ProblemCode, field: ImportField, value = this.getCell(field)): void {
    this.problems.push({ code, field, value: String(value).slice(0, MAX_QUOTED_LENGTH) });
  }
}
