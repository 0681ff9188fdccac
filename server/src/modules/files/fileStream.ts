import { Readable } from 'node:stream';
import type { Context } from '../../context.js';
import { CHUNK_BYTES, getFileChunk, getFileMetadata } from './queries.js';

export interface FileStream {
  name: string;
  contentType: string;
  byteLength: number;
  content: Readable;
}

async function* readChunks(context: Context, key: string, byteLength: number): AsyncGenerator<Buffer> {
  for (let byteOffset = 0; byteOffset < byteLength; byteOffset += CHUNK_BYTES) {
    yield await getFileChunk(context, key, byteOffset);
  }
}

/**
 * Queries each chunk when the reader asks for it, so a slow client holds one chunk and no connection. Checks no
 * access: the caller reads `key` from a record that it may see.
 */
export async function openFile(context: Context, key: string): Promise<FileStream> {
  const metadata = await getFileMetadata(context, key);
  const content = Readable.from(readChunks(context, key, metadata.byteLength), { objectMode: false });
  return { ...metadata, content };
}
