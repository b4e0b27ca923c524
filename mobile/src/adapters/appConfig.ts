import Constants from 'expo-constants';
import type { AppConfig } from '../types/adapters';

/** Reads the values that app.config.ts embedded in the build. */
export function readAppConfig(): AppConfig {
  const { extra, version } = Constants.expoConfig ?? {};
  if (!extra?.serverUrl || !version) {
    throw new Error('The embedded app config lacks extra.serverUrl or version.');
  }
  return { serverUrl: extra.serverUrl, appVersion: version };
}
