import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { LinkingAdapter, SystemSettingsPage } from '../types/adapters';

const OPEN_ANDROID_PAGE: Record<SystemSettingsPage, () => Promise<void>> = {
  app: () => Linking.openSettings(),
  locationServices: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  // This app's own switch needs the package as the intent's data, which `sendIntent` cannot set.
  exactAlarms: () => openSettings('alarms'),
};

export const linkingAdapter: LinkingAdapter = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSystemSettings: (page) =>
    Platform.OS === 'android' ? OPEN_ANDROID_PAGE[page]() : Linking.openSettings(),
};
