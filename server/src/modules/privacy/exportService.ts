import PizZip from 'pizzip';
import type { UnitContext } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { toFileName } from '../files/fileTypes.js';
import { findFiles } from '../files/queries.js';
import { personSchema } from '../people/schemas.js';
import { getPerson, recordPersonActivity } from '../people/service.js';
import { findSubjectDocuments, findSubjectRecords } from './exportQueries.js';
import { findDataSubject } from './queries.js';

/** A ZIP archive with the person's records in `data.json` and the files of their documents. */
export async function exportPersonalData(context: UnitContext, personId: string): Promise<FileResponse> {
  const person = await getPerson(context, personId);
  const records = await findSubjectRecords(context, await findDataSubject(context, personId));
  const { name, currency } = context.unit;
  const data = {
    exportedAt: context.now,
    unit: { name, currency },
    person: personSchema.parse(person),
    ...records,
  };

  const archive = new PizZip();
  archive.file('data.json', JSON.stringify(data, null, 2), { compression: 'DEFLATE' });
  const documents = await findSubjectDocuments(context, personId);
  const filesByKey = await findFiles(
    context,
    documents.map(({ fileKey }) => fileKey),
  );
  for (const { id, fileKey } of documents) {
    const file = filesByKey.get(fileKey);
    if (file) archive.file(`documents/${id}/${file.name}`, file.content);
  }
  await recordPersonActivity(context, 'personal_data_exported', person);
  return {
    content: archive.generate({ type: 'nodebuffer' }),
    contentType: 'application/zip',
    fileName: toFileName(person.fullName, 'zip'),
  };
}
