import { sql, type Insertable, type Updateable } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import type { MaterialFormat, MaterialStatus, Titles } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatAmount } from '../../values/money.js';
import { issueChargeExpression, matchTitleOfCopy, textbookUrlExpression } from './queries.js';
import { materialFormatSchema, type IssuableMaterialQuery, type MaterialTitleQuery } from './schemas.js';

/** Matches a row of `titles` that is tied to the catalogue item, or that has its name and no tie. */
export function matchCatalogueItem(itemAlias: string) {
  const item = sql.table(itemAlias);
  return sql<boolean>`(titles.catalogue_item_id = ${item}.id or (titles.catalogue_item_id is null
    and titles.search_title = ${item}.search_title and titles.format = ${item}.format))`;
}

function countByStatus(status: MaterialStatus) {
  return sql<number>`(select count(*)::int from materials
    where materials.title_id = titles.id and materials.status = ${sql.lit(status)})`;
}

function selectUnitTitles({ database, unit }: UnitContext) {
  return database
    .selectFrom('titles')
    .leftJoin('catalogueItems', 'catalogueItems.id', 'titles.catalogueItemId')
    .where('titles.unitId', '=', unit.id);
}

function selectTitleSummaries(context: UnitContext, search?: string) {
  const query = selectUnitTitles(context).select([
    'titles.title',
    'titles.searchTitle',
    'titles.format',
    'titles.price',
    issueChargeExpression.as('issueCharge'),
    countByStatus('available').as('availableCount'),
    sql<string>`${context.unit.currency}::text`.as('currency'),
  ]);
  if (!search) return query;
  const isbnMatch = sql`replace(titles.isbn, '-', '') = ${search.replaceAll('-', '')}`;
  return query.where(sql<boolean>`(${matchSearch('titles.searchTitle', search)} or ${isbnMatch})`);
}

function selectTitles(context: UnitContext, search?: string) {
  return selectTitleSummaries(context, search).select([
    'titles.id',
    'titles.isbn',
    'titles.fileKey as pdfKey',
    'titles.catalogueItemId',
    'catalogueItems.textbookUrl as catalogueTextbookUrl',
    textbookUrlExpression.as('textbookUrl'),
    countByStatus('reserved').as('reservedCount'),
    countByStatus('withdrawn').as('withdrawnCount'),
    countByStatus('written_off').as('writtenOffCount'),
  ]);
}

/** `id` is that of the title or of any of its copies. */
export function findMaterialTitle(context: UnitContext, id: string) {
  return selectTitles(context).where(matchTitleOfCopy(id)).executeTakeFirst();
}

export type TitleRow = NonNullable<Awaited<ReturnType<typeof findMaterialTitle>>>;

/** Ignores accents and letter case. Of two titles with one name, the one whose catalogue item has it comes first. */
export function findTitleByName(context: UnitContext, name: string, format: MaterialFormat) {
  return selectTitles(context)
    .where('titles.searchTitle', '=', sql<string>`to_search_text(${name})`)
    .where('titles.format', '=', format)
    .orderBy(sql`catalogue_items.search_title is distinct from titles.search_title`)
    .orderBy('titles.id')
    .executeTakeFirst();
}

export function getTitleSortKey(row: Pick<TitleRow, 'searchTitle' | 'format' | 'id'>) {
  return [row.searchTitle, row.format, row.id];
}

export function findMaterialTitles(context: UnitContext, filter: MaterialTitleQuery) {
  const statusMatch = filter.status ? sql`status = ${filter.status}` : sql`status <> 'written_off'`;
  let query = selectTitles(context, filter.search).where(
    sql<boolean>`exists (select from materials where title_id = titles.id and ${statusMatch})`,
  );
  if (filter.format) query = query.where('titles.format', '=', filter.format);
  if (filter.cursor) {
    const sortKey = decodeCursor(filter.cursor, z.tuple([z.string(), materialFormatSchema, idSchema]));
    query = query.where(
      sql<boolean>`(titles.search_title, titles.format, titles.id) > (${sql.join(sortKey)})`,
    );
  }
  return query
    .orderBy('titles.searchTitle')
    .orderBy('titles.format')
    .orderBy('titles.id')
    .limit(filter.limit + 1)
    .execute();
}

