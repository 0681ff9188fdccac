import { readSheets, type Sheet } from '../../../fileFormats/sheets/readSheets.js';
import type { UploadedFile } from '../../../http/defineRoute.js';
import { matchHeaders } from './headers.js';

export function readPeopleSheets({ content }: UploadedFile): Promise<Sheet[]> {
  return readSheets(content, (cells) => matchHeaders(cells).filter(Boolean).length);
}
