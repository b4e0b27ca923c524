import { LEVELS, type Level, type LineType } from './featureTypes';
import type { MapFeature } from './mapData';
import {
  DETAIL_ZOOM,
  DETAILED_LINE_ZOOM,
  getCasingWidthPt,
  getLineWidthPt,
  LINE_STYLES,
  MAP_COLORS,
} from './mapStyle';
import { traceLine, type TileView } from './tileView';

const TUNNEL_OPACITY = 0.35;
const PAINT_ORDER = Object.keys(LINE_STYLES) as LineType[];

interface Stroke {
  color: string;
  widthPt: number;
  cap: 'butt' | 'round';
  dashesPt?: number[];
}

/** The strokes of one line type, by pass. Each pass covers all types, so that junctions merge. */
type StrokePasses = Partial<Record<'parapet' | 'deck' | 'casing' | 'center', Stroke>>;

function getStrokePasses(type: LineType, level: Level, zoom: number): StrokePasses {
  const { color, dashes, casing, overviewColor, hasSquareDashes } = LINE_STYLES[type];
  const widthPt = getLineWidthPt(type, zoom);
  if (zoom < DETAILED_LINE_ZOOM && overviewColor) {
    return { center: { color: overviewColor, widthPt, cap: 'round' } };
  }
  const casedWidthPt = widthPt + getCasingWidthPt(zoom);
  const dashesPt = dashes?.map((length) => length * widthPt);
  const passes: StrokePasses = {
    center: { color, widthPt, dashesPt, cap: hasSquareDashes ? 'butt' : 'round' },
  };
  if (casing) {
    // A round casing cap on a bridge would cover the road that leads onto it.
    const cap = level === 'ground' ? 'round' : 'butt';
    passes.casing = { color: casing, widthPt: casedWidthPt, cap };
  }
  if (level === 'bridge' && zoom >= DETAIL_ZOOM) {
    passes.parapet = { color: MAP_COLORS.bridgeCasing, widthPt: casedWidthPt + 1.6, cap: 'butt' };
    passes.deck = { color: MAP_COLORS.halo, widthPt: casedWidthPt, cap: 'butt' };
  }
  return passes;
}

function strokeLines(view: TileView, lines: MapFeature[], stroke: Stroke): void {
  const { context } = view;
  context.strokeStyle = stroke.color;
  context.lineWidth = stroke.widthPt;
  context.lineCap = stroke.cap;
  context.setLineDash(stroke.dashesPt ?? []);
  for (const { parts } of lines) {
    context.beginPath();
    traceLine(view, parts[0]);
    context.stroke();
  }
}

export function drawLines(view: TileView, lines: MapFeature<LineType>[]): void {
  for (const level of LEVELS) {
    const groups = PAINT_ORDER.map((type) => ({
      lines: lines.filter((line) => line.type === type && line.level === level),
      passes: getStrokePasses(type, level, view.zoom),
    })).filter((group) => group.lines.length > 0);
    view.context.globalAlpha = level === 'tunnel' ? TUNNEL_OPACITY : 1;
    for (const pass of ['parapet', 'deck', 'casing', 'center'] as const) {
      for (const group of groups) {
        const stroke = group.passes[pass];
        if (stroke) strokeLines(view, group.lines, stroke);
      }
    }
  }
}
