import { getDocumentProxy } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { paginateBands } from '../../src/pdf/bands.js';
import { renderPdf } from '../../src/pdf/renderPdf.js';
import { splitIntoRuns } from '../../src/pdf/textRuns.js';
import { readPdfPages, readPdfText } from '../support/readPdf.js';

const school = { name: 'Pinheiros', legalName: 'Escola Ltda', taxId: null, address: null, phone: null };

function renderBlocks(blocks, overrides = {}) {
  return renderPdf({ school, language: 'en', title: 'Roster', blocks, ...overrides });
}

function createTable(names: string[]) {
  return { type: 'table', columns: [{ header: 'Full name' }], rows: names.map((name) => [name]) };
}

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Student-${index}`);
}

describe('renderPdf', () => {
  test.each([
    'Łucja Şahin',
    'Олена Коваль',
    'Nguyễn Thị An',
    '王芳',
    '김민준',
    'محمد علي',
    'דוד כהן',
    'สมชาย',
  ])('prints %s', async (name) => {
    expect(await readPdfText(await renderBlocks([createTable([name])]))).toContain(name);
  });

  test('keeps the text of a letter that an earlier document printed only with an accent', async () => {
    await renderBlocks([createTable(['Ź'])]);
    expect(await readPdfText(await renderBlocks([createTable(['Zoe'])]))).toContain('Zoe');
  });

  test('repeats the school and the table header on every page', async () => {
    const pages = await readPdfPages(await renderBlocks([createTable(createNames(80))]));
    expect(pages).toEqual(Array(3).fill(expect.stringMatching(/^Pinheiros Escola Ltda .*Full name/)));
  });

  test('numbers the pages in the language of the document', async () => {
    const content = await renderBlocks([createTable(createNames(40))], { language: 'pt-BR' });
    expect((await readPdfText(content)).match(/Página \d de \d/g)).toEqual([
      'Página 1 de 2',
      'Página 2 de 2',
    ]);
  });

  test('prints every row once across page breaks', async () => {
    const names = createNames(80);
    const text = await readPdfText(await renderBlocks([createTable(names)]));
    expect(text.match(/Student-\d+/g)).toEqual(names);
  });

  test('continues a long paragraph on the next page', async () => {
    const words = createNames(800);
    const text = await readPdfText(await renderBlocks([{ type: 'paragraph', text: words.join(' ') }]));
    expect(text.match(/Student-\d+/g)).toEqual(words);
  });

  test.each([
    [false, [595.28, 841.89]],
    [true, [841.89, 595.28]],
  ])('with isCertificate %s, the A4 page measures %j', async (isCertificate, expectedSize) => {
    const document = await getDocumentProxy(new Uint8Array(await renderBlocks([], { isCertificate })));
    expect((await document.getPage(1)).view.slice(2)).toEqual(expectedSize);
  });
});

test('splitIntoRuns orders an Arabic phrase from right to left and keeps its digits in order', () => {
  const runs = splitIntoRuns('Ana محمد 12 علي.', 'regular');
  expect(runs.map((run) => run.text)).toEqual(['Ana ', 'علي', ' 12 ', 'محمد', '.']);
});

test('paginateBands moves a heading to the page of the band that follows it', () => {
  const [paragraph, heading, row] = [{ height: 80 }, { height: 15, keepWithNext: true }, { height: 10 }];
  expect([...paginateBands([paragraph, heading, row], 100)]).toEqual([[paragraph], [heading, row]]);
});
