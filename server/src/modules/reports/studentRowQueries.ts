import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';

const sortKeySchema = z.tuple([z.number(), z.string(), idSchema, idSchema]);

export const studentRowColumns = [
  'people.id as studentId',
  'people.fullName as studentName',
  'people.searchName',
  'classes.id as classId',
  'classes.name as className',
] as const;

/** Student rows list the lowest value first, since those students need attention. */
export function getStudentRowOrder(valueColumn: string): RawBuilder<unknown> {
  return sql`${sql.ref(valueColumn)}, people.search_name, people.id, classes.id`;
}

export function matchStudentRowsAfter(valueColumn: string, cursor?: string): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  return sql`(${getStudentRowOrder(valueColumn)}) > (${sql.join(decodeCursor(cursor, sortKeySchema))})`;
}
