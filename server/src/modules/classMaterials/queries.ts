import { sql, type Insertable, type SqlBool } from 'kysely';
import { matchClassMember, matchCourseworkScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { ClassMaterials } from '../../database/schema.generated.js';
import { decodeSequenceCursor, getPageLimit } from '../../http/pagination.js';
import type { ClassMaterialSummary, CourseworkQuery } from './schemas.js';

export function findCourseworkClass(context: UnitContext, classId: string) {
  return context.database
    .selectFrom('classes')
    .select(['id', 'closedAt'])
    .where('unitId', '=', context.unit.id)
    .where('id', '=', classId)
    .where(matchCourseworkScope(context))
    .executeTakeFirst();
}

function selectVisibleMaterials(context: UnitContext) {
  return context.database
    .selectFrom('classMaterials')
    .innerJoin('classes', 'classes.id', 'classMaterials.classId')
    .leftJoin('files', 'files.key', 'classMaterials.fileKey')
    .selectAll('classMaterials')
    .select(['classes.name as className', 'files.name as fileName', 'files.contentType'])
    .$narrowType<{ kind: ClassMaterialSummary['kind'] }>()
    .where('classMaterials.unitId', '=', context.unit.id)
    .where(matchCourseworkScope(context));
}

export function findClassMaterial(context: UnitContext, id: string) {
  return selectVisibleMaterials(context).where('classMaterials.id', '=', id).executeTakeFirst();
}

/** Newest first, without the files of homework. */
export function findClassMaterials(context: UnitContext, filter: CourseworkQuery) {
  let query = selectVisibleMaterials(context).where('homeworkId', 'is', null);
  if (filter.classId) query = query.where('classes.id', '=', filter.classId);
  if (filter.studentId) {
    query = query.where(sql<SqlBool>`exists (
      select from enrolments where student_id = ${filter.studentId} and ${matchClassMember(context)})`);
  }
  if (filter.cursor) query = query.where('classMaterials.sequence', '<', decodeSequenceCursor(filter.cursor));
  return query.orderBy('classMaterials.sequence', 'desc').limit(getPageLimit(filter)).execute();
}

/** For a row of `homework`. */
export const homeworkFiles = sql<ClassMaterialSummary[]>`(
  select coalesce(json_agg(json_build_object(
    'id', class_materials.id, 'kind', kind, 'title', title, 'url', url,
    'fileName', files.name, 'contentType', files.content_type) order by sequence), '[]')
  from class_materials join files on files.key = class_materials.file_key
  where class_materials.homework_id = homework.id)`;

export type NewClassMaterial = Omit<Insertable<ClassMaterials>, 'unitId' | 'createdAt'>;

export function insertClassMaterial({ database, unit, now }: UnitContext, values: NewClassMaterial) {
  return database
    .insertInto('classMaterials')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** A trigger deletes their files. */
export async function deleteMaterialRows(
  { database, unit }: UnitContext,
  ids: string[],
  homeworkId: string | null,
) {
  await database
    .deleteFrom('classMaterials')
    .where('unitId', '=', unit.id)
    .where('homeworkId', 'is not distinct from', homeworkId)
    .where(sql<SqlBool>`id = any(${ids}::uuid[])`)
    .execute();
}
