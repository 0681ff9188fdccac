import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

/** How much the system's text size enlarges the app's text. A width that holds text is multiplied by it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
