import { Readable } from 'node:stream';
import type { UnitContext } from '../../context.js';
import { toFileName } from '../../fileFormats/fileTypes.js';
import { streamZip } from '../../fileFormats/streamZip.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { openFile } from '../../modules/files/index.js';
import { getPerson, personSchema, recordPersonActivity } from '../../modules/people/index.js';
import { findSubjectFiles, findSubjectRecords, type SubjectFile } from './exportQueries.js';

function streamArchive(context: UnitContext, data: object, files: SubjectFile[]): Readable {
  const json = Buffer.from(JSON.stringify(data, null, 2));
  return streamZip([
    { path: 'data.json', compress: true, openContent: async () => Readable.from(json) },
    ...files.map(({ fileKey, archivePath }) => ({
      path: archivePath,
      compress: false,
      openContent: async () => (await openFile(context, fileKey)).content,
    })),
  ]);
}

/** A ZIP archive with the person's records in `data.json` and their files. */
export async function exportPersonalData(context: UnitContext, personId: string): Promise<FileResponse> {
  const person = await getPerson(context, personId);
  const records = await findSubjectRecords(context, personId);
  const { name, currency } = context.unit;
  const data = {
    exportedAt: context.now,
    unit: { name, currency },
    person: personSchema.parse(person),
    ...records,
  };

  const files = await findSubjectFiles(context, personId);
  await recordPersonActivity(context, 'personal_data_exported', person);
  return {
    content: streamArchive(context, data, files),
    contentType: 'application/zip',
    fileName: toFileName(person.fullName, 'zip'),
  };
}
