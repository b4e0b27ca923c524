import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../constants/theme';

/** The narrowest supported screen at the default text size, in points. */
const SMALLEST_SCREEN_WIDTH = 320;

/** True when a row of controls that needs a screen of `minWidth` at the default text size does not fit. */
export function useIsNarrowForText(minWidth = SMALLEST_SCREEN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, COMPACT_MAX_FONT_SCALE) < minWidth;
}
