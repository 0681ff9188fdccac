import type { Mention } from './schemas.js';

/** The longest name is first, because JavaScript takes the first alternative that matches. */
function joinAlternatives(names: string[]): string {
  return names
    .toSorted((first, second) => second.length - first.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
}

/** A PostgreSQL regular expression that matches any of `names` as whole words. */
export function createNamePattern(names: string[]): string {
  return `(?<![[:alnum:]])(${joinAlternatives(names)})(?![[:alnum:]])`;
}

export function splitAtNames(text: string, names: string[]): Mention['segments'] {
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(${joinAlternatives(names)})(?![\\p{L}\\p{N}])`, 'iu');
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isName: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
