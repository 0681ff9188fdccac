import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../context.js';
import { freeTextTables } from './freeTextTables.js';
import { createNamePattern } from './namePattern.js';
import type { Mention } from './schemas.js';

interface TextLocation {
  table: string;
  /** A column, or a key of `parameters` in one of `parameterTables`. */
  field: string;
  id: string;
}

export interface TextMatch extends Pick<Mention, 'id' | 'source' | 'ownerName' | 'recordCount'> {
  text: string;
  ownerIds: string[];
  locations: TextLocation[];
}

const parameterTables = ['activities', 'notifications'];

function selectFreeTexts(unitId: string): RawBuilder<unknown> {
  const columnTexts = Object.entries(freeTextTables).flatMap(
    ([table, { source, columns, ownerIds = sql`` }]) =>
      columns.map(
        (column) => sql`
        select ${sql.lit(source)}, ${sql.lit(table)}, ${sql.lit(column)}, id, ${sql.ref(column)},
          array[${ownerIds}]::uuid[]
        from ${sql.table(table)} where unit_id = ${unitId}`,
      ),
  );
  const activityTexts = sql`
    select 'activity', 'activities', key, id, value #>> '{}',
      array[person_id, case when entity in ('guardian', 'lead', 'payer', 'user') then entity_id end]
    from activities, jsonb_each(parameters) where unit_id = ${unitId} and jsonb_typeof(value) = 'string'`;
  const notificationTexts = sql`
    select 'message', 'notifications', key, id, value #>> '{}',
      array(
        select student_id from notification_students where notification_id = notifications.id
        union select student_id from documents where documents.id = notifications.record_id)
    from notifications, jsonb_each(parameters) where unit_id = ${unitId} and jsonb_typeof(value) = 'string'`;
  return sql`(${sql.join([...columnTexts, activityTexts, notificationTexts], sql` union all `)})
    as texts (source, table_name, field, record_id, text, owner_ids)`;
}

/** The unit's texts that hold any of `names`, in any letter case and with any accents. Equal texts of one source and owner are one match. */
export async function findTextMatches({ database, unit }: UnitContext, names: string[]) {
  const { rows } = await sql<TextMatch>`
    select md5(row(source, owner_ids, text)::text) as id, source, text,
      array_remove(owner_ids, null)::text[] as owner_ids,
      coalesce(
        (select min(full_name) from people where people.id = any(owner_ids)),
        (select min(name) from leads where leads.id = any(owner_ids))) as owner_name,
      count(distinct record_id)::int as record_count,
      json_agg(json_build_object('table', table_name, 'field', field, 'id', record_id)) as locations
    from ${selectFreeTexts(unit.id)}
    where text ~* ${createNamePattern(names)}
    group by source, texts.owner_ids, text
    order by owner_name nulls first, source = 'activity', source, text`.execute(database);
  return rows;
}

export async function replaceNames(
  { database }: UnitContext,
  matches: TextMatch[],
  names: string[],
  pseudonym: string,
) {
  const locations = matches.flatMap((match) => match.locations);
  const replaceName = (text: RawBuilder<unknown>) =>
    sql`regexp_replace(${text}, ${createNamePattern(names)}, ${pseudonym}, 'gi')`;

  for (const table of new Set(locations.map((location) => location.table))) {
    const tableLocations = locations.filter((location) => location.table === table);
    for (const field of new Set(tableLocations.map((location) => location.field))) {
      const ids = tableLocations.filter((location) => location.field === field).map(({ id }) => id);
      const assignment = parameterTables.includes(table)
        ? sql`parameters = parameters || jsonb_build_object(
              ${field}::text, ${replaceName(sql`parameters ->> ${field}::text`)})`
        : sql`${sql.ref(field)} = ${replaceName(sql.ref(field))}`;
      await sql`update ${sql.table(table)} set ${assignment} where id = any(${ids})`.execute(database);
    }
  }
}
