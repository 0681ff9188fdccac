import type { TestServer } from '../support/testServer.js';

/** Every row that the unit owns, as sorted text. */
export async function readUnitRows({ pool }: TestServer, unitId: string): Promise<string[]> {
  const { rows: tables } = await pool.query(
    `SELECT relname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE attname = 'unit_id' AND relkind = 'r'`,
  );
  const selects = tables.map(
    ({ relname }) => `SELECT record::text FROM ${relname} record WHERE unit_id = $1`,
  );
  const { rows } = await pool.query(`${selects.join(' UNION ALL ')} ORDER BY 1`, [unitId]);
  return rows.map(({ record }) => record);
}
