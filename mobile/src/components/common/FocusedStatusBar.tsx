import { useIsFocused } from 'expo-router';
import { StatusBar, type StatusBarProps } from 'expo-status-bar';

/** Overrides the light status bar while a screen with a light top, such as the map, is in front. */
export function FocusedStatusBar(props: Pick<StatusBarProps, 'style'>) {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}
