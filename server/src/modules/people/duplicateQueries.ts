import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

const MAX_CANDIDATE_COUNT = 5;

interface PersonIdentity {
  fullName: string;
  docId: string | null;
  birthDate: string | null;
  /** The person's own number and their guardian's, in E.164. */
  phones: string[];
}

/** The people with the same document id, or with the same name and either the birth date or a phone. */
export function findDuplicateCandidates(
  { database, unit }: UnitContext,
  { fullName, docId, birthDate, phones }: PersonIdentity,
) {
  return database
    .selectFrom('people')
    .select(['id', 'kind', 'fullName', 'docId', 'birthDate', 'phone', 'archivedAt'])
    .where(
      sql<boolean>`id in (
        select id from people where unit_id = ${unit.id} and to_document_key(doc_id) = to_document_key(${docId})
        union
        select id from people
        where unit_id = ${unit.id} and kind in ('student', 'teacher') and search_name = to_search_text(${fullName})
          and (birth_date = ${birthDate} or phone = any(${phones}) or exists (
            select from student_guardians join guardians on guardians.id = student_guardians.guardian_id
            where student_id = people.id and guardians.phone = any(${phones}))))`,
    )
    .orderBy(sql`archived_at is not null`)
    .orderBy('createdAt')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
}

/** The guardians with the same phone, email or document id. */
export function findDuplicateGuardians(
  { database, unit }: UnitContext,
  { phone, email, docId }: Record<'phone' | 'email' | 'docId', string | null>,
) {
  return database
    .selectFrom('guardians')
    .select(['id', 'fullName', 'docId', 'phone'])
    .where('unitId', '=', unit.id)
    .where(
      sql<boolean>`(phone = ${phone} or email = ${email} or to_document_key(doc_id) = to_document_key(${docId}))`,
    )
    .orderBy('searchName')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
}
