/** The words of `text`, without accents, letter case or punctuation. */
export function toWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');
  return plainText.toLowerCase().match(/[\p{L}\p{M}\d]+/gu) ?? [];
}

/** Equal for two spellings of one name, header or document id. */
export function toComparisonKey(text: string): string {
  return toWords(text).join('');
}
