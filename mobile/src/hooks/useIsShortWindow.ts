import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;

/** True on phones that have no height to spare for decoration. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
