import type { Mention } from './schemas.js';

const COMBINING_MARK = '[\\u0300-\\u036f]';
const APOSTROPHES = "'’‘ʼ`´";
const LATIN_LETTER_RANGES = [
  [0x41, 0x24f],
  [0x1e00, 0x1eff],
] as const;
/** Unicode does not decompose a letter with a stroke. */
const baseByStrokedLetter: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd' };

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(new RegExp(COMBINING_MARK, 'g'), '').normalize('NFC');
}

function getBaseLetter(letter: string): string {
  const unaccentedLetter = removeAccents(letter).toLowerCase();
  return baseByStrokedLetter[unaccentedLetter] ?? unaccentedLetter;
}

function groupLatinLetters(): Map<string, string> {
  const groups = new Map<string, string>();
  for (const [firstCodePoint, lastCodePoint] of LATIN_LETTER_RANGES) {
    for (let codePoint: number = firstCodePoint; codePoint <= lastCodePoint; codePoint++) {
      const letter = String.fromCodePoint(codePoint);
      const baseLetter = getBaseLetter(letter);
      if (/^[a-z]$/.test(baseLetter)) groups.set(baseLetter, (groups.get(baseLetter) ?? '') + letter);
    }
  }
  return groups;
}

const variantsByBaseLetter = groupLatinLetters();

function toCharacterPattern(character: string): string {
  if (APOSTROPHES.includes(character)) return `[${APOSTROPHES}]?`;
  if (character === ' ') return '\\s+';
  const variants = variantsByBaseLetter.get(getBaseLetter(character));
  return variants ? `[${variants}]${COMBINING_MARK}*` : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** The longest name is first, because JavaScript takes the first alternative that matches. */
function joinAlternatives(names: string[]): string {
  return names
    .toSorted((first, second) => second.length - first.length)
    .map((name) => name.normalize('NFC').replace(/\s+/g, ' ').replace(/./gu, toCharacterPattern))
    .join('|');
}

/** A PostgreSQL regular expression that matches any of `names` as whole words, with or without accents. */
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
