import type { PersonStatus } from '../../../database/schema.generated.js';
import type { SeatRequest } from '../../../modules/enrolments/index.js';
import type { OpeningBalance } from '../../../modules/finance/index.js';
import type { GuardianLink, NewGuardian, PersonDetails } from '../../../modules/people/index.js';
import type { StoredBalance } from '../matching/matchQueries.js';
import type { RowMatch } from '../matching/matchRows.js';
import { pairBalances } from '../matching/pairBalances.js';
import type { KnownPerson, StoredRecords } from '../matching/storedRecords.js';
import type { ParsedRow } from '../parsing/rowParser.js';
import type { ImportRow } from '../rowSchemas.js';
import type { ImportOptions } from '../schemas.js';
import { BalancePlan } from './BalancePlan.js';
import { GuardianPlan } from './GuardianPlan.js';
import { hasOpenGuardianMatch, RowChanges } from './RowChanges.js';
import { SeatPlan } from './SeatPlan.js';

const personFields = ['fullName', 'docId', 'birthDate', 'phone', 'email', 'address'] as const;

type RowOutcome = Pick<ImportRow, 'status'> &
  Partial<Pick<ImportRow, 'className' | 'balance' | 'problems' | 'changes'>>;

export interface PlannedRecords {
  newPeople: PersonDetails[];
  updatedPeople: PersonDetails[];
  departedPeople: PersonDetails[];
  /** Those whose status goes from `paused` to `active`. */
  resumedPeople: PersonDetails[];
  newGuardians: NewGuardian[];
  updatedGuardians: NewGuardian[];
  guardianLinks: GuardianLink[];
  enrolments: SeatRequest[];
  newBalances: OpeningBalance[];
  cancelledBalances: StoredBalance[];
}

/** A list with a row per class gives a person several statuses. They have left only when every row says so. */
function resolveStatuses(matches: RowMatch[]): Map<KnownPerson, PersonStatus> {
  const statusByPerson = new Map<KnownPerson, PersonStatus>();
  for (const status of ['left', 'paused', 'active'] as const) {
    for (const { row, person } of matches)
      if (person && row.status === status) statusByPerson.set(person, status);
  }
  for (const { row, person } of matches) {
    if (person && row.status === null && statusByPerson.get(person) === 'left') statusByPerson.delete(person);
  }
  return statusByPerson;
}

/** What an import would write. The preview shows it, and the commit writes it. */
export class ImportPlan {
  private readonly newPeople = new Set<KnownPerson>();
  private readonly updatedPeople = new Set<KnownPerson>();
  private readonly departedPeople: KnownPerson[] = [];
  private readonly resumedPeople: KnownPerson[] = [];
  private readonly statusByPerson: Map<KnownPerson, PersonStatus>;
  private readonly guardianPlan: GuardianPlan;
  private readonly seatPlan: SeatPlan;
  private readonly balancePlan: BalancePlan;

  constructor(
    records: StoredRecords,
    matches: RowMatch[],
    private readonly options: ImportOptions,
  ) {
    this.statusByPerson = resolveStatuses(matches);
    this.guardianPlan = new GuardianPlan(records);
    this.seatPlan = new SeatPlan(records.classes);
    this.balancePlan = new BalancePlan(pairBalances(records.balances, matches));
  }

  /** Call it for each match in the file's order. */
  planRow({ row, person, problems, candidates = [] }: RowMatch): ImportRow {
    const outcome: RowOutcome = person
      ? this.planRecords(row, person)
      : { status: problems ? 'error' : 'undecided', problems };
    const { rowNumber, kind, fullName, docId, birthDate, phone, email, guardians } = row;
    return {
      rowNumber,
      status: outcome.status,
      kind,
      personStatus: row.status,
      fullName,
      docId,
      birthDate,
      phone,
      email,
      guardianName: guardians.find(({ pays }) => pays)?.fullName ?? null,
      otherGuardianNames: guardians.filter(({ pays }) => !pays).map((guardian) => guardian.fullName),
      className: outcome.className ?? null,
      balance: outcome.balance ?? null,
      problems: outcome.problems ?? [],
      candidates,
      changes: outcome.changes ?? [],
    };
  }

  getRecords(): PlannedRecords {
    return {
      newPeople: [...this.newPeople],
      updatedPeople: [...this.updatedPeople],
      departedPeople: this.departedPeople,
      resumedPeople: this.resumedPeople,
      newGuardians: [...this.guardianPlan.created],
      updatedGuardians: [...this.guardianPlan.updated],
      guardianLinks: this.guardianPlan.links,
      enrolments: this.seatPlan.enrolments,
      newBalances: this.balancePlan.invoiced,
      cancelledBalances: this.balancePlan.cancelled,
    };
  }

  /** Checks the class, the balance and the guardians first, so that a row that is left out changes nothing. */
  private planRecords(row: ParsedRow, person: KnownPerson): RowOutcome {
    const isNew = person.rowNumber !== null && !this.newPeople.has(person);
    if (isNew) person.status = this.statusByPerson.get(person) ?? 'active';
    const rowChanges = new RowChanges(row.rowNumber, this.options);
    const { changes } = rowChanges;
    const seat = this.seatPlan.checkRow(row, person, rowChanges);
    const balance = this.balancePlan.checkRow(row, person.id, rowChanges);
    const problem = seat.problem ?? balance.problem;
    if (problem) return { status: 'error', problems: [problem], changes };
    this.guardianPlan.checkRow(row, person, rowChanges);
    if (hasOpenGuardianMatch(rowChanges)) return { status: 'undecided', changes };

    if (isNew) this.newPeople.add(person);
    this.updatePerson(row, person, rowChanges);
    this.guardianPlan.planRow(row, person, rowChanges);
    if (person.rowNumber === null && changes.some(({ isAccepted }) => isAccepted))
      this.updatedPeople.add(person);
    if (seat.target) this.seatPlan.takeSeat(seat.target, person.id);
    this.balancePlan.applyOutcome(row, person.id, balance);

    const matchedStatus = changes.some(({ isAccepted }) => isAccepted === null) ? 'undecided' : 'existing';
    return {
      status: isNew ? 'new' : matchedStatus,
      className: seat.target?.name,
      balance: balance.invoiced,
      changes,
    };
  }

  private updatePerson(row: ParsedRow, person: KnownPerson, rowChanges: RowChanges): void {
    for (const field of personFields) {
      if (rowChanges.proposeUpdate(field, person[field], row[field]))
        Object.assign(person, { [field]: row[field] });
    }

    const status = this.statusByPerson.get(person);
    const takesStatus = status === row.status && rowChanges.proposeUpdate('status', person.status, status);
    if (takesStatus && status === 'active' && person.status === 'paused') this.resumedPeople.push(person);
    if (takesStatus) person.status = status;
    if (takesStatus && status === 'left') this.departedPeople.push(person);
  }
}
