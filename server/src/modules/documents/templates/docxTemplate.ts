import Docxtemplater from 'docxtemplater';
import PizZip from 'pizzip';
import { z } from 'zod';
import { HttpError } from '../../../errors/httpErrors.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { getTagValue, SECTION_TAG, type InstallmentRow, type MergeData, type TagUse } from './mergeTags.js';
import { createSyntaxError, createUnsupportedTagError } from './templateErrors.js';
import { OutputCounter } from './templateLimits.js';

// The complement of the Char production of XML 1.0. docxtemplater strips only the control characters.
const INVALID_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** docxtemplater's scope: empty at the top level, and one per repetition inside a section. */
interface Scope {
  isInSection?: true;
  row?: InstallmentRow;
}

type TagResolver = (name: string, part: Docxtemplater.DXT.Part, scope: Scope) => string | Scope[];

const syntaxErrorSchema = z.object({
  properties: z.object({
    id: z.literal('multi_error'),
    errors: z.array(z.object({ properties: z.object({ xtag: z.unknown().optional() }) })),
  }),
});

/** A tag that was pasted into Word can hold invisible formatting characters. */
function normalizeTagName(tag: string): string {
  return tag.replace(/\p{Cf}/gu, '').trim();
}

function renderDocx(archive: PizZip, resolveTag: TagResolver): Docxtemplater {
  return new Docxtemplater(archive, {
    delimiters: { start: '{{', end: '}}' },
    syntax: { changeDelimiterPrefix: null },
    paragraphLoop: true,
    linebreaks: true,
    stripInvalidXMLChars: true,
    errorLogging: false,
    warnFn: () => undefined,
    parser: (tag) => ({
      get: (scope: Scope, { meta }) => resolveTag(normalizeTagName(tag), meta.part, scope),
    }),
  }).render({});
}

function toInspectionError(error: unknown): HttpError {
  const errors = syntaxErrorSchema.safeParse(error).data?.properties.errors ?? [];
  const excerpt = errors.map(({ properties }) => properties.xtag).find((tag) => typeof tag === 'string');
  // Closing braces that follow no tag have an empty excerpt.
  if (excerpt !== undefined) return createSyntaxError(excerpt || '}}');
  return new InvalidFileError('file_damaged', 'file is not a readable DOCX document');
}

/** Lists tags by rendering every section once, because `getTags` omits footnotes. */
export function inspectDocx(content: Buffer): { uses: TagUse[]; text: string } {
  const uses: TagUse[] = [];
  const unsupportedTags: string[] = [];
  let document: Docxtemplater;
  try {
    document = renderDocx(new PizZip(content), (name, part, scope) => {
      if (part.module === 'rawxml') unsupportedTags.push(`@${name}`);
      if (part.inverted) unsupportedTags.push(`^${name}`);
      const isSection = part.module === 'loop';
      uses.push({ name, isSection, isInSection: scope.isInSection ?? false });
      return isSection ? [{ isInSection: true }] : '';
    });
  } catch (error) {
    if (unsupportedTags[0] === undefined) throw toInspectionError(error);
    throw createUnsupportedTagError(unsupportedTags[0]);
  }
  if (unsupportedTags[0] !== undefined) throw createUnsupportedTagError(unsupportedTags[0]);
  return { uses, text: document.getFullText() };
}

function getMarkupLength({ value, subparsed = [] }: Docxtemplater.DXT.Part): number {
  return subparsed.reduce((length, part) => length + getMarkupLength(part), value.length);
}

export function fillDocx(content: Buffer, data: MergeData): Buffer {
  const counter = new OutputCounter();
  const resolveTag: TagResolver = (name, part, scope) => {
    if (part.module !== 'loop') {
      const text = getTagValue(name, data, scope.row).replace(INVALID_XML_CHARACTERS, '');
      counter.addLength(text.length);
      return text;
    }
    if (name !== SECTION_TAG || scope.row) return [scope];
    counter.addLength(getMarkupLength(part) * data.installments.length);
    return data.installments.map((row) => ({ row }));
  };
  try {
    return renderDocx(new PizZip(content), resolveTag).toBuffer();
  } catch (error) {
    // docxtemplater wraps the counter's error in one of its own.
    counter.assertWithinLimit();
    throw error;
  }
}
