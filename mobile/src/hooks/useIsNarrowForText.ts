import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../constants/theme';

/** The narrowest supported screen at the default text size, in points. */
const MIN_WIDTH = 320;

/** True when enlarged text leaves a row of controls less room than it was designed for. */
export function useIsNarrowForText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, COMPACT_MAX_FONT_SCALE) < MIN_WIDTH;
}
