import { selectFont, type FontName } from './fonts.js';
import type { TextStyle } from './theme.js';

/** Consecutive characters that share a font and a direction. */
export interface TextRun {
  text: string;
  fontName: FontName;
  isRightToLeft: boolean;
}

const rightToLeftPattern = /(?!\p{Number})\p{Script_Extensions=Arabic}/u;
const letterPattern = /\p{Letter}/u;

function splitByFont(line: string, weight: TextStyle['weight']): TextRun[] {
  const runs: TextRun[] = [];
  const characters = Array.from(line);
  for (const [index, character] of characters.entries()) {
    const fontName = selectFont(character, weight);
    const isRightToLeft = fontName === 'arabic' && rightToLeftPattern.test(character);
    const lastRun = runs.at(-1);
    const joinsRightToLeftWords =
      character === ' ' && lastRun?.isRightToLeft && rightToLeftPattern.test(characters[index + 1] ?? '');
    if (
      joinsRightToLeftWords ||
      (lastRun?.fontName === fontName && lastRun.isRightToLeft === isRightToLeft)
    ) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, fontName, isRightToLeft });
    }
  }
  return runs;
}

/** The runs of one line in visual order, left to right. */
export function splitIntoRuns(line: string, weight: TextStyle['weight']): TextRun[] {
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
