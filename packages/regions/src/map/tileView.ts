import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Box, Coordinates } from './planarGeometry';

/** Vertices closer together than this are merged. */
const MIN_SEGMENT_PT = 0.6;

/** A canvas in display points whose origin is the top left corner of `boxPt`. */
export interface TileView {
  context: SKRSContext2D;
  zoom: number;
  /** Display points per world unit. */
  scale: number;
  /** The tile on the world map at `zoom`. */
  boxPt: Box;
}

/** Adds `line` to the current path, unclipped, so that its dashes continue in the next tile. */
export function traceLine({ context, scale, boxPt }: TileView, line: Coordinates): void {
  const minSegment = MIN_SEGMENT_PT / scale;
  const lastIndex = line.length - 2;
  let previousIndex = 0;
  context.moveTo(line[0] * scale - boxPt.minX, line[1] * scale - boxPt.minY);
  for (let index = 2; index <= lastIndex; index += 2) {
    const distance =
      Math.abs(line[index] - line[previousIndex]) +
      Math.abs(line[index + 1] - line[previousIndex + 1]);
    if (distance < minSegment && index < lastIndex) continue;
    context.lineTo(line[index] * scale - boxPt.minX, line[index + 1] * scale - boxPt.minY);
    previousIndex = index;
  }
}

/** Cohen-Sutherland outcode: one bit per side of `box` that the vertex lies beyond. */
function getOutcode(box: Box, ring: Coordinates, index: number): number {
  const x = ring[index];
  const y = ring[index + 1];
  return +(x < box.minX) | (+(x > box.maxX) << 1) | (+(y < box.minY) << 2) | (+(y > box.maxY) << 3);
}

/** Drops vertices of `ring` that cannot affect its fill or outline within `box`. */
export function cullRing(ring: Coordinates, box: Box): Coordinates {
  const kept = [ring[0], ring[1]];
  let keptOutcode = getOutcode(box, ring, 0);
  for (let index = 2; index < ring.length - 2; index += 2) {
    const outcode = getOutcode(box, ring, index);
    if (keptOutcode & outcode & getOutcode(box, ring, index + 2)) continue;
    kept.push(ring[index], ring[index + 1]);
    keptOutcode = outcode;
  }
  kept.push(ring[0], ring[1]);
  return kept;
}
