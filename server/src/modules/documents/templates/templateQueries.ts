import { sql, type Insertable, type Updateable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { Templates } from '../../../database/schema.generated.js';
import { decodeCursor, nameSortKeySchema, type PageQuery } from '../../../http/pagination.js';

/** The unit's own templates, and those that the franchisor has published. */
function selectVisibleTemplates({ database, unit }: UnitContext) {
  return database
    .selectFrom('templates')
    .innerJoin('files', 'files.key', 'templates.fileKey')
    .leftJoin('defaultTemplates', (join) =>
      join
        .onRef('defaultTemplates.templateId', '=', 'templates.id')
        .on('defaultTemplates.unitId', '=', unit.id),
    )
    .selectAll('templates')
    .select(['files.name as fileName', sql<boolean>`default_templates.unit_id is not null`.as('isDefault')])
    .where(sql<boolean>`(templates.unit_id = ${unit.id} or (published and archived_at is null))`);
}

export function findTemplate(context: UnitContext, id: string) {
  return selectVisibleTemplates(context).where('templates.id', '=', id).executeTakeFirst();
}

export type TemplateRow = NonNullable<Awaited<ReturnType<typeof findTemplate>>>;

export function findDefaultTemplate(context: UnitContext) {
  return selectVisibleTemplates(context).where('defaultTemplates.unitId', 'is not', null).executeTakeFirst();
}

export function findTemplates(context: UnitContext, filter: PageQuery & { archived?: boolean }) {
  let query = selectVisibleTemplates(context).where('archivedAt', filter.archived ? 'is not' : 'is', null);
  if (filter.cursor) {
    const [searchName, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(search_name, templates.id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('searchName')
    .orderBy('templates.id')
    .limit(filter.limit + 1)
    .execute();
}

export function insertTemplate(
  { database, unit, now }: UnitContext,
  values: Omit<Insertable<Templates>, 'unitId' | 'updatedAt' | 'searchName'>,
) {
  return database
    .insertInto('templates')
    .values({ ...values, unitId: unit.id, updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateTemplateRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<Templates>,
) {
  await database
    .updateTable('templates')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function upsertDefaultTemplate({ database, unit }: UnitContext, templateId: string) {
  await database
    .insertInto('defaultTemplates')
    .values({ unitId: unit.id, templateId })
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet({ templateId }))
    .execute();
}

/** Stops `templateId` from being the default of the active unit, of the other units, or of all. */
export async function deleteDefaultTemplates(
  { database, unit }: UnitContext,
  templateId: string,
  scope: 'ownUnit' | 'otherUnits' | 'allUnits',
) {
  let query = database.deleteFrom('defaultTemplates').where('templateId', '=', templateId);
  if (scope !== 'allUnits') query = query.where('unitId', scope === 'ownUnit' ? '=' : '<>', unit.id);
  await query.execute();
}
