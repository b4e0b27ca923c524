import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True at text sizes at which decoration must give its width to the text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
