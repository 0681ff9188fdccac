import { InvalidFileError } from '../../fileFormats/errors.js';
import { readZipArchive } from '../../fileFormats/zipArchive.js';
import { renderWordView } from './views/wordView.js';

/** Returns the DOCX to store. A file that the viewer cannot render is refused at its upload. */
export async function repackWordAttachment(uploadedContent: Buffer): Promise<Buffer> {
  const archive = await readZipArchive(uploadedContent);
  if (archive.file(/^word\//).length === 0) {
    throw new InvalidFileError(
      'attachment_type_unsupported',
      'file is a ZIP archive without a Word document',
    );
  }
  const content = archive.generate({ type: 'nodebuffer', compression: 'DEFLATE' });
  await renderWordView(content).catch(() => {
    throw new InvalidFileError('file_damaged', 'file is not a readable Word document');
  });
  return content;
}
