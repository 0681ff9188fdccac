import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** True on the smallest phones, where a row drops its decoration to fit its figures. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
