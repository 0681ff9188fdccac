import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Period } from '../values/dates.js';
import { requireCustomPlan } from './preparedStatements.js';

export function matchPeriod(date: RawBuilder<unknown>, { from, to }: Period): RawBuilder<SqlBool> {
  return requireCustomPlan(sql`${date} between ${from ?? '-infinity'}::date and ${to ?? 'infinity'}::date`);
}
