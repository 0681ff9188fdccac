import { Footer, PageNumber, Paragraph, TextRun } from 'docx';
import { expect, test } from 'vitest';
import { renderWordView } from '../../src/modules/documents/views/wordView.js';
import { createDocxFile } from '../factories/documents.js';

const levels = [
  { level: 0, format: 'decimal', text: 'Clause %1.' },
  { level: 1, format: 'decimal', text: '%1.%2' },
  { level: 2, format: 'lowerLetter', text: '%3)' },
  { level: 3, format: 'upperRoman', text: '%4', start: 14 },
];

function createClause(text: string, level = 0, instance = 0) {
  return new Paragraph({ text, numbering: { reference: 'clauses', level, instance } });
}

async function renderView(children, sectionOptions = {}) {
  const numbering = { config: [{ reference: 'clauses', levels }] };
  const file = await createDocxFile(children, sectionOptions, { numbering });
  return String(await renderWordView(file.content));
}

test('clause numbers continue after an unnumbered paragraph', async () => {
  expect(await renderView([createClause('Price'), 'Note', createClause('Term')])).toContain(
    '<p>Clause 1. Price</p><p>Note</p><p>Clause 2. Term</p>',
  );
});

test('a sublevel restarts under each clause', async () => {
  const clauses = [createClause('A'), createClause('B', 1), createClause('C'), createClause('D', 1)];
  expect(await renderView(clauses)).toContain('<p>1.1 B</p><p>Clause 2. C</p><p>2.1 D</p>');
});

test('a restarted list numbers from its start again', async () => {
  expect(await renderView([createClause('A'), createClause('B', 0, 1)])).toContain('<p>Clause 1. B</p>');
});

test('a level keeps its letters or Roman numerals', async () => {
  expect(await renderView([createClause('A', 2), createClause('B', 3)])).toContain('<p>a) A</p><p>XIV B</p>');
});

test('a bullet stays a list item', async () => {
  expect(await renderView([new Paragraph({ text: 'A', bullet: { level: 0 } })])).toContain(
    '<ul><li>A</li></ul>',
  );
});

test("a footer's page number is left out", async () => {
  const pageNumber = new Paragraph({ children: [new TextRun({ children: ['Page ', PageNumber.CURRENT] })] });
  const footers = { default: new Footer({ children: [pageNumber] }) };
  expect(await renderView(['Terms'], { footers })).toContain('<footer></footer>');
});
