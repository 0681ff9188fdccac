import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * react-native-web always reports a `fontScale` of 1. After each resize this replaces it with the scale of
 * the page's root font, so that the large-text screenshots get the layouts that a phone would.
 */
export function followBrowserTextSize(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
  });
}
