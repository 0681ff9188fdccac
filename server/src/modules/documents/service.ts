import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { InvalidFileError } from '../../fileFormats/errors.js';
import { contentTypes, getBinaryType, toFileName } from '../../fileFormats/fileTypes.js';
import { assertReadablePdfTask } from '../../fileFormats/subprocessTasks.js';
import type { UploadedFile } from '../../http/defineRoute.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { runTask } from '../../subprocess/runTask.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { deleteFiles, storeFiles, type StoredFile } from '../files/index.js';
import {
  deleteCertificateRows,
  deleteDocumentRows,
  findDocument,
  findDocuments,
  findIdentifiedStudents,
  insertDocuments,
  type DocumentValues,
} from './queries.js';
import type { Document, DocumentQuery } from './schemas.js';

/** `name` is the title that users see, in the unit's language. */
export interface NewDocument extends Omit<DocumentValues, 'fileKey'> {
  file: StoredFile;
}

type NewSignedCopy = NewDocument & { originalId: string };

export async function listDocuments(context: UnitContext, query: DocumentQuery): Promise<Page<Document>> {
  return toPage(await findDocuments(context, query), query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getDocument(context: UnitContext, id: string): Promise<Document> {
  const document = await findDocument(context, id);
  if (!document) throw new NotFoundError('document', id);
  return document;
}

export function recordDocumentActivity(
  context: UnitContext,
  type: Activity['type'],
  document: Document,
): Promise<void> {
  return recordActivity(context, {
    type,
    parameters: { name: document.studentName, documentName: document.name },
    entity: 'document',
    entityId: document.id,
    personId: document.studentId,
  });
}

function publishStudentEvents(context: UnitContext, documents: { studentId: string }[]): Promise<void> {
  const unitId = context.unit.id;
  return publishEvents(
    context,
    documents.map(({ studentId }) => ({ type: 'student', unitId, studentId })),
  );
}

/**
 * Attaches ready files to students and returns the documents' ids. It records no activity. Files are rendered
 * before the transaction, so it skips a student who was anonymized or deleted since.
 */
export async function attachDocuments(context: UnitContext, documents: NewDocument[]): Promise<string[]> {
  if (documents.length === 0) return [];
  const students = await findIdentifiedStudents(
    context,
    documents.map((document) => document.studentId),
  );
  const allowedDocuments = documents.filter(({ studentId }) => students.some(({ id }) => id === studentId));
  if (allowedDocuments.length === 0) return [];
  const insertedDocuments = await insertDocuments(context, await storeFiles(context, allowedDocuments));
  await publishStudentEvents(context, insertedDocuments);
  return insertedDocuments.map((document) => document.id);
}

export async function attachDocument(context: UnitContext, document: NewDocument): Promise<Document> {
  const [id] = await attachDocuments(context, [document]);
  if (!id)
    throw new ConflictError('person_anonymized', `student ${document.studentId} is anonymized or deleted`);
  return getDocument(context, id);
}

/** An original can have several copies, such as a photo of each page. */
export async function readSignedCopy(
  context: UnitContext,
  originalId: string,
  { content }: UploadedFile,
): Promise<NewSignedCopy> {
  const original = await getDocument(context, originalId);
  if (original.kind === 'signed_copy') throw new NotFoundError('original document', originalId);
  const type = getBinaryType(content);
  if (type !== 'pdf' && type !== 'jpg' && type !== 'png') {
    throw new InvalidFileError('signed_copy_type_unsupported', 'file must be a PDF, JPEG or PNG');
  }
  if (type === 'pdf') await runTask(context, assertReadablePdfTask, [content], { isLarge: true });
  const { studentId, studentName, enrolmentId, name } = original;
  const file = {
    name: toFileName(`${name} - ${studentName}`, type),
    contentType: contentTypes[type],
    content,
  };
  return { kind: 'signed_copy', originalId, studentId, enrolmentId, name, file };
}

export async function attachSignedCopy(context: UnitContext, newCopy: NewSignedCopy): Promise<Document> {
  const original = await getDocument(context, newCopy.originalId);
  const copy = await attachDocument(context, newCopy);
  await recordDocumentActivity(context, 'signed_copy_attached', original);
  return copy;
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

export async function deleteSignedCopy(context: UnitContext, id: string): Promise<void> {
  const { kind, originalId } = await getDocument(context, id);
  if (!originalId)
    throw new ConflictError('document_is_final', `document ${id} is a ${kind}, not a signed copy`);
  await releaseFiles(context, await deleteDocumentRows(context, 'id', id));
  await recordDocumentActivity(context, 'signed_copy_deleted', await getDocument(context, originalId));
}

/** For anonymization: a document's content names its student. */
export async function deleteStudentDocuments(context: UnitContext, studentId: string): Promise<void> {
  await releaseFiles(context, await deleteDocumentRows(context, 'studentId', studentId));
}
