import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { sumAmounts } from '../../../values/money.js';
import { createListSchema, parseDocument, readDecimalAmount, readLocalDate } from './markup.js';
import { assertCurrency, joinMemo, type ParsedLine, type ParsedStatement } from './parsedStatement.js';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  ignoreAttributes: (name) => name !== 'Ccy',
  attributeNamePrefix: '',
  textNodeName: 'value',
});

const amountSchema = z.object({ value: z.string().regex(/^[\d.]+$/), Ccy: z.string() });
const daySchema = z.object({ Dt: z.string(), DtTm: z.string() }).partial();
// From version 8 on, a party's name is inside Pty, and a status inside Cd.
const partySchema = z.object({ Nm: z.string(), Pty: z.object({ Nm: z.string().optional() }) }).partial();
const statusSchema = z.union([z.string(), z.object({ Cd: z.string() }).transform(({ Cd }) => Cd)]);

// An empty element parses as a string, which `catch` reads as having no details.
const transactionSchema = z
  .object({
    Amt: amountSchema,
    AmtDtls: z.object({ TxAmt: z.object({ Amt: amountSchema }).optional() }),
    RltdPties: z.object({ Dbtr: partySchema.catch({}), Cdtr: partySchema.catch({}) }).partial(),
    RmtInf: z.object({ Ustrd: createListSchema(z.string()) }).catch({ Ustrd: [] }),
  })
  .partial()
  .catch({});
type Transaction = z.infer<typeof transactionSchema>;

const entrySchema = z.object({
  Amt: amountSchema,
  CdtDbtInd: z.enum(['CRDT', 'DBIT']),
  Sts: statusSchema.default('BOOK'),
  BookgDt: daySchema.optional(),
  ValDt: daySchema.optional(),
  AcctSvcrRef: z.string().optional(),
  NtryDtls: createListSchema(z.object({ TxDtls: createListSchema(transactionSchema) })),
  AddtlNtryInf: z.string().optional(),
});
type Entry = z.infer<typeof entrySchema>;

const accountSchema = z.object({
  Id: z.object({ IBAN: z.string(), Othr: z.object({ Id: z.string() }) }).partial(),
  Ccy: z.string().optional(),
});

const camtSchema = z.object({
  Document: z.object({
    BkToCstmrStmt: z.object({
      Stmt: createListSchema(z.object({ Acct: accountSchema, Ntry: createListSchema(entrySchema) })),
    }),
  }),
});

function createMemo(entry: Entry, { RltdPties, RmtInf }: Transaction = {}): string {
  const party = entry.CdtDbtInd === 'CRDT' ? RltdPties?.Dbtr : RltdPties?.Cdtr;
  return joinMemo([party?.Nm ?? party?.Pty?.Nm, ...(RmtInf?.Ustrd ?? []), entry.AddtlNtryInf]);
}

/** A batch entry gives one item per transaction, provided that their amounts add up to it. */
function splitEntry(
  entry: Entry,
  currency: string,
  rowNumber: number,
): Pick<ParsedLine, 'amount' | 'memo'>[] {
  assertCurrency(entry.Amt.Ccy, currency);
  const amount = readDecimalAmount(entry.Amt.value, currency, rowNumber);
  const transactions = entry.NtryDtls.flatMap(({ TxDtls }) => TxDtls);
  if (transactions.length <= 1) return [{ amount, memo: createMemo(entry, transactions[0]) }];
  const parts = transactions.map((transaction) => {
    const partAmount = transaction.Amt ?? transaction.AmtDtls?.TxAmt?.Amt;
    return {
      amount: readDecimalAmount(partAmount?.value ?? '0', currency, rowNumber),
      memo: createMemo(entry, transaction),
    };
  });
  return sumAmounts(parts.map((part) => part.amount)).eq(amount)
    ? parts
    : [{ amount, memo: createMemo(entry) }];
}

/** Reads the booked entries of an ISO 20022 CAMT.053 file. */
export function readCamtStatement(text: string, currency: string): ParsedStatement {
  const { Document } = parseDocument(camtSchema, () => parser.parse(text, true));
  const lines = Document.BkToCstmrStmt.Stmt.flatMap(({ Acct, Ntry }) => {
    assertCurrency(Acct.Ccy, currency);
    return Ntry.flatMap((entry, index) => {
      if (entry.Sts !== 'BOOK') return [];
      const day = entry.BookgDt ?? entry.ValDt;
      return splitEntry(entry, currency, index + 1).map(({ amount, memo }) => ({
        date: readLocalDate(day?.Dt ?? day?.DtTm ?? '', index + 1),
        amount: entry.CdtDbtInd === 'DBIT' ? `-${amount}` : amount,
        memo,
        account: Acct.Id.IBAN ?? Acct.Id.Othr?.Id ?? null,
        reference: entry.AcctSvcrRef || null,
      }));
    });
  });
  return { lines };
}
