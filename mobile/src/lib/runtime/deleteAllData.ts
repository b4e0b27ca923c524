import { HOUR_MS } from '@hoofway/core';
import { resetRiderData } from '../../store/createStore';
import { selectStorageStatus } from '../../store/deviceSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { queuePurges, selectOutbox } from '../../store/outboxSlice';
import { PERSISTED_KEYS } from '../../store/persistConfig';
import { selectActiveRideId } from '../../store/rideSelectors';
import type { SyncQueues } from '../sync/syncQueues';
import { initializeProfile } from './lifecycle';
import type { Services } from './services';

/** The server purges a ride by itself at most 8 days after it last heard of it. */
const PURGE_WINDOW_MS = 30 * 24 * HOUR_MS;

/** Keeps the device id and the queued purges and cancels, which the server needs to do its part. */
export async function deleteAllData(services: Services, syncQueues: SyncQueues): Promise<void> {
  const { adapters, store, persistence, database, trackTable, routeTable, offlineMaps } = services;
  const state = store.getState();
  if (selectActiveRideId(state) !== null) {
    throw new Error('deleteAllData is unavailable while a ride is active.');
  }

  const cutoffMs = adapters.clock.getTimeMs() - PURGE_WINDOW_MS;
  const recentRides = selectRideSummaries(state).filter(
    ({ endedAt }) => Date.parse(endedAt) > cutoffMs,
  );
  const serverRides = [...selectOutbox(state).uploads, ...recentRides];
  store.dispatch(queuePurges(serverRides.map(({ shareToken }) => shareToken)));
  store.dispatch(resetRiderData());
  // This is the only way in which a key whose read failed becomes writable without being read.
  for (const key of PERSISTED_KEYS) persistence.reportStatus(key, 'ok');
  initializeProfile(services);

  await Promise.all([
    persistence.flush(),
    offlineMaps.deleteAll(),
    trackTable.deleteAllTracks(),
    routeTable.deleteAllRoutes(),
  ]);
  // Deleted rows would otherwise stay readable in free pages and in the write-ahead log.
  await database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
  // The deletions may have freed the space that the first flush lacked.
  await persistence.flush();
  syncQueues.makeUploadsDue();
  void syncQueues.sendDueRequests();
  if (selectStorageStatus(store.getState()) === 'writeFailed') {
    throw new Error('deleteAllData could not write every storage key.');
  }
}
