import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import type { StoredFile } from '../files/queries.js';
import { deleteFiles, storeFiles } from '../files/service.js';
import { deleteCertificateRows, insertDocuments, type DocumentValues } from './queries.js';

/** `name` is the title that users see, in the unit's language. */
export interface NewDocument extends Omit<DocumentValues, 'fileKey'> {
  file: StoredFile;
}

function publishStudentEvents(context: UnitContext, documents: { studentId: string }[]): Promise<void> {
  const unitId = context.unit.id;
  return publishEvents(
    context,
    documents.map(({ studentId }) => ({ type: 'student', unitId, studentId })),
  );
}

/** Attaches ready files to students and returns the documents' ids. It records no activity. */
export async function attachDocuments(context: UnitContext, documents: NewDocument[]): Promise<string[]> {
  if (documents.length === 0) return [];
  const insertedDocuments = await insertDocuments(context, await storeFiles(context, documents));
  await publishStudentEvents(context, insertedDocuments);
  return insertedDocuments.map((document) => document.id);
}

async function releaseFiles(
  context: UnitContext,
  deletedDocuments: { studentId: string; fileKey: string }[],
): Promise<void> {
  await deleteFiles(
    context,
    deletedDocuments.map((document) => document.fileKey),
  );
  await publishStudentEvents(context, deletedDocuments);
}

/** Withdraws the certificates of enrolments whose result is no longer final. */
export async function deleteCertificates(context: UnitContext, enrolmentIds: string[]): Promise<void> {
  if (enrolmentIds.length > 0)
    await releaseFiles(context, await deleteCertificateRows(context, enrolmentIds));
}
