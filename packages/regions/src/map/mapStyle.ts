import { palette } from '@hoofway/core';
import type { AreaType, LineType } from './featureTypes';

export const MAP_COLORS = {
  land: palette.mapLand,
  text: palette.mapText,
  halo: '#FAF8EF',
  white: '#FFFFFF',
  bridleway: palette.mapBridleway,
  trackText: '#6B5230',
  water: '#A9CFE0',
  waterLine: '#7DB4D0',
  waterText: '#2C6685',
  forestText: '#43653A',
  barrier: '#A5402D',
  bridgeCasing: '#7C7565',
};

export type PatternName = 'trees' | 'dots' | 'reeds';

export interface AreaStyle {
  fill: string;
  /** Outline and pattern are drawn from DETAIL_ZOOM. */
  outline?: string;
  pattern?: PatternName;
}

export const DETAIL_ZOOM = 15;

export const AREA_STYLES: Record<AreaType, AreaStyle> = {
  settlement: { fill: '#E8E2D6' },
  farmland: { fill: MAP_COLORS.land, outline: '#E9E3CE' },
  meadow: { fill: '#E3EACB' },
  orchard: { fill: '#DCE7C0', pattern: 'dots' },
  scrub: { fill: '#D5E1BD' },
  forest: { fill: '#C5D9B2', outline: '#B3CB9E', pattern: 'trees' },
  wetland: { fill: '#D8E7D6', pattern: 'reeds' },
  rock: { fill: '#E2DFD8' },
  sand: { fill: '#F3E8C4' },
  ridingGround: { fill: '#EBDAE4', outline: '#D5B3CD' },
  water: { fill: MAP_COLORS.water, outline: MAP_COLORS.waterLine },
  building: { fill: '#D6CDBD', outline: '#C6BBA7' },
};

/** Widths in points at zoom 10, 12, 14, 16 and 18. */
type WidthStops = [number, number, number, number, number];

export interface LineStyle {
  color: string;
  widths: WidthStops;
  /** Dash and gap lengths as multiples of the width. A dash of 0 is a dot. */
  dashes?: [number, number];
  /** A solid line beneath, wider by `getCasingWidthPt`. */
  casing?: string;
  /** Replaces line and casing below DETAILED_LINE_ZOOM, where neither dashes nor casings resolve. */
  overviewColor?: string;
  hasSquareDashes?: boolean;
}

export const DETAILED_LINE_ZOOM = 13;

const UNPAVED_CASING = 'rgba(252, 250, 242, 0.62)';

/** In paint order. */
export const LINE_STYLES: Record<LineType, LineStyle> = {
  hedge: { color: '#BCD2A6', widths: [0, 0, 1, 1.8, 3.5] },
  ditch: { color: MAP_COLORS.water, widths: [0, 0, 0.5, 1, 2] },
  stream: { color: MAP_COLORS.waterLine, widths: [0, 0.5, 0.9, 1.6, 3] },
  river: { color: MAP_COLORS.water, widths: [1.2, 2, 3.4, 6, 12] },
  forbidden: { color: palette.mapForbiddenWay, widths: [0, 0, 0.9, 1.4, 2], dashes: [0, 2.6] },
  steps: { color: '#8D9088', widths: [0, 0, 3, 5, 8], dashes: [0.22, 0.26], hasSquareDashes: true },
  privateWay: { color: '#BDB8A9', widths: [0, 0, 0.8, 1.4, 2.4], dashes: [2.5, 2.5] },
  unconfirmedWay: {
    color: palette.mapUnconfirmedWay,
    widths: [0, 0.7, 1.15, 1.8, 2.8],
    dashes: [1.4, 2.8],
    casing: UNPAVED_CASING,
  },
  path: {
    color: palette.mapTrack,
    widths: [0, 0.8, 1.4, 2.2, 3.2],
    dashes: [0, 2.1],
    casing: UNPAVED_CASING,
  },
  pavedTrack: {
    color: palette.mapPavedTrack,
    widths: [0, 0.55, 1.4, 2.7, 5.5],
    overviewColor: '#CCC3AF',
  },
  track: {
    color: palette.mapTrack,
    widths: [0, 0.55, 1.25, 2.2, 3.6],
    dashes: [2.8, 2.3],
    casing: UNPAVED_CASING,
    overviewColor: '#B49C76',
  },
  driveway: { color: MAP_COLORS.white, widths: [0, 0, 0.9, 2.4, 6], casing: '#CDC4B0' },
  closedRoad: { color: '#DEDBD2', widths: [0, 0.8, 1.7, 4, 10], casing: '#C6C1B3' },
  lane: {
    color: MAP_COLORS.white,
    widths: [0, 1.1, 2.4, 5.2, 12],
    casing: '#B8AE98',
    overviewColor: MAP_COLORS.white,
  },
  road: { color: '#FFF5D6', widths: [0.4, 1.6, 3.2, 6.5, 15], casing: '#BBA980' },
  mainRoad: { color: palette.mapMainRoad, widths: [0.7, 2, 3.8, 7.5, 17], casing: '#D3A672' },
  motorway: { color: '#EDB7AB', widths: [1.1, 2.4, 4.2, 8.5, 20], casing: '#D1917F' },
  railway: {
    color: '#F1EFE8',
    widths: [0.6, 0.8, 0.7, 1.2, 2.4],
    dashes: [7, 7],
    casing: '#ABACA5',
    overviewColor: '#A9ABA4',
    hasSquareDashes: true,
  },
  bridleway: {
    color: MAP_COLORS.bridleway,
    widths: [1, 1.5, 2.3, 3.4, 5],
    dashes: [2.2, 2],
    casing: 'rgba(255, 250, 253, 0.85)',
    overviewColor: MAP_COLORS.bridleway,
  },
};

export function getLineWidthPt(type: LineType, zoom: number): number {
  const { widths } = LINE_STYLES[type];
  const position = Math.max(0, (zoom - 10) / 2);
  return (widths[Math.floor(position)] + widths[Math.ceil(position)]) / 2;
}

/** How much wider a casing is than its line. */
export function getCasingWidthPt(zoom: number): number {
  if (zoom < DETAILED_LINE_ZOOM) return 0.6;
  return zoom < DETAIL_ZOOM ? 1.1 : 1.6;
}
