import Mustache, { type TemplateSpans } from 'mustache';
import { createPage, sanitizeContent } from '../views/htmlPage.js';
import { getTagValue, SECTION_TAG, type InstallmentRow, type MergeData, type TagUse } from './mergeTags.js';
import { createSyntaxError, createUnsupportedTagError } from './templateErrors.js';
import { createComplexityError, MAX_SECTION_DEPTH, OutputCounter } from './templateLimits.js';

type Token = TemplateSpans[number];

function parseTokens(source: string): TemplateSpans {
  // Mustache would read an unclosed tag up to the closing braces of the next one.
  const unclosedTag = /{{(?!{)[^{}<]*(?:$|[{<]|}(?!}))/.exec(source);
  if (unclosedTag) throw createSyntaxError(unclosedTag[0].replace(/[{<]$/, ''));
  try {
    // The default writer caches every source that it parses.
    return new Mustache.Writer().parse(source);
  } catch (error) {
    throw createSyntaxError(/"(.*)"/.exec(String(error))?.[1] ?? '');
  }
}

function getChildren(token: Token): TemplateSpans {
  return Array.isArray(token[4]) ? token[4] : [];
}

function collectUses(tokens: TemplateSpans, depth: number): TagUse[] {
  if (depth > MAX_SECTION_DEPTH) throw createComplexityError(`sections nest over ${MAX_SECTION_DEPTH} deep`);
  const isInSection = depth > 0;
  return tokens.flatMap((token) => {
    const [type, name] = token;
    if (type === 'text' || type === '!') return [];
    if (type === 'name') return { name, isSection: false, isInSection };
    if (type !== '#') throw createUnsupportedTagError(`${type}${name}`);
    return [{ name, isSection: true, isInSection }, ...collectUses(getChildren(token), depth + 1)];
  });
}

/** Unlike `Mustache.render`, a lookup here cannot reach an inherited property. */
function renderTokens(
  tokens: TemplateSpans,
  data: MergeData,
  counter: OutputCounter,
  row?: InstallmentRow,
): string {
  const parts = tokens.flatMap((token) => {
    const [type, value] = token;
    if (type === 'text' || type === 'name') {
      const text = type === 'text' ? value : Mustache.escape(getTagValue(value, data, row));
      counter.addLength(text.length);
      return text;
    }
    const rows = value === SECTION_TAG && !row ? data.installments : [row];
    return rows.map((sectionRow) => renderTokens(getChildren(token), data, counter, sectionRow));
  });
  return parts.join('');
}

export function inspectHtml(source: string): { uses: TagUse[]; text: string } {
  return { uses: collectUses(parseTokens(source), 0), text: source };
}

export function fillHtml(source: string, data: MergeData): Buffer {
  return createPage(sanitizeContent(renderTokens(parseTokens(source), data, new OutputCounter())));
}
