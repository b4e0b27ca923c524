import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SERVER_URL = 'http://localhost:3000';
const REGION_ARCHIVE_PATH = 'assets/region/region.zip';

interface BuildSettings {
  /** `android` or `ios` in a release build; the release scripts set it. */
  releasePlatform: string | undefined;
  serverUrl: string | undefined;
  androidMapsKey: string | undefined;
}

function readBuildSettings(): BuildSettings {
  return {
    releasePlatform: process.env.HOOFWAY_RELEASE || undefined,
    serverUrl: process.env.HOOFWAY_SERVER_URL?.trim().replace(/\/+$/, '') || undefined,
    androidMapsKey: process.env.HOOFWAY_ANDROID_MAPS_KEY?.trim() || undefined,
  };
}

function assertReleasable(settings: BuildSettings, projectRoot: string): void {
  const problems: string[] = [];
  if (!settings.serverUrl?.startsWith('https://')) {
    problems.push(`HOOFWAY_SERVER_URL must be an https URL; it is "${settings.serverUrl ?? ''}".`);
  }
  if (settings.releasePlatform !== 'ios' && !settings.androidMapsKey) {
    problems.push('HOOFWAY_ANDROID_MAPS_KEY is not set.');
  }
  if (!existsSync(path.join(projectRoot, REGION_ARCHIVE_PATH))) {
    problems.push(`${REGION_ARCHIVE_PATH} is missing; run "npm run region:bundle -- NAME".`);
  }
  if (problems.length > 0) throw new Error(`Cannot build a release:\n${problems.join('\n')}`);
}

/** Overrides the `fetch` mode of expo-task-manager and the push entitlement of expo-notifications. */
function withUsedIosCapabilities(config: ExpoConfig): ExpoConfig {
  const configWithModes = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });
  return withEntitlementsPlist(configWithModes, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
}

/** Adds the settings of the build environment to app.json. docs/phone.md describes them. */
export default function createAppConfig({ config, projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings();
  if (settings.releasePlatform) assertReleasable(settings, projectRoot);
  const { serverUrl = DEVELOPMENT_SERVER_URL, androidMapsKey } = settings;

  return withUsedIosCapabilities({
    ...(config as ExpoConfig),
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ],
    extra: { ...config.extra, serverUrl, hasAndroidMapsKey: androidMapsKey !== undefined },
  });
}
