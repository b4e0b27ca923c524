import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { selectPermissions } from '../store/deviceSlice';
import type { Fix } from '../types/models';
import { useAdapters } from './useAdapters';
import { useAppSelector } from './useAppStore';

/**
 * The phone's position while the screen is focused; null without permission or before a fix.
 * With `isFirstFixOnly` it stays at the first fix, and later ones cause no render.
 */
export function useCurrentPosition({ isFirstFixOnly = false } = {}): Fix | null {
  const { location } = useAdapters();
  const isLocationAvailable = useAppSelector((state) => {
    const permissions = selectPermissions(state);
    return permissions?.foregroundLocation === 'granted' && permissions.isLocationServiceEnabled;
  });
  const [fix, setFix] = useState<Fix | null>(null);
  const isWatching = isLocationAvailable && !(isFirstFixOnly && fix);
  useFocusEffect(
    useCallback(
      () => (isWatching ? location.watchPosition(setFix) : undefined),
      [isWatching, location],
    ),
  );
  return isLocationAvailable ? fix : null;
}
