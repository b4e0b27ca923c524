import { clear, get, setMany } from 'idb-keyval';
import type { BatteryStatus, Permissions } from '../../mobile/src/types/adapters';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { StoredData, StoreName } from '../fakes/disk';
import type { Rider, RiderState } from './rider';

const AUTOSAVE_INTERVAL_MS = 500;
const CONDITIONS_KEY = 'conditions';
const STORE_NAMES: StoreName[] = ['storage', 'secureStorage', 'sqlite', 'fileSystem'];

/** The phone's surroundings and system settings. */
export interface Conditions {
  timeMs: number;
  rider: RiderState;
  permissions: Permissions;
  battery?: BatteryStatus;
  isOnline: boolean;
}

export interface SavedState {
  conditions: Conditions;
  storedData: Partial<StoredData>;
}

/** Reads what an earlier page load left in IndexedDB; null before the first launch. */
export async function loadSavedState(): Promise<SavedState | null> {
  const conditions = await get<Conditions>(CONDITIONS_KEY);
  if (!conditions) return null;
  const entries = await Promise.all(STORE_NAMES.map(async (name) => [name, await get(name)]));
  return { conditions, storedData: Object.fromEntries(entries) };
}

/** Create it before the app's first write, because it saves only the stores that changed. */
export function createStateSaver(device: FakeDevice) {
  const changedStores = new Set<StoreName>();
  let autosaveInterval: ReturnType<typeof setInterval> | undefined;
  device.disk.intercept(({ type, store }) => {
    if (type === 'write') changedStores.add(store);
  });

  async function saveState(rider: Rider) {
    if (device.disk.hasOpenTransaction()) return;
    const conditions: Conditions = {
      timeMs: device.clock.getTimeMs(),
      rider: rider.getState(),
      permissions: device.permissions.getPermissions(),
      battery: device.battery.getStatus(),
      isOnline: device.network.isOnline(),
    };
    const entries: [string, unknown][] = [[CONDITIONS_KEY, conditions]];
    if (changedStores.size > 0) {
      const storedData = device.disk.exportStoredData();
      changedStores.forEach((name) => entries.push([name, storedData[name]]));
      changedStores.clear();
    }
    await setMany(entries);
  }

  return {
    saveState,
    startAutosave(rider: Rider) {
      autosaveInterval = setInterval(() => saveState(rider), AUTOSAVE_INTERVAL_MS);
    },
    async eraseState() {
      clearInterval(autosaveInterval);
      await clear();
    },
  };
}
