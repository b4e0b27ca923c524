import { addRideSummary, removeRideSummary, selectRideSummary } from '../../store/historySlice';
import { queuePurges } from '../../store/outboxSlice';
import { removePendingPoints, removePendingSummary } from '../../store/recordingSlice';
import type { RideHistory } from '../../types/runtime';
import type { SyncQueues } from '../sync/syncQueues';
import type { Services } from './services';

export function createRideHistory(services: Services, syncQueues: SyncQueues): RideHistory {
  const { store, persistence, rideStorage, trackTable } = services;

  return {
    loadTrack: (rideId, fromIndex) => rideStorage.loadTrack(rideId, fromIndex),

    loadOutline(rideId) {
      const pointCount = selectRideSummary(store.getState(), rideId)?.pointCount ?? 0;
      return trackTable.selectOutline(rideId, pointCount);
    },

    async saveRide(summary, points) {
      const indexedPoints = points.map((point, index) => ({ index, point }));
      await trackTable.insertPoints(summary.id, indexedPoints);
      store.dispatch(addRideSummary(summary));
      await persistence.flushOrRollBack('history', removeRideSummary(summary.id));
    },

    async deleteRide(rideId) {
      const summary = selectRideSummary(store.getState(), rideId);
      if (!summary) return;
      store.dispatch(queuePurges([summary.shareToken]));
      store.dispatch(removePendingSummary(rideId));
      store.dispatch(removeRideSummary(rideId));
      await persistence.flushOrRollBack('history', addRideSummary(summary));
      store.dispatch(removePendingPoints({ rideId, lastIndex: summary.pointCount }));
      syncQueues.makeUploadsDue();
      void syncQueues.sendDueRequests();
      await Promise.all([persistence.flush(), trackTable.deleteTrack(rideId)]);
    },
  };
}
