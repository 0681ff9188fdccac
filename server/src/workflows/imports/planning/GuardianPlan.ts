import { randomUUID } from 'node:crypto';
import type { GuardianLink, NewContact, NewGuardian } from '../../../modules/people/index.js';
import { toComparisonKey } from '../../../values/words.js';
import { GuardianIndex, isNameOnlyMatch } from '../matching/GuardianIndex.js';
import { toDocIdKey } from '../matching/identity.js';
import { areNamesSimilar, toNameWords } from '../matching/nameSimilarity.js';
import type { KnownPerson, StoredRecords } from '../matching/storedRecords.js';
import type { ParsedGuardian } from '../parsing/guardianParser.js';
import type { ParsedRow } from '../parsing/rowParser.js';
import type { RowChanges } from './RowChanges.js';

const guardianColumns = [
  ['fullName', 'Name'],
  ['docId', 'DocId'],
  ['phone', 'Phone'],
  ['email', 'Email'],
] as const;

function hasSameName(first: NewContact, second: NewContact): boolean {
  return toComparisonKey(first.fullName) === toComparisonKey(second.fullName);
}

/** Any other name is another adult, who must not inherit this guardian's login. */
function isRespelling(first: NewContact, second: NewContact): boolean {
  const [firstDocId, secondDocId] = [toDocIdKey(first.docId), toDocIdKey(second.docId)];
  if (firstDocId && secondDocId && firstDocId !== secondDocId) return false;
  return areNamesSimilar(toNameWords(first.fullName), toNameWords(second.fullName));
}

/** Creates, links and updates the guardians that rows name. It unlinks nobody. */
export class GuardianPlan {
  readonly created = new Set<NewGuardian>();
  readonly updated = new Set<NewGuardian>();
  readonly links: GuardianLink[] = [];
  private readonly index = new GuardianIndex();
  private readonly sharedGuardians = new Map<ParsedGuardian, NewGuardian>();
  private readonly guardianIdsWithAccount: Set<string>;

  constructor({ people, guardians, guardianIdsWithAccount }: StoredRecords) {
    this.guardianIdsWithAccount = guardianIdsWithAccount;
    const unlinkedGuardians = new Set(guardians);
    for (const student of people) {
      for (const guardian of student.guardians) {
        this.index.addFamily({ guardian, student });
        unlinkedGuardians.delete(guardian);
      }
    }
    for (const guardian of unlinkedGuardians) this.index.addFamily({ guardian });
  }

  /** Proposes to share each guardian of a new student who may be a sibling's. Call it before `planRow`. */
  checkRow(row: ParsedRow, student: KnownPerson, changes: RowChanges): void {
    if (student.rowNumber === null) return;
    for (const listed of row.guardians) {
      const isLinked = student.guardians.some((guardian) => hasSameName(listed, guardian));
      if (isLinked || this.index.findGuardian(listed, row)) continue;
      const family = this.index.findPossibleFamily(listed, row);
      if (!family?.student) continue;
      // An account or a contact would show the student to a namesake, so staff must decide.
      const isAcceptedByDefault =
        isNameOnlyMatch(listed, row, family) && !this.guardianIdsWithAccount.has(family.guardian.id);
      const change = {
        kind: 'share',
        field: `${listed.adult}Name`,
        currentValue: family.student.fullName,
        newValue: listed.fullName,
      } as const;
      if (changes.recordChange(change, isAcceptedByDefault))
        this.sharedGuardians.set(listed, family.guardian);
    }
  }

  planRow(row: ParsedRow, student: KnownPerson, changes: RowChanges): void {
    // Changing who pays moves invoices, so an import chooses a payer only for a student who has no guardian.
    const canChoosePayer = student.guardians.length === 0;
    let unlistedGuardians = student.guardians.filter(
      (guardian) => !row.guardians.some((listed) => hasSameName(listed, guardian)),
    );
    for (const listed of row.guardians) {
      const linkedGuardian =
        student.guardians.find((guardian) => hasSameName(listed, guardian)) ??
        unlistedGuardians.find((guardian) => isRespelling(listed, guardian));
      unlistedGuardians = unlistedGuardians.filter((guardian) => guardian !== linkedGuardian);
      const guardian = linkedGuardian ?? this.resolveUnlinkedGuardian(listed, row, student, changes);
      if (!guardian) continue;
      if (!linkedGuardian)
        this.linkGuardian(guardian, student, { ...listed, pays: listed.pays && canChoosePayer });
      this.updateGuardian(guardian, listed, changes);
    }
  }

  /** A known or new guardian. Undefined when staff have not accepted the adult for a stored student. */
  private resolveUnlinkedGuardian(
    listed: ParsedGuardian,
    row: ParsedRow,
    student: KnownPerson,
    changes: RowChanges,
  ): NewGuardian | undefined {
    const change = { field: `${listed.adult}Name`, newValue: listed.fullName } as const;
    const isStored = student.rowNumber === null;
    if (isStored && !changes.proposeChange({ ...change, kind: 'add', currentValue: null })) return undefined;

    const knownGuardian = this.sharedGuardians.get(listed) ?? this.index.findGuardian(listed, row);
    if (knownGuardian) return knownGuardian;
    const { fullName, docId, phone, email } = listed;
    const guardian = { id: randomUUID(), fullName, docId, phone, email };
    this.created.add(guardian);
    return guardian;
  }

  private linkGuardian(guardian: NewGuardian, student: KnownPerson, { adult, pays }: ParsedGuardian): void {
    const relationship = adult === 'mother' || adult === 'father' ? adult : null;
    this.links.push({ studentId: student.id, guardianId: guardian.id, relationship, pays });
    if (pays) student.guardianId = guardian.id;
    student.guardians = student.guardians.concat(guardian);
    this.index.addFamily({ guardian, student });
  }

  private updateGuardian(guardian: NewGuardian, listed: ParsedGuardian, changes: RowChanges): void {
    for (const [column, suffix] of guardianColumns) {
      if (!changes.proposeUpdate(`${listed.adult}${suffix}`, guardian[column], listed[column])) continue;
      Object.assign(guardian, { [column]: listed[column] });
      if (!this.created.has(guardian)) this.updated.add(guardian);
    }
  }
}
