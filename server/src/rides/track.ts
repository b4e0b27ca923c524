import type { SharedRouteResponse, TrackPoint, TrackResponse } from '@hoofway/core';
import type { Database } from '../database/database';
import { precompileQuery } from '../database/precompileQuery';
import type { Ride } from '../database/schema';
import { requireTombstone } from './rideAccess';
import { convertToUtc, type RideChanges } from './rideStore';

const TRACK_PAGE_POINT_COUNT = 2_000;

/** Appends `points` and applies `changes` in one statement, because this is the busiest write. */
export async function updateRideWithPoints(
  database: Database,
  { tokenHash, pointCount }: Ride,
  points: TrackPoint[],
  changes: RideChanges,
): Promise<void> {
  const endIndex = pointCount + points.length;
  const insertChunk = database.insertInto('trackChunks').values({
    tokenHash,
    startIndex: pointCount,
    endIndex,
    points: JSON.stringify(points.map(convertToUtc)),
  });
  const update =
    points.length > 0
      ? database.with('chunk', () => insertChunk).updateTable('rides')
      : database.updateTable('rides');
  await update
    .set({ ...changes, pointCount: endIndex })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

const queryChunks = precompileQuery(
  (database, tokenHash: Buffer, fromIndex: number, toIndex: number) =>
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
  const chunks = await queryChunks(
    database,
    tokenHash,
    fromIndex,
    fromIndex + TRACK_PAGE_POINT_COUNT,
  );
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
