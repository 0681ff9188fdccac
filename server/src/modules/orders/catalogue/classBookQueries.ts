import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { matchCatalogueItem } from '../../inventory/index.js';

export function findClassBooks({ database, unit }: UnitContext, classId: string) {
  const isCopyOfBook = sql`materials.title_id in (
    select titles.id from titles where titles.unit_id = ${unit.id} and ${matchCatalogueItem('book')})`;
  const demand = sql<{ classCount: number; unitCount: number }>`lateral (
    select count(distinct student_id) filter (where class_id = ${classId})::int as class_count,
      count(distinct student_id)::int as unit_count
    from class_books as assignments join enrolments using (class_id)
    where assignments.unit_id = ${unit.id} and assignments.catalogue_item_id = book.id
      and enrolments.status = 'active'
      and not exists (select from materials where holder_student_id = enrolments.student_id and ${isCopyOfBook}))`;

  return database
    .selectFrom('classBooks')
    .innerJoin('catalogueItems as book', 'book.id', 'classBooks.catalogueItemId')
    .crossJoin(demand.as('demand'))
    .select([
      'classBooks.catalogueItemId',
      'book.title',
      'book.format',
      'book.active',
      'demand.classCount as studentsWithoutCopyCount',
      sql<number>`demand.unit_count - demand.class_count`.as('otherStudentsWithoutCopyCount'),
      sql<number>`(select count(*)::int from materials where status = 'available' and ${isCopyOfBook})`.as(
        'availableCount',
      ),
      sql<number>`(
        select coalesce(sum(qty - received_qty), 0)::int from order_lines join orders on orders.id = order_lines.order_id
        where order_lines.unit_id = ${unit.id} and order_lines.catalogue_item_id = book.id
          and orders.status not in ('received', 'cancelled'))`.as('onOrderCount'),
    ])
    .where('classBooks.unitId', '=', unit.id)
    .where('classBooks.classId', '=', classId)
    .orderBy('book.searchTitle')
    .execute();
}

export async function addClassBooks(
  { database, unit }: UnitContext,
  classId: string,
  catalogueItemIds: string[],
) {
  if (catalogueItemIds.length === 0) return;
  await database
    .insertInto('classBooks')
    .values(catalogueItemIds.map((catalogueItemId) => ({ catalogueItemId, classId, unitId: unit.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function replaceClassBooks(context: UnitContext, classId: string, catalogueItemIds: string[]) {
  await context.database.deleteFrom('classBooks').where('classId', '=', classId).execute();
  await addClassBooks(context, classId, catalogueItemIds);
}
