import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const NARROW_SCREEN_WIDTH = 360;

/** True when a line holds little text: on the smallest phones, and on any phone with large text. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_SCREEN_WIDTH;
}
