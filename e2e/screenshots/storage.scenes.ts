import { STORAGE_KEY_PREFIX } from '../../mobile/src/store/persistConfig';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'storage-unreadable',
    async run({ phone }) {
      await phone.kill();
      await phone.evaluate(
        ({ device }, key) => void device.disk.storage.set(key, '{'),
        `${STORAGE_KEY_PREFIX}profile`,
      );
      await phone.relaunch();
      await phone.getByRole('button', 'Try again').waitFor();
    },
  },
];
