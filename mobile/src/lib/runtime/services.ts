import { createHttpClient } from '../../api/httpClient';
import { createPlanningApi } from '../../api/planningApi';
import { createRidesApi } from '../../api/ridesApi';
import type { DeviceAdapters } from '../../types/adapters';
import { createOfflineMaps } from '../offline/offlineMaps';
import { createDatabase } from '../storage/database';
import { createDeviceIdStore } from '../storage/deviceId';
import { createPersistence } from '../storage/persistence';
import { createRideStorage } from '../storage/rideStorage';
import { createRouteTable } from '../storage/routeTable';
import { createTrackTable } from '../storage/trackTable';
import { createSignals } from './signals';

export type Services = ReturnType<typeof createServices>;

/** The storage, network and output objects that the parts of the runtime share. */
export function createServices(adapters: DeviceAdapters) {
  const persistence = createPersistence(adapters.storage);
  const { store, reportStatus } = persistence;
  const database = createDatabase(adapters.sqlite, (status) => reportStatus('database', status));
  const deviceIdStore = createDeviceIdStore(adapters, (status) => reportStatus('deviceId', status));
  const trackTable = createTrackTable(database);
  const httpClient = createHttpClient(adapters, deviceIdStore.getDeviceId);
  return {
    adapters,
    store,
    persistence,
    database,
    deviceIdStore,
    trackTable,
    routeTable: createRouteTable(database),
    rideStorage: createRideStorage(persistence, trackTable),
    planningApi: createPlanningApi(httpClient),
    ridesApi: createRidesApi(httpClient),
    offlineMaps: createOfflineMaps(adapters),
    signals: createSignals(adapters),
  };
}
