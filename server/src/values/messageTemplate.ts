import { z } from 'zod';
import { InvalidFieldError } from '../errors/httpErrors.js';
import { toWords } from './words.js';

export const messageTags = ['payer.fullName', 'student.fullName', 'unit.name', 'amount', 'dueDate'] as const;

const TAG_PATTERN = /{{\s*([^{}]*?)\s*}}/g;
// WhatsApp's limit for a template's body, with its parameters filled in.
const MAX_BODY_LENGTH = 1024;
const MAX_PARAMETER_LENGTH = 60;
const MIN_WORDS_PER_TAG = 2;
const messageTagSchema = z.enum(messageTags);

/** Meta requires about 3n + 1 words for n parameters, each of which counts as one word. */
export function hasEnoughFixedWords(template: string): boolean {
  const tagCount = template.match(TAG_PATTERN)?.length ?? 0;
  return toWords(template.replace(TAG_PATTERN, ' ')).length > tagCount * MIN_WORDS_PER_TAG;
}

/** Throws 400 for `field` when WhatsApp would not accept `template`. */
export function validateMessageTemplate(template: string, field: string): void {
  const tags = Array.from(template.matchAll(TAG_PATTERN), ([, tag]) => tag);
  const unknownTags = tags.filter((tag) => !messageTagSchema.safeParse(tag).success);
  const fixedText = template.replace(TAG_PATTERN, '');
  if (unknownTags.length > 0 || /[{}]/.test(fixedText)) {
    const message = `${field} allows only the tags ${messageTags.join(', ')}, each in double braces`;
    throw new InvalidFieldError(field, 'unknown_tag', message);
  }
  if (template.startsWith('{{') || template.endsWith('}}')) {
    throw new InvalidFieldError(field, 'tag_at_edge', `${field} must neither start nor end with a tag`);
  }
  if (fixedText.length + tags.length * MAX_PARAMETER_LENGTH > MAX_BODY_LENGTH) {
    const message = `${field} can exceed ${MAX_BODY_LENGTH} characters once its tags are filled`;
    throw new InvalidFieldError(field, 'too_long', message);
  }
  if (!hasEnoughFixedWords(template)) {
    const message = `${field} needs more than ${MIN_WORDS_PER_TAG} words of fixed text per tag`;
    throw new InvalidFieldError(field, 'too_many_tags', message);
  }
}

/** A parameter must not contain a newline, a tab or a run of spaces. */
function toParameter(value: string, maxLength: number): string {
  return [...value.replace(/[^\S\u00a0]+/g, ' ').trim()].slice(0, maxLength).join('');
}

/**
 * Fills a valid template. `parameters` holds one value per tag, in the order of the text. A value is cut at its
 * entry in `maxLengths`, or at 60 characters.
 */
export function renderMessageTemplate(
  template: string,
  values: Record<string, string>,
  maxLengths: Record<string, number> = {},
): { text: string; parameters: string[] } {
  const parameters: string[] = [];
  const text = template.replace(TAG_PATTERN, (_match, tag: string) => {
    const value = values[tag];
    if (value === undefined) throw new Error(`values has no entry for the template's tag ${tag}`);
    const parameter = toParameter(value, maxLengths[tag] ?? MAX_PARAMETER_LENGTH);
    parameters.push(parameter);
    return parameter;
  });
  return { text, parameters };
}

/** The text to register with Meta, which numbers its parameters: `{{1}}`, `{{2}}`. */
export function toRegistrationText(template: string): string {
  let parameterCount = 0;
  return template.replace(TAG_PATTERN, () => `{{${++parameterCount}}}`);
}
