import { parse } from 'node:path';
import { InvalidFileError } from '../../fileFormats/errors.js';
import { isLargeFile } from '../../fileFormats/fileSize.js';
import { contentTypes, getAudioType, getBinaryType, toFileName } from '../../fileFormats/fileTypes.js';
import { assertReadableImageTask, assertReadablePdfTask } from '../../fileFormats/subprocessTasks.js';
import type { UploadedFile } from '../../http/defineRoute.js';
import { runTask } from '../../subprocess/runTask.js';
import type { QueueContext } from '../../subprocess/SerialQueue.js';
import type { StoredFile } from './queries.js';

export type AttachmentKind = 'image' | 'pdf' | 'audio';

export interface Attachment extends StoredFile {
  kind: AttachmentKind;
  extension: keyof typeof contentTypes;
}

function detectType(content: Buffer): Pick<Attachment, 'kind' | 'extension'> | undefined {
  const binaryType = getBinaryType(content);
  if (binaryType === 'pdf') return { kind: 'pdf', extension: binaryType };
  if (binaryType === 'jpg' || binaryType === 'png') return { kind: 'image', extension: binaryType };
  const audioType = getAudioType(content);
  return audioType && { kind: 'audio', extension: audioType };
}

/** Decodes a JPEG or PNG in a subprocess, so call it before the transaction. Any other content passes. */
export async function assertImageNotDamaged(context: QueueContext, content: Buffer): Promise<void> {
  if (detectType(content)?.kind !== 'image') return;
  await runTask(context, assertReadableImageTask, [content], { isLarge: await isLargeFile(content) });
}

/**
 * Checks an uploaded file by its content, and gives it the matching extension. Images and PDFs are opened in a
 * subprocess, so call it before the transaction. Audio is checked by its signature.
 */
export async function readAttachment(
  context: QueueContext,
  { name, content }: UploadedFile,
  allowedKinds: AttachmentKind[],
): Promise<Attachment> {
  const type = detectType(content);
  if (!type || !allowedKinds.includes(type.kind)) {
    const message = `file must be one of: ${allowedKinds.join(', ')}`;
    throw new InvalidFileError('attachment_type_unsupported', message, { allowedKinds });
  }
  if (type.kind === 'pdf') await runTask(context, assertReadablePdfTask, [content], { isLarge: true });
  await assertImageNotDamaged(context, content);
  const fileName = toFileName(parse(name).name || type.kind, type.extension);
  return { ...type, name: fileName, contentType: contentTypes[type.extension], content };
}
