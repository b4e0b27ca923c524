import type { LatLon } from '@hoofway/core';
import { isSamePosition } from './position';

export const CHUNK_SEGMENT_COUNT = 250;

export type TrackChunk = readonly LatLon[];

/**
 * Splits `track` into chunks that share their end points. A chunk of `previousChunks` that covers
 * the same points is returned by identity, so that a growing track redraws only its last chunk.
 */
export function splitTrack(
  track: readonly LatLon[],
  previousChunks: readonly TrackChunk[],
): TrackChunk[] {
  const chunks: TrackChunk[] = [];
  for (let firstIndex = 0; firstIndex < track.length - 1; firstIndex += CHUNK_SEGMENT_COUNT) {
    const lastIndex = Math.min(firstIndex + CHUNK_SEGMENT_COUNT, track.length - 1);
    const previous = previousChunks[chunks.length];
    const isUnchanged =
      previous?.length === lastIndex - firstIndex + 1 &&
      isSamePosition(previous[0], track[firstIndex]) &&
      isSamePosition(previous[previous.length - 1], track[lastIndex]);
    chunks.push(isUnchanged ? previous : track.slice(firstIndex, lastIndex + 1));
  }
  return chunks;
}
