import { STORAGE_KEY_PREFIX } from '../../mobile/src/store/persistConfig';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'storage-unreadable',
    async run({ phone }) {
      await phone.evaluate(
        ({ device }, key) => device.adapters.storage.setItem(key, '{'),
        `${STORAGE_KEY_PREFIX}profile`,
      );
      await phone.relaunch();
      await phone.getByRole('button', 'Try again').waitFor();
    },
  },
];
