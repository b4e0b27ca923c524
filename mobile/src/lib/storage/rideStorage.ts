import { getPathLengthM, type TrackPoint } from '@hoofway/core';
import { selectAreaStatus } from '../../store/deviceSlice';
import { removePendingPoints, removePendingSummary } from '../../store/recordingSlice';
import type { PendingPoint } from '../../store/recordingSlice';
import { selectPendingPoints, selectPendingSummaries } from '../../store/rideSelectors';
import type { PersistedRide } from '../ride/state';
import type { Persistence } from './persistence';
import type { TrackTable } from './trackTable';

export type RideStorage = ReturnType<typeof createRideStorage>;

/** Presents the ride key's pending points and SQLite's stored points as one track. */
export function createRideStorage({ store, flush }: Persistence, trackTable: TrackTable) {
  async function movePointsToDatabase(pendingPoints: PendingPoint[]): Promise<void> {
    for (const rideId of new Set(pendingPoints.map((pending) => pending.rideId))) {
      const points = pendingPoints.filter((pending) => pending.rideId === rideId);
      await trackTable.insertPoints(rideId, points);
      store.dispatch(removePendingPoints({ rideId, lastIndex: points[points.length - 1].index }));
    }
  }

  /** The points with `fromIndex <= index < toIndex`, up to the first missing index. */
  async function loadTrack(
    rideId: string,
    fromIndex = 0,
    toIndex = Number.MAX_SAFE_INTEGER,
  ): Promise<TrackPoint[]> {
    // Taken before the query, so that a point that moves meanwhile is in at least one of the two.
    const pendingPoints = selectPendingPoints(store.getState()).filter(
      (pending) => pending.rideId === rideId && pending.index >= fromIndex,
    );
    const isFullyPending = pendingPoints[0]?.index === fromIndex;
    const points = isFullyPending ? [] : await trackTable.selectPoints(rideId, fromIndex, toIndex);
    for (const { index, point } of pendingPoints) {
      if (index === fromIndex + points.length && index < toIndex) points.push(point);
    }
    return points;
  }

  return {
    loadTrack,

    /** Writes the store, then moves pending points to SQLite. Never rejects. */
    async saveChanges(): Promise<void> {
      const state = store.getState();
      await flush();
      if (selectAreaStatus(store.getState(), 'history') === 'ok') {
        for (const { id } of selectPendingSummaries(state)) {
          store.dispatch(removePendingSummary(id));
        }
      }
      // After a failure the points stay pending, and the database has reported its status.
      await movePointsToDatabase(selectPendingPoints(state)).catch(() => undefined);
    },

    /** Adds to `ride` the points that reached SQLite while writes of the ride key were failing. */
    async recoverUncountedPoints(rideId: string, ride: PersistedRide): Promise<PersistedRide> {
      const { pointCount, distanceM, lastPoint, hasGap } = ride.track;
      const points = await loadTrack(rideId, pointCount).catch(() => []);
      if (points.length === 0) return ride;
      const path = lastPoint && !hasGap ? [lastPoint, ...points] : points;
      const { lat, lon } = points[points.length - 1];
      const track = {
        ...ride.track,
        pointCount: pointCount + points.length,
        distanceM: distanceM + getPathLengthM(path),
        lastPoint: { lat, lon },
      };
      return { ...ride, track };
    },
  };
}
