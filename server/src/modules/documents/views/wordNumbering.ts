import type PizZip from 'pizzip';

const MAX_LABEL_LENGTH = 100;
// Overrides the numbering that a paragraph's style supplies.
const NO_NUMBERING = '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="0"/></w:numPr>';
const romanDigits = [
  ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'],
  ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'],
];

interface Level {
  start: number;
  format: string | undefined;
  /** Such as "Clause %1.%2", XML-escaped. */
  text: string;
}

interface NumberedList {
  levels: Level[];
  /** The last number of each level. Lists with one definition continue each other, so they share it. */
  counters: number[];
}

/** Matches each element `w:<name>` that has content. An unclosed one does not cause a scan of the rest. */
function createElementPattern(name: string): RegExp {
  return new RegExp(`<w:${name}[ >](?:(?!<w:${name}[ >])[^])*?</w:${name}>`, 'g');
}

/** The elements `w:<name>`, by the value of their attribute `w:<idName>`. */
function indexElements(xml: string, name: string, idName: string): Map<string | undefined, string> {
  const idPattern = new RegExp(`w:${idName}="([^"]*)"`);
  const elements = xml.match(createElementPattern(name)) ?? [];
  return new Map(elements.map((element) => [idPattern.exec(element)?.[1] ?? '', element]));
}

function readValue(xml: string, name: string): string | undefined {
  return new RegExp(`<w:${name} [^<>]*?w:val="([^"<]*)"`).exec(xml)?.[1];
}

function readLevels(definitionXml: string, overridesXml = ''): Level[] {
  const overrides = indexElements(overridesXml, 'lvlOverride', 'ilvl');
  return [...indexElements(definitionXml, 'lvl', 'ilvl')].map(([index, levelXml]) => {
    const xml = (overrides.get(index) ?? '') + levelXml;
    const start = Number(readValue(xml, 'startOverride') ?? readValue(xml, 'start') ?? 1);
    return {
      start,
      format: readValue(xml, 'numFmt'),
      text: readValue(xml, 'lvlText')?.slice(0, MAX_LABEL_LENGTH) ?? '',
    };
  });
}

function readLists(numberingXml: string): Map<string | undefined, NumberedList> {
  const definitions = indexElements(numberingXml, 'abstractNum', 'abstractNumId');
  const sharedLists = new Map(
    [...definitions].map(([id, xml]) => [id, { levels: readLevels(xml), counters: [] }]),
  );
  const lists = new Map<string | undefined, NumberedList>();
  for (const [id, xml] of indexElements(numberingXml, 'num', 'numId')) {
    const definitionId = readValue(xml, 'abstractNumId');
    const sharedList = xml.includes('<w:lvlOverride') ? undefined : sharedLists.get(definitionId);
    lists.set(
      id,
      sharedList ?? { levels: readLevels(definitions.get(definitionId) ?? '', xml), counters: [] },
    );
  }
  return lists;
}

function formatNumber(value: number, format = ''): string {
  let text = String(value).padStart(format === 'decimalZero' ? 2 : 1, '0');
  if (format.endsWith('Letter') && value >= 1 && value <= 26) text = (value + 9).toString(36);
  if (format.endsWith('Roman') && value >= 1 && value <= 99) {
    text = `${romanDigits[1]?.[Math.floor(value / 10)]}${romanDigits[0]?.[value % 10]}`;
  }
  return format.startsWith('upper') ? text.toUpperCase() : text.toLowerCase();
}

/** Advances the list and returns the paragraph's label. A bullet has none. */
function getNextLabel({ levels, counters }: NumberedList, levelIndex: number): string | undefined {
  const level = levels[levelIndex];
  if (!level || level.format === 'bullet') return undefined;
  const number = (counters[levelIndex] ?? level.start - 1) + 1;
  counters.length = levelIndex;
  counters.push(number);
  return level.text.replace(/%(\d)/g, (_placeholder, digit: string) => {
    const index = Number(digit) - 1;
    return formatNumber(counters[index] ?? levels[index]?.start ?? 1, levels[index]?.format);
  });
}

/**
 * Writes Word's automatic numbers into the paragraphs as text. As HTML lists they would restart after every
 * unnumbered paragraph, and a contract's references to its clauses would be wrong.
 */
export function inlineNumbering(archive: PizZip): void {
  const readPart = (name: string): string => archive.file(`word/${name}.xml`)?.asText() ?? '';
  const lists = readLists(readPart('numbering'));
  const styles = indexElements(readPart('styles'), 'style', 'styleId');
  for (const part of archive.file(/^word\/document\d*\.xml$/)) {
    // A tracked change holds the paragraph's previous properties.
    const currentXml = part.asText().replace(createElementPattern('pPrChange'), '');
    const xml = currentXml.replace(createElementPattern('pPr'), (properties) => {
      const ownAndStyleXml = properties + (styles.get(readValue(properties, 'pStyle')) ?? '');
      const list = lists.get(readValue(ownAndStyleXml, 'numId'));
      const label = list && getNextLabel(list, Number(readValue(ownAndStyleXml, 'ilvl') ?? 0));
      if (label === undefined) return properties;
      const labelRun = `<w:r><w:t xml:space="preserve">${label} </w:t></w:r>`;
      const unnumberedProperties = properties
        .replace(createElementPattern('numPr'), '')
        .replace('<w:pPr>', `<w:pPr>${NO_NUMBERING}`);
      return unnumberedProperties + labelRun;
    });
    archive.file(part.name, xml);
  }
}
