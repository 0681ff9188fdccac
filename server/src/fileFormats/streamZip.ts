import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  compress: boolean;
  openContent(): Promise<Readable>;
}

/** Opens one entry at a time, and only as fast as the result is read, so memory does not grow with their size. */
export function streamZip(entries: ZipEntry[]): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream.pipe(new PassThrough());
  const abortOutput = (error: Error): void => void output.destroy(error);
  archive.on('error', abortOutput);
  for (const { path, compress, openContent } of entries) {
    archive.addReadStreamLazy(path, { compress }, (callback) => {
      openContent().then((content) => callback(null, content.on('error', abortOutput)), abortOutput);
    });
  }
  archive.end();
  return output;
}
