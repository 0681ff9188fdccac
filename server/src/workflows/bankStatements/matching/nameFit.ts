import { nameParticles } from './bankWords.js';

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

export function findNameFit(memoWords: string[], nameWords: string[]): NameFit | undefined {
  if (isAbbreviation(memoWords, nameWords)) {
    const memoName = memoWords.join(' ');
    const fullName = nameWords.filter((word) => !nameParticles.has(word)).join(' ');
    if (nameWords.length > 1 && memoName === fullName) return 'full';
    const hasFirstName = memoWords[0]?.length !== 1;
    return hasFirstName && memoName.length >= MIN_SHORTENED_LENGTH ? 'shortened' : 'similar';
  }
  // The bank can know more surnames than the school, or put them first. It can also be someone else.
  return nameWords.every((word) => memoWords.includes(word) || nameParticles.has(word))
    ? 'similar'
    : undefined;
}
