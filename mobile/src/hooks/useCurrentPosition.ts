import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { selectPermissions } from '../store/deviceSlice';
import type { Fix } from '../types/models';
import { useAdapters } from './useAdapters';
import { useAppSelector } from './useAppStore';

/** The phone's position while the screen is focused; null without permission or before a fix. */
export function useCurrentPosition(): Fix | null {
  const { location } = useAdapters();
  const isLocationAvailable = useAppSelector((state) => {
    const permissions = selectPermissions(state);
    return permissions?.foregroundLocation === 'granted' && permissions.isLocationServiceEnabled;
  });
  const [fix, setFix] = useState<Fix | null>(null);
  useFocusEffect(
    useCallback(
      () => (isLocationAvailable ? location.watchPosition(setFix) : undefined),
      [isLocationAvailable, location],
    ),
  );
  return isLocationAvailable ? fix : null;
}
