import type { LatLon, TrackPoint } from '@hoofway/core';
import type { SqlDatabase } from '../../types/adapters';
import { getOutlineIndexes } from './outline';

const ROWS_PER_INSERT = 500;
const TRACK_ID_QUERY = 'SELECT id FROM tracks WHERE ride_id = ?';

export interface IndexedPoint {
  index: number;
  point: TrackPoint;
}

interface PointRow extends LatLon {
  time_ms: number;
  acc: number;
}

export type TrackTable = ReturnType<typeof createTrackTable>;

export function createTrackTable(database: SqlDatabase) {
  const trackIdByRideId = new Map<string, number>();

  async function getOrCreateTrackId(rideId: string): Promise<number> {
    const cachedId = trackIdByRideId.get(rideId);
    if (cachedId !== undefined) return cachedId;
    await database.run('INSERT OR IGNORE INTO tracks (ride_id) VALUES (?)', [rideId]);
    const [{ id }] = await database.query<{ id: number }>(TRACK_ID_QUERY, [rideId]);
    trackIdByRideId.set(rideId, id);
    return id;
  }

  return {
    /** Idempotent: an index that is already stored keeps its point. */
    async insertPoints(rideId: string, points: readonly IndexedPoint[]): Promise<void> {
      const trackId = await getOrCreateTrackId(rideId);
      for (let offset = 0; offset < points.length; offset += ROWS_PER_INSERT) {
        const rows = points
          .slice(offset, offset + ROWS_PER_INSERT)
          .map(({ index, point: { lat, lon, t, acc } }) => [
            trackId,
            index,
            lat,
            lon,
            Date.parse(t),
            acc,
          ]);
        await database.run(
          `INSERT OR IGNORE INTO track_points (track_id, point_index, lat, lon, time_ms, acc)
           VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}`,
          rows.flat(),
        );
      }
    },

    /** The points with `fromIndex <= index < toIndex`, in order. */
    async selectPoints(rideId: string, fromIndex: number, toIndex: number): Promise<TrackPoint[]> {
      const rows = await database.query<PointRow>(
        `SELECT lat, lon, time_ms, acc FROM track_points
         WHERE track_id = (${TRACK_ID_QUERY}) AND point_index >= ? AND point_index < ?
         ORDER BY point_index`,
        [rideId, fromIndex, toIndex],
      );
      return rows.map(({ lat, lon, time_ms, acc }) => ({
        lat,
        lon,
        t: new Date(time_ms).toISOString(),
        acc,
      }));
    },

    /** Looks up a few dozen points by primary key, so its cost is independent of `pointCount`. */
    selectOutline(rideId: string, pointCount: number): Promise<LatLon[]> {
      const indexes = getOutlineIndexes(pointCount);
      return database.query<LatLon>(
        `SELECT lat, lon FROM track_points
         WHERE track_id = (${TRACK_ID_QUERY}) AND point_index IN (${indexes.join(', ')})
         ORDER BY point_index`,
        [rideId],
      );
    },

    async deleteTrack(rideId: string): Promise<void> {
      await database.run('DELETE FROM tracks WHERE ride_id = ?', [rideId]);
      trackIdByRideId.delete(rideId);
    },

    async deleteAllTracks(): Promise<void> {
      await database.execute('DELETE FROM tracks');
      trackIdByRideId.clear();
    },
  };
}
