import { parse } from 'node:path';
import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { InvalidFileError } from '../../fileFormats/errors.js';
import { isLargeFile } from '../../fileFormats/fileSize.js';
import { contentTypes, getBinaryType, toFileName } from '../../fileFormats/fileTypes.js';
import type { UploadedFile } from '../../http/defineRoute.js';
import { runTask } from '../../subprocess/runTask.js';
import { readAttachment, type Attachment } from '../files/index.js';
import { getPerson } from '../people/index.js';
import { recordAcceptance } from './acceptance/acceptanceService.js';
import { clearPaperAcceptance } from './acceptance/queries.js';
import { updateDocumentRow } from './queries.js';
import type { CreateAttachmentInput, Document, UpdateAttachmentInput } from './schemas.js';
import {
  attachDocument,
  deleteDocumentWithFile,
  getDocument,
  publishStudentEvents,
  recordDocumentActivity,
  type NewDocument,
} from './service.js';
import { repackWordAttachmentTask } from './subprocessTasks.js';

type NewSignedCopy = NewDocument & { originalId: string };

async function getSignableDocument(context: UnitContext, id: string): Promise<Document> {
  const original = await getDocument(context, id);
  if (original.status === 'void') throw new ConflictError('contract_void', `contract ${id} is void`);
  if (!original.allowedActions.includes('addSignedCopy')) throw new NotFoundError('original document', id);
  return original;
}

/** An original can have several copies, such as a photo of each page. */
export async function readSignedCopy(
  context: UnitContext,
  originalId: string,
  upload: UploadedFile,
): Promise<NewSignedCopy> {
  const { studentId, studentName, enrolmentId, name } = await getSignableDocument(context, originalId);
  const type = getBinaryType(upload.content);
  if (type !== 'pdf' && type !== 'jpg' && type !== 'png') {
    throw new InvalidFileError('signed_copy_type_unsupported', 'file must be a PDF, JPEG or PNG');
  }
  const attachment = await readAttachment(context, upload, ['image', 'pdf']);
  const file = { ...attachment, name: toFileName(`${name} - ${studentName}`, type) };
  return { kind: 'signed_copy', originalId, studentId, enrolmentId, name, file };
}

/** A contract's first signed copy accepts it. */
export async function attachSignedCopy(context: UnitContext, newCopy: NewSignedCopy): Promise<Document> {
  const original = await getSignableDocument(context, newCopy.originalId);
  const copy = await attachDocument(context, newCopy);
  if (original.contract && !original.contract.acceptance) {
    await recordAcceptance(context, original, { method: 'paper', fullName: null, ipAddress: null });
  }
  await recordDocumentActivity(context, 'signed_copy_attached', original);
  return copy;
}

async function readStudentFile(
  context: UnitContext,
  upload: UploadedFile,
): Promise<Omit<Attachment, 'kind'>> {
  if (getBinaryType(upload.content) !== 'zip') return readAttachment(context, upload, ['image', 'pdf']);
  const isLarge = await isLargeFile(upload.content);
  const content = await runTask(context, repackWordAttachmentTask, [upload.content], { isLarge });
  const name = toFileName(parse(upload.name).name || 'document', 'docx');
  return { name, extension: 'docx', contentType: contentTypes.docx, content };
}

export async function readStudentAttachment(
  context: UnitContext,
  studentId: string,
  upload: UploadedFile,
  input: CreateAttachmentInput,
): Promise<NewDocument> {
  await getPerson(context, studentId, 'student');
  const attachment = await readStudentFile(context, upload);
  const name = input.name ?? parse(attachment.name).name;
  const file = { ...attachment, name: toFileName(name, attachment.extension) };
  return { kind: 'attachment', studentId, name, isShared: input.isShared ?? false, file };
}

export async function createAttachment(context: UnitContext, newAttachment: NewDocument): Promise<Document> {
  const attachment = await attachDocument(context, newAttachment);
  await recordDocumentActivity(context, 'document_attached', attachment);
  return attachment;
}

function createFinalDocumentError({ id, kind }: Document): ConflictError {
  return new ConflictError('document_is_final', `document ${id} is a ${kind}, which never changes`);
}

export async function updateAttachment(
  context: UnitContext,
  id: string,
  input: UpdateAttachmentInput,
): Promise<Document> {
  const document = await getDocument(context, id);
  if (document.kind !== 'attachment') throw createFinalDocumentError(document);
  await updateDocumentRow(context, id, input);
  await publishStudentEvents(context, [document]);
  return getDocument(context, id);
}

/** Deletes an attachment or a signed copy. A contract that was accepted on paper is awaiting again without its copies. */
export async function deleteUpload(context: UnitContext, id: string): Promise<void> {
  const document = await getDocument(context, id);
  const { kind, originalId } = document;
  if (kind !== 'attachment' && !originalId) throw createFinalDocumentError(document);
  await deleteDocumentWithFile(context, id);
  if (!originalId) return recordDocumentActivity(context, 'document_deleted', document);
  await clearPaperAcceptance(context, originalId);
  await recordDocumentActivity(context, 'signed_copy_deleted', await getDocument(context, originalId));
}
