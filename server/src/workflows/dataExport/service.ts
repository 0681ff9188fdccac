import { Readable } from 'node:stream';
import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import type { Context, UnitContext } from '../../context.js';
import { runInSnapshot } from '../../database/snapshot.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toFileName } from '../../fileFormats/fileTypes.js';
import { MEGABYTE, type FileResponse } from '../../http/defineRoute.js';
import { enqueueJob, type Job } from '../../jobs/defineJob.js';
import { recordActivity } from '../../modules/activity/index.js';
import { getUnitDate } from '../../values/dates.js';
import { openArchive } from './archive.js';
import {
  deleteChunks,
  deleteUnitDataExport,
  findDataExport,
  getChunk,
  insertChunk,
  insertDataExport,
  updateDataExport,
} from './queries.js';
import type { DataExport } from './schemas.js';

const MIN_CHUNK_BYTES = MEGABYTE / 4;

const payloadSchema = z.object({ unitId: z.string(), exportId: z.string() });
type Payload = z.infer<typeof payloadSchema>;

export const buildDataExportJob: Job<Payload> = { name: 'build_data_export', payloadSchema, pool: 'exports' };

function recordExportActivity(
  context: UnitContext,
  type: 'data_export_started' | 'data_export_downloaded',
): Promise<void> {
  return recordActivity(context, { type, parameters: {}, entity: 'unit', entityId: context.unit.id });
}

/** Replaces the unit's previous export, or returns the one that is still running. */
export async function startDataExport(context: UnitContext): Promise<DataExport> {
  const previousExport = await findDataExport(context);
  if (previousExport?.status === 'running') return previousExport;
  await deleteUnitDataExport(context);
  const dataExport = await insertDataExport(context);
  await enqueueJob(context, buildDataExportJob, { unitId: context.unit.id, exportId: dataExport.id });
  await recordExportActivity(context, 'data_export_started');
  return { ...dataExport, byteLength: 0 };
}

async function storeArchive(
  context: UnitContext,
  exportId: string,
  archive: AsyncIterable<Buffer>,
): Promise<void> {
  let chunkIndex = 0;
  let pendingBytes = Buffer.alloc(0);
  for await (const bytes of archive) {
    pendingBytes = Buffer.concat([pendingBytes, bytes]);
    if (pendingBytes.length < MIN_CHUNK_BYTES) continue;
    await insertChunk(context, exportId, chunkIndex, pendingBytes);
    chunkIndex += 1;
    pendingBytes = Buffer.alloc(0);
  }
  await insertChunk(context, exportId, chunkIndex, pendingBytes);
}

/** Reads from one snapshot, and writes outside it, so that progress is visible and no lock of the unit is held. */
export async function buildDataExport(jobContext: Context, { unitId, exportId }: Payload): Promise<void> {
  const context = await createUnitContext(jobContext, unitId);
  const dataExport = await findDataExport(context);
  if (dataExport?.id !== exportId || dataExport.status !== 'running') return;
  try {
    // An attempt whose instance stopped has left chunks.
    await deleteChunks(context, exportId);
    await runInSnapshot(context, async (snapshot) => {
      const archive = await openArchive(snapshot, (progressPct) =>
        updateDataExport(context, exportId, { progressPct }),
      );
      await storeArchive(context, exportId, archive);
    });
    await updateDataExport(context, exportId, { status: 'ready', progressPct: 100 });
  } catch (error) {
    context.logger.error({ error, exportId }, 'buildDataExport failed');
    await deleteChunks(context, exportId);
    await updateDataExport(context, exportId, { status: 'failed' });
  }
}

export async function getLatestDataExport(context: UnitContext): Promise<{ dataExport: DataExport | null }> {
  return { dataExport: (await findDataExport(context)) ?? null };
}

async function* readChunks(context: Context, exportId: string, chunkCount: number): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    yield (await getChunk(context, exportId, chunkIndex)).content;
  }
}

export async function openDataExport(context: UnitContext, id: string): Promise<FileResponse> {
  const { name, timeZone } = context.unit;
  const dataExport = await findDataExport(context);
  if (dataExport?.id !== id || dataExport.status !== 'ready') throw new NotFoundError('dataExport', id);
  await recordExportActivity(context, 'data_export_downloaded');
  return {
    content: Readable.from(readChunks(context, id, dataExport.chunkCount), { objectMode: false }),
    contentType: 'application/zip',
    byteLength: dataExport.byteLength,
    fileName: toFileName(`${name} ${getUnitDate(dataExport.createdAt, timeZone)}`, 'zip'),
  };
}
