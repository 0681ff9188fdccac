import type { Page } from '@playwright/test';

interface DisplayVariant {
  name: string;
  width?: number;
  height?: number;
  colorScheme?: 'dark';
  locale?: string;
  hasLargeText?: true;
}

const LARGE_FONT_SCALE = 1.5;
export const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Large text is last, since it is not undone. */
export const displayVariants: DisplayVariant[] = [
  { name: 'light' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'wide', width: 430, height: 932 },
  { name: 'tall', height: 1680 },
  { name: 'tablet', width: 820, height: 1180 },
  { name: 'pt-BR', locale: 'pt-BR' },
  { name: 'es-narrow', locale: 'es-ES', ...NARROW_VIEWPORT },
  { name: 'large-text', width: 360, hasLargeText: true },
];

function setLocale(page: Page, locale: string) {
  return page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, locale);
}

/** Scales the text styles, as a phone's text size setting does. Icons have inline sizes and keep them. */
async function enlargeText(page: Page) {
  // As on a phone, the text of avatars and chart axes keeps its size, and that of the tab bar and header has a lower limit.
  await page.addStyleTag({
    content: `:root { font-size: ${LARGE_FONT_SCALE * 100}%; --font-scale: ${LARGE_FONT_SCALE} }
      [role=tab]:has([aria-hidden]), button + div:has(> [role=heading]) { --font-scale: 1.2 }
      [aria-hidden=true] { --font-scale: 1 }`,
  });
  await page.evaluate(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule) || !rule.selectorText.startsWith('.r-')) continue;
      for (const property of ['font-size', 'line-height']) {
        const value = rule.style.getPropertyValue(property);
        if (value) rule.style.setProperty(property, `calc(${value} * var(--font-scale))`);
      }
    }
    // The preview reads its fontScale from the root font after a resize.
    visualViewport.dispatchEvent(new Event('resize'));
  });
}

/** Changes the open page's theme, size, language and text size without reloading it. */
export async function applyDisplayVariant(page: Page, variant: DisplayVariant) {
  const { width = 390, height = 844, colorScheme = 'light', locale = 'en-GB' } = variant;
  await page.emulateMedia({ colorScheme });
  // Chromium reports the change with the next frame, and not at all if a render reads the media query first.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ width, height });
  await setLocale(page, locale);
  if (variant.hasLargeText) await enlargeText(page);
}
