import { z } from 'zod';

export const dataExportSchema = z
  .object({
    id: z.string(),
    status: z.enum(['running', 'ready', 'failed']),
    progressPct: z.number(),
    /** The size of the ZIP file so far. */
    byteLength: z.number(),
    createdAt: z.date(),
    expiresAt: z.date(),
  })
  .meta({ id: 'DataExport' });
export type DataExport = z.infer<typeof dataExportSchema>;

export const latestDataExportSchema = z.object({ dataExport: z.union([dataExportSchema, z.null()]) });
