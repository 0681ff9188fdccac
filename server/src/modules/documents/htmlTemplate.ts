import Mustache, { type TemplateSpans } from 'mustache';
import { createPage, sanitizeContent } from './htmlPage.js';
import { getTagValue, SECTION_TAG, type InstallmentRow, type MergeData, type TagUse } from './mergeTags.js';
import { createSyntaxError, createUnsupportedTagError } from './templateErrors.js';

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

function collectUses(tokens: TemplateSpans, isInSection: boolean): TagUse[] {
  return tokens.flatMap((token) => {
    const [type, name] = token;
    if (type === 'text' || type === '!') return [];
    if (type === 'name') return { name, isSection: false, isInSection };
    if (type !== '#') throw createUnsupportedTagError(`${type}${name}`);
    return [{ name, isSection: true, isInSection }, ...collectUses(getChildren(token), true)];
  });
}

/** Unlike `Mustache.render`, a lookup here cannot reach an inherited property. */
function renderTokens(tokens: TemplateSpans, data: MergeData, row?: InstallmentRow): string {
  const parts = tokens.flatMap((token) => {
    const [type, value] = token;
    if (type === 'text') return value;
    if (type === 'name') return Mustache.escape(getTagValue(value, data, row));
    const rows = value === SECTION_TAG && !row ? data.installments : [row];
    return rows.map((sectionRow) => renderTokens(getChildren(token), data, sectionRow));
  });
  return parts.join('');
}

export function inspectHtml(source: string): { uses: TagUse[]; text: string } {
  return { uses: collectUses(parseTokens(source), false), text: source };
}

export function fillHtml(source: string, data: MergeData): Buffer {
  return createPage(sanitizeContent(renderTokens(parseTokens(source), data)));
}
