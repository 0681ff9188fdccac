import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import type { TextStyle } from './theme.js';

const mainFontFiles = {
  regular: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  semibold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
};

// In order of preference. The Chinese and Korean files are 6 to 10 MB each, so a fallback has one weight.
const fallbackFontFiles = {
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  hebrew: 'noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  thai: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
  chinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  korean: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
};

const fontsByFile = new Map<string, Font>();

/** Parses a font on first use and shares it between documents, because decoding its tables is slow. */
function loadFont(file: string): Font {
  const loadedFont = fontsByFile.get(file);
  if (loadedFont) return loadedFont;
  const font = create(readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`)));
  if ('fonts' in font) throw new Error(`${file} is a font collection, expected a single font`);
  fontsByFile.set(file, font);
  return font;
}

/** The first font with a glyph for `character`. With none, the main font prints a visible box. */
export function selectFont(character: string, weight: TextStyle['weight']): Font {
  const hasGlyph = (file: string): boolean =>
    loadFont(file).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  const mainFile = mainFontFiles[weight];
  return loadFont(
    hasGlyph(mainFile) ? mainFile : (Object.values(fallbackFontFiles).find(hasGlyph) ?? mainFile),
  );
}
