import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { WORKBOOK_QUERY_LIMIT } from '../export/reportTable.js';

function selectPeople({ database, unit }: UnitContext) {
  return database
    .selectFrom('people')
    .leftJoin('guardians', (join) =>
      join.on(
        'guardians.id',
        '=',
        sql<string>`coalesce(people.guardian_id, (
          select guardian_id from student_guardians where student_id = people.id order by guardian_id limit 1))`,
      ),
    )
    .select(['people.fullName', 'people.docId', 'people.birthDate', 'people.phone', 'people.email'])
    .select(['guardians.fullName as guardianName', 'guardians.phone as guardianPhone'])
    .where('people.unitId', '=', unit.id)
    .where('people.anonymizedAt', 'is', null)
    .limit(WORKBOOK_QUERY_LIMIT);
}

export function findPeople(context: UnitContext) {
  return selectPeople(context)
    .select(['people.kind', 'people.status', 'people.archivedAt', 'people.address'])
    .orderBy('people.searchName')
    .execute();
}

export function findGuardians({ database, unit }: UnitContext) {
  return database
    .selectFrom('guardians')
    .select(['fullName', 'docId', 'phone', 'email'])
    .select(
      sql<string | null>`(
        select string_agg(people.full_name, '; ' order by people.search_name)
        from student_guardians as links join people on people.id = links.student_id
        where links.guardian_id = guardians.id
      )`.as('studentNames'),
    )
    .where('unitId', '=', unit.id)
    .orderBy('searchName')
    .limit(WORKBOOK_QUERY_LIMIT)
    .execute();
}

/** The students who have not left `classId`, or each open class. */
export function findClassMembers(context: UnitContext, classId?: string) {
  return selectPeople(context)
    .innerJoin('enrolments', 'enrolments.studentId', 'people.id')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .leftJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .select(['classes.name as className', 'teachers.fullName as teacherName'])
    .select(['enrolments.startDate', 'enrolments.endDate'])
    .where('classes.isPrivate', '=', false)
    .where('enrolments.status', '<>', 'cancelled')
    .where((where) => (classId ? where('classes.id', '=', classId) : where('classes.closedAt', 'is', null)))
    .orderBy('classes.searchName')
    .orderBy('classes.id')
    .orderBy('people.searchName')
    .execute();
}
