import { createSeededRandom } from '@hoofway/core';
import type { RandomAdapter } from '../../mobile/src/types/adapters';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

export function createFakeRandom(seed: number): RandomAdapter {
  const random = createSeededRandom(seed);
  const getInteger = (limit: number) => Math.floor(random() * limit);

  return {
    createUuid: () => UUID_TEMPLATE.replace(/x/g, () => getInteger(16).toString(16)),
    getRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => getInteger(256)),
  };
}
