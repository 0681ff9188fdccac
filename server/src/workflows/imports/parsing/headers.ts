import { toWords } from '../../../values/words.js';
import type { ImportField } from '../schemas.js';
import type { Cell, SheetRow } from './cells.js';

const HEADER_SEARCH_ROW_COUNT = 30;

// Words that do not change what a header names: "Nome do aluno" is "nome".
const fillerWords = /^(?:of|the|s|d[aeo]s?|del|la|el|a|o|n|no|nr|num|number|numero)$/;
const studentWords = /^(?:student|pupil|learner|alun[oa]|alumn[oa]|estudante|estudiante)$/;
const guardianWords =
  /^(?:guardian|parent|mother|father|responsavel|resp|mae|pai|tutora?|responsable|apoderad[oa]|acudiente|madre|padre|legal|financeiro)$/;

/** Headers in English, Portuguese and Spanish, without spaces, accents and the words above. */
const patternByField: [ImportField, RegExp][] = [
  ['fullName', /^(?:name|fullname|(?:nome|nombre)(?:completo)?|nombres?yapellidos?)$/],
  [
    'firstName',
    /^(?:(?:first|given|fore)names?|first|primeironome|prenome|nombres|primernombre|nombrepila)$/,
  ],
  ['lastName', /^(?:(?:last|family|sur)names?|last|sobrenome|ultimonome|apellidos?)$/],
  [
    'docId',
    /^(?:doc(?:umento?)?(?:id|identidade?)?|iddocument|nationalid|taxid|passport|cpf(?:cnpj|rg)?|rg|dni|nie|nif|curp|rut|cedula|identidade|identificacion|pas?saporte)$/,
  ],
  [
    'birthDate',
    /^(?:birth(?:date|day)?|datebirth|dob|born|(?:data|dt|fecha)?(?:nascimento|nasc|nacimiento|nac))$/,
  ],
  [
    'phone',
    /^(?:phone|telephone|mobile|cell?|tel|fone|telefon[eo]|celular|movil|whatsapp|contact(?=phone)){1,2}1?$/,
  ],
  ['email', /^(?:e?mail(?:address)?|correo(?:electronico)?|correioeletronico)$/],
  ['address', /^(?:address|endereco|direccion|domicilio)$/],
  ['className', /^(?:class(?:name)?|group|course|(?:nome)?turma|curso|clase|classe|grupo)$/],
  [
    'balance',
    /^(?:(?:open|opening|outstanding)?balance(?:due)?|amount(?:due|owed)|debt|(?:saldo|valor)(?:emaberto|devedor|devido|pendiente|pendente|inicial)|saldo|emaberto|divida|deuda|debito)$/,
  ],
  ['dueDate', /^(?:(?:balance)?due(?:date|on)?|(?:data|fecha)?(?:vencimi?ento|venc)(?:saldo)?)$/],
];

const guardianFieldByField: Partial<Record<ImportField, ImportField>> = {
  fullName: 'guardianName',
  docId: 'guardianDocId',
  phone: 'guardianPhone',
  email: 'guardianEmail',
};

function matchHeader(header: Cell): ImportField | null {
  // The replacements split camelCase and drop a remark such as "(dd/mm/yyyy)".
  const text = String(header)
    .slice(0, 100)
    .replace(/\(.*\)/, '');
  const words = toWords(text.replace(/\b(student|guardian)(?=\p{Lu})/giu, '$1 '));
  const isGuardian = words.some((word) => guardianWords.test(word));
  const subject = words
    .filter((word) => ![fillerWords, studentWords, guardianWords].some((list) => list.test(word)))
    .join('');
  const namesPerson = isGuardian || words.every((word) => studentWords.test(word) || word === 'a');
  const field =
    subject === '' && words.length > 0 && namesPerson
      ? 'fullName'
      : patternByField.find(([, pattern]) => pattern.test(subject))?.[0];
  return (field && isGuardian ? guardianFieldByField[field] : field) ?? null;
}

/** The field of each column. When two headers name one field, the first wins. */
export function matchHeaders(headers: Cell[]): (ImportField | null)[] {
  const fields = headers.map(matchHeader);
  return fields.map((field, index) => (fields.indexOf(field) === index ? field : null));
}

/** Known headers count first, then filled cells. */
function scoreHeader({ cells }: SheetRow): number {
  const fieldCount = matchHeaders(cells).filter(Boolean).length;
  return fieldCount * 1000 + cells.filter((cell) => cell !== '').length;
}

/** The index and score of the row that looks most like a header. Rows above it are titles. */
export function findHeaderRow(rows: SheetRow[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader);
  const score = Math.max(0, ...scores);
  // Without a known header, a data row can be fuller than the header, so the first row of a table wins.
  const index =
    score >= 1000 ? scores.indexOf(score) : scores.findIndex((rowScore) => rowScore >= Math.min(2, score));
  return { index, score };
}
