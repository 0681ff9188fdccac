import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../../http/schemas.js';
import { languageSchema } from '../../values/language.js';

export const MAX_TEMPLATE_NAME_LENGTH = 120;

export const templateSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    name: z.string(),
    format: z.enum(['docx', 'html']),
    fileName: z.string(),
    tags: z.array(z.string()),
    unknownTags: z.array(z.object({ tag: z.string(), nearestTag: z.string().nullable() })),
    isDefault: z.boolean(),
    published: z.boolean(),
    canEdit: z.boolean(),
    archivedAt: z.date().nullable(),
    updatedAt: z.date(),
  })
  .meta({ id: 'Template' });
export type Template = z.infer<typeof templateSchema>;

export const templateQuerySchema = pageQuerySchema.extend({ archived: booleanQuerySchema.optional() });
export type TemplateQuery = z.infer<typeof templateQuerySchema>;

/** Without `name`, the template takes the file's name. */
export const createTemplateSchema = z.object({ name: createOptionalTextSchema(MAX_TEMPLATE_NAME_LENGTH) });

export const createStarterTemplateSchema = z.object({ language: languageSchema.optional() });

export const updateTemplateSchema = z.object({
  name: createTextSchema(MAX_TEMPLATE_NAME_LENGTH).optional(),
  archived: z.boolean().optional(),
  published: z.boolean().optional(),
  isDefault: z.boolean().optional(),
});
export type UpdateTemplateInput = z.infer<typeof updateTemplateSchema>;

export const templatePreviewSchema = z.object({ html: z.string() });

export const mergeTagSchema = z.object({ tag: z.string(), example: z.string() }).meta({ id: 'MergeTag' });
export type MergeTag = z.infer<typeof mergeTagSchema>;

export const documentSchema = z
  .object({
    id: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    enrolmentId: z.string().nullable(),
    className: z.string().nullable(),
    templateId: z.string().nullable(),
    originalId: z.string().nullable(),
    kind: z.enum(['contract', 'certificate', 'signed_copy']).meta({ id: 'DocumentKind' }),
    name: z.string(),
    fileName: z.string(),
    contentType: z.string(),
    createdAt: z.date(),
    signedCopies: z.array(z.object({ id: z.string(), contentType: z.string() })),
  })
  .meta({ id: 'Document' });
export type Document = z.infer<typeof documentSchema>;

export const documentQuerySchema = pageQuerySchema.extend({ studentId: idSchema.optional() });
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const generateDocumentSchema = z.object({
  templateId: idSchema,
  studentId: idSchema,
  enrolmentId: idSchema.optional(),
});
export type GenerateDocumentInput = z.infer<typeof generateDocumentSchema>;

export const documentLinkSchema = z.object({
  /** The stored file. */
  url: z.string(),
  /** The file as a page that a web view can show. */
  viewUrl: z.string(),
  expiresAt: z.date(),
});
export type DocumentLink = z.infer<typeof documentLinkSchema>;

export const linkQuerySchema = z.object({ token: z.string().max(1000) });
