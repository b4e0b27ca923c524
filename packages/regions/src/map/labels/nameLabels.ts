import type { AreaType, LineType } from '../featureTypes';
import { joinLines } from '../joinLines';
import type { MapFeature } from '../mapData';
import { getLineWidthPt, MAP_COLORS } from '../mapStyle';
import {
  createBox,
  getBox,
  getBoxCenter,
  getZoomScale,
  isInsideRings,
  padBox,
} from '../planarGeometry';
import { measureText, type Label, type TextStyle } from './label';

const CANDIDATE_SPACING_PT = 16;
/** How far the line may depart from the straight baseline of its name. */
const MAX_DEVIATION_PT = 3.5;

interface LineNameStyle extends TextStyle {
  minZoom: number;
  /** The name runs beside the line, so that the dashes stay visible. */
  isBesideLine: boolean;
}

function createLineNameStyle(color: string, minZoom: number, isBesideLine: boolean): LineNameStyle {
  return { family: 'Manrope Bold', sizePt: 9.5, color, minZoom, isBesideLine };
}

const ROAD_TEXT_COLOR = '#5A5F56';

/** In priority order. */
const LINE_NAME_STYLES: Partial<Record<LineType, LineNameStyle>> = {
  bridleway: createLineNameStyle(MAP_COLORS.bridleway, 14, true),
  river: createLineNameStyle(MAP_COLORS.waterText, 12, true),
  motorway: createLineNameStyle(ROAD_TEXT_COLOR, 13, false),
  mainRoad: createLineNameStyle(ROAD_TEXT_COLOR, 14, false),
  track: createLineNameStyle(MAP_COLORS.trackText, 15, true),
  pavedTrack: createLineNameStyle(MAP_COLORS.trackText, 15, true),
  path: createLineNameStyle(MAP_COLORS.trackText, 15, true),
  road: createLineNameStyle(ROAD_TEXT_COLOR, 15, false),
  stream: createLineNameStyle(MAP_COLORS.waterText, 15, true),
  lane: createLineNameStyle(ROAD_TEXT_COLOR, 16, false),
};

interface Vertex {
  x: number;
  y: number;
  /** Distance from the start of the line. */
  offset: number;
}

function toVertices(line: number[], scale: number): Vertex[] {
  const vertices: Vertex[] = [];
  for (let index = 0; index < line.length; index += 2) {
    const x = line[index] * scale;
    const y = line[index + 1] * scale;
    const previous = vertices.at(-1) ?? { x, y, offset: 0 };
    vertices.push({ x, y, offset: previous.offset + Math.hypot(x - previous.x, y - previous.y) });
  }
  return vertices;
}

/** The part of the line between two offsets, both greater than 0 and within its length. */
function sliceLine(vertices: Vertex[], startOffset: number, endOffset: number): Vertex[] {
  const [start, end] = [startOffset, endOffset].map((offset) => {
    const index = vertices.findIndex((vertex) => vertex.offset >= offset);
    const [from, to] = [vertices[index - 1], vertices[index]];
    const fraction = (offset - from.offset) / (to.offset - from.offset);
    const x = from.x + (to.x - from.x) * fraction;
    return { x, y: from.y + (to.y - from.y) * fraction, offset, index };
  });
  return [start, ...vertices.slice(start.index, end.index), end];
}

/** Positions for `name` on the nearly straight stretches of a line, from its middle outwards. */
function listLineCandidates(
  vertices: Vertex[],
  name: string,
  style: LineNameStyle,
  lineWidthPt: number,
): Label[] {
  const { width, height } = measureText(name, style);
  const lineLength = vertices[vertices.length - 1].offset;
  const stepCount = Math.floor((lineLength - width - height) / 2 / CANDIDATE_SPACING_PT);
  const candidates: Label[] = [];
  for (let index = 0; index <= 2 * stepCount; index++) {
    const shift = Math.ceil(index / 2) * (index % 2 === 0 ? 1 : -1) * CANDIDATE_SPACING_PT;
    const startOffset = (lineLength - width) / 2 + shift;
    const stretch = sliceLine(vertices, startOffset, startOffset + width);
    const [start, end] = [stretch[0], stretch[stretch.length - 1]];
    const angleRad = Math.atan((end.y - start.y) / (end.x - start.x));
    const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
    // Distances above the baseline, as seen by the reader of the text.
    const deviations = stretch.map(({ x, y }) => (x - start.x) * sin - (y - start.y) * cos);
    const [lowest, highest] = [Math.min(...deviations), Math.max(...deviations)];
    if (!(highest - lowest <= MAX_DEVIATION_PT)) continue;

    const rise = style.isBesideLine ? highest + (lineWidthPt + height) / 2 : (highest + lowest) / 2;
    const x = (start.x + end.x) / 2 + rise * sin;
    const y = (start.y + end.y) / 2 - rise * cos;
    const boxCount = Math.ceil(width / height) + 1;
    const collisionBoxes = Array.from({ length: boxCount }, (_, boxIndex) => {
      const distance = (boxIndex / (boxCount - 1) - 0.5) * width;
      return createBox(x + distance * cos, y + distance * sin, height, height);
    });
    const box = createBox(x, y, width * cos, width * Math.abs(sin));
    const text = { value: name, style, x, y, angleRad };
    candidates.push({ text, box: padBox(box, height / 2), collisionBoxes });
  }
  return candidates;
}

/** Candidate labels for the names of `lines`, in priority order. */
export function listLineLabels(lines: MapFeature<LineType>[], zoom: number): Label[] {
  const styles = Object.entries(LINE_NAME_STYLES) as [LineType, LineNameStyle][];
  return styles.flatMap(([type, style]) => {
    if (zoom < style.minZoom) return [];
    const partsByName = new Map<string, MapFeature['parts']>();
    for (const line of lines) {
      if (line.type !== type || !line.name || line.level === 'tunnel') continue;
      partsByName.set(line.name, [...(partsByName.get(line.name) ?? []), ...line.parts]);
    }
    return [...partsByName].flatMap(([name, parts]) =>
      joinLines(parts).flatMap((line) => {
        const vertices = toVertices(line, getZoomScale(zoom));
        return listLineCandidates(vertices, name, style, getLineWidthPt(type, zoom));
      }),
    );
  });
}

/** Candidate labels at the centre of each named area that is larger than its name. */
export function listAreaLabels(areas: MapFeature<AreaType>[], zoom: number): Label[] {
  const scale = getZoomScale(zoom);
  return areas.flatMap(({ type, name, size, parts }) => {
    if (!name) return [];
    const color = type === 'water' ? MAP_COLORS.waterText : MAP_COLORS.forestText;
    const style: TextStyle = { family: 'Manrope Bold', sizePt: 10.5, color };
    const { width, height } = measureText(name, style);
    if (size * scale < 0.8 * width) return [];
    const center = getBoxCenter(getBox(parts.flatMap((ring) => Array.from(ring))));
    if (!isInsideRings(parts, ...center)) return [];
    const [x, y] = center.map((value) => value * scale);
    const box = createBox(x, y, width, height);
    return { text: { value: name, style, x, y, angleRad: 0 }, box, collisionBoxes: [box] };
  });
}
