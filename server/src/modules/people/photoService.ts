import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { InvalidFileError } from '../../fileFormats/errors.js';
import { contentTypes, getBinaryType } from '../../fileFormats/fileTypes.js';
import { MEGABYTE, type FileResponse, type UploadedFile } from '../../http/defineRoute.js';
import { assertImageNotDamaged, openFile, storeFile, type StoredFile } from '../files/index.js';
import { updatePersonRow } from './queries.js';
import type { Person } from './schemas.js';
import { getEditablePerson, getPerson, recordPersonActivity } from './service.js';

const MAX_PHOTO_BYTES = MEGABYTE;

export async function readPersonPhoto(context: UnitContext, { content }: UploadedFile): Promise<StoredFile> {
  const type = getBinaryType(content);
  if ((type !== 'jpg' && type !== 'png') || content.length > MAX_PHOTO_BYTES) {
    throw new InvalidFileError(
      'photo_unsupported',
      `file must be a JPEG or PNG of at most ${MAX_PHOTO_BYTES} bytes`,
    );
  }
  await assertImageNotDamaged(context, content);
  return { name: `photo.${type}`, contentType: contentTypes[type], content };
}

/** A null `file` removes the photo. A trigger deletes the previous file. */
export async function setPersonPhoto(
  context: UnitContext,
  id: string,
  file: StoredFile | null,
): Promise<Person> {
  const person = await getEditablePerson(context, id);
  const photoKey = file && (await storeFile(context, file));
  await updatePersonRow(context, id, { photoKey });
  await recordPersonActivity(context, 'person_updated', person);
  return { ...person, photoKey };
}

export async function openPersonPhoto(context: UnitContext, id: string): Promise<FileResponse> {
  const { photoKey } = await getPerson(context, id);
  if (!photoKey) throw new NotFoundError('photo of person', id);
  return openFile(context, photoKey);
}
