import PizZip from 'pizzip';
import yauzl from 'yauzl';
import { HttpError } from '../errors/httpErrors.js';
import { InvalidFileError } from './errors.js';

const MAX_INFLATED_BYTES = 50 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;

function createSizeError(): HttpError {
  const message = `file inflates past ${MAX_INFLATED_BYTES} bytes or ${MAX_ENTRY_COUNT} entries`;
  return new HttpError(413, 'file_inflates_too_large', message);
}

async function inflateEntries(content: Buffer): Promise<PizZip> {
  const source = await yauzl.fromBufferPromise(content, { validateEntrySizes: true });
  if (source.entryCount > MAX_ENTRY_COUNT) throw createSizeError();
  const archive = new PizZip();
  let inflatedBytes = 0;
  for await (const entry of source.eachEntry()) {
    // The stream fails at the first byte past uncompressedSize, so a false size cannot pass the limit.
    inflatedBytes += entry.uncompressedSize;
    if (inflatedBytes > MAX_INFLATED_BYTES) throw createSizeError();
    if (entry.fileName.endsWith('/')) continue;
    const stream = await source.openReadStreamPromise(entry);
    archive.file(entry.fileName, Buffer.concat(await stream.toArray()));
  }
  return archive;
}

/** Inflates an uploaded DOCX or XLSX within the size limit. Parsers must read the result, not the upload. */
export async function readZipArchive(content: Buffer): Promise<PizZip> {
  try {
    return await inflateEntries(content);
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new InvalidFileError('file_damaged', 'file is not a readable ZIP archive');
  }
}
