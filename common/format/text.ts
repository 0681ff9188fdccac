export const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';
// A part of this length fits the narrowest text column of a ListRow.
const MAX_UNBROKEN_PART_LENGTH = 13;

/** Joins the parts that are present with a middle dot. Lines then break neither in a short part nor before a dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  const presentParts = parts.flatMap((part) => part || []);
  if (presentParts.length < 2) return presentParts.join('');
  return presentParts
    .map((part) => (part.length > MAX_UNBROKEN_PART_LENGTH ? part : part.replace(/ /g, NO_BREAK_SPACE)))
    .join(`${NO_BREAK_SPACE}· `);
}

/** For display only: an address longer than its line wraps before the @ instead of at an arbitrary letter. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? fullName;
}

/** The text without accents, in lower case. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the first of the texts that differ only in accents or letter case. */
export function deduplicateSpellings(texts: string[]): string[] {
  const searchTexts = texts.map(toSearchText);
  return texts.filter((text, index) => searchTexts.indexOf(toSearchText(text)) === index);
}
