import { sql } from 'kysely';
import type { TestServer } from './testServer.js';

/** The tables that hold `text` in any column, in any letter case. */
export async function findTablesContaining({ database }: TestServer, text: string) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and xpath_exists('//row', query_to_xml(
      format('select 1 as match from %I.%I as record where record::text ilike %L', schemaname, tablename, ${`%${text}%`}::text),
      false, false, ''))`.execute(database);
  return rows.map((row) => row.tablename);
}
