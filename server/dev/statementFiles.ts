export interface Transaction {
  date: string;
  /** Negative for a debit. */
  amount: string;
  memo: string;
  reference?: string;
}

/** An OFX 1 file in Windows-1252, as Brazilian banks export it. */
export function createOfxContent(
  transactions: Transaction[],
  { currency = 'BRL', account = '56789-0' } = {},
): Buffer {
  const elements = transactions.map(({ date, amount, memo, reference = '' }) =>
    [
      '<STMTTRN>',
      `<TRNTYPE>${amount.startsWith('-') ? 'DEBIT' : 'CREDIT'}`,
      `<DTPOSTED>${date.replaceAll('-', '')}230000[-03:EST]`,
      `<TRNAMT>${amount}`,
      `<FITID>${reference}`,
      `<MEMO>${memo}`,
      '</STMTTRN>',
    ].join('\n'),
  );
  const text = [
    'OFXHEADER:100\nDATA:OFXSGML\nVERSION:102\nENCODING:USASCII\nCHARSET:1252\n',
    `<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>${currency}`,
    `<BANKACCTFROM><ACCTID>${account}</BANKACCTFROM><BANKTRANLIST>`,
    ...elements,
    '</BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>',
  ].join('\n');
  return Buffer.from(text, 'latin1');
}

export function toBankSpelling(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase();
}

interface PixCredit {
  name: string;
  /** Eleven digits. */
  cpf: string;
  date: string;
}

function toDayAndMonth(date: string): string {
  return `${date.slice(8)}/${date.slice(5, 7)}`;
}

/** How each bank that names the sender words a Pix credit. */
export const memoFormatters = {
  'Banco do Brasil': ({ name, cpf, date }) =>
    `${toDayAndMonth(date)} 10:42 ${cpf.padStart(14, '0')} ${toBankSpelling(name).slice(0, 15)}`,
  Bradesco: ({ name, date }) =>
    `TRANSFERENCIA PIX REM: ${toBankSpelling(name).slice(0, 21)} ${toDayAndMonth(date)}`,
  Inter: ({ name }) => `Pix recebido: "Cp :18236120-${name}"`,
  Itaú: ({ name, date }) => `PIX TRANSF ${toBankSpelling(name).slice(0, 9)}${toDayAndMonth(date)}`,
  Nubank: ({ name, cpf }) =>
    `Transferência recebida pelo Pix - ${name} - ***.${cpf.slice(3, 6)}.${cpf.slice(6, 9)}-** - BCO DO BRASIL S.A. (0001)`,
  Santander: ({ name }) => `PIX RECEBIDO ${toBankSpelling(name)}`,
} satisfies Record<string, (credit: PixCredit) => string>;
