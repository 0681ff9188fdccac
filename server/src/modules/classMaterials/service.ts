import { parse } from 'node:path';
import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { assertClassOpen } from '../classes/index.js';
import { openFile, storeFile, type Attachment, type FileStream } from '../files/index.js';
import {
  deleteMaterialRows,
  findClassMaterial,
  findClassMaterials,
  findCourseworkClass,
  insertClassMaterial,
  type NewClassMaterial,
} from './queries.js';
import type { ClassMaterial, CourseworkQuery, ShareLinkInput } from './schemas.js';

type MaterialRow = NonNullable<Awaited<ReturnType<typeof findClassMaterial>>>;

export function publishCourseworkChange(
  context: UnitContext,
  classId: string,
  studentId?: string,
): Promise<void> {
  return publishEvents(context, [{ type: 'coursework', unitId: context.unit.id, classId, studentId }]);
}

export async function getClassMaterial(context: UnitContext, id: string): Promise<MaterialRow> {
  const material = await findClassMaterial(context, id);
  if (!material) throw new NotFoundError('classMaterial', id);
  return material;
}

export async function listClassMaterials(
  context: UnitContext,
  query: CourseworkQuery,
): Promise<Page<ClassMaterial>> {
  return toPage(await findClassMaterials(context, query), query.limit, ({ sequence }) => [sequence]);
}

export async function openClassMaterialFile(context: UnitContext, id: string): Promise<FileStream> {
  const { fileKey } = await getClassMaterial(context, id);
  if (!fileKey) throw new NotFoundError('file', id);
  return openFile(context, fileKey);
}

async function addClassMaterial(context: UnitContext, values: NewClassMaterial): Promise<ClassMaterial> {
  const schoolClass = await findCourseworkClass(context, values.classId);
  if (!schoolClass) throw new NotFoundError('class', values.classId);
  assertClassOpen(schoolClass);
  const { id } = await insertClassMaterial(context, values);
  await publishCourseworkChange(context, values.classId);
  return getClassMaterial(context, id);
}

export function shareLink(
  context: UnitContext,
  classId: string,
  link: ShareLinkInput,
): Promise<ClassMaterial> {
  return addClassMaterial(context, { ...link, classId, kind: 'link' });
}

export async function shareFile(
  context: UnitContext,
  { title, ...owner }: { classId: string; homeworkId?: string; title?: string | null },
  file: Attachment,
): Promise<ClassMaterial> {
  const fileKey = await storeFile(context, file);
  return addClassMaterial(context, {
    ...owner,
    title: title ?? parse(file.name).name,
    kind: file.kind,
    fileKey,
  });
}

/** Also works in a closed class, so that a file that was shared by mistake can always be removed. */
export async function deleteClassMaterial(context: UnitContext, id: string): Promise<void> {
  const { classId, homeworkId } = await getClassMaterial(context, id);
  await deleteMaterialRows(context, [id], homeworkId);
  await publishCourseworkChange(context, classId);
}
