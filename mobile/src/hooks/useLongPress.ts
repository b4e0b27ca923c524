import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useAdapters } from './useAdapters';

const LONG_PRESS_DURATION_MS = 1_000;

/**
 * Times a long press and animates `progress` from 0 to 1. Pressable's own `onLongPress` is
 * cancelled when the finger moves 10 pt, which it does on a moving horse.
 */
export function useLongPress(onLongPress: () => void, onShortPress: () => void) {
  const { vibration } = useAdapters();
  const [progress] = useState(() => new Animated.Value(0));
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasCompleted = useRef(false);
  const latestOnLongPress = useRef(onLongPress);

  useEffect(() => {
    latestOnLongPress.current = onLongPress;
  });
  useEffect(() => () => clearTimeout(timeout.current), []);

  function resetPress() {
    clearTimeout(timeout.current);
    progress.setValue(0);
  }

  function handlePressIn() {
    resetPress();
    hasCompleted.current = false;
    Animated.timing(progress, {
      toValue: 1,
      duration: LONG_PRESS_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    timeout.current = setTimeout(() => {
      resetPress();
      hasCompleted.current = true;
      vibration.playButtonFeedback();
      latestOnLongPress.current();
    }, LONG_PRESS_DURATION_MS);
  }

  /** Follows every release, and also a screen reader's activation, which has no press-in. */
  function handlePress() {
    if (!hasCompleted.current) onShortPress();
    hasCompleted.current = false;
  }

  return {
    progress,
    pressHandlers: { onPressIn: handlePressIn, onPressOut: resetPress, onPress: handlePress },
  };
}
