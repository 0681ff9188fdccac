import { closest, distance } from 'fastest-levenshtein';
import { toWords } from '../../../values/words.js';
import { rowTags, SECTION_TAG, valueTags } from './mergeTags.js';

const MAX_MISSPELLING_DISTANCE = 2;
const candidates = [...valueTags, `#${SECTION_TAG}`, ...rowTags];

/** Tags are in English, but a school may write its own in any of the app's languages. */
const synonyms: [pattern: RegExp, tagWords: string][] = [
  [/^(?:school|escola|escuela)$/, 'unit'],
  [/^(?:alun[oa]|alumn[oa])$/, 'student'],
  [/^(?:responsavel|contratante|tutor)$/, 'payer'],
  [/^(?:turma|grupo|curso)$/, 'class'],
  [/^(?:nome|nombre)$/, 'name'],
  [/^(?:cpf|rg|dni|documento)$/, 'doc id'],
  [/^(?:cnpj|nif)$/, 'tax id'],
  [/^(?:telefon[eo]|celular)$/, 'phone'],
  [/^(?:endereco|direccion)$/, 'address'],
  [/^(?:nascimento|nacimiento)$/, 'birth'],
];

function splitWords(tag: string): string[] {
  const text = tag.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
  return toWords(text).flatMap(
    (word) => synonyms.find(([pattern]) => pattern.test(word))?.[1].split(' ') ?? word,
  );
}

const candidateWords = candidates.map(splitWords);
const spellings = candidateWords.map((tagWords) => tagWords.join(''));

function findMisspelledTag(words: string[]): string | undefined {
  const spelling = closest(words.join(''), spellings);
  return distance(words.join(''), spelling) <= MAX_MISSPELLING_DISTANCE
    ? candidates[spellings.indexOf(spelling)]
    : undefined;
}

/** The tag that shares the most words. An earlier word breaks a tie: email_address is an email. */
function findRelatedTag(words: string[]): string | undefined {
  const scores = candidateWords.map((tagWords) => {
    const isShared = (word: string): boolean => tagWords.some((tagWord) => word.startsWith(tagWord));
    return words.reduce((score, word, index) => (isShared(word) ? score + 1 + 0.1 / (index + 1) : score), 0);
  });
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? candidates[scores.indexOf(bestScore)] : undefined;
}

/** The valid tag that an unknown one most resembles, if any. A misplaced row tag needs its section. */
export function findNearestTag(name: string): string | null {
  if ([SECTION_TAG, ...rowTags].includes(name)) return `#${SECTION_TAG}`;
  const words = splitWords(name.slice(0, 100));
  return findMisspelledTag(words) ?? findRelatedTag(words) ?? null;
}
