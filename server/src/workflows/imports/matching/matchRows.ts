import { randomUUID } from 'node:crypto';
import { mapWithYields } from '../../../values/mapWithYields.js';
import type { ParsedRow } from '../parsing/rowParser.js';
import type { Candidate, Problem } from '../rowSchemas.js';
import type { ImportOptions } from '../schemas.js';
import { getCorrectionKeys, mayCorrectRecord } from './corrections.js';
import { FileConflicts, type IdentifiedRow } from './FileConflicts.js';
import {
  areCompatible,
  contradictsAnyDetail,
  identityDetails,
  scoreMatch,
  sharesDetail,
  toIdentity,
  type Identity,
  type IdentityDetail,
} from './identity.js';
import { PersonIndex, type IndexEntry } from './PersonIndex.js';
import type { KnownPerson } from './storedRecords.js';

const MAX_CANDIDATE_COUNT = 5;

/** Whom a row describes. It has no `person` while it has `problems`, or until staff choose among `candidates`. */
export interface RowMatch {
  row: ParsedRow;
  person?: KnownPerson;
  candidates?: Candidate[];
  /** Whether `acceptNameMatches` decides the row. */
  isNameMatch?: boolean;
  problems?: Problem[];
}

function getCandidateKey({ id, rowNumber }: KnownPerson): string {
  return rowNumber === null ? id : `row-${rowNumber}`;
}

function toCandidate({ person }: IndexEntry): Candidate {
  const { fullName, docId, birthDate, phone, email, rowNumber } = person;
  const guardianName = person.guardians[0]?.fullName ?? null;
  return { key: getCandidateKey(person), fullName, docId, birthDate, phone, email, guardianName, rowNumber };
}

function rejectDocId(row: ParsedRow, otherName: string): RowMatch {
  return { row, problems: [{ code: 'doc_id_conflict', field: 'docId', value: otherName }] };
}

class PersonMatcher {
  /** Stored people, and those that earlier rows create. */
  private readonly index: PersonIndex;
  /** The stored people whom no row matches with certainty. Only they can be the origin of a corrected row. */
  private readonly unmatchedIndex: PersonIndex;
  private readonly fileConflicts: FileConflicts;
  private readonly columns: IdentityDetail[];

  constructor(
    storedEntries: IndexEntry[],
    rows: IdentifiedRow[],
    private readonly options: ImportOptions,
  ) {
    this.index = new PersonIndex(
      ({ name, docId, phone, email }) => [name, docId, phone, email],
      storedEntries,
    );
    const matchedEntries = new Set(rows.map(({ identity }) => this.findCertainMatch(identity)));
    const unmatchedEntries = storedEntries.filter((entry) => !matchedEntries.has(entry));
    this.unmatchedIndex = new PersonIndex(getCorrectionKeys, unmatchedEntries);
    this.fileConflicts = new FileConflicts(rows);
    this.columns = identityDetails.filter((detail) => options.fields.includes(detail));
  }

  matchRow({ row, identity }: IdentifiedRow): RowMatch {
    if (row.problems.length > 0) return { row, problems: row.problems };
    const certainMatch = this.findCertainMatch(identity);
    if (certainMatch && sharesDetail(identity, certainMatch.identity, 'docId'))
      return { row, person: certainMatch.person };

    const docIdHolder = this.index
      .findEntries(identity)
      .find(
        (entry) => entry.identity.kind === identity.kind && sharesDetail(identity, entry.identity, 'docId'),
      );
    const otherName = docIdHolder?.person.fullName ?? this.fileConflicts.findOtherName(identity);
    const entries = certainMatch ? [] : this.findCandidates(identity);
    if (docIdHolder && entries.includes(docIdHolder))
      return this.applyDecision({ row, identity }, entries, otherName);
    if (otherName) return rejectDocId(row, otherName);
    if (certainMatch) return { row, person: certainMatch.person };
    if (entries.length > 0) return this.applyDecision({ row, identity }, entries);
    if (this.isStoredAsOtherKind(identity)) {
      return { row, problems: [{ code: 'kind_conflict', field: 'kind', value: row.kind }] };
    }
    return { row, person: this.addPerson({ row, identity }) };
  }

