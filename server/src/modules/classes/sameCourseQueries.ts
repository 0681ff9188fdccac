import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** The level and the first other word of the name, so "French A1 Mon" and "A1 French" match, and "Kids A1" does not. */
function selectInferredCourseKey(alias: string) {
  const level = sql`to_search_text(${sql.table(alias)}.level)`;
  const words = sql`regexp_split_to_array(to_search_text(${sql.table(alias)}.name), '[[:space:][:punct:]·]+')`;
  return sql`concat_ws(' ', ${level}, (array_remove(array_remove(${words}, ''), ${level}))[1])`;
}

/** True when two rows of `classes` teach the same course. If either has no course, their names and levels decide. */
export function matchSameCourse(firstAlias: string, secondAlias: string) {
  return sql<boolean>`coalesce(
    ${sql.table(firstAlias)}.course_id = ${sql.table(secondAlias)}.course_id,
    ${selectInferredCourseKey(firstAlias)} = ${selectInferredCourseKey(secondAlias)})`;
}

export async function haveSameCourse({ database, unit }: UnitContext, classId: string, otherClassId: string) {
  const { isSameCourse } = await database
    .selectFrom(['classes', 'classes as otherClasses'])
    .select(matchSameCourse('classes', 'otherClasses').as('isSameCourse'))
    .where('classes.unitId', '=', unit.id)
    .where('classes.id', '=', classId)
    .where('otherClasses.id', '=', otherClassId)
    .executeTakeFirstOrThrow();
  return isSameCourse;
}
