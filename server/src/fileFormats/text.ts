import { InvalidFileError } from './errors.js';

/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new InvalidFileError('file_not_utf8', 'file is not UTF-8 text; save it with the UTF-8 encoding');
  }
}