export function getIssuableSortKey(row: { rank: number; searchTitle: string; titleId: string }) {
  return [row.rank, row.searchTitle, row.titleId];
}

/** One row per title that has a copy for `studentId`. Reserved titles and the class's books come first. */
export function findIssuableMaterials(
  context: UnitContext,
  filter: IssuableMaterialQuery & { titleId?: string },
) {
  const selectStudentCopy = (status: MaterialStatus) => sql<string | null>`(
    select id from materials
    where holder_student_id = ${filter.studentId ?? null} and title_id = titles.id and status = ${sql.lit(status)}
    order by number limit 1)`;
  const availableCopyId = sql`(
    select id from materials where title_id = titles.id and status = 'available' order by number limit 1)`;
  const isReserved = sql<boolean>`${selectStudentCopy('reserved')} is not null`;
  const isClassBook = sql<boolean>`exists (
    select from class_books join catalogue_items as book on book.id = class_books.catalogue_item_id
    where class_books.class_id = ${filter.classId ?? null} and class_books.unit_id = titles.unit_id
      and ${matchCatalogueItem('book')})`;

  const titles = selectTitleSummaries(context, filter.search).select([
    'titles.id as titleId',
    sql<string>`coalesce(${selectStudentCopy('reserved')}, ${availableCopyId})`.as('id'),
    isReserved.as('isReserved'),
    sql<boolean>`${selectStudentCopy('withdrawn')} is not null`.as('isAlreadyHeld'),
    isClassBook.as('isClassBook'),
    sql<number>`case when ${isReserved} or ${isClassBook} then 0 else 1 end`.as('rank'),
  ]);

  let query = context.database.selectFrom(titles.as('offers')).selectAll().where('id', 'is not', null);
  if (filter.titleId) query = query.where('titleId', '=', filter.titleId);
  if (filter.cursor) {
    const sortKey = decodeCursor(filter.cursor, z.tuple([z.int32(), z.string(), idSchema]));
    query = query.where(sql<boolean>`(rank, search_title, title_id) > (${sql.join(sortKey)})`);
  }
  return query
    .orderBy('rank')
    .orderBy('searchTitle')
    .orderBy('titleId')
    .limit(filter.limit + 1)
    .execute();
}

export function insertTitle({ database, unit }: UnitContext, values: Omit<Insertable<Titles>, 'unitId'>) {
  return database
    .insertInto('titles')
    .values({ ...values, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateTitleRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<Titles>,
) {
  await database
    .updateTable('titles')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/**
 * Returns the unit's title of each catalogue item, tied to it, and creates those that are missing. A title without
 * a price of its own takes the catalogue's price for students.
 */
export async function upsertCatalogueTitles({ database, unit }: UnitContext, catalogueItemIds: string[]) {
  const { rows } = await sql<{ id: string; catalogueItemId: string }>`
    with items as (
      select book.*, student_price, (
        select titles.id from titles where titles.unit_id = ${unit.id} and ${matchCatalogueItem('book')}
        order by titles.catalogue_item_id is null, titles.search_title <> book.search_title, titles.id limit 1
      ) as title_id
      from catalogue_items as book
      left join catalogue_prices on catalogue_item_id = book.id and currency = ${unit.currency}
      where book.id = any(${catalogueItemIds})
    ), updated_titles as (
      update titles set catalogue_item_id = items.id, isbn = coalesce(titles.isbn, items.isbn),
        textbook_url = nullif(titles.textbook_url, items.textbook_url),
        price = case when has_own_price then price else coalesce(student_price, price) end
      from items where titles.id = items.title_id
      returning titles.id, titles.catalogue_item_id
    ), inserted_titles as (
      insert into titles (unit_id, catalogue_item_id, title, format, isbn, price, has_own_price)
      select ${unit.id}, id, title, format, isbn, coalesce(student_price, ${formatAmount('0', unit.currency)}), false
      from items where items.id not in (select catalogue_item_id from updated_titles)
      returning id, catalogue_item_id
    )
    select * from updated_titles union all select * from inserted_titles`.execute(database);
  return rows;
}
