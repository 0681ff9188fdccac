import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { deleteFiles, storeFiles, type StoredFile } from '../files/index.js';
import { notifyCertificates, withdrawCertificateNotifications } from './certificateNotifications.js';
import {
  deleteResultDocumentRows,
  deleteDocumentRows,
  findDocument,
  findDocuments,
  findIdentifiedStudents,
  findUnacceptedContractRows,
  insertDocuments,
  type DocumentRow,
  type DocumentValues,
  type ResultDocumentKind,
} from './queries.js';
import type { Document, DocumentQuery } from './schemas.js';
import { toDocument } from './toDocument.js';

/** `name` is the title that users see, in the unit's language. */
export interface NewDocument extends Omit<DocumentValues, 'fileKey'> {
  file: StoredFile;
}

export async function listDocuments(context: UnitContext, query: DocumentQuery): Promise<Page<Document>> {
  const documents = (await findDocuments(context, query)).map((row) => toDocument(context, row));
  return toPage(documents, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function listUnacceptedContracts(context: UnitContext, studentId: string): Promise<Document[]> {
  return (await findUnacceptedContractRows(context, studentId)).map((row) => toDocument(context, row));
}

export async function getDocumentRow(context: UnitContext, id: string): Promise<DocumentRow> {
  const row = await findDocument(context, id);
  if (!row) throw new NotFoundError('document', id);
  return row;
}

export async function getDocument(context: UnitContext, id: string): Promise<Document> {
  return toDocument(context, await getDocumentRow(context, id));
}

export function recordDocumentActivity(
  context: UnitContext,
  type: Activity['type'],
  document: Pick<Document, 'id' | 'name' | 'studentId' | 'studentName'>,
): Promise<void> {
  return recordActivity(context, {
    type,
    parameters: { name: document.studentName, documentName: document.name },
    entity: 'document',
    entityId: document.id,
    personId: document.studentId,
  });
}

export function publishStudentEvents(
  context: UnitContext,
  documents: { studentId: string }[],
): Promise<void> {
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
  await notifyCertificates(context, insertedDocuments);
  return insertedDocuments.map((document) => document.id);
}

export async function attachDocument(context: UnitContext, document: NewDocument): Promise<Document> {
  const [id] = await attachDocuments(context, [document]);
  if (!id)
    throw new ConflictError('person_anonymized', `student ${document.studentId} is anonymized or deleted`);
  return getDocument(context, id);
}

async function releaseFiles(
  context: UnitContext,
  deletedDocuments: { id: string; studentId: string; fileKey: string }[],
): Promise<void> {
  await deleteFiles(
    context,
    deletedDocuments.map((document) => document.fileKey),
  );
  await publishStudentEvents(context, deletedDocuments);
  await withdrawCertificateNotifications(context, deletedDocuments);
}

/** Withdraws the documents of enrolments whose result is no longer final, and returns their ids. */
export async function deleteResultDocuments(
  context: UnitContext,
  kind: ResultDocumentKind,
  enrolmentIds: string[],
): Promise<string[]> {
  if (enrolmentIds.length === 0) return [];
  const documents = await deleteResultDocumentRows(context, kind, enrolmentIds);
  await releaseFiles(context, documents);
  return documents.map(({ id }) => id);
}

export async function deleteDocumentWithFile(context: UnitContext, id: string): Promise<void> {
  await releaseFiles(context, await deleteDocumentRows(context, 'id', id));
}

/** For anonymization: a document's content names its student. */
export async function deleteStudentDocuments(context: UnitContext, studentId: string): Promise<void> {
  await releaseFiles(context, await deleteDocumentRows(context, 'studentId', studentId));
}
