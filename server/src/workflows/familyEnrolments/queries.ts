import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { selectJoinableClasses } from '../../modules/classes/index.js';
import type { ClassSuggestionQuery } from './schemas.js';

const SUGGESTION_COUNT = 3;
/** The distance in years given to a class with no student of known age. */
const UNKNOWN_AGE_DISTANCE = 3;

/** Classes with a free seat: those of `level` first, then those whose students are closest to `age`. */
export function findSuggestedClasses(context: UnitContext, { level, age, studentId }: ClassSuggestionQuery) {
  const meanAge = sql`(
    select avg(extract(year from age(${context.today}::date, people.birth_date)))
    from enrolments join people on people.id = enrolments.student_id
    where enrolments.class_id = classes.id and enrolments.status = 'active')`;
  return selectJoinableClasses(context, studentId ? [studentId] : [])
    .where(
      sql<boolean>`not exists (
        select from enrolments where class_id = classes.id and status = 'active' and student_id = ${studentId ?? null})`,
    )
    .orderBy(sql`to_search_text(classes.level) is distinct from to_search_text(${level ?? null})`)
    .orderBy(sql`coalesce(abs(${meanAge} - ${age ?? null}::int), ${UNKNOWN_AGE_DISTANCE})`)
    .orderBy('classes.searchName')
    .orderBy('classes.id')
    .limit(SUGGESTION_COUNT)
    .execute();
}

/** The levels of the classes that have a free seat. */
export async function findJoinableLevels(context: UnitContext) {
  const rows = await selectJoinableClasses(context)
    .clearSelect()
    .select('classes.level')
    .distinct()
    .orderBy('classes.level')
    .execute();
  return rows.map(({ level }) => level);
}

/** `holderId` is a guardian's or a person's. */
export async function hasAccount({ database, unit }: UnitContext, holderId: string) {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('unitId', '=', unit.id)
    .where((row) => row.or([row('guardianId', '=', holderId), row('personId', '=', holderId)]))
    .executeTakeFirst();
  return user !== undefined;
}
