import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useAdapters } from './useAdapters';

export const LONG_PRESS_DURATION_MS = 1_000;

/**
 * Times a long press and animates `progress` from 0 to 1. Pressable's own `onLongPress` is
 * cancelled when the finger moves 10 pt, which it does on a moving horse.
 */
export function useLongPress(onLongPress: () => void, onShortPress: () => void) {
  const { vibration } = useAdapters();
  const [progress] = useState(() => new Animated.Value(0));
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latestOnLongPress = useRef(onLongPress);

  useEffect(() => {
    latestOnLongPress.current = onLongPress;
  });
  useEffect(() => () => clearTimeout(timeout.current), []);

  function resetPress() {
    clearTimeout(timeout.current);
    timeout.current = undefined;
    progress.setValue(0);
  }

  function handlePressIn() {
    resetPress();
    Animated.timing(progress, {
      toValue: 1,
      duration: LONG_PRESS_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    timeout.current = setTimeout(() => {
      resetPress();
      vibration.playButtonFeedback();
      latestOnLongPress.current();
    }, LONG_PRESS_DURATION_MS);
  }

  function handlePressOut() {
    if (timeout.current === undefined) return;
    resetPress();
    onShortPress();
  }

  return { progress, pressHandlers: { onPressIn: handlePressIn, onPressOut: handlePressOut } };
}
