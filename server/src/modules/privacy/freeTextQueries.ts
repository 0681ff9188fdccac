import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../context.js';

interface FreeTextTable {
  columns: string[];
  /** The columns with the id of the person or lead whom a row is about. */
  subjectColumns?: string[];
}

/** Text that can mention a person without referring to them, such as the name of a private class. */
export const freeTextTables: Record<string, FreeTextTable> = {
  assessments: { columns: ['title'] },
  classes: { columns: ['name'] },
  credit_transactions: { columns: ['note'] },
  enrolments: { columns: ['cancellation_reason'], subjectColumns: ['student_id'] },
  expenses: { columns: ['category', 'note'] },
  faq_entries: { columns: ['question', 'answer'] },
  holidays: { columns: ['name'] },
  imports: { columns: ['file_name'] },
  interactions: { columns: ['text'], subjectColumns: ['lead_id'] },
  invoice_items: { columns: ['description'] },
  leads: { columns: ['source', 'notes'], subjectColumns: ['id'] },
  lessons: { columns: ['topic', 'note'] },
  material_transactions: { columns: ['note'], subjectColumns: ['student_id'] },
  order_events: { columns: ['note'] },
  orders: { columns: ['note'] },
  outbound_messages: { columns: ['text'], subjectColumns: ['student_id', 'lead_id'] },
  payments: { columns: ['reversal_reason'] },
  people: { columns: ['address', 'notes'], subjectColumns: ['id'] },
  tasks: { columns: ['title', 'note'], subjectColumns: ['student_id', 'lead_id'] },
};

/** The other people and leads who have `fullName`, or whose guardian has. */
async function findNamesakeIds({ database, unit }: UnitContext, fullName: string) {
  const searchName = sql`to_search_text(${fullName})`;
  const { rows } = await sql<{ id: string }>`
    select people.id from people left join guardians on guardians.id = guardian_id
    where people.unit_id = ${unit.id} and ${searchName} in (people.search_name, guardians.search_name)
    union all
    select id from leads where unit_id = ${unit.id} and to_search_text(name) = ${searchName}`.execute(
    database,
  );
  return rows.map(({ id }) => id);
}

/**
 * Replaces `fullName` where it stands as whole words, in any letter case, except in a row about a namesake.
 * Call it after renaming the person, who would otherwise count as a namesake.
 */
export async function renameInFreeText(context: UnitContext, fullName: string, pseudonym: string) {
  const pattern = `(?<![[:alnum:]])${fullName.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?![[:alnum:]])`;
  const namesakeIds = await findNamesakeIds(context, fullName);
  const replaceName = (text: RawBuilder<unknown>) =>
    sql`regexp_replace(${text}, ${pattern}, ${pseudonym}, 'gi')`;
  const matchRows = (text: RawBuilder<unknown>, subjectColumns: string[] = []) => sql`
    unit_id = ${context.unit.id} and ${text} ~* ${pattern}
    and not array[${sql.join(subjectColumns.map(sql.ref))}]::uuid[] && ${namesakeIds}`;

  for (const [table, { columns, subjectColumns }] of Object.entries(freeTextTables)) {
    for (const column of columns.map(sql.ref)) {
      await sql`
        update ${sql.table(table)} set ${column} = ${replaceName(column)}
        where ${matchRows(column, subjectColumns)}`.execute(context.database);
    }
  }
  await sql`
    update activities set parameters = (
      select jsonb_object_agg(key, case jsonb_typeof(value)
        when 'string' then to_jsonb(${replaceName(sql`value #>> '{}'`)}) else value end)
      from jsonb_each(parameters))
    where ${matchRows(sql`parameters::text`, ['person_id', 'entity_id'])}`.execute(context.database);
}
