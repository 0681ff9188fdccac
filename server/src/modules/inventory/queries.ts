import { sql } from 'kysely';
import { z } from 'zod';
import { matchFinanceScope, matchStudentScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { MaterialStatus } from '../../database/schema.generated.js';
import { decodeCursor } from '../../http/pagination.js';
import { addAllowedActions } from './actions.js';
import type { Material, MaterialQuery } from './schemas.js';

function selectVisibleMaterials(context: UnitContext) {
  return context.database
    .selectFrom('materials')
    .innerJoin('titles', 'titles.id', 'materials.titleId')
    .leftJoin('catalogueItems', 'catalogueItems.id', 'titles.catalogueItemId')
    .where('materials.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'materials.holderStudentId'));
}

export const textbookUrlExpression = sql<
  string | null
>`coalesce(titles.textbook_url, catalogue_items.textbook_url)`;

/** The amount that issuing a copy of a row of `titles` invoices: a physical title's price, with auto-collect on. */
export const issueChargeExpression = sql<string | null>`(
  select titles.price::text from settings
  where settings.unit_id = titles.unit_id and settings.auto_collect
    and titles.format = 'physical' and titles.price > 0)`;

/** A title's id is that of its first copy, so `materialId` may also be a title's id. */
export function matchTitleOfCopy(materialId: string) {
  return sql<boolean>`titles.id = (select title_id from materials where id = ${materialId})`;
}

/** The withdrawal's invoice or, after renegotiations, its latest replacement. */
const selectCurrentInvoice = (context: UnitContext) => sql<Material['invoice']>`
  case when materials.status = 'withdrawn' and ${matchFinanceScope(context, 'materials.holderStudentId')} then (
    with recursive chain as (
      select id, number, total, status from invoices where id = (
        select invoice_id from material_transactions
        where material_id = materials.id order by sequence desc limit 1)
      union all
      select replacement.id, replacement.number, replacement.total, replacement.status
      from chain join invoices as replacement on replacement.renegotiated_from_invoice_id = chain.id
    )
    select json_build_object('id', id, 'number', number, 'total', total::text, 'status', status)
    from chain order by number desc limit 1
  ) end`;

function selectMaterialDetails(context: UnitContext) {
  return selectVisibleMaterials(context)
    .leftJoin('people', 'people.id', 'materials.holderStudentId')
    .select([
      'materials.id',
      'materials.unitId',
      'materials.number',
      'materials.titleId',
      'titles.title',
      'titles.format',
      'titles.isbn',
      'titles.price',
      'titles.fileKey as pdfKey',
      'materials.status',
      'materials.updatedAt',
      'materials.holderStudentId',
      'people.fullName as holderName',
      textbookUrlExpression.as('textbookUrl'),
      issueChargeExpression.as('issueCharge'),
      selectCurrentInvoice(context).as('invoice'),
      sql<string>`${context.unit.currency}::text`.as('currency'),
    ])
    .orderBy('materials.number');
}

export async function findMaterialsByIds(context: UnitContext, ids: string[]) {
  const rows = await selectMaterialDetails(context)
    .where(sql<boolean>`materials.id = any(${ids})`)
    .execute();
  return rows.map((row) => addAllowedActions(context, row));
}

export async function findReservedMaterials(context: UnitContext, studentIds: string[]) {
  const rows = await selectMaterialDetails(context)
    .where('materials.status', '=', 'reserved')
    .where(sql<boolean>`materials.holder_student_id = any(${studentIds})`)
    .execute();
  return rows.map((row) => addAllowedActions(context, row));
}

export async function findMaterials(context: UnitContext, filter: MaterialQuery & { studentId?: string }) {
  let query = selectMaterialDetails(context);
  query = filter.status
    ? query.where('materials.status', '=', filter.status)
    : query.where('materials.status', '<>', 'written_off');
  if (filter.format) query = query.where('titles.format', '=', filter.format);
  if (filter.titleId) query = query.where(matchTitleOfCopy(filter.titleId));
  if (filter.studentId) query = query.where('materials.holderStudentId', '=', filter.studentId);
  if (filter.cursor) {
    const [number] = decodeCursor(filter.cursor, z.tuple([z.int32()]));
    query = query.where('materials.number', '>', number);
  }
  return (await query.limit(filter.limit + 1).execute()).map((row) => addAllowedActions(context, row));
}

export interface MaterialBatch {
  titleId: string;
  quantity: number;
}

/**
 * Inserts `quantity` copies of each batch, numbered from `firstNumber`, with their receive entries. A title's first
 * copy takes the title's id.
 */
export async function insertMaterialBatches(
  { database, unit, now, actor }: UnitContext,
  batches: MaterialBatch[],
  firstNumber: number,
  orderId: string | null,
) {
  const { rows } = await sql<{ materialId: string }>`
    with copies as (
      insert into materials (id, unit_id, number, updated_at, title_id)
      select
        case when copy_index = 1 and not exists (select from materials where title_id = titles.id)
          then titles.id else gen_random_uuid() end,
        ${unit.id}, ${firstNumber} - 1 + row_number() over (order by titles.title, titles.id, copy_index),
        ${now}, titles.id
      from jsonb_to_recordset(${JSON.stringify(batches)}) as batch ("titleId" uuid, quantity integer)
      join titles on titles.id = batch."titleId"
      cross join generate_series(1, batch.quantity) as copy_index
      returning id, number
    )
    insert into material_transactions (unit_id, material_id, type, order_id, by_user_id, at)
    select ${unit.id}, id, 'receive', ${orderId}, ${actor.userId}, ${now} from copies order by number
    returning material_id`.execute(database);
  return rows.map((row) => row.materialId);
}

export async function updateMaterialStatus(
  { database, unit, now }: UnitContext,
  status: MaterialStatus,
  copies: { id: string; holderStudentId: string | null }[],
) {
  await sql`
    update materials set status = ${status}, holder_student_id = input."holderStudentId", updated_at = ${now}
    from jsonb_to_recordset(${JSON.stringify(copies)}) as input (id uuid, "holderStudentId" uuid)
    where materials.unit_id = ${unit.id} and materials.id = input.id`.execute(database);
}
