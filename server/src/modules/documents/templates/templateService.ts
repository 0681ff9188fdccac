import { parse } from 'node:path';
import { assertPermission, hasPermission } from '../../../access/roles.js';
import type { RequestContext, UnitContext } from '../../../context.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { recordActivity, type Activity } from '../../activity/index.js';
import { deleteFiles, getFile, openFile, storeFile, type FileStream } from '../../files/index.js';
import {
  MAX_TEMPLATE_NAME_LENGTH,
  type Template,
  type TemplateQuery,
  type UpdateTemplateInput,
} from '../schemas.js';
import { findNearestTag } from './nearestTag.js';
import { renderPreview } from './previewService.js';
import type { TemplateFile } from './templateFile.js';
import {
  deleteDefaultTemplates,
  findTemplate,
  findTemplates,
  insertTemplate,
  updateTemplateRow,
  upsertDefaultTemplate,
  type TemplateRow,
} from './templateQueries.js';

type FileColumns = Pick<TemplateRow, 'format' | 'tags' | 'unknownTags' | 'fileKey'>;

function canEditTemplate({ unit, actor }: RequestContext, template: TemplateRow): boolean {
  return template.unitId === unit.id && (!template.published || hasPermission(actor, 'templates.publish'));
}

function assertEditable(context: RequestContext, template: TemplateRow): void {
  if (!canEditTemplate(context, template)) {
    throw new ForbiddenError(`template ${template.id} is published; only the franchisor can change it`);
  }
}

export function assertNotArchived({ id, archivedAt }: TemplateRow): void {
  if (archivedAt) throw new ConflictError('template_archived', `template ${id} is archived`);
}

function toTemplate(context: RequestContext, row: TemplateRow): Template {
  const unknownTags = row.unknownTags.map((tag) => ({ tag, nearestTag: findNearestTag(tag) }));
  return { ...row, unknownTags, canEdit: canEditTemplate(context, row) };
}

export async function getTemplateRow(context: UnitContext, id: string): Promise<TemplateRow> {
  const template = await findTemplate(context, id);
  if (!template) throw new NotFoundError('template', id);
  return template;
}

export async function getEditableTemplate(context: RequestContext, id: string): Promise<TemplateRow> {
  const template = await getTemplateRow(context, id);
  assertEditable(context, template);
  return template;
}

export async function getTemplate(context: RequestContext, id: string): Promise<Template> {
  return toTemplate(context, await getTemplateRow(context, id));
}

export async function listTemplates(context: RequestContext, query: TemplateQuery): Promise<Page<Template>> {
  const page = toPage(await findTemplates(context, query), query.limit, (row) => [row.searchName, row.id]);
  return { ...page, items: page.items.map((row) => toTemplate(context, row)) };
}

export async function getTemplateFile(context: UnitContext, id: string): Promise<FileStream> {
  return openFile(context, (await getTemplateRow(context, id)).fileKey);
}

export async function previewTemplate(context: UnitContext, id: string): Promise<string> {
  const { format, fileKey } = await getTemplateRow(context, id);
  return renderPreview(context, format, (await getFile(context, fileKey)).content);
}

async function storeTemplateFile(
  context: UnitContext,
  { file, ...columns }: TemplateFile,
): Promise<FileColumns> {
  return { ...columns, fileKey: await storeFile(context, file) };
}

async function recordTemplateChange(
  context: RequestContext,
  type: Activity['type'],
  id: string,
): Promise<Template> {
  const template = await getTemplate(context, id);
  await recordActivity(context, {
    type,
    parameters: { templateName: template.name },
    entity: 'template',
    entityId: id,
  });
  return template;
}

export async function createTemplate(
  context: RequestContext,
  templateFile: TemplateFile,
  name?: string | null,
): Promise<Template> {
  const { id } = await insertTemplate(context, {
    ...(await storeTemplateFile(context, templateFile)),
    name: name ?? parse(templateFile.file.name).name.slice(0, MAX_TEMPLATE_NAME_LENGTH),
  });
  return recordTemplateChange(context, 'template_created', id);
}

/** Documents that were generated from the previous file do not change. */
export async function replaceTemplateFile(
  context: RequestContext,
  id: string,
  templateFile: TemplateFile,
): Promise<Template> {
  const template = await getEditableTemplate(context, id);
  await updateTemplateRow(context, id, {
    ...(await storeTemplateFile(context, templateFile)),
    updatedAt: context.now,
  });
  await deleteFiles(context, [template.fileKey]);
  return recordTemplateChange(context, 'template_replaced', id);
}

export async function updateTemplate(
  context: RequestContext,
  id: string,
  input: UpdateTemplateInput,
): Promise<Template> {
  const { name, archived, published, isDefault } = input;
  const template = await getTemplateRow(context, id);
  if (published !== undefined) assertPermission(context.actor, 'templates.publish');
  // Choosing a default changes the unit, not the template, so it is allowed for a published one.
  if ([name, archived, published].some((value) => value !== undefined)) {
    assertEditable(context, template);
    await updateTemplateRow(context, id, { name, published });
  }
  if (archived !== undefined)
    await updateTemplateRow(context, id, { archivedAt: archived ? context.now : null });

  if (archived) await deleteDefaultTemplates(context, id, 'allUnits');
  if (published === false) await deleteDefaultTemplates(context, id, 'otherUnits');
  if (isDefault === false) await deleteDefaultTemplates(context, id, 'ownUnit');
  if (isDefault) {
    assertNotArchived(await getTemplateRow(context, id));
    await upsertDefaultTemplate(context, id);
  }
  return recordTemplateChange(context, archived ? 'template_archived' : 'template_updated', id);
}
