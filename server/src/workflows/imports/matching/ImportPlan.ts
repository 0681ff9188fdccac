import { randomUUID } from 'node:crypto';
import type { SeatRequest } from '../../../modules/enrolments/index.js';
import type { OpeningBalance } from '../../../modules/finance/index.js';
import type { NewGuardian, NewStudent } from '../../../modules/people/index.js';
import { toComparisonKey } from '../parsing/cells.js';
import type { ParsedRow } from '../parsing/rowParser.js';
import type { ImportOptions, ImportRow, Problem } from '../schemas.js';
import { ClassIndex } from './ClassIndex.js';
import { GuardianIndex } from './GuardianIndex.js';
import type { CandidateRecords } from './matchQueries.js';
import { StudentIndex, toDocIdKey, type KnownStudent } from './StudentIndex.js';

type Decisions = Pick<ImportOptions, 'decisions' | 'acceptNameMatches'>;
type Outcome = Pick<ImportRow, 'status'> & Partial<ImportRow>;

/** What an import would write. The preview shows it, and the commit inserts it. */
export class ImportPlan {
  readonly rows: ImportRow[] = [];
  readonly students: NewStudent[] = [];
  readonly guardians: NewGuardian[] = [];
  readonly enrolments: SeatRequest[] = [];
  readonly balances: OpeningBalance[] = [];

  private readonly studentIndex = new StudentIndex();
  private readonly guardianIndex = new GuardianIndex();
  private readonly classIndex: ClassIndex;
  /** By student id and due date. An amount is null when an earlier import invoiced it. */
  private readonly amountByBalanceKey = new Map<string, string | null>();
  /** By document id: two different names under which the file lists it. */
  private readonly namesByDocId = new Map<string, string[]>();

  constructor(
    records: CandidateRecords,
    parsedRows: ParsedRow[],
    private readonly options: Decisions,
  ) {
    for (const student of records.students)
      this.studentIndex.add({ ...student, key: student.id, rowNumber: null });
    for (const guardian of records.guardians) this.guardianIndex.add(guardian);
    for (const { studentId, dueDate } of records.balances)
      this.amountByBalanceKey.set(`${studentId} ${dueDate}`, null);
    this.classIndex = new ClassIndex(records.classes);
    for (const { student } of parsedRows) this.indexDocIdName(student);

    for (const row of parsedRows) {
      const { rowNumber, student, guardian } = row;
      const defaults = { className: null, balance: null, problems: [], candidates: [] };
      this.rows.push({
        ...student,
        rowNumber,
        guardianName: guardian?.fullName ?? null,
        ...defaults,
        ...this.planRow(row),
      });
    }
  }

  private indexDocIdName(student: ParsedRow['student']): void {
    const docId = toDocIdKey(student.docId);
    if (!docId || !student.fullName) return;
    const [firstName = student.fullName, secondName] = this.namesByDocId.get(docId) ?? [];
    const isSameName = toComparisonKey(firstName) === toComparisonKey(student.fullName);
    if (!secondName) this.namesByDocId.set(docId, isSameName ? [firstName] : [firstName, student.fullName]);
  }

  private planRow(row: ParsedRow): Outcome {
    if (row.problems.length > 0) return { status: 'error', problems: row.problems };
    const match = this.studentIndex.findMatch(row.student);
    if (match.kind === 'certain') return this.planRecords(row, match.student);

    const otherName = match.kind === 'conflict' ? match.otherName : this.findOtherName(row.student);
    if (otherName)
      return { status: 'error', problems: [{ code: 'doc_id_conflict', field: 'docId', value: otherName }] };
    if (match.kind !== 'possible') return this.planRecords(row);

    const { candidates } = match;
    const defaultDecision =
      this.options.acceptNameMatches && candidates.length === 1 ? candidates[0]?.key : undefined;
    const decision = this.options.decisions[row.rowNumber] ?? defaultDecision;
    const student = candidates.find(({ key }) => key === decision);
    if (!student && decision !== 'new') return { status: 'undecided', candidates };
    return { ...this.planRecords(row, student), candidates };
  }

  private findOtherName({ docId, fullName }: ParsedRow['student']): string | undefined {
    return this.namesByDocId
      .get(toDocIdKey(docId))
      ?.find((name) => toComparisonKey(name) !== toComparisonKey(fullName));
  }

  /** Checks the class and the balance first, so that a row with a problem adds nothing. */
  private planRecords(row: ParsedRow, knownStudent?: KnownStudent): Outcome {
    const studentId = knownStudent?.id ?? randomUUID();
    const { className, balance } = row;
    const rejectRow = (problem: Problem): Outcome => ({ status: 'error', problems: [problem] });

    const target = className ? this.classIndex.findTarget(className, studentId) : null;
    if (typeof target === 'string')
      return rejectRow({ code: target, field: 'className', value: className ?? '' });
    if (target && knownStudent?.isArchived)
      return rejectRow({ code: 'student_archived', field: 'className', value: target.name });

    const balanceKey = `${studentId} ${balance?.dueDate}`;
    const knownAmount = this.amountByBalanceKey.get(balanceKey);
    if (balance && knownAmount && knownAmount !== balance.amount) {
      return rejectRow({ code: 'balance_conflict', field: 'balance', value: balance.amount });
    }
    const newBalance = knownAmount === undefined ? balance : null;

    if (!knownStudent) this.addStudent(row, studentId);
    if (target) {
      this.classIndex.takeSeat(target, studentId);
      this.enrolments.push({ classId: target.id, studentId });
    }
    if (newBalance) {
      this.amountByBalanceKey.set(balanceKey, newBalance.amount);
      this.balances.push({ ...newBalance, studentId });
    }
    return {
      status: knownStudent ? 'existing' : 'new',
      className: target?.name ?? null,
      balance: newBalance,
    };
  }

  private resolveGuardianId({ student, guardian }: ParsedRow): string | null {
    if (!guardian) return null;
    const knownId = this.guardianIndex.findId(guardian, student);
    if (knownId) return knownId;
    const newGuardian = { ...guardian, id: randomUUID() };
    this.guardians.push(newGuardian);
    this.guardianIndex.add(newGuardian, student);
    return newGuardian.id;
  }

  private addStudent(row: ParsedRow, id: string): void {
    const { rowNumber, student } = row;
    this.students.push({ ...student, id, guardianId: this.resolveGuardianId(row) });
    this.studentIndex.add({ ...student, id, key: `row-${rowNumber}`, rowNumber, isArchived: false });
  }
}
