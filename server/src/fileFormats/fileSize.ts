import yauzl from 'yauzl';
import { InvalidFileError } from './errors.js';
import { getBinaryType } from './fileTypes.js';

// A contract of ten pages with a logo, or a sheet of a thousand students.
const LARGE_FILE_BYTES = 512 * 1024;

/** Reads only the archive's directory. `readZipArchive` refuses an entry that is larger than it declares. */
async function isLargeArchive(content: Buffer): Promise<boolean> {
  let inflatedBytes = 0;
  for await (const entry of (await yauzl.fromBufferPromise(content)).eachEntry()) {
    inflatedBytes += entry.uncompressedSize;
    if (inflatedBytes > LARGE_FILE_BYTES) return true;
  }
  return false;
}

/** Whether parsing the file belongs in a subprocess. A DOCX or XLSX counts by its inflated size. */
export async function isLargeFile(content: Buffer): Promise<boolean> {
  if (content.length > LARGE_FILE_BYTES) return true;
  if (getBinaryType(content) !== 'zip') return false;
  return isLargeArchive(content).catch(() => {
    throw new InvalidFileError('file_damaged', 'file is not a readable ZIP archive');
  });
}
