import { describe, expect, test } from 'vitest';
import { readStatement } from '../../src/workflows/bankStatements/reading/readStatement.js';
import { createOfxFile } from '../factories/bankStatements.js';
import { createCsvFile, createXlsxFile } from '../factories/imports.js';

const brazilianUnit = { currency: 'BRL', countryCode: 'BR' };

async function readLines(file, unit = brazilianUnit) {
  const { lines } = await readStatement(file, unit);
  return lines.map(({ date, amount, memo }) => [date, amount, memo]);
}

function createTextFile(text: string) {
  return { name: 'statement', content: Buffer.from(text) };
}

describe('OFX', () => {
  test('decodes the declared code page, and keeps the local day of a late transfer', async () => {
    const file = createOfxFile([{ memo: 'DEPÓSITO' }]);
    expect(await readLines(file)).toEqual([['2027-03-05', '100.00', 'DEPÓSITO']]);
  });

  test.each(['1234,50', '+000001234.50', '1.234,50', '   1234.500'])(
    'reads the amount "%s"',
    async (amount) => {
      expect((await readLines(createOfxFile([{ amount }])))[0][1]).toBe('1234.50');
    },
  );

  test('leaves out balances, also one without an amount', async () => {
    const file = createOfxFile([
      { memo: 'Saldo Anterior' },
      { memo: 'SALDO DIA', amount: '.' },
      { memo: 'SALDANHA' },
    ]);
    expect(await readLines(file)).toEqual([['2027-03-05', '100.00', 'SALDANHA']]);
  });

  test('reads version 2 with a CDATA section', async () => {
    const file = createTextFile(`<?xml version="1.0" encoding="UTF-8"?><?OFX OFXHEADER="200"?>
      <OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>BRL</CURDEF><BANKTRANLIST><STMTTRN>
      <DTPOSTED>20270305</DTPOSTED><TRNAMT>-9.90</TRNAMT><NAME><![CDATA[Pão & <Cia>]]></NAME>
      </STMTTRN></BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`);
    expect(await readLines(file)).toEqual([['2027-03-05', '-9.90', 'Pão & <Cia>']]);
  });

  test('refuses a file that was cut short', async () => {
    const { name, content } = createOfxFile([{}, {}]);
    await expect(readLines({ name, content: content.subarray(0, -80) })).rejects.toMatchObject({
      code: 'statement_damaged',
    });
  });

  test('refuses bytes that are not in the declared charset', async () => {
    const text = createOfxFile([{ memo: 'JOÃO' }])
      .content.toString('latin1')
      .replace('USASCII', 'UTF-8');
    await expect(readLines({ name: 'a.ofx', content: Buffer.from(text, 'latin1') })).rejects.toMatchObject({
      code: 'statement_charset_mismatch',
    });
  });
});

describe('CAMT.053', () => {
  function createCamtFile(status: string, ...transactions: [name: string, amount: string][]) {
    const details = transactions.map(
      ([name, amount]) => `<TxDtls><Amt Ccy="BRL">${amount}</Amt>
        <RltdPties><Dbtr><Pty><Nm>${name}</Nm></Pty></Dbtr></RltdPties></TxDtls>`,
    );
    return createTextFile(`<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"><BkToCstmrStmt><Stmt>
      <Acct><Id><IBAN>BR01</IBAN></Id></Acct><Ntry><Amt Ccy="BRL">300.00</Amt><CdtDbtInd>CRDT</CdtDbtInd>
      <Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>2027-03-05</Dt></BookgDt><NtryDtls>${details.join('')}</NtryDtls>
      </Ntry></Stmt></BkToCstmrStmt></Document>`);
  }

  test('gives a line for each transfer of a batch', async () => {
    expect(await readLines(createCamtFile('BOOK', ['Jo&#227;o', '100'], ['Rui', '200']))).toEqual([
      ['2027-03-05', '100.00', 'João'],
      ['2027-03-05', '200.00', 'Rui'],
    ]);
  });

  test('leaves out a pending entry', async () => {
    expect(await readLines(createCamtFile('PDNG', ['Rui', '300']))).toEqual([]);
  });

  test('refuses a file that was cut short', async () => {
    const { name, content } = createCamtFile('BOOK', ['Rui', '300']);
    await expect(readLines({ name, content: content.subarray(0, -34) })).rejects.toMatchObject({
      code: 'statement_damaged',
    });
  });
});

