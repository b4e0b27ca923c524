import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { linkingAdapter } from './linking';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('react-native-permissions', () => ({ openSettings: jest.fn() }));

function openPage(platform, page) {
  jest.replaceProperty(Platform, 'OS', platform);
  return linkingAdapter.openSystemSettings(page);
}

beforeEach(() => jest.resetAllMocks());

describe('linking adapter', () => {
  it("opens Android's location switch", async () => {
    await openPage('android', 'locationServices');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens Android's exact alarm switch", async () => {
    await openPage('android', 'exactAlarms');
    expect(openSettings).toHaveBeenCalledWith('alarms');
  });

  it.each([
    ['android', 'app'],
    ['ios', 'app'],
    ['ios', 'locationServices'],
  ])("on %s, opens the app's page for %s", async (platform, page) => {
    await openPage(platform, page);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
