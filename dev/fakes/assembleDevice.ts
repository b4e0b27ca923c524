import type { AxiosAdapter } from 'axios';
import type { DeviceAdapters, Permissions } from '../../mobile/src/types/adapters';
import { createAppProcess, type AppProcess } from './appProcess';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDisk, type StoredData } from './disk';
import { createFakeFilePicker } from './filePicker';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeOutputs } from './outputs';
import { createFakePermissions, GRANTED_PERMISSIONS } from './permissions';
import { createFakeRandom } from './random';
import { createFakeAppState, createFakeBattery, createFakeMotion } from './sensors';
import type { LoadSqlJs } from './sqlite';

export const DEFAULT_START_TIME_MS = Date.parse('2026-05-09T08:00:00Z');
export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakeDeviceOptions {
  clock?: FakeClock;
  /** The transport to the server, such as the fake backend's. */
  http?: AxiosAdapter;
  serverUrl?: string;
  timeZone?: string;
  /** Defaults to everything granted. */
  permissions?: Permissions;
  storedData?: Partial<StoredData>;
  bundledRegion?: DeviceAdapters['bundledRegion'];
  /** Seeds ids and tokens. Devices that share a server need different seeds. */
  seed?: number;
}

const EMPTY_BUNDLED_REGION: DeviceAdapters['bundledRegion'] = {
  getArchiveHash: async () => null,
  readArchive: async () => null,
};

export type FakeDevice = ReturnType<typeof assembleDevice>;

/** A phone without a DOM: `adapters` for the app, and controls and logs for its caller. */
export function assembleDevice(options: FakeDeviceOptions, loadSqlJs: LoadSqlJs) {
  const clock = options.clock ?? createFakeClock(DEFAULT_START_TIME_MS);
  const appState = createFakeAppState();
  const battery = createFakeBattery();
  const disk = createFakeDisk(options.storedData ?? {}, loadSqlJs);
  const filePicker = createFakeFilePicker();
  const motion = createFakeMotion();
  const network = createFakeNetwork(options.http);
  const notifications = createFakeNotifications(clock.getTimeMs);
  const outputs = createFakeOutputs(clock.getTimeMs);
  const permissions = createFakePermissions(options.permissions ?? GRANTED_PERMISSIONS);
  const random = createFakeRandom(options.seed ?? 1);
  const location = createFakeLocation({
    getTimeMs: clock.getTimeMs,
    isForeground: appState.isForeground,
    isLocationAllowed() {
      const current = permissions.getPermissions();
      const name = appState.isForeground() ? 'foregroundLocation' : 'backgroundLocation';
      return current.isLocationServiceEnabled && current[name] === 'granted';
    },
  });

  function createAdapters(process: AppProcess): DeviceAdapters {
    return {
      ...disk.createAdapters(process),
      ...outputs.createAdapters(process),
      appState: appState.createAdapter(process),
      battery: battery.createAdapter(process),
      bundledRegion: options.bundledRegion ?? EMPTY_BUNDLED_REGION,
      clock: clock.createAdapter(process),
      config: { serverUrl: options.serverUrl ?? 'https://hoofway.test', appVersion: '0.1.0' },
      filePicker: filePicker.createAdapter(process),
      http: network.createHttpAdapter(process),
      locale: { getRegionCode: () => 'DE', getTimeZone: () => options.timeZone ?? 'Europe/Berlin' },
      location: location.createAdapter(process),
      motion: motion.createAdapter(process),
      network: network.createAdapter(process),
      notifications: notifications.createAdapter(process),
      permissions: permissions.createAdapter(process),
      push: { register: process.guardAsync(() => FAKE_PUSH_TOKEN) },
      random,
    };
  }

  let process = createAppProcess();
  let adapters = createAdapters(process);

  function killApp() {
    process.kill();
    disk.rollBackOpenTransactions();
  }

  return {
    /** The adapters of the current launch. */
    get adapters() {
      return adapters;
    },
    appState,
    battery,
    clock,
    disk,
    filePicker,
    location,
    motion,
    network,
    notifications,
    outputs,
    permissions,
    isAppAlive: () => process.isAlive(),
    killApp,
    /** Kills the app and returns new adapters over the same stored data, clock and logs. */
    relaunchApp(): DeviceAdapters {
      killApp();
      process = createAppProcess();
      adapters = createAdapters(process);
      return adapters;
    },
  };
}
