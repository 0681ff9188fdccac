import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../../http/schemas.js';
import { languageSchema } from '../../values/language.js';
import { contractSchema, contractStatusSchema, contractTermsSchema } from './acceptance/schemas.js';

export const MAX_TEMPLATE_NAME_LENGTH = 120;
const MAX_DOCUMENT_NAME_LENGTH = 120;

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

const documentActionSchema = z
  .enum(['accept', 'acceptAtDesk', 'sendLink', 'remind', 'revokeLinks', 'addSignedCopy', 'void', 'edit'])
  .meta({ id: 'DocumentAction' });
export type DocumentAction = z.infer<typeof documentActionSchema>;

export const documentSchema = z
  .object({
    id: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    enrolmentId: z.string().nullable(),
    className: z.string().nullable(),
    templateId: z.string().nullable(),
    originalId: z.string().nullable(),
    kind: z
      .enum(['contract', 'certificate', 'progress_report', 'signed_copy', 'attachment'])
      .meta({ id: 'DocumentKind' }),
    name: z.string(),
    fileName: z.string(),
    contentType: z.string(),
    createdAt: z.date(),
    signedCopies: z.array(z.object({ id: z.string(), contentType: z.string() })),
    /** False for an attachment that only staff see. */
    isShared: z.boolean(),
    /** Null unless `kind` is contract, like `contract`. */
    status: contractStatusSchema.nullable(),
    contract: z.union([contractSchema, z.null()]),
    allowedActions: z.array(documentActionSchema),
  })
  .meta({ id: 'Document' });
export type Document = z.infer<typeof documentSchema>;

export const documentQuerySchema = pageQuerySchema.extend({
  studentId: idSchema.optional(),
  /** Only the contracts that the school is waiting for. */
  unaccepted: booleanQuerySchema.optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const generateDocumentSchema = z.object({
  templateId: idSchema,
  studentId: idSchema,
  enrolmentId: idSchema.optional(),
});
export type GenerateDocumentInput = z.infer<typeof generateDocumentSchema>;

export const contractPreviewSchema = z.object({
  html: z.string(),
  payerName: z.string(),
  terms: z.union([contractTermsSchema, z.null()]),
});
export type ContractPreview = z.infer<typeof contractPreviewSchema>;

/** Without `name`, the document takes the file's name. It is for staff only unless `isShared`. */
export const createAttachmentSchema = z.object({
  name: createOptionalTextSchema(MAX_DOCUMENT_NAME_LENGTH),
  isShared: booleanQuerySchema.optional(),
});
export type CreateAttachmentInput = z.infer<typeof createAttachmentSchema>;

export const updateAttachmentSchema = z.object({
  name: createTextSchema(MAX_DOCUMENT_NAME_LENGTH).optional(),
  isShared: z.boolean().optional(),
});
export type UpdateAttachmentInput = z.infer<typeof updateAttachmentSchema>;

export const pdfPagesQuerySchema = z.object({
  /** The number of the first page to render. */
  from: z.coerce.number().int().min(1).max(100_000).default(1),
});

export const pdfPagesSchema = z.object({
  pageCount: z.number(),
  /** The next few pages. Empty when `from` is past the last. */
  pages: z.array(
    z
      .object({ number: z.number(), imageUri: z.string(), aspectRatio: z.number(), text: z.string() })
      .meta({ id: 'PdfPage' }),
  ),
});
export type PdfPages = z.infer<typeof pdfPagesSchema>;

export const documentLinkSchema = z.object({
  /** The stored file. */
  url: z.string(),
  /** The file as a page that a web view can show. */
  viewUrl: z.string(),
  expiresAt: z.date(),
});
export type DocumentLink = z.infer<typeof documentLinkSchema>;

export const linkQuerySchema = z.object({ token: z.string().max(1000) });
