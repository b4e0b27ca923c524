import type { SharedRouteResponse, TrackPoint, TrackResponse } from '@hoofway/core';
import type { Database } from '../database/database';
import { precompileQuery } from '../database/precompileQuery';
import type { Ride } from '../database/schema';
import { requireTombstone } from './rideAccess';
import { convertToUtc, type RideChanges } from './rideStore';

const TRACK_PAGE_POINT_COUNT = 2_000;

interface BatchUpdate extends RideChanges {
  tokenHash: Buffer;
  startIndex: number;
  endIndex: number;
  /** JSON; undefined for a batch without new points. */
  points: string | undefined;
}

const executeBatchUpdate = precompileQuery((database, values: BatchUpdate) => {
  const { tokenHash, startIndex, endIndex, points, ...changes } = values;
  const update = points
    ? database
        .with('chunk', () =>
          database.insertInto('trackChunks').values({ tokenHash, startIndex, endIndex, points }),
        )
        .updateTable('rides')
    : database.updateTable('rides');
  return update.set({ ...changes, pointCount: endIndex }).where('tokenHash', '=', tokenHash);
});

/** Appends `points` and applies `changes` in one statement, because this is the busiest write. */
export async function updateRideWithPoints(
  database: Database,
  { tokenHash, pointCount }: Ride,
  points: TrackPoint[],
  changes: RideChanges,
): Promise<void> {
  await executeBatchUpdate(database, {
    ...changes,
    tokenHash,
    startIndex: pointCount,
    endIndex: pointCount + points.length,
    points: points.length > 0 ? JSON.stringify(points.map(convertToUtc)) : undefined,
  });
}

interface ChunkRange {
  tokenHash: Buffer;
  fromIndex: number;
  toIndex: number;
}

const queryChunks = precompileQuery((database, { tokenHash, fromIndex, toIndex }: ChunkRange) =>
  database
    .selectFrom('rides')
    .leftJoin('trackChunks', (join) =>
      join
        .onRef('trackChunks.tokenHash', '=', 'rides.tokenHash')
        .on('endIndex', '>', fromIndex)
        .on('startIndex', '<', toIndex),
    )
    .select(['startIndex', 'points'])
    .where('rides.tokenHash', '=', tokenHash)
    .orderBy('endIndex'),
);

export async function readTrackPage(
  database: Database,
  tokenHash: Buffer,
  fromIndex: number,
): Promise<TrackResponse> {
  const toIndex = fromIndex + TRACK_PAGE_POINT_COUNT;
  const chunks = await queryChunks(database, { tokenHash, fromIndex, toIndex });
  if (chunks.length === 0) await requireTombstone(database, tokenHash);

  const offset = fromIndex - (chunks[0]?.startIndex ?? fromIndex);
  const points = chunks
    .flatMap((chunk) => chunk.points ?? [])
    .slice(offset, offset + TRACK_PAGE_POINT_COUNT);
  return { points, nextIndex: fromIndex + points.length };
}

export async function readSharedRoute(
  database: Database,
  tokenHash: Buffer,
): Promise<SharedRouteResponse> {
  const route = await database
    .selectFrom('rides')
    .leftJoin('rideRoutes', 'rideRoutes.tokenHash', 'rides.tokenHash')
    .select('points')
    .where('rides.tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!route) await requireTombstone(database, tokenHash);
  return { points: route?.points ?? [] };
}
