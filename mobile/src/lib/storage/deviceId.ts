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
  // Becomes the device id if none is stored, and substitutes for one that cannot be read.
  const newId = createToken(random);
  let isSubstitute = false;
  let isSubstitutePinned = false;

  async function loadDeviceId(): Promise<string> {
    isSubstitute = true;
    try {
      const storedId = await secureStorage.getItem(STORAGE_KEY);
      isSubstitute = false;
      if (storedId === null) await secureStorage.setItem(STORAGE_KEY, newId);
      reportStatus('ok');
      return storedId ?? newId;
    } catch {
      reportStatus(isSubstitute ? 'readFailed' : 'writeFailed');
      return newId;
    }
  }

  let deviceId = loadDeviceId();

  return {
    /** Never rejects. */
    getDeviceId: () => deviceId,
    async reloadDeviceId(): Promise<void> {
      if (!isSubstitutePinned) await (deviceId = loadDeviceId());
    },
    /** Keeps a substitute id for the rest of the process, if one is in use. */
    pinDeviceId(): void {
      isSubstitutePinned = isSubstitute;
    },
  };
}
