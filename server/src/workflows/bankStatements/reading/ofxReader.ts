import { parseSync } from 'ofx-js';
import { z } from 'zod';
import { isBalanceLabel } from './balanceRows.js';
import {
  createListSchema,
  findLocalDate,
  parseDocument,
  readDecimalAmount,
  readLocalDate,
} from './markup.js';
import { assertCurrency, joinMemo, type ParsedLine, type ParsedStatement } from './parsedStatement.js';

const CDATA_SECTION = /<!\[CDATA\[(.*?)\]\]>/gs;
const EMPTY_SGML_ELEMENT = /<(FITID|CHECKNUM|REFNUM|NAME|MEMO|BRANCHID)>\s*(?=<(?!\/\1>))/g;

const textSchema = z.string().trim().default('');

const accountStatementSchema = z.object({
  CURDEF: textSchema,
  BANKACCTFROM: z.object({ ACCTID: textSchema }).optional(),
  BANKTRANLIST: z
    .object({
      DTSTART: textSchema,
      DTEND: textSchema,
      STMTTRN: createListSchema(
        z.object({
          TRNTYPE: textSchema,
          DTPOSTED: textSchema,
          TRNAMT: textSchema,
          FITID: textSchema,
          NAME: textSchema,
          MEMO: textSchema,
        }),
      ),
    })
    .prefault({ STMTTRN: [] }),
});

const ofxSchema = z.object({
  BANKMSGSRSV1: z.object({ STMTTRNRS: createListSchema(z.object({ STMTRS: accountStatementSchema })) }),
});

/** ofx-js reads neither a CDATA section nor an SGML element without a value. */
function normalizeMarkup(text: string): string {
  return text
    .replace(CDATA_SECTION, (_, value: string) => value.replaceAll('&', '&amp;').replaceAll('<', '&lt;'))
    .replace(EMPTY_SGML_ELEMENT, '');
}

function readAccountLines(statement: z.infer<typeof accountStatementSchema>, currency: string): ParsedLine[] {
  assertCurrency(statement.CURDEF, currency);
  return statement.BANKTRANLIST.STMTTRN.flatMap((transaction, index) => {
    const memo = joinMemo([transaction.NAME, transaction.MEMO]);
    if (isBalanceLabel(memo)) return [];
    const amount = readDecimalAmount(transaction.TRNAMT, currency, index + 1);
    const isUnsignedDebit = transaction.TRNTYPE === 'DEBIT' && !amount.startsWith('-');
    return {
      date: readLocalDate(transaction.DTPOSTED, index + 1),
      amount: isUnsignedDebit ? `-${amount}` : amount,
      memo,
      account: statement.BANKACCTFROM?.ACCTID || null,
      reference: transaction.FITID || null,
    };
  });
}

/** Reads OFX 1 (SGML) and OFX 2 (XML). */
export function readOfxStatement(text: string, currency: string): ParsedStatement {
  const document = parseDocument(ofxSchema, () => parseSync(normalizeMarkup(text)).OFX);
  const statements = document.BANKMSGSRSV1.STMTTRNRS.map(({ STMTRS }) => STMTRS);
  return {
    lines: statements.flatMap((statement) => readAccountLines(statement, currency)),
    periodDates: statements
      .flatMap(({ BANKTRANLIST }) => [BANKTRANLIST.DTSTART, BANKTRANLIST.DTEND])
      .flatMap((timestamp) => findLocalDate(timestamp) ?? []),
  };
}
