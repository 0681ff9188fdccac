import Big from 'big.js';
import { differenceInYears } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import type { PersonKind, PersonStatus } from '../../../database/schema.generated.js';
import type { SheetRow } from '../../../fileFormats/sheets/cells.js';
import { ADULT_AGE, type NewContact } from '../../../modules/people/index.js';
import type { Problem } from '../rowSchemas.js';
import type { ImportOptions } from '../schemas.js';
import {
  createPhoneParser,
  createTextParser,
  MAX_NAME_LENGTH,
  parseDigits,
  parseEmail,
  parseKind,
  parseStatus,
} from './cellParsers.js';
import type { ColumnReaders } from './columnFormats.js';
import { parseGuardians, type ParsedGuardian } from './guardianParser.js';
import { appendLastName, describesPerson } from './names.js';
import { RowReader } from './RowReader.js';

const MAX_ADDRESS_LENGTH = 300;

export interface Balance {
  amount: string;
  dueDate: string;
}

/** A null value is an empty cell, which says nothing about the record. */
export interface ParsedRow extends NewContact {
  rowNumber: number;
  kind: PersonKind;
  status: PersonStatus | null;
  birthDate: string | null;
  address: string | null;
  guardians: ParsedGuardian[];
  className: string | null;
  /** "zero" when the cell says that nothing is owed. */
  balance: Balance | 'zero' | null;
  problems: Problem[];
}

/** A name column beside a last name column, as in "Nombre" and "Apellidos", holds the first name. */
function readFullName(reader: RowReader, { cells }: SheetRow): string {
  const name = String(reader.getCell('fullName'));
  const firstName = String(reader.getCell('firstName'));
  const lastName = `${reader.getCell('lastName')} ${reader.getCell('secondLastName')}`.trim();
  const joinedName = firstName ? `${firstName} ${lastName}`.trim() : appendLastName(name, lastName);
  const fullName = firstName && name.includes(' ') ? name : joinedName;

  if (fullName === '') reader.addProblem('name_required', 'fullName');
  else if (fullName.length > MAX_NAME_LENGTH) reader.addProblem('too_long', 'fullName', fullName);
  else if (!describesPerson(fullName, cells)) reader.addProblem('not_a_student', 'fullName', fullName);
  return fullName.slice(0, MAX_NAME_LENGTH);
}

function readBalance(reader: RowReader, readers: ColumnReaders, kind: PersonKind): ParsedRow['balance'] {
  const amount = reader.readCell('balance', readers.balance.parseCell);
  if (amount === null) return null;
  if (new Big(amount).eq(0)) return 'zero';
  if (new Big(amount).lt(0)) reader.addProblem('negative_amount', 'balance');
  else if (kind === 'teacher') reader.addProblem('teacher_balance', 'balance');
  else if (reader.getCell('dueDate') === '') reader.addProblem('due_date_required', 'dueDate');
  const dueDate = reader.readCell('dueDate', readers.dueDate.parseCell);
  return dueDate ? { amount, dueDate } : null;
}

export function parseRow(
  { unit, today }: UnitContext,
  sheetRow: SheetRow,
  { fields, defaultKind }: ImportOptions,
  readers: ColumnReaders,
): ParsedRow {
  const reader = new RowReader(sheetRow, fields);
  const parsePhone = createPhoneParser(unit.countryCode);

  // An unquoted delimiter inside a value shifts every later cell.
  const extraCell = sheetRow.cells.slice(fields.length).find((cell) => cell !== '');
  if (extraCell !== undefined) reader.addProblem('extra_cells', 'fullName', extraCell);

  const kind = reader.readCell('kind', parseKind) ?? defaultKind;
  const row: ParsedRow = {
    rowNumber: sheetRow.number,
    kind,
    fullName: readFullName(reader, sheetRow),
    status: reader.readCell('status', parseStatus),
    docId: reader.readCell('docId', parseDigits),
    birthDate: reader.readCell('birthDate', readers.birthDate.parseCell),
    phone: reader.readCell('phone', parsePhone),
    email: reader.readCell('email', parseEmail),
    address: reader.readCell('address', createTextParser(MAX_ADDRESS_LENGTH)),
    guardians: [],
    className: kind === 'student' ? reader.readCell('className', createTextParser(MAX_NAME_LENGTH)) : null,
    balance: readBalance(reader, readers, kind),
    problems: reader.problems,
  };
  if (row.birthDate && row.birthDate > today) reader.addProblem('future_date', 'birthDate');
  const isAdult = row.birthDate !== null && differenceInYears(today, row.birthDate) >= ADULT_AGE;
  if (kind === 'student') row.guardians = parseGuardians(reader, row, isAdult, parsePhone);

  // The other cells of a row that is no person need no correction.
  const nonPersonProblem = row.problems.find(({ code }) => code === 'not_a_student');
  return nonPersonProblem ? { ...row, problems: [nonPersonProblem] } : row;
}
