import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import type { TextStyle } from './theme.js';

// In order of preference. The Chinese and Korean files are 6 to 10 MB each, so they have one weight.
const fontFiles = {
  regular: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  semibold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  chinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  korean: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
};
export type FontName = keyof typeof fontFiles;

const fallbackFontNames: FontName[] = ['arabic', 'chinese', 'korean'];
const loadedFonts = new Map<FontName, { bytes: Buffer; font: Font }>();

/** Reads a font on first use, so an instance holds only the scripts that it has printed. */
function loadFont(name: FontName): { bytes: Buffer; font: Font } {
  let loadedFont = loadedFonts.get(name);
  if (!loadedFont) {
    const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${fontFiles[name]}`);
    const bytes = readFileSync(path);
    const font = create(bytes);
    if ('fonts' in font) throw new Error(`${path} is a font collection, expected a single font`);
    loadedFont = { bytes, font };
    loadedFonts.set(name, loadedFont);
  }
  return loadedFont;
}

export function getFontBytes(name: FontName): Buffer {
  return loadFont(name).bytes;
}

/** The first font with a glyph for `character`. With none, the main font prints a visible box. */
export function selectFont(character: string, weight: TextStyle['weight']): FontName {
  const codePoint = character.codePointAt(0) ?? 0;
  const hasGlyph = (name: FontName): boolean => loadFont(name).font.hasGlyphForCodePoint(codePoint);
  return hasGlyph(weight) ? weight : (fallbackFontNames.find(hasGlyph) ?? weight);
}
