import type { TemplateFormat } from '../../../database/schema.generated.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { contentTypes, getBinaryType } from '../../../fileFormats/fileTypes.js';
import { decodeText } from '../../../fileFormats/text.js';
import { readZipArchive } from '../../../fileFormats/zipArchive.js';
import type { UploadedFile } from '../../../http/defineRoute.js';
import type { StoredFile } from '../../files/index.js';
import { fillDocx, inspectDocx } from './docxTemplate.js';
import { fillHtml, inspectHtml } from './htmlTemplate.js';
import { createTagReport, type MergeData, type TagReport } from './mergeTags.js';

const MAX_TAG_COUNT = 200;
// Parsing takes about a hundred bytes of memory per byte of markup. A long contract has under 1 MB.
const maxMarkupBytes: Record<TemplateFormat, number> = { docx: 1_500_000, html: 1_000_000 };
const SINGLE_BRACE_TAG = /(?<!\{)\{ ?[#/]?[\p{L}_][\p{L}\d_. ]{0,60}\}(?!\})/u;

export interface TemplateFile extends TagReport {
  format: TemplateFormat;
  file: StoredFile;
}

function getTemplateFormat({ name, content }: UploadedFile): TemplateFormat {
  const binaryType = getBinaryType(content);
  if (content.length === 0) throw new InvalidFileError('file_empty', 'file has no bytes');
  if (binaryType === 'zip') return 'docx';
  if (binaryType === 'pdf') throw new InvalidFileError('template_is_pdf', 'file is a PDF, not DOCX or HTML');
  if (binaryType === 'compound' || /\.doc$/i.test(name)) {
    throw new InvalidFileError('template_is_legacy_word', 'file is a .doc or is password-protected');
  }
  if (/\.docx$/i.test(name)) throw new InvalidFileError('file_damaged', 'file is not a ZIP archive');
  if (!binaryType && /\.html?$/i.test(name)) return 'html';
  throw new InvalidFileError('template_type_unsupported', 'file must be DOCX or HTML');
}

function assertMarkupSize(format: TemplateFormat, byteCount: number): void {
  if (byteCount > maxMarkupBytes[format]) {
    throw new InvalidFileError(
      'template_too_long',
      `${format} markup exceeds ${maxMarkupBytes[format]} bytes`,
    );
  }
}

async function repackDocx(content: Buffer): Promise<Buffer> {
  const archive = await readZipArchive(content);
  if (archive.file(/^word\//).length === 0) {
    throw new InvalidFileError('template_type_unsupported', 'file is a ZIP archive without a Word document');
  }
  assertMarkupSize(
    'docx',
    archive.file(/\.xml$/).reduce((total, part) => total + part.asNodeBuffer().length, 0),
  );
  return archive.generate({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** Validates an upload and lists its tags. Each refusal has an error code that names the cause. */
export async function readTemplateFile(upload: UploadedFile): Promise<TemplateFile> {
  const format = getTemplateFormat(upload);
  if (format === 'html') assertMarkupSize(format, upload.content.length);
  const content = format === 'docx' ? await repackDocx(upload.content) : upload.content;
  const { uses, text } = format === 'docx' ? inspectDocx(content) : inspectHtml(decodeText(content));
  const report = createTagReport(uses);

  const singleBraceTag = SINGLE_BRACE_TAG.exec(text)?.[0];
  if (singleBraceTag && (uses.length === 0 || singleBraceTag.includes('.'))) {
    const message = `tag ${singleBraceTag} has single braces; tags need double braces`;
    throw new InvalidFileError('template_single_braces', message, { tag: singleBraceTag });
  }
  if (report.tags.length > MAX_TAG_COUNT) {
    throw new InvalidFileError('template_too_long', `template has over ${MAX_TAG_COUNT} different tags`);
  }
  return { ...report, format, file: { name: upload.name, contentType: contentTypes[format], content } };
}

export function fillTemplate(format: TemplateFormat, content: Buffer, data: MergeData): Buffer {
  return format === 'docx' ? fillDocx(content, data) : fillHtml(decodeText(content), data);
}
