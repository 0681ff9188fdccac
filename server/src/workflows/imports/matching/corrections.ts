import {
  contradictsDetail,
  sharesContact,
  sharesDetail,
  type Identity,
  type IdentityDetail,
} from './identity.js';
import { areNamesSimilar, getSimilarityKeys } from './nameSimilarity.js';

const MAX_CORRECTED_CELL_COUNT = 2;

/** A row shares one of these keys with each record that it may correct. */
export function getCorrectionKeys({
  name,
  nameWords,
  docId,
  birthDate,
  phone,
  email,
  household,
}: Identity): string[] {
  return [docId, name, birthDate, phone, email, ...household, ...getSimilarityKeys(nameWords)];
}

/** Whether `row` may be the row that `stored` came from, after a correction. `columns` are the sheet's details. */
export function mayCorrectRecord(row: Identity, stored: Identity, columns: IdentityDetail[]): boolean {
  if (row.kind !== stored.kind) return false;
  const isSameName = row.name === stored.name;
  const hasSameBirthDate = sharesDetail(row, stored, 'birthDate');
  const hasOtherEvidence = sharesDetail(row, stored, 'docId') || sharesContact(row, stored);
  if (hasSameBirthDate && hasOtherEvidence) return true;
  if (!isSameName && !areNamesSimilar(row.nameWords, stored.nameWords)) return false;
  if (hasSameBirthDate || hasOtherEvidence) return true;
  if (!contradictsDetail(row, stored, 'docId') && !contradictsDetail(row, stored, 'birthDate')) return true;

  const changedDetails = columns.filter((detail) => stored[detail] !== '' && stored[detail] !== row[detail]);
  return changedDetails.length + Number(!isSameName) <= MAX_CORRECTED_CELL_COUNT;
}