  private findNamesakes(identity: Identity): IndexEntry[] {
    return this.index
      .findEntries(identity)
      .filter((entry) => entry.identity.name === identity.name && entry.identity.kind === identity.kind);
  }

  /** The one namesake whose details match best. */
  private findCertainMatch(identity: Identity): IndexEntry | undefined {
    const namesakes = this.findNamesakes(identity);
    const scores = namesakes.map((entry) => scoreMatch(identity, entry.identity));
    const bestScore = Math.max(1, ...scores);
    const bestEntries = namesakes.filter((_, index) => scores[index] === bestScore);
    return bestEntries.length === 1 ? bestEntries[0] : undefined;
  }

  private findCandidates(identity: Identity): IndexEntry[] {
    const namesakes = this.findNamesakes(identity).filter(
      (entry) => scoreMatch(identity, entry.identity) > 0 || !contradictsAnyDetail(identity, entry.identity),
    );
    const correctedEntries = this.unmatchedIndex
      .findEntries(identity)
      .filter((entry) => mayCorrectRecord(identity, entry.identity, this.columns));
    return [...new Set([...namesakes, ...correctedEntries])].slice(0, MAX_CANDIDATE_COUNT);
  }

  private isStoredAsOtherKind(identity: Identity): boolean {
    return this.unmatchedIndex
      .findEntries(identity)
      .some(({ identity: stored }) => stored.name === identity.name && scoreMatch(identity, stored) > 0);
  }

  /** `docIdHolderName` is set when a candidate has the row's document id, so that the row cannot be a new person. */
  private applyDecision(
    { row, identity }: IdentifiedRow,
    entries: IndexEntry[],
    docIdHolderName?: string,
  ): RowMatch {
    const candidates = entries.map(toCandidate);
    const isNameMatch =
      entries.length === 1 &&
      entries.every(
        (entry) => entry.identity.name === identity.name && areCompatible(identity, entry.identity),
      ) &&
      !this.fileConflicts.hasNamesake(identity);
    const defaultDecision = isNameMatch && this.options.acceptNameMatches ? candidates[0]?.key : undefined;
    const decision = this.options.decisions[row.rowNumber] ?? defaultDecision;
    if (decision !== 'new') {
      const person = entries.find((entry) => getCandidateKey(entry.person) === decision)?.person;
      return { row, person, candidates, isNameMatch };
    }
    if (docIdHolderName) return { ...rejectDocId(row, docIdHolderName), candidates };
    return { row, person: this.addPerson({ row, identity }), candidates };
  }

  private addPerson({ row, identity }: IdentifiedRow): KnownPerson {
    const { rowNumber, kind, fullName, docId, birthDate, phone, email, address } = row;
    const details = {
      kind,
      status: row.status ?? 'active',
      fullName,
      docId,
      birthDate,
      phone,
      email,
      address,
    };
    const person = {
      id: randomUUID(),
      rowNumber,
      isArchived: false,
      guardianId: null,
      guardians: [],
      ...details,
    };
    this.index.addEntry({ person, identity });
    return person;
  }
}

/** Finds the person whom each row describes, among `people` and the file's earlier rows. */
export async function matchRows(
  rows: ParsedRow[],
  people: KnownPerson[],
  options: ImportOptions,
): Promise<RowMatch[]> {
  const storedEntries = await mapWithYields(people, (person) => ({ person, identity: toIdentity(person) }));
  const identifiedRows = await mapWithYields(rows, (row) => ({ row, identity: toIdentity(row) }));
  const matcher = new PersonMatcher(storedEntries, identifiedRows, options);
  return mapWithYields(identifiedRows, (row) => matcher.matchRow(row));
}
