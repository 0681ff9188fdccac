import { toWords } from '../../../values/words.js';
import { bankWords, companySuffixes, nameParticles, surnamePrefixes } from './bankWords.js';

const SEGMENT_SEPARATOR = /\s-\s|[\d:;"*•|/()#]+/;
const MASKED_CPF = /[•*x]{3}\.?(\d{3})\.?(\d{3})-?[•*x]{2}/i;
const CPF_OR_CNPJ = /^(?:\d{11}|\d{14})$/;
const MIN_TAX_ID_LENGTH = 8;

export interface MemoName {
  /** Without the particles between them. */
  words: string[];
  /** With its particles. */
  text: string;
}

export interface ParsedMemo {
  /** The runs of words that can be a name. */
  names: MemoName[];
  taxIdKeys: string[];
  /** True when a number has the length of a CPF or CNPJ. */
  hasWholeTaxId: boolean;
  /** The six middle digits of a CPF whose others are hidden. */
  maskedCpf: string | undefined;
}

export function toNameWords(text: string): string[] {
  return toWords(text.replace(/['’]/g, '')).filter((word) => !companySuffixes.has(word));
}

/** Banks pad a tax id with zeros. Returns undefined for text that is too short to identify anyone. */
export function toTaxIdKey(text: string): string | undefined {
  const key = text
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .replace(/^0+/, '');
  return key.length >= MIN_TAX_ID_LENGTH && /\d/.test(key) ? key : undefined;
}

/** Drops the bank's words before the name, and everything from the first one after it. */
function extractName(segment: string): MemoName | undefined {
  const words = toNameWords(segment);
  const startIndex = words.findIndex((word) => !bankWords.has(word) && !nameParticles.has(word));
  if (startIndex < 0) return undefined;
  const endsWithTruncatedSurname = startIndex === words.length - 2 && surnamePrefixes.has(words.at(-1) ?? '');
  const endIndex = endsWithTruncatedSurname
    ? -1
    : words.findIndex((word, index) => index > startIndex && bankWords.has(word));
  const name = words.slice(startIndex, endIndex < 0 ? undefined : endIndex);
  // A particle in the last position stays, because it can be the start of a surname that was cut short.
  const nameWords = name.filter(
    (word, index) => !nameParticles.has(word) || (endIndex < 0 && index === name.length - 1),
  );
  return { words: nameWords, text: name.join(' ') };
}

export function parseMemo(memo: string): ParsedMemo {
  const tokens = [...memo.split(/[\s:"]+/), ...(memo.match(/\d[\d./-]*\d/g) ?? [])];
  return {
    names: memo.split(SEGMENT_SEPARATOR).flatMap((segment) => extractName(segment) ?? []),
    taxIdKeys: tokens.flatMap((token) => toTaxIdKey(token) ?? []),
    hasWholeTaxId: tokens.some((token) => CPF_OR_CNPJ.test(token.replace(/[./-]/g, ''))),
    maskedCpf: MASKED_CPF.exec(memo)?.slice(1).join(''),
  };
}

/** The name to remember for a confirmed payer. Later runs of words name a bank or a purpose. */
export function findSenderName({ names }: ParsedMemo): string | undefined {
  return names[0]?.words.join(' ');
}
