import { nameParticles } from './bankWords.js';
import type { MemoName } from './memo.js';

/** `shortened` is cut short or abbreviated. `similar` is too loose to preselect. */
export type NameFit = 'full' | 'shortened' | 'similar';

// The tightest known format keeps nine characters, of which the last can be a space.
const MIN_SHORTENED_LENGTH = 8;

/** Whether `words` occur in `fullWords` in order. Any can be an initial, and the last can be cut short. */
function isAbbreviation(words: string[], fullWords: string[]): boolean {
  let matchedCount = 0;
  for (const fullWord of fullWords) {
    const word = words[matchedCount];
    if (word === undefined) break;
    const allowsPrefix = word.length === 1 || matchedCount === words.length - 1;
    if (allowsPrefix ? fullWord.startsWith(word) : fullWord === word) matchedCount++;
    else if (matchedCount === 0) return false;
  }
  return matchedCount === words.length;
}

function classifyAbbreviation({ words, text }: MemoName, nameWords: string[]): NameFit {
  const fullWords = nameWords.filter((word) => !nameParticles.has(word));
  const isFull = words.length === fullWords.length && words.every((word, index) => word === fullWords[index]);
  if (nameWords.length > 1 && isFull) return 'full';
  if (words[0]?.length === 1 || text.length < MIN_SHORTENED_LENGTH) return 'similar';
  // A bank truncates a name or omits its middle words. A memo that needs both is more likely someone else's.
  const isShortened =
    words.every((word, index) => fullWords[index]?.startsWith(word)) ||
    nameWords.join(' ').startsWith(text) ||
    fullWords.includes(words.at(-1) ?? '');
  return isShortened ? 'shortened' : 'similar';
}

export function findNameFit(memoName: MemoName, nameWords: string[]): NameFit | undefined {
  if (isAbbreviation(memoName.words, nameWords)) return classifyAbbreviation(memoName, nameWords);
  // The bank can know more surnames than the school, or put them first. It can also be someone else.
  return nameWords.every((word) => memoName.words.includes(word) || nameParticles.has(word))
    ? 'similar'
    : undefined;
}
