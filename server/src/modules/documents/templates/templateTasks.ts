import type { TemplateFormat } from '../../../database/schema.generated.js';
import { HttpError } from '../../../errors/httpErrors.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import type { UploadedFile } from '../../../http/defineRoute.js';
import { renderWordView } from '../views/wordView.js';
import type { MergeData } from './mergeTags.js';
import { fillTemplate, readTemplateFile, type TemplateFile } from './templateFile.js';

export async function renderTemplateView(
  format: TemplateFormat,
  content: Buffer,
  data: MergeData,
): Promise<Buffer> {
  const filledContent = fillTemplate(format, content, data);
  return format === 'docx' ? renderWordView(filledContent) : filledContent;
}

/** A file that cannot be rendered is refused at its upload, not after an enrolment. */
export async function validateTemplate(upload: UploadedFile, sampleData: MergeData): Promise<TemplateFile> {
  const templateFile = await readTemplateFile(upload);
  await renderTemplateView(templateFile.format, templateFile.file.content, sampleData).catch((error) => {
    if (error instanceof HttpError) throw error;
    throw new InvalidFileError('file_damaged', 'file cannot be rendered with sample data');
  });
  return templateFile;
}
