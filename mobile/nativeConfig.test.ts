import { execFileSync } from 'node:child_process';

// What the config plugins would write into the native projects.
let nativeConfig;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, args, { cwd: __dirname, env, encoding: 'utf8' });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

describe('native configuration', () => {
  it('declares the audio and location background modes on iOS', () => {
    expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('has time-sensitive notifications as its only iOS entitlement', () => {
    expect(nativeConfig.ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('has iOS permission texts for location and motion only', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => /Usage/.test(key));
    expect(keys.sort()).toEqual([
      // Added by the development client.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('requests only the Android permissions that the app uses', () => {
    const names = nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });
});
