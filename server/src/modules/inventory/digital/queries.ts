import { sql, type SqlBool } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { MaterialStatus } from '../../../database/schema.generated.js';
import { matchCurrentEnrolment } from '../../classes/index.js';

/** The class's current students, each with their copies of the title. */
export function findClassHolders({ database, unit, today }: UnitContext, classId: string, titleId: string) {
  const selectCopyId = (status: MaterialStatus) => sql<string | null>`(
    select id from materials
    where holder_student_id = people.id and title_id = ${titleId} and status = ${sql.lit(status)}
    order by number limit 1)`;
  return database
    .selectFrom('people')
    .select([
      'id',
      'fullName',
      selectCopyId('withdrawn').as('heldCopyId'),
      selectCopyId('reserved').as('reservedCopyId'),
    ])
    .where('unitId', '=', unit.id)
    .where('archivedAt', 'is', null)
    .where(
      sql<SqlBool>`id in (
      select student_id from enrolments join classes on classes.id = enrolments.class_id
      where classes.id = ${classId} and ${matchCurrentEnrolment(today)})`,
    )
    .orderBy('searchName')
    .execute();
}

export function findAvailableCopies({ database, unit }: UnitContext, titleId: string, limit: number) {
  return database
    .selectFrom('materials')
    .select('id')
    .where('unitId', '=', unit.id)
    .where('titleId', '=', titleId)
    .where('status', '=', 'available')
    .orderBy('number')
    .limit(limit)
    .execute();
}
