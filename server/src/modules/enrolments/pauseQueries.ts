import { sql, type Expression } from 'kysely';

/** For a row of `table`: `date` lies between its first and last days, and in none of its pauses. */
export function matchInClassOn(date: Expression<unknown> | string, table = 'enrolments') {
  return sql<boolean>`is_in_class(${sql.table(table)}, ${date})`;
}
