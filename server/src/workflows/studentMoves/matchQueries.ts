import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { Person, StudentGuardian } from '../../modules/people/index.js';

/** The records that accepted moves tie to the students in `studentIds`, an SQL list, in either direction. */
function selectCounterpartIds(studentIds: ReturnType<typeof sql>) {
  return sql`(
    select to_student_id from student_moves where student_id in (${studentIds})
    union select student_id from student_moves where to_student_id in (${studentIds}))`;
}

/** The unit's record of a student of another unit: by an earlier move, the document id, or name and birth date. */
export function findMatchingStudent({ database, unit }: UnitContext, student: Person) {
  return database
    .selectFrom('people')
    .select(['id', 'fullName'])
    .where('unitId', '=', unit.id)
    .where('kind', '=', 'student')
    .where('anonymizedAt', 'is', null)
    .where(
      sql<boolean>`(id in ${selectCounterpartIds(sql`${student.id}`)}
        or to_document_key(doc_id) = to_document_key(${student.docId})
        or search_name = to_search_text(${student.fullName}) and birth_date = ${student.birthDate})`,
    )
    .orderBy('createdAt')
    .executeTakeFirst();
}

/** The unit's guardian with the same name, and either a contact detail or a child who has moved between the units. */
export function findMatchingGuardian({ database, unit }: UnitContext, guardian: StudentGuardian) {
  const childIds = sql`select student_id from student_guardians where guardian_id = ${guardian.id}`;
  return database
    .selectFrom('guardians')
    .select('id')
    .where('unitId', '=', unit.id)
    .where('searchName', '=', sql<string>`to_search_text(${guardian.fullName})`)
    .where(
      sql<boolean>`(phone = ${guardian.phone} or email = ${guardian.email}
        or to_document_key(doc_id) = to_document_key(${guardian.docId})
        or id in (select guardian_id from student_guardians where student_id in ${selectCounterpartIds(childIds)}))`,
    )
    .executeTakeFirst();
}
