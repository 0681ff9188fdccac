import type { Cell } from '../../../fileFormats/sheets/cells.js';
import { toWords } from '../../../values/words.js';
import { FILLER_WORD } from './headerVocabulary.js';

const TOTAL_OR_NOTE =
  /^(?:(?:grand |sub ?)?tota(?:l|ls|is|les)|sum|soma|suma)(?: geral| general)?$|^[*=]|[#:]|^\P{L}*$/iu;
const BRACKETED_OR_EXAMPLE = /^[([<{].*[)\]>}]$|^(?:e\.g|p\. ?ej|ex|ej)\./i;
const DATE_MASK = /\b(?:dd?|mm?|yyyy|aaaa)[-/.](?:dd?|m{1,3})[-/.](?:dd?|yy|yyyy|aa|aaaa)\b/i;
const HINT_WORD =
  /^(?:required|mandatory|optional|obrigatorio|obligatorio|requerido|opcional|texto?|string|varchar|alphanumeric|alfanumerico|letters|letras|char(?:acter)?s|caracteres|formato?|(?:sur|first|last|full)?names?|(?:sobre)?nomes?|nombres?|apellidos?)$/;
const HINT_QUALIFIER =
  /^(?:\d+|max|maximo|min|up|to|ate|hasta|only|apenas|solo|free|livre|libre|field|campo|full|first|last|given|family|complet[oa]s?|paterno|materno|and|e|y|student|alun[oa]|alumn[oa]|estudi?ante|enter|digite|informe|ingrese|escriba)$/;

/** Adds `lastName` unless `name` has it already. */
export function appendLastName(name: string, lastName: string): string {
  if (lastName === '') return name;
  const laterWords = ` ${toWords(name).slice(1).join(' ')} `;
  const isWholeName =
    laterWords.includes(` ${toWords(lastName).join(' ')} `) || name.startsWith(`${lastName},`);
  return isWholeName ? name : `${name} ${lastName}`.trim();
}

/** Such as "Nome completo" or "Text, max 50 characters". */
function isFormatHint(name: string): boolean {
  const words = toWords(name).filter((word) => !FILLER_WORD.test(word) && !HINT_QUALIFIER.test(word));
  return words.length > 0 && words.every((word) => HINT_WORD.test(word));
}

/** False for a totals line, a footnote, and a template's row of format hints. */
export function describesPerson(name: string, cells: Cell[]): boolean {
  if (TOTAL_OR_NOTE.test(name) || BRACKETED_OR_EXAMPLE.test(name) || isFormatHint(name)) return false;
  return !cells.some((cell) => DATE_MASK.test(String(cell)));
}
