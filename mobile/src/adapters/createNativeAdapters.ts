import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceAdapters } from '../types/adapters';
import { readAppConfig } from './appConfig';
import { appStateAdapter } from './appState';
import { createAudioAdapter } from './audio';
import { batteryAdapter } from './battery';
import { createBundledRegionAdapter } from './bundledRegion';
import { clockAdapter } from './clock';
import { filePickerAdapter } from './filePicker';
import { fileSystemAdapter } from './fileSystem';
import { keepAwakeAdapter } from './keepAwake';
import { linkingAdapter } from './linking';
import { createLocationAdapter } from './location';
import { motionAdapter } from './motion';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { permissionsAdapter } from './permissions';
import { secureStorageAdapter } from './secureStorage';
import { sharingAdapter } from './sharing';
import { speechAdapter } from './speech';
import { sqliteAdapter } from './sqlite';
import { vibrationAdapter } from './vibration';

/** Defines the background tasks, so the entry file calls it once, at module scope. */
export function createNativeAdapters(): DeviceAdapters {
  const config = readAppConfig();
  return {
    appState: appStateAdapter,
    audio: createAudioAdapter(),
    battery: batteryAdapter,
    // A context, unlike an import, also resolves when `region:bundle` has written nothing.
    bundledRegion: createBundledRegionAdapter(
      require.context('../../assets/region', false, /^\.\/region\.zip$/),
    ),
    clock: clockAdapter,
    config,
    filePicker: filePickerAdapter,
    fileSystem: fileSystemAdapter,
    // XMLHttpRequest times out natively, also while Android has stopped the JS timers.
    http: axios.getAdapter('xhr'),
    keepAwake: keepAwakeAdapter,
    linking: linkingAdapter,
    locale: {
      getRegionCode: () => getLocales()[0].regionCode,
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
    location: createLocationAdapter(),
    motion: motionAdapter,
    network: createNetworkAdapter(config.serverUrl),
    notifications: createNotificationsAdapter(),
    permissions: permissionsAdapter,
    // The app uses no push vendor.
    push: { register: async () => null },
    random: {
      createUuid: () => randomUUID(),
      // Unlike `getRandomBytes`, this never falls back to Math.random under a debugger.
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
    secureStorage: secureStorageAdapter,
    sharing: sharingAdapter,
    speech: speechAdapter,
    sqlite: sqliteAdapter,
    storage: AsyncStorage,
    vibration: vibrationAdapter,
  };
}
