import { distance } from 'fastest-levenshtein';
import { toWords } from '../../../values/words.js';

// In a shorter word, two edits give another name: Ana and Bia.
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const PARTICLE = /^(?:d[aeo]s?|del|la|e|y)$/;

/** The words that tell names apart: "Ana da Silva" is "Ana Silva". */
export function toNameWords(fullName: string): string[] {
  return toWords(fullName.replace(/['’]/g, '')).filter((word) => !PARTICLE.test(word));
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** A number or an initial tells two people apart, so it is never a misspelling. */
function isMisspelling(first: string, second: string): boolean {
  const length = Math.max(first.length, second.length);
  if (length === 1 || (/\d/.test(first) && /\d/.test(second))) return false;
  const editCount = distance(first, second);
  if (editCount !== 2) return editCount < 2;
  return length >= MIN_LENGTH_FOR_TWO_EDITS || sortLetters(first) === sortLetters(second);
}

function subtractWords(words: string[], removedWords: string[]): string[] {
  const remainingWords = [...words];
  for (const word of removedWords) {
    const index = remainingWords.indexOf(word);
    if (index >= 0) remainingWords.splice(index, 1);
  }
  return remainingWords;
}

/** Whether two names differ by no more than their word order, and one misspelt word or one added surname. */
export function areNamesSimilar(first: string[], second: string[]): boolean {
  const [firstWord, ...otherFirstWords] = subtractWords(first, second);
  if (otherFirstWords.length > 0) return false;
  const [secondWord, ...otherSecondWords] = subtractWords(second, first);
  if (otherSecondWords.length > 0) return false;
  if (firstWord && secondWord) return isMisspelling(firstWord, secondWord);
  return firstWord === secondWord || first[0] === second[0];
}

/** The sorted words, whole and with each one omitted. Similar names share one of these keys. */
export function getSimilarityKeys(words: string[]): string[] {
  const sortedWords = words.toSorted();
  return [sortedWords, ...sortedWords.map((_, index) => sortedWords.toSpliced(index, 1))].map(
    (keyWords) => `~${keyWords.join(' ')}`,
  );
}
