import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkAdapter } from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

/** Without a `transport`, every request fails as if the server were unreachable. */
export function createFakeNetwork(transport: AxiosAdapter | undefined) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const pendingRequests = new Set<Promise<unknown>>();
  let isOnline = true;

  const sendRequest: AxiosAdapter = async (config) => {
    if (!isOnline || !transport) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = transport(config);
    pendingRequests.add(response);
    try {
      return await response;
    } finally {
      pendingRequests.delete(response);
    }
  };

  return {
    isOnline: () => isOnline,
    /** Offline, every request fails with `ERR_NETWORK` before it reaches the transport. */
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    getPendingRequests: () => [...pendingRequests],
    createAdapter: (process: AppProcess): NetworkAdapter => ({
      subscribe(listener) {
        listener(isOnline);
        return process.addSubscription(listeners, listener);
      },
    }),
    createHttpAdapter: (process: AppProcess): AxiosAdapter => process.guardAsync(sendRequest),
  };
}
