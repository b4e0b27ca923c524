import type { StorageStatus } from '../../store/deviceSlice';
import type { DeviceAdapters } from '../../types/adapters';
import { createToken } from './token';

const STORAGE_KEY = 'deviceId';

export type DeviceIdStore = ReturnType<typeof createDeviceIdStore>;

/** The random id that authorizes every write to the server. */
export function createDeviceIdStore(
  { random, secureStorage }: Pick<DeviceAdapters, 'random' | 'secureStorage'>,
  reportStatus: (status: StorageStatus) => void,
) {
  // Becomes the device id if none is stored, and stands in for one that cannot be read.
  const newId = createToken(random);

  async function loadDeviceId(): Promise<string> {
    let failureStatus: StorageStatus = 'readFailed';
    try {
      const storedId = await secureStorage.getItem(STORAGE_KEY);
      failureStatus = 'writeFailed';
      if (storedId === null) await secureStorage.setItem(STORAGE_KEY, newId);
      reportStatus('ok');
      return storedId ?? newId;
    } catch {
      reportStatus(failureStatus);
      return newId;
    }
  }

  let deviceId = loadDeviceId();

  return {
    /** Never rejects. */
    getDeviceId: () => deviceId,
    async reloadDeviceId(): Promise<void> {
      await (deviceId = loadDeviceId());
    },
  };
}
