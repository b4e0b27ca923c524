import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeAdapter } from '../types/adapters';

let activationCount = 0;

export const keepAwakeAdapter: KeepAwakeAdapter = {
  activate() {
    const tag = `hoofway-${++activationCount}`;
    // Both calls reject on Android while there is no activity, and so no screen to keep awake.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