describe('sheets', () => {
  const expectedLines = [
    ['2027-03-05', '1330.50', 'Ana Lima'],
    ['2027-03-25', '-20.00', 'Total Gym'],
  ];

  test.each([
    [
      'one signed column',
      'Date,Description,Amount',
      '2027-03-05,Ana Lima,1330.50',
      '2027-03-25,Total Gym,-20',
    ],
    [
      'decimal commas',
      'Data;Histórico;Valor (R$);Saldo',
      '05/03/27;Ana Lima;1.330,50;9,00',
      '25/03/27;Total Gym;-20,00;8,00',
    ],
    [
      'two columns',
      'Date,Memo,Withdrawal,Deposit',
      '03/05/2027,Ana Lima,,"1,330.50"',
      '03/25/2027,Total Gym,20.00,',
    ],
    [
      'a column of directions',
      'Data;Descrição;Valor;D/C',
      '5 mar 2027;Ana Lima;1330,50;C',
      '25 mar 2027;Total Gym;20,00;D',
    ],
    [
      'a direction after the amount',
      'Fecha;Concepto;Importe',
      '05.03.2027;Ana Lima;1330,50 C',
      '25.03.2027;Total Gym;20,00 D',
    ],
    [
      'a column of signs',
      'Data;Histórico;Sinal;Valor',
      '05/03/2027;Ana Lima;+;1330,50',
      '25/03/2027;Total Gym;-;20,00',
    ],
    [
      'a mark on debits only',
      'Date,Memo,Mark,Amount',
      '2027-03-05,Ana Lima,,1330.50',
      '2027-03-25,Total Gym,DR,20',
    ],
    [
      'signed amounts of other types',
      'Date,Memo,Type,Amount',
      '2027-03-05,Ana Lima,ACH,1330.50',
      '2027-03-25,Total Gym,DEBIT,-20',
    ],
    [
      'a balance among the directions',
      'Data;Histórico;Tipo;Valor',
      '01/03/2027;;Saldo;900,00',
      '05/03/2027;Ana Lima;Crédito;1330,50',
      '25/03/2027;Total Gym;Débito;20,00',
    ],
    [
      'a dated total',
      'Data;Histórico;Valor',
      '05/03/2027;Ana Lima;1330,50',
      '25/03/2027;Total Gym;-20,00',
      '31/03/2027;Total do mês;1310,50',
    ],
    [
      'a failed transfer',
      'Date,Memo,Amount,Status',
      '2027-03-05,Ana Lima,1330.50,Completed',
      '2027-03-06,Rui Lima,100,Failed',
      '2027-03-25,Total Gym,-20,Completed',
    ],
    ['no header', '05/03/2027;Ana Lima;1330,50', '25/03/2027;Total Gym;-20,00'],
    [
      'unknown headers',
      'Buchungstag;Text;Betrag',
      '05.03.2027;Ana Lima;1330,50',
      '25.03.2027;Total Gym;-20,00',
    ],
    [
      'titles, balances and a total',
      'Extrato',
      'Conta;56789-0',
      'Data;Histórico;Valor',
      '01/03/2027;SALDO ANTERIOR;900,00',
      '05/03/2027;Ana Lima;1330,50',
      '25/03/2027;Total Gym;-20,00',
      'Total;;1310,50',
    ],
  ])('reads a CSV with %s', async (_, ...rows) => {
    expect(await readLines(createCsvFile(...rows))).toEqual(expectedLines);
  });

  test('reads an XLSX', async () => {
    const file = await createXlsxFile([
      ['Date', 'Description', 'Amount'],
      ['05/03/2027', 'Ana Lima', 1330.5],
      ['25/03/2027', 'Total Gym', -20],
    ]);
    expect(await readLines(file)).toEqual(expectedLines);
  });

  test.each([
    ['BR', '2027-03-05'],
    ['GB', '2027-03-05'],
    ['US', '2027-05-03'],
  ])('reads 05/03/2027 in %s as %s', async (countryCode, expectedDate) => {
    const lines = await readLines(createCsvFile('Date,Amount', '05/03/2027,10'), {
      currency: 'BRL',
      countryCode,
    });
    expect(lines[0][0]).toBe(expectedDate);
  });

  test.each([
    ['an amount that is no number', '2027-03-05,Ana,ten'],
    ['a day that does not exist', '2027-02-30,Ana,10'],
    ['an unquoted decimal comma', '2027-03-05,Ana,10,50'],
    ['no date', ',Ana,10'],
    ['no amount', '2027-03-05,An'],
  ])('refuses a row with %s', async (_, row) => {
    const file = createCsvFile('Date,Description,Amount', '2027-03-04,Rui,10', row);
    await expect(readLines(file)).rejects.toMatchObject({
      code: 'statement_row_invalid',
      details: { rowNumber: 3 },
    });
  });

  test.each([
    ['symbol', 'Date,Amount', '2027-03-05,$10.00'],
    ['column', 'Date,Amount,Currency', '2027-03-05,10.00,EUR'],
    ['title', 'Currency: USD', 'Date,Amount', '2027-03-05,10.00'],
    ['header', 'Date,Amount (USD)', '2027-03-05,10.00'],
  ])('refuses another currency in a %s', async (_, ...rows) => {
    await expect(readLines(createCsvFile(...rows))).rejects.toMatchObject({
      code: 'statement_currency_mismatch',
    });
  });

  test('refuses an unsigned amount whose type is neither credit nor debit', async () => {
    const file = createCsvFile('Date,Memo,Type,Amount', '2027-03-05,Rent,DEBIT,50', '2027-03-06,Ana,ACH,10');
    await expect(readLines(file)).rejects.toMatchObject({
      code: 'statement_direction_unknown',
      details: { rowNumber: 3 },
    });
  });

  test('refuses a table without dates', async () => {
    const file = createCsvFile('Name,Email', 'Ana,ana@example.com');
    await expect(readLines(file)).rejects.toMatchObject({ code: 'statement_type_unsupported' });
  });
});
