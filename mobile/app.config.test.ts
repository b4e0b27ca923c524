import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createAppConfig from './app.config';
import appJson from './app.json';

const RELEASE_ENVIRONMENT = {
  HOOFWAY_RELEASE: 'android',
  HOOFWAY_SERVER_URL: 'https://hoofway.test/',
  HOOFWAY_ANDROID_MAPS_KEY: 'maps-key',
};

let projectRoot;

function createConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig({ config: structuredClone(appJson.expo), projectRoot });
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'hoofway-config-'));
  mkdirSync(path.join(projectRoot, 'assets/region'), { recursive: true });
  writeFileSync(path.join(projectRoot, 'assets/region/region.zip'), '');
});
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(projectRoot, { recursive: true });
});

describe('app config', () => {
  it('needs no settings for a development build', () => {
    expect(createConfig({}).extra).toEqual({
      serverUrl: 'http://localhost:3000',
      hasAndroidMapsKey: false,
    });
  });

  it('embeds the server URL without a trailing slash', () => {
    expect(createConfig(RELEASE_ENVIRONMENT).extra.serverUrl).toBe('https://hoofway.test');
  });

  it('passes the maps key to react-native-maps, and tells the app that it has one', () => {
    const { plugins, extra } = createConfig(RELEASE_ENVIRONMENT);
    expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'maps-key' }]);
    expect(extra.hasAndroidMapsKey).toBe(true);
  });

  it.each([
    ['HOOFWAY_ANDROID_MAPS_KEY', ' '],
    ['HOOFWAY_SERVER_URL', ''],
    ['HOOFWAY_SERVER_URL', 'http://hoofway.test'],
  ])('fails a release build with %s="%s"', (name, value) => {
    expect(() => createConfig({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(name);
  });

  it('fails a release build without a bundled region', () => {
    rmSync(path.join(projectRoot, 'assets/region/region.zip'));
    expect(() => createConfig(RELEASE_ENVIRONMENT)).toThrow('region:bundle');
  });

  it('needs no maps key for an iOS release', () => {
    const changes = { HOOFWAY_RELEASE: 'ios', HOOFWAY_ANDROID_MAPS_KEY: '' };
    expect(() => createConfig({ ...RELEASE_ENVIRONMENT, ...changes })).not.toThrow();
  });
});
