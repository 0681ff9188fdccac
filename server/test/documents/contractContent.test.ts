import { Footer, FootnoteReferenceRun, Header, Paragraph, Table, TableCell, TableRow, TextRun } from 'docx';
import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import {
  createDocxFile,
  createHtmlFile,
  createTestDocument,
  readDocxText,
  readLinkedFile,
} from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Fills `file` for a student enrolled at 1000 in three installments, and returns the document. */
async function fillTemplate(
  file,
  { unit: unitOverrides = {}, student: studentOverrides = {}, urlField = 'url' } = {},
) {
  const { unit, admin } = await createTestSchool(server, unitOverrides);
  await updateTestSettings(server, unit.id, { autoCollect: true });
  const student = await createTestStudent(admin, studentOverrides);
  const schoolClass = await createTestClass(admin, { tuitionAmount: '1000', installmentCount: 3 });
  await createTestEnrolment(admin, { classId: schoolClass.id, studentId: student.id });
  const document = await createTestDocument(admin, student.id, file);
  return readLinkedFile(server, admin, document.id, urlField);
}

async function fillHtml(html: string, options = {}) {
  const page = String(await fillTemplate(createHtmlFile(html), options));
  return /<body>(.*)<\/body>/s.exec(page)?.[1].replaceAll('\u00a0', ' ');
}

const specialNames = { unit: { name: 'Read & Speak <Centro>' }, student: { fullName: "Lia D'Ávila" } };

describe('DOCX', () => {
  const margins = {
    headers: { default: new Header({ children: [new Paragraph('{{unit.name}}')] }) },
    footers: { default: new Footer({ children: [new Paragraph('{{today}}')] }) },
  };

  test('fills a tag that is split across runs', async () => {
    const runs = ['{', '{student.', 'full', 'Name}', '}'].map(
      (text, index) => new TextRun({ text, bold: index % 2 === 0 }),
    );
    const content = await fillTemplate(await createDocxFile([new Paragraph({ children: runs })]));
    expect(readDocxText(content)).toBe('Ana Ribeiro');
  });

  test('fills a tag that holds an invisible character', async () => {
    const content = await fillTemplate(await createDocxFile(['{{student.\u200BfullName}}']));
    expect(readDocxText(content)).toBe('Ana Ribeiro');
  });

  test('fills headers and footers', async () => {
    const content = await fillTemplate(await createDocxFile(['Terms'], margins));
    expect([readDocxText(content, 'header1'), readDocxText(content, 'footer1')]).toEqual([
      'Pinheiros',
      '10 March 2027',
    ]);
  });

  test('shows headers and footers in the view', async () => {
    const page = await fillTemplate(await createDocxFile(['Terms'], margins), { urlField: 'viewUrl' });
    expect(String(page)).toContain('<header>Pinheiros</header><p>Terms</p><footer>10 March 2027</footer>');
  });

  test('shows a long contract in the view', async () => {
    const file = await createDocxFile(['word '.repeat(200_000), '{{student.fullName}}']);
    expect(String(await fillTemplate(file, { urlField: 'viewUrl' }))).toContain('<p>Ana Ribeiro</p>');
  });

  test('fills a footnote', async () => {
    const paragraph = new Paragraph({ children: [new FootnoteReferenceRun(1)] });
    const footnotes = { 1: { children: [new Paragraph('{{class.level}}')] } };
    const content = await fillTemplate(await createDocxFile([paragraph], {}, { footnotes }));
    expect(readDocxText(content, 'footnotes')).toBe('B1');
  });

  test('repeats a table row for each installment', async () => {
    const cells = ['{{#installments}}{{number}}:', '{{amount}};{{/installments}}'].map(
      (text) => new TableCell({ children: [new Paragraph(text)] }),
    );
    const content = await fillTemplate(
      await createDocxFile([new Table({ rows: [new TableRow({ children: cells })] })]),
    );
    expect(readDocxText(content)).toBe('1:R$333.33;2:R$333.33;3:R$333.34;');
  });

  test('writes names with XML characters exactly', async () => {
    const content = await fillTemplate(
      await createDocxFile(['{{student.fullName}}, {{unit.name}}']),
      specialNames,
    );
    expect(readDocxText(content)).toBe('Lia D&apos;Ávila, Read &amp; Speak &lt;Centro&gt;');
  });
});

describe('HTML', () => {
  test('writes names with HTML characters exactly', async () => {
    const body = await fillHtml('{{student.fullName}}, {{unit.name}}', specialNames);
    expect(body).toBe("Lia D'Ávila, Read &amp; Speak &lt;Centro&gt;");
  });

  test.each([
    ['<p>Terms</p><script>alert(1)</script>', '<p>Terms</p>'],
    ['<p onclick="alert(1)">Terms</p>', '<p>Terms</p>'],
    ['<a href="javascript:alert(1)">Terms</a>', '<a>Terms</a>'],
    ['<iframe srcdoc="<script>alert(1)</script>"></iframe>', ''],
    ['<img src="https://school.example.com/logo.png" onerror="alert(1)">', '<img />'],
    ['<scr{{! comment }}ipt>alert(1)</script>', ''],
  ])('removes the active content of %s', async (html, expectedBody) => {
    expect(await fillHtml(html)).toBe(expectedBody);
  });

  test('keeps a minified style sheet', async () => {
    const html = '<style>@media print{p{margin:0}}</style>';
    expect(await fillHtml(html)).toBe(html);
  });
});

test("dates, money and weekdays follow the unit's language", async () => {
  const body = await fillHtml('{{today}}; {{enrolment.total}}; {{class.schedule}}', {
    unit: { language: 'pt-BR' },
  });
  expect(body).toBe('10 de março de 2027; R$ 1.000,00; segunda-feira 18:00 e quarta-feira 18:00');
});

test('the payer is the guardian when there is one', async () => {
  const student = { docId: '111', guardian: { fullName: 'Paula Carvalho', docId: '222' } };
  expect(await fillHtml('{{payer.fullName}} {{payer.docId}}', { student })).toBe('Paula Carvalho 222');
});

test('the payer is the student when there is no guardian', async () => {
  expect(await fillHtml('{{payer.fullName}} {{payer.docId}}', { student: { docId: '111' } })).toBe(
    'Ana Ribeiro 111',
  );
});
