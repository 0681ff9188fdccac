import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, createTextSchema, httpsUrlSchema, idSchema } from '../../http/schemas.js';

const MAX_TITLE_LENGTH = 200;

/** The content of every kind but `link` is at `/class-materials/{id}/file`. */
export const classMaterialSummarySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['link', 'pdf', 'audio', 'image']).meta({ id: 'ClassMaterialKind' }),
    title: z.string(),
    url: z.string().nullable(),
    /** The stored name, whose extension matches the content. */
    fileName: z.string().nullable(),
    contentType: z.string().nullable(),
  })
  .meta({ id: 'ClassMaterialSummary' });
export type ClassMaterialSummary = z.infer<typeof classMaterialSummarySchema>;

export const classMaterialSchema = z
  .object({
    ...classMaterialSummarySchema.shape,
    classId: z.string(),
    className: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'ClassMaterial' });
export type ClassMaterial = z.infer<typeof classMaterialSchema>;

export const courseworkQuerySchema = pageQuerySchema.extend({
  classId: idSchema.optional(),
  /** Only the classes that this student is in. */
  studentId: idSchema.optional(),
});
export type CourseworkQuery = z.infer<typeof courseworkQuerySchema>;

export const shareLinkSchema = z.object({ title: createTextSchema(MAX_TITLE_LENGTH), url: httpsUrlSchema });
export type ShareLinkInput = z.infer<typeof shareLinkSchema>;

/** The title defaults to the file's name. */
export const shareFileSchema = z.object({ title: createOptionalTextSchema(MAX_TITLE_LENGTH) });
