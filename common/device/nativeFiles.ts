import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { showErrorToast } from '../feedback/toastStore';
import { ATTACHED_PHOTO_SIZE, type PickedFile, type RemoteFile, type SharedFile } from './deviceAdapters';
import { convertToJpeg } from './nativePhotos';

declare global {
  interface FormData {
    /** React Native uploads a file by reference. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

// iOS ignores a page's @page margins and uses these, of 18 mm.
const A4_POINTS = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };
const SHARED_DIRECTORY = 'shared';
// Where Expo's modules put a picked file, a picked photo and its downscaled copy.
const PICKED_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];

async function convertHeicFile(heicUri: string, heicName: string): Promise<PickedFile> {
  const name = `${heicName.replace(/\.hei[cf]$/i, '')}.jpg`;
  const file = { uri: await convertToJpeg(heicUri, ATTACHED_PHOTO_SIZE), name, type: 'image/jpeg' };
  return { name, size: undefined, uri: file.uri, appendTo: (form, partName) => form.append(partName, file) };
}

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const { uri, name, size, mimeType = 'application/octet-stream' } = assets[0];
  if (HEIC_MIME_TYPES.includes(mimeType)) return convertHeicFile(uri, name);
  return {
    name,
    size,
    uri,
    appendTo: (form, partName) => form.append(partName, { uri, name, type: mimeType }),
  };
}

export function getSharedFile(fileName: string): File {
  const safeFileName = fileName.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-');
  return new File(Paths.cache, SHARED_DIRECTORY, safeFileName);
}

export function createSharedFile(fileName: string): File {
  const file = getSharedFile(fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function openShareSheet(file: File, fileName: string, mimeType: string): void {
  // Not awaited: on iOS the promise never settles when the user picks an action and then cancels it.
  shareAsync(file.uri, { mimeType, dialogTitle: fileName }).catch(showErrorToast);
}

export async function shareRemoteFile({ url, headers, fileName, mimeType }: RemoteFile): Promise<void> {
  const file = createSharedFile(fileName);
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  openShareSheet(file, fileName, mimeType);
}

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = createSharedFile(fileName);
  file.write(content);
  openShareSheet(file, fileName, mimeType);
}

export async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  const printedFile = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  await shareFile({ fileName, mimeType: 'application/pdf', content });
}

export function deleteSharedFiles(): void {
  for (const name of [SHARED_DIRECTORY, ...PICKED_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
