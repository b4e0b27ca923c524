import type { SKRSContext2D } from '@napi-rs/canvas';
import type { AreaType } from './featureTypes';
import type { MapFeature } from './mapData';
import { AREA_STYLES, DETAIL_ZOOM, type PatternName } from './mapStyle';
import { padBox, scaleBox, TILE_SIZE_PT } from './planarGeometry';
import { cullRing, traceLine, type TileView } from './tileView';

const OUTLINE_WIDTH_PT = 0.7;

interface Pattern {
  color: string;
  /** Divides TILE_SIZE_PT, so that the pattern continues in the next tile. */
  spacingPt: number;
  traceMark(context: SKRSContext2D, x: number, y: number): void;
}

const PATTERNS: Record<PatternName, Pattern> = {
  trees: {
    color: '#B2CB9D',
    spacingPt: 64,
    traceMark(context, x, y) {
      context.moveTo(x, y - 5);
      context.lineTo(x + 3.4, y + 2.5);
      context.lineTo(x - 3.4, y + 2.5);
      context.closePath();
      context.rect(x - 0.5, y + 2.5, 1, 2);
    },
  },
  dots: {
    color: '#BFD3A0',
    spacingPt: 16,
    traceMark(context, x, y) {
      context.moveTo(x, y);
      context.arc(x, y, 1.1, 0, 2 * Math.PI);
    },
  },
  reeds: {
    color: '#9CC4D2',
    spacingPt: 16,
    traceMark: (context, x, y) => context.rect(x - 3, y, 6, 0.8),
  },
};

/** Fills the current path with `pattern` on a staggered grid. */
function fillPattern(context: SKRSContext2D, { color, spacingPt, traceMark }: Pattern): void {
  context.save();
  context.clip('evenodd');
  context.beginPath();
  for (let x = spacingPt / 4; x < TILE_SIZE_PT; x += spacingPt) {
    for (let y = spacingPt / 4; y < TILE_SIZE_PT; y += spacingPt) {
      traceMark(context, x, y);
      traceMark(context, x + spacingPt / 2, y + spacingPt / 2);
    }
  }
  context.fillStyle = color;
  context.fill();
  context.restore();
}

/** Draws larger areas first, because mappers often leave out the hole for an enclosed area. */
export function drawAreas(view: TileView, areas: MapFeature<AreaType>[]): void {
  const { context, zoom } = view;
  const cullBox = scaleBox(padBox(view.boxPt, OUTLINE_WIDTH_PT), 1 / view.scale);
  context.lineWidth = OUTLINE_WIDTH_PT;
  context.setLineDash([]);
  for (const { type, parts } of areas.toSorted((first, second) => second.size - first.size)) {
    const { fill, outline, pattern } = AREA_STYLES[type];
    context.beginPath();
    for (const ring of parts) traceLine(view, cullRing(ring, cullBox));
    context.fillStyle = fill;
    context.fill('evenodd');
    if (zoom < DETAIL_ZOOM) continue;
    if (outline && (type !== 'building' || zoom > DETAIL_ZOOM)) {
      context.strokeStyle = outline;
      context.stroke();
    }
    if (pattern) fillPattern(context, PATTERNS[pattern]);
  }
}
