import { InvalidFileError } from '../../../fileFormats/errors.js';

const MAX_EXCERPT_LENGTH = 60;

/** `excerpt` is the text at the unclosed or unopened tag or section. */
export function createSyntaxError(excerpt: string): InvalidFileError {
  const tag = excerpt.slice(0, MAX_EXCERPT_LENGTH).trim();
  return new InvalidFileError('template_tag_unclosed', `a tag or section is unbalanced at "${tag}"`, { tag });
}

export function createUnsupportedTagError(name: string): InvalidFileError {
  const tag = name.slice(0, MAX_EXCERPT_LENGTH);
  return new InvalidFileError('template_tag_unsupported', `tag syntax "${tag}" is not supported`, { tag });
}
