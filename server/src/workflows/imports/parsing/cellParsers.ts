import type { PersonKind, PersonStatus } from '../../../database/schema.generated.js';
import type { Cell, CellResult } from '../../../fileFormats/sheets/cells.js';
import { emailSchema } from '../../../http/schemas.js';
import { toE164 } from '../../../values/phone.js';
import { toWords } from '../../../values/words.js';
import type { ProblemCode } from '../rowSchemas.js';
import { wordsByOwner } from './headerVocabulary.js';

export const MAX_NAME_LENGTH = 200;
const MAX_CODE_LENGTH = 40;
const SCIENTIFIC_NOTATION = /^\+?\d(?:[.,]\d+)?E[+-]?\d+$/i;

// Yes and no answer a column named "Active".
const statusPatterns: [PersonStatus, RegExp][] = [
  [
    'active',
    /^(?:active|enrolled|current|attending|(?:ac?tiv|(?:re)?matriculad|inscrit)[oa]|cursando|regular|vigente|alta|yes|y|sim|si|s|true|1)$/,
  ],
  [
    'paused',
    /^(?:paused|on hold|on leave|suspended|frozen|(?:trancad|pausad|suspens|afastad|suspendid|congelad)[oa]|e[mn] pausa|baja temporal)$/,
  ],
  [
    'left',
    /^(?:left|inactive|withdrawn|dropped(?: out)?|cancell?ed|graduated|transferred|former|alumni|desistente|desistiu|saiu|(?:inac?tiv|cancelad|evadid|transferid|formad|concluid|desligad|egress|retirad|egresad|graduad|ex alum?n)[oa]|desertora?|(?:de )?baja(?: definitiva)?|no|nao|n|false|0)$/,
  ],
];

const kindPatterns: [PersonKind, RegExp][] = [
  ['student', new RegExp(`^(?:${wordsByOwner.student.source})$`)],
  ['teacher', new RegExp(`^(?:${wordsByOwner.teacher.source}|profa?|faculty)$`)],
];

export type CellParser<TValue = string> = (cell: Cell) => CellResult<ProblemCode, TValue>;

export function createTextParser(maxLength: number): CellParser {
  return (cell) => (String(cell).length > maxLength ? { problem: 'too_long' } : { value: String(cell) });
}

/** A phone or document id, which a spreadsheet may have treated as a number. */
export const parseDigits: CellParser = (cell) => {
  const text = String(cell).replace(/^(\d{5,})[.,]0{1,2}$/, '$1');
  const hasLostDigits = typeof cell === 'number' && cell >= 1e15;
  if (hasLostDigits || SCIENTIFIC_NOTATION.test(text)) return { problem: 'scientific_notation' };
  return createTextParser(MAX_CODE_LENGTH)(text);
};

export function createPhoneParser(countryCode: string): CellParser {
  return (cell) => {
    const digits = parseDigits(cell);
    if ('problem' in digits) return digits;
    const value = toE164(digits.value, countryCode);
    return value ? { value } : { problem: 'invalid_phone' };
  };
}

export const parseEmail: CellParser = (cell) => {
  const value = emailSchema.safeParse(cell).data;
  return value ? { value } : { problem: 'invalid_email' };
};

function createEnumParser<TValue>(patterns: [TValue, RegExp][], problem: ProblemCode): CellParser<TValue> {
  return (cell) => {
    // The replacement drops the gender suffix of "Ativo(a)".
    const text = toWords(String(cell)).join(' ').replace(/ a$/, '');
    const match = patterns.find(([, pattern]) => pattern.test(text));
    return match ? { value: match[0] } : { problem };
  };
}

export const parseStatus = createEnumParser(statusPatterns, 'invalid_status');
export const parseKind = createEnumParser(kindPatterns, 'invalid_kind');
