import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MergePair } from './referenceQueries.js';

/**
 * The adults who were entered once for each of the two students: the same name, no contact detail that
 * differs, and at most one account.
 */
export async function findRepeatedGuardians({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  const selectOwnGuardianIds = (studentId: string, otherStudentId: string) => sql`
    select guardian_id from student_guardians where student_id = ${studentId}
    except select guardian_id from student_guardians where student_id = ${otherStudentId}`;
  const { rows } = await sql<MergePair & { fullName: string }>`
    select distinct on (search_name) kept.id as kept_id, duplicate.id as duplicate_id, kept.full_name
    from guardians as kept join guardians as duplicate using (search_name)
    where kept.id in (${selectOwnGuardianIds(keptId, duplicateId)})
      and duplicate.id in (${selectOwnGuardianIds(duplicateId, keptId)})
      and (kept.phone <> duplicate.phone or kept.email <> duplicate.email
        or to_document_key(kept.doc_id) <> to_document_key(duplicate.doc_id)) is not true
      and (select count(*) from users where guardian_id in (kept.id, duplicate.id)) < 2
    order by search_name, kept.id, duplicate.id`.execute(database);
  return rows;
}

/** Makes equal the links that a merge of `column` will combine: they pay if either does. */
export async function alignGuardianLinks(
  { database }: UnitContext,
  column: 'student_id' | 'guardian_id',
  { keptId, duplicateId }: MergePair,
) {
  const sharedColumn = sql.ref(column === 'student_id' ? 'guardian_id' : 'student_id');
  const isInPair = sql`${sql.ref(column)} in (${keptId}, ${duplicateId})`;
  await sql`
    update student_guardians set pays = any_pays, relationship = coalesce(relationship, any_relationship)
    from (
      select ${sharedColumn} as shared_id, bool_or(pays) as any_pays, min(relationship) as any_relationship
      from student_guardians where ${isInPair} group by ${sharedColumn}
    ) as combined
    where ${sharedColumn} = shared_id and ${isInPair}`.execute(database);
}

export async function moveDefaultGuardian({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  await database
    .updateTable('people')
    .set({ guardianId: keptId })
    .where('guardianId', '=', duplicateId)
    .execute();
}

/** Deletes the duplicate guardian, whose details fill the kept one's empty fields. */
export async function combineGuardianRows({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  await sql`
    with duplicate as (delete from guardians where id = ${duplicateId} returning *)
    update guardians as kept set
      phone = coalesce(kept.phone, duplicate.phone),
      email = coalesce(kept.email, duplicate.email),
      doc_id = coalesce(kept.doc_id, duplicate.doc_id),
      whatsapp_opt_out = kept.whatsapp_opt_out or duplicate.whatsapp_opt_out,
      former_names = kept.former_names || duplicate.former_names
    from duplicate where kept.id = ${keptId}`.execute(database);
}
