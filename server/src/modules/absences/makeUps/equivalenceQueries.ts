import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, type PageQuery } from '../../../http/pagination.js';
import { idSchema } from '../../../http/schemas.js';
import { matchSameCourse } from '../../classes/index.js';

const sortKeySchema = z.tuple([z.string(), idSchema]);

/** The unit's other open group classes, by name. */
export function findCandidateClasses({ database, unit }: UnitContext, classId: string, page: PageQuery) {
  let query = database
    .selectFrom(['classes', 'classes as own'])
    .select(['classes.id', 'classes.name', 'classes.searchName', 'classes.level'])
    .select([
      sql<string>`(select full_name from people where id = classes.teacher_id)`.as('teacherName'),
      matchSameCourse('classes', 'own').as('isSameCourse'),
      sql<boolean>`exists (
        select from equivalent_classes where class_id = own.id and other_class_id = classes.id)`.as(
        'isEquivalent',
      ),
    ])
    .where('own.id', '=', classId)
    .where('classes.unitId', '=', unit.id)
    .where('classes.id', '<>', classId)
    .where('classes.closedAt', 'is', null)
    .where('classes.isPrivate', '=', false);
  if (page.cursor) {
    const sortKey = sql.join(decodeCursor(page.cursor, sortKeySchema));
    query = query.where(sql<boolean>`(classes.search_name, classes.id) > (${sortKey})`);
  }
  return query
    .orderBy('classes.searchName')
    .orderBy('classes.id')
    .limit(page.limit + 1)
    .execute();
}

export async function insertEquivalence({ database, unit }: UnitContext, classId: string, otherId: string) {
  await database
    .insertInto('equivalentClasses')
    .values([
      { unitId: unit.id, classId, otherClassId: otherId },
      { unitId: unit.id, classId: otherId, otherClassId: classId },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteEquivalence({ database, unit }: UnitContext, classId: string, otherId: string) {
  await database
    .deleteFrom('equivalentClasses')
    .where('unitId', '=', unit.id)
    .where('classId', 'in', [classId, otherId])
    .where('otherClassId', 'in', [classId, otherId])
    .execute();
}
