import { FEATURE_TYPES, type PointType } from '../featureTypes';
import type { MapFeature } from '../mapData';
import { MAP_COLORS } from '../mapStyle';
import { createBox, getBox, getZoomScale, padBox } from '../planarGeometry';
import { measureText, overlapsLabel, type Label, type TextStyle } from './label';
import { getSymbolSizePt, isSymbolName } from './symbols';

/** Wider names are left out, which bounds how far one label can affect another. */
const MAX_TEXT_WIDTH_PT = 190;
const PLACE_SPACING_PT = 6;

/** A label that touches a box, and every label that overlaps it, are anchored this near the box. */
export const POINT_LABEL_REACH_PT = 1.5 * (MAX_TEXT_WIDTH_PT + 2 * PLACE_SPACING_PT);

interface NameStyle extends TextStyle {
  minZoom?: number;
  maxZoom?: number;
}

const NAME_STYLES: Partial<Record<PointType, NameStyle>> = {
  city: { family: 'Manrope ExtraBold', sizePt: 16, color: MAP_COLORS.text, maxZoom: 15 },
  town: { family: 'Manrope ExtraBold', sizePt: 14.5, color: MAP_COLORS.text, maxZoom: 16 },
  village: { family: 'Manrope ExtraBold', sizePt: 12.5, color: MAP_COLORS.text, maxZoom: 16 },
  suburb: { family: 'Manrope Bold', sizePt: 11, color: '#5B635B', maxZoom: 16 },
  hamlet: { family: 'Manrope Bold', sizePt: 10.5, color: MAP_COLORS.text },
  farm: { family: 'Manrope Medium', sizePt: 10, color: MAP_COLORS.text },
  locality: { family: 'Manrope Medium', sizePt: 10, color: '#666B5C' },
  stable: { family: 'Manrope Bold', sizePt: 10.5, color: MAP_COLORS.bridleway, minZoom: 14 },
  peak: { family: 'Manrope Bold', sizePt: 10, color: MAP_COLORS.trackText },
};

function createNameText(feature: MapFeature<PointType>, zoom: number) {
  const style = NAME_STYLES[feature.type];
  if (!style || !feature.name) return null;
  if (zoom < (style.minZoom ?? zoom) || zoom > (style.maxZoom ?? zoom)) return null;
  const size = measureText(feature.name, style);
  return size.width <= MAX_TEXT_WIDTH_PT ? { value: feature.name, style, ...size } : null;
}

function createPointLabel(feature: MapFeature<PointType>, zoom: number): Label | null {
  const x = feature.parts[0][0] * getZoomScale(zoom);
  const y = feature.parts[0][1] * getZoomScale(zoom);
  const name = createNameText(feature, zoom);
  if (!isSymbolName(feature.type)) {
    if (!name) return null;
    const box = padBox(createBox(x, y, name.width, name.height), PLACE_SPACING_PT);
    return { text: { ...name, x, y, angleRad: 0 }, box, collisionBoxes: [box] };
  }

  const symbol = { name: feature.type, x, y };
  const symbolSizePt = getSymbolSizePt(feature.type);
  const symbolBox = createBox(x, y, symbolSizePt, symbolSizePt);
  if (!name) return { symbol, box: symbolBox, collisionBoxes: [symbolBox] };
  const textY = symbolBox.maxY + name.height / 2;
  const collisionBoxes = [symbolBox, createBox(x, textY, name.width, name.height)];
  const box = getBox(
    collisionBoxes.flatMap((part) => [part.minX, part.minY, part.maxX, part.maxY]),
  );
  return { symbol, text: { ...name, x, y: textY, angleRad: 0 }, box, collisionBoxes };
}

function comparePriority(first: MapFeature, second: MapFeature): number {
  return (
    FEATURE_TYPES.indexOf(first.type) - FEATURE_TYPES.indexOf(second.type) ||
    second.size - first.size ||
    first.parts[0][0] - second.parts[0][0] ||
    first.parts[0][1] - second.parts[0][1]
  );
}

/**
 * Keeps each label that no candidate of higher priority overlaps. Whether that candidate is kept
 * is irrelevant, so the result depends only on features within POINT_LABEL_REACH_PT and adjacent
 * tiles always agree.
 */
export function placePointLabels(points: MapFeature<PointType>[], zoom: number): Label[] {
  const candidates = points
    .toSorted(comparePriority)
    .flatMap((point) => createPointLabel(point, zoom) ?? []);
  return candidates.filter(
    (label, index) => candidates.findIndex((other) => overlapsLabel(label, other)) === index,
  );
}
