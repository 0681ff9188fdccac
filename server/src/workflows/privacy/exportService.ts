import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { UnitContext } from '../../context.js';
import { toFileName } from '../../fileFormats/fileTypes.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { openFile } from '../../modules/files/index.js';
import { getPerson, personSchema, recordPersonActivity } from '../../modules/people/index.js';
import { findSubjectFiles, findSubjectRecords, type SubjectFile } from './exportQueries.js';

/** Streams the files in sequence, so memory does not grow with their size or number. */
function streamArchive(context: UnitContext, data: object, files: SubjectFile[]): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream.pipe(new PassThrough());
  const abortOutput = (error: Error): void => void output.destroy(error);
  archive.on('error', abortOutput);
  archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
  for (const { fileKey, archivePath } of files) {
    archive.addReadStreamLazy(archivePath, { compress: false }, (callback) => {
      openFile(context, fileKey).then(
        ({ content }) => callback(null, content.on('error', abortOutput)),
        abortOutput,
      );
    });
  }
  archive.end();
  return output;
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
