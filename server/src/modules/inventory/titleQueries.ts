import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import type { MaterialFormat, MaterialStatus } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor } from '../../http/pagination.js';
import {
  issueChargeExpression,
  matchSameTitle,
  selectVisibleMaterials,
  textbookUrlExpression,
} from './queries.js';
import {
  materialFormatSchema,
  type IssuableMaterialQuery,
  type MaterialTitleQuery,
  type UpdateMaterialTitleInput,
} from './schemas.js';

/** Matches the copies of a catalogue item: received through an order for it, or entered under its title. */
export function matchCatalogueItem(itemAlias: string) {
  const item = sql.table(itemAlias);
  return sql<boolean>`(materials.catalogue_item_id = ${item}.id or
    (materials.search_title = ${item}.search_title and materials.format = ${item}.format))`;
}

function countByStatus(status: MaterialStatus) {
  return sql<number>`(count(*) filter (where materials.status = ${status}))::int`;
}

/** The value of the title's newest copy that has one. */
function selectNewest<TValue>(value: RawBuilder<unknown>) {
  return sql<TValue>`(array_agg(${value} order by materials.number desc) filter (where ${value} is not null))[1]`;
}

function selectTitleGroups(context: UnitContext, search?: string) {
  return selectVisibleMaterials(context)
    .select([
      'materials.searchTitle',
      'materials.format',
      selectNewest<string>(sql`materials.title`).as('title'),
      countByStatus('available').as('availableCount'),
      sql<string>`${context.unit.currency}::text`.as('currency'),
    ])
    .$if(Boolean(search), (query) =>
      query.where((row) =>
        row.or([
          matchSearch('materials.searchTitle', search ?? ''),
          row(sql`replace(materials.isbn, '-', '')`, '=', search?.replaceAll('-', '')),
        ]),
      ),
    )
    .groupBy(['materials.searchTitle', 'materials.format']);
}

function selectTitles(context: UnitContext, search?: string) {
  return selectTitleGroups(context, search).select([
    sql<string>`(array_agg(materials.id order by materials.number))[1]`.as('id'),
    selectNewest<string>(sql`materials.price::text`).as('price'),
    selectNewest<string | null>(sql`materials.isbn`).as('isbn'),
    selectNewest<string | null>(textbookUrlExpression).as('textbookUrl'),
    countByStatus('reserved').as('reservedCount'),
    countByStatus('withdrawn').as('withdrawnCount'),
    countByStatus('written_off').as('writtenOffCount'),
  ]);
}

export function findMaterialTitle(context: UnitContext, materialId: string) {
  return selectTitles(context).where(matchSameTitle(context, materialId)).executeTakeFirst();
}

export function findMaterialTitles(context: UnitContext, filter: MaterialTitleQuery) {
  let query = selectTitles(context, filter.search);
  query = filter.status
    ? query.having(countByStatus(filter.status), '>', 0)
    : query.having(sql<boolean>`bool_or(materials.status <> 'written_off')`);
  if (filter.format) query = query.where('materials.format', '=', filter.format);
  if (filter.cursor) {
    const [title, format] = decodeCursor(filter.cursor, z.tuple([z.string(), materialFormatSchema]));
    query = query.where(sql<boolean>`(materials.search_title, materials.format) > (${title}, ${format})`);
  }
  return query
    .orderBy('materials.searchTitle')
    .orderBy('materials.format')
    .limit(filter.limit + 1)
    .execute();
}

export function getIssuableSortKey(row: { rank: number; searchTitle: string; format: MaterialFormat }) {
  return [row.rank, row.searchTitle, row.format];
}

/** One row per title that has a copy for `studentId`. Reserved titles and the class's books come first. */
export function findIssuableMaterials(context: UnitContext, filter: IssuableMaterialQuery) {
  const isHeldByStudent = sql`coalesce(materials.holder_student_id = ${filter.studentId ?? null}, false)`;
  const isReserved = sql`(materials.status = 'reserved' and ${isHeldByStudent})`;
  const isIssuable = sql`(materials.status = 'available' or ${isReserved})`;
  const isClassBook = sql`exists (
    select from class_books join catalogue_items as book on book.id = class_books.catalogue_item_id
    where class_books.class_id = ${filter.classId ?? null} and class_books.unit_id = materials.unit_id
      and ${matchCatalogueItem('book')})`;
  const selectFirstIssuable = <TValue>(value: RawBuilder<TValue>) =>
    sql<TValue>`(array_agg(${value} order by ${isReserved} desc, materials.number) filter (where ${isIssuable}))[1]`;

  const titles = selectTitleGroups(context, filter.search)
    .select([
      selectFirstIssuable(sql<string>`materials.id`).as('id'),
      selectFirstIssuable(sql<string>`materials.price::text`).as('price'),
      selectFirstIssuable(issueChargeExpression).as('issueCharge'),
      sql<boolean>`bool_or(${isReserved})`.as('isReserved'),
      sql<boolean>`bool_or(materials.status = 'withdrawn' and ${isHeldByStudent})`.as('isAlreadyHeld'),
      sql<boolean>`bool_or(${isClassBook})`.as('isClassBook'),
      sql<number>`case when bool_or(${isReserved} or ${isClassBook}) then 0 else 1 end`.as('rank'),
    ])
    .having(sql<boolean>`bool_or(${isIssuable})`);

  let query = context.database.selectFrom(titles.as('titles')).selectAll();
  if (filter.cursor) {
    const sortKey = decodeCursor(filter.cursor, z.tuple([z.int32(), z.string(), materialFormatSchema]));
    query = query.where(sql<boolean>`(rank, search_title, format) > (${sql.join(sortKey)})`);
  }
  return query
    .orderBy('rank')
    .orderBy('searchTitle')
    .orderBy('format')
    .limit(filter.limit + 1)
    .execute();
}

export async function updateTitleCopies(
  context: UnitContext,
  materialId: string,
  values: UpdateMaterialTitleInput,
) {
  await context.database
    .updateTable('materials')
    .set({ ...values, unitId: context.unit.id })
    .where('unitId', '=', context.unit.id)
    .where(matchSameTitle(context, materialId))
    .execute();
}
