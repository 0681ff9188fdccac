import type { Font } from 'fontkit';
import { selectFont } from './fonts.js';
import type { TextStyle } from './theme.js';

/** Consecutive characters that share a font and a direction. */
export interface TextRun {
  text: string;
  font: Font;
  isRightToLeft: boolean;
}

const rightToLeftPattern = /(?!\p{Number})[\p{Script_Extensions=Arabic}\p{Script_Extensions=Hebrew}]/u;
const letterPattern = /\p{Letter}/u;

function splitByFont(line: string, weight: TextStyle['weight']): TextRun[] {
  const runs: TextRun[] = [];
  const mainFont = selectFont(' ', weight);
  const characters = Array.from(line);
  for (const [index, character] of characters.entries()) {
    const font = selectFont(character, weight);
    const isRightToLeft = font !== mainFont && rightToLeftPattern.test(character);
    const lastRun = runs.at(-1);
    const joinsRightToLeftWords =
      character === ' ' && lastRun?.isRightToLeft && rightToLeftPattern.test(characters[index + 1] ?? '');
    if (joinsRightToLeftWords || (lastRun?.font === font && lastRun.isRightToLeft === isRightToLeft)) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, font, isRightToLeft });
    }
  }
  return runs;
}

/** The runs of one line in visual order, left to right. */
export function splitIntoRuns(line: string, weight: TextStyle['weight']): TextRun[] {
  // Most lines are Latin, and the main font has all of these characters.
  if (/^[ -~\u00A0-\u017F]*$/.test(line))
    return [{ text: line, font: selectFont(' ', weight), isRightToLeft: false }];
  const runs = splitByFont(line, weight);
  const visualRuns: TextRun[] = [];
  let phraseIndex: number | null = null;
  for (const [index, run] of runs.entries()) {
    // Numbers and punctuation between two right-to-left words belong to their phrase.
    const isInsidePhrase =
      phraseIndex !== null && !letterPattern.test(run.text) && runs[index + 1]?.isRightToLeft;
    if (run.isRightToLeft || isInsidePhrase) {
      phraseIndex ??= visualRuns.length;
      visualRuns.splice(phraseIndex, 0, run);
    } else {
      phraseIndex = null;
      visualRuns.push(run);
    }
  }
  return visualRuns;
}
