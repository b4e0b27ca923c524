import type { Contact } from '@hoofway/core';
import { ApiError } from '../../api/apiError';
import { selectAreaStatus } from '../../store/deviceSlice';
import type { DeviceAdapters } from '../../types/adapters';
import type { Runtime } from '../../types/runtime';
import { getRiderName } from '../sync/requests';
import { markUnsubscribed } from '../sync/responses';
import { createSyncQueues } from '../sync/syncQueues';
import { deleteAllData } from './deleteAllData';
import { refreshDeviceStatus } from './deviceStatus';
import { startLifecycle } from './lifecycle';
import { createRideCommands } from './rideCommands';
import { createRideController } from './rideController';
import { createRideHistory } from './rideHistory';
import { createRouteLibrary } from './routeLibrary';
import { createServices, type Services } from './services';

async function sendTestMessage(services: Services, contact: Contact): Promise<void> {
  const riderName = getRiderName(services.store.getState());
  const { status } = await services.ridesApi.postTestMessage({ riderName, contact });
  if (status !== 'unsubscribed') return;
  markUnsubscribed(services, contact.email);
  const message = `The address of contact ${contact.id} is unsubscribed.`;
  throw new ApiError({ code: 'unsubscribed', message, status: 202 });
}

/** Subscribes synchronously, so that no location event of a background launch is missed. */
export function createRuntime(adapters: DeviceAdapters): Runtime {
  const services = createServices(adapters);
  const { store, persistence, database, deviceIdStore, rideStorage, offlineMaps } = services;
  const syncQueues = createSyncQueues(services);
  const controller = createRideController(services, syncQueues);
  const lifecycle = startLifecycle(services, syncQueues, controller);

  return {
    store,
    ready: lifecycle.ready,
    ride: createRideCommands(services, syncQueues, controller, lifecycle),
    routes: createRouteLibrary(services),
    history: createRideHistory(services, syncQueues),
    offlineMaps,
    api: {
      ...services.planningApi,
      sendTestMessage: (contact) => sendTestMessage(services, contact),
    },

    refreshDeviceStatus: () => refreshDeviceStatus(services),

    async requestPermission(name) {
      await adapters.permissions.requestPermission(name);
      await refreshDeviceStatus(services);
    },

    async retryStorage() {
      await lifecycle.retryFailedReads();
      if (selectAreaStatus(store.getState(), 'deviceId') === 'writeFailed') {
        await deviceIdStore.reloadDeviceId();
      }
      await database.checkStatus();
      await rideStorage.saveChanges();
    },

    deleteAllData: () => deleteAllData(services, syncQueues),

    dispose() {
      persistence.close();
      lifecycle.dispose();
      offlineMaps.dispose();
    },
  };
}
