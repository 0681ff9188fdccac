import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { emailSchema } from '../../../http/schemas.js';
import type { NewContact, NewStudent } from '../../../modules/people/index.js';
import { toE164 } from '../../../values/phone.js';
import type { ImportField, ImportOptions, ImportRow, Problem, ProblemCode } from '../schemas.js';
import { toComparisonKey, type Cell, type SheetRow } from './cells.js';
import type { ColumnFormats } from './columnFormats.js';
import type { CellResult } from './dateCells.js';

const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 300;
const MAX_CODE_LENGTH = 40;
const MAX_QUOTED_LENGTH = 80;
const SCIENTIFIC_NOTATION = /^\+?\d(?:[.,]\d+)?E[+-]?\d+$/i;
const FORMULA_ERROR = /^(?:#[\p{Lu}¡¿/0]+[!?]?|NaN)$/u;
// A totals line, a footnote or a comment in the name column.
const NOT_A_NAME =
  /^(?:(?:grand |sub ?)?tota(?:l|ls|is|les)|sum|soma|suma)(?: geral| general)?$|^[#*=]|:|^\P{L}*$/iu;

// What lists write as the guardian of an adult who pays for their own course, as a comparison key.
const SELF_REFERENCE = /^(?:self|same|[oa]?(?:propri|mesm)[oa](?:alun[oa])?|(?:el|ella|la)?mism[oa])$/;

export interface RowFormat extends Pick<ImportOptions, 'fields'>, Pick<ColumnFormats, 'parsers'> {}

export interface ParsedRow {
  rowNumber: number;
  student: Omit<NewStudent, 'id' | 'guardianId'>;
  guardian: NewContact | null;
  className: string | null;
  balance: ImportRow['balance'];
  problems: Problem[];
}

type CellParser = (cell: Cell) => CellResult;

function createTextParser(maxLength: number): CellParser {
  return (cell) => (String(cell).length > maxLength ? { problem: 'too_long' } : { value: String(cell) });
}

/** A phone or document id, which a spreadsheet may have treated as a number. */
function parseDigits(cell: Cell): CellResult {
  const text = String(cell).replace(/^(\d{5,})[.,]0{1,2}$/, '$1');
  const hasLostDigits = typeof cell === 'number' && cell >= 1e15;
  if (hasLostDigits || SCIENTIFIC_NOTATION.test(text)) return { problem: 'scientific_notation' };
  return createTextParser(MAX_CODE_LENGTH)(text);
}

function parsePhoneCell(cell: Cell, countryCode: string): CellResult {
  const digits = parseDigits(cell);
  if ('problem' in digits) return digits;
  const value = toE164(digits.value, countryCode);
  return value ? { value } : { problem: 'invalid_phone' };
}

function parseEmailCell(cell: Cell): CellResult {
  const value = emailSchema.safeParse(cell).data;
  return value ? { value } : { problem: 'invalid_email' };
}

/** A name column beside a last name column, as in "Nombre" and "Apellidos", holds the first name. */
function joinName(name: string, firstName: string, lastName: string): string {
  const isWholeName = firstName
    ? name.includes(' ')
    : name.toLowerCase().endsWith(` ${lastName.toLowerCase()}`);
  return isWholeName ? name : `${firstName || name} ${lastName}`.trim();
}

/** Without this, an adult listed as their own guardian would get a guardian with no phone, and no reminders. */
function resolvePayer(
  student: ParsedRow['student'],
  guardian: NewContact,
): Pick<ParsedRow, 'student' | 'guardian'> {
  const { docId, phone, email } = guardian;
  const name = toComparisonKey(guardian.fullName);
  const repeatsName = name === toComparisonKey(student.fullName) && !docId && !phone && !email;
  if (!repeatsName && !SELF_REFERENCE.test(name)) return { student, guardian };
  const contact = {
    docId: student.docId ?? docId,
    phone: student.phone ?? phone,
    email: student.email ?? email,
  };
  return { student: { ...student, ...contact }, guardian: null };
}

export function parseRow(
  { unit, today }: UnitContext,
  row: SheetRow,
  { fields, parsers }: RowFormat,
): ParsedRow {
  const problems: Problem[] = [];
  const getCell = (field: ImportField): Cell => row.cells[fields.indexOf(field)] ?? '';
  const addProblem = (code: ProblemCode, field: ImportField, value = getCell(field)): null => {
    problems.push({ code, field, value: String(value).slice(0, MAX_QUOTED_LENGTH) });
    return null;
  };
  const readCell = (field: ImportField, parse: CellParser): string | null => {
    if (getCell(field) === '') return null;
    if (FORMULA_ERROR.test(`${getCell(field)}`)) return addProblem('formula_error', field);
    const result = parse(getCell(field));
    return 'value' in result ? result.value : addProblem(result.problem, field);
  };
  const parsePhone: CellParser = (cell) => parsePhoneCell(cell, unit.countryCode);

  // An unquoted delimiter inside a value shifts every later cell.
  const extraCell = row.cells.slice(fields.length).find((cell) => cell !== '');
  if (extraCell !== undefined) addProblem('extra_cells', 'fullName', extraCell);

  const fullName = joinName(`${getCell('fullName')}`, `${getCell('firstName')}`, `${getCell('lastName')}`);
  if (fullName === '') addProblem('name_required', 'fullName');
  else if (fullName.length > MAX_NAME_LENGTH) addProblem('too_long', 'fullName', fullName);
  else if (NOT_A_NAME.test(fullName)) addProblem('not_a_student', 'fullName', fullName);

  const student = {
    fullName: fullName.slice(0, MAX_NAME_LENGTH),
    docId: readCell('docId', parseDigits),
    birthDate: readCell('birthDate', parsers.birthDate),
    phone: readCell('phone', parsePhone),
    email: readCell('email', parseEmailCell),
    address: readCell('address', createTextParser(MAX_ADDRESS_LENGTH)),
  };
  if (student.birthDate && student.birthDate > today) addProblem('future_date', 'birthDate');

  const guardianName = readCell('guardianName', createTextParser(MAX_NAME_LENGTH));
  const guardianContact = {
    docId: readCell('guardianDocId', parseDigits),
    phone: readCell('guardianPhone', parsePhone),
    email: readCell('guardianEmail', parseEmailCell),
  };
  if (getCell('guardianName') === '' && Object.values(guardianContact).some(Boolean)) {
    addProblem('guardian_name_required', 'guardianName');
  }

  const amount = readCell('balance', parsers.balance);
  const isOwing = amount !== null && new Big(amount).gt(0);
  const dueDate = isOwing ? readCell('dueDate', parsers.dueDate) : null;
  if (isOwing && getCell('dueDate') === '') addProblem('due_date_required', 'dueDate');

  return {
    rowNumber: row.number,
    ...(guardianName
      ? resolvePayer(student, { fullName: guardianName, ...guardianContact })
      : { student, guardian: null }),
    className: readCell('className', createTextParser(MAX_NAME_LENGTH)),
    balance: isOwing && dueDate ? { amount, dueDate } : null,
    problems,
  };
}
