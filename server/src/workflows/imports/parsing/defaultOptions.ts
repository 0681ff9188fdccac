import type { Cell } from '../../../fileFormats/sheets/cells.js';
import type { Sheet } from '../../../fileFormats/sheets/readSheets.js';
import { toWords } from '../../../values/words.js';
import type { ImportField } from '../fields.js';
import type { ImportOptions } from '../schemas.js';
import { parseKind, parseStatus } from './cellParsers.js';
import { listsTeachers, matchHeaders, parseHeader } from './headers.js';

// Only plurals: "Professor Paulo.xlsx" lists his students.
const TEACHERS_TITLE = /\b(?:teachers|faculty|profess?ores|profesorado|docentes|maestros)\b/;
const STUDENTS_TITLE = /\b(?:students|alunos|alumnos|estudi?antes)\b/;

function getFilledCells({ rows }: Sheet, columnIndex: number): Cell[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? '').filter((cell) => cell !== '');
}

/** Whether most cells of the name column have several words, with no column of first names. */
function hasWholeNames(sheet: Sheet): boolean {
  const fields = matchHeaders(sheet.header.cells);
  const names = getFilledCells(sheet, fields.indexOf('fullName'));
  const wholeNameCount = names.filter((name) => String(name).includes(' ')).length;
  return !fields.includes('firstName') && wholeNameCount > names.length / 2;
}

/** "Estado" can hold "SP", and "Family name" beside whole names is the household's. */
function isMisleadingHeader(sheet: Sheet, cell: Cell, columnIndex: number): boolean {
  const header = parseHeader(cell);
  if (header?.subject === 'familyName') return header.owner === 'student' && hasWholeNames(sheet);
  if (header?.subject !== 'status' && header?.subject !== 'kind') return false;
  const parseCell = header.subject === 'status' ? parseStatus : parseKind;
  return getFilledCells(sheet, columnIndex).every((value) => 'problem' in parseCell(value));
}

function matchColumns(sheet: Sheet): (ImportField | null)[] {
  const fields = matchHeaders(
    sheet.header.cells.map((cell, index) => (isMisleadingHeader(sheet, cell, index) ? '' : cell)),
  );
  if (fields.includes('secondGuardianName')) return fields;
  // With no second name, "Guardian phone 2" is the first guardian's spare number.
  return fields.map((field) => (field?.startsWith('secondGuardian') ? null : field));
}

export function createDefaultOptions(sheet: Sheet, sheetIndex: number, fileName: string): ImportOptions {
  const title = [sheet.name ?? '', fileName]
    .map((name) => toWords(name).join(' '))
    .find((name) => TEACHERS_TITLE.test(name) || STUDENTS_TITLE.test(name));
  const hasTeachersTitle = title !== undefined && !STUDENTS_TITLE.test(title);
  return {
    sheetIndex,
    fields: matchColumns(sheet),
    hasHeader: true,
    defaultKind: hasTeachersTitle || listsTeachers(sheet.header.cells) ? 'teacher' : 'student',
    formats: {},
    decisions: {},
    acceptNameMatches: false,
    changeDecisions: {},
    acceptChanges: false,
  };
}
